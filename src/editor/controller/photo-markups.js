import { getRectMapping } from '../../markups/frames.js';
import { getBoxRect, transformMarkup } from '../../markups/handles.js';
import { isPointOnPhoto } from '../../markups/kinds/photo.js';

/**
 * Returns the user's markups that were drawn on `original`, moved to the same spots on `photo`.
 * Left behind, a field reading would point at the wrong thing. Returns none for other kinds.
 */
export function movePhotoMarkups(editor, original, photo) {
  const markups = editor.getPageMarkups();
  const matrix = getRectMapping(getBoxRect(original), getBoxRect(photo));
  return markups
    .slice(markups.findIndex(({ id }) => id === original.id) + 1)
    .filter(editor.document.canEditMarkup)
    .filter(
      ({ scale, geometry }) =>
        !scale &&
        geometry.points.every(point => isPointOnPhoto(original, point)),
    )
    .map(markup => transformMarkup(markup, matrix));
}
