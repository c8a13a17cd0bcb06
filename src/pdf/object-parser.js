// pdf-lib's PDFObjectParser needs a stream's data in memory and reports no end offset, so
// it cannot parse from a window of a large file. This parser yields the same object classes.
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';
import { decodeLatin1, encodeLatin1 } from './bytes.js';
import { assertWithinLimit, createMalformedError } from './pdf-errors.js';
import { toPdfName } from './pdf-objects.js';

const MAX_NESTING_DEPTH = 100;
const MAX_OBJECT_BYTE_COUNT = 8 * 1024 * 1024;
const INITIAL_WINDOW_BYTE_COUNT = 16 * 1024;
const WINDOW_GROWTH_FACTOR = 8;

const [LINE_FEED, CARRIAGE_RETURN, PERCENT, SLASH, BACKSLASH, ZERO, NINE] =
  encodeLatin1('\n\r%/\\09');
const [STRING_START, STRING_END, ARRAY_START, ARRAY_END, LESS, GREATER] =
  encodeLatin1('()[]<>');

const REGULAR = 0;
const WHITESPACE = 1;
const DELIMITER = 2;
const BYTE_CLASSES = Uint8Array.from({ length: 256 }, (_, byte) => {
  const character = String.fromCharCode(byte);
  if ('\0\t\n\f\r '.includes(character)) {
    return WHITESPACE;
  }
  return '()<>[]{}/%'.includes(character) ? DELIMITER : REGULAR;
});

const BOOLEAN_OBJECTS = new Map([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
]);

const isDigit = byte => byte >= ZERO && byte <= NINE;

class WindowEndError extends Error {}

class ObjectParser {
  constructor(bytes, context) {
    this.bytes = bytes;
    this.context = context;
    this.offset = 0;
  }

  /** Skips whitespace and comments, and returns the next byte without consuming it. */
  peekByte() {
    const { bytes } = this;
    let isInComment = false;
    for (let offset = this.offset; offset < bytes.length; offset++) {
      const byte = bytes[offset];
      if (isInComment || byte === PERCENT) {
        isInComment = byte !== LINE_FEED && byte !== CARRIAGE_RETURN;
      } else if (BYTE_CLASSES[byte] !== WHITESPACE) {
        this.offset = offset;
        return byte;
      }
    }
    throw new WindowEndError();
  }

  /** Consumes `keyword` if it is next. */
  matchKeyword(keyword) {
    this.peekByte();
    for (let index = 0; index < keyword.length; index++) {
      const byte = this.bytes[this.offset + index];
      if (byte === undefined) {
        throw new WindowEndError();
      }
      if (byte !== keyword.charCodeAt(index)) {
        return false;
      }
    }
    this.offset += keyword.length;
    return true;
  }

  expectKeyword(keyword) {
    if (!this.matchKeyword(keyword)) {
      throw createMalformedError(`expected keyword ${keyword}`);
    }
  }

