import { createMemoryStore } from '../../dev/node/services.js';
import { createSecureStore } from '../../src/platform/secure-store.js';

// As on iOS: one item per service, `false` for a missing one, and items outlive the app's other storage.
jest.mock('react-native-keychain', () => {
  const itemsByService = new Map();
  return {
    ACCESSIBLE: {},
    getAllGenericPasswordServices: async () =>
      Array.from(itemsByService.keys()),
    getGenericPassword: async ({ service }) =>
      itemsByService.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      itemsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => itemsByService.delete(service),
  };
});

test('keeps an item when another key is removed', async () => {
  const secureStore = createSecureStore(createMemoryStore());
  await secureStore.setItem('profile', 'stored profile');
  await secureStore.setItem('probe', '1');

  await secureStore.removeItem('probe');

  expect(await secureStore.getItem('profile')).toBe('stored profile');
});

test('keeps items across launches', async () => {
  const keyValueStore = createMemoryStore();
  await createSecureStore(keyValueStore).setItem('profile', 'stored profile');

  expect(await createSecureStore(keyValueStore).getItem('profile')).toBe(
    'stored profile',
  );
});

test('clears the items of a previous installation', async () => {
  await createSecureStore(createMemoryStore()).setItem(
    'profile',
    'stored profile',
  );

  expect(
    await createSecureStore(createMemoryStore()).getItem('profile'),
  ).toBeNull();
});
