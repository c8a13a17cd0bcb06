import { createTestAccount } from '../../dev/backend/testing/accounts.js';
import { receiveCode } from '../../dev/backend/testing/mail.js';
import {
  createWrongCode,
  expireCode,
  expireSignIn,
  submitEmail,
  typeCode,
} from '../../e2e/support/sign-in-driver.js';

export const scenes = {
  async signIn({ openApp, saveScreenshot }) {
    const { email } = await createTestAccount();
    const app = await openApp({ isSignedIn: false, isOffline: true });
    async function resendCode() {
      const newCode = await receiveCode(email, () =>
        app.tapButton('Send a new code'),
      );
      await app.waitForText('New code sent');
      await app.getText('New code sent').waitFor({ state: 'hidden' });
      return newCode;
    }
    async function submitRefusedCode(code) {
      await typeCode(app, code);
      await app.page.getByRole('alert').waitFor();
    }

    await app.getButton('Continue').waitFor();
    await saveScreenshot(app, 'sign-in-offline');
    await app.setOffline(false);
    await submitEmail(app, 'name@example.org');
    await saveScreenshot(app, 'sign-in-wrong-domain');

    const heldRequest = new Promise(resolve =>
      app.page.route('**/requestSignInCode', resolve, { times: 1 }),
    );
    const code = await receiveCode(email, async () => {
      await submitEmail(app, email);
      await saveScreenshot(app, 'sign-in-sending');
      await (await heldRequest).continue();
    });
    await app.waitForText('Check your email');
    await saveScreenshot(app, 'sign-in-code');
    await submitRefusedCode(createWrongCode(code));
    await saveScreenshot(app, 'sign-in-wrong-code');
    for (const offset of [2, 3, 4, 5])
      await submitRefusedCode(createWrongCode(code, offset));
    await saveScreenshot(app, 'sign-in-too-many-tries');

    const expiredCode = await resendCode();
    await expireCode(app);
    await submitRefusedCode(expiredCode);
    await saveScreenshot(app, 'sign-in-expired-code');
    await typeCode(app, await resendCode());
    await app.page.getByLabel('Full name').fill('Site Carpenter');
    await saveScreenshot(app, 'sign-in-name');
  },

  async settings({ openApp, saveScreenshot }) {
    const app = await openApp();
    await app.openTab('Settings');
    await saveScreenshot(app, 'settings');
    await app.tapButton('Sign out');
    await saveScreenshot(app, 'settings-sign-out');
    await expireSignIn(app);
    await saveScreenshot(app, 'sign-in-expired-banner');
    await app.tapButton('Sign in');
    await saveScreenshot(app, 'sign-in-again');
  },
};
