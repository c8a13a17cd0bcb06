import { ignoreError } from './storage-errors.js';

const TEMPORARY_PREFIX = 'temporary-';
// Views can still be showing the most recent files, whatever their size.
const MIN_KEPT_FILE_COUNT = 6;

/**
 * Files in `directory` that can be created again. Beyond `maxByteCount` the least recently
 * used are removed; files of earlier launches count as the oldest. The operating system can
 * empty the directory at any time, so every lookup checks the disk.
 */
export function createFileCache({ fileSystem, directory, maxByteCount }) {
  const pendingPathsByName = new Map();
  let sizesByName = new Map();
  let isIndexed = false;

  const getPath = name => `${directory}/${name}`;

  async function removeFile(name) {
    sizesByName.delete(name);
    await fileSystem.removePath(getPath(name));
  }

  async function indexEarlierFiles() {
    const earlierEntries = [];
    for (const name of await fileSystem.listDirectory(directory)) {
      if (!name.startsWith(TEMPORARY_PREFIX)) {
        earlierEntries.push([
          name,
          await fileSystem.getFileSize(getPath(name)),
        ]);
      } else if (!pendingPathsByName.has(name.slice(TEMPORARY_PREFIX.length))) {
        await removeFile(name);
      }
    }
    sizesByName = new Map([
      ...earlierEntries.filter(([name]) => !sizesByName.has(name)),
      ...sizesByName,
    ]);
  }

  async function evictFiles() {
    let byteCount = [...sizesByName.values()].reduce((a, b) => a + b, 0);
    for (const [name, size] of sizesByName) {
      if (
        byteCount <= maxByteCount ||
        sizesByName.size <= MIN_KEPT_FILE_COUNT
      ) {
        return;
      }
      byteCount -= size;
      await removeFile(name);
    }
  }

  async function createFile(name, writeFile) {
    const temporaryPath = getPath(TEMPORARY_PREFIX + name);
    try {
      await fileSystem.makeDirectory(directory);
      await fileSystem.removePath(temporaryPath);
      await writeFile(temporaryPath);
      await fileSystem.moveFile(temporaryPath, getPath(name));
    } catch (error) {
      await fileSystem.removePath(temporaryPath).catch(ignoreError);
      throw error;
    }
    if (!isIndexed) {
      isIndexed = true;
      // One native call per file: nothing waits for it.
      indexEarlierFiles().catch(ignoreError);
    }
  }

  /** Returns the path of the cached file `name`, or null. */
  async function findFile(name) {
    const path = getPath(name);
    sizesByName.delete(name);
    if (!(await fileSystem.hasPath(path))) {
      return null;
    }
    const size = await fileSystem.getFileSize(path);
    sizesByName.set(name, size);
    await evictFiles().catch(ignoreError);
    return path;
  }

  async function findOrCreateFile(name, writeFile) {
    if (!(await findFile(name))) {
      await createFile(name, writeFile);
      await findFile(name);
    }
    return getPath(name);
  }

  /** Returns the path of `name`, which `writeFile(path)` creates if it is missing. */
  function getFile(name, writeFile) {
    if (!pendingPathsByName.has(name)) {
      pendingPathsByName.set(
        name,
        findOrCreateFile(name, writeFile).finally(() =>
          pendingPathsByName.delete(name),
        ),
      );
    }
    return pendingPathsByName.get(name);
  }

  async function removeFilesByPrefix(prefix) {
    for (const name of await fileSystem.listDirectory(directory)) {
      if (name.startsWith(prefix)) {
        await removeFile(name);
      }
    }
  }

  return { findFile, getFile, removeFile, removeFilesByPrefix };
}
