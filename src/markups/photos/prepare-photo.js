import { CodedError } from '../../core/coded-error.js';
import { createTimeSlicer } from '../../core/time-slicer.js';
import { isPdfContentError } from '../../pdf/pdf-errors.js';
import { assertImageLimit, assertIntactImage } from './image-errors.js';
import { JPEG_FORMAT } from './jpeg.js';
import { PNG_FORMAT } from './png.js';

const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
const MAX_PIXEL_COUNT = 70_000_000;
const UPRIGHT_ORIENTATION = 1;
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** Goes by the magic bytes, because the image picker can label a HEIC file as JPEG. */
function detectFormat(bytes) {
  const format = [JPEG_FORMAT, PNG_FORMAT].find(({ signature }) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (!format) {
    throw new CodedError(
      'UNSUPPORTED_IMAGE',
      `bytes start with [${bytes.subarray(0, 12)}], which is neither JPEG nor PNG`,
    );
  }
  return format;
}

async function buildStreams(format, file, options) {
  try {
    return await format.buildStreams(file, options);
  } catch (error) {
    // PNG data goes through the PDF stream filters, whose errors would blame the drawing.
    throw isPdfContentError(error)
      ? new CodedError('DAMAGED_IMAGE', error.message, { cause: error })
      : error;
  }
}

/**
 * Returns { image, bytes, colorStream, alphaStream? }: the description for a photo markup, the file
 * without its metadata, and its PDF image streams. Pixels are never recompressed with loss.
 * Rejects with CodedError UNSUPPORTED_IMAGE, DAMAGED_IMAGE, IMAGE_TOO_LARGE or ABORTED.
 */
export async function preparePhoto(fileBytes, { crypto, signal }) {
  assertImageLimit('image byteCount', fileBytes.length, MAX_FILE_BYTE_COUNT);
  const slicer = createTimeSlicer({ signal });
  const format = detectFormat(fileBytes);
  const file = await format.readFile(fileBytes, slicer);
  const { bytes, width, height, orientation = UPRIGHT_ORIENTATION } = file;
  assertIntactImage(
    width > 0 && height > 0,
    `image size is ${width} by ${height}`,
  );
  assertImageLimit('pixel count', width * height, MAX_PIXEL_COUNT);

  const streams = await buildStreams(format, file, { slicer, signal });
  const isSideways = orientation >= FIRST_SIDEWAYS_ORIENTATION;
  const image = {
    id: await crypto.hashBytes(bytes),
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    orientation,
    hasAlpha: Boolean(streams.alphaStream),
  };
  return { image, bytes, ...streams };
}
