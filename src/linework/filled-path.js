import { getCrossProduct, subtractPoints } from '../geometry/point.js';
import { getBoundingRect, getRectCorners } from '../geometry/rect.js';
import { createRectTree, searchRectTree } from './rect-tree.js';

function isAxisAlignedRect(ring, bounds) {
  const isAxisAligned = ring.every((point, index) => {
    const next = ring[(index + 1) % ring.length];
    return point[0] === next[0] || point[1] === next[1];
  });
  const hasCorner = corner =>
    ring.some(point => point[0] === corner[0] && point[1] === corner[1]);
  // A fifth vertex repeats the first.
  return (
    ring.length <= 5 && isAxisAligned && getRectCorners(bounds).every(hasCorner)
  );
}

/** The area that a path fills or clips to. `rings` holds the vertices of each subpath, implicitly closed. */
export class FilledPath {
  constructor(rings, { isEvenOdd = false } = {}) {
    this.rings = rings;
    this.isEvenOdd = isEvenOdd;
    this.bounds = getBoundingRect(rings.flat());
    this.isRect =
      rings.length === 1 && isAxisAlignedRect(rings[0], this.bounds);
    this.edges = null;
    this.edgeTree = null;
  }

  /** Returns the edges ([start, end]) whose bounding box touches `rect`. Most paths never need their index. */
  searchEdges(rect) {
    this.edges ??= this.rings.flatMap(ring =>
      ring.map((point, index) => [point, ring[(index + 1) % ring.length]]),
    );
    this.edgeTree ??= createRectTree(this.edges.map(getBoundingRect));
    return searchRectTree(this.edgeTree, rect).map(index => this.edges[index]);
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
