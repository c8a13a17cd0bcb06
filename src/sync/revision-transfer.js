import { createFileKey } from '../../functions/shared/file-key.js';
import { CodedError } from '../core/coded-error.js';

/** Calls `transferFile` on each of `files` in turn, with progress weighted by byteCount. */
async function transferFiles(files, transferFile, onProgress) {
  const totalByteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
  let completedByteCount = 0;
  for (const { key, path, byteCount } of files) {
    await transferFile(key, path, {
      onProgress: fraction =>
        onProgress?.(
          (completedByteCount + fraction * byteCount) / totalByteCount,
        ),
    });
    completedByteCount += byteCount;
  }
}

/**
 * Moves revisions between documents and the MediaStore. A revision is
 * `{ base, update }`, two files of which only the update changes.
 */
export function createRevisionTransfer({ services, library, userId }) {
  const { fileSystem, mediaStore, crypto } = services;
  const transferDirectory = `${fileSystem.cacheDirectory}/transfers/${userId}`;

  async function runWithTemporaryPaths(runTask) {
    const directory = `${transferDirectory}/${crypto.createUuid()}`;
    await fileSystem.makeDirectory(directory);
    try {
      return await runTask({
        basePath: `${directory}/base`,
        updatePath: `${directory}/update`,
      });
    } finally {
      await fileSystem.removePath(directory);
    }
  }

  /** Downloads whichever of `base` and `update` is given, then calls `consumeFiles({ basePath, updatePath })`. */
  function downloadRevision({ base, update }, consumeFiles, onProgress) {
    return runWithTemporaryPaths(async ({ basePath, updatePath }) => {
      const files = [
        base && { ...base, path: basePath },
        update && { ...update, path: updatePath },
      ].filter(Boolean);
      await transferFiles(files, mediaStore.get, onProgress);
      await consumeFiles({ basePath, updatePath: update ? updatePath : null });
    });
  }

  /** Uploads the files of the document that `checkSet` does not have yet. Returns `{ revision, workingHash }`. */
  function uploadRevision(checkSet, documentId, onProgress) {
    return runWithTemporaryPaths(async ({ basePath, updatePath }) => {
      const publishedRevision = checkSet.revision;
      await library.saveOpenDocuments();
      // Read before the snapshot, so that an edit in between counts as unsent.
      const { workingHash } = library.getRecord(documentId);
      const snapshot = await library.createSnapshot(documentId, {
        updatePath,
        basePath: publishedRevision ? undefined : basePath,
      });
      if (
        publishedRevision &&
        publishedRevision.base.hash !== snapshot.base.hash
      ) {
        throw new CodedError(
          'BASE_MISMATCH',
          `base hash ${snapshot.base.hash} is not the published ${publishedRevision.base.hash}`,
        );
      }
      const revision = { base: null, update: null };
      const newFiles = [];
      for (const [part, path] of [
        ['base', basePath],
        ['update', updatePath],
      ]) {
        if (snapshot[part]?.hash === publishedRevision?.[part]?.hash) {
          revision[part] = publishedRevision?.[part] ?? null;
        } else if (snapshot[part]) {
          const { hash, byteCount } = snapshot[part];
          const key = createFileKey({
            checkSetId: checkSet.id,
            uploaderId: userId,
            hash,
          });
          revision[part] = { key, hash, byteCount };
          newFiles.push({ key, path, byteCount });
        }
      }
      await transferFiles(newFiles, mediaStore.put, onProgress);
      return { revision, workingHash };
    });
  }

  return {
    downloadRevision,
    uploadRevision,
    /** Removes what an interrupted run left behind. */
    removeTemporaryFiles: () => fileSystem.removePath(transferDirectory),
  };
}
