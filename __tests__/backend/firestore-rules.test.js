import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { posix } from 'node:path';
import { createEmulatorAdmin } from '../../dev/backend/emulator-admin.js';
import { getTestAddresses } from '../../dev/backend/testing/test-backend.js';

const createToken = (email, overrides) => ({
  email,
  companyDomain: 'company.test',
  firebase: { sign_in_provider: 'custom' },
  ...overrides,
});

// Each actor is [uid, token]. The last three have the owner's uid and a token that is wrong in one way.
const ACTORS = {
  owner: ['owner', createToken('owner@company.test')],
  reviewer: ['reviewer', createToken('Reviewer@Company.test')],
  otherEmployee: ['other', createToken('other@company.test')],
  disabledReviewer: ['disabled', createToken('disabled@company.test')],
  withoutDirectoryEntry: ['unlisted', createToken('unlisted@company.test')],
  outsider: ['outsider', { email: 'outsider@other.test' }],
  signedOut: null,
  withoutClaim: ['owner', { email: 'owner@company.test' }],
  withPassword: [
    'owner',
    createToken('owner@company.test', {
      firebase: { sign_in_provider: 'password' },
    }),
  ],
  withOtherDomain: ['owner', createToken('owner@company.test.other.test')],
};
const NOBODY = [];
const OWNER = ['owner'];
const PARTICIPANTS = ['owner', 'reviewer'];
const EMPLOYEES = ['owner', 'reviewer', 'otherEmployee'];

const PUBLISHED_HASH = 'a'.repeat(64);
const getPartsPath = hash =>
  `checkSets/desk/uploaders/owner/files/${hash}/parts`;
const DRAFT_PARTS_PATH = getPartsPath('b'.repeat(64));
const PREFERENCES_PATH = 'users/owner/settings/preferences';
const HANDOFF_PATH = 'users/owner/handoffs/tablet_desk';

const ENTRY = { role: 'member', inkColor: '#0B66CC', isDisabled: false };
const CHECK_SET = {
  ownerId: 'owner',
  stepIndex: 1,
  participantIds: ['owner', 'reviewer', 'disabled'],
  inboxKeys: ['owner:sent', 'reviewer:waiting', 'disabled:sent'],
  publishedFileKeys: [`desk/owner/${PUBLISHED_HASH}`],
};
const HANDOFF = {
  deviceId: 'tablet',
  deviceName: 'iPad',
  checkSetId: 'desk',
  view: { pageIndex: 0 },
  isOpen: true,
  revisionNumber: 1,
  draft: null,
  updatedAt: 1,
  expiresAt: new Date(0),
};
const BASE_DOCUMENTS = {
  'users/owner': ENTRY,
  'users/reviewer': ENTRY,
  'users/other': ENTRY,
  'users/disabled': { ...ENTRY, isDisabled: true },
  'checkSets/desk': CHECK_SET,
};

// An operation that `allowed` omits is allowed to nobody.
const ACCESS_TABLE = [
  {
    name: 'a directory entry',
    path: 'users/owner',
    data: ENTRY,
    change: { role: 'admin' },
    allowed: { get: EMPLOYEES, list: EMPLOYEES },
  },
  {
    name: 'preferences',
    path: PREFERENCES_PATH,
    data: { notifications: { isPushEnabled: true } },
    change: { notifications: { isPushEnabled: false } },
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  },
  {
    name: 'a handoff',
    path: HANDOFF_PATH,
    data: HANDOFF,
    change: { isOpen: false },
    allowed: {
      get: OWNER,
      list: OWNER,
      create: OWNER,
      update: OWNER,
      delete: OWNER,
    },
  },
  {
    name: 'a notification',
    path: 'users/owner/notifications/first',
    allowed: { get: OWNER, list: OWNER },
  },
  {
    name: 'a check set',
    path: 'checkSets/desk',
    data: CHECK_SET,
    change: { stepIndex: 2 },
    allowed: { get: PARTICIPANTS },
  },
  {
    name: 'a work order',
    path: 'checkSets/desk/workOrders/first',
    allowed: { get: PARTICIPANTS, list: PARTICIPANTS },
  },
  {
    name: 'a route event',
    path: 'checkSets/desk/routeEvents/first',
    allowed: { get: PARTICIPANTS, list: PARTICIPANTS },
  },
  {
    name: 'a published chunk',
    path: `${getPartsPath(PUBLISHED_HASH)}/0`,
    data: { base64: 'AAAA' },
    change: { base64: 'BBBB' },
    allowed: { get: PARTICIPANTS, list: PARTICIPANTS, create: OWNER },
  },
  {
    name: 'an unpublished manifest',
    path: `${DRAFT_PARTS_PATH}/manifest`,
    data: { chunkCount: 1 },
    change: { chunkCount: 2 },
    allowed: { get: OWNER, list: OWNER, create: OWNER },
  },
  { name: 'a sign-in request', path: 'signInRequests/first', allowed: {} },
  { name: 'a sign-in limit', path: 'signInLimits/first', allowed: {} },
  { name: 'an ink reservation', path: 'inkColors/first', allowed: {} },
  {
    name: 'an unknown collection',
    path: 'users/owner/entitlements/paid',
    allowed: {},
  },
];

const firestoreByActor = {};
let environment;
let admin;

