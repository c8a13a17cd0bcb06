// A terminator is a shape placed on its witness line. Its `witnessLength` is the signed length of that
// line from the axis, or 0 if it has none.
import { COLLINEAR_TOLERANCE_PT } from './axis.js';
import { findTerminatorShapes, isSameStyle } from './terminator-shapes.js';

const MAX_WITNESS_SLOPE = 0.03;
const MIN_WITNESS_LENGTH_EM = 0.3;
const MAX_WITNESS_DISTANCE_EM = 0.08;
const MAX_HATCH_SPACING_EM = 1.5;

function findWitnessLines(segments, fontSize) {
  const witnessLines = [];
  for (const { along1, across1, along2, across2 } of segments) {
    const run = along2 - along1;
    const rise = across2 - across1;
    const isPerpendicular =
      Math.abs(rise) >= MIN_WITNESS_LENGTH_EM * fontSize &&
      Math.abs(run) <=
        MAX_WITNESS_SLOPE * Math.abs(rise) + COLLINEAR_TOLERANCE_PT / 2;
    if (!isPerpendicular) continue;
    witnessLines.push({
      along: along1 - (across1 * run) / rise,
      witnessLength: Math.abs(across1) > Math.abs(across2) ? across1 : across2,
    });
  }
  return witnessLines;
}

function snapToWitnessLine(shape, witnessLines, maxDistance) {
  const getShapeDistance = ({ along }) => Math.abs(along - shape.along);
  const nearLines = witnessLines
    .filter(line => getShapeDistance(line) <= maxDistance)
    .sort((a, b) => getShapeDistance(a) - getShapeDistance(b));
  // A witness line can be drawn in two parts that meet at the dimension line.
  const witnessLength = nearLines.reduce(
    (longest, line) =>
      Math.abs(line.witnessLength) > Math.abs(longest)
        ? line.witnessLength
        : longest,
    0,
  );
  return { ...shape, along: nearLines[0]?.along ?? shape.along, witnessLength };
}

/** Merges ordered terminators that coincide, such as two arrows of a chain or the two triangles of a heavy tick. */
function mergeCoincidentTerminators(terminators, maxDistance) {
  const merged = [];
  for (const terminator of terminators) {
    const last = merged.at(-1);
    if (!last || terminator.along - last.along > maxDistance) {
      merged.push({ ...terminator });
      continue;
    }
    if (last.arrowSign !== terminator.arrowSign) last.arrowSign = 0;
    if (last.witnessLength === 0)
      last.along = (last.along + terminator.along) / 2;
  }
  return merged;
}

function removeHatching(terminators, fontSize) {
  const areHatchLines = (a, b) =>
    a.witnessLength === 0 &&
    b?.witnessLength === 0 &&
    Math.abs(a.along - b.along) < MAX_HATCH_SPACING_EM * fontSize;
  return terminators.filter(
    (terminator, index) =>
      !areHatchLines(terminator, terminators[index - 1]) &&
      !areHatchLines(terminator, terminators[index + 1]),
  );
}

function groupByStyle(terminators) {
  const groups = [];
  for (const terminator of terminators) {
    const group = groups.find(([first]) => isSameStyle(first, terminator));
    if (group) group.push(terminator);
    else groups.push([terminator]);
  }
  return groups;
}

const pairNeighbors = terminators =>
  terminators
    .slice(1)
    .map((end, index) => ({ start: terminators[index], end }));

/**
 * Returns `{ start, end, isMixed }` for neighbouring terminators among the local `segments`.
 * Neighbours are taken within one style, so stray shapes on the line do not split a span.
 * A mixed pair, such as an arrow and a dot, needs both witness lines.
 */
export function findTerminatorPairs({ linework, axis, segments, fontSize }) {
  const shapes = findTerminatorShapes({ linework, axis, segments, fontSize });
  if (shapes.length < 2) return [];
  const witnessLines = findWitnessLines(segments, fontSize);
  const maxDistance = Math.max(
    MAX_WITNESS_DISTANCE_EM * fontSize,
    COLLINEAR_TOLERANCE_PT,
  );
  const terminators = shapes
    .map(shape => snapToWitnessLine(shape, witnessLines, maxDistance))
    .sort((a, b) => a.along - b.along);

  const uniformPairs = groupByStyle(terminators).flatMap(group =>
    pairNeighbors(
      removeHatching(mergeCoincidentTerminators(group, maxDistance), fontSize),
    ),
  );
  const witnessedTerminators = terminators.filter(
    ({ witnessLength }) => witnessLength !== 0,
  );
  const mixedPairs = pairNeighbors(
    mergeCoincidentTerminators(witnessedTerminators, maxDistance),
  )
    .filter(({ start, end }) => !isSameStyle(start, end))
    .map(pair => ({ ...pair, isMixed: true }));
  return [...uniformPairs, ...mixedPairs];
}
