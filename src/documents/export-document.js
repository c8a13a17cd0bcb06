import { throwIfAborted } from '../core/time-slicer.js';
import { verifyFileSize } from '../pdf/file-sink.js';
import { writePdfFile } from '../pdf/file-writer.js';
import { createCompactionOverlay } from './compaction-overlay.js';
import { copyVerifiedFile } from './file-verification.js';
import { buildFlattenedOverlay } from './flatten-document.js';
import { createProgressStages } from './progress.js';
import { ignoreError, toStorageError } from './storage-errors.js';

export const EXPORT_WARNING_BYTE_COUNT = 200_000_000;

// The receiving app can still be reading an earlier export.
const KEPT_EXPORT_COUNT = 3;
// At up to four UTF-8 bytes a character, a name stays below the file systems' 255 bytes.
const MAX_TITLE_LENGTH = 56;

function toFileName(title) {
  const safeTitle = title.replace(/[\\/:*?"<>|%#\p{Cc}]|^\./gu, '_');
  return Array.from(safeTitle).slice(0, MAX_TITLE_LENGTH).join('').trim();
}

/** Writes files for the share sheet, each in a directory of its own so that its name can be the title. */
export function createExporter({ storage, sessions }) {
  const { services, paths, records } = storage;
  const { fileSystem, crypto } = services;
  const directories = [];

  async function createExportFile(id, suffix, writeFile) {
    const fileName = toFileName(records.requireRecord(id).title) + suffix;
    const directory = `${paths.exportDirectory}/${id}/${crypto.createUuid()}`;
    const path = `${directory}/${fileName}`;
    if (directories.push(directory) > KEPT_EXPORT_COUNT) {
      await fileSystem.removePath(directories.shift()).catch(ignoreError);
    }
    try {
      await fileSystem.makeDirectory(directory);
      await writeFile(path);
      return path;
    } catch (error) {
      await fileSystem.removePath(directory).catch(ignoreError);
      throw toStorageError(error);
    }
  }

  function copyOriginal({ id, path }) {
    const { originalPath, originalHash } = records.requireRecord(id);
    return copyVerifiedFile({
      fileSystem,
      sourcePath: paths.resolvePath(originalPath),
      destinationPath: path,
      expectedHash: originalHash,
    });
  }

  async function writeCompactedFile({
    id,
    path,
    mode,
    isRecoveryAccepted,
    onProgress,
    signal,
  }) {
    const isEditable = mode === 'editable';
    const getStageReporter = createProgressStages(onProgress);
    const pdfFile = await sessions.openCurrentFile(id, {
      isAppearanceRequired: mode === 'flattened',
      isRecoveryAccepted: isRecoveryAccepted || mode === 'clean',
      onProgress: getStageReporter(0, 0.25),
      signal,
    });
    const overlay = isEditable
      ? await createCompactionOverlay({ pdfFile })
      : await buildFlattenedOverlay({
          pdfFile,
          shouldOmitMarkups: mode === 'clean',
          onProgress: getStageReporter(0.25, 0.5),
          signal,
        });
    await writePdfFile({
      pdfFile,
      overlay,
      fileSystem,
      path,
      onProgress: getStageReporter(isEditable ? 0.25 : 0.5, 1),
      signal,
    });
  }

  return {
    /** An estimate, except for 'clean'. */
    getExportSize(id, mode) {
      const { originalByteCount, byteCount } = records.requireRecord(id);
      return mode === 'clean' ? originalByteCount : byteCount;
    },

    /**
     * `mode` is 'flattened', 'editable' or 'clean'. Returns the file's path. The first two reject with
     * DOCUMENT_RECOVERED after an unacknowledged fallback, unless `isRecoveryAccepted`.
     */
    exportDocument: (id, { mode, isRecoveryAccepted, onProgress, signal }) =>
      createExportFile(id, ` - ${mode}.pdf`, async path => {
        // A downloaded check set has no original: its base holds the creator's markups, deleted ones too.
        const { isDownloaded } = records.requireRecord(id);
        const writeFile =
          mode === 'clean' && !isDownloaded ? copyOriginal : writeCompactedFile;
        await writeFile({
          id,
          path,
          mode,
          isRecoveryAccepted,
          onProgress,
          signal,
        });
        throwIfAborted(signal);
        onProgress?.(1);
      }),

    /** Writes `bytes` to a file called by the document's title and `suffix`. Returns its path. */
    writeExportFile: (id, { suffix, bytes }) =>
      createExportFile(id, suffix, async path => {
        await fileSystem.writeFile(path, bytes);
        await verifyFileSize({ fileSystem, path, byteCount: bytes.length });
      }),
  };
}
