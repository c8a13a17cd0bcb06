import * as nativeFs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { convertPathToUri } from './file-uri.js';

// Bytes cross to native code as base64 text, so one call carries a bounded amount.
const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

const getFileSize = async path => (await nativeFs.stat(path)).size;

// The range is clamped first: iOS reads the whole file for a length of 0, and Android throws past the end.
async function readRange(path, offset, length) {
  const bytes = new Uint8Array(
    Math.max(0, Math.min(length, (await getFileSize(path)) - offset)),
  );
  let readCount = 0;
  while (readCount < bytes.length) {
    const chunkLength = Math.min(CHUNK_BYTE_COUNT, bytes.length - readCount);
    const chunk = toByteArray(
      await nativeFs.read(path, chunkLength, offset + readCount, 'base64'),
    );
    if (chunk.length === 0) {
      throw new Error(
        `read of path ${path} returned no bytes at offset ${offset + readCount}`,
      );
    }
    bytes.set(chunk, readCount);
    readCount += chunk.length;
  }
  return bytes;
}

// The size is checked because an iOS append resolves even if it could not open the file.
async function appendFile(path, bytes) {
  const expectedSize =
    ((await nativeFs.exists(path)) ? await getFileSize(path) : 0) +
    bytes.length;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await nativeFs.appendFile(
      path,
      fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)),
      'base64',
    );
  }
  const size = await getFileSize(path);
  if (size !== expectedSize) {
    throw new Error(
      `path ${path} has size ${size} after append, expectedSize ${expectedSize}`,
    );
  }
}

export const fileSystem = {
  documentDirectory: nativeFs.DocumentDirectoryPath,
  cacheDirectory: nativeFs.CachesDirectoryPath,
  hasPath: path => nativeFs.exists(path),
  getFileSize,
  getFileUri: async path => convertPathToUri(path),
  makeDirectory: path => nativeFs.mkdir(path),
  listDirectory: async path =>
    (await nativeFs.exists(path)) ? nativeFs.readdir(path) : [],
  readRange,
  readFile: path => readRange(path, 0, Infinity),
  async writeFile(path, bytes) {
    await nativeFs.writeFile(path, '', 'base64');
    await appendFile(path, bytes);
  },
  appendFile,
  copyFile: (sourcePath, destinationPath) =>
    nativeFs.copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) =>
    nativeFs.moveFile(sourcePath, destinationPath),
  async removePath(path) {
    if (await nativeFs.exists(path)) await nativeFs.unlink(path);
  },
  hashFile: path => nativeFs.hash(path, 'sha256'),
};
