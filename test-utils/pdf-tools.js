// Checks our PDFs with programs that share no code with the app: qpdf and poppler.
import { execFileSync, spawnSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { writeTemporaryFile } from './pdf-fixtures.js';

const MAX_OUTPUT_BYTE_COUNT = 256 * 1024 * 1024;
const MAX_INK_LEVEL = 160;

const runProgram = (program, args) =>
  execFileSync(program, args, { maxBuffer: MAX_OUTPUT_BYTE_COUNT });

/** Returns the warnings and errors of `qpdf --check`, or '' for a valid file. */
export function findPdfFaults(path) {
  const { error, stderr } = spawnSync('qpdf', ['--check', path], {
    encoding: 'utf8',
  });
  if (error) throw error;
  return stderr;
}

/** Returns the bytes that qpdf writes for the PDF `bytes` with the options `args`. */
export const rewriteWithQpdf = (bytes, args) =>
  runProgram('qpdf', [...args, writeTemporaryFile(bytes), '-']);

/** Returns the whole file as text, with streams decoded and unreachable objects included. */
export const dumpPdf = path =>
  runProgram('qpdf', ['--qdf', '--preserve-unreferenced', path, '-']).toString(
    'latin1',
  );

/** Draws a page's CropBox at one pixel per point and returns { width, height, data } (RGBA). */
export function renderPage(path, pageIndex = 0) {
  const page = String(pageIndex + 1);
  const options = ['-png', '-cropbox', '-r', '72', '-f', page, '-l', page];
  return PNG.sync.read(runProgram('pdftoppm', [...options, path]));
}

/** Returns the pixel rectangle [left, top, right, bottom] around all dark or coloured pixels, or null. */
export function getInkBounds({ width, height, data }) {
  const bounds = [width, height, 0, 0];
  for (let index = 0; index < width * height; index++) {
    const offset = index * 4;
    if (
      data[offset] < MAX_INK_LEVEL ||
      data[offset + 1] < MAX_INK_LEVEL ||
      data[offset + 2] < MAX_INK_LEVEL
    ) {
      const x = index % width;
      const y = Math.floor(index / width);
      bounds[0] = Math.min(bounds[0], x);
      bounds[1] = Math.min(bounds[1], y);
      bounds[2] = Math.max(bounds[2], x + 1);
      bounds[3] = y + 1;
    }
  }
  return bounds[2] > 0 ? bounds : null;
}
