import { bytesToHex } from '@noble/ciphers/utils.js';

export const browserCrypto = {
  async hashBytes(bytes) {
    const digest = await crypto.subtle.digest('SHA-256', bytes);
    return bytesToHex(new Uint8Array(digest));
  },
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
};
