// An entry is { offset, generationNumber }, { containerNumber } for an object in an
// object stream, or FREE_ENTRY. Rows are decoded on lookup, so opening a file does no
// work per object.
import { PDFDict } from '@cantoo/pdf-lib';
import { readLatin1Text } from './byte-source.js';
import { decodeLatin1 } from './bytes.js';
import {
  FileStream,
  measureStream,
  readIndirectObject,
} from './indirect-object.js';
import { parseAtOffset } from './object-parser.js';
import { assertWithinLimit, createMalformedError } from './pdf-errors.js';
import { getNumber, getNumbers } from './pdf-objects.js';
import { decodeStreamBytes } from './stream-filters.js';

const TAIL_BYTE_COUNT = 2048;
const TABLE_ROW_LENGTH = 20;
const MAX_TABLE_BYTE_COUNT = 64 * 1024 * 1024;
const MAX_SECTION_COUNT = 10_000;
const MAX_OBJECT_COUNT = 2 ** 23;
const FREE_ENTRY = Object.freeze({});
const STREAM_ROW_TYPES = { uncompressed: 1, compressed: 2 };

const isUnsignedInteger = value => Number.isInteger(value) && value >= 0;

function decodeTableRow(row) {
  const match = /^(\d{10}) (\d{5}) ([nf])/.exec(decodeLatin1(row));
  if (!match) {
    throw createMalformedError('cross-reference row is not 20 bytes long');
  }
  const offset = Number(match[1]);
  return match[3] === 'n' && offset > 0
    ? { offset, generationNumber: Number(match[2]) }
    : FREE_ENTRY;
}

function parseTableSection(parser) {
  const subsections = [];
  while (!parser.matchKeyword('trailer')) {
    const firstNumber = parser.readUnsignedInteger();
    const rowCount = parser.readUnsignedInteger();
    parser.peekByte();
    const rows = parser.readBytes(rowCount * TABLE_ROW_LENGTH);
    subsections.push({ firstNumber, rowCount, rows });
  }
  return {
    form: 'table',
    trailer: parser.readObject(),
    subsections,
    rowLength: TABLE_ROW_LENGTH,
    decodeRow: decodeTableRow,
  };
}

function decodeStreamRow(row, fieldWidths) {
  let offset = 0;
  const [type, offsetOrContainer, generationNumber] = fieldWidths.map(width => {
    let value = 0;
    for (let index = 0; index < width; index++) {
      value = value * 256 + row[offset++];
    }
    return value;
  });
  if (fieldWidths[0] === 0 || type === STREAM_ROW_TYPES.uncompressed) {
    return { offset: offsetOrContainer, generationNumber };
  }
  return type === STREAM_ROW_TYPES.compressed
    ? { containerNumber: offsetOrContainer }
    : FREE_ENTRY;
}

async function readStreamSection(location) {
  const { source } = location;
  const { object: stream } = await readIndirectObject(location);
  const fieldWidths = getNumbers(stream, 'W');
  const ranges = getNumbers(stream, 'Index') ?? [0, getNumber(stream, 'Size')];
  if (
    !(stream instanceof FileStream) ||
    fieldWidths?.length !== 3 ||
    !fieldWidths.concat(ranges).every(isUnsignedInteger)
  ) {
    throw createMalformedError(
      `no cross-reference section at offset ${location.offset}`,
    );
  }
  const { dict, dataOffset } = stream;
  const declaredLength = getNumber(dict, 'Length');
  const byteCount = await measureStream({ source, dataOffset, declaredLength });
  const encodedBytes = await source.readBytes(dataOffset, byteCount);
  let rows = await decodeStreamBytes({ dict, encodedBytes });

  const rowLength = fieldWidths[0] + fieldWidths[1] + fieldWidths[2];
  const subsections = [];
  for (let index = 0; index + 1 < ranges.length; index += 2) {
    const rowCount = ranges[index + 1];
    if (rows.length < rowCount * rowLength) {
      throw createMalformedError('cross-reference stream is too short');
    }
    subsections.push({ firstNumber: ranges[index], rowCount, rows });
    rows = rows.subarray(rowCount * rowLength);
  }
  return {
    form: 'stream',
    trailer: dict,
    subsections,
    rowLength,
    decodeRow: row => decodeStreamRow(row, fieldWidths),
  };
}

