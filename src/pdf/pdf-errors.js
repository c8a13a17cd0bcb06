import { CodedError } from '../core/coded-error.js';

export function createMalformedError(message, cause) {
  return new CodedError('PDF_MALFORMED', message, { cause });
}

export function assertWithinLimit(name, value, limit) {
  if (value > limit) {
    throw new CodedError(
      'PDF_LIMIT_EXCEEDED',
      `${name} ${value} exceeds ${limit}`,
    );
  }
}

/** Distinguishes a fault in a PDF's content from an I/O failure or an abort. */
export function isPdfContentError(error) {
  return error.code === 'PDF_MALFORMED' || error.code === 'PDF_LIMIT_EXCEEDED';
}

/** A `catch` handler that turns a content error into undefined: viewers treat a damaged object as missing. */
export function ignoreContentError(error) {
  if (!isPdfContentError(error)) {
    throw error;
  }
}
