import { CodedError } from '../core/coded-error.js';

/** Returns an expected failure unchanged, and any other as STORAGE_FAILED. */
export function toStorageError(error) {
  return error instanceof CodedError
    ? error
    : new CodedError('STORAGE_FAILED', error.message, { cause: error });
}

/** A `catch` handler for a failure that is reported elsewhere or retried later, such as that of removing a stale file. */
export function ignoreError() {}
