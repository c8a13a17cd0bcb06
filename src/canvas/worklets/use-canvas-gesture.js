import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createEventRouter } from '../event-router.js';
import { removeStroke } from './live-strokes.js';
import { createTouchHandlers, IDLE_GESTURE } from './touch-handlers.js';
import { FLING_TIME_CONSTANT_MS } from './viewport-motion.js';

const { STYLUS } = PointerType;
const VIEW_CHANGE_DURATION_MS = 220;
const FLING_DURATION_MS = 3 * FLING_TIME_CONSTANT_MS;

function readTouchEvent({ changedTouches, numberOfTouches, pointerType }) {
  'worklet';
  return {
    touches: changedTouches.map(({ id, x, y }) => ({ id, x, y })),
    touchCount: numberOfTouches,
    isStylus: pointerType === STYLUS,
  };
}

function animateViewport(viewport, target, duration) {
  'worklet';
  const easing = Easing.out(Easing.cubic);
  viewport.set(withTiming(target, { duration, easing }));
}

function animateIdleViewport(gesture, viewport, target) {
  'worklet';
  if (gesture.get().mode === 'idle') {
    animateViewport(viewport, target, VIEW_CHANGE_DURATION_MS);
  }
}

function createManualGesture(sharedValues, routeEvent) {
  const { viewport } = sharedValues;
  const { addTouches, moveTouches, removeTouches } = createTouchHandlers({
    ...sharedValues,
    flingViewport: target => {
      'worklet';
      animateViewport(viewport, target, FLING_DURATION_MS);
    },
    emitEvent: event => {
      'worklet';
      scheduleOnRN(routeEvent, event);
    },
  });
  return Gesture.Manual()
    .onTouchesDown((event, stateManager) => {
      'worklet';
      addTouches(readTouchEvent(event));
      if (event.numberOfTouches === event.changedTouches.length) {
        stateManager.activate();
      }
    })
    .onTouchesMove(event => {
      'worklet';
      moveTouches(readTouchEvent(event));
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      removeTouches(readTouchEvent(event), false);
      if (event.numberOfTouches === 0) {
        stateManager.end();
      }
    })
    .onTouchesCancelled(event => {
      'worklet';
      removeTouches(readTouchEvent(event), true);
    });
}

/**
 * Returns the canvas's gesture and the shared values that it drives. `input` receives the events
 * (see createEventRouter), and the sheet animates to each new `requestedViewport`.
 */
export function useCanvasGesture({
  page,
  input,
  requestedViewport,
  touchOptions,
}) {
  const viewport = useSharedValue({ ...requestedViewport });
  const gesture = useSharedValue(IDLE_GESTURE);
  const liveStrokes = useSharedValue([]);
  const options = useSharedValue(touchOptions);
  const pannablePressId = useSharedValue(0);

  useLayoutEffect(() => {
    options.set(touchOptions);
  }, [options, touchOptions]);

  useEffect(() => {
    scheduleOnUI(animateIdleViewport, gesture, viewport, requestedViewport);
  }, [gesture, viewport, requestedViewport]);

  const manualGesture = useMemo(() => {
    const routeEvent = createEventRouter({
      page,
      input,
      allowPan: pressId => pannablePressId.set(pressId),
      removeLiveStroke: pressId =>
        scheduleOnUI(removeStroke, liveStrokes, pressId),
    });
    return createManualGesture(
      { gesture, viewport, liveStrokes, options, pannablePressId },
      routeEvent,
    );
  }, [page, input, gesture, viewport, liveStrokes, options, pannablePressId]);

  return { manualGesture, liveViewport: viewport, liveStrokes };
}
