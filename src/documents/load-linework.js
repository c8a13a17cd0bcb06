import {
  deserializeLinework,
  serializeLinework,
} from '../linework/linework-cache.js';
import { readLinework } from '../linework/read-linework.js';
import { ignoreError } from './storage-errors.js';

async function readCachedLinework({ fileSystem, cache, name }) {
  const path = await cache.findFile(name);
  return path && deserializeLinework(await fileSystem.readFile(path));
}

async function writeCachedLinework({ fileSystem, cache, name }, linework) {
  await cache.removeFile(name);
  await cache.getFile(name, path =>
    fileSystem.writeFile(path, serializeLinework(linework)),
  );
}

/** Returns a page's linework from the file `name` in `cache`, or else from its content. A cache failure only costs time. */
export async function loadLinework({ pdfFile, page, signal, ...cacheEntry }) {
  const cachedLinework =
    await readCachedLinework(cacheEntry).catch(ignoreError);
  if (cachedLinework) {
    return cachedLinework;
  }
  const linework = await readLinework({ pdfFile, page, signal });
  await writeCachedLinework(cacheEntry, linework).catch(ignoreError);
  return linework;
}
