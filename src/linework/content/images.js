import { UNIT_SQUARE } from '../../geometry/rect.js';
import { decodeLatin1 } from '../../pdf/bytes.js';
import { getComponentCount } from './color.js';
import { isOpaqueState } from './graphics-state.js';

const LETTER_E = 'E'.charCodeAt(0);

// Image data can contain "EI". The real marker is followed by text, up to the next string or
// inline image, that starts like an operand or an operator.
const END_MARKER_PATTERN =
  /^EI[\0\t-\r ]+(?=$|[-+.\d/[(<%]|[A-Za-z*]{1,3}[\s/[(<])[\t-\r -~]*?(?:$|\(|%|\sID\s)/;
const END_MARKER_WINDOW_BYTE_COUNT = 16;

/** Records an image without transparency, which hides the linework under it. */
export function addImageMask({ state, scene, path, hiddenDepth }) {
  if (hiddenDepth > 0 || !isOpaqueState(state)) return;
  scene.addMask({
    kind: 'image',
    region: state.clip.intersectRect(UNIT_SQUARE, state.matrix),
    endIndex: path.startIndex,
  });
}

/** Reads the dictionary between BI and ID, whose keys have an abbreviated and a full form. */
function readInlineImageHeader(tokenizer) {
  const names = Array.from({ length: tokenizer.tokenCount }, (_, index) =>
    tokenizer.getName(index),
  );
  const findKey = keys => names.findIndex(name => keys.includes(name));
  const getHeaderNumber = keys =>
    tokenizer.numbers[tokenizer.tokenNumberCounts[findKey(keys)]] ?? 1;
  const colorSpace = names[findKey(['CS', 'ColorSpace']) + 1];
  const rowBitCount =
    getHeaderNumber(['W', 'Width']) *
    getHeaderNumber(['BPC', 'BitsPerComponent']) *
    getComponentCount(colorSpace);
  const byteCount =
    Math.ceil(rowBitCount / 8) * getHeaderNumber(['H', 'Height']);
  const isFiltered = findKey(['F', 'Filter']) >= 0;
  return {
    isStencil: findKey(['CS', 'ColorSpace']) < 0,
    minByteCount: !isFiltered && byteCount > 0 ? Math.floor(byteCount) : 0,
  };
}

function findEndMarker(bytes, startOffset) {
  let offset = bytes.indexOf(LETTER_E, startOffset);
  while (offset >= 0) {
    const windowBytes = bytes.subarray(
      offset,
      offset + END_MARKER_WINDOW_BYTE_COUNT,
    );
    if (END_MARKER_PATTERN.test(decodeLatin1(windowBytes))) return offset;
    offset = bytes.indexOf(LETTER_E, offset + 1);
  }
  return bytes.length;
}

function skipInlineImage(context, _, tokenizer) {
  const { isStencil, minByteCount } = readInlineImageHeader(tokenizer);
  // One whitespace byte separates ID from the data.
  tokenizer.offset = findEndMarker(
    tokenizer.bytes,
    tokenizer.offset + 1 + minByteCount,
  );
  if (!isStencil) addImageMask(context);
}

export const INLINE_IMAGE_OPERATORS = { ID: [0, skipInlineImage] };
