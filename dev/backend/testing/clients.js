import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { createNodeFileSystem } from '../../node/file-system.js';
import { nodeBase64, nodeCrypto } from '../../node/services.js';
import { createDevBackendServices } from '../client/dev-backend-services.js';
import { receiveCode } from './mail.js';
import { getTestAddresses } from './test-backend.js';

/** Returns the backend services of one signed-out device. Call `closeClient` when done. */
export function createTestClient({
  fileSystem = createNodeFileSystem(tmpdir()),
  addresses = getTestAddresses(),
} = {}) {
  const services = createDevBackendServices({
    addresses,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    crypto: nodeCrypto,
    base64: nodeBase64,
    fileSystem,
  });
  return {
    ...services,
    async closeClient() {
      await services.backend.signOut();
      await deleteApp(services.firebase.app);
    },
  };
}

/** Requests a code and reads it from the mailbox. Returns the argument of `verifySignInCode`. */
export async function requestEmailedCode(backend, email) {
  let signInRequest;
  const code = await receiveCode(email, async () => {
    signInRequest = await backend.requestSignInCode({ email });
  });
  return { signInRequest, code };
}

export async function signInByEmail(backend, email) {
  return backend.verifySignInCode(await requestEmailedCode(backend, email));
}

/** Returns a new device on which `account` has signed in through the real flow. */
export async function signInTestClient(account, options) {
  const client = createTestClient(options);
  return {
    ...client,
    user: await signInByEmail(client.backend, account.email),
  };
}
