import { getDisplayAxes } from '../geometry/page-transform.js';
import { getDotProduct } from '../geometry/point.js';
import { isMeasurable } from '../scale/scale.js';
import { MM_PER_INCH, MM_PER_POINT } from '../units/constants.js';
import {
  formatDeviation,
  formatExactLength,
  formatLength,
} from '../units/format-length.js';
import { getDimensionLine } from './dimension-geometry.js';

export const END_TAGS = ['VIF', 'AFF', 'CL', 'TYP', 'EQ'];

const IMPERIAL_TOLERANCE_MM = MM_PER_INCH / 16;
const METRIC_TOLERANCE_MM = 1;
const PLOT_ACCURACY_PT = 0.25;
const FLOAT_TOLERANCE_MM = 1e-6;

function createMeasuredReading({ geometry, scale }) {
  if (!isMeasurable(scale)) return null;
  const lengthMm = Math.abs(getDimensionLine(geometry).span) * scale.mmPerPoint;
  return { id: 'measured', label: 'Drawing', lengthMm, source: 'measured' };
}

function getToleranceMm(scale, readings) {
  // Without a scale, only the readings can show that the work is metric.
  const isMetric = isMeasurable(scale)
    ? scale.unit === 'mm'
    : readings.every(({ lengthMm }) => Number.isInteger(lengthMm));
  return isMetric ? METRIC_TOLERANCE_MM : IMPERIAL_TOLERANCE_MM;
}

function getDeviation(comparedReading, reference, scale) {
  if (!comparedReading || !reference) return null;
  const deltaMm = comparedReading.lengthMm - reference.lengthMm;
  if (
    Math.abs(deltaMm) <=
    getToleranceMm(scale, [comparedReading, reference]) + FLOAT_TOLERANCE_MM
  ) {
    return null;
  }
  // Plot accuracy excuses the sheet's own geometry, never a difference from the tape.
  const isWithinPlotAccuracy =
    comparedReading.source === 'measured' &&
    Math.abs(deltaMm) < PLOT_ACCURACY_PT * MM_PER_POINT * scale.ratio;
  return {
    deltaMm,
    reference: reference.source === 'captured' ? 'printed' : 'measured',
    level: isWithinPlotAccuracy ? 'quiet' : 'flagged',
  };
}

/**
 * Derives everything that is shown about a dimension. The leading reading is the governing typed
 * one (the smallest, unless the user picked another), else the printed one, else the measured one.
 * The measured one also leads over a printed one that it contradicts by more than plot rounding.
 */
export function summarizeDimension(markup) {
  const capturedReadings = markup.readings.filter(
    ({ source }) => source === 'captured',
  );
  const typedReadings = markup.readings.filter(
    ({ source }) => source === 'typed',
  );
  const measuredReading = createMeasuredReading(markup);
  const sortedReadings = [...typedReadings].sort(
    (a, b) => a.lengthMm - b.lengthMm,
  );
  const governingReading =
    typedReadings.find(({ id }) => id === markup.governingReadingId) ??
    sortedReadings[0];
  const comparedReading =
    governingReading ?? measuredReading ?? capturedReadings[0] ?? null;
  const drawingReading = capturedReadings[0] ?? measuredReading;
  const deviation = getDeviation(comparedReading, drawingReading, markup.scale);
  const leadingReading =
    governingReading ??
    (deviation?.level === 'flagged' ? measuredReading : drawingReading);
  const smallestMm = sortedReadings[0]?.lengthMm ?? null;
  const largestMm = sortedReadings.at(-1)?.lengthMm ?? null;
  return {
    lengthMm: leadingReading?.lengthMm ?? null,
    isField: Boolean(governingReading),
    measuredMm: measuredReading?.lengthMm ?? null,
    printedMm: capturedReadings[0]?.lengthMm ?? null,
    leadingReading,
    comparedReading,
    drawingReading,
    readings: [...capturedReadings, measuredReading, ...typedReadings]
      .filter(Boolean)
      .map(reading => ({
        ...reading,
        isGoverning: reading === governingReading,
      })),
    smallestMm,
    largestMm,
    spreadMm: governingReading ? largestMm - smallestMm : null,
    deviation,
  };
}

function roundLength(lengthMm, { unit, precision }) {
  const stepMm = unit === 'mm' ? 1 : MM_PER_INCH / precision;
  return Math.round((lengthMm + FLOAT_TOLERANCE_MM) / stepMm) * stepMm;
}

/** Only a measured reading is rounded to the user's precision. */
export const formatReading = ({ source, lengthMm }, units) =>
  source === 'measured'
    ? formatLength(lengthMm, units)
    : formatExactLength(lengthMm, units);

/** A printed value that leads in place of the measured one is rounded like it. */
export function formatLeadingValue({ lengthMm, isField, measuredMm }, units) {
  if (lengthMm === null) return 'No reading';
  return isField || measuredMm === null
    ? formatExactLength(lengthMm, units)
    : formatLength(lengthMm, units);
}

/** Returns the value as it reads on the sheet, such as `10'-5 5/8" FIELD`. */
export const formatCaption = (summary, units) =>
  formatLeadingValue(summary, units) + (summary.isField ? ' FIELD' : '');

/**
 * Returns the deviation as the difference of the two values that the user sees, of which a measured
 * one is rounded, so that the three numbers add up. A deviation never rounds to zero.
 */
export function getDisplayedDeltaMm(
  { comparedReading, drawingReading, deviation },
  units,
) {
  const getDisplayedMm = ({ source, lengthMm }) =>
    source === 'measured' ? roundLength(lengthMm, units) : lengthMm;
  const deltaMm =
    getDisplayedMm(comparedReading) - getDisplayedMm(drawingReading);
  return Math.abs(deltaMm) < METRIC_TOLERANCE_MM / 2
    ? deviation.deltaMm
    : deltaMm;
}

/** Uses a true minus sign, which cannot be mistaken for the hyphen in 10'-6". */
export const formatSignedDeviation = (summary, units) =>
  formatDeviation(getDisplayedDeltaMm(summary, units), units).replace(
    /^-/,
    '−',
  );

/** Returns the measured value as it is shown beside a leading printed one, such as `measures 4'-5 5/8"`. */
export const formatMeasuredRemark = ({ measuredMm }, units) =>
  `measures ${formatLength(measuredMm, units)}`;

/** Returns '' for a draft without a number. */
export function formatDNumber({ dNumber, previousDNumber }) {
  if (!dNumber) return '';
  return previousDNumber
    ? `D${dNumber}, was D${previousDNumber}`
    : `D${dNumber}`;
}

/** Returns the names of `legs[0]` and `legs[1]` as the sheet is displayed. */
export function getEndNames({ geometry }) {
  const { axis, span } = getDimensionLine(geometry);
  const { right, up } = getDisplayAxes(geometry.rotation);
  const run = span * getDotProduct(axis, right);
  const rise = span * getDotProduct(axis, up);
  if (Math.abs(run) >= Math.abs(rise)) {
    return run >= 0 ? ['Left', 'Right'] : ['Right', 'Left'];
  }
  return rise >= 0 ? ['Bottom', 'Top'] : ['Top', 'Bottom'];
}
