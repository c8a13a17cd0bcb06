import { CodedError } from '../core/coded-error.js';
import { createKeyedTaskQueue } from '../core/task-queue.js';

/** Brings a check set's document up to date, and reports progress in `store`'s `downloadProgress`. */
export function createDownloads({ store, documents, transfer }) {
  const enqueueTask = createKeyedTaskQueue();
  const mergedDraftIds = new Set();

  function setProgress(checkSetId, progress) {
    store.setState(({ downloadProgress }) => ({
      downloadProgress: { ...downloadProgress, [checkSetId]: progress },
    }));
  }

  async function downloadFiles(checkSetId, files, consumeFiles) {
    setProgress(checkSetId, 0);
    try {
      await transfer.downloadRevision(files, consumeFiles, progress =>
        setProgress(checkSetId, progress),
      );
    } finally {
      setProgress(checkSetId, undefined);
    }
  }

  async function downloadPublishedRevision(checkSet) {
    const { id, revision, revisionNumber } = checkSet;
    const record = documents.findRecord(id);
    if (record?.baseHash !== revision.base.hash) {
      // A copy on another base cannot be merged. It stays in the library as an ordinary document.
      await documents.unlinkDocument(id);
      await downloadFiles(id, revision, paths =>
        documents.installDocument(checkSet, paths),
      );
    } else if (!(await documents.hasRevision(record, revisionNumber))) {
      await downloadFiles(id, { update: revision.update }, ({ updatePath }) =>
        documents.mergeUpdate(record.id, { updatePath, revisionNumber }),
      );
    }
  }

  async function downloadDraft(record, { update }) {
    const draftId = `${record.id}/${update.hash}`;
    if (mergedDraftIds.has(draftId)) {
      return;
    }
    try {
      await downloadFiles(record.checkSetId, { update }, ({ updatePath }) =>
        documents.mergeUpdate(record.id, { updatePath, revisionNumber: null }),
      );
    } catch (error) {
      // The server deletes drafts when a set completes. Their marks remain on their own device.
      if (error.code !== 'FILE_NOT_FOUND') {
        throw error;
      }
    }
    mergedDraftIds.add(draftId);
  }

  async function downloadChanges(checkSet, drafts) {
    if (checkSet.revision) {
      await downloadPublishedRevision(checkSet);
    } else {
      await documents.linkDocument(checkSet);
    }
    const record = documents.findRecord(checkSet.id);
    if (!record) {
      throw new CodedError(
        'NOT_UPLOADED',
        `check set ${checkSet.id} has no revision and no local document`,
      );
    }
    for (const draft of drafts) {
      await downloadDraft(record, draft);
    }
    return record.id;
  }

  /**
   * Installs or merges the set's published revision, then merges `drafts` from the
   * user's other devices. Returns the document id. Needs no network if nothing is new.
   */
  function updateDocument(checkSet, drafts) {
    return enqueueTask(checkSet.id, () => downloadChanges(checkSet, drafts));
  }

  return { updateDocument };
}
