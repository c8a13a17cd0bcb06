import { fileSystem } from './file-system.js';
import { convertUriToPath, isFileUri } from './file-uri.js';
import { removeTemporaryCopy } from './temporary-copy.js';

/** Describes a picked or shared file. `uri` is a file URI on iOS and a content URI on Android. */
export function createIncomingFile({ uri, name, size }) {
  const source = isFileUri(uri) ? convertUriToPath(uri) : uri;
  return {
    name: name ?? source.split('/').pop(),
    size: size ?? null,
    copyToPath: destinationPath => fileSystem.copyFile(source, destinationPath),
    releaseSource: () => removeTemporaryCopy(source),
  };
}
