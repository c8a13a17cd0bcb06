import { concatenateBytes } from './bytes.js';

export const TRANSFER_BYTE_COUNT = 2 * 1024 * 1024;

/** Writes a new file in few native calls, holding about TRANSFER_BYTE_COUNT bytes at a time. */
export function createFileSink({ fileSystem, path }) {
  let pendingChunks = [];
  let flushedByteCount = 0;
  let byteCount = 0;

  async function flushChunks() {
    const bytes = concatenateBytes(pendingChunks);
    pendingChunks = [];
    await (flushedByteCount === 0
      ? fileSystem.writeFile(path, bytes)
      : fileSystem.appendFile(path, bytes));
    flushedByteCount += bytes.length;
  }

  return {
    getByteCount: () => byteCount,
    async writeChunks(chunks) {
      for (const chunk of chunks) {
        pendingChunks.push(chunk);
        byteCount += chunk.length;
      }
      if (byteCount - flushedByteCount >= TRANSFER_BYTE_COUNT) {
        await flushChunks();
      }
    },
    async finishFile() {
      await flushChunks();
      await verifyFileSize({ fileSystem, path, byteCount });
    },
  };
}

/** A native write can stop short without reporting an error. */
export async function verifyFileSize({ fileSystem, path, byteCount }) {
  const actualByteCount = await fileSystem.getFileSize(path);
  if (actualByteCount !== byteCount) {
    throw new Error(
      `${path} has ${actualByteCount} bytes, expected byteCount ${byteCount}`,
    );
  }
}
