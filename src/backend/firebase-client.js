import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFirestore as getRestFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import {
  FIREBASE_OPTIONS,
  FUNCTIONS_REGION,
} from '../../functions/shared/deployment.js';

/** Returns the Firebase services of one app instance, which share its Auth token. `persistence` stores the session. */
export function createFirebaseClient({
  persistence,
  options = FIREBASE_OPTIONS,
  appName,
}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    // For single reads and file transfers: it caches nothing, and rejects when offline instead of queueing.
    restFirestore: getRestFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
