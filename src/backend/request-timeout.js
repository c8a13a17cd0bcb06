import { applyTimeout } from '../core/timeout.js';

// Long enough for one file chunk at 100 kbit/s.
const REQUEST_TIMEOUT_MS = 90_000;

/** Rejects with UNAVAILABLE if `request` stalls. On Android `fetch` has no timeout of its own. */
export const applyRequestTimeout = request =>
  applyTimeout(request, REQUEST_TIMEOUT_MS);
