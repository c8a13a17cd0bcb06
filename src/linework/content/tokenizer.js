import { decodeLatin1, encodeLatin1 } from '../../pdf/bytes.js';
import { assertLimit, MAX_OPERAND_COUNT } from '../limits.js';
import { decodeHexString, decodeLiteralString } from './strings.js';

export const END_OF_STREAM = -1;

const MAX_OPERATOR_LENGTH = 3;
const [SPACE, LINE_FEED, CARRIAGE_RETURN, PERCENT, SLASH, BACKSLASH] =
  encodeLatin1(' \n\r%/\\');
const [STRING_START, STRING_END, LESS, GREATER] = encodeLatin1('()<>');

// Byte classes. The class of a digit is its value, so one lookup both tests and converts it.
const MAX_DIGIT = 9;
const MINUS = 10;
const PERIOD = 11;
const LETTER = 12;
const SEPARATOR = 13;
const DELIMITER = 14;

const BYTE_CLASSES = Uint8Array.from({ length: 256 }, (_, byte) => {
  const character = String.fromCharCode(byte);
  if (byte <= SPACE || '[]{})>'.includes(character)) return SEPARATOR;
  if ('(</%'.includes(character)) return DELIMITER;
  const numberClass = '0123456789-.'.indexOf(character.replace('+', '0'));
  return numberClass >= 0 ? numberClass : LETTER;
});

/** Returns the integer by which readOperator reports the operator `name`. */
export const getOperatorCode = name =>
  encodeLatin1(name).reduce((code, byte) => (code << 8) | byte, 0);

/**
 * Splits a content stream into operators without allocating. `bytes` must end with whitespace,
 * which spares the inner loops a bounds check.
 *
 * After readOperator, `numbers` holds the numeric operands. Names, strings and keywords are
 * "tokens", kept as byte ranges until they are asked for. Arrays and dictionaries are flattened.
 */
export class Tokenizer {
  constructor(bytes) {
    this.bytes = bytes;
    this.offset = 0;
    this.numbers = [];
    this.numberCount = 0;
    this.tokenStarts = [];
    this.tokenEnds = [];
    /** For each token, the count of numeric operands that precede it. */
    this.tokenNumberCounts = [];
    this.tokenCount = 0;
  }

  /** Returns the next operator's code, or END_OF_STREAM. Every byte of a sheet passes through this loop. */
  readOperator() {
    const { bytes, numbers } = this;
    const classes = BYTE_CLASSES;
    let { offset } = this;
    let numberCount = 0;
    let byteClass = classes[bytes[offset]];
    this.tokenCount = 0;

    for (;;) {
      if (byteClass === SEPARATOR) {
        byteClass = classes[bytes[++offset]];
      } else if (byteClass <= PERIOD) {
        let value = 0;
        let divisor = 1;
        while (byteClass === MINUS) {
          divisor = -1;
          byteClass = classes[bytes[++offset]];
        }
        while (byteClass <= MAX_DIGIT) {
          value = value * 10 + byteClass;
          byteClass = classes[bytes[++offset]];
        }
        if (byteClass === PERIOD) {
          while ((byteClass = classes[bytes[++offset]]) <= MAX_DIGIT) {
            value = value * 10 + byteClass;
            divisor *= 10;
          }
        }
        numbers[numberCount++] = value / divisor;
        if (numberCount > MAX_OPERAND_COUNT) {
          assertLimit('operandCount', numberCount);
        }
      } else if (byteClass === LETTER) {
        const startOffset = offset;
        let code = bytes[offset];
        while ((byteClass = classes[bytes[++offset]]) === LETTER) {
          code = (code << 8) | bytes[offset];
        }
        if (offset - startOffset <= MAX_OPERATOR_LENGTH) {
          this.offset = offset;
          this.numberCount = numberCount;
          return code;
        }
        this.addToken(startOffset, offset, numberCount);
      } else if (byteClass === DELIMITER) {
        offset = this.readDelimitedToken(offset, numberCount);
        byteClass = classes[bytes[offset]];
      } else {
        this.offset = bytes.length;
        return END_OF_STREAM;
      }
    }
  }

  /** Consumes a comment, name, string or `<<`, and returns the offset after it. */
  readDelimitedToken(offset, numberCount) {
    const { bytes } = this;
    switch (bytes[offset]) {
      case SLASH:
        return this.addToken(offset, findNameEnd(bytes, offset), numberCount);
      case STRING_START:
        return this.addToken(offset, findStringEnd(bytes, offset), numberCount);
      case PERCENT:
        return findLineEnd(bytes, offset);
      default:
        return bytes[offset + 1] === LESS
          ? offset + 2
          : this.addToken(offset, findHexEnd(bytes, offset), numberCount);
    }
  }

  addToken(startOffset, endOffset, numberCount) {
    const index = this.tokenCount++;
    assertLimit('operandCount', this.tokenCount);
    this.tokenStarts[index] = startOffset;
    this.tokenEnds[index] = endOffset;
    this.tokenNumberCounts[index] = numberCount;
    return endOffset;
  }

  getFirstByte(tokenIndex) {
    return tokenIndex < this.tokenCount
      ? this.bytes[this.tokenStarts[tokenIndex]]
      : undefined;
  }

  /** Returns the name without its slash, or '' if the token is no name. */
  getName(tokenIndex) {
    if (this.getFirstByte(tokenIndex) !== SLASH) return '';
    const startOffset = this.tokenStarts[tokenIndex] + 1;
    return decodeLatin1(
      this.bytes.subarray(startOffset, this.tokenEnds[tokenIndex]),
    );
  }

  /** Returns the string's bytes as an array, which is empty if the token is no string. */
  getStringBytes(tokenIndex) {
    const startOffset = this.tokenStarts[tokenIndex] + 1;
    const endOffset = this.tokenEnds[tokenIndex] - 1;
    switch (this.getFirstByte(tokenIndex)) {
      case STRING_START:
        return decodeLiteralString(this.bytes, startOffset, endOffset);
      case LESS:
        return decodeHexString(this.bytes, startOffset, endOffset);
      default:
        return [];
    }
  }
}

function findNameEnd(bytes, startOffset) {
  let offset = startOffset + 1;
  while (BYTE_CLASSES[bytes[offset]] <= LETTER) offset++;
  return offset;
}

function findStringEnd(bytes, startOffset) {
  let depth = 0;
  for (let offset = startOffset; offset < bytes.length; offset++) {
    const byte = bytes[offset];
    if (byte === BACKSLASH) offset++;
    else if (byte === STRING_START) depth++;
    else if (byte === STRING_END && --depth === 0) return offset + 1;
  }
  return bytes.length;
}

function findHexEnd(bytes, startOffset) {
  const offset = bytes.indexOf(GREATER, startOffset);
  return offset < 0 ? bytes.length : offset + 1;
}

function findLineEnd(bytes, startOffset) {
  for (let offset = startOffset; offset < bytes.length; offset++) {
    const byte = bytes[offset];
    if (byte === LINE_FEED || byte === CARRIAGE_RETURN) return offset;
  }
  return bytes.length;
}
