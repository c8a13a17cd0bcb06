// An entry is a length while it is typed: { text, isMetric }. Keypad keys and a hardware keyboard
// edit the same text.
import { formatExactLength } from '../../../units/format-length.js';
import { parseLength } from '../../../units/parse-length.js';

export const SIXTEENTHS = [
  '1/16',
  '1/8',
  '3/16',
  '1/4',
  '5/16',
  '3/8',
  '7/16',
  '1/2',
  '9/16',
  '5/8',
  '11/16',
  '3/4',
  '13/16',
  '7/8',
  '15/16',
];

const FEET_SEPARATOR = "'-";
const TRAILING_FRACTION_PATTERN = / ?(\d+\/\d+)$/;
const FRACTION_AFTER_FEET_PATTERN = /'-(\d+\/\d+)$/;
const UNIT_MARK_PATTERN = /["”″a-z]/i;

const ERROR_MESSAGES = {
  LENGTH_EMPTY: 'Type a length.',
  LENGTH_NEGATIVE: 'Type a length greater than zero.',
  LENGTH_NOT_POSITIVE: 'Type a length greater than zero.',
  LENGTH_AMBIGUOUS_FRACTION: 'Put a space before the fraction.',
  LENGTH_AMBIGUOUS_SEPARATOR: 'Leave out the thousands separator.',
  LENGTH_AMBIGUOUS_UNITS: `Mark feet with ' and inches with ".`,
  LENGTH_INCHES_OVERFLOW: 'After feet, type fewer than 12 inches.',
  LENGTH_TOO_LARGE: 'That length is too large.',
  LENGTH_UNREADABLE: `Type a length such as 103 5/8, 8'-7" or 2632 mm.`,
};

function splitFraction(text) {
  const match = TRAILING_FRACTION_PATTERN.exec(text);
  return match
    ? { whole: text.slice(0, match.index), fraction: match[1] }
    : { whole: text, fraction: null };
}

function joinFraction(whole, fraction) {
  if (!fraction) {
    return whole;
  }
  return /\d$/.test(whole) ? `${whole} ${fraction}` : whole + fraction;
}

export function getFraction(text) {
  return splitFraction(text).fraction;
}

/** A digit typed after the fraction joins the whole inches; it never changes the denominator. */
export function appendDigit(text, digit) {
  const { whole, fraction } = splitFraction(text);
  return joinFraction(whole + digit, fraction);
}

export function appendFeetMark(text) {
  return /^\d+$/.test(text) ? text + FEET_SEPARATOR : text;
}

export function appendDecimalPoint(text) {
  return /^\d*$/.test(text) ? `${text || '0'}.` : text;
}

/** Sets the fraction, or removes it if it is already set. */
export function toggleFraction(text, fraction) {
  const current = splitFraction(text);
  return joinFraction(
    current.whole,
    current.fraction === fraction ? null : fraction,
  );
}

export function hasThirtySecond(text) {
  return text.endsWith('/32');
}

/** Adds 1/32 to a whole number of sixteenths, or takes it off again. */
export function toggleThirtySecond(text) {
  const { whole, fraction } = splitFraction(text);
  if (hasThirtySecond(text)) {
    const sixteenthCount = Math.floor(Number.parseInt(fraction, 10) / 2);
    return joinFraction(whole, SIXTEENTHS[sixteenthCount - 1]);
  }
  if (fraction && !SIXTEENTHS.includes(fraction)) {
    return text;
  }
  const sixteenthCount = SIXTEENTHS.indexOf(fraction) + 1;
  return joinFraction(whole, `${2 * sixteenthCount + 1}/32`);
}

/** Removes what one keypad key added: a fraction, the feet mark or a character. */
export function deleteLastKey(text) {
  const { whole, fraction } = splitFraction(text);
  if (fraction) {
    return whole;
  }
  return text.slice(
    0,
    text.endsWith(FEET_SEPARATOR) ? -FEET_SEPARATOR.length : -1,
  );
}

/** Returns `text` with the unit that a bare number stands for. This is the text that is parsed. */
export function completeEntry({ text, isMetric }) {
  const trimmedText = text
    .trim()
    .replace(FRACTION_AFTER_FEET_PATTERN, "'-0 $1");
  if (trimmedText.endsWith(FEET_SEPARATOR)) {
    return trimmedText.slice(0, -1);
  }
  if (!/\d$/.test(trimmedText) || UNIT_MARK_PATTERN.test(trimmedText)) {
    return trimmedText;
  }
  return isMetric && /^[\d., ]+$/.test(trimmedText)
    ? `${trimmedText} mm`
    : `${trimmedText}"`;
}

/** Returns `{ lengthMm }` for a length above zero, and `{ errorMessage }` for any other text. */
export function parseEntry(entry) {
  try {
    const lengthMm = parseLength(completeEntry(entry), {
      defaultUnit: entry.isMetric ? 'mm' : 'in',
    });
    return lengthMm > 0
      ? { lengthMm }
      : { errorMessage: ERROR_MESSAGES.LENGTH_NOT_POSITIVE };
  } catch (error) {
    return {
      errorMessage:
        ERROR_MESSAGES[error.code] ?? ERROR_MESSAGES.LENGTH_UNREADABLE,
    };
  }
}

/** Returns the entry in the alternate unit (10'-5 5/8" for 125 5/8"), or '' if it has none. */
export function formatAlternateUnit(entry) {
  const { lengthMm } = parseEntry(entry);
  if (!lengthMm) {
    return '';
  }
  const imperialUnit = /['’′]|ft/i.test(entry.text) ? 'in' : 'ft-in';
  const alternateText = formatExactLength(lengthMm, {
    unit: entry.isMetric ? 'mm' : imperialUnit,
  });
  return alternateText === completeEntry(entry) ? '' : alternateText;
}
