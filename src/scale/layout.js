import { expandRect, getRectArea } from '../geometry/rect.js';
import { isMeasurable, isSameScale } from './scale.js';
import {
  addRegion,
  createSheetScale,
  MIN_REGION_SIZE_PT,
} from './sheet-scale.js';

/**
 * Returns the SheetScale for `views` of the form `{ rect, scale, isNoteOnly }`, or null if none is
 * measurable. `scale` is undefined for a view whose dimensions fit no known scale.
 */
export function buildLayout(views) {
  const [first, ...others] = views
    .map(({ scale }) => scale)
    .filter(isMeasurable);
  if (!first) return null;
  const hasOneScale =
    views.every(({ scale }) => scale) &&
    others.every(scale => isSameScale(scale, first));
  if (hasOneScale && views.every(({ scale }) => isMeasurable(scale))) {
    return createSheetScale(first);
  }
  const needsRegion = (view, index) =>
    view.scale &&
    (!view.isNoteOnly ||
      views.findIndex(({ scale }) => scale === view.scale) === index);
  return (
    views
      .filter(needsRegion)
      .map(({ rect, scale, isNoteOnly }) => ({
        rect: isNoteOnly ? expandRect(rect, MIN_REGION_SIZE_PT / 2) : rect,
        scale,
      }))
      // The last region wins, so a view nested in another's rectangle keeps its scale.
      .sort((a, b) => getRectArea(b.rect) - getRectArea(a.rect))
      .reduce(addRegion, createSheetScale(hasOneScale ? first : null))
  );
}
