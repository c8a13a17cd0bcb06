import { getDistance, getMidpoint } from '../../geometry/point.js';
import { findDimensionTexts } from '../../units/dimension-text.js';
import { getTextBox } from '../text-lines.js';
import { COLLINEAR_TOLERANCE_PT } from './axis.js';
import { findSpanMatches } from './span-matches.js';

const MIN_COST_MARGIN = 0.05;

export const selectCertain = dimensions =>
  dimensions.filter(({ isCertain }) => isCertain);

function findLabels(line) {
  return findDimensionTexts(line.text).map(
    ({ startIndex, endIndex, ...value }) => ({
      ...value,
      ...getTextBox(line, startIndex, endIndex),
      text: line.text.slice(startIndex, endIndex),
    }),
  );
}

const isSameSpan = (a, b) =>
  Math.abs(a.paperPt - b.paperPt) <= COLLINEAR_TOLERANCE_PT &&
  getDistance(a.midpoint, b.midpoint) <= COLLINEAR_TOLERANCE_PT;

/** Gives each label at most one span and each span at most one label, best fit first. A tie gives the label none. */
async function assignSpans(matchesByLabel, slicer) {
  const assignedMatches = [];
  const settledLabels = new Set();
  const isFree = match =>
    !assignedMatches.some(other => isSameSpan(other, match));
  const matches = [...matchesByLabel.values()].flat();
  for (const match of matches.sort((a, b) => a.cost - b.cost)) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (settledLabels.has(match.label) || !isFree(match)) continue;
    settledLabels.add(match.label);
    const isTied = matchesByLabel
      .get(match.label)
      .some(
        rival =>
          rival.cost - match.cost < MIN_COST_MARGIN &&
          !isSameSpan(rival, match) &&
          isFree(rival),
      );
    if (!isTied) assignedMatches.push(match);
  }
  return new Map(
    assignedMatches.map(({ label, cost, ...span }) => [label, span]),
  );
}

/**
 * Returns every dimension-like label in `lines`. One whose span was found also has `start`, `end`,
 * `midpoint`, `paperPt`, `witnessPoints`, `isCertain` and `hasTerminators`.
 */
export async function findDimensions({ linework, lines, page, slicer }) {
  const matchesByLabel = new Map();
  for (const line of lines) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    for (const label of findLabels(line)) {
      const matches = findSpanMatches(linework, label).map(match => ({
        ...match,
        midpoint: getMidpoint(match.start, match.end),
        paperPt: getDistance(match.start, match.end) * page.userUnit,
      }));
      matchesByLabel.set(label, matches);
    }
  }
  const spansByLabel = await assignSpans(matchesByLabel, slicer);
  return [...matchesByLabel.keys()].map((label, index) => ({
    id: `dimension-${index}`,
    ...label,
    ...spansByLabel.get(label),
  }));
}
