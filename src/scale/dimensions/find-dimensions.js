import { getDistance, getMidpoint } from '../../geometry/point.js';
import { expandRect } from '../../geometry/rect.js';
import { createRectTree, searchRectTree } from '../../linework/rect-tree.js';
import { COLLINEAR_TOLERANCE_PT } from './axis.js';
import { findLabels } from './labels.js';
import { findSpanMatches, MIN_COST_MARGIN } from './span-matches.js';

export const selectCertainDimensions = dimensions =>
  dimensions.filter(({ isCertain }) => isCertain);

const isSameSpan = (a, b) =>
  Math.abs(a.paperPt - b.paperPt) <= COLLINEAR_TOLERANCE_PT &&
  getDistance(a.midpoint, b.midpoint) <= COLLINEAR_TOLERANCE_PT;

/** Gives each label at most one span and each span at most one label, best fit first. A tie gives the label none. */
async function assignSpans(matchesByLabel, slicer) {
  const matches = [...matchesByLabel.values()]
    .flat()
    .sort((a, b) => a.cost - b.cost);
  const getSearchRect = ({ midpoint }) =>
    expandRect([...midpoint, ...midpoint], COLLINEAR_TOLERANCE_PT);
  const matchTree = createRectTree(matches.map(getSearchRect));
  const assignedMatches = new Set();
  const decidedLabels = new Set();
  const isSpanUnassigned = match =>
    !searchRectTree(matchTree, getSearchRect(match)).some(
      index =>
        assignedMatches.has(matches[index]) &&
        isSameSpan(matches[index], match),
    );
  for (const match of matches) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (decidedLabels.has(match.label) || !isSpanUnassigned(match)) continue;
    decidedLabels.add(match.label);
    const isTied = matchesByLabel
      .get(match.label)
      .some(
        otherMatch =>
          otherMatch.cost - match.cost < MIN_COST_MARGIN &&
          !isSameSpan(otherMatch, match) &&
          isSpanUnassigned(otherMatch),
      );
    if (!isTied) assignedMatches.add(match);
  }
  return new Map(
    [...assignedMatches].map(({ label, cost, ...span }) => [label, span]),
  );
}

/**
 * Returns every dimension-like label in `lines`. One whose span was found also has `start`, `end`,
 * `midpoint`, `paperPt`, `witnessPoints`, `isCertain` and `hasTerminators`.
 */
export async function findDimensions({ linework, lines, page, slicer }) {
  const matchesByLabel = new Map();
  for (const label of await findLabels(lines, slicer)) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const matches = findSpanMatches(linework, label).map(match => ({
      ...match,
      midpoint: getMidpoint(match.start, match.end),
      paperPt: getDistance(match.start, match.end) * page.userUnit,
    }));
    matchesByLabel.set(label, matches);
  }
  const spansByLabel = await assignSpans(matchesByLabel, slicer);
  return [...matchesByLabel.keys()].map((label, index) => ({
    id: `dimension-${index}`,
    ...label,
    ...spansByLabel.get(label),
  }));
}
