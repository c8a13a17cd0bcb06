import { disableNetwork, getDocs, collection } from 'firebase/firestore';
import { setUpTestDevices, waitForValue } from './support/test-devices.js';

const { signInDevice, signInNewUser } = setUpTestDevices();

const HANDOFF = {
  deviceId: 'tablet',
  deviceName: 'iPad',
  checkSetId: 'reception-desk',
  view: { pageIndex: 2, zoom: 3.5, center: [100, 200] },
  isOpen: true,
  revisionNumber: 1,
  draft: null,
};

let tablet;
let phone;
let userId;

beforeEach(async () => {
  tablet = await signInNewUser('Field Lead');
  phone = await signInDevice(tablet.user);
  userId = tablet.user.id;
});

const readPreferences = ({ backend }) =>
  waitForValue((...callbacks) =>
    backend.subscribeToPreferences(userId, ...callbacks),
  );
const readHandoffs = ({ backend }) =>
  waitForValue((...callbacks) =>
    backend.subscribeToHandoffs(userId, ...callbacks),
  );

test('preferences are empty until saved', async () => {
  expect(await readPreferences(phone)).toEqual({});
});

test("preferences reach the user's other device", async () => {
  const notifications = { isPushEnabled: false, isEmailEnabled: true };

  await tablet.backend.savePreferences(userId, { notifications });

  expect(await readPreferences(phone)).toEqual({ notifications });
});

test("a handoff reaches the user's other device", async () => {
  await tablet.backend.saveHandoff(userId, HANDOFF);

  expect(await readHandoffs(phone)).toEqual([
    { ...HANDOFF, updatedAt: expect.any(Number) },
  ]);
});

test('a deleted handoff is no longer listed', async () => {
  await tablet.backend.saveHandoff(userId, HANDOFF);

  await tablet.backend.deleteHandoff(userId, HANDOFF);

  expect(await readHandoffs(phone)).toEqual([]);
});

test('a subscription skips the empty result of an offline cache', async () => {
  const { firestore } = phone.firebase;
  await tablet.backend.saveHandoff(userId, HANDOFF);
  await disableNetwork(firestore);

  const firstDelivery = readHandoffs(phone);
  const offlineResult = await getDocs(
    collection(firestore, `users/${userId}/handoffs`),
  );
  await phone.backend.resumeConnection();

  expect(offlineResult.empty).toBe(true);
  expect(await firstDelivery).toHaveLength(1);
});
