// Consecutive segments of a drawing usually lie close together. Indexing and clipping them in
// groups cuts that work several times, and keeps the R-tree's one uninterruptible step short.
import Flatbush from 'flatbush';
import { createMalformedError } from '../pdf/pdf-errors.js';
import { forEachInSlices } from './slices.js';

const MAX_GROUP_SEGMENT_COUNT = 24;
const MAX_GAP_PT = 24;
const TREE_NODE_SIZE = 8;
const BATCH_GROUP_COUNT = 256;

/** Appends the group that starts at `startIndex`, and returns the index after its last segment. */
function appendGroup({ coordinates, count }, startIndex, groups) {
  const maxEndIndex = Math.min(startIndex + MAX_GROUP_SEGMENT_COUNT, count);
  let minX = coordinates[startIndex * 4];
  let minY = coordinates[startIndex * 4 + 1];
  let maxX = minX;
  let maxY = minY;
  let checksum = 0;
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
    checksum += x1 + y1 + x2 + y2;
  } while (++index < maxEndIndex);

  if (!Number.isFinite(checksum)) {
    throw createMalformedError(
      `a coordinate near segment ${startIndex} is not finite`,
    );
  }
  groups.rects.push([minX, minY, maxX, maxY]);
  groups.startIndices.push(index);
  return index;
}

async function buildGroupTree(rects, slicer) {
  if (rects.length === 0) return null;
  const tree = new Flatbush(rects.length, TREE_NODE_SIZE, Float32Array);
  await forEachInSlices(rects, slicer, rect =>
    tree.add(rect[0], rect[1], rect[2], rect[3]),
  );
  await slicer.yieldToEventLoop();
  tree.finish();
  return tree;
}

/**
 * Resolves to { rects, startIndices, tree }. Group g, item g of the R-tree, holds the segments
 * [startIndices[g], startIndices[g + 1]).
 */
export async function groupSegments(segments, slicer) {
  const groups = { rects: [], startIndices: [0] };
  for (let index = 0; index < segments.count;) {
    index = appendGroup(segments, index, groups);
    const isBatchEnd = groups.rects.length % BATCH_GROUP_COUNT === 0;
    if (isBatchEnd && slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { ...groups, tree: await buildGroupTree(groups.rects, slicer) };
}
