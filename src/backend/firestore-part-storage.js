import {
  collection,
  doc,
  getCount,
  getDoc,
  setDoc,
} from 'firebase/firestore/lite';
import { getFileDocumentPath } from '../../functions/shared/file-key.js';
import { applyRequestTimeout } from './request-timeout.js';
import { getSessionUserId, runAsUser } from './session.js';

/** Returns the production `storage` of a MediaStore: one Firestore document per part. */
export function createFirestorePartStorage(firebase) {
  async function accessParts(key, sendRequest) {
    const parts = collection(
      firebase.restFirestore,
      getFileDocumentPath(key),
      'parts',
    );
    return runAsUser(firebase, await getSessionUserId(firebase), () =>
      applyRequestTimeout(sendRequest(parts)),
    );
  }

  return {
    async readPart(key, partName) {
      const part = await accessParts(key, parts =>
        getDoc(doc(parts, partName)),
      );
      return part.data() ?? null;
    },
    writePart: (key, partName, data) =>
      accessParts(key, parts => setDoc(doc(parts, partName), data)),
    countParts: async key => (await accessParts(key, getCount)).data().count,
  };
}
