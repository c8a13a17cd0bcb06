// The getHandles and moveHandle implementations that several kinds share.
import { transformPoint } from '../geometry/matrix.js';
import { addPoints, scaleVector, subtractPoints } from '../geometry/point.js';
import { getBoundingRect, getRectCorners } from '../geometry/rect.js';

const MIN_RESIZE_FACTOR = 0.1;

export const patchGeometry = (markup, changes) => ({
  ...markup,
  geometry: { ...markup.geometry, ...changes },
});

export const transformMarkup = (markup, matrix) =>
  patchGeometry(markup, {
    points: markup.geometry.points.map(point => transformPoint(matrix, point)),
  });

export const replacePoint = (markup, pointIndex, point) =>
  patchGeometry(markup, {
    points: markup.geometry.points.map((current, index) =>
      index === pointIndex ? point : current,
    ),
  });

/** A box markup stores the minimum and the maximum corner of its rectangle as its points. */
export const getBoxPoints = rect => [rect.slice(0, 2), rect.slice(2)];

export const getBoxRect = markup => getBoundingRect(markup.geometry.points);

const getHandleIndex = handleId => Number(handleId.split('-')[1]);

export const getCornerHandles = (rect, shouldSnap) =>
  getRectCorners(rect).map((point, index) => ({
    id: `corner-${index}`,
    point,
    shouldSnap,
  }));

export const getOppositeCorner = (rect, handleId) =>
  getRectCorners(rect)[(getHandleIndex(handleId) + 2) % 4];

export const setBoxCorners = (markup, corners) =>
  patchGeometry(markup, { points: getBoxPoints(getBoundingRect(corners)) });

export const VERTEX_HANDLES = {
  getHandles: ({ geometry: { points } }) =>
    points.map((point, pointIndex) => ({
      id: `vertex-${pointIndex}`,
      point,
      pointIndex,
      shouldSnap: true,
      anchor: points[pointIndex - 1] ?? points[1],
    })),
  moveHandle: (markup, handleId, point) =>
    replacePoint(markup, getHandleIndex(handleId), point),
};

/** Corner handles that keep the aspect ratio of a box markup. */
export const PROPORTIONAL_BOX_HANDLES = {
  getHandles: markup => getCornerHandles(getBoxRect(markup), false),
  moveHandle(markup, handleId, point) {
    const rect = getBoxRect(markup);
    const fixedCorner = getOppositeCorner(rect, handleId);
    const diagonal = subtractPoints(
      getRectCorners(rect)[getHandleIndex(handleId)],
      fixedCorner,
    );
    const [dragX, dragY] = subtractPoints(point, fixedCorner);
    const factor = Math.max(
      dragX / diagonal[0],
      dragY / diagonal[1],
      MIN_RESIZE_FACTOR,
    );
    return setBoxCorners(markup, [
      fixedCorner,
      addPoints(fixedCorner, scaleVector(diagonal, factor)),
    ]);
  },
};
