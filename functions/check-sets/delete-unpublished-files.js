import { firestore } from '../admin.js';
import { getFileDocumentPath } from '../shared/file-key.js';
import { getCheckSetRef } from './check-set-document.js';

/** Deletes the handoff drafts and abandoned uploads of a check set. */
export async function deleteUnpublishedFiles(checkSetId) {
  const checkSetRef = getCheckSetRef(checkSetId);
  const checkSet = (await checkSetRef.get()).data();
  const publishedPaths = checkSet.publishedFileKeys.map(getFileDocumentPath);
  for (const uploaderId of checkSet.participantIds) {
    const files = checkSetRef.collection(`uploaders/${uploaderId}/files`);
    for (const fileRef of await files.listDocuments()) {
      if (!publishedPaths.includes(fileRef.path)) {
        await firestore.recursiveDelete(fileRef);
      }
    }
  }
}
