import { signInByEmail } from '../../dev/backend/testing/clients.js';
import { waitUntil } from '../../dev/backend/wait-until.js';
import { CodedError } from '../../src/core/coded-error.js';
import {
  addInk,
  createRouteAccounts,
  setUpSyncDevices,
} from '../../test-utils/sync-device.js';

const WRITE_METHOD_NAMES = {
  fileSystem: ['writeFile', 'appendFile', 'copyFile', 'moveFile'],
  keyValueStore: ['setItem', 'removeItem'],
  backend: ['routeCheckSet'],
};

const startDevice = setUpSyncDevices();

async function startTwoDevices() {
  const accounts = await createRouteAccounts();
  const [owner, reviewer] = await Promise.all(
    accounts.slice(0, 2).map(startDevice),
  );
  const createCheckSet = () =>
    owner.createCheckSet({
      reviewers: accounts.slice(1),
      editContent: addInk('A'),
    });
  return { owner, reviewer, createCheckSet };
}

const listTexts = async (device, id) =>
  (await device.readContent(id)).markups.map(({ text }) => text).sort();

/** Returns `services` of a process that dies at its `writeIndex`-th write: from then on no call settles. */
function createKillableServices(services, writeIndex) {
  let writeCount = 0;
  const isKilled = () => writeCount > writeIndex;
  const overrides = {};
  for (const [serviceName, writeNames] of Object.entries(WRITE_METHOD_NAMES)) {
    overrides[serviceName] = { ...services[serviceName] };
    for (const name of [...writeNames, 'removePath']) {
      overrides[serviceName][name] = (...callArguments) => {
        writeCount += writeNames.includes(name) ? 1 : 0;
        return isKilled()
          ? new Promise(() => {})
          : services[serviceName][name](...callArguments);
      };
    }
  }
  return { overrides, isKilled };
}

test('creates a set that was queued offline, after a restart', async () => {
  const { owner, reviewer, createCheckSet } = await startTwoDevices();
  owner.setOnline(false);
  const id = await createCheckSet();

  await owner.restartApp();
  owner.setOnline(true);
  await reviewer.waitForTurn(id);

  expect(await listTexts(reviewer, id)).toEqual(['A']);
});

test('returns the document to the library when its queued set is discarded', async () => {
  const { owner, createCheckSet } = await startTwoDevices();
  owner.setOnline(false);
  await createCheckSet();

  await owner.sync.discardAction(owner.getState().actions[0]);

  expect(owner.library.store.getState().records).toMatchObject([
    { checkSetId: null },
  ]);
});

test('sends a queued action after the user signs in again', async () => {
  const { owner, createCheckSet } = await startTwoDevices();
  await owner.services.backend.signOut();
  const id = await createCheckSet();

  await signInByEmail(owner.services.backend, owner.user.email);
  await owner.waitForQueue();

  expect(owner.getState().checkSets[id].stepIndex).toBe(1);
});

test('posts once when the reply is lost', async () => {
  const { owner, createCheckSet } = await startTwoDevices();
  const { backend } = owner.services;
  const routeCheckSet = jest
    .fn(backend.routeCheckSet)
    .mockImplementationOnce(async (userId, request) => {
      await backend.routeCheckSet(userId, request);
      throw new CodedError('UNAVAILABLE', 'injected lost reply');
    });
  await owner.restartApp({ backend: { ...backend, routeCheckSet } });

  const id = await createCheckSet();
  await owner.waitForQueue();

  expect(routeCheckSet).toHaveBeenCalledTimes(2);
  expect(owner.getState()).toMatchObject({
    actions: [],
    checkSets: { [id]: { revisionNumber: 1, stepIndex: 1 } },
  });
});

test('does not route a set whose PDF could not be uploaded', async () => {
  const { owner, createCheckSet } = await startTwoDevices();
  owner.services.mediaStore.setUnreachable(true);

  const id = await createCheckSet();
  await owner.waitForState(
    ({ actions }) => actions[0].attemptCount > 0,
    'a failed attempt',
  );

  expect(
    await owner.services.backend.getCheckSet(owner.user.id, id),
  ).toMatchObject({ status: 'open', stepIndex: 0 });
});

test('loses no mark and posts once when the app is killed at any write of a merge and send', async () => {
  const { owner, reviewer, createCheckSet } = await startTwoDevices();
  const id = await createCheckSet();
  const expectedTexts = ['A'];
  await owner.waitForQueue();

  for (let writeIndex = 0, wasKilled = true; wasKilled; writeIndex++) {
    expectedTexts.push(`A${writeIndex}`, `B${writeIndex}`);
    owner.setOnline(false);
    await reviewer.waitForTurn(id);
    await reviewer.editCheckSet(id, addInk(`B${writeIndex}`));
    await owner.editCheckSet(id, addInk(`A${writeIndex}`));
    await reviewer.routeCheckSet(id, 'returned');
    await owner.waitForTurn(id);
    await owner.queueAction(id, 'sent');

    const { overrides, isKilled } = createKillableServices(
      owner.services,
      writeIndex,
    );
    owner.restartApp(overrides);
    owner.setOnline(true);
    await waitUntil(
      () =>
        isKilled() ||
        (owner.getState().isRunning && owner.getState().actions.length === 0),
      'the kill or the send',
    );
    wasKilled = isKilled();
    await owner.restartApp();
    await owner.waitForQueue();

    const revisionNumber = 2 * writeIndex + 3;
    expect(owner.getState()).toMatchObject({
      actions: [],
      checkSets: { [id]: { revisionNumber } },
    });
    await reviewer.waitForTurn(id);
    expect(await listTexts(reviewer, id)).toEqual(expectedTexts.sort());
  }
}, 300_000);
