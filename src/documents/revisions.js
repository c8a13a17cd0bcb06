// A check set's revision is two files: the base, which all its revisions share, and an update.
import { CodedError } from '../core/coded-error.js';
import { verifyFileSize } from '../pdf/file-sink.js';
import { writePdfFile } from '../pdf/file-writer.js';
import { createUpdateWriter } from '../pdf/update-writer.js';
import { createCompactionOverlay } from './compaction-overlay.js';
import { copyVerifiedFile } from './file-verification.js';
import { writeFirstVersion } from './import-document.js';
import { ignoreError } from './storage-errors.js';
import { buildSyncStateEntries, readSyncState } from './sync-state-entry.js';
import {
  applyUpdate,
  EMPTY_UPDATE,
  ORIGINAL_FILE_NAME,
  readUpdateFile,
} from './working-copy.js';

export function createRevisionStorage({ storage, sessions }) {
  const { services, paths, records, workingCopies } = storage;
  const { fileSystem, crypto } = services;

  /** Runs `task({ version, updateBytes })` on the saved state, with no save in between. */
  async function runOnSavedVersion(id, task) {
    await sessions.saveDocument(id);
    return storage.enqueueDocumentTask(id, async () =>
      task(await workingCopies.readNewestVersion(id)),
    );
  }

  async function buildSyncStateUpdate(base, syncState) {
    const basePdfFile = await workingCopies.openBase(base);
    const trailerEntries = buildSyncStateEntries(syncState);
    return trailerEntries
      ? createUpdateWriter({ basePdfFile }).buildUpdate([], { trailerEntries })
      : EMPTY_UPDATE;
  }

  async function writeCompactedBase({ id, pdfFile, onProgress }) {
    const generation = records.requireRecord(id).generation + 1;
    const basePath = paths.getRelativePath(id, `base-${generation}.pdf`);
    const path = paths.resolvePath(basePath);
    try {
      const overlay = await createCompactionOverlay({ pdfFile });
      await writePdfFile({ pdfFile, overlay, fileSystem, path, onProgress });
      return await workingCopies.describeBase(basePath);
    } catch (error) {
      await fileSystem.removePath(path).catch(ignoreError);
      throw error;
    }
  }

  /** Makes the current state the document's base, without the markups that were deleted from the old one. */
  const compactDocument = (id, { onProgress } = {}) =>
    runOnSavedVersion(id, async ({ version, updateBytes }) => {
      // An open session refers to the object numbers of the old base.
      if (sessions.hasSession(id)) {
        throw new CodedError('DOCUMENT_IN_USE', `${id} has an open session`);
      }
      const oldBasePdfFile = await workingCopies.openBase(version);
      const pdfFile = await applyUpdate(oldBasePdfFile, updateBytes);
      const base = await writeCompactedBase({ id, pdfFile, onProgress });
      await workingCopies.commitVersion({
        id,
        base,
        updateBytes: await buildSyncStateUpdate(base, readSyncState(pdfFile)),
        previousVersion: version,
      });
    });

  async function writeUpdateFile(path, updateBytes) {
    const byteCount = updateBytes.length;
    await fileSystem.removePath(path);
    await fileSystem.writeFile(path, updateBytes);
    await verifyFileSize({ fileSystem, path, byteCount });
    return { hash: await crypto.hashBytes(updateBytes), byteCount };
  }

  /** Writes the update to `updatePath` and, if `basePath` is given, the base there. Returns their hashes and sizes. */
  const createSnapshot = (id, { updatePath, basePath }) =>
    runOnSavedVersion(id, async ({ version, updateBytes }) => {
      if (basePath) {
        await copyVerifiedFile({
          fileSystem,
          sourcePath: paths.resolvePath(version.basePath),
          destinationPath: basePath,
          expectedHash: version.baseHash,
        });
      }
      return {
        base: { hash: version.baseHash, byteCount: version.baseLength },
        update:
          updateBytes.length > 0
            ? await writeUpdateFile(updatePath, updateBytes)
            : null,
      };
    });

  /** Copies a downloaded revision into a new document, whose next save replaces that update. */
  const installRevision = ({ basePath, updatePath, title, fields }) =>
    records.createRecord(async id => {
      const originalPath = paths.getRelativePath(id, ORIGINAL_FILE_NAME);
      await copyVerifiedFile({
        fileSystem,
        sourcePath: basePath,
        destinationPath: paths.resolvePath(originalPath),
        expectedHash: await fileSystem.hashFile(basePath),
      });
      const base = await workingCopies.describeBase(originalPath);
      const versionFields = await writeFirstVersion(storage, {
        id,
        original: base,
        base,
        updateBytes: await readUpdateFile(fileSystem, updatePath),
      });
      return {
        ...fields,
        ...versionFields,
        title,
        isDownloaded: true,
        hasOriginalMarkups: false,
      };
    });

  return { compactDocument, createSnapshot, installRevision };
}