  readBytes(byteCount) {
    if (this.offset + byteCount > this.bytes.length) {
      throw new WindowEndError();
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readUnsignedInteger() {
    if (!isDigit(this.peekByte())) {
      throw createMalformedError('expected an unsigned integer');
    }
    let value = 0;
    while (isDigit(this.bytes[this.offset])) {
      value = value * 10 + this.bytes[this.offset++] - ZERO;
    }
    return value;
  }

  readToken() {
    const { bytes } = this;
    let { offset } = this;
    let token = '';
    while (BYTE_CLASSES[bytes[offset]] === REGULAR) {
      token += String.fromCharCode(bytes[offset++]);
    }
    if (offset >= bytes.length) {
      throw new WindowEndError();
    }
    this.offset = offset;
    return token;
  }

  readObject(depth = 0) {
    switch (this.peekByte()) {
      case SLASH:
        return this.readName();
      case STRING_START:
        return this.readString();
      case ARRAY_START:
        return this.readArray(depth + 1);
      case LESS:
        return this.matchKeyword('<<')
          ? this.readDict(depth + 1)
          : this.readHexString();
      default:
        return this.readScalar();
    }
  }

  readName() {
    this.offset++;
    return toPdfName(this.readToken());
  }

  readScalar() {
    const token = this.readToken();
    const number = parseFloat(token);
    if (Number.isFinite(number)) {
      return this.matchReference(number) ?? PDFNumber.of(number);
    }
    if (token === '' || token === 'endobj') {
      throw createMalformedError(`expected an object, found "${token}"`);
    }
    // Producers write tokens such as NaN. Like viewers, keep the rest of the object.
    return BOOLEAN_OBJECTS.get(token) ?? PDFNull;
  }

  matchReference(objectNumber) {
    const startOffset = this.offset;
    if (Number.isInteger(objectNumber) && isDigit(this.peekByte())) {
      const generationNumber = this.readUnsignedInteger();
      if (this.matchKeyword('R')) {
        return PDFRef.of(objectNumber, generationNumber);
      }
    }
    this.offset = startOffset;
    return null;
  }

  readString() {
    const { bytes } = this;
    let openCount = 0;
    for (let offset = this.offset; offset < bytes.length; offset++) {
      const byte = bytes[offset];
      if (byte === BACKSLASH) {
        offset++;
      } else if (byte === STRING_START) {
        openCount++;
      } else if (byte === STRING_END && --openCount === 0) {
        return PDFString.of(this.readDelimitedText(offset));
      }
    }
    throw new WindowEndError();
  }

  readHexString() {
    const endOffset = this.bytes.indexOf(GREATER, this.offset);
    if (endOffset < 0) {
      throw new WindowEndError();
    }
    return PDFHexString.of(
      this.readDelimitedText(endOffset).replace(/[^\da-f]/gi, ''),
    );
  }

  readDelimitedText(endOffset) {
    const text = decodeLatin1(this.bytes.subarray(this.offset + 1, endOffset));
    this.offset = endOffset + 1;
    return text;
  }

  readArray(depth) {
    assertWithinLimit('nesting depth', depth, MAX_NESTING_DEPTH);
    const array = PDFArray.withContext(this.context);
    this.offset++;
    while (this.peekByte() !== ARRAY_END) {
      array.push(this.readObject(depth));
    }
    this.offset++;
    return array;
  }

  readDict(depth) {
    assertWithinLimit('nesting depth', depth, MAX_NESTING_DEPTH);
    const entries = new Map();
    while (this.peekByte() !== GREATER) {
      const key = this.readObject(depth);
      // Viewers ignore a key that is no name, and a final key without a value.
      if (key instanceof PDFName && this.peekByte() !== GREATER) {
        entries.set(key, this.readObject(depth));
      }
    }
    this.expectKeyword('>>');
    return PDFDict.fromMapWithContext(entries, this.context);
  }
}

/** Returns `parse(parser)`, or undefined if it runs past the end of `bytes`. */
export function parseBytes({ bytes, context }, parse) {
  try {
    return parse(new ObjectParser(bytes, context));
  } catch (error) {
    if (error instanceof WindowEndError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns `parse(parser)` for a window of `source` that starts at `offset` and grows until it suffices. */
export async function parseAtOffset(
  { source, offset, context, maxByteCount = MAX_OBJECT_BYTE_COUNT },
  parse,
) {
  for (
    let byteCount = INITIAL_WINDOW_BYTE_COUNT;
    ;
    byteCount *= WINDOW_GROWTH_FACTOR
  ) {
    assertWithinLimit('object byteCount', byteCount, maxByteCount);
    const bytes = await source.readBytes(offset, byteCount);
    const result = parseBytes({ bytes, context }, parse);
    if (result !== undefined) {
      return result;
    }
    if (bytes.length < byteCount) {
      throw createMalformedError(`object at offset ${offset} is unterminated`);
    }
  }
}
