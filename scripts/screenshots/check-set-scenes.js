import { createTestAccount } from '../../dev/backend/testing/accounts.js';
import { generateSampleSet } from '../../dev/sample-set/sample-set.js';
import { createCheckSetDriver } from '../../e2e/support/check-set-driver.js';
import { createEditorDriver } from '../../e2e/support/editor-driver.js';
import { removeTemporaryDirectories } from '../../test-utils/pdf-fixtures.js';
import {
  createDraft,
  createRouteAccounts,
  startSyncDevice,
  WORK_ORDERS,
} from '../../test-utils/sync-device.js';

const TITLE = 'Riverside Clinic casework';
const LONG_TITLE =
  'Riverside Clinic level 3 east wing exam rooms, laboratory and staff lounge casework, revision C';
const NOTE = 'Check wall to wall at counter height before we cut.';

/** Returns a scene that also gets the route's accounts and a headless device for each. */
const createRouteScene = runScene => async context => {
  const bytes = await generateSampleSet();
  const accounts = await createRouteAccounts();
  const devices = [];

  const cloud = createDraft('cloud', {
    points: [
      [150, 190],
      [330, 290],
    ],
    style: { color: accounts[0].inkColor },
  });
  async function createCheckSet(title, reviewers = accounts.slice(1)) {
    const editContent = document => document.addMarkup(cloud);
    const id = await devices[0].createCheckSet({
      title,
      reviewers,
      bytes,
      editContent,
      note: NOTE,
    });
    await devices[0].waitForQueue();
    return id;
  }
  async function openInbox() {
    const app = await context.openApp({ user: accounts[1] });
    await app.openTab('Check Sets');
    const saveScreenshot = name =>
      context.saveScreenshot(app, `check-sets-${name}`);
    return { app, driver: createCheckSetDriver(app), saveScreenshot };
  }
  try {
    for (const account of accounts)
      devices.push(await startSyncDevice(account));
    await runScene({ accounts, devices, createCheckSet, openInbox });
  } finally {
    await Promise.all(devices.map(device => device.stopDevice()));
    removeTemporaryDirectories();
  }
};

const callMediaStore = (app, call) =>
  app.page.evaluate(`devServices.mediaStore.${call}`);

async function captureInbox({ accounts, devices, createCheckSet, openInbox }) {
  const [, fieldLead, shopForeman] = devices;
  const otherAccounts = await Promise.all(
    [
      'Senior Millwork Estimating and Purchasing Manager',
      'Drafter',
      'Finisher',
      'Installer',
    ].map(displayName => createTestAccount({ displayName })),
  );
  await createCheckSet(LONG_TITLE, [accounts[1], ...otherAccounts]);
  for (const [title, lastAction] of [
    ['Nurse station', 'completed'],
    ['Base cabinet sections'],
    ['Reception desk', 'returned'],
  ]) {
    const id = await createCheckSet(title);
    await fieldLead.routeCheckSet(id, 'sent');
    if (lastAction)
      await shopForeman.routeCheckSet(
        id,
        lastAction,
        'Checked against the cut list.',
      );
  }
  await createCheckSet(TITLE);
  const { app, driver, saveScreenshot } = await openInbox();
  await app.waitForText('Nurse station');
  await saveScreenshot('inbox');
  const titlesByName = {
    returned: 'Reception desk',
    complete: 'Nurse station',
    'long-names': LONG_TITLE,
    detail: TITLE,
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await driver.selectCheckSet(title);
    await app.waitForText(NOTE);
    await app.page
      .getByRole('progressbar')
      .first()
      .waitFor({ state: 'hidden' });
    await saveScreenshot(name);
  }
  await app.tapButton('Send on to Shop Foreman');
  await saveScreenshot('route-dialog');
}

async function captureQueue({ devices, createCheckSet, openInbox }) {
  const { app, driver, saveScreenshot } = await openInbox();
  const editor = await createEditorDriver(app.page);
  await app.waitForText('No check sets yet');
  await saveScreenshot('empty');
  await callMediaStore(app, 'setUnreachable(true)');
  const id = await createCheckSet(TITLE);
  await app.waitForText('Project Lead sent you a check set');
  await saveScreenshot('push');
  await app
    .getText('Project Lead sent you a check set')
    .waitFor({ state: 'hidden' });
  await driver.selectCheckSet(TITLE);
  await app.tapButton('Open');
  await app.getButton('Retry').waitFor();
  await saveScreenshot('download-failed');
  await callMediaStore(app, 'setUnreachable(false)');
  await callMediaStore(app, 'setDelayMs(1500)');
  await app.tapButton('Retry');
  await app.page
    .getByText(/Downloading… [1-9]/)
    .last()
    .waitFor();
  await saveScreenshot('downloading');
  await callMediaStore(app, 'setDelayMs(0)');
  await editor.waitForSheet();
  await app.tapButton('Finish review');
  await saveScreenshot('review');
  await app.setOffline(true);
  await app.page.getByRole('menuitem').first().tap();
  await driver.confirmAction('Send on', 'The left wall is out of plumb.');
  await app.waitForText('Not sent yet');
  await saveScreenshot('not-sent');
  await driver.showInbox();
  await saveScreenshot('offline');
  await app.openTab('Settings');
  await app.tapButton('Sign out');
  await saveScreenshot('sign-out-warning');
  await app.tapButton('Cancel');
  await app.openTab('Check Sets');
  await devices[1].routeCheckSet(id, 'sent');
  await app.setOffline(false);
  await driver.selectCheckSet(TITLE);
  await app.waitForText('Not accepted');
  await saveScreenshot('refused');
  devices[1].sync.setOpenReview({
    checkSetId: id,
    view: { pageIndex: 0, zoom: 2, center: [300, 260] },
  });
  await app.waitForText('Continue from iPad');
  await saveScreenshot('handoff');
  await driver.tapRow('Continue from iPad');
  await editor.waitForSheet();
  await saveScreenshot('view-only');
}

export const scenes = {
  checkSetInbox: createRouteScene(captureInbox),
  checkSetQueue: createRouteScene(captureQueue),

  async checkSetForm({ openApp, saveScreenshot }) {
    const [user, ...reviewers] = await createRouteAccounts();
    const app = await openApp({ user });
    const driver = createCheckSetDriver(app);
    await app.openTab('Check Sets');
    await app.tapButton('New check set');
    await saveScreenshot(app, 'new-check-set-no-drawing');
    await app.tapButton('Go to Library');
    await app.importDocument({
      title: TITLE,
      bytes: await generateSampleSet(),
    });
    await app.openTab('Check Sets');
    await app.tapButton('New check set');
    await app.tapButton('Create and send');
    await saveScreenshot(app, 'new-check-set-errors');
    await driver.tapRow(TITLE);
    for (const reviewer of reviewers) await driver.addReviewer(reviewer);
    await driver.addWorkOrders(WORK_ORDERS);
    await driver.fillField('Note (optional)', NOTE);
    await saveScreenshot(app, 'new-check-set');
    await app.tapButton('Back');
    await saveScreenshot(app, 'new-check-set-discard');
    await app.tapButton('Keep editing');
    await callMediaStore(app, 'setUnreachable(true)');
    await app.tapButton('Create and send to Field Lead');
    await app.getButton('Retry').waitFor({ timeout: 120_000 });
    await saveScreenshot(app, 'check-sets-send-failed');
  },
};
