import { createStore } from 'zustand/vanilla';
import { CodedError } from '../core/coded-error.js';
import { createKeyedTaskQueue } from '../core/task-queue.js';
import { isMarkupAnnotation } from '../markups/annotations/markup-annotation.js';
import { createDocumentCaches } from './document-caches.js';
import { createExporter } from './export-document.js';
import { loadAnnotationAppearances } from './flatten-document.js';
import { importDocument } from './import-document.js';
import { createRecordStore } from './record-store.js';
import { createRevisionStorage } from './revisions.js';
import { createSessionPool } from './session-pool.js';
import { createSheetRenderer } from './sheet-renderer.js';
import { ignoreError, toStorageError } from './storage-errors.js';
import { createStoragePaths } from './storage-paths.js';
import { createWorkingCopyStorage } from './working-copy.js';

/** Returns the parts that import, sessions, exports and revisions share. */
function createStorage({ services, userId, store }) {
  const { fileSystem } = services;
  const paths = createStoragePaths({ fileSystem, userId });
  const records = createRecordStore({ services, paths, userId, store });
  const caches = createDocumentCaches({ fileSystem, paths });
  return {
    services,
    paths,
    records,
    caches,
    renderer: createSheetRenderer({ services, caches }),
    workingCopies: createWorkingCopyStorage({ services, paths, records }),
    /** Serializes opening, saving, compacting and deleting one document. */
    enqueueDocumentTask: createKeyedTaskQueue(),
  };
}

/** The cover is drawn from the base, so that a gallery opens no sessions. */
function getCoverPath({ records, workingCopies, renderer }, id, signal) {
  const name = `${id}-cover`;
  async function loadSheet() {
    const pdfFile = await workingCopies.openBase(records.requireRecord(id));
    const page = await pdfFile.getPage(0);
    const listAnnotations = async () =>
      (await loadAnnotationAppearances(pdfFile, page))
        .map(({ dict }) => dict)
        .filter(isMarkupAnnotation);
    return { name, pdfFile, page, listAnnotations };
  }
  return renderer.getThumbnailPath({ name, loadSheet, signal });
}

/** One user's documents on this device. Create one per user and process: it owns that user's directories. */
export function createLibrary({ services, user, getUnits }) {
  const store = createStore(() => ({
    status: 'loading',
    records: [],
    failedSaveIds: [],
  }));
  const storage = createStorage({ services, userId: user.id, store });
  const { paths, records, caches } = storage;
  const sessions = createSessionPool({ storage, user, getUnits, store });
  const revisions = createRevisionStorage({ storage, sessions });
  const removePath = path =>
    services.fileSystem.removePath(path).catch(ignoreError);
  let initialization;

  async function initializeLibrary() {
    store.setState({ status: 'loading' });
    try {
      await removePath(paths.temporaryDirectory);
      await removePath(paths.exportDirectory);
      await records.loadRecords();
      store.setState({ status: 'ready' });
    } catch (error) {
      initialization = null;
      store.setState({ status: 'failed' });
      throw toStorageError(error);
    }
  }

  // A shared file or a link can arrive before the cleanup at start has finished.
  const waitUntilReady = () => (initialization ??= initializeLibrary());

  async function renameDocument(id, title) {
    if (title.trim() === '') {
      throw new CodedError('INVALID_TITLE', 'title is blank');
    }
    return records.updateRecord(id, { title: title.trim() });
  }

  async function deleteDocument(id) {
    await storage.enqueueDocumentTask(id, async () => {
      await records.deleteRecord(id);
      sessions.discardSession(id);
    });
    await caches.removeDocumentFiles(id).catch(ignoreError);
    await removePath(`${paths.exportDirectory}/${id}`);
  }

  return {
    store,
    loadRecords: () => waitUntilReady().catch(ignoreError),
    getRecord: records.getRecord,
    updateRecord: records.updateRecord,
    renameDocument,
    deleteDocument,
    importDocument: options =>
      waitUntilReady().then(() => importDocument(storage, options)),
    openDocument: id => waitUntilReady().then(() => sessions.openDocument(id)),
    saveOpenDocuments: sessions.saveOpenDocuments,
    getThumbnailPath: (id, { signal } = {}) =>
      getCoverPath(storage, id, signal),
    ...createExporter({ storage, sessions }),
    ...revisions,
    installRevision: options =>
      waitUntilReady().then(() => revisions.installRevision(options)),
  };
}
