import { createAuthApi } from './auth-api.js';
import { createCheckSetApi } from './check-set-api.js';
import { createConnectionApi } from './connection-api.js';
import { createFirestorePartStorage } from './firestore-part-storage.js';
import { createHandoffApi } from './handoff-api.js';
import { createMediaStore } from './media-store.js';
import { createPushService } from './push-service.js';
import { createUserApi } from './user-api.js';

/** Returns the `backend`, `mediaStore` and `pushService` services. docs/backend.md lists their error codes. */
export function createBackendServices({
  firebase,
  crypto,
  fileSystem,
  base64,
}) {
  const storage = createFirestorePartStorage(firebase);
  return {
    backend: {
      ...createAuthApi({ firebase, crypto, base64 }),
      ...createUserApi(firebase),
      ...createCheckSetApi(firebase),
      ...createHandoffApi(firebase),
      ...createConnectionApi(firebase),
    },
    mediaStore: createMediaStore({ storage, fileSystem, base64 }),
    pushService: createPushService(firebase),
  };
}
