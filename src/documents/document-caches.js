import { createFileCache } from './file-cache.js';

const MEBIBYTE = 1024 * 1024;
// Each region file has a new name, so that cache keeps only its minimum count of files.
const MAX_BYTE_COUNTS = {
  sheets: 256 * MEBIBYTE,
  linework: 256 * MEBIBYTE,
  thumbnails: 64 * MEBIBYTE,
  regions: 0,
  regionImages: 0,
  imageSources: 0,
};

/** One user's caches. Every file name starts with its document's id. */
export function createDocumentCaches({ fileSystem, paths }) {
  const cacheEntries = Object.entries(MAX_BYTE_COUNTS).map(
    ([name, maxByteCount]) => {
      const directory = paths.getCacheDirectory(name);
      return [name, createFileCache({ fileSystem, directory, maxByteCount })];
    },
  );
  return {
    ...Object.fromEntries(cacheEntries),
    removeDocumentFiles: documentId =>
      Promise.all(
        cacheEntries.map(([, cache]) => cache.removeFilesByPrefix(documentId)),
      ),
  };
}
