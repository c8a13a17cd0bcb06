import { createStore } from 'zustand/vanilla';
import { createAutosave } from './autosave.js';
import { openDocumentContent } from './document-content.js';
import { createPagePreloader } from './page-preloader.js';
import { summarizeScales } from './scale-summary.js';
import { createSheetAccess } from './sheet-access.js';
import { ignoreError } from './storage-errors.js';
import { createDocumentStore } from './store/document-store.js';
import { readUpdateFile } from './working-copy.js';

/** Returns `saveDocument()`, which commits the store's state as the next generation and resolves to its revision. */
function createSaver({ storage, documentId, document, content, version }) {
  let savedVersion = version;
  let savedObjects = new Set();
  return async function saveDocument() {
    const { updateBytes, objects, revision } = await content.buildUpdate();
    const { sheetScales, nextDNumber } = document.store.getState();
    const scaleSummary = summarizeScales(sheetScales);
    const isSummaryKnown = scaleSummary.sheetScale || content.isFullyLoaded();
    savedVersion = await storage.workingCopies.commitVersion({
      id: documentId,
      base: version,
      updateBytes,
      changedRefs: objects
        .filter(([, object]) => !savedObjects.has(object))
        .map(([ref]) => ref),
      previousVersion: savedVersion,
      fields: {
        ...(isSummaryKnown && scaleSummary),
        nextDNumber,
        modifiedAt: Date.now(),
      },
    });
    savedObjects = new Set(objects.map(([, object]) => object));
    return revision;
  };
}

/**
 * Opens the newest intact generation of a document. Returns the `session` that screens use,
 * `openCurrentFile()` for exports, and `stopSession()`.
 */
export async function openSession({ storage, documentId, user, getUnits }) {
  const { services, records, workingCopies } = storage;
  const { version, updateBytes, wasRecovered } =
    await workingCopies.readNewestVersion(documentId);
  const { crypto, fileSystem } = services;
  const document = createDocumentStore({ user, createId: crypto.createUuid });
  const content = await openDocumentContent({
    basePdfFile: await workingCopies.openBase(version),
    updateBytes,
    document,
    crypto,
    userId: user.id,
    getUnits,
  });
  // After a fallback, the record still knows the D-numbers that the lost generation issued.
  const { nextDNumber } = records.requireRecord(documentId);
  document.loadContent({ nextDNumber });

  const { pdfFile, markupFile, loadPage } = content;
  const { pageCount } = pdfFile;
  const store = createStore(() => ({
    saveStatus: 'saved',
    isFullyLoaded: false,
    wasRecovered,
  }));
  const preloader = createPagePreloader({
    pageCount,
    loadPage,
    onLoaded: () => store.setState({ isFullyLoaded: true }),
  });
  const parts = { storage, documentId, document, content };
  const autosave = createAutosave({
    documentStore: document.store,
    saveDocument: createSaver({ ...parts, version }),
    enqueueTask: task => storage.enqueueDocumentTask(documentId, task),
    onStatusChange: saveStatus => store.setState({ saveStatus }),
  });

  return {
    session: {
      documentId,
      pageCount,
      document,
      store,
      saveNow: autosave.saveNow,
      acknowledgeRecovery() {
        store.setState({ wasRecovered: false });
        return records
          .updateRecord(documentId, { wasRecovered: false })
          .catch(ignoreError);
      },
      loadPage,
      loadAllPages: preloader.loadAllPages,
      ...createSheetAccess({ ...parts, preloader }),
      addPhoto: markupFile.addPhoto,
      loadImage: markupFile.loadImage,
      readRevisionContent: async ({ updatePath }) =>
        content.readRevisionContent(
          await readUpdateFile(fileSystem, updatePath),
        ),
    },
    openCurrentFile: content.openCurrentFile,
    stopSession() {
      autosave.stopAutosave();
      preloader.stopPreloading();
    },
  };
}
