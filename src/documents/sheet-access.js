import { getAppearanceKey } from '../markups/desktop-appearance.js';
import { loadLinework } from './load-linework.js';
import { selectPageMarkups } from './store/document-store.js';

/** Returns a session's methods for the linework and the rendered files of its sheets. */
export function createSheetAccess({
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
