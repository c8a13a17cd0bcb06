// An in-memory @dr.pogodin/react-native-fs with the native module's pitfalls.
const MAX_READ_BYTE_COUNT = 3;

export const DocumentDirectoryPath = '/var/app/Documents';
export const CachesDirectoryPath = '/var/app/Library/Caches';
export const TemporaryDirectoryPath = '/private/var/app/tmp/';

export const bytesByPath = new Map();
export const readOnlyPaths = new Set();

function getBytes(path) {
  if (!bytesByPath.has(path))
    throw new Error(`ENOENT: path ${path} does not exist`);
  return bytesByPath.get(path);
}

export const exists = async path => bytesByPath.has(path);

export const stat = async path => ({ size: getBytes(path).length });

/** Returns short reads, the whole file for a length of 0 (iOS), and throws past the end (Android). */
export async function read(path, length, position) {
  const bytes = getBytes(path);
  if (position >= bytes.length)
    throw new Error(`position ${position} is past the end`);
  const endOffset =
    length === 0
      ? bytes.length
      : position + Math.min(length, MAX_READ_BYTE_COUNT);
  return bytes.subarray(position, endOffset).toString('base64');
}

export async function writeFile(path, base64) {
  bytesByPath.set(path, Buffer.from(base64, 'base64'));
}

/** Resolves without writing if the file is read-only (iOS). */
export async function appendFile(path, base64) {
  if (readOnlyPaths.has(path)) return;
  bytesByPath.set(
    path,
    Buffer.concat([getBytes(path), Buffer.from(base64, 'base64')]),
  );
}

export async function copyFile(sourcePath, destinationPath) {
  bytesByPath.set(destinationPath, getBytes(sourcePath));
}

export async function unlink(path) {
  getBytes(path);
  bytesByPath.delete(path);
}
