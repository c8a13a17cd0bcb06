// `original` is the stored markup and `photo` is its dragged version. For other kinds nothing is found.
import { getRectMapping } from '../../markups/frames.js';
import { getBoxRect, transformMarkup } from '../../markups/handles.js';
import { isPointOnPhoto } from '../../markups/kinds/photo.js';
import { isMeasurable } from '../../scale/scale.js';

const isOnPhoto = (markup, photo) =>
  markup.geometry.points.every(point => isPointOnPhoto(photo, point));

function listMarkupsAbove(editor, original) {
  const markups = editor.getPageMarkups();
  return markups.slice(markups.findIndex(({ id }) => id === original.id) + 1);
}

/**
 * Returns the user's markups that were drawn on `original`, mapped to the same relative positions on `photo`.
 * Otherwise a field reading would point at another part of the photo.
 */
export function movePhotoMarkups(editor, original, photo) {
  const matrix = getRectMapping(getBoxRect(original), getBoxRect(photo));
  return listMarkupsAbove(editor, original)
    .filter(editor.document.canEditMarkup)
    .filter(markup => !markup.scale && isOnPhoto(markup, original))
    .map(markup => transformMarkup(markup, matrix));
}

/** Returns a measurement of the drawing that would seem to measure `photo`, or undefined. */
export function findMeasurementOverPhoto(editor, original, photo) {
  return listMarkupsAbove(editor, original).find(
    markup =>
      isMeasurable(markup.scale) &&
      isOnPhoto(markup, photo) &&
      !isOnPhoto(markup, original),
  );
}
