import { waitUntil } from '../../dev/backend/wait-until.js';
import {
  ELEVATION,
  openDrawing,
  openSampleElevation,
} from '../../e2e/support/drawing-setup.js';
import { chooseTileAction } from '../../e2e/support/library-driver.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';

export const scenes = {
  async snapping({ openApp, saveScreenshot }) {
    const app = await openApp();
    const { editor, panels } = await openSampleElevation(app);
    await editor.zoomToRect(ELEVATION.viewRect);
    await editor.selectTool('Dimension');
    await panels.selectOption('Horizontal');
    await editor.drawDimension([126, 612], [693, 612]);
    await editor.tapPoint([247.5, 387]);
    await editor.pressPoint([500, 420]);
    await editor.slideToPoint([543, 386]);
    await saveScreenshot(app, 'canvas-snapping');
  },

  async openingFailure({ openApp, saveScreenshot }) {
    const app = await openApp();
    await app.importDocument({
      title: 'Reception desk',
      bytes: await buildPdf(),
    });
    await app.page.evaluate(
      'devServices.fileSystem.removePath(devServices.fileSystem.documentDirectory)',
    );
    await app.openDocument('Reception desk');
    await app.waitForText("This drawing can't be opened");
    await saveScreenshot(app, 'editor-open-failed');
  },

  async recoveredVersion({ openApp, saveScreenshot }) {
    const title = 'Reception desk';
    const app = await openApp();
    const { editor } = await openDrawing(app, {
      title,
      bytes: await buildPdf(),
    });
    await editor.selectTool('Count');
    await editor.tapPoint([300, 400]);
    await editor.waitForMarkupCount(1);
    await app.tapButton('Back');
    const { workingPath } = await waitUntil(
      async () =>
        (await app.readRecords()).find(record => record.previousVersion),
      'the save',
    );
    await app.page.evaluate(
      `devServices.fileSystem.removePath(devServices.fileSystem.documentDirectory + '/${workingPath}')`,
    );
    await app.restartApp();
    await chooseTileAction(app, title, 'Export');
    await app.tapActionSheetButton(/^Flattened/);
    await app.getButton('Export anyway').waitFor();
    await saveScreenshot(app, 'export-recovered');
    await app.restartApp();
    await app.openDocument(title);
    await app.waitForText('Previous version opened');
    await saveScreenshot(app, 'editor-recovered');
  },

  async scannedSheet({ openApp, saveScreenshot }) {
    const app = await openApp();
    const { editor, panels } = await openSampleElevation(app, {
      isCalibrated: false,
    });
    await editor.goToNextSheet();
    await editor.goToNextSheet();
    await panels.openScalePanel();
    await editor.waitForSheet();
    await editor.tapPoint([270, 189]);
    await editor.pressPoint([560, 230]);
    await editor.slideToPoint([594, 189]);
    await saveScreenshot(app, 'canvas-scan-loupe');
  },

  async markupKinds({ openApp, saveScreenshot }) {
    const app = await openApp();
    const { editor } = await openSampleElevation(app);
    await editor.zoomToRect(ELEVATION.viewRect);
    await editor.selectTool('Highlight');
    await editor.dragPoint([370, 183], [450, 183]);
    await editor.selectTool('Pen');
    await editor.dragPoint([560, 440], [575, 420], [620, 470]);
    await editor.selectTool('Cloud');
    await editor.dragPoint([560, 192], [670, 226]);
    await editor.selectTool('Area');
    await editor.tapPoints(
      [139.5, 612],
      [247.5, 612],
      [247.5, 477],
      [139.5, 477],
      [139.5, 612],
    );
    await editor.selectTool('Count');
    await editor.tapPoints([290, 560], [370, 560], [450, 560]);
    await editor.selectTool('Callout');
    await editor.tapPoints([200, 396], [250, 440]);
    await app.page
      .getByRole('textbox', { name: 'Callout text' })
      .fill('Scribe top ±1/8″');
    await saveScreenshot(app, 'canvas-typing');
    await app.tapButton('Done');
    await editor.selectTool('Select');
    await editor.tapPoint([200, 520]);
    await editor.waitForSheet();
    await saveScreenshot(app, 'canvas-markups');
  },
};
