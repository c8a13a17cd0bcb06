// Runs in the page. A toast or banner hides after seconds, so polling the screen could miss it.
const ALERT_RECORDER_SCRIPT = `
  globalThis.alertTexts = new Set();
  new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role=alert]')) {
      alertTexts.add(alert.textContent);
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });`;

/** Records every toast and banner. Create it before the app starts. */
export async function createAlertDriver(page) {
  await page.addInitScript(ALERT_RECORDER_SCRIPT);

  /** Resolves with the text of the first alert since the app started that contains `substring`. */
  async function waitForAlert(substring) {
    const handle = await page.waitForFunction(
      `[...alertTexts].find(text => text.includes(${JSON.stringify(substring)}))`,
    );
    return handle.jsonValue();
  }

  return { waitForAlert };
}
