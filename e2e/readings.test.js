import { ELEVATION, openSampleElevation } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

/** Captures the printed 10'-6" and opens the keypad for its first reading. */
async function openKeypad() {
  const app = await openApp();
  const { editor, panels } = await openSampleElevation(app);
  await editor.selectTool('Capture');
  await editor.tapPoint(ELEVATION.overallWidthText);
  await app.tapButton('Add reading');
  await panels.getPanel('D1 field reading').waitFor();
  return { app, panels };
}

async function readReadingsTable(app) {
  const table = app.page.getByRole('group', { name: 'Readings' });
  await table.waitFor();
  return table
    .locator('[aria-label]')
    .evaluateAll(rows => rows.map(row => row.ariaLabel));
}

test('a reading takes five taps including Next, and the smallest one governs', async () => {
  const { app, panels } = await openKeypad();

  await panels.tapButtons('1', '0', '3', '5/8', 'Next: Middle');
  await panels.tapButtons('8', 'feet', '7', '7/8', 'Done');

  expect(await readReadingsTable(app)).toEqual([
    `Printed, captured, 10'-6"`,
    `Drawing, measured on sheet, 10'-6"`,
    `Bottom, typed · governs, 8'-7 5/8"`,
    `Middle, typed, 8'-7 7/8"`,
    `Smallest 8'-7 5/8"`,
    `Largest 8'-7 7/8"`,
    'Spread 1/4"',
  ]);
});

test('a reading from a hardware keyboard is not rounded to the display precision', async () => {
  const { app, panels } = await openKeypad();

  await app.page.keyboard.type('125 19/32\n');
  await app.getButton('Next: Top').waitFor();
  await panels.closePanel();

  expect(await readReadingsTable(app)).toContain(
    `Bottom, typed · governs, 10'-5 19/32"`,
  );
});

test('leaving the drawing with the keypad open keeps the typed reading', async () => {
  const { app, panels } = await openKeypad();
  await panels.tapButtons('1', '2', '5', '5/8');

  await app.tapButton('Back');
  await app.openDocument('Riverside Clinic casework');

  await app.tapButton('Schedule');
  expect(await panels.readScheduleRows()).toEqual([
    `D1 | 10'-5 5/8" | FIELD | −3/8" | VIF | Sheet 2`,
  ]);
});

test('a larger reading governs once the user picks it', async () => {
  const { app, panels } = await openKeypad();
  await panels.tapButtons('1', '2', '5', 'Next: Middle', '1', '2', '7', 'Done');

  await app.tapButton(/^Middle/);
  await app.tapMenuItem('Make this one govern');

  await app.waitForText('1" over the printed value.');
  expect(await readReadingsTable(app)).toContain(
    `Middle, typed · governs, 10'-7"`,
  );
});

test('a dimension that was just drawn takes a reading from the hint bar', async () => {
  const app = await openApp();
  const { editor, panels } = await openSampleElevation(app);
  await editor.selectTool('Dimension');
  await editor.tapPoints(...ELEVATION.cabinetCorners.slice(1, 3));

  await panels.tapButtons('Add reading', '3', '5', '7/8', 'Done');

  expect(await readReadingsTable(app)).toEqual([
    `Drawing, measured on sheet, 3'-0"`,
    `Bottom, typed · governs, 2'-11 7/8"`,
  ]);
});
