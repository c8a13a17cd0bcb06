// A viewport is { scale, x, y }. It maps the page's display space to canvas pixels:
// screenPoint = displayPoint * scale + [x, y]. An area is a rectangle in canvas pixels.
import { invertMatrix, multiplyMatrices } from '../geometry/matrix.js';
import { getPageTransform } from '../geometry/page-transform.js';
import {
  getRectCenter,
  getRectHeight,
  getRectIntersection,
  getRectWidth,
  transformRect,
} from '../geometry/rect.js';

const getViewportMatrix = ({ scale, x, y }) => [scale, 0, 0, scale, x, y];

export function getUserToScreenMatrix(page, viewport) {
  return multiplyMatrices(
    getPageTransform(page).userToDisplay,
    getViewportMatrix(viewport),
  );
}

export function getDisplayRect(page, userRect) {
  return transformRect(getPageTransform(page).userToDisplay, userRect);
}

/** Returns the visible part of the page in user space, or null if none of it is visible. */
export function getVisibleRect({ page, viewport, canvasSize }) {
  const screenToUser = invertMatrix(getUserToScreenMatrix(page, viewport));
  return getRectIntersection(
    transformRect(screenToUser, [0, 0, canvasSize.width, canvasSize.height]),
    page.cropBox,
  );
}

export function getFitScale(displayRect, area) {
  return Math.min(
    getRectWidth(area) / getRectWidth(displayRect),
    getRectHeight(area) / getRectHeight(displayRect),
  );
}

/** Returns the viewport that shows `displayPoint` at `screenPoint`. */
export function createViewport(displayPoint, screenPoint, scale) {
  return {
    scale,
    x: screenPoint[0] - displayPoint[0] * scale,
    y: screenPoint[1] - displayPoint[1] * scale,
  };
}

export function fitRect(displayRect, area, maxScale = Infinity) {
  return createViewport(
    getRectCenter(displayRect),
    getRectCenter(area),
    Math.min(getFitScale(displayRect, area), maxScale),
  );
}

/** Returns the shortest vector that moves `rect` inside `container`. */
export function getContainmentShift(rect, container) {
  return [0, 1].map(
    axis =>
      Math.max(container[axis] - rect[axis], 0) +
      Math.min(container[axis + 2] - rect[axis + 2], 0),
  );
}

/** Returns the nearest viewport that shows all of `displayRect` in `area`: `viewport` itself if it already does. */
export function revealRect(viewport, displayRect, area) {
  if (getFitScale(displayRect, area) < viewport.scale) {
    return fitRect(displayRect, area);
  }
  const screenRect = transformRect(getViewportMatrix(viewport), displayRect);
  const [shiftX, shiftY] = getContainmentShift(screenRect, area);
  return shiftX === 0 && shiftY === 0
    ? viewport
    : { ...viewport, x: viewport.x + shiftX, y: viewport.y + shiftY };
}
