import { CodedError } from '../../src/core/coded-error.js';
import {
  listOtherDrafts,
  selectWaitingCount,
} from '../../src/sync/selectors.js';
import {
  addInk,
  createRouteAccounts,
  setUpSyncDevices,
} from '../../test-utils/sync-device.js';

const startDevice = setUpSyncDevices();

/** Restarts `device` so that its next routing call takes it offline and fails. Returns the mock of that call. */
async function interruptNextRouting(device) {
  const { backend } = device.services;
  const routeCheckSet = jest
    .fn(backend.routeCheckSet)
    .mockImplementationOnce(async () => {
      device.setOnline(false);
      throw new CodedError('UNAVAILABLE', 'injected disconnection');
    });
  await device.restartApp({ backend: { ...backend, routeCheckSet } });
  return routeCheckSet;
}

const waitForInterruption = device =>
  device.waitForState(
    ({ isOnline, sendingActionId }) => !isOnline && !sendingActionId,
    'the interrupted attempt',
  );

const getFirstRecord = device => device.library.store.getState().records[0];

describe('a check set that was never published', () => {
  let owner;
  let reviewers;

  beforeEach(async () => {
    const [ownerAccount, ...reviewerAccounts] = await createRouteAccounts();
    owner = await startDevice(ownerAccount);
    reviewers = reviewerAccounts;
  });

  test('leaves the inbox and unlinks its document when discarded after the server stored it', async () => {
    await interruptNextRouting(owner);
    const id = await owner.createCheckSet({ reviewers });
    await waitForInterruption(owner);

    await owner.sync.discardAction(owner.getState().actions[0]);

    await expect(owner.sync.openCheckSet(id)).rejects.toMatchObject({
      code: 'CHECK_SET_NOT_FOUND',
    });
    expect(selectWaitingCount(owner.getState())).toBe(0);
    expect(getFirstRecord(owner).checkSetId).toBeNull();
  });

  test('unlinks its document at the next start if discarding was interrupted', async () => {
    owner.setOnline(false);
    await owner.createCheckSet({ reviewers });
    jest
      .spyOn(owner.library, 'updateRecord')
      .mockRejectedValue(new Error('injected write failure'));
    await expect(
      owner.sync.discardAction(owner.getState().actions[0]),
    ).rejects.toThrow();

    await owner.restartApp();

    expect(getFirstRecord(owner).checkSetId).toBeNull();
  });

  test('blocks the deletion of its only copy after a refusal', async () => {
    await owner.createCheckSet({ reviewers: [{ id: 'unknown' }] });
    await owner.waitForQueue();

    expect(owner.getState().actions).toMatchObject([{ status: 'refused' }]);
    expect(owner.sync.getDeletionRisk(getFirstRecord(owner))).toBe(
      'queued-action',
    );
  });
});

describe('an action that was interrupted after its upload', () => {
  /** Returns once `tablet`, which is offline with a queued Return, knows of a later draft of the user's phone. */
  async function addDraftDuringInterruption() {
    const [ownerAccount, ...reviewers] = await createRouteAccounts();
    const owner = await startDevice(ownerAccount);
    const tablet = await startDevice(reviewers[0]);
    const phone = await startDevice(reviewers[0]);
    const routeCheckSet = await interruptNextRouting(tablet);
    const id = await owner.createCheckSet({ reviewers });
    await Promise.all([tablet, phone].map(device => device.waitForTurn(id)));
    await tablet.editCheckSet(id, addInk('tablet'));
    await tablet.queueAction(id, 'returned');
    await waitForInterruption(tablet);
    await phone.editCheckSet(id, addInk('phone'));
    const updatePath = `${phone.services.fileSystem.cacheDirectory}/update`;
    const { update } = await phone.library.createSnapshot(
      getFirstRecord(phone).id,
      { updatePath },
    );
    await tablet.waitForState(
      state =>
        listOtherDrafts(state, id).some(
          draft => draft.update.byteCount >= update.byteCount,
        ),
      "the phone's draft",
    );
    return { owner, tablet, id, routeCheckSet };
  }

  test('includes the markups that another device has added since', async () => {
    const { owner, tablet, id } = await addDraftDuringInterruption();

    tablet.setOnline(true);
    await owner.waitForTurn(id);

    const { markups } = await owner.readContent(id);
    expect(markups.map(({ text }) => text).sort()).toEqual(['phone', 'tablet']);
  });

  test('counts those markups as unsent if the first call reaches the server late', async () => {
    const { tablet, routeCheckSet } = await addDraftDuringInterruption();
    const { backend } = tablet.services;
    routeCheckSet.mockImplementationOnce(async (userId, command) => {
      await backend.routeCheckSet(...routeCheckSet.mock.calls[0]);
      return backend.routeCheckSet(userId, command);
    });

    tablet.setOnline(true);
    await tablet.waitForQueue();

    expect(tablet.sync.getDeletionRisk(getFirstRecord(tablet))).toBe(
      'unsent-marks',
    );
  });
});
