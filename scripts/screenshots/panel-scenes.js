import { PDFHexString } from '@cantoo/pdf-lib';
import {
  ELEVATION,
  openDrawing,
  openLargeExport,
  openSampleElevation,
} from '../../e2e/support/drawing-setup.js';
import { buildPdf, buildTextContent } from '../../test-utils/pdf-fixtures.js';

const { cabinetCorners } = ELEVATION;
const SECTION_POINT = [810, 402];

/** Returns 300 sheets, of which the first 250 hold four desktop dimensions each. */
function buildLargeSet() {
  const feetFormat = { U: PDFHexString.fromText('ft'), C: 1 };
  const measure = {
    R: PDFHexString.fromText('1:48'),
    X: [{ ...feetFormat, C: 1 / 18 }],
    D: [feetFormat],
    A: [feetFormat],
  };
  const createDimension = (lengthPt, y) => ({
    Subtype: 'Line',
    IT: 'LineDimension',
    L: [72, y, 72 + lengthPt, y],
    Rect: [72, y - 10, 72 + lengthPt, y + 10],
    Measure: measure,
  });
  const pages = Array.from({ length: 300 }, (_, pageIndex) => ({
    mediaBox: [0, 0, 792, 612],
    content: `24 24 744 564 re S ${buildTextContent(`MW-${pageIndex + 1}`, [520, 48], { fontSize: 56 })}`,
    annotations:
      pageIndex < 250
        ? [150, 230, 310, 390].map(y => createDimension(y + pageIndex, y))
        : undefined,
  }));
  return buildPdf(pages);
}

const waitForProgressToEnd = app =>
  app.page
    .getByRole('region')
    .locator('[role=progressbar]')
    .first()
    .waitFor({ state: 'detached' });

