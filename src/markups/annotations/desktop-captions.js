// A desktop program can add a slope, a rise or a cutout to a measurement, and its user can type over
// the caption. The points alone would then give a wrong number, so such an annotation is not live.
import { CodedError } from '../../core/coded-error.js';
import { getPolygonArea } from '../../geometry/polygon.js';
import { getArray, getDict, getNumber } from '../../pdf/pdf-objects.js';
import { findDimensionTexts } from '../../units/dimension-text.js';
import { parseLength } from '../../units/parse-length.js';
import { readContents } from './entry-values.js';
import { findUnit, readNumberFormats } from './measure.js';

// Covers flattened curves and the six significant digits of a scale.
const RELATIVE_TOLERANCE = 0.001;
const AREA_CAPTION_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d+)(\.\d+)? *[a-z]/i;

const readCaption = dict => readContents(dict).trim().split('\n').at(-1);

const isBeyondRounding = (captionValue, value, step) =>
  Math.abs(captionValue - value) > Math.max(step, RELATIVE_TOLERANCE * value);

function parseTaggedLength(caption) {
  const [value, ...otherValues] = findDimensionTexts(caption.trim());
  const isOneLength =
    value?.lengthMm && !value.hasDescription && otherValues.length === 0;
  return isOneLength ? value.lengthMm : null;
}

/** Returns the length in millimetres, or null if `caption` holds anything but a length and tags such as HOLD. */
export function parseCaption(caption, defaultUnit) {
  try {
    return parseLength(caption, { defaultUnit });
  } catch (error) {
    if (error instanceof CodedError) return parseTaggedLength(caption);
    throw error;
  }
}

export const hasAdjustedValue = dict =>
  Boolean(
    getNumber(dict, 'Slope') ||
    getNumber(dict, 'RiseDrop') ||
    getArray(dict, 'Cutouts')?.length,
  );

/** Tests whether the caption of a length measurement states another length than `lengthMm`. */
export function contradictsLength(dict, lengthMm) {
  const caption = readCaption(dict);
  const hasUnit = /\D$/.test(caption);
  const captionMm = hasUnit ? parseCaption(caption, 'in') : null;
  const finestFormat = readNumberFormats(getDict(dict, 'Measure'), 'D').at(-1);
  const unit = finestFormat && findUnit(finestFormat.label);
  if (captionMm === null || !unit) return false;
  return isBeyondRounding(
    captionMm,
    lengthMm,
    unit.mmPerUnit / finestFormat.denominator,
  );
}

/** Tests whether the caption of an area measurement states another area than that of `points`. */
export function contradictsArea(dict, points) {
  const measure = getDict(dict, 'Measure');
  const [lengthFormat] = readNumberFormats(measure, 'X');
  const [areaFormat] = readNumberFormats(measure, 'A');
  const match = AREA_CAPTION_PATTERN.exec(readCaption(dict));
  if (!match || !lengthFormat || !areaFormat) return false;
  const area =
    getPolygonArea(points) * lengthFormat.factor ** 2 * areaFormat.factor;
  return isBeyondRounding(
    parseFloat(match[0].replace(/,/g, '')),
    area,
    1 / areaFormat.denominator,
  );
}
