// The cache format: a header of 32-bit words (magic number, version, the byte count of each
// section), then the sections. Sections are aligned, so that reading creates views and copies nothing.
// Numbers have the device's byte order, since a cache file never leaves the device.
import { strFromU8, strToU8 } from 'fflate';
import Flatbush from 'flatbush';
import { createLinework } from './linework.js';
import { SEGMENT_ARRAYS } from './segment-list.js';

const MAGIC_NUMBER = 0x574c5053;
// Increase it when the layout changes, or when readLinework gives another result for the same page.
const FORMAT_VERSION = 1;
const ALIGNMENT_BYTE_COUNT = 8;

const SECTIONS = [
  ...SEGMENT_ARRAYS,
  { name: 'groupStartIndices', ArrayType: Uint32Array },
  { name: 'treeBytes', ArrayType: Uint8Array },
  { name: 'textBytes', ArrayType: Uint8Array },
];
const HEADER_WORD_COUNT = 2 + SECTIONS.length;
const HEADER_BYTE_COUNT = HEADER_WORD_COUNT * Uint32Array.BYTES_PER_ELEMENT;

const viewAsBytes = array =>
  new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

function getLayout(sectionByteCounts) {
  let totalByteCount = HEADER_BYTE_COUNT;
  const offsets = sectionByteCounts.map(byteCount => {
    const offset =
      Math.ceil(totalByteCount / ALIGNMENT_BYTE_COUNT) * ALIGNMENT_BYTE_COUNT;
    totalByteCount = offset + byteCount;
    return offset;
  });
  return { offsets, totalByteCount };
}

export function serializeLinework(linework) {
  const arraysByName = {
    ...linework,
    treeBytes: new Uint8Array(linework.groupTree?.data ?? 0),
    textBytes: strToU8(JSON.stringify(linework.textRuns)),
  };
  const sections = SECTIONS.map(({ name }) => viewAsBytes(arraysByName[name]));
  const byteCounts = sections.map(section => section.length);
  const { offsets, totalByteCount } = getLayout(byteCounts);
  const bytes = new Uint8Array(totalByteCount);
  bytes.set(
    viewAsBytes(Uint32Array.of(MAGIC_NUMBER, FORMAT_VERSION, ...byteCounts)),
  );
  sections.forEach((section, index) => bytes.set(section, offsets[index]));
  return bytes;
}

function parseLinework({ buffer, byteOffset, length }) {
  const [magicNumber, version, ...byteCounts] = new Uint32Array(
    buffer,
    byteOffset,
    HEADER_WORD_COUNT,
  );
  const { offsets, totalByteCount } = getLayout(byteCounts);
  if (
    magicNumber !== MAGIC_NUMBER ||
    version !== FORMAT_VERSION ||
    totalByteCount !== length
  ) {
    return null;
  }
  const { groupStartIndices, treeBytes, textBytes, ...segmentArrays } =
    Object.fromEntries(
      SECTIONS.map(({ name, ArrayType }, index) => [
        name,
        new ArrayType(
          buffer,
          byteOffset + offsets[index],
          byteCounts[index] / ArrayType.BYTES_PER_ELEMENT,
        ),
      ]),
    );
  return createLinework({
    segmentArrays,
    groupStartIndices,
    groupTree:
      treeBytes.length > 0 ? Flatbush.from(buffer, treeBytes.byteOffset) : null,
    textRuns: JSON.parse(strFromU8(textBytes)),
  });
}

/** Returns null for another version or a truncated or unreadable file. The result shares memory with `bytes`. */
export function deserializeLinework(bytes) {
  const isAligned = bytes.byteOffset % ALIGNMENT_BYTE_COUNT === 0;
  try {
    return parseLinework(isAligned ? bytes : new Uint8Array(bytes));
  } catch {
    return null;
  }
}
