import { collection, doc, setDoc } from 'firebase/firestore';
import { listDocumentData, runAsUser, subscribeAsUser } from './session.js';

const compareNames = (firstUser, secondUser) =>
  firstUser.displayName.localeCompare(secondUser.displayName);

export function createUserApi(firebase) {
  const users = collection(firebase.firestore, 'users');
  const getPreferencesRef = userId =>
    doc(users, userId, 'settings/preferences');
  return {
    subscribeToProfile: (userId, onChange, onError) =>
      subscribeAsUser(firebase, {
        userId,
        source: doc(users, userId),
        onServerSnapshot: snapshot => onChange(snapshot.data()),
        onError,
      }),

    /** Includes entries with `isDisabled`, whose names still appear in routes and history. */
    subscribeToDirectory: (userId, onChange, onError) =>
      subscribeAsUser(firebase, {
        userId,
        source: users,
        onServerSnapshot: snapshot =>
          onChange(listDocumentData(snapshot).sort(compareNames)),
        onError,
      }),

    /** `preferences` is `{ notifications }`. Stays pending while offline. */
    savePreferences: (userId, preferences) =>
      runAsUser(firebase, userId, () =>
        setDoc(getPreferencesRef(userId), preferences),
      ),

    subscribeToPreferences: (userId, onChange, onError) =>
      subscribeAsUser(firebase, {
        userId,
        source: getPreferencesRef(userId),
        onServerSnapshot: snapshot => onChange(snapshot.data() ?? {}),
        onError,
      }),
  };
}
