import { createTestAccount } from '../../../dev/backend/testing/accounts.js';
import {
  createTestClient,
  signInTestClient,
} from '../../../dev/backend/testing/clients.js';

/** Returns functions that open clients on the emulators. Each client is closed after the file's last test. */
export function setUpTestDevices() {
  const clients = [];
  afterAll(() => Promise.all(clients.map(client => client.closeClient())));

  function trackClient(client) {
    clients.push(client);
    return client;
  }

  const signInDevice = async account =>
    trackClient(await signInTestClient(account));
  return {
    openDevice: options => trackClient(createTestClient(options)),
    signInDevice,
    signInNewUser: async displayName =>
      signInDevice(await createTestAccount({ displayName })),
  };
}

/** Returns the first value of `subscribe(onChange, onError)` that satisfies `isExpected`. */
export function waitForValue(subscribe, isExpected = () => true) {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribe(value => {
      if (isExpected(value)) {
        unsubscribe();
        resolve(value);
      }
    }, reject);
  });
}

/** Returns the code with which `promise` rejects, or 'OK'. */
export function getResultCode(promise) {
  return promise.then(
    () => 'OK',
    error => error.code,
  );
}
