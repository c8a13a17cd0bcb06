import { selectIsConnected } from './selectors.js';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2000;
const BACKOFF_FACTOR = 3;
const UNCOUNTED_RETRY_DELAY_MS = 60_000;

const REFUSAL_CODES = new Set([
  'ACTION_NOT_ALLOWED',
  'CHECK_SET_NOT_FOUND',
  'FILE_NOT_FOUND',
  'INVALID_REQUEST',
  'NOT_UPLOADED',
  'NOT_YOUR_TURN',
  'PERMISSION_DENIED',
  'RECIPIENT_DISABLED',
  'STALE_REVISION',
]);

/**
 * A durable queue in `store`'s `actions`. While connected, it calls
 * `sendAction(action, saveProgress)` on the oldest action whose status is 'queued'.
 * An action that cannot be sent stays in the list as 'failed' or 'refused'.
 */
export function createActionQueue({ store, storage, sendAction }) {
  let retryTimer = null;
  let connectionChangeCount = 0;

  const getKey = actionId => `actions/${actionId}`;
  const listOtherActions = actionId =>
    store.getState().actions.filter(({ id }) => id !== actionId);
  const sortBySequence = actions =>
    [...actions].sort((a, b) => a.sequence - b.sequence);

  async function saveAction(action) {
    await storage.setItem(getKey(action.id), action);
    store.setState({
      actions: sortBySequence([...listOtherActions(action.id), action]),
    });
  }

  function updateAction(actionId, patch) {
    const action = store.getState().actions.find(({ id }) => id === actionId);
    return saveAction({ ...action, ...patch });
  }

  async function removeAction(actionId) {
    store.setState({ actions: listOtherActions(actionId) });
    await storage.removeItem(getKey(actionId));
  }

  /** Records a failed attempt and returns the delay before the next one. */
  async function recordFailure(action, error, wasInterrupted) {
    const errorCode = error.code ?? 'UNKNOWN';
    if (wasInterrupted) {
      return 0;
    }
    if (REFUSAL_CODES.has(errorCode)) {
      await updateAction(action.id, { status: 'refused', errorCode });
      return 0;
    }
    if (errorCode === 'SIGN_IN_REQUIRED') {
      await updateAction(action.id, { errorCode });
      return UNCOUNTED_RETRY_DELAY_MS;
    }
    const attemptCount = action.attemptCount + 1;
    const status = attemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
    await updateAction(action.id, { status, attemptCount, errorCode });
    return status === 'queued'
      ? FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** action.attemptCount
      : 0;
  }

  async function attemptAction(action) {
    const initialChangeCount = connectionChangeCount;
    try {
      await sendAction(action, patch => updateAction(action.id, patch));
      await removeAction(action.id);
      return 0;
    } catch (error) {
      const wasInterrupted = connectionChangeCount !== initialChangeCount;
      // If storage is failing too, the action stays queued as it was.
      return recordFailure(action, error, wasInterrupted).catch(
        () => UNCOUNTED_RETRY_DELAY_MS,
      );
    }
  }

  async function sendNextAction() {
    const state = store.getState();
    const action = state.actions.find(({ status }) => status === 'queued');
    if (
      !action ||
      state.sendingActionId ||
      retryTimer ||
      !selectIsConnected(state)
    ) {
      return;
    }
    store.setState({ sendingActionId: action.id, uploadProgress: null });
    const delayMs = await attemptAction(action);
    if (delayMs > 0 && selectIsConnected(store.getState())) {
      retryTimer = setTimeout(resumeSending, delayMs);
    }
    store.setState({ sendingActionId: null });
    sendNextAction();
  }

  function resumeSending() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextAction();
  }

  store.subscribe((state, previousState) => {
    if (selectIsConnected(state) !== selectIsConnected(previousState)) {
      connectionChangeCount += 1;
      resumeSending();
    }
  });

  return {
    async loadActions() {
      const actions = await storage.getItemsByPrefix(getKey(''));
      store.setState({ actions: sortBySequence(actions) });
    },
    /** Resolves once the action is durable. */
    async addAction(fields) {
      const sequence = (store.getState().actions.at(-1)?.sequence ?? 0) + 1;
      await saveAction({
        ...fields,
        sequence,
        status: 'queued',
        attemptCount: 0,
        errorCode: null,
      });
      sendNextAction();
    },
    async retryAction(actionId) {
      await updateAction(actionId, {
        status: 'queued',
        attemptCount: 0,
        errorCode: null,
      });
      resumeSending();
    },
    /** Returns false, and keeps the action, if it is being sent. */
    async discardAction(actionId) {
      if (store.getState().sendingActionId === actionId) {
        return false;
      }
      await removeAction(actionId);
      resumeSending();
      return true;
    },
  };
}
