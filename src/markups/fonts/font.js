import { decodeFromBase64 } from '@cantoo/pdf-lib';
import { unzlibSync } from 'fflate';
import { ARIMO_BOLD } from './arimo-bold.js';
import { ARIMO_REGULAR } from './arimo-regular.js';

const UNITS_PER_EM = 1000;
const MISSING_CHARACTER = '□';
const SUBSTITUTES = { '\t': ' ', '⌀': 'Ø', '∅': 'Ø' };
// Combining accents, the soft hyphen, zero-width and direction marks, and variation selectors.
const ZERO_WIDTH_PATTERN =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const FONTS = { regular: ARIMO_REGULAR, bold: ARIMO_BOLD };

export const CAP_HEIGHT_EM = ARIMO_REGULAR.capHeight / UNITS_PER_EM;

const indexWidths = ({ codePoints, widths }) =>
  new Map(codePoints.map((codePoint, index) => [codePoint, widths[index]]));

// Both weights cover the same code points, all in the Basic Multilingual Plane.
const WIDTHS = {
  regular: indexWidths(ARIMO_REGULAR),
  bold: indexWidths(ARIMO_BOLD),
};

export const getCompressedFontBytes = weight =>
  decodeFromBase64(FONTS[weight].zlibBase64);

/** Returns the TrueType file for `weight`, 'regular' or 'bold'. */
export const getFontBytes = weight =>
  unzlibSync(getCompressedFontBytes(weight));

function hasGlyphs(text) {
  for (let index = 0; index < text.length; index++) {
    if (!WIDTHS.regular.has(text.charCodeAt(index))) return false;
  }
  return true;
}

function substituteCharacter(character) {
  const candidates = [
    character,
    SUBSTITUTES[character] ??
      character
        .normalize('NFKD')
        .replace(ZERO_WIDTH_PATTERN, '')
        .replace('⁄', '/'),
  ];
  return candidates.find(hasGlyphs) ?? MISSING_CHARACTER;
}

// A fraction without a glyph is spelled in digits, which must not join the whole number before it.
const separateFractions = text =>
  text.replace(/(\d)([\u2150-\u215f])/g, (match, digit, fraction) =>
    hasGlyphs(fraction) ? match : `${digit} ${fraction}`,
  );

/** Returns one line of `text` in characters that the font has. The stored text is never changed. */
export function toDrawableText(text) {
  if (hasGlyphs(text)) return text;
  const visibleText = text.normalize('NFC').replace(ZERO_WIDTH_PATTERN, '');
  return Array.from(separateFractions(visibleText), substituteCharacter).join(
    '',
  );
}

/** Returns the advance width of one line, in the unit of `fontSize`. */
export function measureText(text, { fontSize, weight = 'regular' }) {
  const drawableText = toDrawableText(text);
  let width = 0;
  for (let index = 0; index < drawableText.length; index++) {
    width += WIDTHS[weight].get(drawableText.charCodeAt(index));
  }
  return (width * fontSize) / UNITS_PER_EM;
}
