import { createStore } from 'zustand/vanilla';
import { getAppearanceKey } from '../markups/desktop-appearance.js';
import { createAutosave } from './autosave.js';
import { openDocumentContent } from './document-content.js';
import { loadLinework } from './load-linework.js';
import { createPagePreloader } from './page-preloader.js';
import { summarizeScales } from './scale-summary.js';
import {
  createDocumentStore,
  selectPageMarkups,
} from './store/document-store.js';
import { readUpdateFile } from './working-copy.js';

function createSheetAccess({
  storage,
  documentId,
  document,
  content,
  preloader,
}) {
  const { services, caches, renderer } = storage;
  const { pdfFile, markupFile } = content;

  async function loadSheet(pageIndex) {
    const page = await content.loadPage(pageIndex);
    const markups = selectPageMarkups(document.store.getState(), pageIndex);
    const appearanceHash = await services.crypto.hashBytes(
      new TextEncoder().encode(getAppearanceKey(markups)),
    );
    return {
      name: `${documentId}-${pageIndex}-${appearanceHash}`,
      pdfFile,
      page,
      listAnnotations: () => markupFile.listDesktopAnnotations(markups),
    };
  }

  async function loadPageLinework(pageIndex, signal) {
    return loadLinework({
      pdfFile,
      page: await pdfFile.getPage(pageIndex),
      signal,
      fileSystem: services.fileSystem,
      cache: caches.linework,
      name: `${documentId}-${pageIndex}.bin`,
    });
  }

  return {
    loadLinework: (pageIndex, { signal } = {}) =>
      preloader.prioritizeTask(loadPageLinework(pageIndex, signal)),
    getSheetFile: pageIndex =>
      preloader.prioritizeTask(
        loadSheet(pageIndex).then(renderer.getSheetFile),
      ),
    createRegionFile: async (pageIndex, rect) =>
      renderer.createRegionFile(await loadSheet(pageIndex), rect),
    renderRegionImage: async (pageIndex, rect, pixelsPerPoint) =>
      renderer.renderRegionImage(
        await loadSheet(pageIndex),
        rect,
        pixelsPerPoint,
      ),
    async getThumbnailPath(pageIndex, { signal } = {}) {
      const sheet = await loadSheet(pageIndex);
      const { name } = sheet;
      return renderer.getThumbnailPath({
        name,
        loadSheet: () => sheet,
        signal,
      });
    },
  };
}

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
        .filter(entry => !savedObjects.has(entry[1]))
        .map(entry => entry[0]),
      previousVersion: savedVersion,
      fields: {
        ...(isSummaryKnown && scaleSummary),
        nextDNumber,
        modifiedAt: Date.now(),
      },
    });
    savedObjects = new Set(objects.map(entry => entry[1]));
    return revision;
  };
}

/**
 * Opens the newest intact generation of a document. Returns the `session` that screens use,
 * `readCurrentVersion()` for exports, and `stopSession()`.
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
    readCurrentVersion: async options => ({
      version,
      updateBytes: (await content.buildUpdate(options)).updateBytes,
    }),
    stopSession() {
      autosave.stopAutosave();
      preloader.stopPreloading();
    },
  };
}
