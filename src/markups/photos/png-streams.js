// PDF's Flate filter reads PNG's compressed, filtered rows as they are, but needs alpha in a second image.
import { PDFContext, PDFHexString } from '@cantoo/pdf-lib';
import { decodeStreamBytes } from '../../pdf/stream-filters.js';
import { assertImageLimit, assertIntactImage } from './image-errors.js';
import { areRowsOpaque, compressChannels } from './png-channels.js';
import { expandToRgbaRows, PNG_PREDICTOR, splitRows } from './png-pixels.js';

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

async function splitAlphaChannel(bytes, format, slicer) {
  const { width, height, colorCount, bitDepth } = format;
  const sampleLength = bitDepth / 8;
  const colorLength = colorCount * sampleLength;
  const pixelLength = colorLength + sampleLength;
  const rowLength = 1 + width * pixelLength;
  assertIntactImage(
    bytes.length >= height * rowLength,
    `PNG has ${bytes.length} of ${height * rowLength} pixel bytes`,
  );
  const rows = splitRows(bytes, height, rowLength);
  const colorChannels = { pixelLength, startOffset: 0, byteCount: colorLength };
  const alphaChannel = {
    pixelLength,
    startOffset: colorLength,
    byteCount: sampleLength,
  };
  const colorStream = createImageStream(
    await compressChannels(rows, colorChannels, slicer),
    format,
  );
  if (await areRowsOpaque(rows, alphaChannel, slicer)) return { colorStream };
  const alphaStream = createImageStream(
    await compressChannels(rows, alphaChannel, slicer),
    { ...format, colorCount: 1 },
  );
  return { colorStream, alphaStream };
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
