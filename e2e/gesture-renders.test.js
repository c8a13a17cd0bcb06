import { buildPdf } from '../test-utils/pdf-fixtures.js';
import { openDrawing } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

const MOVE_COUNT = 5;
// React reports each commit of every renderer, Skia's included, to this hook.
const COMMIT_COUNTER_SCRIPT = `
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => { globalThis.commitCount += 1; },
  };`;

test.each([
  {
    gesture: 'a pan',
    tool: 'Select',
    getFingers: step => [[400 + step * 30, 400]],
  },
  {
    gesture: 'a pinch',
    tool: 'Select',
    getFingers: step => [
      [550 - step * 30, 400],
      [650 + step * 30, 400],
    ],
  },
  {
    gesture: 'a pen stroke',
    tool: 'Pen',
    getFingers: step => [[450 + step * 30, 400]],
  },
])(
  '$gesture causes no React render per frame',
  async ({ tool, getFingers }) => {
    const app = await openApp();
    await app.page.addInitScript(COMMIT_COUNTER_SCRIPT);
    await app.restartApp();
    const { editor } = await openDrawing(app, {
      title: 'Blank',
      bytes: await buildPdf(),
    });
    await editor.selectTool(tool);
    await editor.waitForSheet();
    await app.touch.pressFingers(...getFingers(0));
    await app.touch.moveFingers(...getFingers(1));
    const startCommitCount = await app.page.evaluate('commitCount');

    for (let step = 2; step < 2 + MOVE_COUNT; step += 1)
      await app.touch.moveFingers(...getFingers(step));

    // Each move is several frames. Timers, such as a toast's, can add a commit of their own.
    expect(startCommitCount).toBeGreaterThan(0);
    expect(
      (await app.page.evaluate('commitCount')) - startCommitCount,
    ).toBeLessThan(2 * MOVE_COUNT);
  },
);
