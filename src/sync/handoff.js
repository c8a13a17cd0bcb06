import { applyTimeout } from '../core/timeout.js';
import { createBackgroundTask, runForEach } from './background-task.js';
import { hasUnsentMarks } from './check-set-documents.js';
import { selectAction } from './selectors.js';

const PUBLISH_DELAY_MS = 1500;
const FETCH_TIMEOUT_MS = 20_000;
// A draft is uploaded whole, so one with many photos is uploaded less often.
const DRAFT_BYTES_PER_MS = 50;

export const INITIAL_HANDOFF_STATE = {
  deviceId: null,
  handoffs: [],
  handoffDismissedAt: 0,
};

/** Publishes this device's open review and unsent marks to the user's other devices, and receives theirs. */
export function createHandoff({
  store,
  storage,
  services,
  library,
  documents,
  transfer,
}) {
  const { backend, crypto, deviceInfo } = services;
  const { userId } = store.getState();
  const uploadsByCheckSetId = new Map();
  const savedJsonByCheckSetId = new Map();
  let openReview = null;
  let publishDelayMs = PUBLISH_DELAY_MS;

  async function uploadDraft(checkSet) {
    const record = documents.findRecord(checkSet.id);
    if (!record || !hasUnsentMarks(record) || !checkSet.revision) {
      return null;
    }
    if (
      uploadsByCheckSetId.get(checkSet.id)?.workingHash !== record.workingHash
    ) {
      const upload = await transfer.uploadRevision(checkSet, record.id);
      uploadsByCheckSetId.set(checkSet.id, upload);
      publishDelayMs =
        PUBLISH_DELAY_MS +
        (upload.revision.update?.byteCount ?? 0) / DRAFT_BYTES_PER_MS;
    }
    return uploadsByCheckSetId.get(checkSet.id).revision;
  }

  async function publishHandoff(checkSet) {
    const { id: checkSetId, assigneeId, revisionNumber } = checkSet;
    const isReviewing =
      assigneeId === userId &&
      selectAction(store.getState(), checkSetId)?.status !== 'queued';
    const draft = isReviewing ? await uploadDraft(checkSet) : null;
    const { deviceId, handoffs } = store.getState();
    const isOpen = openReview?.checkSetId === checkSetId;
    if (!isOpen && !draft) {
      const isPublished =
        savedJsonByCheckSetId.delete(checkSetId) ||
        handoffs.some(
          handoff =>
            handoff.deviceId === deviceId && handoff.checkSetId === checkSetId,
        );
      if (isPublished) {
        await backend.deleteHandoff(userId, { deviceId, checkSetId });
      }
      return;
    }
    const view = isOpen ? openReview.view : null;
    const handoff = {
      deviceId,
      checkSetId,
      isOpen,
      view,
      revisionNumber,
      draft,
    };
    const json = JSON.stringify(handoff);
    if (json !== savedJsonByCheckSetId.get(checkSetId)) {
      const deviceName = await deviceInfo.getDeviceName();
      await backend.saveHandoff(userId, { ...handoff, deviceName });
      savedJsonByCheckSetId.set(checkSetId, json);
    }
  }

  const schedulePublishing = createBackgroundTask({
    store,
    name: 'handoff',
    runTask: () =>
      runForEach(Object.values(store.getState().checkSets), publishHandoff),
  });

  /** Resolves once `store` holds the server's current handoffs. Rejects with CodedError UNAVAILABLE. */
  async function refreshHandoffs() {
    let unsubscribe;
    const firstDelivery = new Promise((resolve, reject) => {
      unsubscribe = backend.subscribeToHandoffs(userId, resolve, reject);
    });
    try {
      const handoffs = await applyTimeout(firstDelivery, FETCH_TIMEOUT_MS);
      store.setState({ handoffs });
    } finally {
      unsubscribe();
    }
  }

  return {
    refreshHandoffs,
    async loadDeviceState() {
      let deviceId = await storage.getItem('device-id');
      if (!deviceId) {
        deviceId = crypto.createUuid();
        await storage.setItem('device-id', deviceId);
      }
      const handoffDismissedAt =
        (await storage.getItem('handoff-dismissed-at')) ?? 0;
      store.setState({ deviceId, handoffDismissedAt });
    },
    /** Returns the functions that stop listening. */
    startListening: () => [
      backend.subscribeToHandoffs(userId, handoffs => {
        store.setState({ handoffs });
        schedulePublishing(publishDelayMs);
      }),
      library.store.subscribe(() => schedulePublishing(publishDelayMs)),
    ],
    /** `review` is `{ checkSetId, view }`, or null once it is closed. */
    setOpenReview(review) {
      const isSameReview = review?.checkSetId === openReview?.checkSetId;
      openReview = review;
      schedulePublishing(isSameReview ? publishDelayMs : 0);
    },
    /** Publishes without the usual delay, for when the app is about to be suspended. */
    async flushHandoff() {
      await library.saveOpenDocuments();
      schedulePublishing(0);
    },
    dismissHandoff({ updatedAt }) {
      store.setState({ handoffDismissedAt: updatedAt });
      return storage.setItem('handoff-dismissed-at', updatedAt);
    },
  };
}
