import { PDFDict, PDFStream } from '@cantoo/pdf-lib';
import { readLatin1Text } from './byte-source.js';
import { concatenateBytes, decodeLatin1, encodeLatin1 } from './bytes.js';
import { parseAtOffset, parseBytes } from './object-parser.js';
import { createMalformedError } from './pdf-errors.js';
import { getNumber } from './pdf-objects.js';

const END_KEYWORD = 'endstream';
const END_PROBE_BYTE_COUNT = 32;
const SCAN_BYTE_COUNT = 64 * 1024;

/** A stream whose data stays in the file, from `dataOffset`, until it is read. */
export class FileStream extends PDFStream {
  constructor(dict, dataOffset) {
    super(dict);
    this.dataOffset = dataOffset;
  }
}

function parseObjectBody(parser, windowOffset) {
  if (parser.matchKeyword('endobj')) {
    return undefined;
  }
  const object = parser.readObject();
  if (!(object instanceof PDFDict && parser.matchKeyword('stream'))) {
    return object;
  }
  const keywordEndOffset = windowOffset + parser.offset;
  const nextText = decodeLatin1(parser.readBytes(END_KEYWORD.length));
  const lineEnd = /^ *(\r\n|\n|\r)/.exec(nextText)?.[0] ?? '';
  return new FileStream(object, keywordEndOffset + lineEnd.length);
}

/** Parses `N G obj ...` at `offset`. The result's `endOffset` is where parsing stopped. */
export function readIndirectObject({ source, offset, context }) {
  return parseAtOffset({ source, offset, context }, parser => {
    const objectNumber = parser.readUnsignedInteger();
    const generationNumber = parser.readUnsignedInteger();
    parser.expectKeyword('obj');
    const object = parseObjectBody(parser, offset);
    const endOffset = offset + parser.offset;
    return { objectNumber, generationNumber, object, endOffset };
  });
}

/** Returns `declaredLength` if `endstream` follows there, and otherwise the distance to the first `endstream`. */
export async function measureStream({ source, dataOffset, declaredLength }) {
  if (Number.isInteger(declaredLength) && declaredLength >= 0) {
    const endOffset = dataOffset + declaredLength;
    const text = await readLatin1Text(source, endOffset, END_PROBE_BYTE_COUNT);
    if (text.trimStart().startsWith(END_KEYWORD)) {
      return declaredLength;
    }
  }
  const stride = SCAN_BYTE_COUNT - END_KEYWORD.length;
  for (let offset = dataOffset; offset < source.length; offset += stride) {
    const text = await readLatin1Text(source, offset, SCAN_BYTE_COUNT);
    const keywordIndex = text.indexOf(END_KEYWORD);
    if (keywordIndex >= 0) {
      return offset + keywordIndex - dataOffset;
    }
  }
  throw createMalformedError(`stream at dataOffset ${dataOffset} has no end`);
}

/** Returns { objectNumbers, readObject(objectNumber) } for the object stream `stream` with the decoded data `decodedBytes`. */
export function indexObjectStream({ stream, decodedBytes, context }) {
  // The parser needs a delimiter after the last object.
  const bytes = concatenateBytes([decodedBytes, encodeLatin1('\n]')]);
  const objectCount = getNumber(stream, 'N');
  const firstOffset = getNumber(stream, 'First');
  const offsetsByNumber = new Map();
  parseBytes({ bytes, context }, parser => {
    for (let index = 0; index < objectCount; index++) {
      offsetsByNumber.set(
        parser.readUnsignedInteger(),
        firstOffset + parser.readUnsignedInteger(),
      );
    }
  });
  function readObject(objectNumber) {
    const offset = offsetsByNumber.get(objectNumber) ?? bytes.length;
    const object = parseBytes(
      { bytes: bytes.subarray(offset), context },
      parser => parser.readObject(),
    );
    if (!object) {
      throw createMalformedError(
        `object stream lacks objectNumber ${objectNumber}`,
      );
    }
    return object;
  }
  return { objectNumbers: [...offsetsByNumber.keys()], readObject };
}
