import { randomBytes } from 'node:crypto';
import { getMeasuredLengthMm } from '../../src/markups/markup.js';
import { createScale } from '../../src/scale/scale.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import { buildPdf, createStream } from '../../test-utils/pdf-fixtures.js';
import {
  addInk,
  createDraft,
  createRouteAccounts,
  setUpSyncDevices,
} from '../../test-utils/sync-device.js';
import { waitUntil } from '../../dev/backend/wait-until.js';

const startDevice = setUpSyncDevices();

/** Returns one device per step and a check set that has reached the second. */
async function startReview(fields) {
  const accounts = await createRouteAccounts();
  const [first, second, third] = await Promise.all(accounts.map(startDevice));
  const id = await first.createCheckSet({
    reviewers: accounts.slice(1),
    ...fields,
  });
  await second.waitForTurn(id);
  await first.waitForQueue();
  return { first, second, third, id };
}

const getRecord = device => device.library.store.getState().records[0];

test('carries all three inks forward, back and on to Complete', async () => {
  const { first, second, third, id } = await startReview({
    editContent: addInk('A'),
  });
  const steps = [
    [second, 'B', 'sent'],
    [third, 'C', 'returned'],
    [second, 'B again', 'sent'],
    [third, 'C again', 'completed'],
  ];

  for (const [device, text, type] of steps) {
    await device.waitForTurn(id);
    await device.editCheckSet(id, addInk(text));
    await device.routeCheckSet(id, type);
  }

  for (const device of [first, second, third]) {
    await device.waitForState(
      ({ checkSets }) => checkSets[id].status === 'complete',
      'completion',
    );
    const { markups } = await device.readContent(id);
    expect(
      markups.map(markup => `${markup.authorInitials}: ${markup.text}`),
    ).toEqual(['PL: A', 'FL: B', 'SF: C', 'FL: B again', 'SF: C again']);
    expect(device.sync.getDeletionRisk(getRecord(device))).toBeNull();
  }
});

test('uploads under 2 MB to send on a 50 MB set with new ink', async () => {
  const scan = createStream(randomBytes(50_000_000), { Subtype: 'Image' });
  const bytes = await buildPdf([{ resources: { XObject: { Scan: scan } } }]);
  const { first, second, id } = await startReview({ bytes });
  const countUploadedBytes = ({ services }) =>
    services.mediaStore.uploads.reduce(
      (sum, { byteCount }) => sum + byteCount,
      0,
    );

  await second.editCheckSet(id, addInk('B'));
  await second.routeCheckSet(id, 'sent');

  expect(second.getState().checkSets[id].stepIndex).toBe(2);
  expect(countUploadedBytes(first)).toBeGreaterThan(50_000_000);
  expect(countUploadedBytes(second)).toBeLessThan(2_000_000);
});

test('downloads a waiting set before the user opens it', async () => {
  const { second, id } = await startReview({ editContent: addInk('A') });
  await waitUntil(() => getRecord(second), 'the download');

  second.services.mediaStore.setUnreachable(true);

  expect((await second.readContent(id)).markups).toMatchObject([{ text: 'A' }]);
});

test('locks a desktop markup to the creator', async () => {
  const annotations = [
    { Subtype: 'Square', Rect: [10, 10, 90, 90], C: [1, 0, 0] },
  ];
  const { first, second, id } = await startReview({
    bytes: await buildPdf([{ annotations }]),
  });

  expect((await second.readContent(id)).markups).toMatchObject([
    { authorId: first.user.id },
  ]);
});

test("returns a reviewer's calibration without changing the creator's dimension", async () => {
  const createNoteScale = ratio =>
    createScale({ source: 'note', ratio, unit: 'in' });
  const calibrateSheet = (document, ratio) =>
    document.setSheetScales({ 0: createSheetScale(createNoteScale(ratio)) });
  const { first, second, id } = await startReview({
    editContent(document) {
      calibrateSheet(document, 48);
      document.addMarkup(
        createDraft('dimension', { scale: createNoteScale(48) }),
      );
    },
  });

  await second.editCheckSet(id, document => calibrateSheet(document, 24));
  await second.routeCheckSet(id, 'returned');
  await first.waitForTurn(id);

  const { markups, sheetScales } = await first.readContent(id);
  expect(sheetScales[0].scale.ratio).toBeCloseTo(24);
  expect(getMeasuredLengthMm(markups[0])).toBeCloseTo(1219.2);
});

test("removes a markup from a reviewer's copy once its author deletes it", async () => {
  const { first, second, id } = await startReview({ editContent: addInk('A') });
  const [markup] = (await second.readContent(id)).markups;
  await second.routeCheckSet(id, 'returned');
  await first.waitForTurn(id);

  await first.editCheckSet(id, document => document.deleteMarkup(markup.id));
  await first.routeCheckSet(id, 'sent');
  await second.waitForTurn(id);

  expect((await second.readContent(id)).markups).toEqual([]);
});

test('reports what deleting the document would lose', async () => {
  const { second, id } = await startReview();
  const getRisk = () => second.sync.getDeletionRisk(getRecord(second));
  await second.readContent(id);
  const risks = [getRisk()];
  second.setOnline(false);

  await second.editCheckSet(id, addInk('B'));
  risks.push(getRisk());
  await second.queueAction(id, 'sent');
  risks.push(getRisk());

  expect(risks).toEqual([null, 'unsent-marks', 'queued-action']);
});
