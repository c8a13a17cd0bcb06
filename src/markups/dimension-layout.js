import { getDisplayAxes } from '../geometry/page-transform.js';
import {
  getDotProduct,
  getMidpoint,
  getNormal,
  scaleVector,
  subtractPoints,
} from '../geometry/point.js';
import { getDimensionLine } from './dimension-geometry.js';
import { createFrame } from './frames.js';
import { getCapLength } from './line-caps.js';

export const LEG_EXTENSION_EM = 0.48;

const MIN_SPAN_IN_CAP_LENGTHS = 2.6;
const OUTSIDE_TAIL_IN_CAP_LENGTHS = 1.6;
const ARROW_CAP_STYLES = ['arrow', 'open'];
// A dimension within about 3 degrees of vertical reads from bottom to top, whichever way it leans.
const VERTICAL_READING_BIAS = 0.05;

/** Returns the frame at the middle of the dimension line in which text is upright, and the measures within it. */
export function getDimensionLayout({ geometry, style }, page) {
  const { axis, normal, span, lineEnds } = getDimensionLine(geometry);
  const { right, up } = getDisplayAxes(page.rotation);
  const isAxisReadable =
    getDotProduct(axis, right) +
      VERTICAL_READING_BIAS * getDotProduct(axis, up) >
    0;
  const direction = isAxisReadable ? axis : scaleVector(axis, -1);
  const center = getMidpoint(lineEnds[0], lineEnds[1]);
  const capLength = getCapLength(style);
  const areCapsOutside =
    ARROW_CAP_STYLES.includes(style.capStyle) &&
    Math.abs(span) < MIN_SPAN_IN_CAP_LENGTHS * capLength;
  const towardPoints = subtractPoints(
    getMidpoint(geometry.points[0], geometry.points[1]),
    center,
  );
  return {
    normal,
    lineEnds,
    direction,
    frame: createFrame(center, direction),
    halfSpan: Math.abs(span) / 2,
    // The sign of the frame's x coordinate at legs[0] and at legs[1].
    endSigns: isAxisReadable === span >= 0 ? [-1, 1] : [1, -1],
    areLegsAbove:
      getDotProduct(towardPoints, getNormal(direction)) >
      LEG_EXTENSION_EM * style.fontSize,
    areCapsOutside,
    tailLength: areCapsOutside ? OUTSIDE_TAIL_IN_CAP_LENGTHS * capLength : 0,
  };
}
