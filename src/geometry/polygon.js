// A polygon is an array of points whose last point connects to its first.
import {
  getCrossProduct,
  getDistance,
  getDistanceToSegment,
  subtractPoints,
} from './point.js';
import { getBoundingRect, getRectCenter, getRectHeight } from './rect.js';

const CONTACT_TOLERANCE = 1e-6;
// Fractions of the height, from the middle outward, so that the most central of equal candidates wins.
const SCANLINE_OFFSETS = [0, 0.125, -0.125, 0.25, -0.25, 0.375, -0.375];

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

/** Returns the middle of each interior span of the horizontal line at `y`. */
const getSpanMidpoints = (points, y) =>
  getScanlineCrossings(points, y).flatMap((x, index, crossings) =>
    index % 2 === 0 ? [[(x + crossings[index + 1]) / 2, y]] : [],
  );

/** Returns a point for a label: inside the polygon, also a concave one, and far from its outline. */
export function getInteriorPoint(points) {
  const bounds = getBoundingRect(points);
  const center = getRectCenter(bounds);
  const edges = getPolygonEdges(points);
  let best = { point: center, clearance: 0 };
  for (const offset of SCANLINE_OFFSETS) {
    for (const point of getSpanMidpoints(
      points,
      center[1] + offset * getRectHeight(bounds),
    )) {
      const clearance = edges.reduce(
        (minimum, [start, end]) =>
          Math.min(minimum, getDistanceToSegment(point, start, end)),
        Infinity,
      );
      if (clearance > best.clearance + CONTACT_TOLERANCE)
        best = { point, clearance };
    }
  }
  return best.point;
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
