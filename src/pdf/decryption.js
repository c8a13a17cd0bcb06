// pdf-lib decrypts only a whole file in memory, at several seconds a megabyte on an
// interpreter and without yielding. This module decrypts one object at a time, in slices.
import { PDFArray, PDFDict, PDFHexString, PDFRawStream } from '@cantoo/pdf-lib';
import { md5 } from '@noble/hashes/legacy.js';
import { CodedError } from '../core/coded-error.js';
import { createTimeSlicer } from '../core/time-slicer.js';
import { concatenateBytes, encodeLatin1 } from './bytes.js';
import { decryptAes, decryptRc4 } from './ciphers.js';
import { deriveFileKey } from './encryption-key.js';
import { FileStream } from './indirect-object.js';
import {
  asArray,
  asBytes,
  getBoolean,
  getDict,
  getEntry,
  getName,
  getNumber,
  getRawEntry,
} from './pdf-objects.js';

const AES_SALT = encodeLatin1('sAlT');
const SUPPORTED_METHODS_BY_REVISION = {
  2: ['V2'],
  3: ['V2'],
  4: ['None', 'V2', 'AESV2'],
  5: ['None', 'AESV3'],
  6: ['None', 'AESV3'],
};

function readParameters(dict, fileIds) {
  const version = getNumber(dict, 'V') ?? 0;
  const getBytes = key => asBytes(getEntry(dict, key)) ?? new Uint8Array(0);
  function getMethod(filterKey) {
    const filter = getDict(
      getDict(dict, 'CF'),
      getName(dict, filterKey) ?? 'Identity',
    );
    return version < 4 ? 'V2' : (getName(filter, 'CFM') ?? 'None');
  }
  const declaredBitCount = version >= 2 ? getNumber(dict, 'Length') : undefined;
  return {
    handler: getName(dict, 'Filter'),
    revision: getNumber(dict, 'R'),
    keyLength: version >= 4 ? 16 : (declaredBitCount ?? 40) / 8,
    streamMethod: getMethod('StmF'),
    stringMethod: getMethod('StrF'),
    ownerEntry: getBytes('O'),
    userEntry: getBytes('U'),
    ownerKey: getBytes('OE'),
    userKey: getBytes('UE'),
    permissions: getNumber(dict, 'P'),
    isMetadataEncrypted: getBoolean(dict, 'EncryptMetadata') ?? true,
    fileId: asBytes(asArray(fileIds)?.[0]) ?? [],
  };
}

function assertSupported(parameters) {
  const { handler, revision, ownerKey, userKey } = parameters;
  const methods = [parameters.streamMethod, parameters.stringMethod];
  if (
    handler !== 'Standard' ||
    !methods.every(method =>
      SUPPORTED_METHODS_BY_REVISION[revision]?.includes(method),
    ) ||
    (revision >= 5 && Math.min(ownerKey.length, userKey.length) < 32)
  ) {
    throw new CodedError(
      'UNSUPPORTED_ENCRYPTION',
      `handler ${handler}, revision ${revision}, methods ${methods}`,
    );
  }
}

/** Tries the empty password first, then asks until one fits or the user cancels. */
async function unlockFile(parameters, requestPassword) {
  let fileKey = await deriveFileKey('', parameters);
  for (let promptCount = 0; !fileKey; promptCount++) {
    const password = await requestPassword({ isRetry: promptCount > 0 });
    if (typeof password !== 'string') {
      throw new CodedError('PASSWORD_REQUIRED', 'the file needs a password');
    }
    fileKey = await deriveFileKey(password, parameters);
  }
  return fileKey;
}

/** ISO 32000-2, algorithm 1. */
function deriveObjectKey(fileKey, method, { objectNumber, generationNumber }) {
  if (method === 'AESV3') {
    return fileKey;
  }
  const keyMaterial = concatenateBytes([
    fileKey,
    [0, 8, 16].map(shift => (objectNumber >> shift) & 255),
    [0, 8].map(shift => (generationNumber >> shift) & 255),
    method === 'AESV2' ? AES_SALT : [],
  ]);
  return md5(keyMaterial).subarray(0, fileKey.length + 5);
}

async function mapStrings(object, transformBytes) {
  if (object instanceof PDFArray) {
    for (const [index, element] of object.asArray().entries()) {
      object.set(index, await mapStrings(element, transformBytes));
    }
  } else if (object instanceof PDFDict) {
    for (const [name, value] of object.entries()) {
      object.set(name, await mapStrings(value, transformBytes));
    }
  }
  const bytes = asBytes(object);
  return bytes ? PDFHexString.fromBytes(await transformBytes(bytes)) : object;
}

/**
 * Returns `decryptObject(object, { objectNumber, generationNumber })` for freshly parsed objects
 * of the file that `reader` reads. Rejects with PASSWORD_REQUIRED or UNSUPPORTED_ENCRYPTION.
 */
export async function createDecryptor({
  source,
  reader,
  trailer,
  requestPassword,
  signal,
}) {
  const parameters = readParameters(
    await reader.loadObjectGraph(getRawEntry(trailer, 'Encrypt')),
    await reader.loadObjectGraph(getRawEntry(trailer, 'ID')),
  );
  assertSupported(parameters);
  const fileKey = await unlockFile(parameters, requestPassword);
  const slicer = createTimeSlicer({ signal });

  function decryptBytes(bytes, method, ref) {
    const decrypt = method === 'V2' ? decryptRc4 : decryptAes;
    return method === 'None'
      ? bytes
      : decrypt(deriveObjectKey(fileKey, method, ref), bytes, slicer);
  }

  return async function decryptObject(object, ref) {
    const decryptString = bytes =>
      decryptBytes(bytes, parameters.stringMethod, ref);
    if (!(object instanceof FileStream)) {
      return mapStrings(object, decryptString);
    }
    const byteCount = await reader.getStreamLength(object);
    const data = await source.readBytes(object.dataOffset, byteCount);
    const isPlain =
      getName(object, 'Type') === 'Metadata' && !parameters.isMetadataEncrypted;
    return PDFRawStream.of(
      await mapStrings(object.dict, decryptString),
      isPlain ? data : await decryptBytes(data, parameters.streamMethod, ref),
    );
  };
}
