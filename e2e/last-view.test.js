import { waitUntil } from '../dev/backend/wait-until.js';
import { getDistance } from '../src/geometry/point.js';
import { ELEVATION, openSampleElevation } from './support/drawing-setup.js';
import { setUpTestApps } from './support/test-apps.js';

const openApp = setUpTestApps();

test('a drawing reopens at the sheet and zoom at which it was closed', async () => {
  const app = await openApp();
  const { editor } = await openSampleElevation(app, { isCalibrated: false });
  await editor.zoomToRect(ELEVATION.viewRect);
  const [corner] = ELEVATION.cabinetCorners;
  const expectedPoint = await editor.getWindowPoint(corner);

  await app.tapButton('Back');
  await waitUntil(
    async () => (await app.readRecords())[0].lastView,
    'the stored lastView',
  );
  await app.openDocument('Riverside Clinic casework');
  await editor.waitForSheet();

  expect(await editor.getSheetIndex()).toBe(1);
  expect(
    getDistance(await editor.getWindowPoint(corner), expectedPoint),
  ).toBeLessThan(1);
});
