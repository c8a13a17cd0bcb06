// Measure dictionaries, which hold the scale of an annotation or a viewport.
import {
  getArray,
  getDict,
  getNumber,
  getText,
} from '../../pdf/pdf-objects.js';
import {
  createScale,
  formatScale,
  isMeasurable,
  isSameScale,
  NOT_TO_SCALE,
} from '../../scale/scale.js';
import {
  INCHES_PER_FOOT,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_UNIT,
} from '../../units/constants.js';
import { encodeText } from './entry-values.js';

const UNIT_LABELS = [
  { pattern: /^("|''|″|in|inch|inches)$/, unit: 'in', mmPerUnit: MM_PER_INCH },
  { pattern: /^('|′|ft|foot|feet)$/, unit: 'in', mmPerUnit: MM_PER_FOOT },
  { pattern: /^(yd|yards?)$/, unit: 'in', mmPerUnit: 3 * MM_PER_FOOT },
  {
    pattern: /^(mm|millimet(er|re)s?)$/,
    unit: 'mm',
    mmPerUnit: MM_PER_UNIT.mm,
  },
  {
    pattern: /^(cm|centimet(er|re)s?)$/,
    unit: 'mm',
    mmPerUnit: MM_PER_UNIT.cm,
  },
  { pattern: /^(m|met(er|re)s?)$/, unit: 'mm', mmPerUnit: MM_PER_UNIT.m },
];
const DEFAULT_DENOMINATOR = 100;

export const REVU_MEASUREMENT_TYPES = { count: 128, area: 129, length: 130 };

const createNumberFormat = (label, factor, entries) => ({
  Type: 'NumberFormat',
  U: encodeText(label),
  C: factor,
  ...entries,
});

const createFractionFormat = (label, factor, precision, suffix = '') =>
  createNumberFormat(label, factor, {
    F: 'F',
    D: precision,
    PS: encodeText(''),
    SS: encodeText(suffix),
  });

function createNumberFormats(mmPerPoint, { unit, precision }) {
  if (unit === 'mm') {
    return {
      X: [createNumberFormat('mm', mmPerPoint, { D: 1 })],
      D: [createNumberFormat('mm', 1, { D: 1 })],
      A: [
        createNumberFormat('sq m', 1 / MM_PER_UNIT.m ** 2, {
          D: DEFAULT_DENOMINATOR,
        }),
      ],
    };
  }
  if (unit === 'in') {
    return {
      X: [createFractionFormat('"', mmPerPoint / MM_PER_INCH, precision)],
      D: [createFractionFormat('"', 1, precision)],
      A: [
        createNumberFormat('sf', 1 / INCHES_PER_FOOT ** 2, {
          D: DEFAULT_DENOMINATOR,
        }),
      ],
    };
  }
  return {
    X: [createFractionFormat("'", mmPerPoint / MM_PER_FOOT, precision)],
    D: [
      createFractionFormat("'", 1, precision, '-'),
      createFractionFormat('"', INCHES_PER_FOOT, precision),
    ],
    A: [createNumberFormat('sf', 1, { D: DEFAULT_DENOMINATOR })],
  };
}

/** Returns the /Measure literal that shows lengths in `units`, or undefined if `scale` cannot measure. */
export function writeMeasure(scale, units) {
  if (!isMeasurable(scale)) return undefined;
  return {
    Type: 'Measure',
    Subtype: 'RL',
    R: encodeText(formatScale(scale)),
    ...createNumberFormats(scale.mmPerPoint, units),
  };
}

/** Returns the entries that make an annotation a measurement of `quantity`, 'length' or 'area'. */
export function writeMeasurementEntries(quantity, scale, units) {
  const measure = writeMeasure(scale, units);
  return {
    Measure: measure,
    MeasurementTypes: measure && REVU_MEASUREMENT_TYPES[quantity],
  };
}

/** Returns the number formats under `key`, from the largest unit to the smallest, with normalized labels. */
export const readNumberFormats = (measure, key) =>
  (getArray(measure, key) ?? []).map(numberFormat => ({
    factor: getNumber(numberFormat, 'C'),
    denominator: getNumber(numberFormat, 'D') ?? DEFAULT_DENOMINATOR,
    label: (getText(numberFormat, 'U') ?? '')
      .replace(/[\s.\0]/g, '')
      .toLowerCase(),
  }));

export const findUnit = label =>
  UNIT_LABELS.find(({ pattern }) => pattern.test(label));

/**
 * Returns the Scale of `measure`, or null if its unit is unknown or it differs between x and y.
 * `blankLabel` names the unit of a dictionary that has none.
 */
export function readMeasure(measure, { userUnit }, blankLabel = '') {
  const [xFormat = {}] = readNumberFormats(measure, 'X');
  const [yFormat = xFormat] = readNumberFormats(measure, 'Y');
  const [distanceFormat = {}] = readNumberFormats(measure, 'D');
  // A caption is the length times the factor of /X and then of /D, in the unit of /D.
  const unitsPerPoint = xFormat.factor * (distanceFormat.factor ?? 1);
  const label = distanceFormat.label || xFormat.label || blankLabel;
  const { unit, mmPerUnit } = findUnit(label) ?? {};
  if (!unit || !(unitsPerPoint > 0) || yFormat.factor !== xFormat.factor)
    return null;
  return createScale({
    source: 'calibrated',
    mmPerPoint: unitsPerPoint * mmPerUnit,
    unit,
    userUnit,
  });
}

function restoreScale(storedScale, { userUnit }) {
  if (storedScale?.source === NOT_TO_SCALE.source)
    return { ...NOT_TO_SCALE, unit: storedScale.unit ?? NOT_TO_SCALE.unit };
  if (!(storedScale?.mmPerPoint > 0)) return null;
  return createScale({
    ...storedScale,
    source: storedScale.source === 'note' ? 'note' : 'calibrated',
    userUnit,
  });
}

/**
 * Returns the Scale of an annotation or a viewport, or null. The private copy adds the source and
 * the calibration, and yields to a /Measure that a desktop program has changed.
 */
export function readScale({ dict, privateData }, page) {
  const storedScale = restoreScale(privateData.scale, page);
  const measure = getDict(dict, 'Measure');
  if (!measure) return storedScale;
  const scale = readMeasure(measure, page);
  return isSameScale(scale, storedScale) ? storedScale : scale;
}
