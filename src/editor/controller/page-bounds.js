// Whatever lies outside the CropBox is missing from every print and export.
import { getContainmentShift } from '../../canvas/viewport.js';
import { clampNumber } from '../../core/clamp.js';
import { addPoints } from '../../geometry/point.js';
import { getBoundingRect } from '../../geometry/rect.js';
import { replacePoint } from '../../markups/handles.js';
import { dragLabel } from '../../markups/label-placement.js';
import { getMarkupBounds, translateMarkup } from '../../markups/markup.js';
import { getTextBox } from '../../markups/text-box.js';

export function clampToPage(editor, [x, y]) {
  const [minX, minY, maxX, maxY] = editor.getState().page.cropBox;
  return [clampNumber(x, minX, maxX), clampNumber(y, minY, maxY)];
}

export function moveOntoPage(editor, markup) {
  const context = editor.getMarkupContext();
  const bounds = getMarkupBounds(markup, context);
  const shift = getContainmentShift(bounds, context.page.cropBox);
  return shift.some(Boolean) ? translateMarkup(markup, shift) : markup;
}

export function dragLabelWithinPage(editor, dimension, startPoint, endPoint) {
  const context = editor.getMarkupContext();
  const dragged = dragLabel(dimension, startPoint, endPoint, context);
  const shift = getContainmentShift(
    getMarkupBounds(dragged, context),
    context.page.cropBox,
  );
  return dragLabel(dimension, startPoint, addPoints(endPoint, shift), context);
}

/** Moves only the box of a text or callout, so that a callout keeps its tip. */
export function moveTextBoxOntoPage(editor, markup) {
  const { points } = markup.geometry;
  const shift = getContainmentShift(
    getBoundingRect(getTextBox(markup).corners),
    editor.getState().page.cropBox,
  );
  return replacePoint(
    markup,
    points.length - 1,
    addPoints(points.at(-1), shift),
  );
}
