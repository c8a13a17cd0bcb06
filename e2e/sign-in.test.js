import { createTestAccount } from '../dev/backend/testing/accounts.js';
import { receiveCode, waitForMail } from '../dev/backend/testing/mail.js';
import { buildPdf } from '../test-utils/pdf-fixtures.js';
import {
  createWrongCode,
  expireCode,
  expireSignIn,
  signIn,
  submitEmail,
  typeCode,
} from './support/sign-in-driver.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

const EMPTY_LIBRARY_TEXT = 'Import a PDF drawing to start.';

const readAlert = app => app.page.getByRole('alert').innerText();

async function readProfileLabel(app) {
  return app.page
    .getByRole('button', { name: /^Profile of/ })
    .getAttribute('aria-label');
}

async function requestCode(accountFields = { displayName: 'Field Lead' }) {
  const { email } = await createTestAccount(accountFields);
  const app = await openApp({ isSignedIn: false });
  const code = await receiveCode(email, () =>
    submitEmail(app, `  ${email.toUpperCase()} `),
  );
  return { app, email, code };
}

async function signOut(app) {
  await app.openTab('Settings');
  await app.tapButton('Sign out');
  await app.tapDialogButton('Sign out');
}

test('a fresh install that is offline shows the connection message and no library', async () => {
  const app = await openApp({ isSignedIn: false, isOffline: true });

  await app.waitForText('Sign in needs a connection the first time.');

  expect(await app.page.getByText('Library').count()).toBe(0);
});

test('rejects an address outside the company before any call', async () => {
  const app = await openApp({ isSignedIn: false });
  await app.getButton('Continue').waitFor();
  // The preview's own fonts and scripts must not be counted.
  await app.page.evaluate('document.fonts.ready.then(() => null)');
  await app.page.waitForLoadState('networkidle');
  const requestUrls = [];
  app.page.on('request', request => requestUrls.push(request.url()));

  await submitEmail(app, 'name@example.org');

  expect(await readAlert(app)).toBe('Use your company work email');
  expect(requestUrls).toEqual([]);
});

test('signs in with the right code after a wrong one', async () => {
  const { app, code } = await requestCode();
  await typeCode(app, createWrongCode(code));
  expect(await readAlert(app)).toMatch("That code isn't right.");

  await typeCode(app, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await readProfileLabel(app)).toBe('Profile of Field Lead');
});

test('signs in through the link of the hosted page after a restart', async () => {
  const { app, email } = await requestCode();
  const [pageUrl] = (await waitForMail(email)).text.match(/http\S+/);
  const hostedPage = await app.page.context().newPage();
  await hostedPage.goto(pageUrl);
  const deepLink = await hostedPage
    .getByRole('link', { name: 'Open Storypole' })
    .getAttribute('href');
  await hostedPage.close();
  await app.waitForText('Check your email');
  await app.restartApp();
  await app.waitForText('Check your email');

  await app.openDeepLink(deepLink);

  expect(await readProfileLabel(app)).toBe('Profile of Field Lead');
});

test('signs in with a new code after the first one expired', async () => {
  const { app, email, code } = await requestCode();
  await expireCode(app);
  await typeCode(app, code);
  await app.waitForText('That code has expired. Send a new one.');

  const newCode = await receiveCode(email, () =>
    app.tapButton('Send a new code'),
  );
  await app.waitForAlert('New code sent');
  await typeCode(app, newCode);

  expect(await readProfileLabel(app)).toBe('Profile of Field Lead');
});

test('asks for the name on the first sign-in', async () => {
  const { app, code } = await requestCode({});
  await typeCode(app, code);

  await app.page.getByLabel('Full name').fill('Site Carpenter');
  await app.tapButton('Continue');

  expect(await readProfileLabel(app)).toBe('Profile of Site Carpenter');
});

test('a signed-in user reaches the library offline', async () => {
  const app = await openApp();

  await app.setOffline(true);
  await app.restartApp();

  await app.waitForText(EMPTY_LIBRARY_TEXT);
  expect(await readProfileLabel(app)).toBe('Profile of Field Lead');
});

test('an expired sign-in keeps the library usable until the user signs in again', async () => {
  const app = await openApp();
  await expireSignIn(app);
  await app.importDocument({
    title: 'Pantry uppers',
    bytes: await buildPdf(['']),
  });

  await app.tapButton('Sign in');
  await typeCode(
    app,
    await receiveCode(app.user.email, () => app.tapButton('Continue')),
  );

  await app.page.getByLabel('Six-digit code').waitFor({ state: 'detached' });
  await app.getButton('Open Pantry uppers').waitFor();
  expect(await app.page.getByText('Your sign-in has expired.').count()).toBe(0);
});

test("the next user of a shared tablet sees none of the previous user's drawings", async () => {
  const app = await openApp();
  await app.importDocument({
    title: 'Pantry uppers',
    bytes: await buildPdf(['']),
  });
  await signOut(app);

  await signIn(
    app,
    (await createTestAccount({ displayName: 'Shop Foreman' })).email,
  );

  await app.waitForText(EMPTY_LIBRARY_TEXT);
  expect(await app.readRecords()).toMatchObject([{ title: 'Pantry uppers' }]);
});
