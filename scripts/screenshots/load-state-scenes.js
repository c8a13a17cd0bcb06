import { createTestAccount } from '../../dev/backend/testing/accounts.js';
import { signIn } from '../../e2e/support/sign-in-driver.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';

/** Runs `script`, which alters a stand-in, and then signs in. */
async function openAlteredApp(openApp, script) {
  const { email } = await createTestAccount({ displayName: 'Field Lead' });
  const app = await openApp({ isSignedIn: false });
  await app.getButton('Continue').waitFor();
  await app.page.evaluate(`void (${script})`);
  await signIn(app, email);
  return app;
}

export const scenes = {
  async loadingStates({ openApp, saveScreenshot }) {
    const app = await openAlteredApp(
      openApp,
      'devServices.backend.subscribeToCheckSets = () => () => {}',
    );
    await app.openTab('Check Sets');
    await saveScreenshot(app, 'check-sets-loading');
    await app.openTab('Library');
    await app.importDocument({
      title: 'Reception desk',
      bytes: await buildPdf(),
    });
    await app.page.evaluate(
      'void (devServices.fileSystem.readRange = () => new Promise(() => {}))',
    );
    await app.startImport({
      name: 'Nurse station.pdf',
      bytes: await buildPdf(),
    });
    await saveScreenshot(app, 'library-importing');
    await app.openDocument('Reception desk');
    await saveScreenshot(app, 'editor-loading');
  },

  async inboxFailure({ openApp, saveScreenshot }) {
    const app = await openAlteredApp(
      openApp,
      `devServices.backend.subscribeToCheckSets = (userId, query, onChange, onError) => {
        onError({ code: 'UNAVAILABLE' });
        return () => {};
      }`,
    );
    await app.openTab('Check Sets');
    await saveScreenshot(app, 'check-sets-load-failed');
  },

  async libraryFailure({ openApp, saveScreenshot }) {
    const app = await openAlteredApp(
      openApp,
      "devServices.keyValueStore.getItemsByPrefix = () => Promise.reject(new Error('read failed'))",
    );
    await saveScreenshot(app, 'library-load-failed');
  },
};
