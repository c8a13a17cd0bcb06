import {
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { waitForState } from '../../src/core/wait-for-state.js';
import { translateMarkup } from '../../src/markups/markup.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import { QUARTER_INCH_SCALE } from '../../test-utils/constants.js';
import { createFaultInjector } from '../../test-utils/fault-injection.js';
import {
  createDimensionDraft,
  createTestServices,
  installFakeTimers,
  listDNumbers,
  listFileNames,
  openTestDocument,
  readAfterRestart,
  startLibrary,
} from '../../test-utils/library-fixtures.js';
import { findPdfFaults } from '../../test-utils/pdf-tools.js';

installFakeTimers();

const getSaveStatus = session => session.store.getState().saveStatus;
const waitUntilSaved = session =>
  waitForState(session.store, state => state.saveStatus === 'saved');

async function saveDimensions(session, saveCount) {
  for (let index = 0; index < saveCount; index++) {
    session.document.addMarkup(createDimensionDraft());
    await session.saveNow();
  }
}

describe('timing', () => {
  test('saves 2 s after the last edit', async () => {
    const { session, document, services, id } = await openTestDocument();
    document.addMarkup(createDimensionDraft());
    await jest.advanceTimersByTimeAsync(1500);
    document.addMarkup(createDimensionDraft());
    await jest.advanceTimersByTimeAsync(1999);
    expect(getSaveStatus(session)).toBe('pending');

    await jest.advanceTimersByTimeAsync(1);
    await waitUntilSaved(session);

    expect(listDNumbers(await readAfterRestart(services, id))).toEqual([1, 2]);
  });

  test.each([
    ['closing', ({ session }) => session.closeSession()],
    ['backgrounding', ({ library }) => library.saveOpenDocuments()],
  ])('saves at once on %s', async (_, leaveEditor) => {
    const app = await openTestDocument();
    app.document.addMarkup(createDimensionDraft());

    await leaveEditor(app);

    expect(listDNumbers(await readAfterRestart(app.services, app.id))).toEqual([
      1,
    ]);
  });

  test('keeps an edit made during a save pending', async () => {
    const { session, document, services } = await openTestDocument();
    const { appendFile } = services.fileSystem;
    jest
      .spyOn(services.fileSystem, 'appendFile')
      .mockImplementationOnce((...args) => {
        document.addMarkup(createDimensionDraft());
        return appendFile(...args);
      });

    await saveDimensions(session, 1);

    expect(getSaveStatus(session)).toBe('pending');
  });

  test('does not save a document that was only viewed', async () => {
    const { session, library, id } = await openTestDocument();

    await session.closeSession();

    expect(library.getRecord(id).generation).toBe(0);
  });

  test('keeps saving a document that is reopened while it closes', async () => {
    const { session, document, library, services, id } =
      await openTestDocument();
    document.addMarkup(createDimensionDraft());

    const [, reopenedSession] = await Promise.all([
      session.closeSession(),
      library.openDocument(id),
    ]);
    await saveDimensions(reopenedSession, 1);

    expect(listDNumbers(await readAfterRestart(services, id))).toEqual([1, 2]);
  });
});

describe('working copy', () => {
  test('is the original plus one sound update', async () => {
    const { session, library, id, resolvePath, originalBytes } =
      await openTestDocument();

    await saveDimensions(session, 3);

    const path = resolvePath(library.getRecord(id).workingPath);
    const bytes = readFileSync(path);
    expect(bytes.subarray(0, originalBytes.length).equals(originalBytes)).toBe(
      true,
    );
    expect(bytes.toString('latin1').match(/%%EOF/g)).toHaveLength(2);
    expect(findPdfFaults(path)).toBe('');
  });

  test('keeps two generations', async () => {
    const { session, services } = await openTestDocument();

    await saveDimensions(session, 4);

    expect(listFileNames(services.fileSystem.documentDirectory)).toEqual([
      'original.pdf',
      'working-3.pdf',
      'working-4.pdf',
    ]);
  });

  test('does not grow over sessions that edit the same markup', async () => {
    const { session, document, library, id } = await openTestDocument();
    const markupId = document.addMarkup(createDimensionDraft()).id;
    await session.closeSession();
    const firstByteCount = library.getRecord(id).byteCount;

    for (let index = 0; index < 10; index++) {
      const nextSession = await library.openDocument(id);
      await nextSession.loadPage(0);
      nextSession.document.updateMarkup(markupId, markup =>
        translateMarkup(markup, [1, 0]),
      );
      await nextSession.closeSession();
    }

    expect(library.getRecord(id).byteCount - firstByteCount).toBeLessThan(200);
  });

  test('keeps the markups of a sheet that is edited before it has loaded', async () => {
    const { session, document, library, services, id } = await openTestDocument(
      ['', ''],
    );
    document.addMarkup(createDimensionDraft({ pageIndex: 1 }));
    await session.closeSession();

    const nextSession = await library.openDocument(id);
    nextSession.document.setSheetScales({
      1: createSheetScale(QUARTER_INCH_SCALE),
    });
    await saveDimensions(nextSession, 2);

    expect(listDNumbers(await readAfterRestart(services, id))).toEqual([
      2, 3, 1,
    ]);
  });

  test('puts the scale status into the record', async () => {
    const { session, document, library, id } = await openTestDocument(['', '']);

    document.setSheetScales({ 1: createSheetScale(QUARTER_INCH_SCALE) });
    await session.saveNow();

    expect(library.getRecord(id).scaleStatus).toBe('note');
  });

  test('opens after the app container has moved', async () => {
    const { session, services, id } = await openTestDocument();
    await saveDimensions(session, 1);
    const { fileSystem } = createTestServices();

    renameSync(
      services.fileSystem.documentDirectory,
      fileSystem.documentDirectory,
    );

    expect(
      listDNumbers(await readAfterRestart({ ...services, fileSystem }, id)),
    ).toEqual([1]);
  });
});

describe('fallback', () => {
  function corruptUpdate(path) {
    const bytes = readFileSync(path);
    writeFileSync(path, bytes.fill(0, bytes.length - 300, bytes.length - 200));
  }

  async function damageSecondSave(damageFile) {
    const app = await openTestDocument();
    await saveDimensions(app.session, 2);
    damageFile(app.resolvePath(app.library.getRecord(app.id).workingPath));
    return app;
  }

  test.each([
    ['truncated', path => truncateSync(path, 100)],
    ['corrupt', corruptUpdate],
    ['missing', rmSync],
  ])(
    'opens the previous generation and says so if the newest is %s',
    async (_, damageFile) => {
      const { services, id } = await damageSecondSave(damageFile);

      const content = await readAfterRestart(services, id);

      expect(listDNumbers(content)).toEqual([1]);
      expect(content.wasRecovered).toBe(true);
    },
  );

  test('reports the fallback across later saves until it is acknowledged', async () => {
    const { services, id } = await damageSecondSave(rmSync);
    const { library } = await startLibrary(services);
    const session = await library.openDocument(id);
    await saveDimensions(session, 1);
    expect((await readAfterRestart(services, id)).wasRecovered).toBe(true);

    await session.acknowledgeRecovery();

    expect((await readAfterRestart(services, id)).wasRecovered).toBe(false);
  });

  test.each(['flattened', 'editable'])(
    'refuses the %s export until the fallback is accepted',
    async mode => {
      const { services, id } = await damageSecondSave(rmSync);
      const { library } = await startLibrary(services);

      await expect(library.exportDocument(id, { mode })).rejects.toMatchObject({
        code: 'DOCUMENT_RECOVERED',
      });
      await expect(
        library.exportDocument(id, { mode, isRecoveryAccepted: true }),
      ).resolves.toMatch(/\.pdf$/);
    },
  );

  test('exports after the editor has reported the fallback', async () => {
    const { services, id } = await damageSecondSave(rmSync);
    const { library } = await startLibrary(services);
    const session = await library.openDocument(id);

    await session.acknowledgeRecovery();

    await expect(
      library.exportDocument(id, { mode: 'flattened' }),
    ).resolves.toMatch(/\.pdf$/);
  });

  test.each([false, true])(
    'writes the clean export, which has no marks to miss, if isDownloaded is %s',
    async isDownloaded => {
      const { services, id } = await damageSecondSave(rmSync);
      const { library } = await startLibrary(services);
      await library.updateRecord(id, { isDownloaded });

      await expect(
        library.exportDocument(id, { mode: 'clean' }),
      ).resolves.toMatch(/\.pdf$/);
    },
  );

  test('does not reuse a D-number of the lost generation', async () => {
    const { services, id } = await damageSecondSave(rmSync);

    expect((await readAfterRestart(services, id)).nextDNumber).toBe(3);
  });

  test('does not fall back on a read error', async () => {
    const { session, services, id } = await openTestDocument();
    await saveDimensions(session, 2);
    jest
      .spyOn(services.fileSystem, 'readRange')
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(readAfterRestart(services, id)).rejects.toThrow('EIO');
  });

  test('reports a document with two damaged generations', async () => {
    const { library, services, id, resolvePath } =
      await damageSecondSave(rmSync);
    rmSync(resolvePath(library.getRecord(id).previousVersion.workingPath));

    await expect(readAfterRestart(services, id)).rejects.toMatchObject({
      code: 'DOCUMENT_DAMAGED',
    });
  });
});

describe('failed save', () => {
  async function closeOnFullDisk() {
    const injector = createFaultInjector(createTestServices());
    const app = await openTestDocument(undefined, injector.services);
    app.document.addMarkup(createDimensionDraft());
    injector.injectFault('disk full');
    await app.session.closeSession();
    return { ...app, injector };
  }

  test('shows in the session and in the library', async () => {
    const { session, library, id } = await closeOnFullDisk();

    expect(getSaveStatus(session)).toBe('failed');
    expect(library.store.getState().failedSaveIds).toEqual([id]);
  });

  test('keeps the edits for the next opening', async () => {
    const { library, id } = await closeOnFullDisk();

    const { document } = await library.openDocument(id);

    expect(listDNumbers(document.getContent())).toEqual([1]);
  });

  test('is retried after the editor has closed', async () => {
    const { session, library, services, id, injector } =
      await closeOnFullDisk();

    injector.clearFault();
    await jest.advanceTimersByTimeAsync(2000);
    await waitUntilSaved(session);

    expect(listDNumbers(await readAfterRestart(services, id))).toEqual([1]);
    expect(library.store.getState().failedSaveIds).toEqual([]);
  });

  test('ends with the deletion of the document, which works on a full disk', async () => {
    const { session, library, services, id } = await closeOnFullDisk();

    await library.deleteDocument(id);
    await session.saveNow();

    expect(listFileNames(services.fileSystem.documentDirectory)).toEqual([]);
  });
});
