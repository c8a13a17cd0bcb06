// PDF's Flate filter reads PNG's compressed, filtered rows as they are, but needs alpha in a second image.
import { PDFContext, PDFHexString } from '@cantoo/pdf-lib';
import { Zlib } from 'fflate';
import { concatenateBytes } from '../../pdf/bytes.js';
import { decodeStreamBytes } from '../../pdf/stream-filters.js';
import { assertImageLimit, assertIntactImage } from './image-errors.js';
import { expandToRgbaRows, PNG_PREDICTOR } from './png-pixels.js';

const MAX_CONVERTED_PIXEL_COUNT = 25_000_000;
const RGBA_FORMAT = { colorCount: 3, bitDepth: 8, isIndexed: false };

function getColorSpace({ colorCount, isIndexed, palette }) {
  if (isIndexed)
    return [
      'Indexed',
      'DeviceRGB',
      Math.floor(palette.length / 3) - 1,
      PDFHexString.fromBytes(palette),
    ];
  return colorCount === 3 ? 'DeviceRGB' : 'DeviceGray';
}

const createImageStream = (data, format) => ({
  data,
  entries: {
    Width: format.width,
    Height: format.height,
    BitsPerComponent: format.bitDepth,
    ColorSpace: getColorSpace(format),
    Filter: 'FlateDecode',
    DecodeParms: {
      Predictor: PNG_PREDICTOR,
      Colors: format.colorCount,
      BitsPerComponent: format.bitDepth,
      Columns: format.width,
    },
  },
});

const inflateRows = (encodedBytes, signal) =>
  decodeStreamBytes({
    dict: PDFContext.create().obj({ Filter: 'FlateDecode' }),
    encodedBytes,
    signal,
  });

function createRowCompressor(rowLength) {
  const chunks = [];
  const compressor = new Zlib({ level: 1 }, chunk => chunks.push(chunk));
  const row = new Uint8Array(rowLength);
  return {
    row,
    pushRow: isLast => compressor.push(row, isLast),
    getBytes: () => concatenateBytes(chunks),
  };
}

/** PNG filters predict each channel from itself, so the channels can be separated while they are still filtered. */
function splitRow(source, colorRow, alphaRow, colorByteCount, alphaByteCount) {
  colorRow[0] = alphaRow[0] = source[0];
  let colorOffset = 1;
  let alphaOffset = 1;
  const { length } = source;
  for (let offset = 1; offset < length;) {
    for (let count = colorByteCount; count > 0; count--)
      colorRow[colorOffset++] = source[offset++];
    for (let count = alphaByteCount; count > 0; count--)
      alphaRow[alphaOffset++] = source[offset++];
  }
}

async function splitAlphaChannel(rows, format, slicer) {
  const { width, height, colorCount, bitDepth } = format;
  const alphaByteCount = bitDepth / 8;
  const colorByteCount = colorCount * alphaByteCount;
  const rowLength = 1 + width * (colorByteCount + alphaByteCount);
  assertIntactImage(
    rows.length >= height * rowLength,
    `PNG has ${rows.length} of ${height * rowLength} pixel bytes`,
  );
  const colorCompressor = createRowCompressor(1 + width * colorByteCount);
  const alphaCompressor = createRowCompressor(1 + width * alphaByteCount);
  for (let y = 0; y < height; y++) {
    splitRow(
      rows.subarray(y * rowLength, (y + 1) * rowLength),
      colorCompressor.row,
      alphaCompressor.row,
      colorByteCount,
      alphaByteCount,
    );
    colorCompressor.pushRow(y === height - 1);
    alphaCompressor.pushRow(y === height - 1);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return {
    colorStream: createImageStream(colorCompressor.getBytes(), format),
    alphaStream: createImageStream(alphaCompressor.getBytes(), {
      ...format,
      colorCount: 1,
    }),
  };
}

/** Returns { colorStream, alphaStream? }, each { data, entries } of an image XObject. */
export async function buildPngStreams(png, { slicer, signal }) {
  const needsExpansion =
    png.isInterlaced || (png.transparency && !png.hasAlphaChannel);
  if (!needsExpansion && !png.hasAlphaChannel) {
    return { colorStream: createImageStream(png.compressedRows, png) };
  }
  assertImageLimit(
    'PNG pixel count',
    png.width * png.height,
    MAX_CONVERTED_PIXEL_COUNT,
  );
  const rows = await inflateRows(png.compressedRows, signal);
  return needsExpansion
    ? splitAlphaChannel(
        await expandToRgbaRows(rows, png, slicer),
        { ...png, ...RGBA_FORMAT },
        slicer,
      )
    : splitAlphaChannel(rows, png, slicer);
}
