import { getDistance } from '../../geometry/point.js';
import { getDistanceToRect, getRectCenter } from '../../geometry/rect.js';
import { TOUCH_TARGET_PX } from '../../ui/theme.js';
import { findMarkupAt } from '../controller/markup-index.js';

const getTouchRadius = pointer => TOUCH_TARGET_PX / 2 / pointer.pixelsPerPoint;

/** Returns the nearest of `handles` (`{ point }`) within a finger's radius, or undefined. */
export function findHandleAt(handles, pointer) {
  const getPointerDistance = ({ point }) => getDistance(point, pointer.point);
  return handles
    .filter(handle => getPointerDistance(handle) <= getTouchRadius(pointer))
    .sort((a, b) => getPointerDistance(a) - getPointerDistance(b))[0];
}

/** Returns the nearest of `labels` (`{ bounds }`) within a finger's radius, or undefined. */
export function findLabelAt(labels, pointer) {
  const getPointerDistance = ({ bounds }) =>
    getDistanceToRect(pointer.point, bounds);
  const getCenterDistance = ({ bounds }) =>
    getDistance(pointer.point, getRectCenter(bounds));
  return labels
    .filter(label => getPointerDistance(label) <= getTouchRadius(pointer))
    .sort(
      (a, b) =>
        getPointerDistance(a) - getPointerDistance(b) ||
        getCenterDistance(a) - getCenterDistance(b),
    )[0];
}

/** Returns an editable markup of the active tool's kind. Users pause over other markups before they draw. */
export function findOwnKindAt(editor, pointer) {
  const markup = findMarkupAt(editor, pointer);
  const isOwnKind = markup?.kind === editor.getState().toolId;
  return isOwnKind && editor.document.canEditMarkup(markup)
    ? markup
    : undefined;
}

/** Like `findOwnKindAt`, except where the user is holding still to place a point. */
export function findPointToolMenuTarget(editor, pointer) {
  const markup = findOwnKindAt(editor, pointer);
  if (!markup || editor.getState().draftPoints.length > 0) {
    return undefined;
  }
  const vertices = markup.geometry.points.map(point => ({ point }));
  return findHandleAt(vertices, pointer) ? undefined : markup;
}
