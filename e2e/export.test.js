import { PDFDocument } from '@cantoo/pdf-lib';
import { nodeCrypto } from '../dev/node/services.js';
import { buildPdf } from '../test-utils/pdf-fixtures.js';
import { openDrawing, openLargeExport } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

async function countAnnotations(bytes) {
  const document = await PDFDocument.load(new Uint8Array(bytes));
  return document.getPage(0).node.Annots()?.size() ?? 0;
}

/** Draws one pen stroke on a new drawing and exports it in the mode that `modePattern` names. */
async function exportMarkedDrawing(modePattern) {
  const app = await openApp();
  const originalBytes = await buildPdf(['100 400 m 500 400 l S']);
  const { editor } = await openDrawing(app, {
    title: 'Pantry',
    bytes: originalBytes,
  });
  await editor.selectTool('Pen');
  await editor.dragPoint([150, 500], [450, 300]);
  await app.tapButton('Export');
  const { bytes } = await app.captureSharedFile(() =>
    app.tapActionSheetButton(modePattern),
  );
  return { originalBytes, exportedBytes: bytes };
}

test('a clean export has no annotations and matches the original hash', async () => {
  const { originalBytes, exportedBytes } = await exportMarkedDrawing(/^Clean/);

  expect(await countAnnotations(exportedBytes)).toBe(0);
  expect(await nodeCrypto.hashBytes(exportedBytes)).toBe(
    await nodeCrypto.hashBytes(originalBytes),
  );
});

test('an editable export holds a stroke that autosave has not yet written', async () => {
  const { exportedBytes } = await exportMarkedDrawing(/^Editable/);

  expect(await countAnnotations(exportedBytes)).toBe(1);
});

test('a file over 200 MB is exported after a warning', async () => {
  const app = await openApp();
  await openLargeExport(app);

  await app.tapActionSheetButton(/^Clean/);

  await app.waitForText(/^This file is about 212 MB/);
  const file = await app.captureSharedFile(() =>
    app.tapButton('Export anyway'),
  );
  expect(file.name).toMatch(/^Permit set.*\.pdf$/);
});
