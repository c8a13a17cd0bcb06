// Reads a /ToUnicode CMap (codes to text) or an /Encoding CMap (codes to CIDs).
import { decodeLatin1 } from '../../pdf/bytes.js';
import { createRangeFinder } from './range-finder.js';

const TOKEN_PATTERN = /<[^<>]*>|[[\]]|\w+|%.*/g;
const UTF16_UNIT_DIGIT_COUNT = 4;

const getHexDigits = token => token.replace(/[^\da-f]/gi, '');

const parseCode = token => parseInt(getHexDigits(token), 16);

/** Returns the text of the UTF-16 hex string `token`, with its last unit increased by `increment`. */
function parseText(token, increment) {
  const digits = getHexDigits(token);
  let text = '';
  for (let start = 0; start < digits.length; start += UTF16_UNIT_DIGIT_COUNT) {
    const end = start + UTF16_UNIT_DIGIT_COUNT;
    const unit = parseInt(digits.slice(start, end), 16);
    text += String.fromCharCode(end < digits.length ? unit : unit + increment);
  }
  return text;
}

/** Returns the CMap's ranges as { first, last, target }, where target is the token for code `first`. */
function readRanges(tokens) {
  const ranges = [];
  const codeSpaces = [];
  let section = '';
  let index = 0;
  const readToken = () => tokens[index++] ?? ']';

  while (index < tokens.length) {
    const token = readToken();
    if (!token.startsWith('<')) {
      section = token;
      continue;
    }
    const first = parseCode(token);
    if (section === 'begincodespacerange') {
      const byteCount = Math.ceil(getHexDigits(token).length / 2);
      codeSpaces.push({ first, last: parseCode(readToken()), byteCount });
    } else if (section === 'beginbfchar' || section === 'begincidchar') {
      ranges.push({ first, last: first, target: readToken() });
    } else if (section === 'beginbfrange' || section === 'begincidrange') {
      const last = parseCode(readToken());
      let target = readToken();
      if (target !== '[') {
        ranges.push({ first, last, target });
        continue;
      }
      for (let code = first; (target = readToken()) !== ']'; code++) {
        ranges.push({ first: code, last: code, target });
      }
    }
  }
  return { ranges, codeSpaces };
}

/** Returns { codeSpaces, getText(code), getCid(code) }. A code without a mapping gives undefined. */
export function parseCMap(bytes) {
  const tokens = decodeLatin1(bytes).match(TOKEN_PATTERN) ?? [];
  const { ranges, codeSpaces } = readRanges(
    tokens.filter(token => !token.startsWith('%')),
  );
  const findRange = createRangeFinder(ranges);
  return {
    codeSpaces,
    getText(code) {
      const range = findRange(code);
      return range && parseText(range.target, code - range.first);
    },
    getCid(code) {
      const range = findRange(code);
      return range && Number(range.target) + code - range.first;
    },
  };
}
