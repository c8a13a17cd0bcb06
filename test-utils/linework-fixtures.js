import { readLinework } from '../src/linework/read-linework.js';
import { createMemorySource } from '../src/pdf/byte-source.js';
import { openPdfSource } from '../src/pdf/pdf-file.js';
import { buildPdf } from './pdf-fixtures.js';

/** Resolves to the linework of a one-page PDF. `page` and the other options are those of buildPdf. */
export async function readFixtureLinework(page, { signal, ...options } = {}) {
  const bytes = await buildPdf([page], options);
  const pdfFile = await openPdfSource(createMemorySource(bytes));
  return readLinework({ pdfFile, page: await pdfFile.getPage(0), signal });
}
