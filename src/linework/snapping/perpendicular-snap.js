// A "line" here is a described segment (see describeSegment) that is straight and has a length.
import { toRadians } from '../../geometry/angle.js';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  getNormal,
  offsetPoint,
  subtractPoints,
} from '../../geometry/point.js';
import {
  getIntersection,
  isOnSegment,
  TOUCH_TOLERANCE_PT,
} from './intersections.js';
import { findNearbySegments, findNearestPoint } from './vertex-snap.js';

// A shorter line is a tick, a letter or a hatch, and its rounded direction is no reference.
const MIN_REFERENCE_LENGTH_PT = 18;
const MIN_AXIS_SINE = Math.sin(toRadians(0.5));

const isLine = segment => segment.chordCount === 0 && segment.length > 0;

const getPosition = (point, origin, direction) =>
  getDotProduct(subtractPoints(point, origin), direction);

/** Returns the foot of the perpendicular from `point` on each of `lines` that reaches that far. */
function listPerpendicularFeet(point, lines) {
  return lines.flatMap(line => {
    const origin = [line.x, line.y];
    const direction = [line.unitX, line.unitY];
    const position = getPosition(point, origin, direction);
    return isOnSegment(position, line)
      ? [offsetPoint(origin, direction, position)]
      : [];
  });
}

/** Returns the sheet's axes, and the directions along and across each line through `anchor`. */
function listTrackingAxes(linework, anchor) {
  const axes = [
    [1, 0],
    [0, 1],
  ];
  for (const line of findNearbySegments(linework, anchor, TOUCH_TOLERANCE_PT)) {
    const direction = [line.unitX, line.unitY];
    const isNewAxis = axes.every(
      axis => Math.abs(getCrossProduct(axis, direction)) >= MIN_AXIS_SINE,
    );
    if (isNewAxis && isLine(line) && line.length >= MIN_REFERENCE_LENGTH_PT) {
      axes.push(direction, getNormal(direction));
    }
  }
  return axes;
}

/** Returns where the axis through `trackedPoint` crosses `segments`, within `tolerance` of that point. */
function listAxisCrossings({ trackedPoint, axis }, segments, tolerance) {
  const [x, y] = offsetPoint(trackedPoint, axis, -tolerance);
  const [unitX, unitY] = axis;
  const axisLine = { x, y, unitX, unitY, length: 2 * tolerance, chordCount: 0 };
  return segments
    .map(segment => getIntersection(axisLine, segment))
    .filter(Boolean);
}

/** In order of preference: the anchor's foot on a line, a tracking axis meeting linework, the bare axis. */
function findOrthogonalPoint({ linework, point, tolerance, anchor }, segments) {
  const findNearestCandidate = candidates =>
    findNearestPoint(
      candidates.filter(
        candidate => getDistance(candidate, anchor) > TOUCH_TOLERANCE_PT,
      ),
      point,
      tolerance,
    );
  const tracks = listTrackingAxes(linework, anchor).map(axis => ({
    axis,
    trackedPoint: offsetPoint(anchor, axis, getPosition(point, anchor, axis)),
  }));
  return (
    findNearestCandidate(
      listPerpendicularFeet(anchor, segments.filter(isLine)),
    ) ??
    findNearestCandidate(
      tracks.flatMap(track => listAxisCrossings(track, segments, tolerance)),
    ) ??
    findNearestCandidate(tracks.map(track => track.trackedPoint))
  );
}

/**
 * Returns a point that is square from `query.anchor`, with its guide. Failing that, returns the
 * pointer's own foot on a line, so that a measurement across two parallel lines starts exactly on one.
 */
export function findPerpendicular(query, segments) {
  const { point, tolerance, anchor } = query;
  const orthogonalPoint = anchor && findOrthogonalPoint(query, segments);
  if (orthogonalPoint) {
    return {
      kind: 'perpendicular',
      point: orthogonalPoint,
      guide: [anchor, orthogonalPoint],
    };
  }
  const foot = findNearestPoint(
    listPerpendicularFeet(point, segments.filter(isLine)),
    point,
    tolerance,
  );
  return foot && { kind: 'perpendicular', point: foot };
}
