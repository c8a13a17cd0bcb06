import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { getServiceUrl } from './addresses.js';
import { waitUntil } from './wait-until.js';

// The emulators treat this token as the project's administrator.
const ADMIN_TOKEN = 'owner';

/** Does on the emulators what an administrator does in the Firebase console. */
export function createEmulatorAdmin(addresses) {
  const { projectId, host, ports } = addresses;
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, host, ports.firestore, {
    mockUserToken: ADMIN_TOKEN,
  });

  async function callAuthApi(method, body) {
    const url = `${getServiceUrl(addresses, 'auth')}/identitytoolkit.googleapis.com/v1/projects/${projectId}/${method}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${ADMIN_TOKEN}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} failed: ${await response.text()}`);
    }
    return response.json();
  }

  const readDocument = async path =>
    (await getDoc(doc(firestore, path))).data();

  return {
    readDocument,
    deleteDocument: path => deleteDoc(doc(firestore, path)),
    mergeDocument: (path, fields) =>
      setDoc(doc(firestore, path), fields, { merge: true }),

    async resetSignInLimits() {
      const { docs } = await getDocs(collection(firestore, 'signInLimits'));
      await Promise.all(docs.map(limit => deleteDoc(limit.ref)));
    },

    /** Returns the directory entry that the server creates for the new account. */
    async createAccount({ id, ...fields }) {
      await callAuthApi('accounts', { localId: id, ...fields });
      return waitUntil(
        () => readDocument(`users/${id}`),
        `the directory entry of ${fields.email}`,
      );
    },

    /** `fields` are those of the Identity Toolkit's `accounts:update`, such as `disableUser`. */
    updateAccount: (id, fields) =>
      callAuthApi('accounts:update', { localId: id, ...fields }),
  };
}
