import { expandRect, getRectArea } from '../../geometry/rect.js';
import { createRectTree, searchRectTree } from '../../linework/rect-tree.js';
import { hitTestLabel } from '../../markups/label-placement.js';
import { getMarkupBounds, hitTestMarkup } from '../../markups/markup.js';

const HIT_TOLERANCE_PX = 12;

const indexesByMarkupList = new WeakMap();

function getIndex(markups, context) {
  if (!indexesByMarkupList.has(markups)) {
    const rects = markups.map(markup => getMarkupBounds(markup, context));
    indexesByMarkupList.set(markups, createRectTree(rects));
  }
  return indexesByMarkupList.get(markups);
}

/** Returns the current page's markups whose bounds are within `tolerance` of `point`, topmost first. */
export function searchMarkups(editor, point, tolerance) {
  const markups = editor.getPageMarkups();
  const tree = getIndex(markups, editor.getMarkupContext());
  return searchRectTree(tree, expandRect([...point, ...point], tolerance))
    .sort((a, b) => b - a)
    .map(index => markups[index]);
}

/**
 * Returns the markup under `pointer`, or undefined. An editable markup precedes a locked one, and
 * a small one precedes a large one, so that a note inside a filled region can be reached.
 */
export function findMarkupAt(editor, { point, pixelsPerPoint }) {
  const context = editor.getMarkupContext();
  const tolerance = HIT_TOLERANCE_PX / pixelsPerPoint;
  const getArea = markup => getRectArea(getMarkupBounds(markup, context));
  const hitMarkups = searchMarkups(editor, point, tolerance)
    .filter(markup => hitTestMarkup(markup, point, tolerance, context))
    .sort((a, b) => getArea(a) - getArea(b));
  return hitMarkups.find(editor.document.canEditMarkup) ?? hitMarkups[0];
}

export function isPointerOnMarkup(editor, { point, pixelsPerPoint }, markup) {
  const tolerance = HIT_TOLERANCE_PX / pixelsPerPoint;
  return hitTestMarkup(markup, point, tolerance, editor.getMarkupContext());
}

export function isPointerOnLabel(editor, { point, pixelsPerPoint }, markup) {
  const tolerance = HIT_TOLERANCE_PX / pixelsPerPoint;
  return hitTestLabel(markup, point, tolerance, editor.getMarkupContext());
}
