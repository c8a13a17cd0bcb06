import { PDFContext, PDFDict } from '@cantoo/pdf-lib';
import { CodedError } from '../core/coded-error.js';
import { createFileSource } from './byte-source.js';
import { readCrossReference } from './cross-reference.js';
import { createObjectReader } from './object-reader.js';
import { openPageTree } from './page-tree.js';
import { createMalformedError } from './pdf-errors.js';
import { getRawEntry } from './pdf-objects.js';

/**
 * Opens the PDF in the byte source `source`, reading only its cross-reference chain, catalog
 * and page tree root. Rejects with PDF_MALFORMED, PDF_LIMIT_EXCEEDED or PDF_ENCRYPTED.
 * Resolved objects are shared between callers, who must not modify them.
 */
export async function openPdfSource(source) {
  const context = PDFContext.create();
  const crossReference = await readCrossReference({ source, context });
  const { trailer } = crossReference;
  if (getRawEntry(trailer, 'Encrypt')) {
    throw new CodedError('PDF_ENCRYPTED', 'trailer has /Encrypt');
  }
  const reader = createObjectReader({ source, context, crossReference });
  const catalog = await reader.resolveEntry(trailer, 'Root');
  if (!(catalog instanceof PDFDict)) {
    throw createMalformedError('trailer has no /Root dictionary');
  }
  return {
    source,
    context,
    crossReference,
    trailer,
    catalog,
    ...reader,
    ...(await openPageTree(reader, catalog)),
  };
}

/** Opens the first `length` bytes of the file at `path`, by default all of it. */
export async function openPdfFile({ fileSystem, path, length }) {
  return openPdfSource(
    createFileSource({
      fileSystem,
      path,
      length: length ?? (await fileSystem.getFileSize(path)),
    }),
  );
}
