// An axis is the infinite line through a candidate dimension line: { origin, direction }.
// Local coordinates are `along` it and `across` it.
import { offsetPoint } from '../../geometry/point.js';
import { expandRect, getBoundingRect } from '../../geometry/rect.js';

/** Plotters round coordinates to as little as 300 dots per inch. */
export const COLLINEAR_TOLERANCE_PT = 0.3;

// A search rectangle around an oblique strip covers far more than the strip, so it is kept short.
const MAX_OBLIQUE_SEARCH_SIZE_PT = 60;

export const getAxisPoint = (axis, along) =>
  offsetPoint(axis.origin, axis.direction, along);

/** Returns segment `index` of `linework` in the local coordinates of `axis`. */
export function getLocalSegment({ coordinates }, { origin, direction }, index) {
  const offset = index * 4;
  const cosine = direction[0];
  const sine = direction[1];
  const x1 = coordinates[offset] - origin[0];
  const y1 = coordinates[offset + 1] - origin[1];
  const x2 = coordinates[offset + 2] - origin[0];
  const y2 = coordinates[offset + 3] - origin[1];
  return {
    index,
    along1: x1 * cosine + y1 * sine,
    across1: y1 * cosine - x1 * sine,
    along2: x2 * cosine + y2 * sine,
    across2: y2 * cosine - x2 * sine,
  };
}

/** Returns the local segments that come within `margin` of `axis` between `start` and `end`. */
export function searchAlongAxis(linework, axis, [start, end], margin) {
  const obliqueness = Math.abs(axis.direction[0] * axis.direction[1]);
  const stepCount =
    1 + Math.floor(((end - start) * obliqueness) / MAX_OBLIQUE_SEARCH_SIZE_PT);
  const getStepPoint = step =>
    getAxisPoint(axis, start + ((end - start) * step) / stepCount);
  const searchStep = step =>
    linework.searchSegments(
      expandRect(
        getBoundingRect([getStepPoint(step), getStepPoint(step + 1)]),
        margin,
      ),
    );
  const indices =
    stepCount === 1
      ? searchStep(0)
      : new Set(
          Array.from({ length: stepCount }, (_, step) =>
            searchStep(step),
          ).flat(),
        );
  const segments = [];
  indices.forEach(index => {
    const segment = getLocalSegment(linework, axis, index);
    const isOutsideMargin =
      (segment.across1 > margin && segment.across2 > margin) ||
      (segment.across1 < -margin && segment.across2 < -margin);
    if (!isOutsideMargin) segments.push(segment);
  });
  return segments;
}

export const isCollinear = ({ across1, across2 }) =>
  Math.abs(across1) <= COLLINEAR_TOLERANCE_PT &&
  Math.abs(across2) <= COLLINEAR_TOLERANCE_PT;

/** Merges [start, end] intervals that overlap or lie within `maxGap`. Returns them in order. */
export function mergeIntervals(intervals, maxGap) {
  const merged = [];
  for (const interval of [...intervals].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && interval[0] - last[1] <= maxGap) {
      last[1] = Math.max(last[1], interval[1]);
    } else {
      merged.push([interval[0], interval[1]]);
    }
  }
  return merged;
}

/** Returns the parts of the axis that `segments` draw, as intervals. */
export const getDrawnIntervals = segments =>
  segments
    .filter(isCollinear)
    .map(({ along1, along2 }) => [
      Math.min(along1, along2),
      Math.max(along1, along2),
    ]);
