import { createMemoryStore } from '../../dev/node/services.js';
import { createSettings } from '../../src/settings/settings-store.js';

/** The backend is offline: a save stays pending. */
async function launchSettings(keyValueStore, userId = 'field-lead') {
  const backend = {
    savePreferences: jest.fn(() => new Promise(() => {})),
    subscribeToPreferences: jest.fn(),
  };
  const settings = createSettings({
    services: { keyValueStore, backend },
    userId,
  });
  await settings.loadSettings();
  settings.subscribeToServer();
  return {
    settings,
    backend,
    deliverPreferences: backend.subscribeToPreferences.mock.lastCall[1],
  };
}

test('remembers a style for each tool across launches', async () => {
  const keyValueStore = createMemoryStore();
  const firstLaunch = await launchSettings(keyValueStore);
  await firstLaunch.settings.setToolStyle('pen', { width: 4 });
  await firstLaunch.settings.setToolStyle('pen', { color: '#C2301F' });
  await firstLaunch.settings.setToolStyle('cloud', { width: 1 });

  const { settings } = await launchSettings(keyValueStore);

  expect(settings.store.getState().toolStyles).toEqual({
    pen: { width: 4, color: '#C2301F' },
    cloud: { width: 1 },
  });
});

test("does not apply one user's units to the next user", async () => {
  const keyValueStore = createMemoryStore();
  await (await launchSettings(keyValueStore)).settings.setUnits({ unit: 'mm' });

  const { settings } = await launchSettings(keyValueStore, 'shop-foreman');

  expect(settings.store.getState().units).toEqual({
    unit: 'ft-in',
    precision: 16,
  });
});

test('sends a notification toggle that was changed offline after a restart', async () => {
  const keyValueStore = createMemoryStore();
  await (
    await launchSettings(keyValueStore)
  ).settings.setNotifications({ isEmailEnabled: false });
  const { backend, deliverPreferences } = await launchSettings(keyValueStore);

  deliverPreferences({
    notifications: { isPushEnabled: true, isEmailEnabled: true },
  });

  expect(backend.savePreferences).toHaveBeenCalledWith('field-lead', {
    notifications: { isPushEnabled: true, isEmailEnabled: false },
  });
});

test('adopts notification toggles from another device', async () => {
  const { settings, deliverPreferences } =
    await launchSettings(createMemoryStore());

  deliverPreferences({
    notifications: { isPushEnabled: false, isEmailEnabled: true },
  });

  expect(settings.store.getState().notifications.isPushEnabled).toBe(false);
});