export const scenes = {
  async scalePanel({ openApp, saveScreenshot }) {
    const app = await openApp();
    const { editor, panels } = await openSampleElevation(app, {
      isCalibrated: false,
    });
    await panels.openScalePanel();
    await app.getButton('Use these scales').waitFor();
    await saveScreenshot(app, 'scale-notes');
    await app.tapButton('Use these scales');
    await panels.openScalePanel();
    await panels.selectOption('Regions');
    await saveScreenshot(app, 'scale-regions');
    await app.tapButton(/^Region 1/);
    await saveScreenshot(app, 'scale-region-selected');
    await app.tapButton('Apply to other sheets');
    await panels.tapControl('checkbox', /^Sheet 1/);
    await saveScreenshot(app, 'scale-other-sheets');
    await app.tapButton('Apply to 1 sheet');
    await app.page.getByRole('region').waitFor({ state: 'detached' });
    await panels.tapCommand('Sheets');
    await waitForProgressToEnd(app);
    await saveScreenshot(app, 'sheet-navigator');
    await app.tapButton(/^Sheet 4/);
    await editor.waitForSheet();
    await panels.openScalePanel();
    await panels.selectOption('Printed note');
    await saveScreenshot(app, 'scale-no-note');
    await app.tapButton('Calibrate from a known length');
    await saveScreenshot(app, 'scale-calibrate');
    await editor.tapPoint([300, 400]);
    await editor.tapPoint([700, 400]);
    await panels.tapButtons('0', 'Set scale');
    await saveScreenshot(app, 'scale-known-length-error');
    await panels.tapButtons('Backspace', 'Use mm', '2', '4', '0', '0');
    await saveScreenshot(app, 'scale-known-length-metric');
  },

  async dimensionPanels({ openApp, saveScreenshot }) {
    const app = await openApp();
    const { editor, panels } = await openSampleElevation(app);
    await panels.tapCommand('Schedule');
    await saveScreenshot(app, 'schedule-empty');
    await app.tapButton('Draw a dimension');
    await editor.tapPoint(cabinetCorners[4]);
    await saveScreenshot(app, 'hint-dimension');
    await editor.tapPoint(SECTION_POINT);
    await saveScreenshot(app, 'scale-choice');
    await app.tapDialogButton('Cancel');
    await editor.selectTool('Capture');
    await editor.zoomToRect(ELEVATION.viewRect);
    await editor.tapPoint(ELEVATION.overallWidthText);
    await editor.selectTool('Select');
    await panels.tapButtons(
      'Add reading',
      '1',
      '2',
      '5',
      '7/8',
      'Next: Middle',
      '1',
      '2',
      '5',
      '5/8',
    );
    await saveScreenshot(app, 'reading-keypad');
    await app.tapButton('Done');
    await saveScreenshot(app, 'dimension-inspector');
    await app.tapButton(/^Bottom/);
    await saveScreenshot(app, 'reading-menu');
    await app.tapMenuItem('Rename');
    await app.page
      .getByLabel('Where it was taken')
      .fill('At counter height, behind the backsplash');
    await saveScreenshot(app, 'reading-name');
    await app.tapButton('Save');
    await app.tapButton(/^Left tags/);
    await panels.tapControl('checkbox', /^CL/);
    await saveScreenshot(app, 'dimension-tags');
    await panels.closePanel();
    await editor.selectTool('Capture');
    await editor.tapPoint(ELEVATION.overriddenWidthText);
    await editor.selectTool('Dimension');
    await editor.zoomToRect(ELEVATION.viewRect);
    await editor.drawDimension(cabinetCorners[1], cabinetCorners[3]);
    await panels.tapCommand('Schedule');
    await app.tapButton(/^D1/);
    await saveScreenshot(app, 'schedule');
  },

  async markupPanels({ openApp, saveScreenshot }) {
    const app = await openApp();
    const { editor, panels } = await openSampleElevation(app);
    await editor.zoomToRect(ELEVATION.viewRect);
    await editor.selectTool('Area');
    for (const point of [
      cabinetCorners[0],
      cabinetCorners[2],
      [409.5, 477],
      [139.5, 477],
    ]) {
      await editor.tapPoint(point);
    }
    await saveScreenshot(app, 'hint-point-controls');
    await app.tapButton('Done');
    await editor.selectTool('Count');
    await editor.tapPoint([480, 330]);
    await editor.tapPoint([610, 330]);
    await editor.selectTool('Text');
    await editor.tapPoint([430, 560]);
    await app.page.getByLabel('Note text').fill('Scribe to wall, 34 ½″ AFF');
    await saveScreenshot(app, 'text-entry');
    await app.tapButton('Done');
    await app.tapButton('Shapes');
    await saveScreenshot(app, 'shape-menu');
    await app.tapMenuItem('Region');
    await app.tapButton('Stamp');
    await saveScreenshot(app, 'stamp-chooser');
    await app.tapButton(/^Field Verified/i);
    await editor.tapPoint([280, 300]);
    await panels.tapButtons('Dimension', 'Dimension');
    await saveScreenshot(app, 'style-panel');
    await app.tapButton('More colours');
    await saveScreenshot(app, 'style-colour-wheel');
    await app.tapButton('Use this colour');
    await editor.selectTool('Select');
    await editor.longPressPoint([480, 330]);
    await saveScreenshot(app, 'markup-menu');
    await app.tapMenuItem('Edit');
    await saveScreenshot(app, 'count-inspector');
    await panels.tapCommand('Schedule');
    await panels.selectOption('Markups');
    await saveScreenshot(app, 'schedule-markups');
    await panels.tapButtons(/sq ft/, /sq ft/);
    await saveScreenshot(app, 'area-inspector');
    await panels.tapCommand('Export');
    await saveScreenshot(app, 'export-modes');
  },

  async exportStates({ openApp, saveScreenshot }) {
    const app = await openApp();
    await openLargeExport(app);
    await app.tapActionSheetButton(/^Clean/);
    await saveScreenshot(app, 'export-size-warning');
    await app.page.evaluate(() => {
      globalThis.sharing = Promise.withResolvers();
      globalThis.devServices.shareService.shareFile = () =>
        globalThis.sharing.promise;
    });
    await app.tapButton('Export anyway');
    await saveScreenshot(app, 'export-progress');
    await app.page.evaluate(() =>
      globalThis.sharing.reject(new Error('shareFile failed')),
    );
    await app.waitForText(/^Couldn't export/);
    await saveScreenshot(app, 'export-error');
  },

  async largeSetPanels({ openApp, saveScreenshot }) {
    const app = await openApp();
    const title =
      'Riverside Clinic, levels 1 to 6, architectural woodwork, issued for construction';
    const { panels } = await openDrawing(app, {
      title,
      bytes: await buildLargeSet(),
    });
    await panels.tapCommand('Schedule');
    await app.getButton('Export schedule').waitFor();
    await waitForProgressToEnd(app);
    await saveScreenshot(app, 'schedule-many-rows');
    await panels.tapCommand('Sheets');
    await waitForProgressToEnd(app);
    await saveScreenshot(app, 'sheet-navigator-many-sheets');
  },
};
