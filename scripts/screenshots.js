// Usage: npm run screenshots -- [--only SCENE_NAME_PATTERN] [--viewport landscape,portrait,phone] [--output DIRECTORY]
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { startTestStack, stopTestStack } from '../dev/test-stack.cjs';
import { VIEWPORTS, openApp } from '../e2e/support/app-driver.js';
import { launchBrowser } from '../e2e/support/browser.js';

const SCENE_DIRECTORY = new URL('screenshots/', import.meta.url);
const DEVICE_SCALE_FACTOR = 1.5;
const ANIMATION_DURATION_MS = 600;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    viewport: { type: 'string', default: Object.keys(VIEWPORTS).join() },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

async function loadScenes() {
  const fileNames = readdirSync(SCENE_DIRECTORY).filter(fileName =>
    fileName.endsWith('-scenes.js'),
  );
  const modules = await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, SCENE_DIRECTORY))),
  );
  return modules
    .flatMap(({ scenes }) => Object.entries(scenes))
    .filter(([name]) => new RegExp(options.only).test(name));
}

/** Returns the scene's failure and console errors. */
async function captureScene(browser, runScene, viewportName) {
  const apps = [];
  const failures = [];
  try {
    await runScene({
      async openApp(appOptions) {
        const viewport = VIEWPORTS[viewportName];
        apps.push(
          await openApp(browser, {
            viewport,
            deviceScaleFactor: DEVICE_SCALE_FACTOR,
            ...appOptions,
          }),
        );
        return apps.at(-1);
      },
      async saveScreenshot({ page }, name) {
        const path = `${options.output}/${viewportName}/${name}.png`;
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path });
        console.log(path);
      },
    });
  } catch (error) {
    failures.push(error.stack);
    await apps.at(-1)?.page.screenshot({
      path: `${options.output}/${viewportName}/failure.png`,
    });
  }
  failures.push(...apps.flatMap(app => app.consoleErrors));
  await Promise.all(apps.map(app => app.closeApp()));
  return failures;
}

await startTestStack();
const sharedBrowser = await launchBrowser();
for (const [name, runScene] of await loadScenes()) {
  for (const viewportName of options.viewport.split(',')) {
    for (const failure of await captureScene(
      sharedBrowser,
      runScene,
      viewportName,
    )) {
      console.error(`Scene ${name} at ${viewportName}: ${failure}`);
      process.exitCode = 1;
    }
  }
}
await sharedBrowser.close();
await stopTestStack();
