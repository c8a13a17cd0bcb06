import { extendStroke, startStroke } from './live-strokes.js';
import {
  getFlingViewport,
  getPinchViewport,
  getTouchSpan,
} from './viewport-motion.js';

/** A press that moves no farther than this is a tap. */
export const TAP_SLOP_PX = 8;

const VELOCITY_SAMPLE_COUNT = 4;

/**
 * In mode 'press', one touch is reported to the tool. In mode 'navigate', one or two move the
 * sheet. A touch that is not in `touches`, such as a palm beside the stylus, is ignored.
 */
export const IDLE_GESTURE = { mode: 'idle', touches: [], pressId: 0 };

/**
 * Returns the worklets that handle the canvas's touch events on the UI thread.
 *
 * Shared values: `gesture`, `viewport`, `liveStrokes`, `options` ({ limits, isInkTool,
 * isStylusOnly }), and `pannablePressId`, which the JavaScript thread sets to the id of a press
 * that its tool does not drag with.
 * Worklets: `flingViewport(viewport)` and `emitEvent(event)`. The event types are 'down', 'move',
 * 'up', 'cancel', 'pan' (the press became a pan) and 'settle' (the pan or pinch ended).
 */
export function createTouchHandlers({
  gesture,
  viewport,
  liveStrokes,
  options,
  pannablePressId,
  flingViewport,
  emitEvent,
}) {
  function updateGesture(patch) {
    'worklet';
    gesture.set(Object.assign({}, gesture.get(), patch));
  }

  function emitPressEvent(type) {
    'worklet';
    const { touches, pressId, isStylus } = gesture.get();
    const screenPoint = [touches[0].x, touches[0].y];
    emitEvent({
      type,
      pressId,
      isStylus,
      screenPoint,
      viewport: viewport.get(),
    });
  }

  function startPress(touch, isStylus) {
    'worklet';
    const pressId = gesture.get().pressId + 1;
    updateGesture({
      mode: 'press',
      touches: [touch],
      startTouch: touch,
      pressId,
      isStylus,
    });
    if (options.get().isInkTool) {
      liveStrokes.set(
        startStroke(liveStrokes.get(), pressId, touch, viewport.get()),
      );
    }
    emitPressEvent('down');
  }

  function startNavigation(touches, canFling) {
    'worklet';
    updateGesture({
      mode: 'navigate',
      touches,
      startViewport: viewport.get(),
      startSpan: getTouchSpan(touches),
      samples: [],
      canFling,
    });
  }

  function moveNavigation(touches) {
    'worklet';
    const { startViewport, startSpan, samples } = gesture.get();
    const span = getTouchSpan(touches);
    const sample = { x: span.x, y: span.y, time: Date.now() };
    updateGesture({
      touches,
      samples: samples.concat(sample).slice(-VELOCITY_SAMPLE_COUNT),
    });
    viewport.set(
      getPinchViewport(startViewport, startSpan, span, options.get().limits),
    );
  }

  function movePress(touch) {
    'worklet';
    const { startTouch, pressId } = gesture.get();
    const distance = Math.hypot(touch.x - startTouch.x, touch.y - startTouch.y);
    updateGesture({ touches: [touch] });
    if (pannablePressId.get() === pressId && distance > TAP_SLOP_PX) {
      emitPressEvent('pan');
      startNavigation([startTouch], true);
      moveNavigation([touch]);
      return;
    }
    if (options.get().isInkTool) {
      liveStrokes.set(
        extendStroke(liveStrokes.get(), pressId, touch, viewport.get()),
      );
    }
    emitPressEvent('move');
  }

  function addTouch(touch, event) {
    'worklet';
    const { mode, touches, isStylus } = gesture.get();
    if (mode === 'press' && isStylus) {
      return;
    }
    if (mode === 'press') {
      emitPressEvent('cancel');
    }
    // Assigning a value stops a running animation, so a touch ends a fling.
    const { scale, x, y } = viewport.get();
    viewport.set({ scale, x, y });
    const isOnlyFinger = event.touchCount === 1 && !options.get().isStylusOnly;
    if (event.isStylus || isOnlyFinger) {
      startPress(touch, event.isStylus);
    } else {
      startNavigation(touches.concat(touch).slice(0, 2), touches.length === 0);
    }
  }

  function endGesture(isCancelled) {
    'worklet';
    const { mode, samples, canFling } = gesture.get();
    if (mode === 'press') {
      emitPressEvent(isCancelled ? 'cancel' : 'up');
    } else {
      const { limits } = options.get();
      const flingTarget =
        canFling && !isCancelled
          ? getFlingViewport(viewport.get(), samples, Date.now(), limits)
          : null;
      emitEvent({ type: 'settle', viewport: flingTarget ?? viewport.get() });
      if (flingTarget) {
        flingViewport(flingTarget);
      }
    }
    updateGesture({ mode: 'idle', touches: [] });
  }

  function findChangedTouch(event, touch) {
    'worklet';
    return event.touches.find(({ id }) => id === touch.id);
  }

  function addTouches(event) {
    'worklet';
    event.touches.forEach(touch => addTouch(touch, event));
  }

  function moveTouches(event) {
    'worklet';
    const { mode, touches } = gesture.get();
    if (!touches.some(touch => findChangedTouch(event, touch))) {
      return;
    }
    const movedTouches = touches.map(
      touch => findChangedTouch(event, touch) ?? touch,
    );
    if (mode === 'press') {
      movePress(movedTouches[0]);
    } else {
      moveNavigation(movedTouches);
    }
  }

  function removeTouches(event, isCancelled) {
    'worklet';
    const { touches } = gesture.get();
    const remainingTouches = touches.filter(
      touch => !findChangedTouch(event, touch),
    );
    if (remainingTouches.length === touches.length) {
      return;
    }
    if (remainingTouches.length > 0) {
      startNavigation(remainingTouches, false);
    } else {
      endGesture(isCancelled);
    }
  }

  // Each takes { touches (the changed ones, as { id, x, y }), touchCount, isStylus }.
  return { addTouches, moveTouches, removeTouches };
}
