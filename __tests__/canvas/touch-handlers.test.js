import {
  createTouchHandlers,
  IDLE_GESTURE,
} from '../../src/canvas/worklets/touch-handlers.js';

const SIZE = { width: 800, height: 600 };
const LIMITS = {
  minScale: 0.5,
  maxScale: 30,
  pageSize: SIZE,
  canvasSize: SIZE,
};

function createSharedValue(initialValue) {
  let value = initialValue;
  return {
    get: () => value,
    set(newValue) {
      value = newValue;
    },
  };
}

function createTouchScreen(options) {
  const events = [];
  const sharedValues = {
    gesture: createSharedValue(IDLE_GESTURE),
    viewport: createSharedValue({ scale: 1, x: 0, y: 0 }),
    liveStrokes: createSharedValue([]),
    options: createSharedValue({ limits: LIMITS, ...options }),
    pannablePressId: createSharedValue(0),
  };
  const handlers = createTouchHandlers({
    ...sharedValues,
    flingViewport: sharedValues.viewport.set,
    emitEvent: event => events.push(event),
  });
  let touchCount = 0;
  return {
    getViewport: sharedValues.viewport.get,
    getLiveStrokes: sharedValues.liveStrokes.get,
    listEventTypes: () => events.map(({ type }) => type),
    allowPan: () => sharedValues.pannablePressId.set(events.at(-1).pressId),
    pressTouch: (id, [x, y], { isStylus = false } = {}) =>
      handlers.addTouches({
        touches: [{ id, x, y }],
        touchCount: ++touchCount,
        isStylus,
      }),
    moveTouch: (id, [x, y]) =>
      handlers.moveTouches({ touches: [{ id, x, y }], touchCount }),
    releaseTouch: (id, { isCancelled = false } = {}) =>
      handlers.removeTouches(
        { touches: [{ id }], touchCount: --touchCount },
        isCancelled,
      ),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one finger goes to the tool and does not change the viewport', () => {
  const screen = createTouchScreen();

  screen.pressTouch(0, [100, 100]);
  screen.moveTouch(0, [200, 100]);
  screen.releaseTouch(0);

  expect(screen.listEventTypes()).toEqual(['down', 'move', 'up']);
  expect(screen.getViewport()).toEqual({ scale: 1, x: 0, y: 0 });
});

test('a press that the tool does not take pans from where it started', () => {
  const screen = createTouchScreen();
  screen.pressTouch(0, [100, 100]);
  screen.allowPan();

  screen.moveTouch(0, [150, 120]);

  expect(screen.getViewport()).toEqual({ scale: 1, x: 50, y: 20 });
});

test('a pinch keeps the point between the fingers under them', () => {
  const screen = createTouchScreen();
  screen.pressTouch(0, [300, 200]);
  screen.pressTouch(1, [400, 200]);

  screen.moveTouch(0, [250, 200]);
  screen.moveTouch(1, [450, 200]);

  expect(screen.getViewport()).toEqual({ scale: 2, x: -350, y: -200 });
});

test('a pinch stops at the largest scale', () => {
  const screen = createTouchScreen();
  screen.pressTouch(0, [300, 200]);
  screen.pressTouch(1, [310, 200]);

  screen.moveTouch(1, [790, 200]);

  expect(screen.getViewport().scale).toBe(30);
});

test('a second finger cancels the press, and the finger that remains does not draw', () => {
  const screen = createTouchScreen({ isInkTool: true });
  screen.pressTouch(0, [100, 100]);

  screen.pressTouch(1, [300, 100]);
  screen.releaseTouch(1);
  screen.moveTouch(0, [120, 100]);
  screen.releaseTouch(0);

  expect(screen.listEventTypes()).toEqual(['down', 'cancel', 'settle']);
});

test('a touch that the system cancels is not a release', () => {
  const screen = createTouchScreen();
  screen.pressTouch(0, [100, 100]);

  screen.releaseTouch(0, { isCancelled: true });

  expect(screen.listEventTypes()).toEqual(['down', 'cancel']);
});

test('a palm that lands during a stylus stroke is ignored', () => {
  const screen = createTouchScreen({ isInkTool: true });
  screen.pressTouch(0, [100, 100], { isStylus: true });

  screen.pressTouch(1, [300, 300]);
  screen.moveTouch(1, [340, 340]);
  screen.moveTouch(0, [120, 100]);
  screen.releaseTouch(0);

  expect(screen.listEventTypes()).toEqual(['down', 'move', 'up']);
  expect(screen.getLiveStrokes()).toMatchObject([{ x: 120, y: 100 }]);
});

test('with Stylus only, one finger pans and reaches no tool', () => {
  const screen = createTouchScreen({ isStylusOnly: true });

  screen.pressTouch(0, [100, 100]);
  screen.moveTouch(0, [130, 100]);
  screen.releaseTouch(0);

  expect(screen.listEventTypes()).toEqual(['settle']);
  expect(screen.getViewport().x).toBe(30);
});

test('the sheet cannot be panned off the canvas', () => {
  const screen = createTouchScreen({ isStylusOnly: true });
  screen.pressTouch(0, [0, 0]);

  screen.moveTouch(0, [5000, -5000]);

  expect(screen.getViewport()).toEqual({ scale: 1, x: 680, y: -480 });
});

test.each([
  ['continues after a quick release', 0, 360],
  ['stops where the finger paused', 200, 40],
])('a pan %s', (description, pauseMs, expectedX) => {
  const screen = createTouchScreen({ isStylusOnly: true });
  screen.pressTouch(0, [100, 100]);
  screen.moveTouch(0, [120, 100]);
  jest.advanceTimersByTime(10);
  screen.moveTouch(0, [140, 100]);

  jest.advanceTimersByTime(pauseMs);
  screen.releaseTouch(0);

  expect(screen.getViewport().x).toBe(expectedX);
});

// The device throws on such a call. The browser and Jest run worklets as ordinary functions.
test('no worklet captures an ordinary function, or a callee that is not defined yet', () => {
  const callbacks = { flingViewport: () => {}, emitEvent: () => {} };
  const listInvalidCaptures = (value, path) => {
    if (value?.__workletHash) {
      return (value.__closure ?? []).flatMap(captured =>
        listInvalidCaptures(captured, `${path} > ${captured?.name}`),
      );
    }
    const isOrdinaryFunction =
      typeof value === 'function' && !Object.values(callbacks).includes(value);
    return value === undefined || isOrdinaryFunction ? [path] : [];
  };

  const handlers = createTouchHandlers({
    gesture: {},
    viewport: {},
    liveStrokes: {},
    options: {},
    pannablePressId: {},
    ...callbacks,
  });

  expect(
    Object.entries(handlers).flatMap(([name, handler]) =>
      listInvalidCaptures(handler, name),
    ),
  ).toEqual([]);
});
