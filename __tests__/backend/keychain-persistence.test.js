/**
 * Resolves firebase/auth to its React Native build, as Metro does for a device.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { getServiceUrl } from '../../dev/backend/addresses.js';
import { getTestAddresses } from '../../dev/backend/testing/test-backend.js';
import { createMemoryStore } from '../../dev/node/services.js';
import { createKeychainPersistence } from '../../src/backend/keychain-persistence.js';

// Its React Native build is an ES module, which Jest cannot load, and this file does not call it.
jest.mock('firebase/firestore/lite', () => ({}));

// The Auth emulator accepts plain JSON as a custom token.
const signIn = auth =>
  signInWithCustomToken(auth, JSON.stringify({ uid: 'shop-foreman' }));

/** Runs `runAction` during one launch of the app, and returns the id of the user who is signed in at its end. */
async function launchApp(secureStore, runAction) {
  const app = initializeApp({ apiKey: 'emulator' });
  const auth = initializeAuth(app, {
    persistence: createKeychainPersistence(secureStore),
  });
  connectAuthEmulator(auth, getServiceUrl(getTestAddresses(), 'auth'), {
    disableWarnings: true,
  });
  await auth.authStateReady();
  await runAction?.(auth);
  await deleteApp(app);
  return auth.currentUser?.uid;
}

test('the session is restored from the secure store at the next launch', async () => {
  const secureStore = createMemoryStore();
  await launchApp(secureStore, signIn);

  expect(await launchApp(secureStore)).toBe('shop-foreman');
});

test('signing out leaves nothing in the secure store', async () => {
  const secureStore = createMemoryStore();
  await launchApp(secureStore, signIn);

  await launchApp(secureStore, signOut);

  expect(await secureStore.getItemsByPrefix('')).toEqual([]);
});
