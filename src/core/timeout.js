import { CodedError } from './coded-error.js';

/** Rejects with UNAVAILABLE unless `request` settles within `timeoutMs`. */
export function applyTimeout(request, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `no response within ${timeoutMs} ms`;
      reject(new CodedError('UNAVAILABLE', message));
    }, timeoutMs);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}
