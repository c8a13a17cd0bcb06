import { searchGroups } from './segment-groups.js';
import { getSegmentPoints } from './segment-list.js';

/**
 * Returns a sheet's visible segments and text. `segmentArrays` holds the SEGMENT_ARRAYS.
 * `groupTrees` and `groupStartIndices` are the spatial index: see groupSegments.
 */
export function createLinework({
  segmentArrays,
  groupTrees,
  groupStartIndices,
  textRuns,
}) {
  const { coordinates, flags } = segmentArrays;

  /** Returns the indices of the segments whose bounding box touches `rect`, in no order. */
  function searchSegments(rect) {
    const [minX, minY, maxX, maxY] = rect;
    const indices = [];
    for (const groupIndex of searchGroups(groupTrees, rect)) {
      const endIndex = groupStartIndices[groupIndex + 1];
      for (
        let index = groupStartIndices[groupIndex];
        index < endIndex;
        index++
      ) {
        const offset = index * 4;
        const x1 = coordinates[offset];
        const x2 = coordinates[offset + 2];
        if ((x1 < minX && x2 < minX) || (x1 > maxX && x2 > maxX)) continue;
        const y1 = coordinates[offset + 1];
        const y2 = coordinates[offset + 3];
        if ((y1 < minY && y2 < minY) || (y1 > maxY && y2 > maxY)) continue;
        indices.push(index);
      }
    }
    return indices;
  }

  return {
    ...segmentArrays,
    segmentCount: flags.length,
    groupTrees,
    groupStartIndices,
    textRuns,
    searchSegments,
    getSegment: index => getSegmentPoints(segmentArrays, index),
  };
}
