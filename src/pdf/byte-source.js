// A byte source is { length, readBytes(offset, byteCount) }. Reads are clamped to
// `length`, and callers must not modify the result.
import { concatenateBytes, decodeLatin1 } from './bytes.js';
import { createPromiseCache } from './promise-cache.js';

const BLOCK_BYTE_COUNT = 128 * 1024;
const CACHED_BLOCK_COUNT = 32;

/** Reads the first `length` bytes of a file. Small reads share cached blocks, since each native call is slow. */
export function createFileSource({ fileSystem, path, length }) {
  const getOrLoadBlock = createPromiseCache(CACHED_BLOCK_COUNT);

  async function readWithinBlock(offset, endOffset) {
    const blockOffset = offset - (offset % BLOCK_BYTE_COUNT);
    const block = await getOrLoadBlock(blockOffset, () =>
      fileSystem.readRange(path, blockOffset, BLOCK_BYTE_COUNT),
    );
    return block.subarray(offset - blockOffset, endOffset - blockOffset);
  }

  async function readBytes(offset, byteCount) {
    const endOffset = Math.min(offset + byteCount, length);
    if (endOffset <= offset) {
      return new Uint8Array(0);
    }
    if (endOffset - offset > BLOCK_BYTE_COUNT) {
      return fileSystem.readRange(path, offset, endOffset - offset);
    }
    const head = await readWithinBlock(offset, endOffset);
    return offset + head.length < endOffset
      ? concatenateBytes([
          head,
          await readWithinBlock(offset + head.length, endOffset),
        ])
      : head;
  }

  return { length, readBytes };
}

export function createMemorySource(bytes) {
  return {
    length: bytes.length,
    readBytes: async (offset, byteCount) =>
      bytes.subarray(offset, offset + byteCount),
  };
}

/** Returns a source that reads as `source` followed by `suffixBytes`. */
export function extendSource(source, suffixBytes) {
  return {
    length: source.length + suffixBytes.length,
    async readBytes(offset, byteCount) {
      const suffix = suffixBytes.subarray(
        Math.max(0, offset - source.length),
        Math.max(0, offset + byteCount - source.length),
      );
      if (offset >= source.length) {
        return suffix;
      }
      const head = await source.readBytes(offset, byteCount);
      return suffix.length > 0 ? concatenateBytes([head, suffix]) : head;
    },
  };
}

export async function readLatin1Text(source, offset, byteCount) {
  return decodeLatin1(await source.readBytes(offset, byteCount));
}
