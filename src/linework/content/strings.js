// Each decoder reads bytes[startOffset, endOffset), the text between a string's delimiters.
import { PDFString } from '@cantoo/pdf-lib';
import { decodeLatin1 } from '../../pdf/bytes.js';

const BACKSLASH = '\\'.charCodeAt(0);
const HEX_DIGIT_VALUES = Array.from({ length: 256 }, (_, byte) =>
  parseInt(String.fromCharCode(byte), 16),
);

export function decodeLiteralString(bytes, startOffset, endOffset) {
  const rawBytes = bytes.subarray(startOffset, endOffset);
  return rawBytes.includes(BACKSLASH)
    ? PDFString.of(decodeLatin1(rawBytes)).asBytes()
    : rawBytes;
}

/** Ignores whitespace. A missing final digit is 0. */
export function decodeHexString(bytes, startOffset, endOffset) {
  const decodedBytes = [];
  let isHighDigit = true;
  for (let offset = startOffset; offset < endOffset; offset++) {
    const digit = HEX_DIGIT_VALUES[bytes[offset]];
    if (digit >= 0) {
      if (isHighDigit) decodedBytes.push(digit << 4);
      else decodedBytes[decodedBytes.length - 1] |= digit;
      isHighDigit = !isHighDigit;
    }
  }
  return decodedBytes;
}
