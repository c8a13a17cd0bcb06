import { CodedError } from '../core/coded-error.js';
import { openSession } from './session.js';
import { ignoreError } from './storage-errors.js';

/**
 * Shares one session per document between its users. A session outlives its last handle until
 * its edits are saved, so a failed save keeps retrying after the editor has closed.
 */
export function createSessionPool({ storage, user, getUnits, store }) {
  const entriesById = new Map();

  const getSaveStatus = entry => entry.session.store.getState().saveStatus;

  function publishFailedSaves() {
    const failedSaveIds = [...entriesById.keys()].filter(
      id => getSaveStatus(entriesById.get(id)) === 'failed',
    );
    if (failedSaveIds.join() !== store.getState().failedSaveIds.join()) {
      store.setState({ failedSaveIds });
    }
  }

  /** Ends the document's session, if any, without saving. */
  function discardSession(documentId) {
    const entry = entriesById.get(documentId);
    entriesById.delete(documentId);
    entry?.stopSession();
    publishFailedSaves();
  }

  function discardSessionIfUnused(documentId) {
    const entry = entriesById.get(documentId);
    if (entry?.handles.size === 0 && getSaveStatus(entry) === 'saved') {
      discardSession(documentId);
    }
  }

  async function createEntry(documentId) {
    const entry = {
      ...(await openSession({ storage, documentId, user, getUnits })),
      handles: new Set(),
    };
    entriesById.set(documentId, entry);
    entry.session.store.subscribe(() => {
      discardSessionIfUnused(documentId);
      publishFailedSaves();
    });
    return entry;
  }

  async function createHandle(documentId) {
    const { session, handles } =
      entriesById.get(documentId) ?? (await createEntry(documentId));
    const handle = {
      ...session,
      /** Saves at once. A failure shows in `saveStatus` and is retried. */
      async closeSession() {
        await session.saveNow().catch(ignoreError);
        handles.delete(handle);
        discardSessionIfUnused(documentId);
      },
    };
    handles.add(handle);
    return handle;
  }

  const saveDocument = async documentId =>
    entriesById.get(documentId)?.session.saveNow();

  const openDocument = documentId =>
    storage.enqueueDocumentTask(documentId, () => createHandle(documentId));

  /**
   * Returns the pdfFile of what the editor would show: unsaved edits, and labels in the current units.
   * Rejects with DOCUMENT_RECOVERED after an unacknowledged fallback, unless `isRecoveryAccepted`.
   */
  async function openCurrentFile(
    documentId,
    { isRecoveryAccepted, ...options },
  ) {
    const handle = await openDocument(documentId);
    const entry = entriesById.get(documentId);
    try {
      if (handle.store.getState().wasRecovered && !isRecoveryAccepted) {
        throw new CodedError(
          'DOCUMENT_RECOVERED',
          `${documentId} fell back to its previous generation and isRecoveryAccepted is not set`,
        );
      }
      await handle.loadAllPages(options);
      return await entry.openCurrentFile(options);
    } finally {
      await handle.closeSession();
    }
  }

  return {
    openDocument,
    hasSession: documentId => entriesById.has(documentId),
    discardSession,
    saveDocument,
    async saveOpenDocuments() {
      await Promise.allSettled([...entriesById.keys()].map(saveDocument));
    },
    openCurrentFile,
  };
}
