// Selectors for the canvas area and the scale range that are available to the sheet.
import { fitRect, getDisplayRect, getFitScale } from '../../canvas/viewport.js';
import { expandRect } from '../../geometry/rect.js';
import { NO_VIEW_INSETS } from './editor-state.js';

const MAX_ZOOM = 30;
const MIN_ZOOM = 0.75;
const MARGIN_PX = 16;
const MIN_AREA_SIZE_PX = 64;
// Always reserved, so that the hint bar covers none of a fitted sheet.
const HINT_BAR_INSET_PX = 48;

const getPageRect = page => getDisplayRect(page, page.cropBox);

/** Returns the part of the canvas that no panel or keyboard covers, less a margin. */
export function getUncoveredArea({ canvasSize, viewInsets, keyboardHeight }) {
  const [left, top, right, bottom] = expandRect(
    [
      0,
      Math.max(viewInsets.top, HINT_BAR_INSET_PX),
      canvasSize.width - viewInsets.right,
      canvasSize.height - Math.max(viewInsets.bottom, keyboardHeight),
    ],
    -MARGIN_PX,
  );
  return [
    left,
    top,
    Math.max(right, left + MIN_AREA_SIZE_PX),
    Math.max(bottom, top + MIN_AREA_SIZE_PX),
  ];
}

export function getFitViewport(state) {
  return fitRect(getPageRect(state.page), getUncoveredArea(state));
}

/** Returns the viewport scale at zoom 1, where the whole sheet fits with no panel open. */
export function getWholeSheetScale({ page, canvasSize }) {
  const area = getUncoveredArea({
    canvasSize,
    viewInsets: NO_VIEW_INSETS,
    keyboardHeight: 0,
  });
  return getFitScale(getPageRect(page), area);
}

export function getScaleLimits(state) {
  return {
    minScale: MIN_ZOOM * getFitViewport(state).scale,
    maxScale: MAX_ZOOM * getWholeSheetScale(state),
  };
}
