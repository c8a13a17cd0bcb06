/** Returns the MediaStore key of an immutable file. `hash` is the hex SHA-256 of its bytes. */
export function createFileKey({ checkSetId, uploaderId, hash }) {
  return `${checkSetId}/${uploaderId}/${hash}`;
}

export function parseFileKey(key) {
  const [checkSetId, uploaderId, hash] = key.split('/');
  return { checkSetId, uploaderId, hash };
}

/** Returns the path of the Firestore document under which the parts of the file `key` are stored. */
export function getFileDocumentPath(key) {
  const { checkSetId, uploaderId, hash } = parseFileKey(key);
  return `checkSets/${checkSetId}/uploaders/${uploaderId}/files/${hash}`;
}
