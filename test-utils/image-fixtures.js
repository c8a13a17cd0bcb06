// Builds small JPEG and PNG files for tests.
import { execFileSync } from 'node:child_process';
import { crc32, deflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { buildPdf, writeTemporaryFile } from './pdf-fixtures.js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_HEADER_BYTE_COUNT = 13;

/** Returns a 64 by 32 JPEG that is blue with a red top left quarter. */
export async function buildJpeg() {
  const content = '0 0 1 rg 0 0 64 32 re f 1 0 0 rg 0 16 32 16 re f';
  const path = writeTemporaryFile(
    await buildPdf([{ content, mediaBox: [0, 0, 64, 32] }]),
  );
  return new Uint8Array(execFileSync('pdftoppm', ['-jpeg', '-r', '72', path]));
}

/** Returns a big-endian TIFF structure with an orientation entry, followed by `extraText`. */
export const buildExif = (orientation, extraText = '') =>
  Buffer.concat([
    Buffer.from(
      `4d4d002a0000000800010112000300000001000${orientation}000000000000`,
      'hex',
    ),
    Buffer.from(extraText),
  ]);

export function addJpegExif(jpegBytes, exif) {
  const header = Buffer.from('\xff\xe1\0\0Exif\0\0', 'latin1');
  header.writeUInt16BE(exif.length + 8, 2);
  return new Uint8Array(
    Buffer.concat([
      jpegBytes.subarray(0, 2),
      header,
      exif,
      jpegBytes.subarray(2),
    ]),
  );
}

/** Returns an RGBA PNG. `getPixel(x, y)` returns [red, green, blue, alpha]. */
export function buildRgbaPng(width, height, getPixel) {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    png.data.set(getPixel(index % width, Math.floor(index / width)), index * 4);
  }
  return new Uint8Array(PNG.sync.write(png));
}

function buildPngChunk([type, data]) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(data.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

/** Returns a PNG of any format. `rows` holds the packed samples of each row, and `chunks` extra [type, data] pairs. */
export function assemblePng({
  width,
  height,
  bitDepth = 8,
  colorType,
  isInterlaced = false,
  rows,
  chunks = [],
}) {
  const header = Buffer.alloc(PNG_HEADER_BYTE_COUNT);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.set([bitDepth, colorType, 0, 0, Number(isInterlaced)], 8);
  const data = deflateSync(Buffer.from(rows.flatMap(row => [0, ...row])));
  const allChunks = [['IHDR', header], ...chunks, ['IDAT', data], ['IEND', []]];
  return new Uint8Array(
    Buffer.concat([PNG_SIGNATURE, ...allChunks.map(buildPngChunk)]),
  );
}
