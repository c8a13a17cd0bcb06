import { createHash, randomBytes } from 'react-native-quick-crypto';
import uuid from 'react-native-uuid';

const UUID_BYTE_COUNT = 16;

const getRandomBytes = byteCount => new Uint8Array(randomBytes(byteCount));

export const crypto = {
  hashBytes: async bytes => createHash('sha256').update(bytes).digest('hex'),
  getRandomBytes,
  // Without `random`, the library uses Math.random.
  createUuid: () =>
    uuid.v4({ random: Array.from(getRandomBytes(UUID_BYTE_COUNT)) }),
};
