import { CodedError } from '../core/coded-error.js';

const CODE_BY_FIREBASE_CODE = {
  'auth/invalid-user-token': 'SIGN_IN_REQUIRED',
  'auth/user-disabled': 'SIGN_IN_REQUIRED',
  'auth/user-token-expired': 'SIGN_IN_REQUIRED',
  'functions/unauthenticated': 'SIGN_IN_REQUIRED',
  'invalid-argument': 'INVALID_REQUEST',
  'permission-denied': 'PERMISSION_DENIED',
};

/**
 * Converts an error of the Firebase SDK. Whatever is not a known refusal is UNAVAILABLE and can be
 * retried: a callable reports a lost connection as `internal` and a proxy's 403 as `permission-denied`.
 */
export function convertFirebaseError(error) {
  if (error instanceof CodedError) {
    return error;
  }
  const code =
    error.details?.refusalCode ??
    CODE_BY_FIREBASE_CODE[error.code] ??
    'UNAVAILABLE';
  return new CodedError(code, error.message, { cause: error });
}

export function throwConvertedError(error) {
  throw convertFirebaseError(error);
}
