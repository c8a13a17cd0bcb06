import { startDevBackend } from './backend/start-dev-backend.js';
import { PREVIEW_PORT } from './preview/address.js';
import { startPreviewServer } from './preview/server.js';
import { generateSampleSet } from './sample-set/sample-set.js';

/** Starts the emulators, the mailbox and the browser preview. `useFreePorts` lets a second stack run beside the first. */
export async function startStack({
  useFreePorts = false,
  dataDirectory,
  logLine,
}) {
  const backend = await startDevBackend({
    useFreePorts,
    dataDirectory,
    logLine,
  });
  try {
    const preview = await startPreviewServer({
      port: useFreePorts ? 0 : PREVIEW_PORT,
      backendAddresses: backend.addresses,
      sampleSetBytes: await generateSampleSet(),
    });
    return {
      backend,
      previewUrl: preview.url,
      stopStack: () =>
        Promise.all([preview.stopServer(), backend.stopBackend()]),
    };
  } catch (error) {
    await backend.stopBackend();
    throw error;
  }
}
