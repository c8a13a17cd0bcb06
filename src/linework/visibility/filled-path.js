import { getCrossProduct, subtractPoints } from '../../geometry/point.js';
import { getPolygonEdges } from '../../geometry/polygon.js';
import { getBoundingRect, getRectCorners } from '../../geometry/rect.js';
import { createRectTree, searchRectTree } from '../rect-tree.js';
import { getOutlineEdges } from './fill-seams.js';

const isSamePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

function listEdges(ring) {
  return getPolygonEdges(ring).filter(edge => !isSamePoint(edge[0], edge[1]));
}

function isAxisAlignedRect(edges, bounds) {
  return (
    edges.length === 4 &&
    edges.every(
      edge => edge[0][0] === edge[1][0] || edge[0][1] === edge[1][1],
    ) &&
    getRectCorners(bounds).every(corner =>
      edges.some(edge => isSamePoint(edge[0], corner)),
    )
  );
}

/** The area that a path fills or clips to. `rings` holds the vertices of each subpath, implicitly closed. */
export class FilledPath {
  constructor({ rings, isEvenOdd, countTests }) {
    this.countTests = countTests;
    const polygons = rings.map(listEdges).filter(edges => edges.length >= 3);
    this.edges = isEvenOdd ? polygons.flat() : getOutlineEdges(polygons);
    this.isEvenOdd = isEvenOdd;
    this.bounds = getBoundingRect(rings.flat());
    this.isRect =
      rings.length === 1 && isAxisAlignedRect(this.edges, this.bounds);
    this.edgeTree = null;
  }

  /** Returns the edges ([start, end]) whose bounding box touches `rect`. Most paths never need their index. */
  searchEdges(rect) {
    this.edgeTree ??= createRectTree(this.edges.map(getBoundingRect));
    const indices = searchRectTree(this.edgeTree, rect);
    this.countTests(1 + indices.length);
    return indices.map(index => this.edges[index]);
  }

  containsPoint(point) {
    const y = point[1];
    let winding = 0;
    for (const edge of this.searchEdges([point[0], y, Infinity, y])) {
      const start = edge[0];
      const end = edge[1];
      if (start[1] <= y === end[1] <= y) continue;
      const slope = (end[0] - start[0]) / (end[1] - start[1]);
      if (start[0] + (y - start[1]) * slope > point[0]) {
        winding += end[1] > start[1] ? 1 : -1;
      }
    }
    return (this.isEvenOdd ? winding % 2 : winding) !== 0;
  }

  /** Returns the fractions of the way from `start` to `end` at which the line through them meets an edge. */
  findCrossings(start, end) {
    const direction = subtractPoints(end, start);
    const fractions = [];
    for (const edge of this.searchEdges(getBoundingRect([start, end]))) {
      const first = subtractPoints(edge[0], start);
      const second = subtractPoints(edge[1], start);
      const firstSide = getCrossProduct(direction, first);
      const secondSide = getCrossProduct(direction, second);
      if (firstSide * secondSide > 0) continue;
      fractions.push(getCrossProduct(first, second) / (secondSide - firstSide));
    }
    return fractions;
  }
}
