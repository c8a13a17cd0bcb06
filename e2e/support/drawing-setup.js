// Brings a signed-in app to the state in which a test or a screenshot scene starts.
import {
  generateSampleSet,
  SAMPLE_SET_TITLE,
} from '../../dev/sample-set/sample-set.js';
import { buildPdf, buildTextContent } from '../../test-utils/pdf-fixtures.js';
import { createEditorDriver } from './editor-driver.js';
import { chooseTileAction } from './library-driver.js';
import { createPanelDriver } from './panel-driver.js';

/** A 1/4" scale note as page content, and a point on it. */
export const SCALE_NOTE = {
  content: buildTextContent(`1/4" = 1'-0"`, [250, 200]),
  point: [275, 203],
};

/** Points on sheet 2 of the sample set, in PDF user space. */
export const ELEVATION = {
  viewRect: [40, 100, 740, 680],
  overallWidthText: [409, 181],
  overriddenWidthText: [612, 208],
  // The top corners of the wall cabinets, which are 24, 36, 30 and 30 inches wide.
  cabinetCorners: [139.5, 247.5, 409.5, 544.5, 679.5].map(x => [x, 612]),
};

/** Imports and opens a drawing. Returns `app` and the drivers of its sheet and panels. */
export async function openDrawing(app, { title, bytes }) {
  await app.importDocument({ title, bytes });
  await app.openDocument(title);
  const editor = await createEditorDriver(app.page);
  await editor.waitForSheet();
  return { app, editor, panels: createPanelDriver(app) };
}

/** Adopts SCALE_NOTE, which the open sheet must contain. */
export async function adoptScaleNote({ app, editor, panels }) {
  await panels.openScalePanel();
  await editor.tapPoint(SCALE_NOTE.point);
  await app.waitForText('From note');
}

/** Opens sheet 2 of the sample set and, if `isCalibrated`, accepts its proposed scales. */
export async function openSampleElevation(app, { isCalibrated = true } = {}) {
  const { editor, panels } = await openDrawing(app, {
    title: SAMPLE_SET_TITLE,
    bytes: await generateSampleSet(),
  });
  await editor.goToNextSheet();
  if (isCalibrated) {
    await panels.openScalePanel();
    await app.tapButton('Use these scales');
    await panels.getPanel('Sheet scale').waitFor({ state: 'detached' });
  }
  return { app, editor, panels };
}

/** Imports a small drawing, records its size as 212 MB, and opens its export from the library. */
export async function openLargeExport(app) {
  await app.importDocument({ title: 'Permit set', bytes: await buildPdf() });
  const [record] = await app.readRecords();
  await app.page.evaluate(
    ([key, value]) => globalThis.devServices.keyValueStore.setItem(key, value),
    [
      `users/${app.user.id}/documents/${record.id}`,
      { ...record, originalByteCount: 212_000_000 },
    ],
  );
  await app.restartApp();
  await chooseTileAction(app, 'Permit set', 'Export');
}
