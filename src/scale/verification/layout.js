import { getRectArea } from '../../geometry/rect.js';
import { isMeasurable, isSameScale } from '../scale.js';
import {
  addRegion,
  createSheetScale,
  ensureRegionSize,
} from '../sheet-scale.js';

function listRegions(views) {
  const needsRegion = (view, index) =>
    !view.isNoteOnly ||
    views.findIndex(({ scale }) => scale === view.scale) === index;
  const regions = views
    .filter((view, index) => view.scale && needsRegion(view, index))
    .map(({ rect, scale }) => ({ rect: ensureRegionSize(rect), scale }));
  // The last region wins, so a view nested in another's rectangle keeps its scale.
  return regions.sort((a, b) => getRectArea(b.rect) - getRectArea(a.rect));
}

/**
 * Returns the SheetScale for `views` of the form `{ rect, note, scale, isNoteOnly }`, or null if none
 * is measurable. `scale` is undefined for a view whose dimensions fit no known scale.
 */
export function buildLayout(views, notToScaleNotes) {
  const measurableViews = views.filter(({ scale }) => isMeasurable(scale));
  if (measurableViews.length === 0) return null;
  const [{ scale: mainScale, isNoteOnly }] = measurableViews;
  // "NTS" in the title block covers every drawing that has no scale of its own.
  const isRestNotToScale =
    !isNoteOnly &&
    notToScaleNotes.some(note => !views.some(view => view.note === note));
  const isSheetWide =
    !isRestNotToScale &&
    views.every(({ scale }) => scale) &&
    measurableViews.every(({ scale }) => isSameScale(scale, mainScale));
  const sheetScale = createSheetScale(isSheetWide ? mainScale : null);
  return isSheetWide && measurableViews.length === views.length
    ? sheetScale
    : listRegions(views).reduce(addRegion, sheetScale);
}
