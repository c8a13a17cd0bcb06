// Inverts the Unicode character map (cmap table, format 4) of a TrueType font program.
import { createDataView } from '../../pdf/bytes.js';

const CMAP_TAG = 0x636d6170;
const SEGMENT_FORMAT = 4;
const UNICODE_PLATFORM_ID = 0;
// Platform 3 (Windows) with encoding 1 (Unicode BMP), read as one 32-bit value.
const WINDOWS_UNICODE_IDS = 0x00030001;

const listRecordOffsets = (startOffset, count, byteCount) =>
  Array.from({ length: count }, (_, index) => startOffset + index * byteCount);

function findUnicodeSubtable(view) {
  const tableRecordOffset = listRecordOffsets(12, view.getUint16(4), 16).find(
    offset => view.getUint32(offset) === CMAP_TAG,
  );
  if (tableRecordOffset === undefined) return undefined;
  const tableOffset = view.getUint32(tableRecordOffset + 8);
  return listRecordOffsets(tableOffset + 4, view.getUint16(tableOffset + 2), 8)
    .filter(
      offset =>
        view.getUint16(offset) === UNICODE_PLATFORM_ID ||
        view.getUint32(offset) === WINDOWS_UNICODE_IDS,
    )
    .map(offset => tableOffset + view.getUint32(offset + 4))
    .find(offset => view.getUint16(offset) === SEGMENT_FORMAT);
}

function invertSubtable(view, subtableOffset) {
  const arrayByteCount = view.getUint16(subtableOffset + 6);
  const endCodesOffset = subtableOffset + 14;
  const startCodesOffset = endCodesOffset + arrayByteCount + 2;
  const deltasOffset = startCodesOffset + arrayByteCount;
  const rangeArrayOffset = deltasOffset + arrayByteCount;
  const textsByGlyphId = [];
  // Segments ascend. Never stepping back bounds the work on a damaged table.
  let code = 0;
  for (let offset = 0; offset < arrayByteCount; offset += 2) {
    const startCode = view.getUint16(startCodesOffset + offset);
    const endCode = view.getUint16(endCodesOffset + offset);
    const delta = view.getUint16(deltasOffset + offset);
    const rangeOffset = view.getUint16(rangeArrayOffset + offset);
    const glyphIdsOffset = rangeArrayOffset + offset + rangeOffset;
    for (code = Math.max(code, startCode); code <= endCode; code++) {
      const baseId =
        rangeOffset === 0
          ? code
          : view.getUint16(glyphIdsOffset + 2 * (code - startCode));
      const glyphId = (baseId + delta) & 0xffff;
      if (baseId !== 0 && glyphId !== 0) {
        textsByGlyphId[glyphId] ??= String.fromCharCode(code);
      }
    }
  }
  return textsByGlyphId;
}

/** Returns the text of each glyph id as a sparse array, which is empty for a truncated program. */
export function readGlyphTexts(bytes) {
  const view = createDataView(bytes);
  try {
    const subtableOffset = findUnicodeSubtable(view);
    return subtableOffset === undefined
      ? []
      : invertSubtable(view, subtableOffset);
  } catch (error) {
    if (error.name === 'RangeError') return [];
    throw error;
  }
}
