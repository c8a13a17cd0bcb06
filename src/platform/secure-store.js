import * as Keychain from 'react-native-keychain';

const INITIALIZED_KEY = 'is-keychain-initialized';
const ACCOUNT_NAME = 'storypole';

// iOS keeps Keychain items after an uninstall. A new installation must not inherit a sign-in.
async function clearPreviousInstallation(keyValueStore) {
  if (await keyValueStore.getItem(INITIALIZED_KEY)) return;
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    await Keychain.resetGenericPassword({ service });
  }
  await keyValueStore.setItem(INITIALIZED_KEY, true);
}

/** A Keychain service holds one item, so each key is its own service. */
export function createSecureStore(keyValueStore) {
  const initialization = clearPreviousInstallation(keyValueStore);
  return {
    async getItem(service) {
      await initialization;
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async setItem(service, value) {
      await initialization;
      const accessible =
        Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
        service,
        accessible,
      });
    },
    async removeItem(service) {
      await initialization;
      await Keychain.resetGenericPassword({ service });
    },
  };
}
