// The standard security handler's password check and key derivation (ISO 32000-2, 7.6.4).
import { equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { createTimeSlicer } from '../core/time-slicer.js';
import { concatenateBytes, encodeLatin1 } from './bytes.js';
import { createAesCipher, createRc4Cipher } from './ciphers.js';

const PASSWORD_PADDING = hexToBytes(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);
const MAX_PASSWORD_BYTE_COUNT = 127;

const padPassword = bytes =>
  concatenateBytes([bytes, PASSWORD_PADDING]).subarray(0, 32);

function deriveMd5Key(bytes, { revision, keyLength }) {
  let key = md5(bytes).subarray(0, keyLength);
  for (let round = 0; revision >= 3 && round < 50; round++) {
    key = md5(key).subarray(0, keyLength);
  }
  return key;
}

function applyRc4Rounds(key, bytes, { revision }) {
  let output = bytes;
  for (let round = 0; round < (revision >= 3 ? 20 : 1); round++) {
    output = createRc4Cipher(key.map(byte => byte ^ round))(output);
  }
  return output;
}

/** Algorithms 2, 4, 5 and 6. */
function unlockAsUser(paddedPassword, parameters) {
  const { revision, ownerEntry, userEntry, permissions, fileId } = parameters;
  const key = deriveMd5Key(
    concatenateBytes([
      paddedPassword,
      ownerEntry.subarray(0, 32),
      [0, 8, 16, 24].map(shift => (permissions >> shift) & 255),
      fileId,
      revision >= 4 && !parameters.isMetadataEncrypted
        ? [255, 255, 255, 255]
        : [],
    ]),
    parameters,
  );
  const checkBytes = applyRc4Rounds(
    key,
    revision >= 3
      ? md5(concatenateBytes([PASSWORD_PADDING, fileId]))
      : PASSWORD_PADDING,
    parameters,
  );
  return equalBytes(checkBytes, userEntry.subarray(0, checkBytes.length))
    ? key
    : null;
}

/** Revisions 2 to 4. The owner password decrypts the user password (algorithm 7). */
function deriveLegacyKey(password, parameters) {
  const paddedPassword = padPassword(encodeLatin1(password));
  const userPassword = applyRc4Rounds(
    deriveMd5Key(paddedPassword, parameters),
    parameters.ownerEntry.subarray(0, 32),
    parameters,
  );
  return (
    unlockAsUser(paddedPassword, parameters) ??
    unlockAsUser(userPassword, parameters)
  );
}

/** Algorithm 2.B. Revision 5 has no rounds. */
async function hashPassword({ passwordBytes, salt, userData, revision }) {
  const slicer = createTimeSlicer();
  let hash = sha256(concatenateBytes([passwordBytes, salt, userData]));
  let isComplete = revision === 5;
  for (let roundCount = 1; !isComplete; roundCount++) {
    const block = concatenateBytes([passwordBytes, hash, userData]);
    const cipher = createAesCipher(hash.slice(0, 16), hash.slice(16, 32));
    const encrypted = cipher.encrypt(concatenateBytes(Array(64).fill(block)));
    const remainder = encrypted.subarray(0, 16).reduce((a, b) => a + b) % 3;
    hash = [sha256, sha384, sha512][remainder](encrypted);
    isComplete =
      roundCount >= 64 && encrypted[encrypted.length - 1] <= roundCount - 32;
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return hash.subarray(0, 32);
}

/** Revisions 5 and 6 (algorithm 2.A). An entry is a hash, a validation salt and a key salt. */
async function deriveAes256Key(password, parameters) {
  const { revision, userEntry, ownerEntry } = parameters;
  const passwordBytes = new TextEncoder()
    .encode(password.normalize('NFKC'))
    .subarray(0, MAX_PASSWORD_BYTE_COUNT);
  const roles = [
    { entry: userEntry, wrappedKey: parameters.userKey, userData: [] },
    {
      entry: ownerEntry,
      wrappedKey: parameters.ownerKey,
      userData: userEntry.subarray(0, 48),
    },
  ];
  for (const { entry, wrappedKey, userData } of roles) {
    const hashWithSalt = salt =>
      hashPassword({ passwordBytes, salt, userData, revision });
    if (
      equalBytes(
        await hashWithSalt(entry.subarray(32, 40)),
        entry.subarray(0, 32),
      )
    ) {
      const wrappingKey = await hashWithSalt(entry.subarray(40, 48));
      return createAesCipher(wrappingKey).decrypt(wrappedKey.subarray(0, 32));
    }
  }
  return null;
}

/** Returns the file's key, or null if `password` is neither its user nor its owner password. */
export async function deriveFileKey(password, parameters) {
  return parameters.revision >= 5
    ? deriveAes256Key(password, parameters)
    : deriveLegacyKey(password, parameters);
}
