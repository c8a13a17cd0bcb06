import { createTestAccount } from '../dev/backend/testing/accounts.js';
import { signInTestClient } from '../dev/backend/testing/clients.js';
import { waitUntil } from '../dev/backend/wait-until.js';
import {
  createIncomingFile,
  createNodeServices,
} from '../dev/node/services.js';
import { createLibrary } from '../src/documents/library.js';
import { createMarkup } from '../src/markups/markup.js';
import { createSync } from '../src/sync/sync.js';
import { FEET_AND_INCHES } from './constants.js';
import {
  buildPdf,
  createTemporaryDirectory,
  writeTemporaryFile,
} from './pdf-fixtures.js';

export const WORK_ORDERS = [
  { number: 'WO-4417', title: 'Break room bases' },
  { number: 'WO-4418', title: 'Break room uppers' },
];

/** Resolves to new accounts in route order: Project Lead, Field Lead, Shop Foreman. */
export const createRouteAccounts = () =>
  Promise.all(
    ['Project Lead', 'Field Lead', 'Shop Foreman'].map(displayName =>
      createTestAccount({ displayName }),
    ),
  );

/** Returns a draft of `kind` on the first page. */
export function createDraft(
  kind,
  {
    points = [
      [100, 100],
      [172, 100],
    ],
    ...fields
  } = {},
) {
  return createMarkup(kind, {
    page: { pageIndex: 0, rotation: 0 },
    geometry: { points },
    ...fields,
  });
}

/** Returns an edit that adds a pen stroke with the comment `text`. */
export const addInk = text => document =>
  document.addMarkup(createDraft('pen', { text }));

function createManualNetworkMonitor() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** Starts a device without screens: a real library and sync, signed in to the emulators as `user`. */
export async function startSyncDevice(user) {
  const storageServices = createNodeServices(createTemporaryDirectory());
  const client = await signInTestClient(user, storageServices);
  const services = {
    ...storageServices,
    ...client,
    networkMonitor: createManualNetworkMonitor(),
    deviceInfo: { getDeviceName: async () => 'iPad' },
  };
  const getState = () => device.sync.store.getState();
  const waitForState = (selector, description) =>
    waitUntil(() => selector(getState()), description);
  const waitForQueue = () =>
    waitForState(
      ({ actions }) => actions.every(({ status }) => status !== 'queued'),
      'an idle queue',
    );

  async function restartApp(serviceOverrides) {
    const options = { services: { ...services, ...serviceOverrides }, user };
    device.sync?.stopSync();
    const getUnits = () => FEET_AND_INCHES;
    device.library = createLibrary({ ...options, getUnits });
    device.sync = createSync({ ...options, library: device.library });
    await device.library.loadRecords();
    await device.sync.startSync();
  }

  async function editDocument(documentId, editContent) {
    const session = await device.library.openDocument(documentId);
    await session.loadAllPages();
    const result = await editContent(session.document, session);
    await session.closeSession();
    return result;
  }

  /** Imports `bytes`, applies `editContent` and queues a check set to `reviewers`. Returns its id. */
  async function createCheckSet({
    reviewers,
    bytes,
    editContent = () => {},
    ...fields
  }) {
    const path = writeTemporaryFile(bytes ?? (await buildPdf(['', ''])));
    const file = createIncomingFile(services.fileSystem, path);
    const record = await device.library.importDocument({ file });
    await editDocument(record.id, editContent);
    return device.sync.createCheckSet({
      documentId: record.id,
      title: 'Riverside Clinic casework',
      route: [user, ...reviewers].map(({ id }) => id),
      workOrders: WORK_ORDERS,
      note: '',
      ...fields,
    });
  }

  async function waitForTurn(checkSetId) {
    await waitForState(
      ({ checkSets }) => checkSets[checkSetId]?.assigneeId === user.id,
      `the turn of ${user.displayName}`,
    );
  }

  const editCheckSet = async (checkSetId, editContent) =>
    editDocument(await device.sync.openCheckSet(checkSetId), editContent);

  const device = {
    user,
    services,
    getState,
    waitForState,
    waitForQueue,
    waitForTurn,
    restartApp,
    createCheckSet,
    editCheckSet,
    readContent: checkSetId =>
      editCheckSet(checkSetId, document => document.getContent()),
    queueAction: (checkSetId, type, note = '') =>
      device.sync.routeCheckSet({ checkSetId, type, note }),
    async routeCheckSet(checkSetId, type, note) {
      await waitForTurn(checkSetId);
      await device.queueAction(checkSetId, type, note);
      await waitForQueue();
    },
    setOnline: services.networkMonitor.setOnline,
    stopDevice() {
      device.sync.stopSync();
      return client.closeClient();
    },
  };
  await restartApp();
  return device;
}

/** Call at the top of a test file. Returns `startDevice(user)`, whose devices stop after each test. */
export function setUpSyncDevices() {
  const devices = [];
  afterEach(() =>
    Promise.all(devices.splice(0).map(device => device.stopDevice())),
  );
  return async function startDevice(user) {
    const device = await startSyncDevice(user);
    devices.push(device);
    return device;
  };
}
