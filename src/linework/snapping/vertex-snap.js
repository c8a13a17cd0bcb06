import { getDistance } from '../../geometry/point.js';
import { expandRect } from '../../geometry/rect.js';
import { SMOOTH_END_FLAG, SMOOTH_START_FLAG } from '../segment-flags.js';
import {
  describeSegment,
  getIntersection,
  TOUCH_TOLERANCE_PT,
} from './intersections.js';

const INITIAL_RADIUS_PT = 2;
const RADIUS_GROWTH_FACTOR = 2;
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

/** An intersection is no nearer than either of its segments, which ends the search early. */
function findNearestIntersection(segments, point, radius) {
  const segmentCount = Math.min(segments.length, MAX_PAIRED_SEGMENT_COUNT);
  let nearestPoint = null;
  let maxDistance = radius;
  for (let index = 1; index < segmentCount; index++) {
    const segment = segments[index];
    if (segment.distance > maxDistance + TOUCH_TOLERANCE_PT) break;
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const intersection = getIntersection(segments[otherIndex], segment);
      if (intersection && getDistance(intersection, point) <= maxDistance) {
        nearestPoint = intersection;
        maxDistance = getDistance(intersection, point);
      }
    }
  }
  return nearestPoint;
}

/**
 * Returns the nearest `intersection` within `tolerance`. If that is null, `segments` holds all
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
    const intersection = findNearestIntersection(segments, point, stepRadius);
    if (intersection || isLastStep) return { intersection, segments };
  }
}

export function listEndpoints(linework, segments) {
  const endpoints = [];
  for (const { index } of segments) {
    const [start, end] = linework.getSegment(index);
    if (!(linework.flags[index] & SMOOTH_START_FLAG)) endpoints.push(start);
    if (!(linework.flags[index] & SMOOTH_END_FLAG)) endpoints.push(end);
  }
  return endpoints;
}
