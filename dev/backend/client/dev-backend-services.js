import { createBackendServices } from '../../../src/backend/backend-services.js';
import { getServiceUrl } from '../addresses.js';
import { createEmulatorClient } from './emulator-client.js';
import { createFakeMediaStore } from './fake-media-store.js';
import { createFakePushService } from './fake-push-service.js';
import { createHttpStorage } from './http-storage.js';

/** Returns the real `backend` on the emulators, with the MediaStore and PushService fakes. Runs on a device, in a browser and in Node. */
export function createDevBackendServices({
  addresses,
  persistence,
  appName,
  ...platformServices
}) {
  const firebase = createEmulatorClient({ addresses, persistence, appName });
  const { backend, pushService } = createBackendServices({
    firebase,
    ...platformServices,
  });
  const storage = createHttpStorage(getServiceUrl(addresses, 'media'));
  return {
    firebase,
    backend,
    mediaStore: createFakeMediaStore({ storage, ...platformServices }),
    pushService: createFakePushService({ source: pushService }),
  };
}
