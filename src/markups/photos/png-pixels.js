// Decodes the two PNG features that PDF has no counterpart for: interlacing and the tRNS chunk.
import { PDFContext } from '@cantoo/pdf-lib';
import { reversePredictor } from '../../pdf/predictors.js';
import { assertIntactImage } from './image-errors.js';

export const PNG_PREDICTOR = 15;
export const OPAQUE = 255;

const RGBA_BYTE_COUNT = 4;
// Each pass is [startX, startY, stepX, stepY].
const SEQUENTIAL_PASSES = [[0, 0, 1, 1]];
const ADAM7_PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

const getChannelCount = ({ colorCount, hasAlphaChannel }) =>
  colorCount + (hasAlphaChannel ? 1 : 0);

export const splitRows = (bytes, rowCount, rowLength) =>
  Array.from({ length: rowCount }, (_, y) =>
    bytes.subarray(y * rowLength, (y + 1) * rowLength),
  );

function readSample(row, sampleIndex, bitDepth) {
  if (bitDepth === 16)
    return (row[2 * sampleIndex] << 8) | row[2 * sampleIndex + 1];
  const bitOffset = sampleIndex * bitDepth;
  return (
    (row[bitOffset >> 3] >> (8 - bitDepth - (bitOffset & 7))) &
    ((1 << bitDepth) - 1)
  );
}

/** Writes pixel `x` of `row` as four bytes at `outputOffset`. */
function convertPixel(row, x, png, output, outputOffset) {
  const { bitDepth, colorCount, transparency } = png;
  const firstSampleIndex = x * getChannelCount(png);
  const sampleFactor = OPAQUE / ((1 << bitDepth) - 1);
  let isColorKey = Boolean(transparency);
  for (let channel = 0; channel < 3; channel++) {
    const sample = readSample(
      row,
      firstSampleIndex + (channel % colorCount),
      bitDepth,
    );
    output[outputOffset + channel] = png.isIndexed
      ? png.palette[3 * sample + channel]
      : sample * sampleFactor;
    isColorKey &&=
      sample === readSample(transparency, channel % colorCount, 16);
  }
  let alpha = isColorKey ? 0 : OPAQUE;
  if (png.isIndexed) {
    alpha = transparency?.[readSample(row, x, bitDepth)] ?? OPAQUE;
  } else if (png.hasAlphaChannel) {
    alpha =
      readSample(row, firstSampleIndex + colorCount, bitDepth) * sampleFactor;
  }
  output[outputOffset + 3] = alpha;
}

/** Returns the unfiltered rows of a `width` by `height` pass at the start of `filteredRows`, and the bytes it took. */
async function unfilterPass(filteredRows, { width, height }, png, slicer) {
  const rowLength = Math.ceil(
    (width * getChannelCount(png) * png.bitDepth) / 8,
  );
  const byteCount = height * (1 + rowLength);
  assertIntactImage(
    filteredRows.length >= byteCount,
    `PNG pass has ${filteredRows.length} of ${byteCount} bytes`,
  );
  const parameters = PDFContext.create().obj({
    Predictor: PNG_PREDICTOR,
    Colors: getChannelCount(png),
    BitsPerComponent: png.bitDepth,
    Columns: width,
  });
  const samples = await reversePredictor(
    filteredRows.subarray(0, byteCount),
    parameters,
    slicer,
  );
  return { byteCount, rows: splitRows(samples, height, rowLength) };
}

/** Returns the image as 8-bit RGBA rows, each preceded by the filter type 0. */
export async function expandToRgbaRows(filteredRows, png, slicer) {
  const rowLength = 1 + RGBA_BYTE_COUNT * png.width;
  const output = new Uint8ClampedArray(png.height * rowLength);
  let inputOffset = 0;
  for (const [startX, startY, stepX, stepY] of png.isInterlaced
    ? ADAM7_PASSES
    : SEQUENTIAL_PASSES) {
    const width = Math.ceil((png.width - startX) / stepX);
    const height = Math.ceil((png.height - startY) / stepY);
    if (width <= 0 || height <= 0) continue;
    const { rows, byteCount } = await unfilterPass(
      filteredRows.subarray(inputOffset),
      { width, height },
      png,
      slicer,
    );
    inputOffset += byteCount;
    for (let y = 0; y < height; y++) {
      const rowOffset = (startY + y * stepY) * rowLength + 1;
      for (let x = 0; x < width; x++) {
        convertPixel(
          rows[y],
          x,
          png,
          output,
          rowOffset + RGBA_BYTE_COUNT * (startX + x * stepX),
        );
      }
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }
  return output;
}
