import { CodedError } from '../core/coded-error.js';
import { ignoreError } from './storage-errors.js';

const AUTOSAVE_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Calls `saveDocument` AUTOSAVE_DELAY_MS after the last change of `documentStore`'s revision,
 * and again with backoff while it fails. `saveDocument` resolves to the revision that it
 * saved. `enqueueTask` serializes the saves with the document's other file operations.
 */
export function createAutosave({
  documentStore,
  saveDocument,
  enqueueTask,
  onStatusChange,
}) {
  let savedRevision = documentStore.getState().revision;
  let failureCount = 0;
  let isSaving = false;
  let isStopped = false;
  let timerId;

  const hasUnsavedChanges = () =>
    documentStore.getState().revision !== savedRevision;

  // The status stays 'failed' through retries, so that the user is told once.
  function getStatus() {
    if (failureCount > 0) {
      return 'failed';
    }
    if (isSaving) {
      return 'saving';
    }
    return hasUnsavedChanges() ? 'pending' : 'saved';
  }

  function scheduleSave(delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(() => saveNow().catch(ignoreError), delayMs);
  }

  async function saveChanges() {
    if (isStopped || !hasUnsavedChanges()) {
      return;
    }
    clearTimeout(timerId);
    isSaving = true;
    onStatusChange(getStatus());
    try {
      savedRevision = await saveDocument();
      failureCount = 0;
    } catch (error) {
      failureCount++;
      scheduleSave(
        Math.min(
          AUTOSAVE_DELAY_MS * 2 ** (failureCount - 1),
          MAX_RETRY_DELAY_MS,
        ),
      );
      throw new CodedError('SAVE_FAILED', error.message, { cause: error });
    } finally {
      isSaving = false;
      onStatusChange(getStatus());
    }
  }

  /** Resolves once every edit made before the call is saved. Rejects with SAVE_FAILED. */
  function saveNow() {
    return enqueueTask(saveChanges);
  }

  const unsubscribe = documentStore.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) {
      scheduleSave(AUTOSAVE_DELAY_MS);
      onStatusChange(getStatus());
    }
  });

  function stopAutosave() {
    isStopped = true;
    clearTimeout(timerId);
    unsubscribe();
  }

  return { saveNow, stopAutosave };
}
