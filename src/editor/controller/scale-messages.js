import {
  formatScale,
  getPrintPercent,
  isMeasurable,
} from '../../scale/scale.js';
import { listScales } from '../../scale/sheet-scale.js';
import { formatCount } from '../../ui/format-count.js';

export const POINTS_TOO_CLOSE_TEXT = 'Pick two points farther apart.';

export const describeChangedMeasurements = count =>
  `${formatCount(count, 'measurement')} changed.`;

export const formatDimensionCount = count =>
  formatCount(count, 'printed dimension');

/** Returns null unless a note among `scales` was corrected. */
export function describePrintCorrection(scales) {
  const correctedScales = scales.filter(getPrintPercent);
  if (correctedScales.length === 0) {
    return null;
  }
  const printPercent = getPrintPercent(correctedScales[0]);
  const dimensionCount = correctedScales.reduce(
    (sum, scale) => sum + (scale.dimensionCount ?? 0),
    0,
  );
  return `This sheet is printed at ${printPercent}%. The scale was corrected from ${formatDimensionCount(dimensionCount)}.`;
}

// The functions below return the { message, tone } of the toast that follows a change of scale.

export function describeScales(scales) {
  const sentences = [describePrintCorrection(scales)].filter(Boolean);
  if (scales.length > 1) {
    sentences.push('Each view is measured at its own scale.');
  } else if (!isMeasurable(scales[0])) {
    sentences.push('Not to scale: dimensions here take typed readings.');
  } else if (sentences.length === 0) {
    sentences.push(`Scale set to ${formatScale(scales[0])}.`);
  }
  return { message: sentences.join(' '), tone: 'success' };
}

export const describeSheetScale = sheetScale =>
  describeScales(listScales(sheetScale));

export const describeContradictedClaim = claim => ({
  message: `The printed dimensions don't agree with ${claim.label}. Check a known length before you measure.`,
  tone: 'danger',
});

export function describeCalibration(scale, check, isWholeSheet) {
  const summary = `Calibrated to ${formatScale(scale)}.`;
  if (check.verdict === 'confirmed') {
    const evidence = formatDimensionCount(check.agreeingCount);
    return { message: `${summary} Confirmed by ${evidence}.`, tone: 'success' };
  }
  if (check.verdict === 'contradicted') {
    const suggestion = check.suggestedScale
      ? `They fit ${formatScale(check.suggestedScale)}.`
      : 'Check the length.';
    return {
      message: `${summary} The printed dimensions don't agree. ${suggestion}`,
      tone: 'danger',
    };
  }
  // Without readable dimensions, as on a scan, a view at another scale cannot be detected.
  const message = isWholeSheet
    ? `${summary} This covers the whole sheet. Add a region for any view at another scale.`
    : summary;
  return { message, tone: 'success' };
}
