// A row is { objectNumber, generationNumber, offset }. Rows are sorted by objectNumber.
import { PDFRawStream, PDFRef } from '@cantoo/pdf-lib';
import { encodeLatin1 } from './bytes.js';
import { formatObject, serializeIndirectObject } from './object-serializer.js';
import { patchDict } from './pdf-objects.js';

const FREE_LIST_HEAD = { objectNumber: 0, generationNumber: 65535, offset: 0 };
const STREAM_FIELD_WIDTHS = [1, 4, 2];
const STREAM_ROW_LENGTH = 7;

function groupConsecutiveRows(rows) {
  const subsections = [];
  rows.forEach((row, index) => {
    if (index > 0 && row.objectNumber === rows[index - 1].objectNumber + 1) {
      subsections[subsections.length - 1].push(row);
    } else {
      subsections.push([row]);
    }
  });
  return subsections;
}

function formatTableRow(row) {
  const offset = String(row.offset).padStart(10, '0');
  const generationNumber = String(row.generationNumber).padStart(5, '0');
  return `${offset} ${generationNumber} ${row === FREE_LIST_HEAD ? 'f' : 'n'} \n`;
}

function serializeTable({ rows, trailer, objectCount }) {
  const subsections = groupConsecutiveRows([FREE_LIST_HEAD].concat(rows)).map(
    group =>
      `${group[0].objectNumber} ${group.length}\n${group.map(formatTableRow).join('')}`,
  );
  const trailerText = formatObject(patchDict(trailer, { Size: objectCount }));
  return [
    encodeLatin1(`xref\n${subsections.join('')}trailer\n${trailerText}\n`),
  ];
}

function serializeStream({ rows, trailer, objectCount, offset }) {
  const allRows = rows.concat({
    objectNumber: objectCount,
    generationNumber: 0,
    offset,
  });
  const view = new DataView(
    new ArrayBuffer(allRows.length * STREAM_ROW_LENGTH),
  );
  allRows.forEach((row, index) => {
    view.setUint8(index * STREAM_ROW_LENGTH, 1);
    view.setUint32(index * STREAM_ROW_LENGTH + 1, row.offset);
    view.setUint16(index * STREAM_ROW_LENGTH + 5, row.generationNumber);
  });
  const dict = patchDict(trailer, {
    Type: 'XRef',
    Size: objectCount + 1,
    W: STREAM_FIELD_WIDTHS,
    Index: groupConsecutiveRows(allRows).flatMap(group => [
      group[0].objectNumber,
      group.length,
    ]),
  });
  return serializeIndirectObject({
    ref: PDFRef.of(objectCount),
    object: PDFRawStream.of(dict, new Uint8Array(view.buffer)),
  });
}

/** Returns the byte chunks that end a file whose cross-reference section starts at `offset`. */
export function serializeCrossReference({ form, ...section }) {
  const serializeSection = form === 'stream' ? serializeStream : serializeTable;
  return [
    ...serializeSection(section),
    encodeLatin1(`startxref\n${section.offset}\n%%EOF\n`),
  ];
}
