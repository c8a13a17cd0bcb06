// Import this before any module of functions/ to run that module in the test process, on the emulators.
import { getTestAddresses } from '../../../dev/backend/testing/test-backend.js';

const { projectId, host, ports } = getTestAddresses();

Object.assign(process.env, {
  GCLOUD_PROJECT: projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});
