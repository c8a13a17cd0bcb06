// PNG filters predict each channel from itself, so the channels can be separated while they are
// still filtered. A row is its filter type followed by its pixels. `channels` is
// { pixelLength, startOffset, byteCount }: the bytes of each pixel that belong to the channels.
import { Deflate } from 'pako';
import { getPngPredictor } from '../../pdf/predictors.js';
import { OPAQUE } from './png-pixels.js';

// zlib rewrites its hash table after every 32 KiB of input, so a small table is faster.
// Only the legacy hash allows one.
const DEFLATE_OPTIONS = { level: 1, memLevel: 5, legacyHash: true };

function copyChannels(row, { pixelLength, startOffset, byteCount }, output) {
  const { length } = row;
  output[0] = row[0];
  for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
    let outputOffset = 1 + byteIndex;
    let offset = outputOffset + startOffset;
    for (; offset < length; offset += pixelLength) {
      output[outputOffset] = row[offset];
      outputOffset += byteCount;
    }
  }
}

/** Returns the zlib stream of `rows` reduced to `channels`. */
export async function compressChannels(rows, channels, slicer) {
  const pixelCount = (rows[0].length - 1) / channels.pixelLength;
  const outputRow = new Uint8Array(1 + pixelCount * channels.byteCount);
  const deflater = new Deflate(DEFLATE_OPTIONS);
  for (const [y, row] of rows.entries()) {
    copyChannels(row, channels, outputRow);
    deflater.push(outputRow, y === rows.length - 1);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return deflater.result;
}

/** `above` is the alpha of the whole previous row. Filters read 0 outside the image. */
function isRowOpaque(row, { pixelLength, startOffset, byteCount }, above) {
  const { length } = row;
  const predict = getPngPredictor(row[0]);
  const expectedFirstByte = OPAQUE - predict(0, above, 0);
  const expectedByte = OPAQUE - predict(OPAQUE, above, above);
  for (let byteIndex = 0; byteIndex < byteCount; byteIndex++) {
    let offset = 1 + startOffset + byteIndex;
    if (row[offset] !== expectedFirstByte) return false;
    for (offset += pixelLength; offset < length; offset += pixelLength) {
      if (row[offset] !== expectedByte) return false;
    }
  }
  return true;
}

/** Resolves to whether `alphaChannel` is fully opaque in all of `rows`, as it is in a screenshot. */
export async function areRowsOpaque(rows, alphaChannel, slicer) {
  for (const [y, row] of rows.entries()) {
    if (!isRowOpaque(row, alphaChannel, y === 0 ? 0 : OPAQUE)) return false;
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return true;
}
