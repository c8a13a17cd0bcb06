// A worklet captures its callees when it is defined, so each is defined before its callers.

// At least this much of the sheet stays on the canvas.
const MIN_VISIBLE_PX = 120;
const MIN_FLING_SPEED_PX_PER_MS = 0.4;
const MAX_FLING_PAUSE_MS = 60;
// The distance of a fling is its speed times this; a cubic ease-out of three times this starts at that speed.
export const FLING_TIME_CONSTANT_MS = 160;

function clampOffset(offset, pageLength, canvasLength) {
  'worklet';
  const visibleLength = Math.min(MIN_VISIBLE_PX, pageLength);
  return Math.min(
    Math.max(offset, visibleLength - pageLength),
    canvasLength - visibleLength,
  );
}

function clampViewport({ scale, x, y }, { pageSize, canvasSize }) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, pageSize.width * scale, canvasSize.width),
    y: clampOffset(y, pageSize.height * scale, canvasSize.height),
  };
}

/** Returns the centre of one or two touches and the distance between them. */
export function getTouchSpan(touches) {
  'worklet';
  const first = touches[0];
  const last = touches[touches.length - 1];
  return {
    x: (first.x + last.x) / 2,
    y: (first.y + last.y) / 2,
    distance: Math.hypot(last.x - first.x, last.y - first.y),
  };
}

/** Returns the viewport that keeps the point that was under `startSpan` under `span`. */
export function getPinchViewport(startViewport, startSpan, span, limits) {
  'worklet';
  const factor =
    startSpan.distance > 0 ? span.distance / startSpan.distance : 1;
  const scale = Math.min(
    Math.max(
      startViewport.scale * factor,
      Math.min(limits.minScale, startViewport.scale),
    ),
    Math.max(limits.maxScale, startViewport.scale),
  );
  const ratio = scale / startViewport.scale;
  const x = span.x - (startSpan.x - startViewport.x) * ratio;
  const y = span.y - (startSpan.y - startViewport.y) * ratio;
  return clampViewport({ scale, x, y }, limits);
}

/** Returns the final viewport after a pan through `samples` (`{ x, y, time }`), or null if it was not flung. */
export function getFlingViewport(viewport, samples, releaseTime, limits) {
  'worklet';
  const first = samples[0];
  const last = samples[samples.length - 1];
  if (
    samples.length < 2 ||
    last.time === first.time ||
    releaseTime - last.time > MAX_FLING_PAUSE_MS
  ) {
    return null;
  }
  const velocityX = (last.x - first.x) / (last.time - first.time);
  const velocityY = (last.y - first.y) / (last.time - first.time);
  if (Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED_PX_PER_MS) {
    return null;
  }
  const x = viewport.x + velocityX * FLING_TIME_CONSTANT_MS;
  const y = viewport.y + velocityY * FLING_TIME_CONSTANT_MS;
  return clampViewport({ scale: viewport.scale, x, y }, limits);
}
