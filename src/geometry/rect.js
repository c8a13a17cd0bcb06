// A rectangle is [minX, minY, maxX, maxY].
import { transformPoint } from './matrix.js';
import { getCrossProduct, subtractPoints } from './point.js';

export const UNIT_SQUARE = Object.freeze([0, 0, 1, 1]);

export const getRectWidth = rect => rect[2] - rect[0];

export const getRectHeight = rect => rect[3] - rect[1];

export const getRectArea = rect => getRectWidth(rect) * getRectHeight(rect);

export const getRectShortSide = rect =>
  Math.min(getRectWidth(rect), getRectHeight(rect));

export const getRectLongSide = rect =>
  Math.max(getRectWidth(rect), getRectHeight(rect));

export const getRectCenter = rect => [
  (rect[0] + rect[2]) / 2,
  (rect[1] + rect[3]) / 2,
];

/** Returns the corners counterclockwise in a y-up space, starting at [minX, minY]. */
export const getRectCorners = rect => [
  [rect[0], rect[1]],
  [rect[2], rect[1]],
  [rect[2], rect[3]],
  [rect[0], rect[3]],
];

export function getBoundingRect(points) {
  const rect = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    rect[0] = Math.min(rect[0], point[0]);
    rect[1] = Math.min(rect[1], point[1]);
    rect[2] = Math.max(rect[2], point[0]);
    rect[3] = Math.max(rect[3], point[1]);
  }
  return rect;
}

export const expandRect = (rect, margin) => [
  rect[0] - margin,
  rect[1] - margin,
  rect[2] + margin,
  rect[3] + margin,
];

export const getRectUnion = (a, b) => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

/** Returns null if `a` and `b` are disjoint. */
export function getRectIntersection(a, b) {
  const rect = [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ];
  return rect[0] <= rect[2] && rect[1] <= rect[3] ? rect : null;
}

export const isPointInRect = (point, rect) =>
  point[0] >= rect[0] &&
  point[0] <= rect[2] &&
  point[1] >= rect[1] &&
  point[1] <= rect[3];

export const areRectsDisjoint = (a, b) =>
  a[0] > b[2] || a[2] < b[0] || a[1] > b[3] || a[3] < b[1];

export function doesSegmentCrossRect(segment, rect) {
  if (areRectsDisjoint(getBoundingRect(segment), rect)) return false;
  const [start, end] = segment;
  const direction = subtractPoints(end, start);
  const sides = getRectCorners(rect).map(corner =>
    getCrossProduct(direction, subtractPoints(corner, start)),
  );
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

export const isRectInRect = (inner, outer) =>
  inner[0] >= outer[0] &&
  inner[1] >= outer[1] &&
  inner[2] <= outer[2] &&
  inner[3] <= outer[3];

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect(point, rect) {
  return Math.hypot(
    Math.max(rect[0] - point[0], 0, point[0] - rect[2]),
    Math.max(rect[1] - point[1], 0, point[1] - rect[3]),
  );
}

/** Returns the clear distance between two rectangles along `axis` (0 for x, 1 for y), or 0 if they overlap on it. */
export const getAxisGap = (a, b, axis) =>
  Math.max(a[axis] - b[axis + 2], b[axis] - a[axis + 2], 0);

/** Returns 0 if `a` and `b` touch or overlap. */
export const getRectGap = (a, b) =>
  Math.hypot(getAxisGap(a, b, 0), getAxisGap(a, b, 1));

/** Returns the bounding rectangle of the transformed corners. */
export function transformRect(matrix, rect) {
  return getBoundingRect(
    getRectCorners(rect).map(corner => transformPoint(matrix, corner)),
  );
}
