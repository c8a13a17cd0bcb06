import { getBoundingRect } from '../../../geometry/rect.js';
import { getMarkupBounds } from '../../../markups/markup.js';
import { getUncoveredArea } from '../view-layout.js';

/** Stores the canvas size and what covers the canvas, and keeps the active markup visible. */
export function createLayoutActions(editor) {
  const { getState, setState } = editor;

  /** Returns the bounds of what the user is working on, which no panel may cover, or null. */
  function getActiveRect() {
    const { prompt, selectedMarkupId, draftPoints } = getState();
    const markup = prompt?.markup ?? editor.getMarkup(selectedMarkupId);
    if (markup) {
      return getMarkupBounds(markup, editor.getMarkupContext());
    }
    return draftPoints.length > 0 ? getBoundingRect(draftPoints) : null;
  }

  function updateLayout(layoutPatch) {
    const previousState = getState();
    setState(layoutPatch);
    const state = getState();
    if (!state.viewport) {
      editor.applyInitialView();
      return;
    }
    if (editor.isPointerDown()) {
      return;
    }
    const [, previousTop, previousRight, previousBottom] =
      getUncoveredArea(previousState);
    const [, top, right, bottom] = getUncoveredArea(state);
    // The top edge is the hint bar's, which appears or disappears when the tool changes.
    const hasPanelMoved = right !== previousRight || bottom !== previousBottom;
    const activeRect = getActiveRect();
    if (
      activeRect &&
      (hasPanelMoved || (top !== previousTop && state.prompt))
    ) {
      editor.revealUserRect(activeRect);
    } else if (hasPanelMoved && state.isFitted) {
      editor.fitPage();
    }
  }

  return {
    setCanvasSize: canvasSize => updateLayout({ canvasSize }),
    setKeyboardHeight: keyboardHeight => updateLayout({ keyboardHeight }),
    setViewInsets: patch =>
      updateLayout({ viewInsets: { ...getState().viewInsets, ...patch } }),
  };
}
