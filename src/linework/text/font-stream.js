import { PDFStream } from '@cantoo/pdf-lib';
import { ignoreContentError } from '../../pdf/pdf-errors.js';

/**
 * Resolves to the decoded stream under `key`, or to undefined if it is missing or damaged:
 * a damaged font must not prevent reading the segments.
 */
export async function readFontStream({ pdfFile, signal }, dict, key) {
  try {
    const stream = await pdfFile.resolveEntry(dict, key);
    return stream instanceof PDFStream
      ? await pdfFile.readStreamBytes(stream, { signal })
      : undefined;
  } catch (error) {
    return ignoreContentError(error);
  }
}
