// A point or vector is [x, y].
import { clampNumber } from '../core/clamp.js';

export const addPoints = (a, b) => [a[0] + b[0], a[1] + b[1]];

export const subtractPoints = (a, b) => [a[0] - b[0], a[1] - b[1]];

export const scaleVector = (vector, factor) => [
  vector[0] * factor,
  vector[1] * factor,
];

export const getDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1];

export const getCrossProduct = (a, b) => a[0] * b[1] - a[1] * b[0];

export const getDistance = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const getMidpoint = (a, b) => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** Returns `vector` rotated 90 degrees counterclockwise in a y-up space. */
export const getNormal = vector => [-vector[1], vector[0]];

/** Returns `point` moved by `distance` along the unit vector `direction`. */
export const offsetPoint = (point, direction, distance) => [
  point[0] + direction[0] * distance,
  point[1] + direction[1] * distance,
];

/** `angle` is in radians, counterclockwise from the x axis in a y-up space. */
export const getPointOnCircle = (center, radius, angle) => [
  center[0] + radius * Math.cos(angle),
  center[1] + radius * Math.sin(angle),
];

/** Returns the unit vector from `start` to `end`, or [1, 0] if they coincide. */
export function getDirection(start, end) {
  const distance = getDistance(start, end);
  return distance === 0
    ? [1, 0]
    : [(end[0] - start[0]) / distance, (end[1] - start[1]) / distance];
}

/** Returns the signed distances of `point` from `origin`, `along` the unit vector `direction` and `across` it. */
export function projectOntoAxis({ origin, direction }, point) {
  const vector = subtractPoints(point, origin);
  return {
    along: getDotProduct(direction, vector),
    across: getCrossProduct(direction, vector),
  };
}

function getClosestPointOnSegment(point, start, end) {
  const direction = getDirection(start, end);
  const projection = getDotProduct(subtractPoints(point, start), direction);
  return offsetPoint(
    start,
    direction,
    clampNumber(projection, 0, getDistance(start, end)),
  );
}

export function getDistanceToSegment(point, start, end) {
  return getDistance(point, getClosestPointOnSegment(point, start, end));
}
