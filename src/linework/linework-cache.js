// The cache format: a header of 32-bit words (magic number, version, section count, the byte
// count of each section), then the sections: ARRAY_SECTIONS, one per R-tree, and the text runs
// as JSON. Sections are aligned, so that the segment arrays are read as views without copying.
// Numbers have the device's byte order, since a cache file never leaves the device.
import { strFromU8, strToU8 } from 'fflate';
import Flatbush from 'flatbush';
import { createLinework } from './linework.js';
import { SEGMENT_ARRAYS } from './segment-list.js';

const MAGIC_NUMBER = 0x574c5053;
// Increase it when the layout changes, or when readLinework gives another result for the same page.
const FORMAT_VERSION = 1;
const ALIGNMENT_BYTE_COUNT = 8;

const FIXED_HEADER_WORD_COUNT = 3;
const WORD_BYTE_COUNT = 4;

const ARRAY_SECTIONS = [
  ...SEGMENT_ARRAYS,
  { name: 'groupStartIndices', ArrayType: Uint32Array },
];

const createView = (ArrayType, { buffer, byteOffset, byteLength }) =>
  new ArrayType(
    buffer,
    byteOffset,
    Math.floor(byteLength / ArrayType.BYTES_PER_ELEMENT),
  );

function getLayout(sectionByteCounts) {
  let totalByteCount =
    (FIXED_HEADER_WORD_COUNT + sectionByteCounts.length) * WORD_BYTE_COUNT;
  const offsets = sectionByteCounts.map(byteCount => {
    const offset =
      Math.ceil(totalByteCount / ALIGNMENT_BYTE_COUNT) * ALIGNMENT_BYTE_COUNT;
    totalByteCount = offset + byteCount;
    return offset;
  });
  return { offsets, totalByteCount };
}

export function serializeLinework(linework) {
  const sections = [
    ...ARRAY_SECTIONS.map(({ name }) => createView(Uint8Array, linework[name])),
    ...linework.groupTrees.map(tree => new Uint8Array(tree.data)),
    strToU8(JSON.stringify(linework.textRuns)),
  ];
  const byteCounts = sections.map(section => section.length);
  const { offsets, totalByteCount } = getLayout(byteCounts);
  const bytes = new Uint8Array(totalByteCount);
  const header = [MAGIC_NUMBER, FORMAT_VERSION, sections.length, ...byteCounts];
  createView(Uint32Array, bytes).set(header);
  sections.forEach((section, index) => bytes.set(section, offsets[index]));
  return bytes;
}

/** Returns null unless the header is of this version and accounts for every byte. */
function splitSections(bytes) {
  const words = createView(Uint32Array, bytes);
  const [magicNumber, version, sectionCount] = words.subarray(
    0,
    FIXED_HEADER_WORD_COUNT,
  );
  if (magicNumber !== MAGIC_NUMBER || version !== FORMAT_VERSION) return null;
  const byteCounts = Array.from(
    words.subarray(FIXED_HEADER_WORD_COUNT).subarray(0, sectionCount),
  );
  const { offsets, totalByteCount } = getLayout(byteCounts);
  if (totalByteCount !== bytes.length) return null;
  return offsets.map((offset, index) =>
    bytes.subarray(offset, offset + byteCounts[index]),
  );
}

function parseSections(sections) {
  const { groupStartIndices, ...segmentArrays } = Object.fromEntries(
    ARRAY_SECTIONS.map(({ name, ArrayType }, index) => [
      name,
      createView(ArrayType, sections[index]),
    ]),
  );
  const treeSections = sections.slice(ARRAY_SECTIONS.length, -1);
  return createLinework({
    segmentArrays,
    groupStartIndices,
    groupTrees: treeSections.map(section =>
      Flatbush.from(new Uint8Array(section).buffer),
    ),
    textRuns: JSON.parse(strFromU8(sections.at(-1))),
  });
}

/** Returns null for another version or a truncated or unreadable file. The result shares memory with `bytes`. */
export function deserializeLinework(bytes) {
  const isAligned = bytes.byteOffset % ALIGNMENT_BYTE_COUNT === 0;
  try {
    const sections = splitSections(isAligned ? bytes : new Uint8Array(bytes));
    return sections && parseSections(sections);
  } catch {
    return null;
  }
}
