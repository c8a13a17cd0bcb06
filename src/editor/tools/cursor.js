import { addPoints, subtractPoints } from '../../geometry/point.js';
import { findSnap } from '../../linework/find-snap.js';
import { preferPrintedEnd } from '../../scale/printed-ends.js';
import { searchMarkups } from '../controller/markup-index.js';
import { isOverPhoto } from '../controller/measurement-scale.js';
import { clampToPage } from '../controller/page-bounds.js';

const SNAP_TOLERANCE_PX = 12;

function findSnapAt(editor, point, { tolerance, anchor, draggedMarkupId }) {
  const extraPoints = searchMarkups(editor, point, tolerance)
    .filter(({ kind, id }) => kind === 'dimension' && id !== draggedMarkupId)
    .filter(editor.document.canEditMarkup)
    .flatMap(({ geometry }) => geometry.points);
  // A photo hides the linework under it.
  const { linework = null, analysis = null } = isOverPhoto(editor, point)
    ? {}
    : editor.getState();
  // A scan or a photo is rarely square to the page, so tracking would pull the point off its line.
  const snap = findSnap({
    linework,
    point,
    tolerance,
    anchor: linework?.segmentCount > 0 ? anchor : undefined,
    extraPoints,
  });
  return preferPrintedEnd({ analysis, snap, point, tolerance });
}

/**
 * Returns the cursor for `pointer`: `{ point, snap, screenPoint }`, where `point` is what a release
 * would place. `options` are the `anchor` to track square from and the `draggedMarkupId`.
 */
export function findCursor(editor, pointer, options) {
  const point = clampToPage(editor, pointer.point);
  const tolerance = SNAP_TOLERANCE_PX / pointer.pixelsPerPoint;
  const snap = editor.getState().isSnapEnabled
    ? findSnapAt(editor, point, { ...options, tolerance })
    : null;
  return {
    point: snap?.point ?? point,
    snap,
    screenPoint: pointer.screenPoint,
  };
}

/** Returns `pointer` as if the press at `startPointer` had been exactly on `handlePoint`. */
export function applyGrabOffset(pointer, startPointer, handlePoint) {
  const movement = subtractPoints(pointer.point, startPointer.point);
  return { ...pointer, point: addPoints(handlePoint, movement) };
}
