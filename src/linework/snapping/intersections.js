import { toRadians } from '../../geometry/angle.js';
import { MAX_SMOOTH_TURN_RADIANS } from '../curve-detection.js';
import { CURVE_FLAG } from '../segment-flags.js';

/** Plotters round coordinates, so a line that was drawn up to another can stop this far short of it. */
export const TOUCH_TOLERANCE_PT = 0.1;

// The sine of the smallest angle at which two segments cross, by how many of them are chords.
// A chord's direction is off its curve's, so at a smaller angle the two may only be tangent.
const MIN_CROSSING_SINES = [
  toRadians(1),
  MAX_SMOOTH_TURN_RADIANS / 2,
  MAX_SMOOTH_TURN_RADIANS,
].map(Math.sin);

/** Returns the segment at `index` as a start, a unit direction and a length, with its distance from `point`. */
export function describeSegment(linework, index, point) {
  const { coordinates } = linework;
  const offset = index * 4;
  const x = coordinates[offset];
  const y = coordinates[offset + 1];
  const deltaX = coordinates[offset + 2] - x;
  const deltaY = coordinates[offset + 3] - y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const unitX = length && deltaX / length;
  const unitY = length && deltaY / length;
  let position = (point[0] - x) * unitX + (point[1] - y) * unitY;
  if (position < 0) position = 0;
  else if (position > length) position = length;
  const gapX = x + unitX * position - point[0];
  const gapY = y + unitY * position - point[1];
  const distance = Math.sqrt(gapX * gapX + gapY * gapY);
  const flags = linework.flags[index];
  const chordCount = flags & CURVE_FLAG ? 1 : 0;
  return { index, flags, x, y, unitX, unitY, length, distance, chordCount };
}

export const isOnSegment = (position, { length }) =>
  position >= -TOUCH_TOLERANCE_PT && position <= length + TOUCH_TOLERANCE_PT;

/** Returns the point at which two described segments cross or touch, or null. */
export function getIntersection(first, second) {
  const sine = first.unitX * second.unitY - first.unitY * second.unitX;
  const minSine = MIN_CROSSING_SINES[first.chordCount + second.chordCount];
  if (sine < minSine && sine > -minSine) return null;
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const position = (deltaX * second.unitY - deltaY * second.unitX) / sine;
  if (!isOnSegment(position, first)) return null;
  const secondPosition = (deltaX * first.unitY - deltaY * first.unitX) / sine;
  return isOnSegment(secondPosition, second)
    ? [first.x + first.unitX * position, first.y + first.unitY * position]
    : null;
}
