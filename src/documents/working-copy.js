// A working copy is a base plus at most one incremental update. A version describes one
// generation of it: { basePath, baseLength, baseHash, generation, workingPath, workingHash,
// byteCount }. A record holds the fields of its newest version, and `previousVersion`.
import { CodedError } from '../core/coded-error.js';
import { createMemorySource, extendSource } from '../pdf/byte-source.js';
import { openPdfFile, openPdfSource } from '../pdf/pdf-file.js';
import {
  copyVerifiedFile,
  getWorkingHash,
  verifyWorkingCopy,
} from './file-verification.js';
import { ignoreError } from './storage-errors.js';

export const ORIGINAL_FILE_NAME = 'original.pdf';
export const EMPTY_UPDATE = new Uint8Array(0);

const selectBase = ({ basePath, baseLength, baseHash }) => ({
  basePath,
  baseLength,
  baseHash,
});

function selectVersion(record) {
  const { generation, workingPath, workingHash, byteCount } = record;
  return {
    ...selectBase(record),
    generation,
    workingPath,
    workingHash,
    byteCount,
  };
}

export const readUpdateFile = async (fileSystem, updatePath) =>
  updatePath ? fileSystem.readFile(updatePath) : EMPTY_UPDATE;

export function createWorkingCopyStorage({ services, paths, records }) {
  const { fileSystem, crypto } = services;

  async function describeBase(basePath) {
    const path = paths.resolvePath(basePath);
    return {
      basePath,
      baseLength: await fileSystem.getFileSize(path),
      baseHash: await fileSystem.hashFile(path),
    };
  }

  /** Writes and verifies a generation, and returns its version. No record changes. */
  async function writeVersion({
    id,
    base,
    generation,
    updateBytes,
    changedRefs = [],
  }) {
    const version = {
      ...selectBase(base),
      generation,
      workingPath: paths.getRelativePath(id, `working-${generation}.pdf`),
      byteCount: base.baseLength + updateBytes.length,
    };
    version.workingHash = await getWorkingHash(
      crypto,
      version,
      createMemorySource(updateBytes).readBytes,
    );
    const path = `${paths.temporaryDirectory}/${id}.pdf`;
    const workingPath = paths.resolvePath(version.workingPath);
    try {
      await fileSystem.makeDirectory(paths.temporaryDirectory);
      await copyVerifiedFile({
        fileSystem,
        sourcePath: paths.resolvePath(base.basePath),
        destinationPath: path,
        expectedHash: base.baseHash,
      });
      await fileSystem.appendFile(path, updateBytes);
      await verifyWorkingCopy(services, { path, version, changedRefs });
      // An interrupted save can have left a file of this generation.
      await fileSystem.removePath(workingPath);
      await fileSystem.moveFile(path, workingPath);
      return version;
    } catch (error) {
      await fileSystem.removePath(path).catch(ignoreError);
      throw error;
    }
  }

  async function removeStaleFiles(record) {
    const keptPaths = [record, record.previousVersion]
      .flatMap(version => [version?.basePath, version?.workingPath])
      .concat(record.originalPath);
    const directory = paths.getDocumentDirectory(record.id);
    for (const fileName of await fileSystem.listDirectory(directory)) {
      if (!keptPaths.includes(paths.getRelativePath(record.id, fileName))) {
        await fileSystem.removePath(`${directory}/${fileName}`);
      }
    }
  }

  /** Writes the next generation and switches the record to it, keeping `previousVersion` as the fallback. */
  async function commitVersion({ id, previousVersion, fields, ...content }) {
    const generation = records.requireRecord(id).generation + 1;
    const version = await writeVersion({ id, generation, ...content });
    const record = await records.updateRecord(id, {
      ...fields,
      ...version,
      previousVersion,
    });
    await removeStaleFiles(record).catch(ignoreError);
    return version;
  }

  async function hasFileOfSize(relativePath, byteCount) {
    const path = paths.resolvePath(relativePath);
    return (
      (await fileSystem.hasPath(path)) &&
      (await fileSystem.getFileSize(path)) === byteCount
    );
  }

  /** Returns the update, or null if the files differ from `version`. A read error rejects, since it proves no damage. */
  async function readIntactUpdate(version) {
    if (
      !(await hasFileOfSize(version.basePath, version.baseLength)) ||
      !(await hasFileOfSize(version.workingPath, version.byteCount))
    ) {
      return null;
    }
    const path = paths.resolvePath(version.workingPath);
    const updateBytes = await fileSystem.readRange(
      path,
      version.baseLength,
      version.byteCount - version.baseLength,
    );
    const hash = await getWorkingHash(
      crypto,
      version,
      createMemorySource(updateBytes).readBytes,
    );
    return hash === version.workingHash ? updateBytes : null;
  }

  /** No file library calls fsync, so a power failure can damage the newest generation after its verification. */
  async function readNewestVersion(id) {
    const record = records.requireRecord(id);
    const versions = [selectVersion(record), record.previousVersion];
    for (const version of versions.filter(Boolean)) {
      const updateBytes = await readIntactUpdate(version);
      if (updateBytes) {
        await removeStaleFiles(record).catch(ignoreError);
        const isFallback = version !== versions[0];
        if (isFallback) {
          // A background merge can replace the damaged generation before the user opens the document.
          await records
            .updateRecord(id, { wasRecovered: true })
            .catch(ignoreError);
        }
        const wasRecovered = isFallback || record.wasRecovered === true;
        return { version, updateBytes, wasRecovered };
      }
    }
    throw new CodedError('DOCUMENT_DAMAGED', `${id} has no intact generation`);
  }

  const openBase = ({ basePath, baseLength }) =>
    openPdfFile({
      fileSystem,
      path: paths.resolvePath(basePath),
      length: baseLength,
    });

  return {
    describeBase,
    writeVersion,
    commitVersion,
    readNewestVersion,
    openBase,
  };
}

/** Holds the update in memory, so the result stays readable after later saves remove its generation. */
export async function applyUpdate(basePdfFile, updateBytes) {
  return updateBytes.length === 0
    ? basePdfFile
    : openPdfSource(extendSource(basePdfFile.source, updateBytes));
}
