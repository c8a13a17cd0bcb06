import {
  generateSampleSet,
  SAMPLE_SET_TITLE,
} from '../../dev/sample-set/sample-set.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';
import { createEditorDriver } from './editor-driver.js';

/** Points on sheet 2 of the sample set, in PDF user space. */
export const ELEVATION = {
  viewRect: [40, 100, 740, 680],
  overallWidthText: [409, 181],
  overriddenWidthText: [612, 208],
  // The top corners of the wall cabinets, which are 24, 36, 30 and 30 inches wide.
  cabinetCorners: [139.5, 247.5, 409.5, 544.5, 679.5].map(x => [x, 612]),
};

/** Drives the editor's header, menus and panels at any window size. */
export function createPanelDriver(app) {
  const { page } = app;
  const tapControl = (role, name) =>
    page.getByRole(role, { name, exact: true }).tap();
  const getPanel = title =>
    page.getByRole('region', { name: title, exact: true });

  async function tapButtons(...labels) {
    for (const label of labels) await app.tapButton(label);
  }

  /** Taps Sheets, Schedule or Export, which the compact layout keeps in a menu. */
  async function tapCommand(label) {
    if (await app.getButton('More').isVisible()) {
      await app.tapButton('More');
      await tapControl('menuitem', label);
    } else {
      await app.tapButton(label);
    }
  }

  /** Returns the text of each schedule row, with its cells separated by ' | '. */
  async function readScheduleRows() {
    const rows = getPanel('Dimension schedule').getByRole('button', {
      name: /^D\d/,
    });
    await rows.first().waitFor();
    return (await rows.allInnerTexts()).map(text =>
      text.split('\n').join(' | '),
    );
  }

  return {
    getPanel,
    tapControl,
    tapButtons,
    tapCommand,
    readScheduleRows,
    openScalePanel: () => app.tapButton(/^Scale: /),
    closePanel: () =>
      page.getByRole('button', { name: 'Close', exact: true }).last().tap(),
  };
}

/** Imports and opens a drawing. Returns the drivers of its sheet and of its panels. */
export async function openDrawing(app, { title, bytes }) {
  await app.importDocument({ title, bytes });
  await app.openDocument(title);
  const editor = await createEditorDriver(app.page);
  await editor.waitForSheet();
  return { editor, panels: createPanelDriver(app) };
}

/** Opens sheet 2 of the sample set and, if `isCalibrated`, accepts its proposed scales. */
export async function openSampleElevation(app, { isCalibrated = true } = {}) {
  const { editor, panels } = await openDrawing(app, {
    title: SAMPLE_SET_TITLE,
    bytes: await generateSampleSet(),
  });
  await app.tapButton('Next sheet');
  await editor.waitForSheet();
  if (isCalibrated) {
    await panels.openScalePanel();
    await app.tapButton('Use these scales');
  }
  return { editor, panels };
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
  await app.tapButton('More for Permit set');
  await app.page.getByRole('menuitem', { name: 'Export' }).tap();
}
