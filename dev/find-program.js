import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns the path of the first of `programNames` that is on PATH, or undefined. */
export function findProgram(...programNames) {
  const directories = process.env.PATH.split(delimiter);
  return programNames
    .flatMap(name => directories.map(directory => join(directory, name)))
    .find(existsSync);
}
