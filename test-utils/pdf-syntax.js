import { createMemorySource } from '../src/pdf/byte-source.js';
import { openPdfSource } from '../src/pdf/pdf-file.js';

export const ONE_PAGE_OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 100] >>',
];

/** Returns a PDF whose objects 1, 2, ... have exactly the syntax in `objectTexts`. Object 1 is the catalog. */
export function assemblePdf(objectTexts, trailerText = '') {
  let text = '%PDF-1.7\n';
  let rows = '0000000000 65535 f \n';
  objectTexts.forEach((objectText, index) => {
    rows += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${objectText}\nendobj\n`;
  });
  const size = objectTexts.length + 1;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R ${trailerText} >>`;
  return Buffer.from(
    `${text}xref\n0 ${size}\n${rows}${trailer}\nstartxref\n${text.length}\n%%EOF\n`,
    'latin1',
  );
}

/** Returns the syntax of a stream with `data`, a Latin-1 string or bytes. */
export function formatStream(data, entriesText = '') {
  const text = Buffer.from(data, 'latin1').toString('latin1');
  return `<< /Length ${text.length} ${entriesText} >>\nstream\n${text}\nendstream`;
}

export const openPdfBytes = bytes =>
  openPdfSource(createMemorySource(new Uint8Array(bytes)));
