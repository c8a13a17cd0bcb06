// AutoCAD plots a solid fill as triangles. The edges between them do not show, yet they would
// cross other lines just beside the true face of a wall.
import { getCrossProduct, subtractPoints } from '../../geometry/point.js';
import { getSegmentPoints } from '../segment-list.js';

// An edge is [start, end]. With all triangles counterclockwise, a seam is an edge whose reverse exists too.
function orientTriangle(edges) {
  const [first, second] = edges.map(edge => subtractPoints(edge[1], edge[0]));
  return getCrossProduct(first, second) >= 0
    ? edges
    : edges.map(edge => [edge[1], edge[0]]);
}

function getEdgeKeys(edge) {
  const [start, end] = edge.map(String);
  return { key: `${start} ${end}`, reverseKey: `${end} ${start}` };
}

/** Returns, for each result of getEdgeKeys, whether its edge is a seam. */
function detectSeams(edgeKeys) {
  const keys = new Set(edgeKeys.map(({ key }) => key));
  return edgeKeys.map(({ reverseKey }) => keys.has(reverseKey));
}

/** Returns the edges that bound a nonzero fill of `polygons` (lists of edges), which for a triangulation are far fewer. */
export function getOutlineEdges(polygons) {
  if (polygons.some(edges => edges.length !== 3)) return polygons.flat();
  const edges = polygons.flatMap(orientTriangle);
  const isSeam = detectSeams(edges.map(getEdgeKeys));
  return isSeam.includes(true)
    ? edges.filter((_, index) => !isSeam[index])
    : polygons.flat();
}

function isTriangleStart({ pathIds }, index) {
  const pathId = pathIds[index];
  return (
    pathIds[index - 1] !== pathId &&
    pathIds[index + 2] === pathId &&
    pathIds[index + 3] !== pathId
  );
}

/** Resolves to the indices of the seams among the segments [startIndex, endIndex), which are fills of one colour. */
export async function findFillSeams(
  segments,
  { startIndex, endIndex },
  slicer,
) {
  const indices = [];
  const edgeKeys = [];
  for (let index = startIndex; index + 3 <= endIndex; index++) {
    if (!isTriangleStart(segments, index)) continue;
    const edgeIndices = [index, index + 1, index + 2];
    const edges = edgeIndices.map(edgeIndex =>
      getSegmentPoints(segments, edgeIndex),
    );
    indices.push(...edgeIndices);
    edgeKeys.push(...orientTriangle(edges).map(getEdgeKeys));
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  const isSeam = detectSeams(edgeKeys);
  return indices.filter((_, index) => isSeam[index]);
}
