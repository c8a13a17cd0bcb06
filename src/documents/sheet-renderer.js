import { createTaskQueue } from '../core/task-queue.js';
import { throwIfAborted } from '../core/time-slicer.js';
import { getRectLongSide } from '../geometry/rect.js';
import { verifyFileSize } from '../pdf/file-sink.js';
import { ignoreContentError } from '../pdf/pdf-errors.js';
import { openPdfFile } from '../pdf/pdf-file.js';
import { writeSheetFile } from '../pdf/sheet-file.js';
import {
  buildImageUpdate,
  buildRegionUpdate,
  roundRectOutward,
} from '../pdf/sheet-views.js';
import { ignoreError } from './storage-errors.js';

const THUMBNAIL_SIDE_PX = 640;

/**
 * Creates the cached files that the native renderers draw. A sheet is { name, pdfFile, page,
 * listAnnotations }, where `name` changes whenever `listAnnotations()` would.
 */
export function createSheetRenderer({ services, caches }) {
  const { fileSystem, crypto } = services;
  // A gallery asks for many thumbnails at once, and each render holds a page in memory.
  const enqueueThumbnail = createTaskQueue();

  async function openCachedSheet({ name, pdfFile, page, listAnnotations }) {
    const path = await caches.sheets.getFile(`${name}.pdf`, async outputPath =>
      writeSheetFile({
        pdfFile,
        page,
        annotations: await listAnnotations(),
        fileSystem,
        path: outputPath,
      }),
    );
    return { path, pdfFile: await openPdfFile({ fileSystem, path }) };
  }

  /** Replaces a cached file that a power failure has damaged. */
  async function openSheet(sheet) {
    const sheetFile = await openCachedSheet(sheet).catch(ignoreContentError);
    if (sheetFile) {
      return sheetFile;
    }
    await caches.sheets.removeFile(`${sheet.name}.pdf`);
    return openCachedSheet(sheet);
  }

  // The native views do not reload new bytes at a path that they have shown.
  const createUniqueName = (sheet, extension) =>
    `${sheet.name}-${crypto.createUuid()}.${extension}`;

  async function writeUpdatedSheet(sheet, path, buildUpdate) {
    const sheetFile = await openSheet(sheet);
    const updateBytes = await buildUpdate(sheetFile.pdfFile);
    await fileSystem.copyFile(sheetFile.path, path);
    await fileSystem.appendFile(path, updateBytes);
    const byteCount = sheetFile.pdfFile.source.length + updateBytes.length;
    await verifyFileSize({ fileSystem, path, byteCount });
  }

  async function createRegionFile(sheet, visibleRect) {
    const rect = roundRectOutward(visibleRect);
    const path = await caches.regions.getFile(
      createUniqueName(sheet, 'pdf'),
      outputPath =>
        writeUpdatedSheet(sheet, outputPath, sheetPdfFile =>
          buildRegionUpdate(sheetPdfFile, rect),
        ),
    );
    return { path, rect };
  }

  async function renderImage({ sheet, rect, pixelsPerPoint, outputPath }) {
    const name = createUniqueName(sheet, 'pdf');
    const pdfPath = await caches.imageSources.getFile(name, path =>
      writeUpdatedSheet(sheet, path, sheetPdfFile =>
        buildImageUpdate(sheetPdfFile, rect, pixelsPerPoint),
      ),
    );
    await services.renderPageImage({ pdfPath, outputPath });
    await caches.imageSources.removeFile(name).catch(ignoreError);
  }

  async function renderRegionImage(sheet, rect, pixelsPerPoint) {
    const path = await caches.regionImages.getFile(
      createUniqueName(sheet, 'jpg'),
      outputPath => renderImage({ sheet, rect, pixelsPerPoint, outputPath }),
    );
    return { path, rect };
  }

  /** `loadSheet` is called only if no thumbnail called `name` is cached. */
  async function getThumbnailPath({ name, loadSheet, signal }) {
    const fileName = `${name}.jpg`;
    async function renderThumbnail(outputPath) {
      const sheet = await loadSheet();
      const rect = sheet.page.cropBox;
      const pixelsPerPoint = THUMBNAIL_SIDE_PX / getRectLongSide(rect);
      await renderImage({ sheet, rect, pixelsPerPoint, outputPath });
    }
    return (
      (await caches.thumbnails.findFile(fileName)) ??
      enqueueThumbnail(() => {
        throwIfAborted(signal);
        return caches.thumbnails.getFile(fileName, renderThumbnail);
      })
    );
  }

  return {
    getSheetFile: async sheet => (await openSheet(sheet)).path,
    createRegionFile,
    renderRegionImage,
    getThumbnailPath,
  };
}
