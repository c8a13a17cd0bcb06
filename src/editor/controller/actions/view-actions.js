import { shallow } from 'zustand/vanilla/shallow';
import {
  createViewport,
  fitRect,
  getDisplayRect,
  getUserToScreenMatrix,
  revealRect,
} from '../../../canvas/viewport.js';
import { clampNumber } from '../../../core/clamp.js';
import { invertMatrix, transformPoint } from '../../../geometry/matrix.js';
import { getPageTransform } from '../../../geometry/page-transform.js';
import {
  expandRect,
  getRectCenter,
  getRectLongSide,
} from '../../../geometry/rect.js';
import { getMarkupBounds } from '../../../markups/markup.js';
import {
  getFitViewport,
  getScaleLimits,
  getUncoveredArea,
  getWholeSheetScale,
} from '../view-layout.js';

const ZOOM_STEP = 2;
// A jump shows this fraction of the markup's size around it, and at most this many pixels per point.
const JUMP_MARGIN_RATIO = 0.25;
const MAX_JUMP_SCALE = 3;

export function createViewActions(editor) {
  const { getState, setState } = editor;
  // Applied once both the page and the canvas size are known.
  let initialView = null;

  function requestViewport(viewport, isFitted = false) {
    setState({ viewport, requestedViewport: viewport, isFitted });
  }

  function fitPage() {
    if (getState().viewport) {
      requestViewport(getFitViewport(getState()), true);
    }
  }

  function showPoint(userPoint, screenPoint, scale) {
    const { minScale, maxScale } = getScaleLimits(getState());
    const { userToDisplay } = getPageTransform(getState().page);
    requestViewport(
      createViewport(
        transformPoint(userToDisplay, userPoint),
        screenPoint,
        clampNumber(scale, minScale, maxScale),
      ),
    );
  }

  function getUserPoint(screenPoint) {
    const { page, viewport } = getState();
    const screenToUser = invertMatrix(getUserToScreenMatrix(page, viewport));
    return transformPoint(screenToUser, screenPoint);
  }

  const getAreaCenter = () => getRectCenter(getUncoveredArea(getState()));

  function zoomBy(factor, screenPoint) {
    const { viewport } = getState();
    if (viewport) {
      const focus = screenPoint ?? getAreaCenter();
      showPoint(getUserPoint(focus), focus, viewport.scale * factor);
    }
  }

  function focusMarkup(markup) {
    const state = getState();
    const rect = getMarkupBounds(markup, editor.getMarkupContext());
    const bounds = getDisplayRect(state.page, rect);
    const margin = JUMP_MARGIN_RATIO * getRectLongSide(bounds);
    const maxScale = Math.max(MAX_JUMP_SCALE, getWholeSheetScale(state));
    requestViewport(
      fitRect(expandRect(bounds, margin), getUncoveredArea(state), maxScale),
    );
    setState({ flash: { rect } });
    const isEditable = editor.document.canEditMarkup(markup);
    editor.selectMarkup(isEditable ? markup.id : null);
  }

  function applyInitialView() {
    const state = getState();
    if (!state.canvasSize || !state.page) {
      return;
    }
    requestViewport(getFitViewport(state), true);
    const markup = editor.getMarkup(initialView.markupId);
    if (markup) {
      focusMarkup(markup);
    } else if (initialView.center) {
      const scale = initialView.zoom * getWholeSheetScale(state);
      showPoint(initialView.center, getAreaCenter(), scale);
    }
  }

  function initializeViewport(view) {
    initialView = view;
    applyInitialView();
  }

  async function jumpToMarkup(markupId) {
    editor.activateTool('select');
    const markup = editor.getMarkup(markupId);
    const { pageIndex, viewport } = getState();
    if (markup.pageIndex === pageIndex && viewport) {
      focusMarkup(markup);
    } else {
      await editor.openView({ pageIndex: markup.pageIndex, markupId });
    }
  }

  function revealUserRect(rect) {
    const state = getState();
    const displayRect = getDisplayRect(state.page, rect);
    const viewport = revealRect(
      state.viewport,
      displayRect,
      getUncoveredArea(state),
    );
    if (viewport !== state.viewport) {
      requestViewport(viewport, state.isFitted);
    }
  }

  /** Stores the viewport at the end of a gesture. */
  function settleViewport(viewport) {
    if (!shallow(viewport, getState().viewport)) {
      setState({ viewport, isFitted: false });
    }
  }

  /** Returns the position in a form that holds on a device of another size. */
  function getView() {
    const state = getState();
    return {
      pageIndex: state.pageIndex,
      zoom: state.viewport.scale / getWholeSheetScale(state),
      center: getUserPoint(getAreaCenter()),
    };
  }

  return {
    fitPage,
    zoomBy,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    initializeViewport,
    applyInitialView,
    jumpToMarkup,
    revealUserRect,
    settleViewport,
    getView,
  };
}
