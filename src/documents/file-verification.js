// Reads written files back, since a native write can fail without an error.
import { createTimeSlicer } from '../core/time-slicer.js';
import { encodeLatin1 } from '../pdf/bytes.js';
import { verifyFileSize } from '../pdf/file-sink.js';
import { openPdfFile } from '../pdf/pdf-file.js';

// Part of the stored format: another value changes every workingHash.
const HASH_CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

function assertHash(path, actualHash, expectedHash) {
  if (actualHash !== expectedHash) {
    throw new Error(`${path} has hash ${actualHash}, expected ${expectedHash}`);
  }
}

/** Replaces the file at `destinationPath` and checks the copy's SHA-256. */
export async function copyVerifiedFile({
  fileSystem,
  sourcePath,
  destinationPath,
  expectedHash,
}) {
  await fileSystem.removePath(destinationPath);
  await fileSystem.copyFile(sourcePath, destinationPath);
  assertHash(
    destinationPath,
    await fileSystem.hashFile(destinationPath),
    expectedHash,
  );
}

/**
 * Identifies a working copy without a second pass over its base. `readChunk(offset, length)`
 * reads the update, which photos can make large, so it is hashed in chunks.
 */
export async function getWorkingHash(
  crypto,
  { baseHash, baseLength, byteCount },
  readChunk,
) {
  const slicer = createTimeSlicer();
  let hashes = baseHash;
  for (
    let offset = 0;
    offset < byteCount - baseLength;
    offset += HASH_CHUNK_BYTE_COUNT
  ) {
    hashes += await crypto.hashBytes(
      await readChunk(offset, HASH_CHUNK_BYTE_COUNT),
    );
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return crypto.hashBytes(encodeLatin1(hashes));
}

/** Checks the file's size and hash against `version`, and parses each of `changedRefs`. */
export async function verifyWorkingCopy(
  { fileSystem, crypto },
  { path, version, changedRefs },
) {
  await verifyFileSize({ fileSystem, path, byteCount: version.byteCount });
  const hash = await getWorkingHash(crypto, version, (offset, length) =>
    fileSystem.readRange(path, version.baseLength + offset, length),
  );
  assertHash(path, hash, version.workingHash);
  const pdfFile = await openPdfFile({
    fileSystem,
    path,
    length: version.byteCount,
  });
  const slicer = createTimeSlicer();
  for (const ref of changedRefs) {
    await pdfFile.readObject(ref);
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
}
