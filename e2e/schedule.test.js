import Papa from 'papaparse';
import { ELEVATION, openSampleElevation } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();
const { cabinetCorners } = ELEVATION;

/** Draws D1, D2 and D3 along the wall cabinets. */
async function drawThreeDimensions() {
  const app = await openApp();
  const { editor, panels } = await openSampleElevation(app);
  await editor.selectTool('Dimension');
  for (const index of [0, 1, 2]) {
    await editor.drawDimension(
      cabinetCorners[index],
      cabinetCorners[index + 1],
    );
  }
  return { app, editor, panels };
}

test('a new dimension after deleting D2 is D4', async () => {
  const { app, editor, panels } = await drawThreeDimensions();

  await panels.tapCommand('Schedule');
  await app.tapButton(/^D2/);
  await app.tapButton(/^D2/);
  await app.tapButton('Delete');
  await app.tapButton('Fit');
  await editor.selectTool('Dimension');
  await editor.drawDimension(cabinetCorners[0], cabinetCorners[4]);
  await panels.tapCommand('Schedule');
  expect(await panels.readScheduleRows()).toEqual([
    `D1 | 2'-0" | Sheet 2`,
    `D3 | 2'-6" | Sheet 2`,
    `D4 | 10'-0" | Sheet 2`,
  ]);
});

test('tapping D3 in the schedule opens its sheet and centres it', async () => {
  const { app, editor, panels } = await drawThreeDimensions();
  await app.tapButton('Previous sheet');
  await app.waitForText(/^Sheet 1 of 4/);
  await panels.tapCommand('Schedule');

  await app.tapButton(/^D3/);

  await app.waitForText(/^Sheet 2 of 4/);
  await app
    .getButton(/^D3/)
    .and(app.page.locator('[aria-selected=true]'))
    .waitFor();
  const [startX] = await editor.getWindowPoint(cabinetCorners[2]);
  const [endX] = await editor.getWindowPoint(cabinetCorners[3]);
  const panelBox = await panels.getPanel('Dimension schedule').boundingBox();
  expect((startX + endX) / 2).toBeCloseTo(panelBox.x / 2, -1);
});

test("the flagged filter lists a drafter's overridden dimension and no other", async () => {
  const app = await openApp();
  const { editor, panels } = await openSampleElevation(app);
  await editor.selectTool('Capture');
  await editor.tapPoint(ELEVATION.overallWidthText);
  await panels.getPanel('Dimension D1').waitFor();
  await editor.tapPoint(ELEVATION.overriddenWidthText);
  await app.waitForText('1/2" under the printed value.');

  await panels.tapCommand('Schedule');
  await panels.selectOption('Flagged 1');

  expect(await panels.readScheduleRows()).toEqual([
    `D2 | 2'-6" | −1/2" | Sheet 2`,
  ]);
});

test('the schedule exports as CSV with its readings', async () => {
  const app = await openApp();
  const { editor, panels } = await openSampleElevation(app);
  await editor.selectTool('Capture');
  await editor.tapPoint(ELEVATION.overallWidthText);
  await panels.tapButtons('Add reading', '1', '2', '5', '5/8', 'Done');
  await panels.tapCommand('Schedule');

  const file = await app.captureSharedFile(() =>
    app.tapButton('Export schedule'),
  );

  expect(file.name).toBe('Riverside Clinic casework - dimensions.csv');
  expect(
    Papa.parse(file.bytes.toString(), { header: true }).data,
  ).toMatchObject([
    {
      'D-number': 'D1',
      Sheet: '2',
      Value: `10'-5 5/8"`,
      Printed: `10'-6"`,
      'Field readings': `Bottom: 10'-5 5/8" (governs)`,
    },
  ]);
});
