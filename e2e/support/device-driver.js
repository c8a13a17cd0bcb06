/** Controls what is outside the app's screens: the process, the network and the stored data. */
export function createDeviceDriver(page) {
  const previewUrl = process.env.STORYPOLE_PREVIEW_URL;
  const previewPattern = `${previewUrl}/**`;
  const context = page.context();

  // An installed app has its code on the device, so the preview's files stay reachable offline.
  async function servePreviewFile(route) {
    // Chromium resets navigator.onLine on navigation, so it is set again before the app's code runs.
    if (route.request().url().endsWith('/app.js')) {
      await context.setOffline(false);
      await context.setOffline(true);
    }
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({
      body,
      contentType: response.headers.get('content-type'),
    });
  }

  async function setOffline(isOffline) {
    await context.unroute(previewPattern);
    if (isOffline) await context.route(previewPattern, servePreviewFile);
    await context.setOffline(isOffline);
  }

  // The preview does not buffer links, so the screen's effects must have subscribed first.
  async function openDeepLink(url) {
    await page.evaluate(
      'new Promise(resolve => requestIdleCallback(() => resolve()))',
    );
    await page.evaluate(`location.hash = ${JSON.stringify(url)}`);
  }

  const listStoredFiles = () =>
    page.evaluate('devServices.fileSystem.listAllFiles()');

  async function readStoredFile(pathSuffix) {
    const path = (await listStoredFiles()).find(candidate =>
      candidate.endsWith(pathSuffix),
    );
    const script = `devServices.fileSystem.readFile(${JSON.stringify(path)}).then(devServices.base64.encodeBytes)`;
    return Buffer.from(await page.evaluate(script), 'base64');
  }

  async function readRecords() {
    const values = await page.evaluate(
      "devServices.keyValueStore.getItemsByPrefix('users/')",
    );
    return values.filter(value => value?.originalHash);
  }

  // The emulator keeps serving an abandoned Firestore channel, and slows down with each one.
  const closeFirestoreChannel = () =>
    page.evaluate('globalThis.disconnectFirestore?.()');

  return {
    setOffline,
    async restartApp() {
      await closeFirestoreChannel();
      await page.goto(`${previewUrl}/?empty`);
    },
    async closeApp() {
      await closeFirestoreChannel();
      await context.close();
    },
    openDeepLink,
    listStoredFiles,
    readStoredFile,
    readRecords,
  };
}
