// Only the React Native build of firebase/auth has this export.
import { getReactNativePersistence } from 'firebase/auth';

/** Returns the Firebase Auth persistence that keeps the session in `secureStore`. */
export function createKeychainPersistence(secureStore) {
  return getReactNativePersistence(secureStore);
}
