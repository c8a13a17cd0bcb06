import {
  INCHES_PER_FOOT,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_UNIT,
} from './constants.js';

const FINEST_DENOMINATOR = 64;
const EXACT_DECIMAL_COUNT = 4;
const FLOAT_TOLERANCE = 1e-6;

/** Rounds to `decimalCount` decimals and drops trailing zeros. Never returns "-0". */
export const formatDecimal = (value, decimalCount) =>
  String(Number(value.toFixed(decimalCount)));

const getGreatestCommonDivisor = (a, b) =>
  b === 0 ? a : getGreatestCommonDivisor(b, a % b);

function formatMixedNumber(stepCount, denominator) {
  const whole = Math.floor(stepCount / denominator);
  const numerator = stepCount % denominator;
  if (numerator === 0) return String(whole);
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  const fraction = `${numerator / divisor}/${denominator / divisor}`;
  return whole === 0 ? fraction : `${whole} ${fraction}`;
}

const formatDecimalSteps = (stepCount, denominator) =>
  String(stepCount / denominator);

/** Rounds to 1/denominator inch before splitting off feet, so no part can overflow. */
function formatImperial(lengthMm, unit, denominator, formatInches) {
  const stepCount = Math.round(
    (Math.abs(lengthMm) / MM_PER_INCH) * denominator + FLOAT_TOLERANCE,
  );
  const sign = lengthMm < 0 && stepCount > 0 ? '-' : '';
  const stepsPerFoot = INCHES_PER_FOOT * denominator;
  const feet = unit === 'ft-in' ? Math.floor(stepCount / stepsPerFoot) : 0;
  const inches = formatInches(stepCount - feet * stepsPerFoot, denominator);
  if (feet === 0) return `${sign}${inches}"`;
  const leadingZero = /^\d+\//.test(inches) ? '0 ' : '';
  return `${sign}${feet}'-${leadingZero}${inches}"`;
}

/** Rounds to 1/`precision` inch, or to a whole millimetre. */
export function formatLength(lengthMm, { unit, precision }) {
  return unit === 'mm'
    ? `${formatDecimal(lengthMm, 0)} mm`
    : formatImperial(lengthMm, unit, precision, formatMixedNumber);
}

/** Ignores the precision setting. A value that is no multiple of 1/64 inch gets decimal inches. */
export function formatExactLength(lengthMm, { unit }) {
  if (unit === 'mm') {
    return `${formatDecimal(lengthMm, EXACT_DECIMAL_COUNT)} mm`;
  }
  const stepCount = (lengthMm / MM_PER_INCH) * FINEST_DENOMINATOR;
  return Math.abs(stepCount - Math.round(stepCount)) < FLOAT_TOLERANCE
    ? formatImperial(lengthMm, unit, FINEST_DENOMINATOR, formatMixedNumber)
    : formatImperial(
        lengthMm,
        unit,
        10 ** EXACT_DECIMAL_COUNT,
        formatDecimalSteps,
      );
}

/** Formats the magnitude of `deltaMm`, finer than any precision setting so that a flagged deviation never reads 0. */
export function formatDifference(deltaMm, { unit }) {
  const magnitudeMm = Math.abs(deltaMm);
  return unit === 'mm'
    ? `${formatDecimal(magnitudeMm, 1)} mm`
    : formatLength(magnitudeMm, { unit, precision: FINEST_DENOMINATOR });
}

/** Like `formatDifference`, with a sign unless the result is zero. */
export function formatDeviation(deltaMm, units) {
  const magnitude = formatDifference(deltaMm, units);
  if (magnitude === formatDifference(0, units)) return magnitude;
  return `${deltaMm < 0 ? '-' : '+'}${magnitude}`;
}

export function formatArea(areaMm2, { unit }) {
  const [area, label] =
    unit === 'mm'
      ? [areaMm2 / MM_PER_UNIT.m ** 2, 'm²']
      : [areaMm2 / MM_PER_FOOT ** 2, 'sq ft'];
  const decimalCount = area > 0 && area < 0.1 ? 4 : 2;
  return `${area.toFixed(decimalCount)} ${label}`;
}
