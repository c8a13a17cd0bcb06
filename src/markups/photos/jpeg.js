// A JPEG goes into the PDF without being decoded. Only its metadata segments are removed.
import { CodedError } from '../../core/coded-error.js';
import {
  concatenateBytes,
  createDataView,
  decodeLatin1,
} from '../../pdf/bytes.js';
import { readExifOrientation } from './exif.js';
import { assertIntactImage } from './image-errors.js';

const MARKER_PREFIX = 0xff;
const MARKER_BYTE_COUNT = 2;
const SEGMENT_HEADER_BYTE_COUNT = 4;
const FRAME_HEADER_BYTE_COUNT = 6;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const EXIF_SEGMENT = 0xe1;
const ICC_SEGMENT = 0xe2;
const ADOBE_SEGMENT = 0xee;
// Baseline, extended and progressive: the processes that PDF's DCTDecode filter supports.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const EXIF_IDENTIFIER = 'Exif\0\0';
const COLOR_SPACES = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };
const INVERTED_CMYK = [1, 0, 1, 0, 1, 0, 1, 0];

/** Returns the offset of the next marker, past compressed data, restart markers and fill bytes. */
async function findMarker(bytes, startOffset, slicer) {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset >= 0 && offset + 1 < bytes.length) {
    const marker = bytes[offset + 1];
    if (
      marker !== 0 &&
      marker !== MARKER_PREFIX &&
      (marker < FIRST_RESTART || marker > LAST_RESTART)
    )
      return offset;
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw new CodedError(
    'DAMAGED_IMAGE',
    `JPEG has no marker after offset ${startOffset}`,
  );
}

/** Stops at the end of the first image. What phones append after it (previews, video) has metadata of its own. */
async function readSegments(bytes, slicer) {
  const segments = [];
  let offset = await findMarker(bytes, MARKER_BYTE_COUNT, slicer);
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    const payloadEnd =
      offset +
      MARKER_BYTE_COUNT +
      ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    const nextOffset = await findMarker(bytes, payloadEnd, slicer);
    segments.push({
      marker: bytes[offset + 1],
      payload: bytes.subarray(offset + SEGMENT_HEADER_BYTE_COUNT, payloadEnd),
      bytes: bytes.subarray(offset, nextOffset),
    });
    offset = nextOffset;
  }
  return segments;
}

const hasIdentifier = ({ payload }, identifier) =>
  decodeLatin1(payload.subarray(0, identifier.length)) === identifier;

/** EXIF, XMP, IPTC, comments and vendor segments can all hold a location. Those that define colours stay. */
const isMetadata = segment =>
  segment.marker >= EXIF_SEGMENT &&
  segment.marker !== ADOBE_SEGMENT &&
  !(segment.marker === ICC_SEGMENT && hasIdentifier(segment, 'ICC_PROFILE'));

function readFrame(segments) {
  assertIntactImage(
    segments.some(({ marker }) => marker === START_OF_SCAN),
    'JPEG has no scan',
  );
  const payload =
    segments.find(({ marker }) => FRAME_MARKERS.includes(marker))?.payload ??
    [];
  const [bitDepth, , , , , componentCount] = payload;
  if (
    payload.length < FRAME_HEADER_BYTE_COUNT ||
    bitDepth !== 8 ||
    !COLOR_SPACES[componentCount]
  ) {
    throw new CodedError(
      'UNSUPPORTED_IMAGE',
      `JPEG frame has bitDepth ${bitDepth} and componentCount ${componentCount}`,
    );
  }
  const view = createDataView(payload);
  return {
    height: view.getUint16(1),
    width: view.getUint16(3),
    colorSpace: COLOR_SPACES[componentCount],
  };
}

async function readJpeg(fileBytes, slicer) {
  const segments = await readSegments(fileBytes, slicer);
  const exif = segments.find(
    segment =>
      segment.marker === EXIF_SEGMENT &&
      hasIdentifier(segment, EXIF_IDENTIFIER),
  );
  return {
    ...readFrame(segments),
    orientation:
      exif &&
      readExifOrientation(exif.payload.subarray(EXIF_IDENTIFIER.length)),
    hasAdobeSegment: segments.some(({ marker }) => marker === ADOBE_SEGMENT),
    bytes: concatenateBytes([
      fileBytes.subarray(0, MARKER_BYTE_COUNT),
      ...segments
        .filter(segment => !isMetadata(segment))
        .map(({ bytes }) => bytes),
      Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
    ]),
  };
}

function buildJpegStreams({
  bytes,
  width,
  height,
  colorSpace,
  hasAdobeSegment,
}) {
  const entries = {
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: colorSpace,
    Filter: 'DCTDecode',
    Decode:
      colorSpace === 'DeviceCMYK' && hasAdobeSegment
        ? INVERTED_CMYK
        : undefined,
  };
  return { colorStream: { data: bytes, entries } };
}

export const JPEG_FORMAT = {
  signature: [0xff, 0xd8, 0xff],
  readFile: readJpeg,
  buildStreams: buildJpegStreams,
};
