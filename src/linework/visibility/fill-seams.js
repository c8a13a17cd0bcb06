// AutoCAD plots a solid fill as triangles. The edges between them do not show, yet they would
// cross other lines just beside the true face of a wall.
import { getCrossProduct, subtractPoints } from '../../geometry/point.js';
import { getSegmentPoints } from '../segment-list.js';

function isTriangleStart({ pathIds }, index) {
  const pathId = pathIds[index];
  return (
    pathIds[index - 1] !== pathId &&
    pathIds[index + 2] === pathId &&
    pathIds[index + 3] !== pathId
  );
}

/** Returns the triangle's edges as [start, end], each directed counterclockwise. */
function listDirectedEdges(segments, startIndex) {
  const edges = [0, 1, 2].map(offset =>
    getSegmentPoints(segments, startIndex + offset),
  );
  const [first, second] = edges.map(edge => subtractPoints(edge[1], edge[0]));
  return getCrossProduct(first, second) >= 0
    ? edges
    : edges.map(edge => edge.reverse());
}

/** Resolves to the indices of the edges with a triangle on both sides, within a range of fills of one colour. */
export async function findFillSeams(
  segments,
  { startIndex, endIndex },
  slicer,
) {
  const edgeKeys = new Set();
  const candidates = [];
  for (let index = startIndex; index + 3 <= endIndex; index++) {
    if (!isTriangleStart(segments, index)) continue;
    listDirectedEdges(segments, index).forEach((edge, offset) => {
      const [start, end] = edge.map(String);
      edgeKeys.add(`${start} ${end}`);
      candidates.push({ index: index + offset, reverseKey: `${end} ${start}` });
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return candidates
    .filter(candidate => edgeKeys.has(candidate.reverseKey))
    .map(candidate => candidate.index);
}
