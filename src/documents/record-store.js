import { CodedError } from '../core/coded-error.js';
import { createTaskQueue } from '../core/task-queue.js';
import { ignoreError } from './storage-errors.js';

/**
 * Keeps one key-value item per document and mirrors the records into `store`.
 * While a document's files are being created or removed its item is { id, isIncomplete },
 * so that the next start finishes the cleanup. Files are never removed for lack of a record.
 */
export function createRecordStore({ services, paths, userId, store }) {
  const { fileSystem, keyValueStore } = services;
  const keyPrefix = `users/${userId}/documents/`;
  const recordsById = new Map();
  const enqueueWrite = createTaskQueue();

  function publishRecords() {
    store.setState({
      records: [...recordsById.values()].sort(
        (a, b) => b.modifiedAt - a.modifiedAt,
      ),
    });
  }

  function requireRecord(id) {
    if (!recordsById.has(id)) {
      throw new CodedError('DOCUMENT_NOT_FOUND', `no document has id ${id}`);
    }
    return recordsById.get(id);
  }

  async function writeRecord(record) {
    await keyValueStore.setItem(keyPrefix + record.id, record);
    recordsById.set(record.id, record);
    publishRecords();
    return record;
  }

  const markRecordIncomplete = id =>
    keyValueStore.setItem(keyPrefix + id, { id, isIncomplete: true });

  async function removeIncompleteRecord(id) {
    await fileSystem.removePath(paths.getDocumentDirectory(id));
    await keyValueStore.removeItem(keyPrefix + id);
  }

  async function loadRecords() {
    for (const item of await keyValueStore.getItemsByPrefix(keyPrefix)) {
      if (item.isIncomplete) {
        await removeIncompleteRecord(item.id).catch(ignoreError);
      } else {
        recordsById.set(item.id, item);
      }
    }
    publishRecords();
  }

  /** `writeFiles(id)` fills the new document's directory and returns its record's fields. A failure leaves nothing behind. */
  async function createRecord(writeFiles) {
    const id = services.crypto.createUuid();
    try {
      await markRecordIncomplete(id);
      await fileSystem.makeDirectory(paths.getDocumentDirectory(id));
      const fields = await writeFiles(id);
      const time = Date.now();
      return await writeRecord({
        ...fields,
        id,
        createdAt: time,
        modifiedAt: time,
      });
    } catch (error) {
      await removeIncompleteRecord(id).catch(ignoreError);
      throw error;
    }
  }

  async function deleteRecord(id) {
    await enqueueWrite(async () => {
      // A full disk refuses the marker, and that is when users delete documents.
      await markRecordIncomplete(id).catch(() => removeIncompleteRecord(id));
      recordsById.delete(id);
      publishRecords();
    });
    await removeIncompleteRecord(id).catch(ignoreError);
  }

  return {
    loadRecords,
    getRecord: id => recordsById.get(id),
    requireRecord,
    createRecord,
    updateRecord: (id, patch) =>
      enqueueWrite(() => writeRecord({ ...requireRecord(id), ...patch })),
    deleteRecord,
  };
}
