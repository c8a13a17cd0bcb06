import { createBackgroundTask, runForEach } from './background-task.js';
import { hasUnsentMarks } from './check-set-documents.js';
import { listOtherDrafts, selectIsConnected } from './selectors.js';

/** Downloads the PDF, work orders and history of each set that waits on the user, since job sites have no signal. */
export function startPrefetching({ store, inbox, documents, downloads }) {
  const stopWatchingById = new Map();

  function listAssignedCheckSets() {
    const { checkSets, userId, isRunning } = store.getState();
    return Object.values(checkSets).filter(
      ({ assigneeId, revision }) =>
        isRunning && assigneeId === userId && revision,
    );
  }

  function updateDetailWatchers() {
    const assignedIds = listAssignedCheckSets().map(({ id }) => id);
    for (const [id, stopWatching] of stopWatchingById) {
      if (!assignedIds.includes(id)) {
        stopWatching();
        stopWatchingById.delete(id);
      }
    }
    for (const id of assignedIds) {
      if (!stopWatchingById.has(id)) {
        stopWatchingById.set(id, inbox.watchDetail(id));
      }
    }
  }

  async function downloadDocument(checkSet) {
    const state = store.getState();
    const record = documents.findRecord(checkSet.id);
    // Only the new revision shows whether another device has sent this one's marks.
    const isNeeded =
      checkSet.assigneeId === state.userId ||
      (record && hasUnsentMarks(record));
    if (isNeeded && checkSet.revision && selectIsConnected(state)) {
      await downloads.updateDocument(
        checkSet,
        listOtherDrafts(state, checkSet.id),
      );
    }
  }

  const scheduleDownloads = createBackgroundTask({
    store,
    name: 'prefetch',
    runTask: () =>
      runForEach(Object.values(store.getState().checkSets), downloadDocument),
  });

  store.subscribe((state, previousState) => {
    const hasChanged = field => state[field] !== previousState[field];
    if (['checkSets', 'handoffs', 'isRunning'].some(hasChanged)) {
      updateDetailWatchers();
      scheduleDownloads(0);
    }
  });
}
