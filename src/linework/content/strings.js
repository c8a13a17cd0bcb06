// Each decoder reads bytes[startOffset, endOffset), the text between a string's delimiters.
import { decodeLatin1, encodeLatin1 } from '../../pdf/bytes.js';

const BACKSLASH = '\\'.charCodeAt(0);
const ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|\r\n?|\n|(.))/g;
const ESCAPED_CHARACTERS = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t' };
const HEX_DIGIT_VALUES = Array.from({ length: 256 }, (_, byte) =>
  parseInt(String.fromCharCode(byte), 16),
);

function decodeEscape(_, octalDigits, character) {
  if (octalDigits) return String.fromCharCode(parseInt(octalDigits, 8));
  // Neither group matches an escaped line break, which continues the string.
  return ESCAPED_CHARACTERS[character] ?? character ?? '';
}

export function decodeLiteralString(bytes, startOffset, endOffset) {
  const rawBytes = bytes.subarray(startOffset, endOffset);
  return rawBytes.includes(BACKSLASH)
    ? encodeLatin1(decodeLatin1(rawBytes).replace(ESCAPE_PATTERN, decodeEscape))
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
