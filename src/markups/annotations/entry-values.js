// Conversions between markup values and the values of annotation entries.
import { parseDate, PDFHexString, PDFString } from '@cantoo/pdf-lib';
import { getBoundingRect } from '../../geometry/rect.js';
import { getNumbers, getRect, getText } from '../../pdf/pdf-objects.js';
import { formatColor, parseColor } from '../colors.js';

// Printable ASCII without the parentheses and the backslash, which PDFString.of does not escape.
const LITERAL_STRING_PATTERN = /^[ -'*-[\]-~]*$/;
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
const ROUNDING_FACTOR = 1e4;

export const encodeText = text =>
  LITERAL_STRING_PATTERN.test(text)
    ? PDFString.of(text)
    : PDFHexString.fromText(text.replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd'));

/** Desktop programs separate the lines of /Contents with carriage returns. */
export const encodeContents = text =>
  text ? encodeText(text.replace(/\r?\n/g, '\r')) : undefined;

export const readContents = dict =>
  (getText(dict, 'Contents') ?? '').replace(/\r\n?/g, '\n');

export const encodeTime = time =>
  time ? PDFString.fromDate(new Date(time)) : undefined;

/** Returns 0 for a missing or unreadable date. */
export const readTime = (dict, key) =>
  parseDate(getText(dict, key) ?? '')?.getTime() || 0;

/** Rounds a value that is only drawn. Measured coordinates are written unrounded. */
export const roundNumber = value =>
  Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;

export const encodeColor = color => parseColor(color).map(roundNumber);

/** Takes the components of a gray, RGB or CMYK colour. Returns undefined for any other length, which means transparent. */
export function decodeColor(components) {
  switch (components?.length) {
    case 1:
      return formatColor([components[0], components[0], components[0]]);
    case 3:
      return formatColor(components);
    case 4:
      return formatColor(
        components
          .slice(0, 3)
          .map(component => (1 - component) * (1 - components[3])),
      );
    default:
      return undefined;
  }
}

export const decodePoints = (numbers = []) =>
  Array.from({ length: Math.floor(numbers.length / 2) }, (_, index) => [
    numbers[2 * index],
    numbers[2 * index + 1],
  ]);

export const readPoints = (dict, key) => decodePoints(getNumbers(dict, key));

/** Returns /RD in the order that files use: left, bottom, right, top. */
export const encodeRectDifferences = (rect, innerRect) =>
  rect.map((value, index) => Math.abs(value - innerRect[index]));

/** Returns /Rect reduced by /RD. */
export function readInnerRect(dict) {
  const rect = getRect(dict, 'Rect');
  const [left = 0, bottom = 0, right = 0, top = 0] =
    getNumbers(dict, 'RD') ?? [];
  return getBoundingRect([
    [rect[0] + left, rect[1] + bottom],
    [rect[2] - right, rect[3] - top],
  ]);
}
