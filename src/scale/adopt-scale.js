// Turns a user's choice into a SheetScale. None of these spreads one view's scale over another view.
// `analysis` is the result of analyzeSheet, or null if the sheet's linework could not be read.
import { findMaxBy } from '../core/arrays.js';
import { getMidpoint } from '../geometry/point.js';
import {
  getBoundingRect,
  getRectArea,
  isPointInRect,
} from '../geometry/rect.js';
import { selectCertainDimensions } from './dimensions/find-dimensions.js';
import { createScale, isMeasurable, isSameScale } from './scale.js';
import {
  addRegion,
  createSheetScale,
  ensureRegionSize,
  findRegion,
  resolveScale,
  updateRegion,
} from './sheet-scale.js';
import { verifyRatio } from './verification/claims.js';
import {
  fitRatio,
  isDisproved,
  isProven,
  isSimilarRatio,
} from './verification/ratio-fit.js';

// Short spans agree with almost any nearby scale, so most of the dimensions must agree.
const MIN_AGREEING_FRACTION = 0.8;
// Covers the rounding of coordinates in the saved file.
const SAME_RECT_TOLERANCE_PT = 0.05;
const SKIPPED_TRANSFER = { outcome: 'skipped', sheetScale: null };

const hasRegions = sheetScale => sheetScale?.regions.length > 0;

const addViewportRegions = (sheetScale, { rects, scale }) =>
  (rects ?? []).reduce(
    (result, rect) =>
      addRegion(result, { rect: ensureRegionSize(rect), scale }),
    sheetScale,
  );

/** A note or the dimensions bring the whole layout with them. A desktop scale covers only its own viewports. */
export function adoptClaim({ layout, claims }, claim) {
  if (claim.source !== 'viewport') return layout;
  if (claim.rects) return addViewportRegions(layout, claim);
  return claims
    .filter(({ verdict }) => verdict !== 'contradicted')
    .reduce(addViewportRegions, {
      scale: claim.scale,
      regions: layout?.regions ?? [],
    });
}

export function adoptNote(analysis, note) {
  return adoptClaim(
    analysis,
    analysis.claims.find(({ id }) => id === note.claimId),
  );
}

const isSameRect = (a, b) =>
  a.every(
    (value, index) => Math.abs(value - b[index]) < SAME_RECT_TOLERANCE_PT,
  );

/**
 * Returns `adoptedSheetScale` with the regions of `sheetScale` that the user drew or resized. They
 * mark views that the analysis cannot see, so adopting a note must not remove them.
 */
export function keepUserRegions({ analysis, sheetScale, adoptedSheetScale }) {
  const analyzedRects = [
    ...(analysis?.layout?.regions ?? []).map(({ rect }) => rect),
    ...(analysis?.claims ?? []).flatMap(({ rects }) => rects ?? []),
  ];
  return (sheetScale?.regions ?? [])
    .filter(({ rect }) => !analyzedRects.some(other => isSameRect(rect, other)))
    .reduce(addRegion, adoptedSheetScale);
}

const getCalibrationCenter = ({ calibrationPoints }) =>
  getMidpoint(...calibrationPoints);

/** Returns the smallest view that holds the calibration. A sheet with one scale is one view with no `rect`. */
function findCalibratedView(analysis, scale) {
  const center = getCalibrationCenter(scale);
  return findMaxBy(
    (analysis?.views ?? []).filter(
      ({ rect }) => !rect || isPointInRect(center, rect),
    ),
    ({ rect }) => (rect ? -getRectArea(rect) : 0),
  );
}

const isContradicted = (scale, { dimensions }) =>
  verifyRatio(scale.ratio, dimensions).verdict === 'contradicted';

/** Keeps `scale` to its own view if the dimensions of another view, too few for a layout, contradict it. */
function calibrateUndividedSheet(analysis, scale) {
  const view = findCalibratedView(analysis, scale);
  const isLocal =
    view?.rect &&
    !isContradicted(scale, view) &&
    analysis.views.some(other => isContradicted(scale, other));
  return isLocal
    ? addRegion(undefined, { rect: ensureRegionSize(view.rect), scale })
    : createSheetScale(scale);
}

