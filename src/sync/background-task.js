import { selectIsConnected } from './selectors.js';

const RETRY_DELAY_MS = 30_000;

/**
 * Returns `scheduleRun(delayMs)` for an idempotent `runTask`. Runs never overlap and
 * happen only while connected. One follows each reconnection and each failed run.
 */
export function createBackgroundTask({ store, name, runTask }) {
  let timer = null;
  let dueTime = Infinity;
  let isRunning = false;
  let isRerunNeeded = false;

  function cancelTimer() {
    clearTimeout(timer);
    dueTime = Infinity;
  }

  async function startRun() {
    cancelTimer();
    if (isRunning) {
      isRerunNeeded = true;
      return;
    }
    isRunning = true;
    isRerunNeeded = false;
    try {
      await runTask();
    } catch (error) {
      if (error.code !== 'UNAVAILABLE' && selectIsConnected(store.getState())) {
        console.warn(`Background task ${name} failed`, error);
      }
      scheduleRun(RETRY_DELAY_MS);
    }
    isRunning = false;
    if (isRerunNeeded) {
      scheduleRun(0);
    }
  }

  /** A run that is already due sooner stands. */
  function scheduleRun(delayMs) {
    if (selectIsConnected(store.getState()) && Date.now() + delayMs < dueTime) {
      cancelTimer();
      dueTime = Date.now() + delayMs;
      timer = setTimeout(startRun, delayMs);
    }
  }

  store.subscribe((state, previousState) => {
    if (selectIsConnected(state) !== selectIsConnected(previousState)) {
      cancelTimer();
      scheduleRun(0);
    }
  });

  return scheduleRun;
}

/** Runs `runTask` on each item in turn. A failure does not stop the rest; the first one is rethrown at the end. */
export async function runForEach(items, runTask) {
  const errors = [];
  for (const item of items) {
    await runTask(item).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
