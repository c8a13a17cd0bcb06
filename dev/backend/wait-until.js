import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 90_000;

/** Polls `getValue` and returns its first truthy result. `description` names the awaited value in the timeout error. */
export async function waitUntil(getValue, description) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
