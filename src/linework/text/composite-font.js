import {
  asNumber,
  asNumbers,
  getArray,
  getDict,
  getName,
  getNumber,
} from '../../pdf/pdf-objects.js';
import { parseCMap } from './cmap.js';
import { readFontStream } from './font-stream.js';
import { createRangeFinder } from './range-finder.js';
import { readGlyphTexts } from './true-type.js';

const GLYPH_UNITS_PER_EM = 1000;
const DEFAULT_CODE_BYTE_COUNT = 2;
const MAX_CODE_BYTE_COUNT = 4;
const UNICODE_ENCODING_PATTERN = /UCS2|UTF16/;

/** Returns `getWidth(cid)`. /W mixes the forms `first [width ...]` and `first last width`. */
function readWidths(cidFont) {
  const entries = getArray(cidFont, 'W') ?? [];
  const defaultWidth = getNumber(cidFont, 'DW') ?? GLYPH_UNITS_PER_EM;
  const ranges = [];
  for (let index = 0; index < entries.length;) {
    const first = asNumber(entries[index++]);
    const second = entries[index++];
    const widths = asNumbers(second);
    ranges.push(
      widths
        ? { first, last: first + widths.length - 1, widths }
        : { first, last: asNumber(second), width: asNumber(entries[index++]) },
    );
  }
  const findRange = createRangeFinder(ranges);
  return cid => {
    const range = findRange(cid);
    return range?.widths?.[cid - range.first] ?? range?.width ?? defaultWidth;
  };
}

/** Resolves to `getText(cid)` from the character map of the embedded TrueType program. */
async function readEmbeddedTexts(context, cidFont) {
  const descriptor = getDict(cidFont, 'FontDescriptor');
  const program = await readFontStream(context, descriptor, 'FontFile2');
  const glyphIds = await readFontStream(context, cidFont, 'CIDToGIDMap');
  const textsByGlyphId = program ? readGlyphTexts(program) : [];
  return cid =>
    textsByGlyphId[
      glyphIds ? glyphIds[2 * cid] * 256 + glyphIds[2 * cid + 1] : cid
    ];
}

/** Returns the byte count of a code for each value of its first byte. */
function getCodeByteCounts(codeSpaces) {
  const byteCounts = new Uint8Array(256).fill(DEFAULT_CODE_BYTE_COUNT);
  for (const { first, last, byteCount } of codeSpaces) {
    if (byteCount >= 1 && byteCount <= MAX_CODE_BYTE_COUNT) {
      const shift = 8 * (byteCount - 1);
      byteCounts.fill(byteCount, first >>> shift, (last >>> shift) + 1);
    }
  }
  return byteCounts;
}

/** Reads a Type 0 font. Its program is large, and is read only if the font has no /ToUnicode. */
export async function readCompositeFont(context, dict, { hasToUnicode }) {
  const cidFont = getArray(dict, 'DescendantFonts')?.[0];
  const encodingBytes = await readFontStream(context, dict, 'Encoding');
  const encoding = encodingBytes && parseCMap(encodingBytes);
  const isUnicode = UNICODE_ENCODING_PATTERN.test(getName(dict, 'Encoding'));
  const byteCounts = getCodeByteCounts(encoding?.codeSpaces ?? []);
  const getCid = code => encoding?.getCid(code) ?? code;
  const getWidth = readWidths(cidFont);
  const getEmbeddedText =
    hasToUnicode || isUnicode
      ? undefined
      : await readEmbeddedTexts(context, cidFont);
  return {
    getCodeByteCount: firstByte => byteCounts[firstByte],
    getText: code =>
      isUnicode ? String.fromCharCode(code) : getEmbeddedText?.(getCid(code)),
    getWidthEm: code => getWidth(getCid(code)) / GLYPH_UNITS_PER_EM,
  };
}
