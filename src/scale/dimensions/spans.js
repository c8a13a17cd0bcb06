import {
  COLLINEAR_TOLERANCE_PT,
  getDrawnIntervals,
  mergeIntervals,
  searchAlongAxis,
} from './axis.js';
import { findTerminatorPairs } from './terminators.js';

const MAX_TEXT_GAP_EM = 1.5;
const MAX_GAP_CLEARANCE_EM = 0.4;
const MAX_LINE_BREAK_EM = 1;
const INITIAL_SEARCH_MARGIN_EM = 4;
const MIN_SPAN_PT = 0.75;
const MIN_DRAWN_FRACTION = 0.7;
const STRIP_MARGIN_PT = 2 * COLLINEAR_TOLERANCE_PT;

/** Follows `line` both ways, across the label and small breaks, until it ends or two terminators with witness lines enclose the label. */
function traceLine(linework, { axis, length, along }, textInterval, fontSize) {
  const enclosesLabel = ({ start, end, isMixed }) =>
    !isMixed &&
    start.witnessLength * end.witnessLength !== 0 &&
    start.along < along &&
    along < end.along;
  const maxBreak = MAX_LINE_BREAK_EM * fontSize;
  let extent = [
    Math.min(textInterval[0], 0),
    Math.max(textInterval[1], length),
  ];
  for (
    let searchMargin = INITIAL_SEARCH_MARGIN_EM * fontSize;
    ;
    searchMargin *= 2
  ) {
    const range = [extent[0] - searchMargin, extent[1] + searchMargin];
    const segments = searchAlongAxis(linework, axis, range, STRIP_MARGIN_PT);
    const pairs = findTerminatorPairs({ linework, axis, segments, fontSize });
    const intervals = getDrawnIntervals(segments);
    extent = mergeIntervals([extent, ...intervals], maxBreak).find(
      interval => interval[1] >= along,
    );
    const continuesBeyondRange =
      extent[0] - maxBreak < range[0] || extent[1] + maxBreak > range[1];
    if (!continuesBeyondRange || pairs.some(enclosesLabel))
      return { pairs, intervals };
  }
}

// A dimension line often stops at the base of its arrowhead.
const getArrowLength = ({ kind, size }) => (kind === 'arrow' ? size : 0);

function isSpan({ start, end }, drawnIntervals) {
  if (end.along - start.along < MIN_SPAN_PT) return false;
  // Arrowheads outside the witness lines need no line between them.
  if (start.arrowSign > 0 && end.arrowSign < 0) return true;
  if (start.arrowSign * end.arrowSign > 0) return false;
  const drawnLength = drawnIntervals.reduce(
    (sum, interval) =>
      sum +
      Math.max(
        Math.min(interval[1], end.along) - Math.max(interval[0], start.along),
        0,
      ),
    getArrowLength(start) + getArrowLength(end),
  );
  return drawnLength >= MIN_DRAWN_FRACTION * (end.along - start.along);
}

/**
 * Returns the `spans` on a result of `findNearbyLines`, each a pair of terminators joined by the
 * line, and whether the line `isBroken` where the label stands.
 */
export function findSpans(linework, line, fontSize) {
  const { along, halfLength, clearanceEm } = line;
  const textRadius = halfLength + MAX_TEXT_GAP_EM * fontSize;
  const textInterval = [along - textRadius, along + textRadius];
  const { pairs, intervals } = traceLine(
    linework,
    line,
    textInterval,
    fontSize,
  );
  const mayBeInGap =
    clearanceEm < MAX_GAP_CLEARANCE_EM &&
    intervals.some(([from]) => from < along) &&
    intervals.some(([, to]) => to > along);
  const drawnIntervals = mergeIntervals(
    mayBeInGap ? [textInterval, ...intervals] : intervals,
    0,
  );
  return {
    isBroken: !intervals.some(([from, to]) => from < along && along < to),
    spans: pairs.filter(pair => isSpan(pair, drawnIntervals)),
  };
}
