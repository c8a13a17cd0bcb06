import { readLinework } from '../src/linework/read-linework.js';
import { openPdfSource } from '../src/pdf/pdf-file.js';
import { buildPdf } from './pdf-fixtures.js';

/** Resolves to the linework of a one-page PDF. `page` and the other options are those of buildPdf. */
export async function readFixtureLinework(page, { signal, ...options } = {}) {
  const bytes = await buildPdf([page], options);
  const pdfFile = await openPdfSource({
    length: bytes.length,
    readBytes: async (offset, byteCount) =>
      bytes.subarray(offset, offset + byteCount),
  });
  return readLinework({ pdfFile, page: await pdfFile.getPage(0), signal });
}