const isUnverifiedNote = ({ source, dimensionCount }) =>
  source === 'note' && !dimensionCount;

/** Tests for the scale that `resizeUnverifiedNotes` makes of a note. */
const isResizedNote = ({ source, dimensionCount, calibrationPoints }) =>
  source === 'calibrated' && !dimensionCount && !calibrationPoints;

/** Returns the regions whose scale is wrong by the same factor as `previousScale`, which `scale` replaces. */
function listDependentRegions({ regions }, previousScale, scale) {
  const selectRegions = predicate =>
    regions.filter(region => predicate(region.scale));
  if (previousScale.calibrationPoints) {
    const isOnlyCalibration =
      selectRegions(other => other.calibrationPoints).length === 1;
    return isOnlyCalibration ? selectRegions(isResizedNote) : [];
  }
  const isResized =
    isUnverifiedNote(previousScale) &&
    !isSimilarRatio(previousScale.ratio, scale.ratio);
  return isResized ? selectRegions(isUnverifiedNote) : [];
}

/**
 * If the calibration shows that the sheet was resized, the notes that nothing confirmed are wrong
 * by the same factor. They follow again if that calibration is repeated with another length.
 */
function resizeUnverifiedNotes(sheetScale, previousScale, scale) {
  const factor = scale.ratio / previousScale.ratio;
  const resizeScale = ({ ratio, mmPerPoint, unit }) =>
    createScale({
      source: 'calibrated',
      ratio: ratio * factor,
      mmPerPoint: mmPerPoint * factor,
      unit,
    });
  return listDependentRegions(sheetScale, previousScale, scale).reduce(
    (result, region) =>
      updateRegion(result, region.id, { scale: resizeScale(region.scale) }),
    sheetScale,
  );
}

/**
 * Applies a calibrated `scale` to the view that holds its points, else to the whole sheet.
 * Between the views of a sheet with several scales it gets a new region.
 */
export function adoptCalibration({ analysis, sheetScale, scale }) {
  const current = [sheetScale, analysis?.layout].find(hasRegions);
  if (!current) return calibrateUndividedSheet(analysis, scale);

  const region = findRegion(current, getCalibrationCenter(scale));
  const isSheetScale =
    current.scale && (!region || isSameScale(region.scale, current.scale));
  if (isSheetScale) {
    const regions = current.regions.map(other =>
      isSameScale(other.scale, current.scale) ? { ...other, scale } : other,
    );
    return { scale, regions };
  }
  if (region) {
    return updateRegion(
      resizeUnverifiedNotes(current, region.scale, scale),
      region.id,
      { scale },
    );
  }
  const rect = ensureRegionSize(getBoundingRect(scale.calibrationPoints));
  return addRegion(current, { rect, scale });
}

/** Compares a calibrated `scale` with the printed dimensions of the view that holds its points. */
export function checkCalibration(analysis, scale) {
  const dimensions = selectCertainDimensions(
    findCalibratedView(analysis, scale)?.dimensions ?? [],
  );
  const { agreeingDimensions, verdict } = verifyRatio(scale.ratio, dimensions);
  const fit = fitRatio(dimensions);
  const isWrong =
    verdict === 'contradicted' ||
    (isProven(fit) &&
      agreeingDimensions.length < fit.samples.length * MIN_AGREEING_FRACTION);
  const { scale: printedScale } = resolveScale(analysis?.layout, [
    getCalibrationCenter(scale),
  ]);
  return {
    verdict: isWrong ? 'contradicted' : verdict,
    agreeingCount: agreeingDimensions.length,
    dimensionCount: dimensions.length,
    suggestedScale:
      isWrong && printedScale?.dimensionCount > 0 ? printedScale : null,
  };
}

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
