// Finds the lines that a label could belong to. Distances named *_EM are in the label's font size.
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  projectOntoAxis,
} from '../../geometry/point.js';
import { expandRect, isPointInRect } from '../../geometry/rect.js';
import { CURVE_FLAG } from '../../linework/segment-flags.js';
import { getLocalSegment, isCollinear } from './axis.js';

/** Where a label stands relative to its line, from the most to the least usual. 'through' is on an unbroken line. */
export const PLACEMENT_COSTS = {
  above: 0,
  gap: 0.3,
  below: 1.2,
  through: 2,
  side: 2.6,
};

const MIN_LINE_LENGTH_EM = 0.3;
const MAX_CLEARANCE_EM = 2.5;
const HALF_TEXT_HEIGHT_EM = 0.4;
const MAX_ANGLE_SINE = 0.03;
const MAX_LINE_COUNT = 20;
// Most bare numbers and worded values are no dimensions, so fewer lines are tried for them.
const MAX_LINE_COUNT_IF_UNLIKELY = 8;

function getPlacement({ along, across, cosine, sine }, length, halfHeight) {
  if (Math.abs(across) < halfHeight) {
    return along > 0 && along < length ? 'through' : 'gap';
  }
  if (sine < MAX_ANGLE_SINE) return across * cosine > 0 ? 'above' : 'below';
  return Math.abs(cosine) < MAX_ANGLE_SINE ? 'side' : null;
}

/** Describes `label` as seen from segment `index`. Returns null if no drafting style puts text there. */
function locateLabel(
  linework,
  index,
  { center, direction, width, fontSize, bounds },
) {
  const [start, end] = linework.getSegment(index);
  const length = getDistance(start, end);
  // Some fonts are plotted as strokes under invisible text.
  const isLetterStroke =
    length < fontSize &&
    isPointInRect(start, bounds) &&
    isPointInRect(end, bounds);
  if (length < MIN_LINE_LENGTH_EM * fontSize || isLetterStroke) return null;

  const axis = { origin: start, direction: getDirection(start, end) };
  const { along, across } = projectOntoAxis(axis, center);
  const cosine = getDotProduct(axis.direction, direction);
  const sine = Math.abs(getCrossProduct(axis.direction, direction));
  const halfHeight = HALF_TEXT_HEIGHT_EM * fontSize;
  const placement = getPlacement(
    { along, across, cosine, sine },
    length,
    halfHeight,
  );
  if (!placement) return null;

  const halfDepth = (width / 2) * sine + halfHeight * Math.abs(cosine);
  const clearanceEm = Math.max(Math.abs(across) - halfDepth, 0) / fontSize;
  return {
    index,
    axis,
    length,
    along,
    halfLength: (width / 2) * Math.abs(cosine) + halfHeight * sine,
    placement,
    clearanceEm,
    minCost: clearanceEm + PLACEMENT_COSTS[placement],
  };
}

/**
 * Returns the distinct lines near `label`, likeliest first. Each has its `axis` and the `length` of
 * its segment, the label's centre `along` it and `halfLength`, and the label's `placement`,
 * `clearanceEm` and resulting `minCost`.
 */
export function findNearbyLines(linework, label) {
  const candidates = linework
    .searchSegments(expandRect(label.bounds, MAX_CLEARANCE_EM * label.fontSize))
    .filter(index => !(linework.flags[index] & CURVE_FLAG))
    .map(index => locateLabel(linework, index, label))
    .filter(line => line?.clearanceEm <= MAX_CLEARANCE_EM)
    .sort((a, b) => a.minCost - b.minCost);
  const isUnlikely = label.bareNumber || label.hasDescription;
  const maxLineCount = isUnlikely ? MAX_LINE_COUNT_IF_UNLIKELY : MAX_LINE_COUNT;
  const lines = [];
  for (const candidate of candidates) {
    const lineIndex = lines.findIndex(({ axis }) =>
      isCollinear(getLocalSegment(linework, axis, candidate.index)),
    );
    if (lineIndex < 0) {
      if (lines.length === maxLineCount) break;
      lines.push(candidate);
    } else if (candidate.length > lines[lineIndex].length) {
      // The longest of several collinear segments gives the most exact direction.
      lines[lineIndex] = candidate;
    }
  }
  return lines;
}
