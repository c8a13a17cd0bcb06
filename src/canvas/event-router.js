import { invertMatrix, transformPoint } from '../geometry/matrix.js';
import { getUserToScreenMatrix } from './viewport.js';

// Long enough for the overlay to draw the finished stroke's markup, so that the ink never blinks.
const LIVE_STROKE_LIFETIME_MS = 100;

/**
 * Returns `routeEvent(event)`, which turns the events of createTouchHandlers into calls on `input`:
 * handlePointerDown, handlePointerMove, handlePointerUp, handlePointerCancel, handlePanStart and
 * settleViewport. At most one move is delivered per frame, so slow tool code builds no backlog.
 */
export function createEventRouter({ page, input, allowPan, removeLiveStroke }) {
  let screenToUser = null;
  let trail = [];
  let pendingMove = null;

  function createPointer({ screenPoint, viewport, isStylus }) {
    const point = transformPoint(screenToUser, screenPoint);
    return { point, screenPoint, pixelsPerPoint: viewport.scale, isStylus };
  }

  function flushMove() {
    const pointer = pendingMove;
    pendingMove = null;
    if (pointer) {
      input.handlePointerMove(pointer);
    }
  }

  const handlers = {
    down(event) {
      screenToUser = invertMatrix(getUserToScreenMatrix(page, event.viewport));
      const pointer = createPointer(event);
      trail = [pointer.point];
      input.settleViewport(event.viewport);
      if (!input.handlePointerDown(pointer)) {
        allowPan(event.pressId);
      }
    },
    move(event) {
      if (!pendingMove) {
        requestAnimationFrame(flushMove);
      }
      pendingMove = createPointer(event);
      trail.push(pendingMove.point);
    },
    up(event) {
      flushMove();
      input.settleViewport(event.viewport);
      input.handlePointerUp({ ...createPointer(event), trail });
      requestAnimationFrame(() =>
        setTimeout(removeLiveStroke, LIVE_STROKE_LIFETIME_MS, event.pressId),
      );
    },
    cancel(event) {
      pendingMove = null;
      removeLiveStroke(event.pressId);
      input.handlePointerCancel();
    },
    pan(event) {
      pendingMove = null;
      removeLiveStroke(event.pressId);
      input.handlePanStart();
    },
    settle: event => input.settleViewport(event.viewport),
  };

  return event => handlers[event.type](event);
}
