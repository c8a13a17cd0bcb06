import { CodedError } from '../core/coded-error.js';
import { INCHES_PER_FOOT } from './constants.js';
import {
  normalizeMarks,
  parseInchesAfterFeet,
  parseQuantity,
} from './length-syntax.js';

const MAX_LENGTH_MM = 10_000_000;
const MAX_CHARACTER_COUNT = 64;

// "10 6" and "10-6 1/2": feet and inches without marks, or a mistyped single number.
const UNMARKED_NUMBERS_PATTERN = /^\d+[ -]+\d+([ -]+\d+(\/\d+)?)? ?"?$/;
const SPACE_GROUPED_PATTERN = /^\d{1,3}( \d{3})+( ?mm)?$/i;

function normalizeInput(text, defaultUnit) {
  const input = normalizeMarks(text)
    .trim()
    .replace(/ +/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .replace(/(\d)\.$/, '$1');
  const isMetric = defaultUnit === 'mm' || /mm$/i.test(input);
  return isMetric && SPACE_GROUPED_PATTERN.test(input)
    ? input.replace(/ /g, '')
    : input;
}

/**
 * Returns the millimetres of a typed length. A number without a unit is millimetres if
 * `defaultUnit` is 'mm' and it has no fraction, and inches otherwise. Throws CodedError.
 */
export function parseLength(text, { defaultUnit }) {
  const input = normalizeInput(text, defaultUnit);
  if (input === '') throw new CodedError('LENGTH_EMPTY', 'text is empty');
  if (/^- ?[\d.]/.test(input)) {
    throw new CodedError('LENGTH_NEGATIVE', `text "${input}" is negative`);
  }
  if (UNMARKED_NUMBERS_PATTERN.test(input)) {
    throw new CodedError(
      'LENGTH_AMBIGUOUS_UNITS',
      `text "${input}" has several numbers and no foot mark`,
    );
  }
  const isDecimal = /^[\d.,]+$/.test(input);
  const bareUnit = defaultUnit === 'mm' && isDecimal ? 'mm' : 'in';
  const quantity =
    input.length <= MAX_CHARACTER_COUNT && parseQuantity(input, bareUnit);
  if (!quantity) {
    throw new CodedError('LENGTH_UNREADABLE', `text "${input}" is no length`);
  }
  // 8'-75" is a stray digit or a missed fraction key, never 14'-3".
  if (parseInchesAfterFeet(input) >= INCHES_PER_FOOT) {
    throw new CodedError(
      'LENGTH_INCHES_OVERFLOW',
      `text "${input}" has ${INCHES_PER_FOOT} or more inches after its feet`,
    );
  }
  if (quantity.lengthMm > MAX_LENGTH_MM) {
    throw new CodedError(
      'LENGTH_TOO_LARGE',
      `lengthMm ${quantity.lengthMm} exceeds ${MAX_LENGTH_MM}`,
    );
  }
  return quantity.lengthMm;
}
