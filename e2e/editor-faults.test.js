import { buildPdf } from '../test-utils/pdf-fixtures.js';
import { openDrawing } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();
const TITLE = 'Reception desk';

async function openWithCountTool() {
  const app = await openApp();
  const { editor } = await openDrawing(app, {
    title: TITLE,
    bytes: await buildPdf(),
  });
  await editor.selectTool('Count');
  return { app, editor };
}

test('a failed save is reported, keeps the mark and succeeds once storage is free', async () => {
  const { app, editor } = await openWithCountTool();
  await app.page.evaluate(`{
    const { fileSystem } = devServices;
    const { copyFile } = fileSystem;
    window.isDiskFull = true;
    fileSystem.copyFile = (...paths) => isDiskFull ? Promise.reject(new Error('ENOSPC')) : copyFile(...paths);
    null;
  }`);

  await editor.tapPoint([300, 400]);

  expect(await app.waitForAlert('Save failed')).toBe(
    'Save failed, previous version kept',
  );
  await app.page.evaluate('isDiskFull = false');
  await app.waitForText('Sheet 1 of 1 · Saved');
  await editor.waitForMarkupCount(1);
});

test('a damaged last save opens the previous version and says so', async () => {
  const { app, editor } = await openWithCountTool();
  await editor.tapPoint([300, 400]);
  await editor.waitForMarkupCount(1);
  await app.waitForText('Sheet 1 of 1 · Saved');
  const [{ workingPath }] = await app.readRecords();
  await app.page.evaluate(
    `devServices.fileSystem.writeFile(devServices.fileSystem.documentDirectory + '/${workingPath}', new Uint8Array(8))`,
  );

  await app.restartApp();
  await app.openDocument(TITLE);

  expect(await app.page.getByRole('dialog').innerText()).toMatch(
    'Previous version opened',
  );
});