beforeAll(async () => {
  // The SDK logs each request that the rules deny.
  setLogLevel('silent');
  // A project of its own keeps this data apart from other test files.
  const addresses = {
    ...getTestAddresses(),
    projectId: `demo-rules-${randomUUID()}`,
  };
  environment = await initializeTestEnvironment({
    projectId: addresses.projectId,
    firestore: {
      host: addresses.host,
      port: addresses.ports.firestore,
      rules: await fs.readFile('firestore.rules', 'utf8'),
    },
  });
  for (const [name, credentials] of Object.entries(ACTORS)) {
    const context = credentials
      ? environment.authenticatedContext(...credentials)
      : environment.unauthenticatedContext();
    firestoreByActor[name] = context.firestore();
  }
  admin = createEmulatorAdmin(addresses);
});

beforeEach(async () => {
  await environment.clearFirestore();
  for (const [path, data] of Object.entries(BASE_DOCUMENTS)) {
    await admin.mergeDocument(path, data);
  }
});

afterAll(() => environment.cleanup());

/** Returns the names of the actors for whom `sendRequest(firestore)` succeeds. `resetData` restores the initial state. */
async function listAllowedActors(sendRequest, resetData) {
  const allowedActors = [];
  await resetData?.();
  for (const [name, firestore] of Object.entries(firestoreByActor)) {
    try {
      await sendRequest(firestore);
    } catch (error) {
      expect(error.code).toBe('permission-denied');
      continue;
    }
    allowedActors.push(name);
    await resetData?.();
  }
  return allowedActors;
}

describe.each(ACCESS_TABLE)(
  '$name',
  ({ path, data = { value: 1 }, change = { value: 2 }, allowed }) => {
    const requestByOperation = {
      get: firestore => firestore.doc(path).get({ source: 'server' }),
      list: firestore =>
        firestore.collection(posix.dirname(path)).get({ source: 'server' }),
      create: firestore => firestore.doc(path).set(data),
      update: firestore => firestore.doc(path).update(change),
      delete: firestore => firestore.doc(path).delete(),
    };
    const cases = Object.keys(requestByOperation).map(operation => [
      operation,
      allowed[operation] ?? NOBODY,
    ]);

    test.each(cases)('allows %s to %j', async (operation, expectedActors) => {
      const resetData = () =>
        operation === 'create'
          ? admin.deleteDocument(path)
          : admin.mergeDocument(path, data);

      expect(
        await listAllowedActors(requestByOperation[operation], resetData),
      ).toEqual(expectedActors);
    });
  },
);

test.each([
  ['owner:sent', OWNER],
  ['owner:done', OWNER],
  ['reviewer:waiting', ['reviewer']],
  ['disabled:sent', NOBODY],
])(
  'the inbox query for %s is allowed to %j',
  async (inboxKey, expectedActors) => {
    const allowedActors = await listAllowedActors(firestore =>
      firestore
        .collection('checkSets')
        .where('inboxKeys', 'array-contains', inboxKey)
        .get({ source: 'server' }),
    );

    expect(allowedActors).toEqual(expectedActors);
  },
);

test.each(['workOrders', 'routeEvents', 'parts', 'handoffs', 'notifications'])(
  'nobody can query %s as a collection group',
  async collectionId => {
    const allowedActors = await listAllowedActors(firestore =>
      firestore.collectionGroup(collectionId).get({ source: 'server' }),
    );

    expect(allowedActors).toEqual(NOBODY);
  },
);

test.each([
  ['an ink colour', 'users/owner', { inkColor: '#000000' }],
  ['a disabled flag', 'users/disabled', { isDisabled: false }],
  ['a directory entry for an unlisted account', 'users/unlisted', ENTRY],
  [
    'a role in the preferences',
    PREFERENCES_PATH,
    { notifications: {}, role: 'admin' },
  ],
  [
    'a toggle that is not a boolean',
    PREFERENCES_PATH,
    { notifications: { isEmailEnabled: 'no' } },
  ],
  [
    'a handoff with an unknown field',
    HANDOFF_PATH,
    { ...HANDOFF, role: 'admin' },
  ],
  [
    "a handoff under another device's id",
    HANDOFF_PATH,
    { ...HANDOFF, deviceId: 'phone' },
  ],
  [
    'a chunk with an unknown field',
    `${DRAFT_PARTS_PATH}/0`,
    { base64: 'AAAA', extra: 1 },
  ],
  ['a chunk without a number', `${DRAFT_PARTS_PATH}/first`, { base64: 'AAAA' }],
  [
    'a chunk under a name that is not a hash',
    `${getPartsPath('drawing')}/0`,
    { base64: 'AAAA' },
  ],
  [
    'a chunk as an employee outside the route',
    `checkSets/desk/uploaders/other/files/${PUBLISHED_HASH}/parts/0`,
    { base64: 'AAAA' },
  ],
  [
    'a chunk for a check set that does not exist',
    `checkSets/missing/uploaders/owner/files/${PUBLISHED_HASH}/parts/0`,
    { base64: 'AAAA' },
  ],
])('nobody can write %s', async (description, path, data) => {
  const allowedActors = await listAllowedActors(firestore =>
    firestore.doc(path).set(data, { merge: true }),
  );

  expect(allowedActors).toEqual(NOBODY);
});

test('the uploader can repeat the write of an unchanged chunk', async () => {
  const path = `${DRAFT_PARTS_PATH}/0`;
  await admin.mergeDocument(path, { base64: 'AAAA' });

  const allowedActors = await listAllowedActors(firestore =>
    firestore.doc(path).set({ base64: 'AAAA' }),
  );

  expect(allowedActors).toEqual(OWNER);
});
