import { CodedError } from './coded-error.js';

const SLICE_DURATION_MS = 24;

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new CodedError('ABORTED', 'signal was aborted');
  }
}

/**
 * Splits long work into slices so that touch events run in between. In a loop:
 * `if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();`
 * `yieldToEventLoop` rejects with code ABORTED once `signal` is aborted.
 */
export function createTimeSlicer({ signal } = {}) {
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;
  return {
    isSliceExpired: () => Date.now() >= sliceEndMs,
    async yieldToEventLoop() {
      // A timer, although it waits for the next frame: docs/device.md lists why the alternatives block input.
      await new Promise(resolve => setTimeout(resolve, 0));
      throwIfAborted(signal);
      sliceEndMs = Date.now() + SLICE_DURATION_MS;
    },
  };
}
