// The double buffer of a PDF layer. `shown` stays until `rendering` has pixels. One source renders
// at a time, and the latest `requested` one follows it. A source is identified by its path.

export const EMPTY_BUFFERS = { shown: null, rendering: null, requested: null };

function startNextRender({ shown, rendering, requested }) {
  if (!requested) {
    return { shown: null, rendering, requested };
  }
  const canStart = !rendering && requested.path !== shown?.path;
  return { shown, rendering: canStart ? requested : rendering, requested };
}

/** Takes the actions 'request' (of a source or null), and 'load' and 'error' of a source. */
export function reduceBuffers(buffers, { type, source }) {
  if (type === 'request') {
    return startNextRender({ ...buffers, requested: source });
  }
  if (source !== buffers.rendering) {
    return buffers;
  }
  if (type === 'load') {
    return startNextRender({ ...buffers, shown: source, rendering: null });
  }
  // A source that failed is not tried again.
  const requested = source === buffers.requested ? null : buffers.requested;
  return startNextRender({ ...buffers, rendering: null, requested });
}
