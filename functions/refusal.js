import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

/** Returns the error for a call that must not be retried. `refusalCode` tells it apart from a proxy's HTTP error. */
export function createRefusal(refusalCode, message) {
  return new HttpsError('failed-precondition', message, { refusalCode });
}

/** Returns `data` as parsed by `schema`, or throws INVALID_REQUEST. */
export function parseRequestData(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw createRefusal('INVALID_REQUEST', z.prettifyError(result.error));
  }
  return result.data;
}
