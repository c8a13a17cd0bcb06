import { transformPoint } from '../geometry/matrix.js';
import {
  getRectCorners,
  getRectIntersection,
  isPointInRect,
} from '../geometry/rect.js';
import { FilledPath } from './filled-path.js';
import { assertLimit } from './limits.js';

export const INSIDE = 'inside';
export const OUTSIDE = 'outside';
export const CROSSING = 'crossing';

const areRectsDisjoint = (a, b) =>
  a[0] > b[2] || a[2] < b[0] || a[1] > b[3] || a[3] < b[1];

const isRectInRect = (inner, outer) =>
  inner[0] >= outer[0] &&
  inner[1] >= outer[1] &&
  inner[2] <= outer[2] &&
  inner[3] <= outer[3];

/** The immutable area of a clip or a mask: the intersection of `bounds` (null if empty) and `paths`. */
export class Region {
  constructor(bounds, paths = []) {
    this.bounds = bounds;
    this.paths = paths;
  }

  intersectPath(path) {
    const bounds = this.bounds && getRectIntersection(this.bounds, path.bounds);
    const paths = path.isRect ? this.paths : [...this.paths, path];
    assertLimit('clipPathCount', paths.length);
    return new Region(bounds, paths);
  }

  intersectRect(rect, matrix) {
    const corners = getRectCorners(rect).map(corner =>
      transformPoint(matrix, corner),
    );
    return this.intersectPath(new FilledPath([corners]));
  }

  containsPoint(point) {
    return (
      this.bounds !== null &&
      isPointInRect(point, this.bounds) &&
      this.paths.every(path => path.containsPoint(point))
    );
  }

  /** Returns INSIDE or OUTSIDE only if that holds for all of `rect`, and CROSSING when in doubt. */
  classifyRect(rect) {
    const { bounds, paths } = this;
    if (bounds === null || areRectsDisjoint(rect, bounds)) return OUTSIDE;
    let side = isRectInRect(rect, bounds) ? INSIDE : CROSSING;
    for (let index = 0; index < paths.length; index++) {
      if (paths[index].searchEdges(rect).length > 0) side = CROSSING;
      else if (!paths[index].containsPoint([rect[0], rect[1]])) return OUTSIDE;
    }
    return side;
  }

  /** Returns, ascending, the fractions of the way from `start` to `end` at which the segment may enter or leave. */
  findCrossings(start, end) {
    const { bounds } = this;
    const getBoundsFraction = (value, index) =>
      (value - start[index % 2]) / (end[index % 2] - start[index % 2]);
    return this.paths
      .flatMap(path => path.findCrossings(start, end))
      .concat(bounds.map(getBoundsFraction))
      .filter(fraction => fraction > 0 && fraction < 1)
      .sort((a, b) => a - b);
  }
}
