import {
  appendDecimalPoint,
  appendDigit,
  appendFeetMark,
  deleteLastKey,
  getFraction,
  hasThirtySecond,
  SIXTEENTHS,
  toggleFraction,
  toggleThirtySecond,
} from './length-entry.js';

// A key is { label, editText(text), isSelected?(text) }.
export const BACKSPACE_KEY = { label: 'Backspace', editText: deleteLastKey };
const FEET_KEY = { label: 'feet', editText: appendFeetMark };
const DECIMAL_POINT_KEY = { label: '.', editText: appendDecimalPoint };
const THIRTY_SECOND_KEY = {
  label: '+1/32',
  editText: toggleThirtySecond,
  isSelected: hasThirtySecond,
};
const SIXTEENTH_KEYS = SIXTEENTHS.map(fraction => ({
  label: fraction,
  editText: text => toggleFraction(text, fraction),
  isSelected: text => getFraction(text) === fraction,
}));

const createDigitKeys = digits =>
  [...digits].map(digit => ({
    label: digit,
    editText: text => appendDigit(text, digit),
  }));

/** Returns the keys row by row: a calculator's four rows, or two rows if `isCompact`. */
export function getDigitKeys({ isMetric, isCompact }) {
  const unitKey = isMetric ? DECIMAL_POINT_KEY : FEET_KEY;
  return isCompact
    ? [
        ...createDigitKeys('12345'),
        BACKSPACE_KEY,
        ...createDigitKeys('67890'),
        unitKey,
      ]
    : [
        ...createDigitKeys('789456123'),
        unitKey,
        ...createDigitKeys('0'),
        BACKSPACE_KEY,
      ];
}

export function getFractionKeys(precision) {
  return precision === 32
    ? [...SIXTEENTH_KEYS, THIRTY_SECOND_KEY]
    : SIXTEENTH_KEYS;
}
