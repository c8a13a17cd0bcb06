import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Returns a MediaStore `storage` that keeps each part as a JSON file under `rootDirectory`. */
export function createDirectoryStorage(rootDirectory) {
  function resolvePath(relativePath) {
    if (!/^[\w/-]+$/.test(relativePath)) {
      throw new Error(`relativePath ${relativePath} is not a file key`);
    }
    return join(rootDirectory, relativePath);
  }

  return {
    async readPart(key, partName) {
      const path = resolvePath(`${key}/${partName}`);
      return existsSync(path) ? JSON.parse(await fs.readFile(path)) : null;
    },
    async writePart(key, partName, data) {
      const path = resolvePath(`${key}/${partName}`);
      // A concurrent reader must not see a partly written file.
      const temporaryPath = join(rootDirectory, randomUUID());
      await fs.mkdir(dirname(path), { recursive: true });
      await fs.writeFile(temporaryPath, JSON.stringify(data));
      await fs.rename(temporaryPath, path);
    },
    async countParts(key) {
      const path = resolvePath(key);
      return existsSync(path) ? (await fs.readdir(path)).length : 0;
    },
  };
}
