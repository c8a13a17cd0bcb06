import { getDisplayAxes } from '../geometry/page-transform.js';
import {
  getDirection,
  getDotProduct,
  getNormal,
  offsetPoint,
  subtractPoints,
} from '../geometry/point.js';

function getAxis({ points, orientation, rotation }) {
  if (orientation === 'aligned') return getDirection(points[0], points[1]);
  const { right, up } = getDisplayAxes(rotation);
  return orientation === 'horizontal' ? right : up;
}

/**
 * Returns the unit vectors along (`axis`) and across (`normal`) a dimension, the signed distance
 * `span` from its start to its end along the axis, and the two ends of its dimension line.
 */
export function getDimensionLine(geometry) {
  const [start, end] = geometry.points;
  const axis = getAxis(geometry);
  const normal = getNormal(axis);
  const span = getDotProduct(subtractPoints(end, start), axis);
  const lineStart = offsetPoint(start, normal, geometry.offset);
  return {
    axis,
    normal,
    span,
    lineEnds: [lineStart, offsetPoint(lineStart, axis, span)],
  };
}

/** Returns the signed distance of `point` from the dimension's start, along its normal. */
export const getOffsetOfPoint = (geometry, point) =>
  getDotProduct(
    subtractPoints(point, geometry.points[0]),
    getNormal(getAxis(geometry)),
  );
