import { waitForState } from '../../src/core/wait-for-state.js';
import {
  createDimensionDraft,
  createTestServices,
  installFakeTimers,
  listDNumbers,
  listFileNames,
  openTestDocument,
  startLibrary,
} from '../../test-utils/library-fixtures.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';

installFakeTimers();

const listTitles = ({ library }) =>
  library.store.getState().records.map(record => record.title);

test('lists the most recently modified document first', async () => {
  const app = await openTestDocument();
  await jest.advanceTimersByTimeAsync(1);
  await app.importPdf(await buildPdf(), { fileName: 'later.pdf' });
  await jest.advanceTimersByTimeAsync(1);

  app.document.addMarkup(createDimensionDraft());
  await app.session.saveNow();

  expect(listTitles(app)).toEqual(['drawing', 'later']);
});

test('keeps a rename that overlaps a save', async () => {
  const { library, id, session, document, services } = await openTestDocument();
  document.addMarkup(createDimensionDraft());

  await Promise.all([session.saveNow(), library.renameDocument(id, ' Bar ')]);

  const restarted = await startLibrary(services);
  expect(restarted.library.getRecord(id)).toMatchObject({
    title: 'Bar',
    generation: 1,
  });
});

test('refuses a blank title', async () => {
  const { library, id } = await openTestDocument();

  await expect(library.renameDocument(id, '  ')).rejects.toMatchObject({
    code: 'INVALID_TITLE',
  });
});

test('loads the records again after a failure', async () => {
  const { services } = await openTestDocument();
  jest
    .spyOn(services.keyValueStore, 'getItemsByPrefix')
    .mockRejectedValueOnce(new Error('EIO'));
  const app = await startLibrary(services);
  expect(app.library.store.getState().status).toBe('failed');

  await app.library.loadRecords();

  expect(listTitles(app)).toEqual(['drawing']);
});

test('removes no file when the key-value store has lost its records', async () => {
  const { fileSystem } = (await openTestDocument()).services;

  await startLibrary({ ...createTestServices(), fileSystem });

  expect(listFileNames(fileSystem.documentDirectory)).toEqual([
    'original.pdf',
    'working-0.pdf',
  ]);
});

test('loads the markups of all sheets in the background', async () => {
  const { library, id, session, document } = await openTestDocument([
    '',
    '',
    '',
  ]);
  document.addMarkup(createDimensionDraft({ pageIndex: 2 }));
  await session.closeSession();
  const nextSession = await library.openDocument(id);

  await jest.runOnlyPendingTimersAsync();
  await waitForState(nextSession.store, state => state.isFullyLoaded);

  expect(listDNumbers(nextSession.document.getContent())).toEqual([1]);
});

test('keeps a shared session saving after one handle is closed twice', async () => {
  const { library, id, session, document } = await openTestDocument();
  const otherSession = await library.openDocument(id);
  await otherSession.closeSession();
  await otherSession.closeSession();

  document.addMarkup(createDimensionDraft());
  await session.closeSession();

  expect(library.getRecord(id).generation).toBe(1);
});
