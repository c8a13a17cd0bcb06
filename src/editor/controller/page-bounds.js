// Whatever lies outside the CropBox is missing from every print and export.
import { getContainmentShift } from '../../canvas/viewport.js';
import { getMarkupBounds, translateMarkup } from '../../markups/markup.js';

export function clampToPage(editor, [x, y]) {
  const [minX, minY, maxX, maxY] = editor.getState().page.cropBox;
  return [Math.min(Math.max(x, minX), maxX), Math.min(Math.max(y, minY), maxY)];
}

export function moveOntoPage(editor, markup) {
  const context = editor.getMarkupContext();
  const bounds = getMarkupBounds(markup, context);
  const shift = getContainmentShift(bounds, context.page.cropBox);
  return shift.some(Boolean) ? translateMarkup(markup, shift) : markup;
}
