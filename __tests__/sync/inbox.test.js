import { createStore } from 'zustand/vanilla';
import { createMemoryStore } from '../../dev/node/services.js';
import { createInbox, INITIAL_INBOX_STATE } from '../../src/sync/inbox.js';
import {
  listGroupCheckSets,
  selectHandoffOffer,
  selectWaitingCount,
} from '../../src/sync/selectors.js';

const USER_ID = 'field-lead';

const createCheckSet = (id, fields) => ({
  id,
  status: 'inReview',
  assigneeId: USER_ID,
  revisionNumber: 1,
  updatedAt: 100,
  ...fields,
});

const flushPromises = () => new Promise(setImmediate);

async function startTestInbox({
  storage = createMemoryStore(),
  getCheckSet,
} = {}) {
  const listeners = {};
  const addListener = (name, listener) => {
    listeners[name] = listener;
    return () => {};
  };
  const backend = {
    getCheckSet,
    subscribeToCheckSets: (_, { group, limit }, onChange) =>
      addListener(group, { limit, onChange }),
    subscribeToDirectory: (_, onChange) =>
      addListener('directory', { onChange }),
    subscribeToWorkOrders: (_, id, onChange) =>
      addListener(`workOrders/${id}`, { onChange }),
    subscribeToRouteEvents: (_, id, onChange) =>
      addListener(`routeEvents/${id}`, { onChange }),
  };
  const store = createStore(() => ({
    ...INITIAL_INBOX_STATE,
    userId: USER_ID,
    isOnline: true,
    actions: [],
  }));
  const inbox = createInbox({ store, storage, backend, userId: USER_ID });
  await inbox.loadCache();
  inbox.startListening();
  return {
    ...inbox,
    store,
    storage,
    listeners,
    deliverPage: (group, checkSets, hasMore = false) =>
      listeners[group].onChange({ checkSets, hasMore }),
    listIds: group =>
      listGroupCheckSets(store.getState(), group).map(({ id }) => id),
  };
}

afterEach(() => jest.restoreAllMocks());

test('lists the latest check set first', async () => {
  const inbox = await startTestInbox();

  inbox.deliverPage('waiting', [
    createCheckSet('old'),
    createCheckSet('new', { updatedAt: 200 }),
  ]);

  expect(inbox.listIds('waiting')).toEqual(['new', 'old']);
});

test('restores the list, the directory and the update time after a restart', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(5000);
  const { deliverPage, listeners, storage } = await startTestInbox();
  deliverPage('waiting', [createCheckSet('a')]);
  listeners.directory.onChange([{ id: 'project-lead' }]);

  const inbox = await startTestInbox({ storage });

  expect(inbox.store.getState()).toMatchObject({
    checkSets: { a: { id: 'a' } },
    directory: [{ id: 'project-lead' }],
    lastUpdatedAt: 5000,
    isInboxLive: false,
  });
});

test('restores watched work orders after a restart', async () => {
  const { watchDetail, listeners, storage } = await startTestInbox();
  watchDetail('a');
  listeners['workOrders/a'].onChange([{ number: 'WO-1' }]);
  const inbox = await startTestInbox({ storage });

  inbox.watchDetail('a');
  await flushPromises();

  expect(inbox.store.getState().workOrders).toEqual({
    a: [{ number: 'WO-1' }],
  });
});

test('ignores a late delivery of an older revision', async () => {
  const inbox = await startTestInbox();
  inbox.deliverPage('sent', [
    createCheckSet('a', { revisionNumber: 2, assigneeId: 'shop-foreman' }),
  ]);

  inbox.deliverPage('waiting', [createCheckSet('a')]);

  expect([inbox.listIds('waiting'), inbox.listIds('sent')]).toEqual([
    [],
    ['a'],
  ]);
});

test('accepts a later change to the same revision', async () => {
  const inbox = await startTestInbox();
  inbox.deliverPage('waiting', [createCheckSet('a')]);

  inbox.deliverPage('waiting', [
    createCheckSet('a', { updatedAt: 200, disabledUserIds: ['shop-foreman'] }),
  ]);

  expect(inbox.store.getState().checkSets.a.disabledUserIds).toEqual([
    'shop-foreman',
  ]);
});

test('fetches a cached check set that its group no longer lists', async () => {
  const inbox = await startTestInbox({
    getCheckSet: async (_, id) =>
      createCheckSet(id, { revisionNumber: 5, status: 'complete' }),
  });
  inbox.deliverPage('waiting', [createCheckSet('a')]);

  inbox.deliverPage('waiting', []);
  await flushPromises();

  expect(inbox.listIds('done')).toEqual(['a']);
});

test('raises the limit of one group to load its next page', async () => {
  const inbox = await startTestInbox();

  inbox.loadNextPage('done');

  expect(inbox.listeners).toMatchObject({
    done: { limit: 40 },
    sent: { limit: 20 },
  });
});

test.each([
  ['queued', 0],
  ['failed', 1],
  ['refused', 1],
])(
  'counts a set with a %s action as %i waiting',
  async (status, expectedCount) => {
    const inbox = await startTestInbox();
    inbox.deliverPage('waiting', [createCheckSet('a')]);

    inbox.store.setState({
      actions: [{ status, checkSet: createCheckSet('a') }],
    });

    expect(selectWaitingCount(inbox.store.getState())).toBe(expectedCount);
  },
);

test.each([
  ['open on another device', {}, true],
  ['open on this device', { deviceId: 'tablet' }, false],
  ['closed', { isOpen: false }, false],
  ['dismissed', { updatedAt: 500 }, false],
])('decides whether to offer a review that is %s', (_, fields, isOffered) => {
  const state = {
    deviceId: 'tablet',
    handoffDismissedAt: 500,
    checkSets: { a: createCheckSet('a') },
    handoffs: [
      {
        deviceId: 'phone',
        checkSetId: 'a',
        isOpen: true,
        updatedAt: 900,
        ...fields,
      },
    ],
  };

  expect(Boolean(selectHandoffOffer(state, 1000))).toBe(isOffered);
});