async function readSection(location) {
  if (!isUnsignedInteger(location.offset)) {
    throw createMalformedError(`invalid section offset ${location.offset}`);
  }
  const section =
    (await parseAtOffset(
      { ...location, maxByteCount: MAX_TABLE_BYTE_COUNT },
      parser =>
        parser.matchKeyword('xref') ? parseTableSection(parser) : null,
    )) ?? (await readStreamSection(location));
  if (!(section.trailer instanceof PDFDict)) {
    throw createMalformedError('trailer is not a dictionary');
  }
  const subsections = section.subsections
    .filter(({ rowCount }) => rowCount > 0)
    .sort((a, b) => a.firstNumber - b.firstNumber);
  return { ...section, subsections };
}

function findSectionEntry(section, objectNumber) {
  const { subsections, rowLength, decodeRow } = section;
  let lowIndex = 0;
  let highIndex = subsections.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const { firstNumber, rowCount, rows } = subsections[middleIndex];
    if (objectNumber < firstNumber) {
      highIndex = middleIndex - 1;
    } else if (objectNumber >= firstNumber + rowCount) {
      lowIndex = middleIndex + 1;
    } else {
      const rowOffset = (objectNumber - firstNumber) * rowLength;
      return decodeRow(rows.subarray(rowOffset, rowOffset + rowLength));
    }
  }
  return undefined;
}

function findEntry(sections, objectNumber) {
  for (const section of sections) {
    let entry = findSectionEntry(section, objectNumber);
    // A hybrid file's table marks the objects of its /XRefStm as free.
    if (section.hybridSection && (!entry || entry === FREE_ENTRY)) {
      entry = findSectionEntry(section.hybridSection, objectNumber) ?? entry;
    }
    if (entry) {
      return entry === FREE_ENTRY ? undefined : entry;
    }
  }
  return undefined;
}

/** Returns one more than the highest object number. Some producers understate /Size. */
function countObjects(section) {
  const last = section.subsections[section.subsections.length - 1];
  return Math.max(
    Math.floor(getNumber(section.trailer, 'Size') ?? 0),
    last ? last.firstNumber + last.rowCount : 0,
    section.hybridSection ? countObjects(section.hybridSection) : 0,
  );
}

async function readStartOffset(source) {
  const tailOffset = Math.max(0, source.length - TAIL_BYTE_COUNT);
  const tail = await readLatin1Text(source, tailOffset, TAIL_BYTE_COUNT);
  const match = /^startxref\s+(\d+)/.exec(
    tail.slice(tail.lastIndexOf('startxref')),
  );
  if (!match) {
    throw createMalformedError('startxref is missing');
  }
  return Number(match[1]);
}

/** Reads the chain of cross-reference sections. `form`, `startOffset` and `trailer` describe the newest. */
export async function readCrossReference({ source, context }) {
  const startOffset = await readStartOffset(source);
  const sectionsByOffset = new Map();
  let objectCount = 0;
  let offset = startOffset;
  do {
    const section = await readSection({ source, offset, context });
    const hybridOffset = getNumber(section.trailer, 'XRefStm');
    if (hybridOffset) {
      const location = { source, offset: hybridOffset, context };
      section.hybridSection = await readSection(location);
    }
    sectionsByOffset.set(offset, section);
    objectCount = Math.max(objectCount, countObjects(section));
    assertWithinLimit('sectionCount', sectionsByOffset.size, MAX_SECTION_COUNT);
    assertWithinLimit('objectCount', objectCount, MAX_OBJECT_COUNT);
    offset = getNumber(section.trailer, 'Prev');
  } while (offset && !sectionsByOffset.has(offset));

  const sections = [...sectionsByOffset.values()];
  return {
    form: sections[0].form,
    trailer: sections[0].trailer,
    startOffset,
    objectCount,
    findEntry: objectNumber => findEntry(sections, objectNumber),
    listNewestObjectNumbers: () =>
      sections[0].subsections.flatMap(({ firstNumber, rowCount }) =>
        Array.from({ length: rowCount }, (_, index) => firstNumber + index),
      ),
  };
}
