const STEP_COUNT = 6;
// A finger that lifts while moving starts a fling, and Chromium discards the tap that follows one.
const RELEASE_DELAY_MS = 120;

function interpolatePoint(start, end, fraction) {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Sends real touch events. Points are [x, y] in CSS pixels of the window. */
export async function createTouchDriver(page) {
  const cdpSession = await page.context().newCDPSession(page);
  let currentPoints = [];

  async function dispatchTouch(type, points) {
    currentPoints = points;
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    await cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(
      'new Promise(resolve => requestAnimationFrame(resolve))',
    );
  }

  const pressFingers = (...points) => dispatchTouch('touchStart', points);

  async function releaseFingers() {
    await page.waitForTimeout(RELEASE_DELAY_MS);
    await dispatchTouch('touchEnd', []);
  }

  async function moveFingers(...endPoints) {
    const startPoints = currentPoints;
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const points = endPoints.map((end, index) =>
        interpolatePoint(startPoints[index], end, step / STEP_COUNT),
      );
      await dispatchTouch('touchMove', points);
    }
  }

  async function dragFingers(startPoints, endPoints) {
    await pressFingers(...startPoints);
    await moveFingers(...endPoints);
    await releaseFingers();
  }

  return {
    pressFingers,
    moveFingers,
    releaseFingers,
    dragFingers,
    tapPoint: ([x, y]) => page.touchscreen.tap(x, y),
  };
}
