import { Font, FontNames } from '@cantoo/pdf-lib/standard-fonts';
import {
  getDict,
  getName,
  getNumber,
  getNumbers,
} from '../../pdf/pdf-objects.js';
import { getGlyphName, readEncoding } from './encodings.js';

const EM_PER_GLYPH_UNIT = 0.001;
const AVERAGE_GLYPH_WIDTH = 500;

/** Returns the standard font that viewers substitute for `baseFont`. */
function getStandardFontName(baseFont) {
  if (Object.values(FontNames).includes(baseFont)) return baseFont;
  const isBold = /bold/i.test(baseFont);
  if (/courier/i.test(baseFont)) return FontNames.Courier;
  if (/times/i.test(baseFont)) {
    return isBold ? FontNames.TimesRomanBold : FontNames.TimesRoman;
  }
  return isBold ? FontNames.HelveticaBold : FontNames.Helvetica;
}

/** Returns `getWidth(code)` in glyph units. */
function readWidths(dict, textsByCode) {
  const widths = getNumbers(dict, 'Widths');
  if (!widths) {
    const metrics = Font.load(getStandardFontName(getName(dict, 'BaseFont')));
    return code =>
      metrics.getWidthOfGlyph(getGlyphName(textsByCode[code])) ??
      AVERAGE_GLYPH_WIDTH;
  }
  const firstCode = getNumber(dict, 'FirstChar') ?? 0;
  const descriptor = getDict(dict, 'FontDescriptor');
  return code =>
    widths[code - firstCode] ?? getNumber(descriptor, 'MissingWidth') ?? 0;
}

/** Reads a Type 1, TrueType or Type 3 font, whose codes are single bytes. */
export function readSimpleFont(dict) {
  const textsByCode = readEncoding(dict);
  const getWidth = readWidths(dict, textsByCode);
  const emPerUnit = getNumbers(dict, 'FontMatrix')?.[0] ?? EM_PER_GLYPH_UNIT;
  return {
    getCodeByteCount: () => 1,
    getText: code => textsByCode[code],
    getWidthEm: code => getWidth(code) * emPerUnit,
  };
}
