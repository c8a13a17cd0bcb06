import { openApp } from './app-driver.js';
import { launchBrowser } from './browser.js';

/** Call at the top of a test file. Returns `openTestApp(options)`. A console error fails the test. */
export function setUpTestApps() {
  const apps = [];
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const consoleErrors = apps.flatMap(app => app.consoleErrors);
    await Promise.all(apps.splice(0).map(app => app.closeApp()));
    expect(consoleErrors).toEqual([]);
  });

  afterAll(() => browser.close());

  return async function openTestApp(options) {
    const app = await openApp(browser, options);
    apps.push(app);
    return app;
  };
}
