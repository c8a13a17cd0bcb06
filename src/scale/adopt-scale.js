// Turns a user's choice into a SheetScale. None of these spreads one view's scale over another view.
// `analysis` is the result of analyzeSheet, or null if the sheet's linework could not be read.
import { getMidpoint } from '../geometry/point.js';
import {
  getBoundingRect,
  getRectArea,
  isPointInRect,
} from '../geometry/rect.js';
import { selectCertain } from './dimensions/find-dimensions.js';
import { findBest } from './find-best.js';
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
const MIN_AGREEING_SHARE = 0.8;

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

const getCalibrationCenter = ({ calibrationPoints }) =>
  getMidpoint(...calibrationPoints);

/** Returns the smallest view that holds the calibration. A sheet with one scale is one view with no `rect`. */
function findCalibratedView(analysis, scale) {
  const center = getCalibrationCenter(scale);
  return findBest(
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

/** If the calibration shows that the sheet was resized, the notes that nothing confirmed are wrong by the same factor. */
function resizeUnverifiedNotes(sheetScale, previousScale, scale) {
  const isUnverifiedNote = other =>
    other.source === 'note' && !other.dimensionCount;
  if (
    !isUnverifiedNote(previousScale) ||
    isSimilarRatio(previousScale.ratio, scale.ratio)
  ) {
    return sheetScale;
  }
  const factor = scale.ratio / previousScale.ratio;
  const resizeScale = ({ ratio, mmPerPoint, unit }) =>
    createScale({
      source: 'calibrated',
      ratio: ratio * factor,
      mmPerPoint: mmPerPoint * factor,
      unit,
    });
  return sheetScale.regions
    .filter(region => isUnverifiedNote(region.scale))
    .reduce(
      (result, region) =>
        updateRegion(result, region.id, { scale: resizeScale(region.scale) }),
      sheetScale,
    );
}

/**
 * Applies a calibrated `scale` to the region `regionId`, else to the view that holds its points,
 * else to the whole sheet. Between the views of a sheet with several scales it gets a new region.
 */
export function adoptCalibration({ analysis, sheetScale, scale, regionId }) {
  if (regionId) return updateRegion(sheetScale, regionId, { scale });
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
  const dimensions = selectCertain(
    findCalibratedView(analysis, scale)?.dimensions ?? [],
  );
  const { agreeing, verdict } = verifyRatio(scale.ratio, dimensions);
  const fit = fitRatio(dimensions);
  const isWrong =
    verdict === 'contradicted' ||
    (isProven(fit) &&
      agreeing.length < fit.samples.length * MIN_AGREEING_SHARE);
  const { scale: printedScale } = resolveScale(analysis?.layout, [
    getCalibrationCenter(scale),
  ]);
  return {
    verdict: isWrong ? 'contradicted' : verdict,
    agreeingCount: agreeing.length,
    dimensionCount: dimensions.length,
    suggestedScale:
      isWrong && printedScale?.dimensionCount > 0 ? printedScale : null,
  };
}

/** A sheet with the same note as `scale`, and no dimension to check it against, was printed at the same size. */
const hasSameNote = (layout, { noteRatio }) =>
  Boolean(noteRatio) &&
  layout?.scale?.noteRatio === noteRatio &&
  !layout.scale.dimensionCount;

function conflictsWithSheet(
  scale,
  { layout, proposal, views, hasNotToScaleNote },
) {
  const ownSheetScale = layout ?? proposal?.sheetScale;
  if (hasRegions(ownSheetScale) || (hasNotToScaleNote && !layout)) return true;
  const statesOtherScale =
    ownSheetScale &&
    !hasSameNote(layout, scale) &&
    !isSimilarRatio(ownSheetScale.scale.ratio, scale.ratio);
  return (
    statesOtherScale ||
    views.some(view => {
      const fit = fitRatio(selectCertain(view.dimensions));
      return (
        isContradicted(scale, view) || (fit && isDisproved(scale.ratio, fit))
      );
    })
  );
}

/**
 * Applies another sheet's `scale` to `page`. The outcome is 'applied'; or 'own-scale' if the sheet
 * shows a different scale or several, which are then used; or 'skipped' if it conflicts with
 * `scale` and has no proposal.
 */
export function transferScale({ scale, analysis, page }) {
  if (!isMeasurable(scale)) {
    return { outcome: 'applied', sheetScale: createSheetScale(scale) };
  }
  const { layout, proposal } = analysis ?? {};
  if (analysis && conflictsWithSheet(scale, analysis)) {
    return proposal
      ? { outcome: 'own-scale', sheetScale: proposal.sheetScale }
      : { outcome: 'skipped', sheetScale: null };
  }
  const pageScale = createScale({
    ...(hasSameNote(layout, scale)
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
