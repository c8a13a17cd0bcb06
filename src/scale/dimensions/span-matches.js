// Rates how well a label's position fits each nearby span. A lower cost is a better fit.
// Nothing here reads the label's value.
import { getNormal, offsetPoint } from '../../geometry/point.js';
import { getAxisPoint } from './axis.js';
import { findNearbyLines, PLACEMENT_COSTS } from './nearby-lines.js';
import { findSpans } from './spans.js';

/** Two matches whose costs differ by less are tied. */
export const MIN_COST_MARGIN = 0.05;

const POSITION_COSTS = { centered: 0, beside: 3, edge: 4.5, offCenter: 5 };
const MIXED_STYLE_COST = 1;
const MISSING_WITNESS_COST = 0.5;
const MAX_CENTER_OFFSET_EM = 0.6;
const MAX_BESIDE_DISTANCE_EM = 3.5;
const MAX_USUAL_CLEARANCE_EM = 1.2;
const TEXT_PADDING_EM = 1;

/** Returns where along the span the label stands and an `offset` from about 0 to 1, or null if it cannot belong to it. */
function locateOnSpan({ start, end }, { along, halfLength }, fontSize) {
  const halfSpan = (end.along - start.along) / 2;
  const distance = Math.abs(along - (start.along + halfSpan));
  if (distance <= Math.min(MAX_CENTER_OFFSET_EM * fontSize, halfSpan)) {
    return { position: 'centered', offset: distance / fontSize };
  }
  const isSpanShort = halfSpan < halfLength + TEXT_PADDING_EM * fontSize;
  const maxOverhang = halfLength + MAX_BESIDE_DISTANCE_EM * fontSize;
  if (isSpanShort && distance <= halfSpan + maxOverhang) {
    return { position: 'beside', offset: distance / maxOverhang };
  }
  const isBetweenDimensions = start.arrowSign > 0 || end.arrowSign < 0;
  return distance < halfSpan && !isBetweenDimensions
    ? { position: 'offCenter', offset: distance / halfSpan }
    : null;
}

function getSpanGeometry(axis, { start, end }) {
  const points = [
    getAxisPoint(axis, start.along),
    getAxisPoint(axis, end.along),
  ];
  const isSameSide = start.witnessLength * end.witnessLength > 0;
  const minWitnessLength = Math.min(
    Math.abs(start.witnessLength),
    Math.abs(end.witnessLength),
  );
  const witnessLength = isSameSide
    ? Math.sign(start.witnessLength) * minWitnessLength
    : 0;
  return {
    start: points[0],
    end: points[1],
    witnessPoints: points.map(point =>
      offsetPoint(point, getNormal(axis.direction), witnessLength),
    ),
  };
}

/** Site plans and part drawings write a length along the edge itself, with no terminators. */
function findEdgeMatches(label, line) {
  const edge = {
    start: { along: 0, witnessLength: 0 },
    end: { along: line.length, witnessLength: 0 },
  };
  const location = locateOnSpan(edge, line, label.fontSize);
  const isAlongEdge =
    location?.position === 'centered' &&
    line.clearanceEm <= MAX_USUAL_CLEARANCE_EM &&
    ['above', 'below'].includes(line.placement);
  if (!isAlongEdge) return [];
  const cost = POSITION_COSTS.edge + location.offset + line.clearanceEm;
  return [
    {
      label,
      cost,
      isCertain: false,
      hasTerminators: false,
      ...getSpanGeometry(line.axis, edge),
    },
  ];
}

function rateSpan(label, line, span, isBroken) {
  const location = locateOnSpan(span, line, label.fontSize);
  const isCentered = location?.position === 'centered';
  if (!location || (line.placement === 'side' && !isCentered)) return null;

  const ends = [span.start, span.end];
  const isInGap =
    isBroken &&
    ends.every(
      ({ along }) => Math.abs(along - line.along) > line.halfLength / 2,
    );
  const placement =
    line.placement === 'gap' && !isInGap ? 'through' : line.placement;
  const missingWitnessCount = ends.filter(
    ({ witnessLength }) => witnessLength === 0,
  ).length;
  return {
    cost:
      POSITION_COSTS[location.position] +
      PLACEMENT_COSTS[placement] +
      (span.isMixed ? MIXED_STYLE_COST : 0) +
      missingWitnessCount * MISSING_WITNESS_COST +
      location.offset +
      line.clearanceEm,
    isCertain:
      ['above', 'gap'].includes(placement) &&
      line.clearanceEm <= MAX_USUAL_CLEARANCE_EM &&
      !span.isMixed &&
      missingWitnessCount === 0 &&
      isCentered,
  };
}

function findLineMatches(linework, label, line) {
  const { spans, isBroken } = findSpans(linework, line, label.fontSize);
  return spans.flatMap(span => {
    const rating = rateSpan(label, line, span, isBroken);
    return rating
      ? {
          label,
          ...rating,
          hasTerminators: true,
          ...getSpanGeometry(line.axis, span),
        }
      : [];
  });
}

/**
 * Returns `{ label, cost, isCertain, hasTerminators, start, end, witnessPoints }` for each span that
 * `label` could name. A match is certain if the label stands where drafting convention puts it.
 */
export function findSpanMatches(linework, label) {
  const matches = [];
  for (const line of findNearbyLines(linework, label)) {
    // The lines come in order of minCost, so none of the rest can beat or tie such a match.
    const hasBetterMatch = matches.some(
      ({ isCertain, cost }) =>
        cost + (isCertain ? 0 : MIN_COST_MARGIN) < line.minCost,
    );
    if (hasBetterMatch) break;
    matches.push(
      ...findLineMatches(linework, label, line),
      ...findEdgeMatches(label, line),
    );
  }
  // A value among other words may be a leader note that only happens to be near.
  return label.hasDescription
    ? matches.filter(match => match.isCertain)
    : matches;
}
