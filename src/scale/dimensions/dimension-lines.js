// Finds the lines that a label could belong to, and the spans on them. Nothing here reads the label's value.
import {
  getDirection,
  getDistance,
  getDotProduct,
  getNormal,
} from '../../geometry/point.js';
import { expandRect, isPointInRect } from '../../geometry/rect.js';
import { CURVE_FLAG } from '../../linework/segment-flags.js';
import {
  COLLINEAR_TOLERANCE_PT,
  getDrawnIntervals,
  getLocalSegment,
  isCollinear,
  mergeIntervals,
  projectOntoAxis,
  searchAlongAxis,
} from './axis.js';
import { findTerminatorPairs } from './terminators.js';

const MIN_LINE_LENGTH_EM = 0.3;
const MAX_CLEARANCE_EM = 2.5;
const MAX_TEXT_GAP_EM = 1.5;
const MAX_LINE_BREAK_EM = 1;
const HALF_TEXT_HEIGHT_EM = 0.4;
const MAX_ANGLE_SINE = 0.03;
const MAX_LINE_COUNT = 8;
const MIN_DRAWN_SHARE = 0.7;
const STRIP_MARGIN_PT = 2 * COLLINEAR_TOLERANCE_PT;
const INITIAL_REACH_EM = 4;

/**
 * Describes `label` as seen from `axis`: its centre `along`, its `halfLength` along the axis, and
 * its `placement`. Returns null if no drafting style puts text there.
 */
function locateLabel(label, axis) {
  const { along, across } = projectOntoAxis(axis, label.center);
  const cosine = getDotProduct(axis.direction, label.direction);
  const sine = Math.abs(
    getDotProduct(getNormal(axis.direction), label.direction),
  );
  const [halfWidth, halfHeight] = [
    label.width / 2,
    HALF_TEXT_HEIGHT_EM * label.fontSize,
  ];
  const halfLength = halfWidth * Math.abs(cosine) + halfHeight * sine;
  const halfDepth = halfWidth * sine + halfHeight * Math.abs(cosine);
  const clearanceEm =
    Math.max(Math.abs(across) - halfDepth, 0) / label.fontSize;

  let placement;
  if (clearanceEm > MAX_CLEARANCE_EM) return null;
  if (Math.abs(across) < halfHeight) placement = 'gap';
  else if (sine < MAX_ANGLE_SINE)
    placement = across * cosine > 0 ? 'above' : 'below';
  else if (Math.abs(cosine) < MAX_ANGLE_SINE) placement = 'side';
  else return null;
  return { along, halfLength, placement, clearanceEm };
}

/** Returns the lines near `label`, nearest first, as `{ axis, length, along, halfLength, placement, clearanceEm }`. */
export function findNearbyLines(linework, label) {
  const rect = expandRect(label.bounds, MAX_CLEARANCE_EM * label.fontSize);
  const candidates = [];
  for (const index of linework.searchSegments(rect)) {
    if (linework.flags[index] & CURVE_FLAG) continue;
    const [start, end] = linework.getSegment(index);
    const length = getDistance(start, end);
    if (length < MIN_LINE_LENGTH_EM * label.fontSize) continue;
    // Some fonts are plotted as strokes under invisible text.
    if (
      isPointInRect(start, label.bounds) &&
      isPointInRect(end, label.bounds) &&
      length < label.fontSize
    )
      continue;
    const axis = { origin: start, direction: getDirection(start, end) };
    const location = locateLabel(label, axis);
    if (location) candidates.push({ index, length, axis, ...location });
  }
  // The longest of several collinear segments gives the most exact direction.
  const distinctCandidates = [];
  for (const candidate of candidates.sort((a, b) => b.length - a.length)) {
    const isRepeated = distinctCandidates.some(({ axis }) =>
      isCollinear(getLocalSegment(linework, axis, candidate.index)),
    );
    if (!isRepeated) distinctCandidates.push(candidate);
  }
  const getRank = ({ placement, clearanceEm }) =>
    clearanceEm + (placement === 'side' ? MAX_CLEARANCE_EM : 0);
  return distinctCandidates
    .sort((a, b) => getRank(a) - getRank(b))
    .slice(0, MAX_LINE_COUNT);
}

/** Follows the drawn line both ways from `textInterval`, across small breaks. Returns the local segments that touch it. */
function traceLine(linework, axis, textInterval, fontSize) {
  let extent = textInterval;
  for (let reach = INITIAL_REACH_EM * fontSize; ; reach *= 2) {
    const range = [extent[0] - reach, extent[1] + reach];
    const segments = searchAlongAxis(linework, axis, range, STRIP_MARGIN_PT);
    const intervals = [textInterval, ...getDrawnIntervals(segments)];
    extent = mergeIntervals(intervals, MAX_LINE_BREAK_EM * fontSize).find(
      interval => interval[1] >= textInterval[1],
    );
    if (extent[0] > range[0] && extent[1] < range[1]) return segments;
  }
}

function isSpan(start, end, drawnIntervals) {
  // Arrowheads outside the witness lines need no line between them.
  if (start.pointing > 0 && end.pointing < 0) return true;
  const drawnLength = drawnIntervals.reduce(
    (sum, [from, to]) =>
      sum + Math.max(Math.min(to, end.along) - Math.max(from, start.along), 0),
    0,
  );
  return (
    start.pointing * end.pointing <= 0 &&
    drawnLength >= MIN_DRAWN_SHARE * (end.along - start.along)
  );
}

/**
 * Returns the `spans` of a result of `findNearbyLines`, each a pair of adjacent terminators, and
 * whether the line `isBroken` where the label stands.
 */
export function findSpans(
  linework,
  { axis, along, halfLength, clearanceEm },
  fontSize,
) {
  const textReach = halfLength + MAX_TEXT_GAP_EM * fontSize;
  const textInterval = [along - textReach, along + textReach];
  const segments = traceLine(linework, axis, textInterval, fontSize);
  const pairs = findTerminatorPairs({ linework, axis, segments, fontSize });
  const intervals = getDrawnIntervals(segments);
  const isInterrupted =
    intervals.some(([from]) => from < along) &&
    intervals.some(([, to]) => to > along);
  const drawnIntervals = mergeIntervals(
    clearanceEm < HALF_TEXT_HEIGHT_EM && isInterrupted
      ? [textInterval, ...intervals]
      : intervals,
    0,
  );
  return {
    isBroken: !intervals.some(([from, to]) => from < along && along < to),
    spans: pairs.filter(({ start, end }) => isSpan(start, end, drawnIntervals)),
  };
}
