import { invertMatrix } from './matrix.js';
import { getRectHeight, getRectWidth, transformRect } from './rect.js';

const AXES_BY_ROTATION = {
  0: { right: [1, 0], up: [0, 1] },
  90: { right: [0, 1], up: [-1, 0] },
  180: { right: [-1, 0], up: [0, -1] },
  270: { right: [0, -1], up: [1, 0] },
};

/** Returns the user-space unit vectors that point right and up on a page displayed with /Rotate `rotation`. */
export function getDisplayAxes(rotation) {
  return AXES_BY_ROTATION[rotation];
}

/**
 * Maps PDF default user space to display space: the rotated CropBox with its origin at the
 * top left and y pointing down. Both spaces have the same unit length.
 */
export function getPageTransform({ cropBox, rotation }) {
  const { right, up } = getDisplayAxes(rotation);
  const orientation = [right[0], -up[0], right[1], -up[1]];
  const orientedBox = transformRect([...orientation, 0, 0], cropBox);
  const userToDisplay = [...orientation, -orientedBox[0], -orientedBox[1]];
  return {
    width: getRectWidth(orientedBox),
    height: getRectHeight(orientedBox),
    userToDisplay,
    displayToUser: invertMatrix(userToDisplay),
  };
}
