import { createTestAccount } from '../../dev/backend/testing/accounts.js';
import { createAlertDriver } from './alert-driver.js';
import { createDeviceDriver } from './device-driver.js';
import { signIn } from './sign-in-driver.js';
import { waitForStableElement } from './stable-element.js';
import { createTouchDriver } from './touch-driver.js';

const ACTION_TIMEOUT_MS = 45_000;

export const VIEWPORTS = {
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 393, height: 852 },
};

// Tests cause these on purpose: failed requests while offline or refused, and injected errors.
const EXPECTED_ERROR_PATTERN =
  /^Failed to load resource|Could not reach Cloud Firestore|injected render error/;

async function createAppDriver(
  browser,
  { viewport = VIEWPORTS.landscape, deviceScaleFactor = 1 },
) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    hasTouch: true,
    locale: 'en-US',
    // A page that was loaded offline has no address, so Chromium asks before it calls the emulators.
    permissions: ['local-network-access'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const consoleErrors = [];
  page.on('pageerror', error =>
    consoleErrors.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !EXPECTED_ERROR_PATTERN.test(message.text())
    ) {
      consoleErrors.push(message.text());
    }
  });

  const getButton = name => page.getByRole('button', { name, exact: true });
  const getText = text =>
    page.getByText(text, { exact: true }).filter({ visible: true }).first();

  async function pickFile(openPicker, ...files) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await fileChooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  const startImport = (...files) =>
    pickFile(() => getButton('Import PDF').first().tap(), ...files);

  async function importDocument({ title, bytes }) {
    await startImport({ name: `${title}.pdf`, bytes });
    await getButton(`Open ${title}`).waitFor();
  }

  async function captureSharedFile(shareFile) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      shareFile(),
    ]);
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
  }

  return {
    ...createDeviceDriver(page),
    ...(await createAlertDriver(page)),
    page,
    consoleErrors,
    touch: await createTouchDriver(page),
    getButton,
    getText,
    tapButton: name => getButton(name).tap(),
    tapDialogButton: name =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).tap(),
    tapMenuItem: name =>
      page.getByRole('menuitem', { name, exact: true }).tap(),
    async tapActionSheetButton(name) {
      await waitForStableElement(getButton(name));
      await getButton(name).tap();
    },
    waitForText: text => getText(text).waitFor(),
    openTab: name => page.getByRole('tab', { name }).tap(),
    pickFile,
    startImport,
    importDocument,
    openDocument: title => getButton(`Open ${title}`).tap(),
    captureSharedFile,
  };
}

/**
 * Opens the app on a fresh device: a browser context with empty storage. Unless `isSignedIn` is
 * false, it signs in as `user` or as a new Field Lead account.
 */
export async function openApp(
  browser,
  { user, isSignedIn = true, isOffline = false, ...deviceOptions } = {},
) {
  const app = await createAppDriver(browser, deviceOptions);
  await app.setOffline(isOffline);
  await app.restartApp();
  if (isSignedIn) {
    app.user = user ?? (await createTestAccount({ displayName: 'Field Lead' }));
    await signIn(app, app.user.email);
  }
  return app;
}
