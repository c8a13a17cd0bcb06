import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { createNodeFileSystem } from './file-system.js';

export const nodeCrypto = {
  hashBytes: async bytes => createHash('sha256').update(bytes).digest('hex'),
  getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
};

export const nodeBase64 = {
  encodeBytes: bytes => Buffer.from(bytes).toString('base64'),
  decodeText: text => new Uint8Array(Buffer.from(text, 'base64')),
};

/** The `keyValueStore` and `secureStore` services. Values pass through JSON, as on the device. */
export function createMemoryStore() {
  const jsonByKey = new Map();
  return {
    getItem: async key => JSON.parse(jsonByKey.get(key) ?? 'null'),
    getItemsByPrefix: async prefix =>
      [...jsonByKey]
        .filter(([key]) => key.startsWith(prefix))
        .map(([, json]) => JSON.parse(json)),
    async setItem(key, value) {
      jsonByKey.set(key, JSON.stringify(value));
    },
    async removeItem(key) {
      jsonByKey.delete(key);
    },
  };
}

/** The storage services for scripts and tests, with files under `rootDirectory`. */
export function createNodeServices(rootDirectory) {
  return {
    fileSystem: createNodeFileSystem(rootDirectory),
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    crypto: nodeCrypto,
    base64: nodeBase64,
  };
}

/** Describes the file at `path` as the file picker does. */
export function createIncomingFile(fileSystem, path) {
  return {
    name: basename(path),
    size: statSync(path).size,
    copyToPath: destinationPath => fileSystem.copyFile(path, destinationPath),
  };
}
