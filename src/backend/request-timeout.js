import { CodedError } from '../core/coded-error.js';

// Long enough for one file chunk at 100 kbit/s.
const REQUEST_TIMEOUT_MS = 90_000;

/** Rejects with UNAVAILABLE if `request` stalls. On Android `fetch` has no timeout of its own. */
export function applyRequestTimeout(request) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `no response within ${REQUEST_TIMEOUT_MS} ms`;
      reject(new CodedError('UNAVAILABLE', message));
    }, REQUEST_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}
