import { buildPdf } from '../test-utils/pdf-fixtures.js';
import { openDrawing } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

test('each tool remembers its own colour across launches', async () => {
  const app = await openApp();
  const { editor, panels } = await openDrawing(app, {
    title: 'Blank',
    bytes: await buildPdf(),
  });
  const readColorName = title =>
    panels
      .getPanel(title)
      .getByRole('radio', { checked: true })
      .getAttribute('aria-label');
  await panels.tapButtons('Pen', 'Pen');
  await panels.selectOption('Green');
  await app.tapButton('Cloud');
  await panels.selectOption('Purple');
  await app.tapButton('Back');

  await app.restartApp();
  await app.openDocument('Blank');
  await editor.waitForSheet();

  await panels.tapButtons('Pen', 'Style');
  expect(await readColorName('Pen style')).toBe('Green');
  await app.tapButton('Cloud');
  expect(await readColorName('Cloud style')).toBe('Purple');
});
