import { createMediaStore } from '../../../src/backend/media-store.js';
import { CodedError } from '../../../src/core/coded-error.js';

/**
 * Returns a MediaStore on a local directory's `storage` that can be made slow or unreachable.
 * `uploads` records `{ key, byteCount }` for each chunk sent.
 */
export function createFakeMediaStore({ storage, fileSystem, base64 }) {
  const uploads = [];
  let delayMs = 0;
  let isUnreachable = false;

  const simulateNetwork =
    sendRequest =>
    async (...requestArguments) => {
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      if (isUnreachable) {
        throw new CodedError('UNAVAILABLE', 'MediaStore is unreachable');
      }
      return sendRequest(...requestArguments);
    };

  async function writeAndRecordPart(key, partName, data) {
    await storage.writePart(key, partName, data);
    if (data.base64) {
      uploads.push({ key, byteCount: base64.decodeText(data.base64).length });
    }
  }

  const simulatedStorage = {
    readPart: simulateNetwork(storage.readPart),
    writePart: simulateNetwork(writeAndRecordPart),
    countParts: simulateNetwork(storage.countParts),
  };
  return {
    ...createMediaStore({ storage: simulatedStorage, fileSystem, base64 }),
    uploads,
    setDelayMs(value) {
      delayMs = value;
    },
    setUnreachable(value) {
      isUnreachable = value;
    },
  };
}
