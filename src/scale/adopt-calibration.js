// Applies a two-point calibration to its view, and checks it against the printed dimensions.
// `analysis` is the result of analyzeSheet, or null if the sheet's linework could not be read.
import { findMaxBy } from '../core/arrays.js';
import {
  getBoundingRect,
  getRectArea,
  isPointInRect,
} from '../geometry/rect.js';
import { selectCertainDimensions } from './dimensions/find-dimensions.js';
import { createScale, getCalibrationCenter, isSameScale } from './scale.js';
import {
  addRegion,
  createSheetScale,
  ensureRegionSize,
  findRegion,
  hasRegions,
  resolveScale,
  updateRegion,
} from './sheet-scale.js';
import { isContradicted, verifyRatio } from './verification/claims.js';
import {
  fitRatio,
  isProven,
  isSimilarRatio,
} from './verification/ratio-fit.js';

// Short spans agree with almost any nearby scale, so most of the dimensions must agree.
const MIN_AGREEING_FRACTION = 0.8;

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
  const layout = [sheetScale, analysis?.layout].find(hasRegions);
  if (!layout) return calibrateUndividedSheet(analysis, scale);

  const region = findRegion(layout, getCalibrationCenter(scale));
  const isSheetScale =
    layout.scale && (!region || isSameScale(region.scale, layout.scale));
  if (isSheetScale) {
    const regions = layout.regions.map(other =>
      isSameScale(other.scale, layout.scale) ? { ...other, scale } : other,
    );
    return { scale, regions };
  }
  if (region) {
    return updateRegion(
      resizeUnverifiedNotes(layout, region.scale, scale),
      region.id,
      { scale },
    );
  }
  const rect = ensureRegionSize(getBoundingRect(scale.calibrationPoints));
  return addRegion(layout, { rect, scale });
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
