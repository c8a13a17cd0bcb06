import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { browserCrypto } from './crypto.js';

const blobStore = createStore('storypole-files', 'blobs');

async function readBlob(path) {
  const blob = await get(path, blobStore);
  if (!blob) throw new Error(`path ${path} does not exist`);
  return blob;
}

export const writeBlob = (path, blob) => set(path, blob, blobStore);

const readBytes = async blob => new Uint8Array(await blob.arrayBuffer());

async function listPathsUnder(path) {
  const paths = await keys(blobStore);
  return paths.filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

async function hasPath(path) {
  return (
    Boolean(await get(path, blobStore)) ||
    (await listPathsUnder(path)).length > 0
  );
}

async function copyFile(sourcePath, destinationPath) {
  if (await get(destinationPath, blobStore)) {
    throw new Error(`destinationPath ${destinationPath} already exists`);
  }
  await writeBlob(destinationPath, await readBlob(sourcePath));
}

const removePath = async path => delMany(await listPathsUnder(path), blobStore);

/** The `fileSystem` service on IndexedDB. A directory exists while it holds a file. */
export const browserFileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  hasPath,
  getFileSize: async path => (await readBlob(path)).size,
  getFileUri: async path => URL.createObjectURL(await readBlob(path)),
  makeDirectory: async () => {},
  async listDirectory(path) {
    const paths = await listPathsUnder(path);
    return [
      ...new Set(
        paths.map(childPath => childPath.slice(path.length + 1).split('/')[0]),
      ),
    ];
  },
  readRange: async (path, offset, length) =>
    readBytes((await readBlob(path)).slice(offset, offset + length)),
  readFile: async path => readBytes(await readBlob(path)),
  writeFile: (path, bytes) => writeBlob(path, new Blob([bytes])),
  appendFile: async (path, bytes) =>
    writeBlob(path, new Blob([(await get(path, blobStore)) ?? '', bytes])),
  copyFile,
  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    await removePath(sourcePath);
  },
  removePath,
  listAllFiles: () => keys(blobStore),
  hashFile: async path =>
    browserCrypto.hashBytes(await readBytes(await readBlob(path))),
};
