import { waitUntil } from '../dev/backend/wait-until.js';
import { getDistance } from '../src/geometry/point.js';
import { getRectCenter } from '../src/geometry/rect.js';
import { buildPdf, createStream } from '../test-utils/pdf-fixtures.js';
import {
  adoptScaleNote,
  openDrawing,
  SCALE_NOTE,
} from './support/drawing-setup.js';
import {
  isBlackPixel,
  isRedPixel,
  waitForPixels,
} from './support/screen-pixels.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

const TITLE = 'Break room';
// A horizontal line that three uprights cross at x = 100, 172 and 316.
const LINEWORK =
  '60 400 m 400 400 l 100 340 m 100 460 l 172 340 m 172 460 l 316 340 m 316 460 l S';

/** Opens a sheet, taps its scale note and draws a 72 pt dimension with both taps a little off. */
async function drawFirstDimension() {
  const app = await openApp();
  const { editor, panels } = await openDrawing(app, {
    title: TITLE,
    bytes: await buildPdf([`${LINEWORK} ${SCALE_NOTE.content}`]),
  });
  await adoptScaleNote({ app, editor, panels });
  await editor.selectTool('Dimension');
  await editor.drawDimension([104, 403], [168, 396]);
  await editor.waitForMarkupCount(1);
  return { app, editor, panels };
}

test('tapping the note 1/4" = 1\'-0" makes the scale From note, and 72 pt measures 4 feet', async () => {
  const { panels } = await drawFirstDimension();

  await panels.tapCommand('Schedule');

  expect(await panels.readScheduleRows()).toEqual([`D1 | 4'-0" | Sheet 1`]);
});

test('a dragged end snaps to an intersection within 12 px and shows its indicator', async () => {
  const { app, editor } = await drawFirstDimension();
  await editor.selectTool('Select');
  await editor.tapPoint([172, 400]);
  await app.waitForText('Dimension D1');
  const [x, y] = await editor.getWindowPoint([316, 400]);

  await app.touch.pressFingers(await editor.getWindowPoint([172, 400]));
  await app.touch.moveFingers([x + 8, y + 8]);
  await app.waitForText('Intersection');
  await app.touch.releaseFingers();

  expect(await app.waitForAlert('D1 changed')).toMatch(
    `D1 changed from 4'-0" to 12'-0"`,
  );
});

test('leaving at once and restarting brings back the scale and the dimension', async () => {
  const { app, editor, panels } = await drawFirstDimension();
  await app.tapButton('Back');
  await waitUntil(
    async () => (await app.readRecords())[0].nextDNumber === 2,
    'the save that holds D1',
  );

  await app.restartApp();
  await app.openDocument(TITLE);
  await editor.waitForSheet();

  await panels.tapCommand('Schedule');
  expect(await panels.readScheduleRows()).toEqual([`D1 | 4'-0" | Sheet 1`]);
});

test('a raster sheet calibrated with 144 pt as 10 feet measures 72 pt as 5 feet', async () => {
  const scan = createStream(Uint8Array.of(235), {
    Subtype: 'Image',
    Width: 1,
    Height: 1,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  });
  const bytes = await buildPdf([
    {
      content: '612 0 0 792 0 0 cm /Scan Do',
      resources: { XObject: { Scan: scan } },
    },
  ]);
  const app = await openApp();
  const { editor, panels } = await openDrawing(app, { title: TITLE, bytes });

  await panels.openScalePanel();
  await app.waitForText('No linework to snap to.');
  await editor.tapPoints([100, 500], [244, 500]);
  await panels.tapButtons('1', '0', 'feet', 'Set scale');
  await app.waitForText('Calibrated');
  await editor.selectTool('Dimension');
  await editor.drawDimension([100, 300], [172, 300]);

  await panels.tapCommand('Schedule');
  expect(await panels.readScheduleRows()).toEqual([`D1 | 5'-0" | Sheet 1`]);
});

test('a snapped mark is within a pixel of the linework at high zoom, on every kind of page', async () => {
  // A black square, and inside it a faint one to snap to, both centred on [300.3, 400.6].
  const content = '0.3 w 292.3 392.6 16 16 re S 0.9 G 297.3 397.6 6 6 re S';
  const pages = [
    { content, rotation: 90, cropBox: [40.5, 60.25, 580, 700.75] },
    { content, rotation: 180, mediaBox: [-306, -200, 500, 600] },
    { content, rotation: 270, userUnit: 2.5 },
  ];
  const app = await openApp();
  const { editor } = await openDrawing(app, {
    title: TITLE,
    bytes: await buildPdf(pages),
  });
  await editor.selectTool('Shapes');
  await app.tapMenuItem('Region');

  for (const pageIndex of pages.keys()) {
    if (pageIndex > 0) await editor.goToNextSheet();
    await editor.zoomToRect([288, 388, 313, 413]);
    await editor.dragPoint([297.1, 397.4], [303.1, 403.4]);

    const center = await editor.getWindowPoint([300.3, 400.6]);
    await editor.waitForMarkupCount(1);
    await editor.waitForSheet();
    const markRect = await waitForPixels(app.page, center, 250, isRedPixel);
    const lineworkRect = await waitForPixels(
      app.page,
      center,
      250,
      isBlackPixel,
    );
    expect(
      getDistance(getRectCenter(markRect), getRectCenter(lineworkRect)),
    ).toBeLessThanOrEqual(1);
  }
});
