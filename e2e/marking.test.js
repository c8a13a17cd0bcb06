import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { getRectWidth } from '../src/geometry/rect.js';
import { createMarkup } from '../src/markups/markup.js';
import { startLibrary } from '../test-utils/library-fixtures.js';
import {
  buildPdf,
  createForm,
  createStream,
  writeTemporaryFile,
} from '../test-utils/pdf-fixtures.js';
import { dumpPdf, renderPage } from '../test-utils/pdf-tools.js';
import {
  adoptScaleNote,
  openDrawing,
  SCALE_NOTE,
} from './support/drawing-setup.js';
import {
  isBlackPixel,
  isRedPixel,
  isYellowPixel,
} from './support/screen-pixels.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

const openPdf = async bytes =>
  openDrawing(await openApp(), { title: 'Nurse station', bytes });

async function readSavedFile(app) {
  await app.waitForText('Sheet 1 of 1 · Saved');
  const [record] = await app.readRecords();
  return app.readStoredFile(record.workingPath);
}

test('offline, an area can be drawn, undone and redone, and autosave stores it', async () => {
  const { app, editor, panels } = await openPdf(
    await buildPdf([SCALE_NOTE.content]),
  );
  await app.setOffline(true);
  await adoptScaleNote({ app, editor, panels });
  await editor.selectTool('Area');

  await editor.tapPoints(
    [100, 400],
    [244, 400],
    [244, 472],
    [100, 472],
    [100, 400],
  );
  await editor.waitForMarkupCount(1);
  await app.getButton('Undo').first().tap();
  await editor.waitForMarkupCount(0);
  await app.tapButton('Redo');
  await editor.waitForMarkupCount(1);

  await editor.selectTool('Select');
  await editor.tapPoint([170, 430]);
  await app.waitForText('32.00 sq ft');
  expect(dumpPdf(writeTemporaryFile(await readSavedFile(app)))).toContain(
    '/PolygonDimension',
  );
});

test('a second finger cancels a pen stroke', async () => {
  const { app, editor } = await openPdf(await buildPdf());
  await editor.selectTool('Pen');
  await editor.pressPoint([100, 400]);
  await editor.slideToPoint([200, 450]);

  await app.touch.pressFingers(
    await editor.getWindowPoint([200, 450]),
    await editor.getWindowPoint([400, 450]),
  );
  await app.touch.releaseFingers();

  await editor.waitForSheet();
  expect(await app.getButton('Undo').isDisabled()).toBe(true);
});

test('a line stays black under the highlighter', async () => {
  const { editor } = await openPdf(await buildPdf(['100 396 300 8 re f']));
  await editor.selectTool('Highlight');

  await editor.dragPoint([150, 400], [500, 400]);
  await editor.waitForMarkupCount(1);
  await editor.waitForPixelsAt([450, 400], 2, isYellowPixel);

  const blackRect = await editor.waitForPixelsAt([250, 400], 2, isBlackPixel);
  // All four columns of the sample are black.
  expect(getRectWidth(blackRect)).toBe(3);
});

async function buildPdfWithAuthorInk(author) {
  const { library, importPdf } = await startLibrary(undefined, author);
  const { id } = await importPdf(await buildPdf());
  const session = await library.openDocument(id);
  const page = await session.loadPage(0);
  session.document.addMarkup(
    createMarkup('pen', {
      page,
      geometry: {
        points: [
          [200, 400],
          [400, 400],
        ],
      },
    }),
  );
  await session.closeSession();
  return readFileSync(await library.exportDocument(id, { mode: 'editable' }));
}

test("trying to move another author's ink shows an info toast and selects nothing", async () => {
  const author = {
    id: 'project-lead',
    displayName: 'Project Lead',
    initials: 'PL',
  };
  const { app, editor, panels } = await openPdf(
    await buildPdfWithAuthorInk(author),
  );

  await editor.tapPoint([300, 400]);
  await app.waitForAlert(
    'This ink is locked. Only Project Lead can change it.',
  );
  await editor.dragPoint([300, 400], [300, 430]);

  await editor.waitForPixelsAt([300, 400], 3, isRedPixel);
  expect(await panels.getPanel('Pen').count()).toBe(0);
  expect(await app.getButton('Undo').isDisabled()).toBe(true);
});

/** Returns a page with a black bar, and an Acrobat picture whose left half is red and whose right half is transparent. */
function buildPdfWithTransparentPicture() {
  const image = { Subtype: 'Image', Width: 4, Height: 1, BitsPerComponent: 8 };
  const mask = createStream(Uint8Array.of(255, 255, 0, 0), {
    ...image,
    ColorSpace: 'DeviceGray',
  });
  const pixels = Uint8Array.from({ length: 12 }, (_, index) =>
    index % 3 === 0 ? 255 : 0,
  );
  const picture = createStream(pixels, {
    ...image,
    ColorSpace: 'DeviceRGB',
    SMask: mask,
  });
  const appearance = createForm('200 0 0 100 0 0 cm /Picture Do', {
    BBox: [0, 0, 200, 100],
    Resources: { XObject: { Picture: picture } },
  });
  const annotation = {
    Type: 'Annot',
    Subtype: 'Stamp',
    F: 4,
    Rect: [100, 500, 300, 600],
    AP: { N: appearance },
  };
  return buildPdf([
    { content: '50 330 500 40 re f', annotations: [annotation] },
  ]);
}

async function listImageHashes(bytes) {
  const { context } = await PDFDocument.load(new Uint8Array(bytes));
  return context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object.contents &&
        object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'),
    )
    .map(([, { contents }]) =>
      createHash('sha256').update(contents).digest('hex'),
    );
}

test('a transparent desktop picture stays transparent and keeps its bytes when moved and saved', async () => {
  const originalBytes = await buildPdfWithTransparentPicture();
  const { app, editor } = await openPdf(originalBytes);

  await editor.tapPoint([150, 550]);
  await editor.dragPoint([150, 550], [150, 350]);

  await editor.waitForPixelsAt([125, 350], 2, isRedPixel);
  await editor.waitForPixelsAt([275, 350], 2, isBlackPixel);
  const savedBytes = await readSavedFile(app);
  const { width, height, data } = renderPage(writeTemporaryFile(savedBytes));
  const getSavedPixel = (x, y) => [
    ...data.subarray(((height - y) * width + x) * 4).subarray(0, 3),
  ];
  expect([getSavedPixel(125, 350), getSavedPixel(275, 350)]).toEqual([
    [255, 0, 0],
    [0, 0, 0],
  ]);
  expect(await listImageHashes(savedBytes)).toHaveLength(2);
  expect(await listImageHashes(savedBytes)).toEqual(
    await listImageHashes(originalBytes),
  );
});
