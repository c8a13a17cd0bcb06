import { transformPoint } from '../../geometry/matrix.js';
import {
  areRectsDisjoint,
  getRectArea,
  getRectCenter,
  getRectCorners,
  getRectHeight,
  getRectIntersection,
  getRectWidth,
  isPointInRect,
  isRectInRect,
} from '../../geometry/rect.js';
import { FilledPath } from './filled-path.js';
import { assertLimit, createLimitedCounter } from '../limits.js';

export const INSIDE = 'inside';
export const OUTSIDE = 'outside';
export const CROSSING = 'crossing';

const MIN_SPLIT_AREA_PT2 = 100 * 100;
const MAX_SPLIT_DEPTH = 10;

/**
 * The immutable area of a clip or a mask: the intersection of `bounds` (null if empty) and `paths`.
 * Regions derived from one another share `countTests`, which bounds the work of testing against them.
 */
export class Region {
  constructor(
    bounds,
    paths = [],
    countTests = createLimitedCounter('visibilityTestCount'),
  ) {
    this.bounds = bounds;
    this.paths = paths;
    this.countTests = countTests;
  }

  intersectPath(rings, { isEvenOdd }) {
    const { countTests } = this;
    const path = new FilledPath({ rings, isEvenOdd, countTests });
    const hasArea =
      this.bounds &&
      path.edges.length > 0 &&
      path.bounds.every(Number.isFinite);
    const bounds = hasArea
      ? getRectIntersection(this.bounds, path.bounds)
      : null;
    const paths = path.isRect ? this.paths : [...this.paths, path];
    assertLimit('clipPathCount', paths.length);
    return new Region(bounds, paths, countTests);
  }

  intersectRect(rect, matrix) {
    const corners = getRectCorners(rect).map(corner =>
      transformPoint(matrix, corner),
    );
    return this.intersectPath([corners], { isEvenOdd: false });
  }

  containsPoint(point) {
    this.countTests(1);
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

  /** Returns rectangles that cover the region. For a thin or hollow one, they cover far less than `bounds`. */
  listCoveringRects(rect = this.bounds, depth = 0) {
    if (getRectArea(rect) < MIN_SPLIT_AREA_PT2 || depth === MAX_SPLIT_DEPTH)
      return [rect];
    const side = this.classifyRect(rect);
    if (side !== CROSSING) return side === INSIDE ? [rect] : [];
    const axis = getRectWidth(rect) >= getRectHeight(rect) ? 0 : 1;
    const halves = [[...rect], [...rect]];
    halves[0][axis + 2] = halves[1][axis] = getRectCenter(rect)[axis];
    return halves.flatMap(half => this.listCoveringRects(half, depth + 1));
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
