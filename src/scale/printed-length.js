// Decides the unit of printed numbers that carry none.
import { findMaxBy } from '../core/arrays.js';
import { getDistance } from '../geometry/point.js';
import { MM_PER_UNIT } from '../units/constants.js';
import { isMeasurable } from './scale.js';
import {
  findStandardRatio,
  fitRatio,
  isProven,
  selectAgreeingSamples,
} from './verification/ratio-fit.js';

const METRIC_UNITS = ['mm', 'cm', 'm'];
const BARE_UNITS = [...METRIC_UNITS, 'in'];
const UNIT_MATCH_TOLERANCE = 0.1;
// Between full size and the usual reductions, on a logarithmic scale.
const TYPICAL_PRINT_FACTOR = 0.65;

const getCloseness = (a, b) => -Math.abs(Math.log(a / b));

/** Returns 'mm' or 'in' for any length unit or unit setting. */
const getUnitSystem = unit => (METRIC_UNITS.includes(unit) ? 'mm' : 'in');

/** Gives each bare number among `dimensions` its `lengthMm` and `unit`. */
export const applyBareUnit = (dimensions, bareUnit) =>
  dimensions.map(dimension =>
    dimension.bareNumber
      ? {
          ...dimension,
          lengthMm: dimension.bareNumber * MM_PER_UNIT[bareUnit],
          unit: getUnitSystem(bareUnit),
          bareUnit,
        }
      : dimension,
  );

function chooseUnitWithoutNote(bareDimensions, units) {
  const preferredUnit = getUnitSystem(units.unit);
  const givesStandardRatio = unit => {
    const fit = fitRatio(applyBareUnit(bareDimensions, unit));
    return isProven(fit) && findStandardRatio(fit);
  };
  return (
    [preferredUnit, 'mm', 'in', 'm'].find(givesStandardRatio) ?? preferredUnit
  );
}

/**
 * Returns the unit of the sheet's bare numbers: the one that agrees with a note or with the other
 * dimensions, else the one that a resized note suggests, else the user's, unless only another
 * unit gives a drafting scale.
 */
export function chooseBareUnit({ dimensions, notes, units }) {
  const bareDimensions = dimensions.filter(({ bareNumber }) => bareNumber);
  const explicitFit = fitRatio(
    dimensions.filter(({ bareNumber }) => !bareNumber),
  );
  const references = notes.map(({ pageRatio, unit }) => ({
    ratio: pageRatio,
    unit,
  }));
  if (explicitFit) {
    references.unshift({
      ratio: explicitFit.ratio,
      unit: explicitFit.samples[0].unit,
    });
  }
  if (references.length === 0)
    return chooseUnitWithoutNote(bareDimensions, units);

  const countAgreeingSamples = unit => {
    const samples = applyBareUnit(bareDimensions, unit);
    return new Set(
      references.flatMap(({ ratio }) => selectAgreeingSamples(samples, ratio)),
    ).size;
  };
  const agreeingUnit = findMaxBy(
    BARE_UNITS,
    countAgreeingSamples,
    bareDimensions.length / 2,
  );
  if (agreeingUnit) return agreeingUnit;

  const [{ ratio, unit }] = references;
  const fit = fitRatio(applyBareUnit(bareDimensions, 'mm'));
  if (unit === 'in' || !fit) return unit;
  return findMaxBy(METRIC_UNITS, candidate =>
    getCloseness(
      fit.ratio * MM_PER_UNIT[candidate],
      ratio / TYPICAL_PRINT_FACTOR,
    ),
  );
}

/**
 * Returns the millimetres that `dimension` states. The `scale` in force decides the unit of a bare
 * number. It is compared with the sheet's own scale where there is one, not with the distance
 * between `points`, so that an overridden value cannot pass as another unit.
 */
export function resolvePrintedLength(dimension, { scale, points }) {
  const { bareNumber, printedLengthMm, printedScale } = dimension;
  if (!bareNumber || !isMeasurable(scale)) return printedLengthMm;
  const spanPt = printedScale
    ? printedLengthMm / printedScale.mmPerPoint
    : getDistance(points[0], points[1]);
  const matchingLengthMm = findMaxBy(
    BARE_UNITS.map(unit => bareNumber * MM_PER_UNIT[unit]),
    lengthMm => getCloseness(lengthMm, spanPt * scale.mmPerPoint),
    -UNIT_MATCH_TOLERANCE,
  );
  return (
    matchingLengthMm ??
    (printedScale ? printedLengthMm : bareNumber * MM_PER_UNIT[scale.unit])
  );
}
