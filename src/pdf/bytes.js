import { strFromU8, strToU8 } from 'fflate';

export const encodeLatin1 = text => strToU8(text, true);

export const decodeLatin1 = bytes => strFromU8(bytes, true);

export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const countBytes = chunks =>
  chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);

export function concatenateBytes(chunks) {
  if (chunks.length === 1) {
    return chunks[0];
  }
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
