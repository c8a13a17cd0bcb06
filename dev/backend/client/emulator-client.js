import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectRestFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient } from '../../../src/backend/firebase-client.js';
import { getServiceUrl } from '../addresses.js';

/** Returns a Firebase client whose every service talks to the emulators at `addresses`. */
export function createEmulatorClient({ addresses, persistence, appName }) {
  const { projectId, host, ports } = addresses;
  const firebase = createFirebaseClient({
    options: { projectId, apiKey: 'emulator' },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, getServiceUrl(addresses, 'auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectRestFirestoreEmulator(firebase.restFirestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
