// The spelling of lengths, shared by typed input, printed dimensions and scale notes.
import { CodedError } from '../core/coded-error.js';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_UNIT } from './constants.js';

const VULGAR_FRACTION = '[¼-¾⅐-⅞]';
const FRACTION = `(?:\\d+/\\d+|${VULGAR_FRACTION})`;
const DECIMAL = '(?:\\d+(?:[.,]\\d+)*|[.,]\\d+)';
const FOOT_MARK = "(?:'(?!')|(?:feet|foot|ft)(?![a-z²]|2$)\\.?)";
const INCH_MARK = "(?:\"|''|(?:inches|inch|in)(?![a-z])\\.?)";
const METRIC_UNIT =
  '(?:(?:milli|centi)?met(?:er|re)s?|mm|cm|m)(?![a-z²³\\d])\\.?';

/** Regular expression sources without capture groups. Match them case-insensitively against `normalizeMarks` output. */
export const NUMBER = `(?:\\d+(?: *- *| +)\\d+/\\d+|\\d+[ -]*${VULGAR_FRACTION}|${FRACTION}|${DECIMAL})`;
export const IMPERIAL_LENGTH = `(?:${NUMBER} ?${FOOT_MARK}(?: *-? *${NUMBER} ?${INCH_MARK}|(?: *- *)?${NUMBER}(?![\\d'/]))?|${NUMBER} ?${INCH_MARK})`;
export const METRIC_LENGTH = `(?:${DECIMAL} ?${METRIC_UNIT})`;

const FEET_PATTERN = new RegExp(
  `^(${NUMBER}) *${FOOT_MARK}(?: *-? *(${NUMBER}) *${INCH_MARK}?| *-)?$`,
  'i',
);
const SINGLE_UNIT_PATTERN = new RegExp(
  `^(${NUMBER}) *(?:(${INCH_MARK})|(${METRIC_UNIT}))?$`,
  'i',
);

/** Replaces typographic quotes, dashes, slashes and spaces one for one, so character indices stay valid. */
export function normalizeMarks(text) {
  return text
    .replace(/[‘’′´`ʹ]/g, "'")
    .replace(/[“”″ʺ˝]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/\s/g, ' ');
}

function parseDecimal(text, unit) {
  const isGrouped = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(text);
  // Three decimals are usual in metres and inches and unheard of in millimetres.
  const isAmbiguous =
    unit === 'mm'
      ? /^[1-9]\d?\.\d{3}$/.test(text)
      : unit !== 'ft' && /^[1-9]\d{0,2},\d{3}$/.test(text);
  const value = Number(text.replace(/,/g, isGrouped ? '' : '.'));
  if (isAmbiguous || Number.isNaN(value)) {
    throw new CodedError(
      'LENGTH_AMBIGUOUS_SEPARATOR',
      `the separator in "${text}" can mark decimals or thousands of ${unit}`,
    );
  }
  return value;
}

/** Parses text that matches NUMBER. `unit` decides whether a comma or period can group thousands. */
export function parseNumber(text, unit) {
  const expandedText = text.replace(
    new RegExp(VULGAR_FRACTION),
    character => ` ${normalizeMarks(character.normalize('NFKD'))}`,
  );
  const match = /^(?:(\d*)[ -]+)?(\d+)\/(\d+)$/.exec(expandedText);
  if (!match) return parseDecimal(text, unit);
  const [numerator, denominator] = [Number(match[2]), Number(match[3])];
  if (numerator >= denominator) {
    throw new CodedError(
      'LENGTH_AMBIGUOUS_FRACTION',
      `numerator ${numerator} is not below denominator ${denominator}`,
    );
  }
  return Number(match[1] ?? 0) + numerator / denominator;
}

function getMetricUnit(label) {
  if (/^c/i.test(label)) return 'cm';
  return /^(mm|milli)/i.test(label) ? 'mm' : 'm';
}

/**
 * Parses one normalized length. Returns `{ lengthMm, unit: 'in' | 'mm' }`, or null if `text` is
 * no length. A number without a unit is in `bareUnit`. Throws CodedError if a number is ambiguous.
 */
export function parseQuantity(text, bareUnit = 'in') {
  const feetMatch = FEET_PATTERN.exec(text);
  if (feetMatch) {
    const [, feet, inches = '0'] = feetMatch;
    const lengthMm =
      parseNumber(feet, 'ft') * MM_PER_FOOT +
      parseNumber(inches, 'in') * MM_PER_INCH;
    return { lengthMm, unit: 'in' };
  }
  const match = SINGLE_UNIT_PATTERN.exec(text);
  if (!match) return null;
  const [, number, inchMark, metricLabel] = match;
  let unit = bareUnit;
  if (inchMark) unit = 'in';
  if (metricLabel) unit = getMetricUnit(metricLabel);
  return {
    lengthMm: parseNumber(number, unit) * MM_PER_UNIT[unit],
    unit: unit === 'in' ? 'in' : 'mm',
  };
}

/** Returns the inches that follow the feet of a normalized length, or 0 if it has no feet. */
export const parseInchesAfterFeet = text =>
  parseNumber(FEET_PATTERN.exec(text)?.[2] ?? '0', 'in');

/** Returns the result of `parse`, or null if it throws CodedError for an ambiguous number. */
export function parseOrNull(parse) {
  try {
    return parse();
  } catch (error) {
    if (error instanceof CodedError) return null;
    throw error;
  }
}
