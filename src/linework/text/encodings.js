import { Encodings } from '@cantoo/pdf-lib/standard-fonts';
import {
  asName,
  asNumber,
  getArray,
  getEntry,
  getName,
} from '../../pdf/pdf-objects.js';

const ASCII_CODE_COUNT = 128;
const MAC_ROMAN_UPPER_HALF =
  'ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü' +
  '†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªºΩæø' +
  '¿¡¬√ƒ≈∆«»… ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄€‹›ﬁﬂ' +
  '‡·‚„‰ÂÊÁËÈÍÎÏÌÓÔ\ufffdÒÚÛÙıˆ˜¯˘˙˚¸˝˛ˇ';

function listGlyphs(encoding) {
  return encoding.supportedCodePoints.map(codePoint => ({
    ...encoding.encodeUnicodeCodePoint(codePoint),
    text: String.fromCodePoint(codePoint),
  }));
}

function createCodeTable(glyphs) {
  const textsByCode = [];
  for (const { code, text } of glyphs) textsByCode[code] ??= text;
  return textsByCode;
}

const WIN_ANSI_GLYPHS = listGlyphs(Encodings.WinAnsi);
const SYMBOL_GLYPHS = listGlyphs(Encodings.Symbol);
const WIN_ANSI_TABLE = createCodeTable(WIN_ANSI_GLYPHS);

// Keyed by the name of an encoding, or of a standard font that has its own.
const CODE_TABLES = new Map([
  ['WinAnsiEncoding', WIN_ANSI_TABLE],
  [
    'MacRomanEncoding',
    [...WIN_ANSI_TABLE.slice(0, ASCII_CODE_COUNT), ...MAC_ROMAN_UPPER_HALF],
  ],
  ['Symbol', createCodeTable(SYMBOL_GLYPHS)],
  ['ZapfDingbats', createCodeTable(listGlyphs(Encodings.ZapfDingbats))],
]);

// StandardEncoding, as far as it matters for lengths: ASCII, quotes, dashes and the fraction slash.
const STANDARD_TABLE = Object.assign(
  WIN_ANSI_TABLE.slice(0, ASCII_CODE_COUNT),
  {
    0x27: '’',
    0x60: '‘',
    0xa4: '⁄',
    0xa9: "'",
    0xaa: '“',
    0xae: 'fi',
    0xaf: 'fl',
    0xb1: '–',
    0xba: '”',
    0xd0: '—',
  },
);

// Reversed, so that the lowest code point of a name wins: "hyphen" is U+002D, not U+00AD.
const NAMED_GLYPHS = [...WIN_ANSI_GLYPHS, ...SYMBOL_GLYPHS].reverse();
const NAMES_BY_TEXT = new Map(
  NAMED_GLYPHS.map(({ name, text }) => [text, name]),
);
const TEXTS_BY_NAME = new Map([
  ...NAMED_GLYPHS.map(({ name, text }) => [name, text]),
  ...Object.entries({
    fi: 'fi',
    fl: 'fl',
    onethird: '⅓',
    twothirds: '⅔',
    oneeighth: '⅛',
    threeeighths: '⅜',
    fiveeighths: '⅝',
    seveneighths: '⅞',
  }),
]);

export const getGlyphName = text => NAMES_BY_TEXT.get(text);

function getComponentText(name) {
  const hexDigits = /^u(?:ni)?([\dA-F]{4})$/.exec(name)?.[1];
  return hexDigits
    ? String.fromCharCode(parseInt(hexDigits, 16))
    : TEXTS_BY_NAME.get(name);
}

/** Follows Adobe's glyph naming: a suffix after "." is a variant, and "_" joins a ligature. */
function getGlyphText(name) {
  const texts = name.split('.')[0].split('_').map(getComponentText);
  return texts.includes(undefined) ? undefined : texts.join('');
}

/** Returns the text of each code of the simple font `font`, as a sparse array. */
export function readEncoding(font) {
  const encoding = getEntry(font, 'Encoding');
  const baseName =
    asName(encoding) ??
    getName(encoding, 'BaseEncoding') ??
    getName(font, 'BaseFont');
  const defaultTable =
    getName(font, 'Subtype') === 'TrueType' ? WIN_ANSI_TABLE : STANDARD_TABLE;
  const textsByCode = (CODE_TABLES.get(baseName) ?? defaultTable).slice();
  let code = 0;
  for (const entry of getArray(encoding, 'Differences') ?? []) {
    const name = asName(entry);
    if (name === undefined) code = asNumber(entry);
    else textsByCode[code++] = getGlyphText(name);
  }
  return textsByCode;
}
