// A polygon is an array of points whose last point connects to its first.
import {
  getCrossProduct,
  getDistance,
  getDistanceToSegment,
  subtractPoints,
} from './point.js';
import { getBoundingRect, getRectCenter } from './rect.js';

const CONTACT_TOLERANCE = 1e-6;

/** Returns the [start, end] pairs of the open path through `points`. */
export const getPolylineEdges = points =>
  points.slice(1).map((end, index) => [points[index], end]);

export const getPolygonEdges = points =>
  points.map((start, index) => [start, points[(index + 1) % points.length]]);

export const getPolylineLength = points =>
  getPolylineEdges(points).reduce(
    (sum, [start, end]) => sum + getDistance(start, end),
    0,
  );

/** The shoelace formula. Positive for counterclockwise points in a y-up space. */
export const getSignedArea = points =>
  getPolygonEdges(points).reduce(
    (sum, [start, end]) => sum + getCrossProduct(start, end),
    0,
  ) / 2;

export const getPolygonArea = points => Math.abs(getSignedArea(points));

/** Removes each vertex that coincides with its successor. */
export const removeRepeatedVertices = points =>
  getPolygonEdges(points)
    .filter(([start, end]) => getDistance(start, end) > CONTACT_TOLERANCE)
    .map(([start]) => start);

/** Returns the ascending x coordinates at which the outline crosses the horizontal line at `y`. */
function getScanlineCrossings(points, y) {
  return getPolygonEdges(points)
    .filter(([start, end]) => start[1] > y !== end[1] > y)
    .map(([[x1, y1], [x2, y2]]) => x1 + ((y - y1) * (x2 - x1)) / (y2 - y1))
    .sort((a, b) => a - b);
}

export const isPointInPolygon = ([x, y], points) =>
  getScanlineCrossings(points, y).filter(crossingX => crossingX > x).length %
    2 ===
  1;

/** Returns the middle of the widest interior span at half height, which lies inside a concave polygon too. */
export function getInteriorPoint(points) {
  let interiorPoint = getRectCenter(getBoundingRect(points));
  const y = interiorPoint[1];
  const crossings = getScanlineCrossings(points, y);
  let maxWidth = 0;
  for (let index = 0; index < crossings.length; index += 2) {
    const width = crossings[index + 1] - crossings[index];
    if (width > maxWidth) {
      maxWidth = width;
      interiorPoint = [crossings[index] + width / 2, y];
    }
  }
  return interiorPoint;
}

function isSeparatedByLine([start, end], [first, second]) {
  const direction = subtractPoints(end, start);
  const getSide = point =>
    getCrossProduct(direction, subtractPoints(point, start));
  return getSide(first) * getSide(second) < -CONTACT_TOLERANCE;
}

const hasEndpointOnEdge = (edge, [start, end]) =>
  edge.some(
    point => getDistanceToSegment(point, start, end) < CONTACT_TOLERANCE,
  );

const areEdgesInContact = (a, b) =>
  (isSeparatedByLine(a, b) && isSeparatedByLine(b, a)) ||
  hasEndpointOnEdge(a, b) ||
  hasEndpointOnEdge(b, a);

/** Touching counts as intersecting, because a snapped outline can cross itself exactly at a vertex. */
export function isSelfIntersecting(points) {
  const edges = getPolygonEdges(removeRepeatedVertices(points));
  return edges.some((edge, index) => {
    const nonAdjacentEdges = edges.slice(
      index + 2,
      index === 0 ? -1 : undefined,
    );
    return nonAdjacentEdges.some(other => areEdgesInContact(edge, other));
  });
}
