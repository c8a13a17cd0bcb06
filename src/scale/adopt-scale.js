// Turns a user's choice into a SheetScale. None of these spreads one view's scale over another view.
// `analysis` is the result of analyzeSheet, or null if the sheet's linework could not be read.
import { getMidpoint } from '../geometry/point.js';
import { expandRect, getBoundingRect } from '../geometry/rect.js';
import { isSimilarRatio, verifyRatio } from './claims.js';
import { fitRatio, isDisproved, isProven } from './ratio-fit.js';
import { createScale, isMeasurable, isSameScale } from './scale.js';
import {
  addRegion,
  createSheetScale,
  findRegion,
  MIN_REGION_SIZE_PT,
  updateRegion,
} from './sheet-scale.js';

// Short spans agree with almost any nearby scale, so most of the dimensions must agree.
const MIN_AGREEING_SHARE = 0.8;

const hasRegions = sheetScale => sheetScale?.regions.length > 0;

const addViewportRegions = (sheetScale, { rects, scale }) =>
  (rects ?? []).reduce(
    (result, rect) => addRegion(result, { rect, scale }),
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

const findCalibratedRegion = (sheetScale, { calibrationPoints }) =>
  findRegion(sheetScale, getMidpoint(...calibrationPoints));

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
  if (!current) return createSheetScale(scale);

  const region = findCalibratedRegion(current, scale);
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
  const rect = expandRect(
    getBoundingRect(scale.calibrationPoints),
    MIN_REGION_SIZE_PT,
  );
  return addRegion(current, { rect, scale });
}

/** Compares a calibrated `scale` with the printed dimensions of the view that holds its points. */
export function checkCalibration(analysis, scale) {
  const layout = analysis?.layout;
  const region = findCalibratedRegion(layout, scale);
  const dimensions = (analysis?.dimensions ?? []).filter(
    ({ isCertain, midpoint }) =>
      isCertain && findRegion(layout, midpoint) === region,
  );
  const { agreeing, verdict } = verifyRatio(scale.ratio, dimensions);
  const fit = fitRatio(dimensions);
  const isContradicted =
    verdict === 'contradicted' ||
    (isProven(fit) &&
      agreeing.length < fit.samples.length * MIN_AGREEING_SHARE);
  const printedScale = region?.scale ?? layout?.scale;
  return {
    verdict: isContradicted ? 'contradicted' : verdict,
    agreeingCount: agreeing.length,
    dimensionCount: dimensions.length,
    suggestedScale:
      isContradicted && printedScale?.dimensionCount > 0 ? printedScale : null,
  };
}

/**
 * Applies another sheet's `scale` to `page`. The outcome is 'applied'; or 'own-scale' if the sheet
 * shows a different scale or several, which are then used; or 'skipped' if it conflicts with
 * `scale` and has no proposal.
 */
export function transferScale({ scale, analysis, page }) {
  if (!isMeasurable(scale))
    return { outcome: 'applied', sheetScale: createSheetScale(scale) };
  const { layout, proposal, dimensions = [] } = analysis ?? {};
  const ownSheetScale = layout ?? proposal?.sheetScale;
  const fit = fitRatio(dimensions.filter(({ isCertain }) => isCertain));
  // A sheet with the same note and nothing to check it against was printed like the source sheet.
  const hasSameNote =
    scale.noteRatio &&
    layout?.scale?.noteRatio === scale.noteRatio &&
    !layout.scale.dimensionCount;
  const isConflicting =
    hasRegions(ownSheetScale) ||
    (ownSheetScale &&
      !hasSameNote &&
      !isSimilarRatio(ownSheetScale.scale.ratio, scale.ratio)) ||
    (fit && isDisproved(scale.ratio, fit)) ||
    verifyRatio(scale.ratio, dimensions).verdict === 'contradicted' ||
    (!layout && analysis?.hasNotToScaleNote);
  if (isConflicting) {
    return {
      outcome: proposal ? 'own-scale' : 'skipped',
      sheetScale: proposal?.sheetScale ?? null,
    };
  }
  const transferredScale = createScale({
    source: hasSameNote ? 'note' : 'calibrated',
    ratio: scale.ratio,
    unit: scale.unit,
    userUnit: page.userUnit,
    ...(hasSameNote && { noteRatio: scale.noteRatio }),
  });
  const isOwnScale = isSameScale(layout?.scale, transferredScale);
  return {
    outcome: 'applied',
    sheetScale: isOwnScale ? layout : createSheetScale(transferredScale),
  };
}
