import { waitUntil } from '../dev/backend/wait-until.js';
import { nodeCrypto } from '../dev/node/services.js';
import {
  buildPdf,
  removeTemporaryDirectories,
} from '../test-utils/pdf-fixtures.js';
import { rewriteWithQpdf } from '../test-utils/pdf-tools.js';
import { createEditorDriver } from './support/editor-driver.js';
import {
  chooseTileAction,
  injectRenderError,
  shareFileToApp,
} from './support/library-driver.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

afterAll(removeTemporaryDirectories);

const buildThreeSheets = () => buildPdf(['', '', '']);

const listTileLabels = app =>
  app.page
    .getByRole('button', { name: /^Open / })
    .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel));

async function openLibraryWithTitles(...titles) {
  const app = await openApp();
  const bytes = await buildThreeSheets();
  for (const title of titles) await app.importDocument({ title, bytes });
  return { app, bytes };
}

async function drawPenStroke(app, title) {
  await app.openDocument(title);
  const editor = await createEditorDriver(app.page);
  await editor.waitForSheet();
  await editor.selectTool('Pen');
  await editor.dragPoint([200, 450], [380, 330]);
  await editor.waitForMarkupCount(1);
}

async function readWorkingCopyText(app) {
  const [record] = await app.readRecords();
  return (await app.readStoredFile(record.workingPath)).toString('latin1');
}

test('lists an imported 3-page PDF as Uncalibrated', async () => {
  const { app } = await openLibraryWithTitles('Pantry uppers');

  expect(await app.getButton('Open Pantry uppers').innerText()).toMatch(
    /3 sheets[^]*Uncalibrated/,
  );
});

test('keeps the hash of the original file after edits', async () => {
  const { app, bytes } = await openLibraryWithTitles('Pantry uppers');
  const [importedRecord] = await app.readRecords();

  await drawPenStroke(app, 'Pantry uppers');
  await waitUntil(
    async () =>
      (await app.readRecords())[0].workingHash !== importedRecord.workingHash,
    'the autosave',
  );

  const originalBytes = await app.readStoredFile(importedRecord.originalPath);
  expect(await nodeCrypto.hashBytes(originalBytes)).toBe(
    await nodeCrypto.hashBytes(bytes),
  );
});

test('imports a file from the share sheet while another tab is open', async () => {
  const app = await openApp();
  await app.openTab('Settings');

  await shareFileToApp(app, {
    name: 'Nurse station.pdf',
    bytes: await buildThreeSheets(),
  });

  expect(await app.getButton('Open Nurse station').innerText()).toMatch(
    '3 sheets',
  );
});

test('names the cause when a file is not a PDF and stores nothing', async () => {
  const app = await openApp();

  await app.startImport({
    name: 'notes.pdf',
    bytes: Buffer.from('Site notes'),
  });

  expect(await app.page.getByRole('alert').innerText()).toBe(
    "Couldn't import notes.pdf. It isn't a PDF.",
  );
  expect(await app.listStoredFiles()).toEqual([]);
});

test('imports a protected PDF once its password is right', async () => {
  const app = await openApp();
  const bytes = rewriteWithQpdf(await buildThreeSheets(), [
    '--encrypt',
    'maple',
    'owner',
    '256',
    '--',
  ]);
  await app.startImport({ name: 'Protected.pdf', bytes });
  await app.page.getByLabel('Password', { exact: true }).fill('oak');
  await app.tapButton('Import');
  await app.waitForText("That password isn't right.");

  await app.page.getByLabel('Password', { exact: true }).fill('maple');
  await app.tapButton('Import');

  expect(await app.getButton('Open Protected').innerText()).toMatch('3 sheets');
});

test('searches titles without regard to case and accents', async () => {
  const { app } = await openLibraryWithTitles('Café counter', 'Nurse station');

  await app.page.getByLabel('Search drawings').fill(' CAFE ');
  await app.getButton('Open Nurse station').waitFor({ state: 'detached' });

  expect(await listTileLabels(app)).toEqual(['Open Café counter']);
});

test('keeps a new title after a restart', async () => {
  const { app } = await openLibraryWithTitles('Scan 0042');
  await chooseTileAction(app, 'Scan 0042', 'Rename');
  await app.page.getByLabel('Title').fill('Reception desk');
  await app.tapButton('Rename');
  await app.getButton('Open Reception desk').waitFor();

  await app.restartApp();

  await app.page.getByLabel('Search drawings').waitFor();
  expect(await app.getButton('Open Reception desk').innerText()).toMatch(
    '3 sheets',
  );
});

test('deletes a drawing after confirmation', async () => {
  const { app } = await openLibraryWithTitles('Pantry uppers', 'Nurse station');

  await chooseTileAction(app, 'Pantry uppers', 'Delete');
  await app.tapButton('Delete');
  await app.getButton('Open Pantry uppers').waitFor({ state: 'detached' });

  expect(await listTileLabels(app)).toEqual(['Open Nurse station']);
});

test('saves pending marks before the recovery screen offers to continue', async () => {
  const { app } = await openLibraryWithTitles('Pantry uppers');
  await drawPenStroke(app, 'Pantry uppers');

  await injectRenderError(app);
  await app.page.setViewportSize({ width: 1000, height: 700 });
  await app.waitForText('Your work is saved.');

  expect(await readWorkingCopyText(app)).toMatch(/\/Subtype\s*\/Ink/);
});
