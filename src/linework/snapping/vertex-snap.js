import { getDistance } from '../../geometry/point.js';
import { expandRect } from '../../geometry/rect.js';
import {
  FILLED_FLAG,
  SMOOTH_END_FLAG,
  SMOOTH_START_FLAG,
} from '../segment-flags.js';
import {
  describeSegment,
  getIntersection,
  TOUCH_TOLERANCE_PT,
} from './intersections.js';

const INITIAL_RADIUS_PT = 2;
const RADIUS_GROWTH_FACTOR = 1.5;
// An intersection's score is its distance, plus this if it lies on the outline of a fill. A filled
// tick or dot crosses the dimension line on both sides of the true point, and would always be nearer.
const FILL_PENALTY_PT = 3;
// Bounds the quadratic pair search where very many segments never meet, as in a fine hatch.
const MAX_PAIRED_SEGMENT_COUNT = 1000;

/** Returns the described segments within `radius` of `point`, nearest first. */
export function findNearbySegments(linework, point, radius) {
  if (!linework) return [];
  return linework
    .searchSegments(expandRect([...point, ...point], radius))
    .map(index => describeSegment(linework, index, point))
    .filter(segment => segment.distance <= radius)
    .sort((a, b) => a.distance - b.distance);
}

/** Returns the nearest of `candidates` within `tolerance` of `point`, or null. */
export function findNearestPoint(candidates, point, tolerance) {
  let nearestPoint = null;
  let maxDistance = tolerance;
  for (const candidate of candidates) {
    const distance = getDistance(candidate, point);
    if (distance <= maxDistance) {
      nearestPoint = candidate;
      maxDistance = distance;
    }
  }
  return nearestPoint;
}

/**
 * Returns the intersection within `tolerance` that has the lowest score, if that is at most
 * `maxScore`. No score is below the distance of either segment, which ends the search early.
 */
function findBestIntersection(segments, { point, tolerance, maxScore }) {
  const fillPenalty = Math.min(FILL_PENALTY_PT, tolerance / 2);
  const segmentCount = Math.min(segments.length, MAX_PAIRED_SEGMENT_COUNT);
  let bestPoint = null;
  let bestScore = maxScore;
  for (let index = 1; index < segmentCount; index++) {
    const segment = segments[index];
    if (segment.distance > bestScore + TOUCH_TOLERANCE_PT) break;
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = segments[otherIndex];
      const intersection = getIntersection(other, segment);
      if (!intersection) continue;
      const distance = getDistance(intersection, point);
      const isFilled = (segment.flags | other.flags) & FILLED_FLAG;
      const score = isFilled ? distance + fillPenalty : distance;
      if (distance <= tolerance && score <= bestScore) {
        bestPoint = intersection;
        bestScore = score;
      }
    }
  }
  return bestPoint;
}

/**
 * Returns the best `intersection` within `tolerance`. If that is null, `segments` holds all
 * segments within `tolerance`. The search widens step by step, so dense linework, which has an
 * intersection close by, costs little more than sparse linework.
 */
export function findIntersection(linework, point, tolerance) {
  for (let radius = INITIAL_RADIUS_PT; ; radius *= RADIUS_GROWTH_FACTOR) {
    const isLastStep = !(radius < tolerance);
    const stepRadius = isLastStep ? tolerance : radius;
    const segments = findNearbySegments(
      linework,
      point,
      stepRadius + TOUCH_TOLERANCE_PT,
    );
    const intersection = findBestIntersection(segments, {
      point,
      tolerance,
      maxScore: isLastStep ? Infinity : radius,
    });
    if (intersection || isLastStep) return { intersection, segments };
  }
}

export function listEndpoints(linework, segments) {
  const endpoints = [];
  for (const { index, flags } of segments) {
    const [start, end] = linework.getSegment(index);
    if (!(flags & SMOOTH_START_FLAG)) endpoints.push(start);
    if (!(flags & SMOOTH_END_FLAG)) endpoints.push(end);
  }
  return endpoints;
}
