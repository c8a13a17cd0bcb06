import { createStore } from 'zustand/vanilla';
import { createMemoryStore } from '../../dev/node/services.js';
import { CodedError } from '../../src/core/coded-error.js';
import { createActionQueue } from '../../src/sync/action-queue.js';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createTestQueue({
  storage = createMemoryStore(),
  sendAction = async () => {},
  ...state
} = {}) {
  const attempts = [];
  const store = createStore(() => ({
    actions: [],
    sendingActionId: null,
    isRunning: true,
    isOnline: true,
    isSignedIn: true,
    ...state,
  }));
  const queue = createActionQueue({
    store,
    storage,
    sendAction(action, saveProgress) {
      attempts.push({ ...action, time: Date.now() });
      return sendAction(action, saveProgress);
    },
  });
  return {
    ...queue,
    store,
    storage,
    attempts,
    listAttemptedIds: () => attempts.map(({ id }) => id),
    listActions: () => store.getState().actions,
  };
}

const rejectWithCode = code => () =>
  Promise.reject(new CodedError(code, 'injected failure'));

const runQueue = () => jest.advanceTimersByTimeAsync(HOUR_MS);

test('removes a sent action from storage', async () => {
  const queue = createTestQueue();

  await queue.addAction({ id: 'a' });
  await runQueue();

  expect(queue.listAttemptedIds()).toEqual(['a']);
  expect(await queue.storage.getItemsByPrefix('')).toEqual([]);
});

test('sends stored actions in their original order after a restart', async () => {
  const { addAction, storage } = createTestQueue({ isOnline: false });
  for (const id of ['c', 'a', 'b']) {
    await addAction({ id });
  }
  const getItemsByPrefix = async prefix =>
    (await storage.getItemsByPrefix(prefix)).reverse();
  const queue = createTestQueue({
    storage: { ...storage, getItemsByPrefix },
    isRunning: false,
  });

  await queue.loadActions();
  queue.store.setState({ isRunning: true });
  await runQueue();

  expect(queue.listAttemptedIds()).toEqual(['c', 'a', 'b']);
});

test('backs off and fails after five attempts', async () => {
  const queue = createTestQueue({ sendAction: rejectWithCode('UNAVAILABLE') });

  await queue.addAction({ id: 'a' });
  await runQueue();

  expect(queue.attempts.map(({ time }) => time)).toEqual([
    0, 2000, 8000, 26_000, 80_000,
  ]);
  expect(queue.listActions()).toMatchObject([{ status: 'failed' }]);
});

test('delays a later action until the earlier one has used its attempts', async () => {
  const queue = createTestQueue({
    sendAction: async ({ id }) => id === 'a' && rejectWithCode('UNAVAILABLE')(),
  });

  await queue.addAction({ id: 'a' });
  await queue.addAction({ id: 'b' });
  await runQueue();

  expect(queue.listAttemptedIds().join('')).toBe('aaaaab');
});

test('gives a retried action five more attempts', async () => {
  const queue = createTestQueue({ sendAction: rejectWithCode('UNAVAILABLE') });
  await queue.addAction({ id: 'a' });
  await runQueue();

  await queue.retryAction('a');
  await runQueue();

  expect(queue.attempts).toHaveLength(10);
});

test.each(['isOnline', 'isSignedIn', 'isRunning'])(
  'makes no attempt until %s is true',
  async field => {
    const queue = createTestQueue({ [field]: false });
    await queue.addAction({ id: 'a' });
    await runQueue();

    queue.store.setState({ [field]: true });
    await runQueue();

    expect(queue.attempts).toMatchObject([{ attemptCount: 0, time: HOUR_MS }]);
  },
);

test('does not count an attempt during which the connection dropped', async () => {
  const queue = createTestQueue({
    sendAction() {
      queue.store.setState({ isOnline: false });
      return rejectWithCode('UNAVAILABLE')();
    },
  });

  await queue.addAction({ id: 'a' });
  await runQueue();

  expect(queue.listActions()).toMatchObject([
    { status: 'queued', attemptCount: 0 },
  ]);
});

test('does not count attempts that need a new sign-in', async () => {
  const queue = createTestQueue({
    sendAction: rejectWithCode('SIGN_IN_REQUIRED'),
  });

  await queue.addAction({ id: 'a' });
  await runQueue();

  expect(queue.listActions()).toMatchObject([
    { status: 'queued', attemptCount: 0 },
  ]);
});

test('does not retry a refusal', async () => {
  const queue = createTestQueue({
    sendAction: rejectWithCode('PERMISSION_DENIED'),
  });

  await queue.addAction({ id: 'a' });
  await runQueue();

  expect(queue.attempts).toHaveLength(1);
  expect(queue.listActions()).toMatchObject([
    { status: 'refused', errorCode: 'PERMISSION_DENIED' },
  ]);
});

test('passes saved progress to the next attempt', async () => {
  const queue = createTestQueue({
    sendAction: (_, saveProgress) =>
      saveProgress({ upload: 'done' }).then(rejectWithCode('UNAVAILABLE')),
  });

  await queue.addAction({ id: 'a' });
  await runQueue();

  expect(queue.attempts[1].upload).toBe('done');
});

test('does not discard the action that is being sent', async () => {
  const queue = createTestQueue({ sendAction: () => new Promise(() => {}) });
  await queue.addAction({ id: 'a' });

  expect(await queue.discardAction('a')).toBe(false);
  expect(queue.listActions()).toHaveLength(1);
});

test('rejects and does not send an action that cannot be stored', async () => {
  const queue = createTestQueue({
    storage: { setItem: rejectWithCode('ENOSPC') },
  });

  await expect(queue.addAction({ id: 'a' })).rejects.toThrow(
    'injected failure',
  );
  await runQueue();

  expect(queue.attempts).toEqual([]);
});
