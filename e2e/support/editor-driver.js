import { multiplyMatrices, transformPoint } from '../../src/geometry/matrix.js';
import { getPageTransform } from '../../src/geometry/page-transform.js';
import {
  getRectCenter,
  getRectHeight,
  getRectWidth,
  transformRect,
} from '../../src/geometry/rect.js';
import { createMemorySource } from '../../src/pdf/byte-source.js';
import { openPdfSource } from '../../src/pdf/pdf-file.js';
import { createDeviceDriver } from './device-driver.js';
import { waitForPixels } from './screen-pixels.js';
import { waitForStableElement } from './stable-element.js';
import { createTouchDriver } from './touch-driver.js';

const MAX_PINCH_RADIUS_PX = 120;
const MAX_PINCH_FACTOR = 8;
// Keeps a zoomed rectangle clear of the hint bar and the floating buttons.
const ZOOM_MARGIN_PX = 64;

/** Drives the sheet with real touch events. Points and rectangles are in PDF user space. */
export async function createEditorDriver(page) {
  const touch = await createTouchDriver(page);
  const device = createDeviceDriver(page);
  const canvas = page.getByRole('img', { name: /^Drawing sheet \d+/ });
  const paper = canvas.getByTestId('sheet-paper');
  let pdfFile = null;

  async function openShownDocument() {
    for (const record of await device.readRecords()) {
      if (
        await page
          .getByRole('heading', { name: record.title, exact: true })
          .isVisible()
      ) {
        const bytes = await device.readStoredFile(record.workingPath);
        return openPdfSource(createMemorySource(new Uint8Array(bytes)));
      }
    }
    throw new Error('no document record has the title in the header');
  }

  async function getSheetIndex() {
    const label = await canvas.getAttribute('aria-label');
    return Number(label.match(/\d+/)[0]) - 1;
  }

  /** Waits until the sheet is stationary, and returns the matrix from user space to the window. */
  async function getUserToWindowMatrix() {
    await waitForStableElement(paper);
    pdfFile ??= await openShownDocument();
    const { width, height, userToDisplay } = getPageTransform(
      await pdfFile.getPage(await getSheetIndex()),
    );
    const box = await paper.boundingBox();
    const scale = Math.min(box.width / width, box.height / height);
    const x = box.x + (box.width - width * scale) / 2;
    const y = box.y + (box.height - height * scale) / 2;
    return multiplyMatrices(userToDisplay, [scale, 0, 0, scale, x, y]);
  }

  const getWindowPoint = async point =>
    transformPoint(await getUserToWindowMatrix(), point);

  /** Waits until the sheet is stationary, rendered and analyzed. */
  async function waitForSheet() {
    await getUserToWindowMatrix();
    await canvas
      .and(page.locator('[aria-busy="false"]'))
      .filter({ hasNot: page.locator('[aria-busy="true"]') })
      .waitFor();
  }

  async function goToNextSheet() {
    const nextIndex = (await getSheetIndex()) + 1;
    await page.getByRole('button', { name: 'Next sheet' }).tap();
    await page
      .getByRole('img', { name: `Drawing sheet ${nextIndex + 1},` })
      .waitFor();
    await waitForSheet();
  }

  const tapPoint = async point => touch.tapPoint(await getWindowPoint(point));
  const pressPoint = async point =>
    touch.pressFingers(await getWindowPoint(point));
  const slideToPoint = async point =>
    touch.moveFingers(await getWindowPoint(point));

  async function tapPoints(...points) {
    for (const point of points) await tapPoint(point);
  }

  async function dragPoint(start, ...path) {
    const matrix = await getUserToWindowMatrix();
    await touch.pressFingers(transformPoint(matrix, start));
    for (const point of path) {
      await touch.moveFingers(transformPoint(matrix, point));
    }
    await touch.releaseFingers();
  }

  async function longPressPoint(point) {
    await pressPoint(point);
    await page.getByRole('menuitem').first().waitFor();
    await touch.releaseFingers();
  }

  function pinchWindow(start, end, factor) {
    const endRadius = MAX_PINCH_RADIUS_PX * Math.min(factor, 1);
    const getFingers = ([x, y], radius) => [
      [x - radius, y],
      [x + radius, y],
    ];
    return touch.dragFingers(
      getFingers(start, endRadius / factor),
      getFingers(end, endRadius),
    );
  }

  /** Pinches until `rect`, whose centre must be visible, fills the canvas. */
  async function zoomToRect(rect) {
    const windowRect = transformRect(await getUserToWindowMatrix(), rect);
    const box = await canvas.boundingBox();
    const center = [box.x + box.width / 2, box.y + box.height / 2];
    const factor = Math.min(
      box.width / getRectWidth(windowRect),
      (box.height - 2 * ZOOM_MARGIN_PX) / getRectHeight(windowRect),
    );
    await pinchWindow(
      getRectCenter(windowRect),
      center,
      Math.min(factor, MAX_PINCH_FACTOR),
    );
    if (factor > MAX_PINCH_FACTOR)
      await pinchWindow(center, center, factor / MAX_PINCH_FACTOR);
    await waitForSheet();
  }

  const selectTool = label =>
    page
      .getByRole('toolbar')
      .getByRole('button', { name: label, exact: true })
      .tap();

  return {
    waitForSheet,
    waitForMarkupCount: count =>
      page
        .getByRole('img', { name: new RegExp(`, ${count} markups?$`) })
        .waitFor(),
    /** Waits for a pixel near `point` that satisfies `isMatch`. See `waitForPixels`. */
    waitForPixelsAt: async (point, radiusPx, isMatch) =>
      waitForPixels(page, await getWindowPoint(point), radiusPx, isMatch),
    getSheetIndex,
    getWindowPoint,
    goToNextSheet,
    selectTool,
    tapPoint,
    tapPoints,
    pressPoint,
    slideToPoint,
    releasePoint: touch.releaseFingers,
    dragPoint,
    longPressPoint,
    zoomToRect,
    /** The Dimension tool must be active. */
    drawDimension: tapPoints,
  };
}
