// Marks the vertices that exist only because a curve was flattened, by us or by the plotter.
import { toRadians } from '../geometry/angle.js';
import {
  CURVE_FLAG,
  SMOOTH_END_FLAG,
  SMOOTH_START_FLAG,
} from './segment-flags.js';

/** A circle of 12 chords is a curve; an octagon has corners. */
export const MAX_SMOOTH_TURN_RADIANS = toRadians(32);

const MIN_SMOOTH_COSINE = Math.cos(MAX_SMOOTH_TURN_RADIANS);
const MIN_ARC_TURN_SINE = Math.sin(toRadians(0.2));
// Rounding makes a chain of collinear lines turn slightly back and forth, but never this far.
const MIN_TOTAL_TURN_RADIANS = toRadians(8);
const MAX_CHORD_LENGTH_RATIO = 2.5;
// A plotter keeps its chords closer to the arc than this. Coarser facets were drawn as facets.
const MAX_SAGITTA_PT = 0.6;
const MIN_ARC_CHORD_COUNT = 3;
const BATCH_SEGMENT_COUNT = 2048;

/**
 * Returns the sine of the turn from segment `firstIndex` into `secondIndex`, or null unless
 * they could be consecutive chords of a curve.
 */
function getSmoothTurn({ coordinates, flags }, firstIndex, secondIndex) {
  const firstOffset = firstIndex * 4;
  const secondOffset = secondIndex * 4;
  const x = coordinates[secondOffset];
  const y = coordinates[secondOffset + 1];
  if (x !== coordinates[firstOffset + 2] || y !== coordinates[firstOffset + 3])
    return null;

  const firstX = x - coordinates[firstOffset];
  const firstY = y - coordinates[firstOffset + 1];
  const secondX = coordinates[secondOffset + 2] - x;
  const secondY = coordinates[secondOffset + 3] - y;
  const dotProduct = firstX * secondX + firstY * secondY;
  if (dotProduct <= 0) return null;
  const firstLength = Math.sqrt(firstX * firstX + firstY * firstY);
  const secondLength = Math.sqrt(secondX * secondX + secondY * secondY);
  const lengthProduct = firstLength * secondLength;
  if (dotProduct < MIN_SMOOTH_COSINE * lengthProduct) return null;

  const turn = (firstX * secondY - firstY * secondX) / lengthProduct;
  const isFirstBezier = flags[firstIndex] & CURVE_FLAG;
  if (isFirstBezier !== (flags[secondIndex] & CURVE_FLAG)) return null;
  return isFirstBezier || isArcVertex(firstLength, secondLength, Math.abs(turn))
    ? turn
    : null;
}

const isArcVertex = (firstLength, secondLength, turn) =>
  turn >= MIN_ARC_TURN_SINE &&
  firstLength <= MAX_CHORD_LENGTH_RATIO * secondLength &&
  secondLength <= MAX_CHORD_LENGTH_RATIO * firstLength &&
  (firstLength * turn) / 8 <= MAX_SAGITTA_PT;

function markVertex({ flags }, firstIndex, secondIndex) {
  flags[firstIndex] |= CURVE_FLAG | SMOOTH_END_FLAG;
  flags[secondIndex] |= CURVE_FLAG | SMOOTH_START_FLAG;
}

/** Marks the seam of a closed curve. */
function markClosingVertex(segments, startIndex, endIndex) {
  if (getSmoothTurn(segments, endIndex - 1, startIndex) !== null) {
    markVertex(segments, endIndex - 1, startIndex);
  }
}

/** Marks the joints of the tangent Bezier curves from `startIndex`, and returns the index after them. */
function markBezierChain(segments, startIndex) {
  const { flags, count } = segments;
  let endIndex = startIndex + 1;
  for (; endIndex < count; endIndex++) {
    if (flags[endIndex] & SMOOTH_START_FLAG) continue;
    if (getSmoothTurn(segments, endIndex - 1, endIndex) === null) break;
    markVertex(segments, endIndex - 1, endIndex);
  }
  markClosingVertex(segments, startIndex, endIndex);
  return endIndex;
}

/** Marks the longest smooth chain of lines from `startIndex` if it is an arc, and returns the index after it. */
function markLineChain(segments, startIndex) {
  let endIndex = startIndex + 1;
  let totalTurn = 0;
  let hasTurned = false;
  for (; endIndex < segments.count; endIndex++) {
    const turn = getSmoothTurn(segments, endIndex - 1, endIndex);
    if (turn === null) break;
    totalTurn += turn;
    hasTurned ||= Math.abs(totalTurn) >= MIN_TOTAL_TURN_RADIANS;
  }
  if (hasTurned && endIndex - startIndex >= MIN_ARC_CHORD_COUNT) {
    for (let index = startIndex + 1; index < endIndex; index++) {
      markVertex(segments, index - 1, index);
    }
    markClosingVertex(segments, startIndex, endIndex);
  }
  return endIndex;
}

/** Chains ignore path boundaries, since some plotters stroke each chord separately. */
export async function markCurves(segments, slicer) {
  for (let index = 0; index < segments.count;) {
    const batchEndIndex = Math.min(index + BATCH_SEGMENT_COUNT, segments.count);
    while (index < batchEndIndex) {
      index =
        segments.flags[index] & CURVE_FLAG
          ? markBezierChain(segments, index)
          : markLineChain(segments, index);
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
}
