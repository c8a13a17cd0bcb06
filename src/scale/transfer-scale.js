// Applies one sheet's scale to another sheet, unless that sheet shows a different one.
// `analysis` is the result of analyzeSheet, or null if the sheet's linework could not be read.
import { selectCertainDimensions } from './dimensions/find-dimensions.js';
import {
  createScale,
  getCalibrationCenter,
  isMeasurable,
  isSameScale,
} from './scale.js';
import { createSheetScale, hasRegions, resolveScale } from './sheet-scale.js';
import { isContradicted } from './verification/claims.js';
import {
  fitRatio,
  isDisproved,
  isSimilarRatio,
} from './verification/ratio-fit.js';

const SKIPPED_TRANSFER = { outcome: 'skipped', sheetScale: null };

/** Returns the printed ratio of the note that `scale` adopts or overrules on its own sheet, or undefined. */
function findSourceNoteRatio(scale, sourceAnalysis) {
  if (!scale.calibrationPoints) return scale.noteRatio;
  return resolveScale(sourceAnalysis?.layout, [getCalibrationCenter(scale)])
    .scale?.noteRatio;
}

/** A sheet with the note `noteRatio`, and no dimension to check it against, was printed at the same size as the source. */
const hasSameNote = (layout, noteRatio) =>
  Boolean(noteRatio) &&
  layout?.scale?.noteRatio === noteRatio &&
  !layout.scale.dimensionCount;

function conflictsWithSheet(
  scale,
  noteRatio,
  { layout, proposal, views, hasNotToScaleNote },
) {
  const ownSheetScale = layout ?? proposal?.sheetScale;
  if (hasRegions(ownSheetScale) || (hasNotToScaleNote && !layout)) return true;
  const statesOtherScale =
    ownSheetScale &&
    !hasSameNote(layout, noteRatio) &&
    !isSimilarRatio(ownSheetScale.scale.ratio, scale.ratio);
  return (
    statesOtherScale ||
    views.some(view => {
      const fit = fitRatio(selectCertainDimensions(view.dimensions));
      return (
        isContradicted(scale, view) || (fit && isDisproved(scale.ratio, fit))
      );
    })
  );
}

/** Regions, a calibration and "not to scale" were set by someone who looked at that sheet. */
function conflictsWithUserChoice(scale, sheetScale) {
  if (hasRegions(sheetScale)) return true;
  const currentScale = sheetScale?.scale;
  if (!currentScale) return false;
  return currentScale.calibrationPoints
    ? !isSimilarRatio(currentScale.ratio, scale.ratio)
    : !isMeasurable(currentScale);
}

/** If the source sheet was resized, so was the set, and a note that no dimension confirms is wrong too. */
function transferOwnScale(scale, noteRatio, proposal) {
  const isSourceResized = noteRatio && !isSimilarRatio(noteRatio, scale.ratio);
  return proposal && (proposal.dimensionCount > 0 || !isSourceResized)
    ? { outcome: 'own-scale', sheetScale: proposal.sheetScale }
    : SKIPPED_TRANSFER;
}

/**
 * Applies `scale`, from the sheet of `sourceAnalysis`, to `page`, whose current scale is `sheetScale`.
 * The outcome is 'applied'; or 'own-scale' if the sheet shows a different scale or several, which
 * are then used; or 'skipped' if it conflicts with `scale` and is left as it is.
 */
export function transferScale({
  scale,
  sourceAnalysis,
  page,
  analysis,
  sheetScale,
}) {
  if (conflictsWithUserChoice(scale, sheetScale)) return SKIPPED_TRANSFER;
  const { layout, proposal } = analysis ?? {};
  const noteRatio = findSourceNoteRatio(scale, sourceAnalysis);
  if (analysis && conflictsWithSheet(scale, noteRatio, analysis)) {
    return transferOwnScale(scale, noteRatio, proposal);
  }
  const pageScale = createScale({
    ...(hasSameNote(layout, scale.noteRatio)
      ? { source: 'note', noteRatio: scale.noteRatio }
      : { source: 'calibrated' }),
    ratio: scale.ratio,
    unit: scale.unit,
    userUnit: page.userUnit,
  });
  // A similar scale that the sheet's own dimensions confirm is the more exact one.
  const keepsOwnScale =
    layout?.scale.dimensionCount > 0 || isSameScale(layout?.scale, pageScale);
  return {
    outcome: 'applied',
    sheetScale: keepsOwnScale ? layout : createSheetScale(pageScale),
  };
}
