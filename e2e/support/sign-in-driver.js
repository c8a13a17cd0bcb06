import { setAccountDisabled } from '../../dev/backend/testing/accounts.js';
import { receiveCode } from '../../dev/backend/testing/mail.js';
import { getTestAdmin } from '../../dev/backend/testing/test-backend.js';

export async function submitEmail(app, typedEmail) {
  await app.page.getByLabel('Work email').fill(typedEmail);
  await app.tapButton('Continue');
}

export const typeCode = (app, code) =>
  app.page.getByLabel('Six-digit code').fill(code);

/** Returns a code that differs from `code` by `offset`. */
export const createWrongCode = (code, offset = 1) =>
  String((Number(code) + offset) % 1_000_000).padStart(6, '0');

export async function signIn(app, email) {
  await typeCode(app, await receiveCode(email, () => submitEmail(app, email)));
  await app.page.getByRole('heading', { name: 'Library' }).waitFor();
}

/** Ends the lifetime of the code that `app` is waiting for. */
export async function expireCode(app) {
  await app.waitForText('Check your email');
  const { requestId } = JSON.parse(
    await app.page.evaluate(
      "devServices.secureStore.getItem('sign-in-request')",
    ),
  );
  await getTestAdmin().mergeDocument(`signInRequests/${requestId}`, {
    expiresAt: new Date(),
  });
}

/** Makes the backend refuse the stored session of `app`, and leaves the account enabled. */
export async function expireSignIn(app) {
  await setAccountDisabled(app.user.id, true);
  await app.restartApp();
  await app.page.getByText('Your sign-in has expired.').waitFor();
  await setAccountDisabled(app.user.id, false);
}
