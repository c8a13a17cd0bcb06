import { parseFileKey } from '../../functions/shared/file-key.js';
import { CodedError } from '../core/coded-error.js';
import { throwIfAborted } from '../core/time-slicer.js';

// As base64, a chunk stays below Firestore's limit of 1 MiB per document.
const CHUNK_BYTE_COUNT = 700_000;
const MANIFEST_NAME = 'manifest';

/**
 * Returns a MediaStore that keeps each file in `storage` as numbered chunks and a manifest.
 * `storage` has `readPart(key, partName)`, `writePart(key, partName, data)` and `countParts(key)`.
 * Chunks are written in order and the manifest last, so a file exists only when it is complete.
 */
export function createMediaStore({ storage, fileSystem, base64 }) {
  async function assertHashMatches(key, path) {
    const hash = await fileSystem.hashFile(path);
    if (hash !== parseFileKey(key).hash) {
      throw new CodedError(
        'FILE_CORRUPT',
        `hash ${hash} does not match key ${key}`,
      );
    }
  }

  async function readRequiredPart(key, partName) {
    const part = await storage.readPart(key, partName);
    if (!part) {
      throw new CodedError(
        'FILE_NOT_FOUND',
        `key ${key} has no part ${partName}`,
      );
    }
    return part;
  }

  async function hasFile(key) {
    return (await storage.readPart(key, MANIFEST_NAME)) !== null;
  }

  async function uploadMissingParts(key, path, { onProgress, signal }) {
    const byteCount = await fileSystem.getFileSize(path);
    const chunkCount = Math.ceil(byteCount / CHUNK_BYTE_COUNT);
    const storedChunkCount = await storage.countParts(key);
    for (let index = storedChunkCount; index < chunkCount; index++) {
      onProgress?.(index / chunkCount);
      throwIfAborted(signal);
      const offset = index * CHUNK_BYTE_COUNT;
      const bytes = await fileSystem.readRange(path, offset, CHUNK_BYTE_COUNT);
      await storage.writePart(key, String(index), {
        base64: base64.encodeBytes(bytes),
      });
    }
    await storage.writePart(key, MANIFEST_NAME, { chunkCount });
  }

  async function downloadChunks(key, path, { onProgress, signal }) {
    const { chunkCount } = await readRequiredPart(key, MANIFEST_NAME);
    await fileSystem.writeFile(path, new Uint8Array(0));
    for (let index = 0; index < chunkCount; index++) {
      onProgress?.(index / chunkCount);
      throwIfAborted(signal);
      const chunk = await readRequiredPart(key, String(index));
      await fileSystem.appendFile(path, base64.decodeText(chunk.base64));
    }
  }

  return {
    exists: hasFile,

    /** Uploads the file at `path`, resuming an interrupted upload of the same `key`. */
    async put(key, path, options = {}) {
      if (!(await hasFile(key))) {
        await assertHashMatches(key, path);
        await uploadMissingParts(key, path, options);
      }
      options.onProgress?.(1);
    },

    /** Downloads and verifies the file. `destinationPath` is replaced only on success. */
    async get(key, destinationPath, options = {}) {
      const temporaryPath = `${destinationPath}.download`;
      try {
        await downloadChunks(key, temporaryPath, options);
        await assertHashMatches(key, temporaryPath);
        await fileSystem.removePath(destinationPath);
        await fileSystem.moveFile(temporaryPath, destinationPath);
      } finally {
        await fileSystem.removePath(temporaryPath);
      }
      options.onProgress?.(1);
    },
  };
}
