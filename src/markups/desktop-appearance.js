// An annotation from a desktop program shows the appearance stream that its author saved, for as
// long as it has only been moved. `markup.appearance` records the state that the stream depicts.
import { transformPoint } from '../geometry/matrix.js';
import { getDistance, subtractPoints } from '../geometry/point.js';
import { getBoundingRect, transformRect } from '../geometry/rect.js';
import { createTranslation, getRectMapping } from './frames.js';
import { getBoxRect } from './handles.js';
import { memoizeByMarkup } from './markup-cache.js';

const POINT_TOLERANCE = 1e-6;

const getFingerprint = ({
  style,
  geometry,
  text,
  name,
  legs,
  readings,
  scale,
}) =>
  JSON.stringify([
    style,
    { ...geometry, points: geometry.points.length, boxWidth: undefined },
    text,
    name,
    legs,
    readings,
    scale?.mmPerPoint,
  ]);

const getBoxWidth = ({ geometry }) => geometry.boxWidth ?? 0;

/** `bounds` is the annotation's /Rect. A duplicate keeps `sourceId`, and so shares the stream. */
export const createAppearance = (markup, { bounds, sourceId }) => ({
  sourceId,
  bounds,
  points: markup.geometry.points,
  boxWidth: getBoxWidth(markup),
  fingerprint: getFingerprint(markup),
});

/** Returns the matrix from where `appearance` was recorded to where `markup` is now. */
export function getAppearanceMatrix(markup, { points }) {
  return markup.isResizable
    ? getRectMapping(getBoundingRect(points), getBoxRect(markup))
    : createTranslation(subtractPoints(markup.geometry.points[0], points[0]));
}

export function matchesAppearance(markup, appearance) {
  if (!appearance) return false;
  if (markup.kind === 'desktop') return true;
  if (getFingerprint(markup) !== appearance.fingerprint) return false;
  // The width is a difference of coordinates, so a move changes its last digits.
  if (Math.abs(getBoxWidth(markup) - appearance.boxWidth) > POINT_TOLERANCE)
    return false;
  const matrix = getAppearanceMatrix(markup, appearance);
  return appearance.points.every(
    (point, index) =>
      getDistance(
        transformPoint(matrix, point),
        markup.geometry.points[index],
      ) < POINT_TOLERANCE,
  );
}

/** Tests whether `markup` is drawn from its appearance stream, as part of the sheet. */
export const hasDesktopAppearance = memoizeByMarkup(
  markup =>
    markup.hasAppearanceStream !== false &&
    matchesAppearance(markup, markup.appearance),
);

export const getAppearanceBounds = markup =>
  transformRect(
    getAppearanceMatrix(markup, markup.appearance),
    markup.appearance.bounds,
  );

const getMarkupKey = memoizeByMarkup(markup =>
  hasDesktopAppearance(markup)
    ? `${markup.appearance.sourceId}@${getAppearanceBounds(markup)};`
    : '',
);

/** Returns a string that changes when a desktop appearance among `markups` is added, moved or removed. */
export const getAppearanceKey = markups => markups.map(getMarkupKey).join('');
