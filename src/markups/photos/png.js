import {
  concatenateBytes,
  createDataView,
  decodeLatin1,
} from '../../pdf/bytes.js';
import { readExifOrientation } from './exif.js';
import { assertIntactImage } from './image-errors.js';
import { buildPngStreams } from './png-streams.js';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHECKSUM_BYTE_COUNT = 4;
const IMAGE_HEADER_BYTE_COUNT = 13;
// Each of these can hold a location.
const METADATA_CHUNK_TYPES = ['eXIf', 'tEXt', 'iTXt', 'zTXt'];
const COLOR_TYPES = {
  0: { colorCount: 1, bitDepths: [1, 2, 4, 8, 16] },
  2: { colorCount: 3, bitDepths: [8, 16] },
  3: { colorCount: 1, bitDepths: [1, 2, 4, 8], isIndexed: true },
  4: { colorCount: 1, bitDepths: [8, 16], hasAlphaChannel: true },
  6: { colorCount: 3, bitDepths: [8, 16], hasAlphaChannel: true },
};

function readChunks(bytes) {
  const view = createDataView(bytes);
  const chunks = [];
  let offset = SIGNATURE.length;
  while (chunks.at(-1)?.type !== 'IEND') {
    const dataOffset = offset + CHUNK_HEADER_BYTE_COUNT;
    assertIntactImage(
      dataOffset <= bytes.length,
      `PNG ends at offset ${bytes.length} without an IEND chunk`,
    );
    const dataEnd = dataOffset + view.getUint32(offset);
    chunks.push({
      type: decodeLatin1(bytes.subarray(offset + 4, dataOffset)),
      data: bytes.subarray(dataOffset, dataEnd),
      bytes: bytes.subarray(offset, dataEnd + CHECKSUM_BYTE_COUNT),
    });
    offset = dataEnd + CHECKSUM_BYTE_COUNT;
  }
  return chunks;
}

function readHeader(data) {
  assertIntactImage(
    data?.length === IMAGE_HEADER_BYTE_COUNT,
    'PNG has no valid IHDR chunk',
  );
  const [bitDepth, colorType, , , interlaceMethod] = data.subarray(8);
  const { bitDepths, ...colorModel } = COLOR_TYPES[colorType] ?? {};
  assertIntactImage(
    bitDepths?.includes(bitDepth),
    `PNG has colorType ${colorType} with bitDepth ${bitDepth}`,
  );
  const view = createDataView(data);
  return {
    width: view.getUint32(0),
    height: view.getUint32(4),
    bitDepth,
    isInterlaced: interlaceMethod === 1,
    ...colorModel,
  };
}

function readPng(fileBytes) {
  const chunks = readChunks(fileBytes);
  const findData = chunkType =>
    chunks.find(({ type }) => type === chunkType)?.data;
  const header = readHeader(findData('IHDR'));
  const exif = findData('eXIf');
  assertIntactImage(
    findData('IDAT') && (!header.isIndexed || findData('PLTE')),
    'PNG lacks an IDAT or PLTE chunk',
  );
  return {
    ...header,
    orientation: exif && readExifOrientation(exif),
    palette: findData('PLTE'),
    transparency: findData('tRNS'),
    compressedRows: concatenateBytes(
      chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data),
    ),
    bytes: concatenateBytes([
      Uint8Array.from(SIGNATURE),
      ...chunks
        .filter(({ type }) => !METADATA_CHUNK_TYPES.includes(type))
        .map(({ bytes }) => bytes),
    ]),
  };
}

export const PNG_FORMAT = {
  signature: SIGNATURE,
  readFile: readPng,
  buildStreams: buildPngStreams,
};
