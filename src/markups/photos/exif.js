import { createDataView } from '../../pdf/bytes.js';

const LITTLE_ENDIAN_MARK = 0x4949;
const TIFF_HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const MAX_ORIENTATION = 8;

/** Returns the orientation (1 to 8) in the TIFF structure `bytes`, or undefined if it has no valid one. */
export function readExifOrientation(bytes) {
  if (bytes.length < TIFF_HEADER_BYTE_COUNT) return undefined;
  const view = createDataView(bytes);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const firstEntryOffset = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > bytes.length) return undefined;
  const entryCount = view.getUint16(firstEntryOffset - 2, isLittleEndian);
  const endOffset = Math.min(
    firstEntryOffset + entryCount * ENTRY_BYTE_COUNT,
    bytes.length,
  );
  for (
    let offset = firstEntryOffset;
    offset + ENTRY_BYTE_COUNT <= endOffset;
    offset += ENTRY_BYTE_COUNT
  ) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = view.getUint16(
        offset + ENTRY_VALUE_OFFSET,
        isLittleEndian,
      );
      return orientation >= 1 && orientation <= MAX_ORIENTATION
        ? orientation
        : undefined;
    }
  }
  return undefined;
}
