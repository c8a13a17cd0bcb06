import { PDFArray, PDFRawStream } from '@cantoo/pdf-lib';
import { encodeLatin1 } from './bytes.js';
import { ignoreContentError } from './pdf-errors.js';
import { getRawEntry } from './pdf-objects.js';

const MATRIX_DECIMAL_COUNT = 8;

/** Returns the elements of the array entry `key` as stored. A value that is no array counts as its only element. */
export async function listRawElements(pdfFile, dict, key) {
  const value = await pdfFile.resolveEntry(dict, key).catch(ignoreContentError);
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return value ? [getRawEntry(dict, key)] : [];
}

export const createContentStream = (context, content) =>
  PDFRawStream.of(context.obj({}), encodeLatin1(`\n${content}\n`));

export const formatMatrixOperator = matrix =>
  `${matrix.map(value => value.toFixed(MATRIX_DECIMAL_COUNT)).join(' ')} cm`;
