import { waitUntil } from '../dev/backend/wait-until.js';
import { buildPdf } from '../test-utils/pdf-fixtures.js';
import {
  createDraft,
  createRouteAccounts,
  setUpSyncDevices,
  WORK_ORDERS,
} from '../test-utils/sync-device.js';
import { createCheckSetDriver } from './support/check-set-driver.js';
import { createEditorDriver } from './support/editor-driver.js';
import { setUpTestApps } from './support/test-apps.js';

const TITLE = 'Riverside Clinic casework';
const OWNER_STROKE = [
  [200, 500],
  [400, 500],
];
const REVIEWER_STROKE = [
  [260, 380],
  [300, 420],
  [340, 380],
];

const openApp = setUpTestApps();
const startDevice = setUpSyncDevices();

async function openDrivers(user) {
  const app = await openApp({ user });
  return {
    app,
    driver: createCheckSetDriver(app),
    editor: await createEditorDriver(app.page),
  };
}

/** Opens, as the second of three people, a set that holds one stroke by its owner. */
async function openReview() {
  const [ownerAccount, ...reviewers] = await createRouteAccounts();
  const owner = await startDevice(ownerAccount);
  const id = await owner.createCheckSet({
    title: TITLE,
    reviewers,
    editContent: document =>
      document.addMarkup(createDraft('pen', { points: OWNER_STROKE })),
  });
  await owner.waitForQueue();
  const { app, driver, editor } = await openDrivers(reviewers[0]);
  await driver.selectCheckSet(TITLE);
  await app.tapButton('Open');
  await editor.waitForMarkupCount(1);
  await editor.waitForSheet();

  async function sendSetOn(note) {
    await app.tapButton('Finish review');
    await app.tapMenuItem('Send on to Shop Foreman');
    await driver.confirmAction('Send on', note);
  }

  async function readSentMarkups() {
    await owner.waitForState(
      ({ checkSets }) => checkSets[id].stepIndex === 2,
      'step 3',
    );
    return (await owner.readContent(id)).markups;
  }

  return { app, driver, editor, sendSetOn, readSentMarkups };
}

async function drawStroke(editor) {
  await editor.selectTool('Pen');
  await editor.dragPoint(...REVIEWER_STROKE);
}

test('a sent set reaches the next person by push, in their inbox and with its work orders', async () => {
  const [ownerAccount, ...reviewers] = await createRouteAccounts();
  const reviewer = await openDrivers(reviewers[0]);
  const { app, driver } = await openDrivers(ownerAccount);
  await app.importDocument({ title: TITLE, bytes: await buildPdf() });
  await app.openTab('Check Sets');
  await app.tapButton('New check set');
  await driver.tapRow(TITLE);
  for (const account of reviewers) await driver.addReviewer(account);
  await driver.addWorkOrders(WORK_ORDERS);

  await app.tapButton('Create and send to Field Lead');
  await reviewer.app.waitForAlert('Project Lead sent you a check set');

  await reviewer.driver.selectCheckSet(TITLE);
  await reviewer.app.waitForText(/^Step 2 of 3/);
  await reviewer.app.waitForText('WO-4418');
  expect(await reviewer.app.page.getByText('Assigned to you').count()).toBe(2);
  await app.waitForText('Assigned to Field Lead');
  await app.openTab('Library');
  await app.waitForText('Sent');
});

test("a reviewer cannot move another person's ink", async () => {
  const { app, editor, sendSetOn, readSentMarkups } = await openReview();

  await editor.tapPoint([300, 500]);
  await app.waitForAlert(
    'This ink is locked. Only Project Lead can change it.',
  );
  await editor.dragPoint([300, 500], [300, 400]);
  await sendSetOn();

  expect(await readSentMarkups()).toMatchObject([
    { geometry: { points: OWNER_STROKE } },
  ]);
});

test('a set sent on offline posts once, with its ink, after a restart and a reconnection', async () => {
  const { app, driver, editor, sendSetOn, readSentMarkups } =
    await openReview();
  await app.setOffline(true);
  await drawStroke(editor);
  await editor.waitForMarkupCount(2);
  await sendSetOn('Wall is out of plumb.');
  await app.waitForText('Not sent yet');
  await app.restartApp();
  await driver.selectCheckSet(TITLE);
  await app.waitForText(/Last updated \d+:\d\d/);
  await app.waitForText('Not sent yet');

  await app.setOffline(false);

  await app.waitForText('Wall is out of plumb.');
  await app.waitForText(/^With Shop Foreman/);
  expect(await app.page.getByText('You sent it on').count()).toBe(1);
  expect((await readSentMarkups())[1]).toMatchObject({
    authorInitials: 'FL',
    style: { color: app.user.inkColor },
  });
});

test('an open review continues on another device at the same sheet and zoom, with its marks', async () => {
  const tablet = await openReview();
  await tablet.editor.goToNextSheet();
  await tablet.editor.waitForMarkupCount(0);
  await tablet.editor.zoomToRect([200, 300, 400, 450]);
  await drawStroke(tablet.editor);
  const observer = await startDevice(tablet.app.user);
  await waitUntil(
    () =>
      observer.getState().handoffs.some(({ isOpen, draft }) => isOpen && draft),
    'a draft',
  );
  // It starts after the draft is published, so its first offer has the final view.
  const secondDevice = await openDrivers(tablet.app.user);

  await secondDevice.driver.tapRow('Continue from');
  await secondDevice.editor.waitForMarkupCount(1);

  expect(await secondDevice.editor.getSheetIndex()).toBe(1);
  for (const point of REVIEWER_STROKE) {
    const [x, y] = await tablet.editor.getWindowPoint(point);
    expect(await secondDevice.editor.getWindowPoint(point)).toEqual([
      expect.closeTo(x, -1),
      expect.closeTo(y, -2),
    ]);
  }
});
