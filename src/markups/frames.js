// A frame is a matrix from local coordinates (x right, y up, as the reader sees them) to user space.
import { transformPoint } from '../geometry/matrix.js';
import { getDisplayAxes } from '../geometry/page-transform.js';
import {
  getRectCenter,
  getRectHeight,
  getRectWidth,
} from '../geometry/rect.js';

/** `right` is the unit vector of the frame's x axis. */
export const createFrame = (origin, right) => [
  right[0],
  right[1],
  -right[1],
  right[0],
  origin[0],
  origin[1],
];

/** Returns a frame that is upright on a page displayed with /Rotate `rotation`. */
export const createUprightFrame = (origin, rotation) =>
  createFrame(origin, getDisplayAxes(rotation).right);

/** Returns `frame` with its origin moved to `localPoint`. */
export const moveFrame = (frame, localPoint) =>
  createFrame(transformPoint(frame, localPoint), [frame[0], frame[1]]);

/** Returns the size of `rect` as displayed with /Rotate `rotation`, and an upright frame at its centre. */
export function getUprightBox(rect, rotation) {
  const isSideways = rotation % 180 !== 0;
  return {
    frame: createUprightFrame(getRectCenter(rect), rotation),
    width: isSideways ? getRectHeight(rect) : getRectWidth(rect),
    height: isSideways ? getRectWidth(rect) : getRectHeight(rect),
  };
}

export const createCenteredRect = (width, height) => [
  -width / 2,
  -height / 2,
  width / 2,
  height / 2,
];

export const createTranslation = offset => createFrame(offset, [1, 0]);

/** Returns the matrix that maps `source` onto `target`. An axis without extent is only translated. */
export function getRectMapping(source, target) {
  const getFactor = getExtent =>
    getExtent(source) > 0 ? getExtent(target) / getExtent(source) : 1;
  const scaleX = getFactor(getRectWidth);
  const scaleY = getFactor(getRectHeight);
  return [
    scaleX,
    0,
    0,
    scaleY,
    target[0] - source[0] * scaleX,
    target[1] - source[1] * scaleY,
  ];
}
