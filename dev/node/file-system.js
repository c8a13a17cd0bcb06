import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

async function readRange(path, offset, length) {
  const handle = await fs.open(path);
  try {
    const { size } = await handle.stat();
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    await handle.read(bytes, 0, bytes.length, offset);
    return bytes;
  } finally {
    await handle.close();
  }
}

/** The `fileSystem` service on real files under `rootDirectory`. As on iOS, copy and move reject an existing destination. */
export function createNodeFileSystem(rootDirectory) {
  return {
    documentDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    hasPath: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,
    getFileUri: async path => pathToFileURL(path).href,
    makeDirectory: path => fs.mkdir(path, { recursive: true }),
    listDirectory: async path => (existsSync(path) ? fs.readdir(path) : []),
    readRange,
    readFile: path => readRange(path, 0, Infinity),
    writeFile: (path, bytes) => fs.writeFile(path, bytes),
    appendFile: (path, bytes) => fs.appendFile(path, bytes),
    async copyFile(sourcePath, destinationPath) {
      await fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL);
      await fs.chmod(destinationPath, 0o600);
    },
    async moveFile(sourcePath, destinationPath) {
      if (existsSync(destinationPath)) {
        throw new Error(`destinationPath ${destinationPath} already exists`);
      }
      await fs.rename(sourcePath, destinationPath);
    },
    removePath: path => fs.rm(path, { recursive: true, force: true }),
    async hashFile(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
      return hash.digest('hex');
    },
  };
}
