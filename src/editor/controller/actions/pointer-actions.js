// A pointer is { point (user space), screenPoint, pixelsPerPoint, isStylus }.
// On release it also has `trail`, every point since the press.
import { TAP_SLOP_PX } from '../../../canvas/worklets/touch-handlers.js';
import { getDistance } from '../../../geometry/point.js';

const LONG_PRESS_DURATION_MS = 550;
// A finger drifts while it is held, and that must not close the menu.
const LONG_PRESS_SLOP_PX = 20;

/**
 * Routes one pointer to the active tool. A drag only builds previews until the pointer is
 * released, so cancelling one needs no tool code and leaves no history entry.
 */
export function createPointerActions(editor) {
  const { getState, setState } = editor;
  // { startPointer, drag, hasMoved, isLongPress, longPressTimer } while a pointer is down.
  let press = null;

  function handlePointerCancel() {
    if (press) {
      clearTimeout(press.longPressTimer);
      press = null;
    }
    if (getState().preview) {
      setState({ preview: null });
    }
  }

  function updatePreview(pointer) {
    const { drag, hasMoved } = press;
    if (drag?.getPreview && (hasMoved || drag.startsOnPress)) {
      setState({ preview: drag.getPreview(pointer) });
    }
  }

  function handleLongPress() {
    const { startPointer } = press;
    const markup = editor.getTool().findMenuTarget?.(editor, startPointer);
    if (markup) {
      press.isLongPress = true;
      setState({ preview: null });
      editor.openMarkupMenu(markup, startPointer.screenPoint);
    }
  }

  // A user who hesitates before dragging gets the drag, not the menu.
  function beginMovement() {
    clearTimeout(press.longPressTimer);
    if (press.isLongPress) {
      setState({ prompt: null });
    }
    Object.assign(press, { hasMoved: true, isLongPress: false });
  }

  /** Returns true if the tool takes the drag. Otherwise dragging pans the sheet. */
  function handlePointerDown(pointer) {
    handlePointerCancel();
    press = { startPointer: pointer, drag: null, hasMoved: false };
    if (!getState().prompt) {
      press.drag = editor.getTool().startDrag?.(editor, pointer) ?? null;
      press.longPressTimer = setTimeout(
        handleLongPress,
        LONG_PRESS_DURATION_MS,
      );
      updatePreview(pointer);
    }
    return press.drag !== null;
  }

  function handlePointerMove(pointer) {
    if (!press) {
      return;
    }
    const slopPx = press.isLongPress ? LONG_PRESS_SLOP_PX : TAP_SLOP_PX;
    if (
      getDistance(press.startPointer.screenPoint, pointer.screenPoint) > slopPx
    ) {
      beginMovement();
    }
    if (!press.isLongPress) {
      updatePreview(pointer);
    }
  }

  function enableStylusOnlyOnce() {
    if (!getState().hasUsedStylus) {
      setState({ hasUsedStylus: true, isStylusOnly: true });
      editor.showToast('Stylus only is on. Fingers now pan and zoom.');
    }
  }

  function handlePointerUp(pointer) {
    if (!press || press.isLongPress) {
      handlePointerCancel();
      return;
    }
    const { startPointer, drag, hasMoved } = press;
    const { preview, prompt } = getState();
    handlePointerCancel();
    if (drag && (hasMoved || drag.startsOnPress)) {
      if (pointer.isStylus) {
        enableStylusOnlyOnce();
      }
      drag.commitDrag(preview, pointer);
    } else if (!hasMoved && prompt) {
      editor.handleBack();
    } else if (!hasMoved) {
      editor.getTool().handleTap?.(editor, startPointer);
    }
  }

  /** Ends the press because the canvas has begun to pan with it. */
  function handlePanStart() {
    if (press) {
      beginMovement();
      editor.getTool().handlePanStart?.(editor, press.startPointer);
      handlePointerCancel();
    }
  }

  return {
    handlePointerDown,
    handlePointerMove,
    handlePointerUp,
    handlePointerCancel,
    handlePanStart,
    isPointerDown: () => press !== null,
  };
}
