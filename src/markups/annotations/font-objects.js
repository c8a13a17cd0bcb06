// Embeds the bundled font as a composite font whose character codes are Unicode code points.
import { PDFString } from '@cantoo/pdf-lib';
import { FONTS, getCompressedFontBytes } from '../fonts/font.js';

const SUBSET_TAG = 'STPOLE';
const NONSYMBOLIC_FLAG = 32;
const STEM_WIDTHS = { regular: 88, bold: 140 };

const formatCode = code => code.toString(16).padStart(4, '0');

export const getBaseFontName = weight => `${SUBSET_TAG}+${FONTS[weight].name}`;

/** Returns the string operand that shows `drawableText`. */
export function encodeGlyphString(drawableText) {
  let hex = '';
  for (let index = 0; index < drawableText.length; index++)
    hex += formatCode(drawableText.charCodeAt(index));
  return `<${hex}>`;
}

function buildWidthArray({ codePoints, widths }) {
  const runs = [];
  codePoints.forEach((codePoint, index) => {
    if (codePoint !== codePoints[index - 1] + 1) runs.push(codePoint, []);
    runs.at(-1).push(widths[index]);
  });
  return runs;
}

function buildGlyphIdMap({ codePoints, glyphIds }) {
  const view = new DataView(new ArrayBuffer(2 * (codePoints.at(-1) + 1)));
  codePoints.forEach((codePoint, index) =>
    view.setUint16(2 * codePoint, glyphIds[index]),
  );
  return new Uint8Array(view.buffer);
}

/** Keeps flattened text searchable. A range of a CMap may vary in its last byte only. */
function buildUnicodeCMap({ codePoints }) {
  const blockStarts = new Set(codePoints.map(codePoint => codePoint & 0xff00));
  const ranges = [...blockStarts].map(
    start =>
      `<${formatCode(start)}> <${formatCode(start + 0xff)}> <${formatCode(start)}>`,
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    `${ranges.length} beginbfrange`,
    ...ranges,
    'endbfrange endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Returns the reference of the font. `addObject(literal)` makes an indirect object and returns its reference. */
export function addFontObjects(weight, context, addObject) {
  const font = FONTS[weight];
  const name = getBaseFontName(weight);
  const descriptorRef = addObject({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: NONSYMBOLIC_FLAG,
    FontBBox: font.boundingBox,
    ItalicAngle: 0,
    Ascent: font.ascent,
    Descent: font.descent,
    CapHeight: font.capHeight,
    StemV: STEM_WIDTHS[weight],
    FontFile2: addObject(
      context.stream(getCompressedFontBytes(weight), {
        Filter: 'FlateDecode',
        Length1: font.byteCount,
      }),
    ),
  });
  const descendantRef = addObject({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: descriptorRef,
    W: buildWidthArray(font),
    CIDToGIDMap: addObject(context.flateStream(buildGlyphIdMap(font))),
  });
  return addObject({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [descendantRef],
    ToUnicode: addObject(context.stream(buildUnicodeCMap(font))),
  });
}
