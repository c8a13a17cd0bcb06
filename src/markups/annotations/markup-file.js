// The markups, scales and D-number counter of one opened PDF. docs/pdf-format.md describes the format.
import { createTimeSlicer } from '../../core/time-slicer.js';
import { getRawEntry, patchDict } from '../../pdf/pdf-objects.js';
import { hasDesktopAppearance } from '../desktop-appearance.js';
import { adoptPage } from './adopt-page.js';
import { listAppearanceDicts } from './annotation-parts.js';
import { createMarkupWriter } from './markup-writer.js';
import { createObjectCopier } from './object-copier.js';
import { loadPrivateData, writePrivateData } from './private-data.js';
import { readStoredPage } from './read-page.js';
import { createSharedObjects } from './shared-objects.js';
import { writePage } from './write-page.js';

const FIRST_D_NUMBER = 1;

/** `allocateRef()` returns an unused reference, and is needed only to write. Calls must not overlap. */
export function createMarkupFile({ pdfFile, allocateRef }) {
  const sharedObjects = createSharedObjects({ pdfFile, allocateRef });
  const writeMarkupIfEdited = createMarkupWriter({
    sharedObjects,
    allocateRef,
  });
  const storedPagesByIndex = new Map();
  const usedIds = new Set();
  // By `appearance.sourceId`. A duplicate serves as the source once its original is deleted.
  const appearanceSources = new Map();

  function addAppearanceSources(sources) {
    sources.forEach(source => {
      const sourceId = source.markup.appearance?.sourceId;
      if (sourceId && !appearanceSources.has(sourceId))
        appearanceSources.set(sourceId, source);
    });
  }

  /** A dimension that a desktop program made or copied has a null `dNumber` until one is saved for it. */
  async function readPage(page) {
    if (!storedPagesByIndex.has(page.pageIndex)) {
      storedPagesByIndex.set(
        page.pageIndex,
        await readStoredPage({
          pdfFile,
          page,
          usedIds,
          slicer: createTimeSlicer(),
        }),
      );
    }
    const { sources, viewports } = storedPagesByIndex.get(page.pageIndex);
    addAppearanceSources(sources);
    const markups = [];
    sources.forEach(({ markup, group }) => {
      markups.push(markup);
      if (markup.image)
        sharedObjects.registerImage(
          markup.image.id,
          group[0].privateData.imageRefs,
        );
    });
    return {
      markups,
      sheetScale: viewports.sheetScale,
      desktopViewports: viewports.desktopViewports,
    };
  }

  /**
   * Makes the markups of `revisionMarkupFile`, another update to `basePdfFile`, drawable and savable
   * here with all that their annotations hold. Both files must have read the same pages.
   */
  async function adoptAnnotations(revisionMarkupFile, basePdfFile) {
    const isInBase = ref =>
      ref.objectNumber < basePdfFile.crossReference.objectCount;
    const slicer = createTimeSlicer();
    const copyObject = createObjectCopier({
      revisionPdfFile: revisionMarkupFile.pdfFile,
      context: pdfFile.context,
      isInBase,
      allocateRef,
      setObject: sharedObjects.setCopiedObject,
    });
    for (const [pageIndex, storedPage] of storedPagesByIndex) {
      const adoptedPage = await adoptPage({
        pdfFile,
        storedPage,
        revisionPage: revisionMarkupFile.getStoredPage(pageIndex),
        isInBase,
        copyObject,
        slicer,
      });
      storedPagesByIndex.set(pageIndex, adoptedPage);
      addAppearanceSources(adoptedPage.sources);
    }
  }

  async function readNextDNumber() {
    const { nextDNumber } = await loadPrivateData(pdfFile, pdfFile.catalog);
    return Number.isSafeInteger(nextDNumber) && nextDNumber > FIRST_D_NUMBER
      ? nextDNumber
      : FIRST_D_NUMBER;
  }

  function groupByPageIndex(markups) {
    const markupsByPageIndex = new Map(
      [...storedPagesByIndex.keys()].map(pageIndex => [pageIndex, []]),
    );
    Object.values(markups).forEach(markup =>
      markupsByPageIndex.get(markup.pageIndex).push(markup),
    );
    return markupsByPageIndex;
  }

  function writeCatalog(nextDNumber) {
    const { catalog, trailer } = pdfFile;
    const entries = writePrivateData(catalog, {
      nextDNumber,
      fontRefs: sharedObjects.fontRefs,
    });
    return [getRawEntry(trailer, 'Root'), patchDict(catalog, entries)];
  }

  /**
   * Returns every [ref, object] in which the given state differs from `pdfFile`. The page of each
   * markup and scale must have been read. A markup that was read and is not in `markups` is deleted.
   * `options` are { units, userId, isAppearanceRequired }. The last is for flattening: it gives an
   * appearance stream to each desktop annotation that has none.
   */
  async function writeObjects({
    markups,
    sheetScales,
    nextDNumber,
    ...options
  }) {
    const slicer = createTimeSlicer();
    sharedObjects.registerFonts(
      (await loadPrivateData(pdfFile, pdfFile.catalog)).fontRefs,
    );
    const objectLists = [];
    for (const [pageIndex, pageMarkups] of groupByPageIndex(markups)) {
      const storedPage = storedPagesByIndex.get(pageIndex);
      const writtenMarkupsById = new Map();
      for (const markup of pageMarkups) {
        const writtenMarkup = await writeMarkupIfEdited(markup, storedPage, {
          ...options,
          appearanceSources,
          slicer,
        });
        if (writtenMarkup) writtenMarkupsById.set(markup.id, writtenMarkup);
        if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      }
      objectLists.push(
        writePage({
          storedPage,
          markups: pageMarkups,
          writtenMarkupsById,
          sheetScale: sheetScales[pageIndex],
          units: options.units,
        }),
      );
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
    return [
      ...objectLists.flat(),
      ...sharedObjects.objects,
      writeCatalog(nextDNumber),
    ];
  }

  /** Returns the annotation dictionaries, at their current positions, of the `markups` that have a desktop appearance. */
  function listDesktopAnnotations(markups) {
    return markups.filter(hasDesktopAppearance).flatMap(markup =>
      listAppearanceDicts(markup, {
        sources: storedPagesByIndex.get(markup.pageIndex).sources,
        appearanceSources,
      }),
    );
  }

  const { addPhoto, loadImage } = sharedObjects;
  return {
    pdfFile,
    readPage,
    readNextDNumber,
    writeObjects,
    listDesktopAnnotations,
    getStoredPage: pageIndex => storedPagesByIndex.get(pageIndex),
    adoptAnnotations,
    addPhoto,
    loadImage,
  };
}
