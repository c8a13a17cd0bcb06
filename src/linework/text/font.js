import { asDict, getName } from '../../pdf/pdf-objects.js';
import { assertLimit } from '../limits.js';
import { parseCMap } from './cmap.js';
import { readCompositeFont } from './composite-font.js';
import { readFontStream } from './font-stream.js';
import { readSimpleFont } from './simple-font.js';

// An unknown glyph stays in the text, so that the digits around it do not read as a number.
const REPLACEMENT_CHARACTER = '\ufffd';
const WORD_SPACE_CODE = 32;
const UNUSED_KEYS = [
  'CharProcs',
  'Resources',
  'FontFile',
  'FontFile2',
  'FontFile3',
  'CIDSet',
  'CIDToGIDMap',
];

function normalizeText(text) {
  if (!text) return REPLACEMENT_CHARACTER;
  return text.trim() === '' ? ' ' : text;
}

/**
 * Resolves to { decodeGlyphs(bytes) }, or to null if `dict` is no dictionary.
 * A glyph is { text, widthEm, isWordSpace }; the text of all whitespace is ' '.
 */
export async function loadFont(context, dict) {
  if (!asDict(dict)) return null;
  await context.pdfFile.loadObjectGraph(dict, { skipKeys: UNUSED_KEYS });
  const toUnicodeBytes = await readFontStream(context, dict, 'ToUnicode');
  const toUnicode = toUnicodeBytes && parseCMap(toUnicodeBytes);
  const font =
    getName(dict, 'Subtype') === 'Type0'
      ? await readCompositeFont(context, dict, {
          hasToUnicode: Boolean(toUnicode),
        })
      : readSimpleFont(dict);
  const glyphsByCode = new Map();

  function createGlyph(code, byteCount) {
    const glyph = {
      text: normalizeText(toUnicode?.getText(code) ?? font.getText(code)),
      widthEm: font.getWidthEm(code),
      isWordSpace: code === WORD_SPACE_CODE && byteCount === 1,
    };
    glyphsByCode.set(code, glyph);
    return glyph;
  }

  function decodeGlyphs(bytes) {
    assertLimit('characterCount', bytes.length);
    const glyphs = [];
    for (let offset = 0; offset < bytes.length;) {
      const byteCount = font.getCodeByteCount(bytes[offset]);
      let code = 0;
      for (let index = 0; index < byteCount; index++) {
        code = code * 256 + (bytes[offset++] ?? 0);
      }
      glyphs.push(glyphsByCode.get(code) ?? createGlyph(code, byteCount));
    }
    return glyphs;
  }

  return { decodeGlyphs };
}
