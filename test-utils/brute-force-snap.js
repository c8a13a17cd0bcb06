// The snapping rules of docs/linework.md, with no index, no early exit and no code shared with findSnap.
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDistanceToSegment,
  offsetPoint,
  subtractPoints,
} from '../src/geometry/point.js';
import {
  CURVE_FLAG,
  SMOOTH_END_FLAG,
  SMOOTH_START_FLAG,
} from '../src/linework/segment-flags.js';

const TOUCH_TOLERANCE_PT = 0.1;
const MIN_DEGREES_BY_CHORD_COUNT = [1, 16, 32];

function intersectSegments(a, b) {
  const sine = getCrossProduct(a.direction, b.direction);
  const minDegrees = MIN_DEGREES_BY_CHORD_COUNT[a.isChord + b.isChord];
  if (Math.abs(sine) < Math.sin((minDegrees * Math.PI) / 180)) return null;
  const distance =
    getCrossProduct(subtractPoints(b.start, a.start), b.direction) / sine;
  const point = offsetPoint(a.start, a.direction, distance);
  const isOnBoth = [a, b].every(
    ({ start, end }) =>
      getDistanceToSegment(point, start, end) <= TOUCH_TOLERANCE_PT,
  );
  return isOnBoth ? point : null;
}

function listNearbySegments({ linework, point, tolerance }) {
  const segments = [];
  for (let index = 0; index < linework.segmentCount; index++) {
    const [start, end] = linework.getSegment(index);
    if (
      getDistanceToSegment(point, start, end) <=
      tolerance + TOUCH_TOLERANCE_PT
    ) {
      const flags = linework.flags[index];
      const isChord = Boolean(flags & CURVE_FLAG);
      segments.push({
        start,
        end,
        flags,
        isChord,
        direction: getDirection(start, end),
      });
    }
  }
  return segments;
}

/** Returns { kind, distance } of the best intersection or endpoint, or null. */
function findVertexByBruteForce(query) {
  const segments = listNearbySegments(query);
  const lines = segments.filter(
    ({ start, end }) => getDistance(start, end) > 0,
  );
  const pointsByKind = {
    intersection: lines.flatMap((line, index) =>
      lines
        .slice(0, index)
        .map(other => intersectSegments(line, other))
        .filter(Boolean),
    ),
    endpoint: segments.flatMap(({ start, end, flags }) => [
      ...(flags & SMOOTH_START_FLAG ? [] : [start]),
      ...(flags & SMOOTH_END_FLAG ? [] : [end]),
    ]),
  };
  for (const [kind, points] of Object.entries(pointsByKind)) {
    const distance = points.reduce(
      (minimum, point) => Math.min(minimum, getDistance(point, query.point)),
      Infinity,
    );
    if (distance <= query.tolerance) return { kind, distance };
  }
  return null;
}

/** Returns whether `snap` is as near as the brute-force answer to `query`, and of the same kind. */
export function matchesBruteForce(query, snap) {
  const expected = findVertexByBruteForce(query);
  if (!expected) return snap === null || snap.kind === 'perpendicular';
  return (
    snap?.kind === expected.kind &&
    Math.abs(getDistance(snap.point, query.point) - expected.distance) < 1e-6
  );
}
