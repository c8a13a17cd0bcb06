// Consecutive segments of a drawing usually lie close together. Indexing and clipping them in
// groups cuts that work several times.
import { createMalformedError } from '../pdf/pdf-errors.js';
import { createRectTree, searchRectTree } from './rect-tree.js';

const MAX_GROUP_SEGMENT_COUNT = 24;
const MAX_GAP_PT = 24;
// Building an R-tree cannot be interrupted, so a dense sheet gets several.
const TREE_GROUP_COUNT = 12_000;
const BATCH_GROUP_COUNT = 256;

/** Appends the group that starts at `startIndex`, and returns the index after its last segment. */
function appendGroup({ coordinates, count }, startIndex, groups) {
  const maxEndIndex = Math.min(startIndex + MAX_GROUP_SEGMENT_COUNT, count);
  let minX = coordinates[startIndex * 4];
  let minY = coordinates[startIndex * 4 + 1];
  let maxX = minX;
  let maxY = minY;
  let coordinateSum = 0;
  let index = startIndex;
  do {
    const offset = index * 4;
    const x1 = coordinates[offset];
    const y1 = coordinates[offset + 1];
    const x2 = coordinates[offset + 2];
    const y2 = coordinates[offset + 3];
    if (
      x1 < minX - MAX_GAP_PT ||
      x1 > maxX + MAX_GAP_PT ||
      y1 < minY - MAX_GAP_PT ||
      y1 > maxY + MAX_GAP_PT
    ) {
      break;
    }
    // Comparisons, because a call to Math.min costs several times as much in an interpreter.
    if (x1 < minX) minX = x1;
    else if (x1 > maxX) maxX = x1;
    if (x2 < minX) minX = x2;
    else if (x2 > maxX) maxX = x2;
    if (y1 < minY) minY = y1;
    else if (y1 > maxY) maxY = y1;
    if (y2 < minY) minY = y2;
    else if (y2 > maxY) maxY = y2;
    coordinateSum += x1 + y1 + x2 + y2;
  } while (++index < maxEndIndex);

  if (!Number.isFinite(coordinateSum)) {
    throw createMalformedError(
      `a coordinate near segment ${startIndex} is not finite`,
    );
  }
  groups.rects.push([minX, minY, maxX, maxY]);
  groups.startIndices.push(index);
  return index;
}

async function buildGroupTrees(rects, slicer) {
  const trees = [];
  for (let start = 0; start < rects.length; start += TREE_GROUP_COUNT) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    trees.push(createRectTree(rects.slice(start, start + TREE_GROUP_COUNT)));
  }
  return trees;
}

/** Returns the indices of the groups whose rectangle touches `rect`, in no order. */
export function searchGroups(trees, rect) {
  const groups = [];
  trees.forEach((tree, treeIndex) => {
    searchRectTree(tree, rect).forEach(id =>
      groups.push(treeIndex * TREE_GROUP_COUNT + id),
    );
  });
  return groups;
}

/** Resolves to { rects, startIndices, trees }. Group g holds the segments [startIndices[g], startIndices[g + 1]). */
export async function groupSegments(segments, slicer) {
  const groups = { rects: [], startIndices: [0] };
  for (let index = 0; index < segments.count;) {
    index = appendGroup(segments, index, groups);
    const isBatchEnd = groups.rects.length % BATCH_GROUP_COUNT === 0;
    if (isBatchEnd && slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { ...groups, trees: await buildGroupTrees(groups.rects, slicer) };
}
