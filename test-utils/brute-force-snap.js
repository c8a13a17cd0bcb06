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
  FILLED_FLAG,
  SMOOTH_END_FLAG,
  SMOOTH_START_FLAG,
} from '../src/linework/segment-flags.js';

const TOUCH_TOLERANCE_PT = 0.1;
const FILL_PENALTY_PT = 3;
const EPSILON_PT = 1e-6;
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

function listIntersections(segments, tolerance) {
  const lines = segments.filter(
    ({ start, end }) => getDistance(start, end) > 0,
  );
  const fillPenalty = Math.min(FILL_PENALTY_PT, tolerance / 2);
  const intersections = [];
  lines.forEach((line, index) => {
    for (const other of lines.slice(0, index)) {
      const point = intersectSegments(line, other);
      const isFilled = (line.flags | other.flags) & FILLED_FLAG;
      if (point)
        intersections.push({ point, penalty: isFilled ? fillPenalty : 0 });
    }
  });
  return intersections;
}

/** Returns { kind, points } with all equally good intersections or endpoints, or null. */
function findVerticesByBruteForce(query) {
  const segments = listNearbySegments(query);
  const candidatesByKind = {
    intersection: listIntersections(segments, query.tolerance),
    endpoint: segments.flatMap(({ start, end, flags }) => [
      ...(flags & SMOOTH_START_FLAG ? [] : [{ point: start }]),
      ...(flags & SMOOTH_END_FLAG ? [] : [{ point: end }]),
    ]),
  };
  const getScore = ({ point, penalty = 0 }) =>
    getDistance(point, query.point) + penalty;
  for (const [kind, candidates] of Object.entries(candidatesByKind)) {
    const ranking = candidates
      .filter(({ point }) => getDistance(point, query.point) <= query.tolerance)
      .sort((a, b) => getScore(a) - getScore(b));
    const points = ranking
      .filter(
        candidate => getScore(candidate) < getScore(ranking[0]) + EPSILON_PT,
      )
      .map(candidate => candidate.point);
    if (points.length > 0) return { kind, points };
  }
  return null;
}

export function matchesBruteForce(query, snap) {
  const expected = findVerticesByBruteForce(query);
  if (!expected) return snap === null || snap.kind === 'perpendicular';
  return (
    snap?.kind === expected.kind &&
    expected.points.some(point => getDistance(point, snap.point) < EPSILON_PT)
  );
}
