// Small updates that, appended to a copy of a sheet file, change which part of it shows.
import { multiplyMatrices } from '../geometry/matrix.js';
import { getPageTransform } from '../geometry/page-transform.js';
import {
  createContentStream,
  formatMatrixOperator,
  listRawElements,
} from './page-content.js';
import { patchDict } from './pdf-objects.js';
import { createUpdateWriter } from './update-writer.js';

const MAX_IMAGE_SIDE_PX = 4096;

/** Android truncates page sizes to whole points, which displaces a page with a fractional box. */
export function roundRectOutward(rect) {
  const minX = Math.floor(rect[0]);
  const minY = Math.floor(rect[1]);
  return [
    minX,
    minY,
    Math.max(Math.ceil(rect[2]), minX + 1),
    Math.max(Math.ceil(rect[3]), minY + 1),
  ];
}

/** Returns the update that crops the page of `sheetPdfFile` to `rect`. */
export async function buildRegionUpdate(sheetPdfFile, rect) {
  const page = await sheetPdfFile.getPage(0);
  return createUpdateWriter({ basePdfFile: sheetPdfFile }).buildUpdate([
    [page.ref, patchDict(page.dict, { MediaBox: rect, CropBox: rect })],
  ]);
}

/**
 * Returns the update after which `rect`, upright as displayed, exactly fills a page whose
 * size in points is its size in pixels: the image renderer draws one pixel per point.
 * Pattern fills ignore the content's matrix, so their tiles keep their unscaled size.
 */
export async function buildImageUpdate(sheetPdfFile, rect, pixelsPerPoint) {
  const page = await sheetPdfFile.getPage(0);
  const { width, height, userToDisplay } = getPageTransform({
    cropBox: rect,
    rotation: page.rotation,
  });
  const scale = Math.min(
    pixelsPerPoint,
    MAX_IMAGE_SIDE_PX / Math.max(width, height),
  );
  const widthPx = Math.max(1, Math.round(width * scale));
  const heightPx = Math.max(1, Math.round(height * scale));
  const displayToImage = [
    widthPx / width,
    0,
    0,
    -heightPx / height,
    0,
    heightPx,
  ];
  const matrixStream = createContentStream(
    sheetPdfFile.context,
    formatMatrixOperator(multiplyMatrices(userToDisplay, displayToImage)),
  );

  const writer = createUpdateWriter({ basePdfFile: sheetPdfFile });
  const matrixRef = writer.allocateRef();
  const pageDict = patchDict(page.dict, {
    MediaBox: [0, 0, widthPx, heightPx],
    Rotate: 0,
    Contents: [matrixRef].concat(
      await listRawElements(sheetPdfFile, page.dict, 'Contents'),
    ),
  });
  return writer.buildUpdate([
    [matrixRef, matrixStream],
    [page.ref, pageDict],
  ]);
}
