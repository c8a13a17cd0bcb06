import { cbc } from '@noble/ciphers/aes.js';

const AES_BLOCK_LENGTH = 16;
const STEP_BYTE_COUNT = 16 * 1024;

export const createAesCipher = (key, iv = new Uint8Array(AES_BLOCK_LENGTH)) =>
  cbc(key, iv, { disablePadding: true });

/** Returns a function that encrypts or decrypts consecutive chunks with RC4. */
export function createRc4Cipher(key) {
  const state = new Uint8Array(256).map((_, index) => index);
  function swapState(a, b) {
    const value = state[a];
    state[a] = state[b];
    state[b] = value;
  }
  for (let index = 0, other = 0; index < 256; index++) {
    other = (other + state[index] + key[index % key.length]) & 255;
    swapState(index, other);
  }
  let i = 0;
  let j = 0;
  return chunk =>
    chunk.map(byte => {
      i = (i + 1) & 255;
      j = (j + state[i]) & 255;
      swapState(i, j);
      return byte ^ state[(state[i] + state[j]) & 255];
    });
}

async function transformInSlices(bytes, transformChunk, slicer) {
  const output = new Uint8Array(bytes.length);
  for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + STEP_BYTE_COUNT);
    output.set(transformChunk(chunk, offset), offset);
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return output;
}

export const decryptRc4 = (key, bytes, slicer) =>
  transformInSlices(bytes, createRc4Cipher(key), slicer);

/** `bytes` is an initialization vector followed by padded CBC blocks. A trailing partial block is ignored. */
export async function decryptAes(key, bytes, slicer) {
  const endOffset = bytes.length - (bytes.length % AES_BLOCK_LENGTH);
  const output = await transformInSlices(
    bytes.subarray(AES_BLOCK_LENGTH, endOffset),
    (chunk, offset) => {
      const precedingBlock = bytes.subarray(offset, offset + AES_BLOCK_LENGTH);
      return createAesCipher(key, precedingBlock).decrypt(chunk);
    },
    slicer,
  );
  const paddingLength = output[output.length - 1];
  return paddingLength <= AES_BLOCK_LENGTH
    ? output.subarray(0, output.length - paddingLength)
    : output;
}
