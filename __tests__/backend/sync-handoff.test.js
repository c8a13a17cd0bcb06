import { PNG } from 'pngjs';
import { waitUntil } from '../../dev/backend/wait-until.js';
import { nodeCrypto } from '../../dev/node/services.js';
import { createPhoto } from '../../src/markups/kinds/photo.js';
import { preparePhoto } from '../../src/markups/photos/prepare-photo.js';
import {
  listOtherDrafts,
  selectHandoffOffer,
} from '../../src/sync/selectors.js';
import {
  addInk,
  createDraft,
  createRouteAccounts,
  setUpSyncDevices,
} from '../../test-utils/sync-device.js';

const startDevice = setUpSyncDevices();

/** Returns a check set that waits on a user whose `tablet` and `phone` have both downloaded it. */
async function startReviewOnTwoDevices() {
  const [ownerAccount, ...reviewers] = await createRouteAccounts();
  const owner = await startDevice(ownerAccount);
  const tablet = await startDevice(reviewers[0]);
  const phone = await startDevice(reviewers[0]);
  const id = await owner.createCheckSet({ reviewers });
  for (const device of [tablet, phone]) {
    await device.waitForTurn(id);
    await device.readContent(id);
  }
  await owner.waitForQueue();
  const waitForDraft = device =>
    device.waitForState(state => listOtherDrafts(state, id).length, 'a draft');
  async function returnToOwner(device) {
    await device.routeCheckSet(id, 'returned');
    await owner.waitForTurn(id);
    return (await owner.readContent(id)).markups;
  }
  return { owner, tablet, phone, id, waitForDraft, returnToOwner };
}

test('offers an open review, with its view, until it is closed', async () => {
  const { tablet, phone, id } = await startReviewOnTwoDevices();
  const view = { pageIndex: 1, zoom: 3, center: [200, 300] };

  tablet.sync.setOpenReview({ checkSetId: id, view });
  const offer = await phone.waitForState(selectHandoffOffer, 'the offer');
  tablet.sync.setOpenReview(null);
  await phone.waitForState(state => !selectHandoffOffer(state), 'its removal');

  expect(offer).toMatchObject({ checkSetId: id, deviceName: 'iPad', view });
});

test('sends the dimensions of both devices, with the later one renumbered', async () => {
  const { tablet, phone, id, waitForDraft, returnToOwner } =
    await startReviewOnTwoDevices();
  const addDimension = document => document.addMarkup(createDraft('dimension'));
  [tablet, phone].forEach(device => device.setOnline(false));
  const earlier = await tablet.editCheckSet(id, addDimension);
  const later = await phone.editCheckSet(id, addDimension);

  [tablet, phone].forEach(device => device.setOnline(true));
  await waitForDraft(tablet);

  expect(await returnToOwner(tablet)).toMatchObject([
    { id: earlier.id, dNumber: 1 },
    { id: later.id, dNumber: 2, previousDNumber: 1 },
  ]);
});

test('sends the markers that both devices added to one count', async () => {
  const { tablet, phone, id, waitForDraft, returnToOwner } =
    await startReviewOnTwoDevices();
  const count = await tablet.editCheckSet(id, document =>
    document.addMarkup(createDraft('count', { points: [[100, 100]] })),
  );
  const addMarker = x => document =>
    document.updateMarkup(count.id, draft => {
      draft.geometry.points.push([x, 100]);
    });
  await waitForDraft(phone);
  [tablet, phone].forEach(device => device.setOnline(false));
  await phone.editCheckSet(id, addMarker(300));
  await tablet.editCheckSet(id, addMarker(200));

  [tablet, phone].forEach(device => device.setOnline(true));
  await waitUntil(
    async () =>
      (await tablet.readContent(id)).markups[0].geometry.points.length > 2,
    "the phone's marker",
  );

  const [{ geometry }] = await returnToOwner(tablet);
  expect(geometry.points.map(([x]) => Math.round(x))).toEqual([100, 200, 300]);
});

test('carries a photo through the other device to the next person', async () => {
  const { owner, tablet, phone, id, waitForDraft, returnToOwner } =
    await startReviewOnTwoDevices();
  const pixels = Buffer.from([200, 30, 40, 128, 10, 20, 30, 255]);
  const pngBytes = PNG.sync.write({ width: 2, height: 1, data: pixels });
  const photo = await preparePhoto(new Uint8Array(pngBytes), {
    crypto: nodeCrypto,
  });
  await phone.editCheckSet(id, async (document, session) => {
    const page = await session.loadPage(0);
    session.addPhoto(photo);
    document.addMarkup(
      createPhoto({
        page,
        center: [300, 300],
        maxSize: 100,
        image: photo.image,
      }),
    );
  });

  await waitForDraft(tablet);
  const [markup] = await returnToOwner(tablet);

  const imageBytes = await owner.editCheckSet(id, (_, session) =>
    session.loadImage(markup.image.id),
  );
  expect(PNG.sync.read(Buffer.from(imageBytes)).data).toEqual(pixels);
});

test('stops counting marks as unsent once the other device has sent them', async () => {
  const { tablet, phone, id, waitForDraft, returnToOwner } =
    await startReviewOnTwoDevices();
  await tablet.editCheckSet(id, addInk('tablet'));
  await waitForDraft(phone);

  await returnToOwner(phone);

  const record = await waitUntil(
    () =>
      tablet.library.store
        .getState()
        .records.find(({ comparedRevision }) => comparedRevision === 2),
    'the merge of revision 2',
  );
  expect(tablet.sync.getDeletionRisk(record)).toBeNull();
});

test('accepts one of two simultaneous actions and refuses the other', async () => {
  const { tablet, phone, id } = await startReviewOnTwoDevices();
  const devices = [tablet, phone];
  devices.forEach(device => device.setOnline(false));
  await Promise.all(devices.map(device => device.queueAction(id, 'sent')));

  devices.forEach(device => device.setOnline(true));
  await Promise.all(devices.map(device => device.waitForQueue()));

  expect(devices.flatMap(device => device.getState().actions)).toMatchObject([
    { status: 'refused' },
  ]);
  expect(
    await tablet.services.backend.getCheckSet(tablet.user.id, id),
  ).toMatchObject({ revisionNumber: 2, stepIndex: 2 });
});

test('sends the marks of a refused action when the set comes back', async () => {
  const { owner, tablet, phone, id, returnToOwner } =
    await startReviewOnTwoDevices();
  phone.setOnline(false);
  await phone.editCheckSet(id, addInk('offline'));
  await phone.queueAction(id, 'sent');
  await returnToOwner(tablet);
  phone.setOnline(true);
  await phone.waitForQueue();

  await owner.routeCheckSet(id, 'sent');
  await phone.waitForState(
    ({ checkSets }) => checkSets[id].revisionNumber === 3,
    'revision 3',
  );

  expect(await returnToOwner(phone)).toMatchObject([{ text: 'offline' }]);
});
