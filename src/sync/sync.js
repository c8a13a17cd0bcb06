import { createStore } from 'zustand/vanilla';
import { waitForState } from '../core/wait-for-state.js';
import {
  createCheckSetDocuments,
  hasUnsentMarks,
} from './check-set-documents.js';
import { createDownloads } from './downloads.js';
import { createHandoff, INITIAL_HANDOFF_STATE } from './handoff.js';
import { createInbox, INITIAL_INBOX_STATE } from './inbox.js';
import { startPrefetching } from './prefetch.js';
import { createRevisionTransfer } from './revision-transfer.js';
import { createRouteActions } from './route-actions.js';
import {
  isUnsent,
  listOtherDrafts,
  selectAction,
  selectCheckSet,
} from './selectors.js';

function createUserStorage(keyValueStore, userId) {
  const prefix = `users/${userId}/sync/`;
  return {
    getItem: key => keyValueStore.getItem(prefix + key),
    getItemsByPrefix: key => keyValueStore.getItemsByPrefix(prefix + key),
    setItem: (key, value) => keyValueStore.setItem(prefix + key, value),
    removeItem: key => keyValueStore.removeItem(prefix + key),
  };
}

/** Everything that one user's check sets do besides drawing screens. */
export function createSync({ services, user, library }) {
  const { backend, networkMonitor } = services;
  const userId = user.id;
  const store = createStore(() => ({
    ...INITIAL_INBOX_STATE,
    ...INITIAL_HANDOFF_STATE,
    userId,
    isRunning: false,
    isOnline: networkMonitor.isOnline(),
    // null until Firebase has restored its session.
    isSignedIn: null,
    actions: [],
    sendingActionId: null,
    uploadProgress: null,
    downloadProgress: {},
  }));
  const storage = createUserStorage(services.keyValueStore, userId);
  const documents = createCheckSetDocuments({ library, user });
  const transfer = createRevisionTransfer({ services, library, userId });
  const inbox = createInbox({ store, storage, backend, userId });
  const downloads = createDownloads({ store, documents, transfer });
  const context = { store, storage, services, library, documents, transfer };
  const handoff = createHandoff(context);
  const { loadActions, ...routeActions } = createRouteActions({
    ...context,
    downloads,
    inbox,
    handoff,
  });
  startPrefetching({ store, inbox, documents, downloads });

  let isStarted = false;
  let storedStatePromise;
  let unsubscribes = [];
  let handoffUnsubscribes = [];

  async function loadStoredState() {
    // Without its records, the library would appear to lack every set's document.
    await waitForState(library.store, ({ status }) => status === 'ready');
    await transfer.removeTemporaryFiles();
    await Promise.all([inbox.loadCache(), handoff.loadDeviceState()]);
    await loadActions();
  }

  function stopListening() {
    inbox.stopListening();
    handoffUnsubscribes.splice(0).forEach(unsubscribe => unsubscribe());
  }

  function restartListening() {
    stopListening();
    inbox.startListening();
    handoffUnsubscribes = handoff.startListening();
  }

  function setOnline(isOnline) {
    if (isOnline && !store.getState().isOnline) {
      // New listeners start from a full snapshot. A resumed one can miss later changes.
      stopListening();
      backend.resumeConnection().then(() => isStarted && restartListening());
    }
    store.setState({ isOnline });
  }

  async function startSync() {
    isStarted = true;
    try {
      await (storedStatePromise ??= loadStoredState());
    } catch (error) {
      console.warn('loadStoredState failed', error);
      storedStatePromise = undefined;
      store.setState({ inboxErrorCode: 'STORAGE_FAILED' });
      return;
    }
    if (!isStarted || store.getState().isRunning) {
      return;
    }
    restartListening();
    unsubscribes = [
      stopListening,
      networkMonitor.subscribe(setOnline),
      backend.subscribeToAuthState(id =>
        store.setState({ isSignedIn: id === userId }),
      ),
    ];
    store.setState({ isRunning: true, isOnline: networkMonitor.isOnline() });
  }

  function stopSync() {
    isStarted = false;
    unsubscribes.splice(0).forEach(unsubscribe => unsubscribe());
    store.setState({ isRunning: false });
  }

  /** Downloads and merges what the set's document lacks, and returns the document's id. */
  async function openCheckSet(checkSetId) {
    await waitForState(store, ({ isRunning }) => isRunning);
    if (!selectCheckSet(store.getState(), checkSetId)) {
      await inbox.refreshCheckSet(checkSetId);
    }
    const state = store.getState();
    return downloads.updateDocument(
      selectCheckSet(state, checkSetId),
      listOtherDrafts(state, checkSetId),
    );
  }

  /** Returns what deleting the library `record` would lose: 'queued-action', 'unsent-marks' or null. */
  function getDeletionRisk(record) {
    if (!record.checkSetId) {
      return null;
    }
    const action = selectAction(store.getState(), record.checkSetId);
    // After a refused creation, the document is the drawing's only copy.
    if (isUnsent(action) || action?.newWorkOrders) {
      return 'queued-action';
    }
    const hasUnsavedEdits = library.store
      .getState()
      .failedSaveIds.includes(record.id);
    return hasUnsavedEdits || hasUnsentMarks(record) ? 'unsent-marks' : null;
  }

  return {
    store,
    startSync,
    stopSync,
    openCheckSet,
    getDeletionRisk,
    ...routeActions,
    reloadInbox: () =>
      store.getState().isRunning ? inbox.startListening() : startSync(),
    loadNextPage: inbox.loadNextPage,
    refreshCheckSet: inbox.refreshCheckSet,
    watchDetail: inbox.watchDetail,
    setOpenReview: handoff.setOpenReview,
    flushHandoff: handoff.flushHandoff,
    dismissHandoff: handoff.dismissHandoff,
  };
}
