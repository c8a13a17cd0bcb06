import { onAuthStateChanged, signOut } from 'firebase/auth';
import { onSnapshot } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { CodedError } from '../core/coded-error.js';
import { convertFirebaseError, throwConvertedError } from './backend-error.js';

export async function callFunction(firebase, functionName, data) {
  const callable = httpsCallable(firebase.functions, functionName);
  const result = await callable(data).catch(throwConvertedError);
  return result.data;
}

/** Returns the signed-in user's id, or null, once the stored session has been restored. */
export async function getSessionUserId({ auth }) {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

/**
 * Runs `sendRequest` if `userId` is signed in, so that on a shared tablet one user's queued work
 * is never sent under another's name. Ends a session that the server no longer accepts.
 */
export async function runAsUser({ auth }, userId, sendRequest) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user || user.uid !== userId) {
    throw new CodedError(
      'SIGN_IN_REQUIRED',
      `userId ${userId} is not signed in`,
    );
  }
  try {
    // A callable ignores a failed token refresh and would be refused as signed out.
    await user.getIdToken();
    return await sendRequest();
  } catch (error) {
    const codedError = convertFirebaseError(error);
    if (codedError.code === 'SIGN_IN_REQUIRED' && auth.currentUser === user) {
      await signOut(auth);
    }
    throw codedError;
  }
}

export function callFunctionAsUser(firebase, userId, functionName, data) {
  return runAsUser(firebase, userId, () =>
    callFunction(firebase, functionName, data),
  );
}

/** Calls `subscribe(userId)` at each sign-in, and the function that it returns, if any, when that session ends. */
export function subscribePerSession({ auth }, subscribe) {
  let unsubscribeSession;
  let isActive = true;
  const unsubscribeAuth = onAuthStateChanged(auth, user => {
    unsubscribeSession?.();
    unsubscribeSession = isActive && user ? subscribe(user.uid) : undefined;
  });
  return () => {
    isActive = false;
    unsubscribeAuth();
    unsubscribeSession?.();
  };
}

function logListenerError(error) {
  console.warn(
    `Firestore listener failed with ${error.code}: ${error.message}`,
  );
}

/**
 * Listens to the document or query `source` whenever `userId` is signed in. Only snapshots that the
 * server confirmed are delivered, since offline Firestore reports an empty result from its cache.
 */
export function subscribeAsUser(
  firebase,
  { userId, source, onServerSnapshot, onError = logListenerError },
) {
  const observer = {
    next(snapshot) {
      if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
        onServerSnapshot(snapshot);
      }
    },
    error(error) {
      // If the account was disabled, the failed refresh makes Auth sign the user out.
      firebase.auth.currentUser?.getIdToken(true).catch(() => {});
      onError(convertFirebaseError(error));
    },
  };
  return subscribePerSession(firebase, sessionUserId =>
    sessionUserId === userId
      ? onSnapshot(source, { includeMetadataChanges: true }, observer)
      : undefined,
  );
}

export function listDocumentData(querySnapshot) {
  return querySnapshot.docs.map(snapshot => snapshot.data());
}
