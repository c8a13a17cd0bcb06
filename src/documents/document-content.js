import { createTaskQueue } from '../core/task-queue.js';
import { createTimeSlicer } from '../core/time-slicer.js';
import { createMarkupFile } from '../markups/annotations/markup-file.js';
import { preparePhoto } from '../markups/photos/prepare-photo.js';
import { createUpdateWriter } from '../pdf/update-writer.js';
import { buildSyncStateEntries, readSyncState } from './sync-state-entry.js';
import { applyUpdate } from './working-copy.js';

/** Moves markups and scales between a working copy and the store `document`, page by page. */
export async function openDocumentContent({
  basePdfFile,
  updateBytes,
  document,
  crypto,
  userId,
  getUnits,
}) {
  const pdfFile = await applyUpdate(basePdfFile, updateBytes);
  const updateWriter = createUpdateWriter({ basePdfFile, pdfFile });
  const { allocateRef } = updateWriter;
  const markupFile = createMarkupFile({ pdfFile, allocateRef });
  const loadedPagesByIndex = new Map();
  // A markup that was read from the file and is not in the store counts as deleted,
  // so reading a page must not overlap building an update.
  const enqueueTask = createTaskQueue();

  document.loadContent({
    nextDNumber: await markupFile.readNextDNumber(),
    syncState: readSyncState(pdfFile),
  });

  async function readPageIntoStore(pageIndex) {
    const page = await pdfFile.getPage(pageIndex);
    const { markups, sheetScale, desktopViewports } =
      await markupFile.readPage(page);
    if (markups.length > 0 || sheetScale) {
      const sheetScales = sheetScale && { [pageIndex]: sheetScale };
      document.loadContent({ markups, sheetScales });
    }
    loadedPagesByIndex.set(pageIndex, { ...page, desktopViewports });
    return loadedPagesByIndex.get(pageIndex);
  }

  const loadPage = async pageIndex =>
    loadedPagesByIndex.get(pageIndex) ??
    enqueueTask(
      () => loadedPagesByIndex.get(pageIndex) ?? readPageIntoStore(pageIndex),
    );

  function findEditedUnloadedPageIndex() {
    const { markups, sheetScales } = document.store.getState();
    return Object.values(markups)
      .map(markup => markup.pageIndex)
      .concat(Object.keys(sheetScales).map(Number))
      .find(pageIndex => !loadedPagesByIndex.has(pageIndex));
  }

  async function serializeState({ isAppearanceRequired }) {
    // A page is written as a whole, so its existing markups must be in the store first.
    let pageIndex;
    while ((pageIndex = findEditedUnloadedPageIndex()) !== undefined) {
      await readPageIntoStore(pageIndex);
    }
    const { markups, sheetScales, nextDNumber, syncState, revision } =
      document.store.getState();
    const objects = await markupFile.writeObjects({
      markups,
      sheetScales,
      nextDNumber,
      units: getUnits(),
      userId,
      isAppearanceRequired,
    });
    const trailerEntries = buildSyncStateEntries(syncState);
    const bytes = await updateWriter.buildUpdate(objects, { trailerEntries });
    return { updateBytes: bytes, objects, revision };
  }

  /** Returns { updateBytes, objects, revision } for the store's current state. */
  const buildUpdate = (options = {}) =>
    enqueueTask(() => serializeState(options));

  const isOpenedUpdate = async bytes =>
    bytes.length === updateBytes.length &&
    (await crypto.hashBytes(bytes)) === (await crypto.hashBytes(updateBytes));

  /** Returns the store's current state as a file. If nothing has changed, that is `pdfFile`, whose objects are already parsed. */
  async function openCurrentFile(options) {
    const { updateBytes: currentBytes } = await buildUpdate(options);
    return (await isOpenedUpdate(currentBytes))
      ? pdfFile
      : applyUpdate(basePdfFile, currentBytes);
  }

  /** Makes another revision's `markups` drawable and savable here, with their photos and annotations. */
  async function adoptResources({ revisionMarkupFile, markups }) {
    const localMarkups = document.store.getState().markups;
    const newMarkups = markups.filter(({ id }) => !localMarkups[id]);
    for (const { image } of newMarkups.filter(({ kind }) => kind === 'photo')) {
      const imageBytes = await revisionMarkupFile.loadImage(image.id);
      markupFile.addPhoto(await preparePhoto(imageBytes, { crypto }));
    }
    await enqueueTask(() =>
      markupFile.adoptAnnotations(revisionMarkupFile, basePdfFile),
    );
  }

  /** Returns the content of another update to the same base. Every page must be loaded. */
  async function readRevisionContent(revisionUpdateBytes) {
    const revisionPdfFile = await applyUpdate(basePdfFile, revisionUpdateBytes);
    const revisionMarkupFile = createMarkupFile({ pdfFile: revisionPdfFile });
    const slicer = createTimeSlicer();
    const sheetScales = {};
    let markups = [];
    for (
      let pageIndex = 0;
      pageIndex < revisionPdfFile.pageCount;
      pageIndex++
    ) {
      const page = await revisionPdfFile.getPage(pageIndex);
      const pageContent = await revisionMarkupFile.readPage(page);
      markups = markups.concat(pageContent.markups);
      if (pageContent.sheetScale) {
        sheetScales[pageIndex] = pageContent.sheetScale;
      }
      if (slicer.isSliceExpired()) {
        await slicer.yieldToEventLoop();
      }
    }
    await adoptResources({ revisionMarkupFile, markups });
    return {
      markups,
      sheetScales,
      nextDNumber: await revisionMarkupFile.readNextDNumber(),
      syncState: readSyncState(revisionPdfFile),
    };
  }

  return {
    pdfFile,
    markupFile,
    loadPage,
    isFullyLoaded: () => loadedPagesByIndex.size === pdfFile.pageCount,
    buildUpdate,
    openCurrentFile,
    readRevisionContent,
  };
}
