import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { fileSystem } from './file-system.js';

// iOS reports the same directory with and without this prefix.
const normalizePath = path => path.replace(/^\/private\//, '/');

const TEMPORARY_DIRECTORIES = [
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  `${DocumentDirectoryPath}/Inbox`,
].map(normalizePath);

/** Removes a copy that the system made for this app. Any other `path` is the user's own file and stays. */
export async function removeTemporaryCopy(path) {
  if (
    TEMPORARY_DIRECTORIES.some(directory =>
      normalizePath(path).startsWith(directory),
    )
  ) {
    await fileSystem.removePath(path);
  }
}
