import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { createPhoto } from '../../src/markups/kinds/photo.js';
import { preparePhoto } from '../../src/markups/photos/prepare-photo.js';
import {
  createDimensionDraft,
  installFakeTimers,
  listDNumbers,
  openTestDocument,
  readAfterRestart,
  startLibrary,
} from '../../test-utils/library-fixtures.js';
import {
  createForm,
  createTemporaryDirectory,
} from '../../test-utils/pdf-fixtures.js';
import {
  dumpPdf,
  getInkBounds,
  renderPage,
} from '../../test-utils/pdf-tools.js';

installFakeTimers();

const SYNC_STATE = { revision: 3 };

async function takeSnapshot({ library, id }) {
  const directory = createTemporaryDirectory();
  const paths = {
    basePath: `${directory}/base`,
    updatePath: `${directory}/update`,
  };
  const { base, update } = await library.createSnapshot(id, paths);
  return {
    base,
    basePath: paths.basePath,
    updatePath: update && paths.updatePath,
  };
}

/** Returns two devices with the same compacted base, which holds D1. */
async function shareDocument(pages) {
  const sender = await openTestDocument(pages);
  sender.document.addMarkup(createDimensionDraft());
  await sender.session.closeSession();
  await sender.library.compactDocument(sender.id);
  const receiver = await startLibrary();
  const { id } = await receiver.library.installRevision({
    ...(await takeSnapshot(sender)),
    title: 'Set',
  });
  return {
    sender: {
      ...sender,
      session: await sender.library.openDocument(sender.id),
    },
    receiver: {
      ...receiver,
      id,
      session: await receiver.library.openDocument(id),
    },
  };
}

async function adoptRevision(device, sourceDevice) {
  const { session } = device;
  await session.loadAllPages();
  session.document.replaceContent(
    await session.readRevisionContent(await takeSnapshot(sourceDevice)),
  );
  await session.closeSession();
}

async function saveSyncState() {
  const app = await openTestDocument();
  app.document.replaceContent({
    ...app.document.getContent(),
    syncState: SYNC_STATE,
  });
  await app.session.closeSession();
  return app;
}

test('revisions of two devices share one base', async () => {
  const { sender, receiver } = await shareDocument();

  receiver.session.document.addMarkup(createDimensionDraft());

  expect((await takeSnapshot(receiver)).base).toEqual(
    (await takeSnapshot(sender)).base,
  );
});

test("another device's addition and deletion survive the next save", async () => {
  const { sender, receiver } = await shareDocument();
  const { document } = receiver.session;
  await receiver.session.loadAllPages();
  document.deleteMarkup(document.getContent().markups[0].id);
  document.addMarkup(createDimensionDraft());

  await adoptRevision(sender, receiver);

  expect(
    listDNumbers(await readAfterRestart(sender.services, sender.id)),
  ).toEqual([2]);
});

test("another device's photo keeps its pixels", async () => {
  const { sender, receiver } = await shareDocument();
  const data = Buffer.from([255, 0, 0, 128, 0, 0, 255, 255]);
  const photo = await preparePhoto(
    new Uint8Array(PNG.sync.write({ width: 2, height: 1, data })),
    receiver.services,
  );
  const { image } = photo;
  const page = await receiver.session.loadPage(0);
  receiver.session.addPhoto(photo);
  receiver.session.document.addMarkup(
    createPhoto({ page, center: [99, 99], maxSize: 50, image }),
  );

  await adoptRevision(sender, receiver);

  const session = await sender.library.openDocument(sender.id);
  await session.loadAllPages();
  expect(
    PNG.sync.read(Buffer.from(await session.loadImage(image.id))).data,
  ).toEqual(data);
});

test("shows another device's duplicate of a desktop annotation that was deleted here", async () => {
  const Rect = [20, 700, 60, 720];
  const AP = { N: createForm('20 700 40 20 re f', { BBox: Rect }) };
  const { sender, receiver } = await shareDocument([
    { annotations: [{ Subtype: 'Caret', Rect, AP }] },
  ]);
  await Promise.all(
    [sender, receiver].map(({ session }) => session.loadAllPages()),
  );
  const [{ id: markupId }] = sender.session.document.getContent().markups;
  receiver.session.document.duplicateMarkup(markupId, [100, 0]);
  receiver.session.document.deleteMarkup(markupId);
  sender.session.document.deleteMarkup(markupId);
  await sender.session.closeSession();
  const session = await sender.library.openDocument(sender.id);

  await adoptRevision({ session }, receiver);

  expect(getInkBounds(renderPage(await session.getSheetFile(0)))[0]).toBe(120);
  expect(session.store.getState().saveStatus).toBe('saved');
});

test('compaction keeps the original for the clean export', async () => {
  const { library, id, originalBytes } = (await shareDocument()).sender;

  const path = await library.exportDocument(id, { mode: 'clean' });

  expect(readFileSync(path).equals(originalBytes)).toBe(true);
});

test('compaction keeps the sync state', async () => {
  const { library, services, id } = await saveSyncState();

  await library.compactDocument(id);

  expect((await readAfterRestart(services, id)).syncState).toEqual(SYNC_STATE);
});

test('an editable export leaves out the sync state', async () => {
  const { library, id } = await saveSyncState();

  expect(
    dumpPdf(await library.exportDocument(id, { mode: 'editable' })),
  ).not.toContain('StorypoleSync');
});

test('refuses to compact an open document', async () => {
  const { library, id } = await openTestDocument();

  await expect(library.compactDocument(id)).rejects.toMatchObject({
    code: 'DOCUMENT_IN_USE',
  });
});

test('compacts a document whose session is still closing', async () => {
  const { library, id, session, document } = await openTestDocument();
  document.addMarkup(createDimensionDraft());

  await Promise.all([session.closeSession(), library.compactDocument(id)]);

  expect(library.getRecord(id).basePath).toMatch(/base-2\.pdf$/);
});
