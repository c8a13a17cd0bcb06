import { readFileSync } from 'node:fs';
import {
  createFaultInjector,
  FAULT_KINDS,
} from '../../test-utils/fault-injection.js';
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
import { buildPdf } from '../../test-utils/pdf-fixtures.js';

installFakeTimers();

/** Runs `runAction` once per storage operation, with the fault at that operation, and checks each outcome. */
async function injectAtEachOperation(
  kind,
  { prepareApp, runAction, checkOutcome },
) {
  for (let operationIndex = 0; ; operationIndex++) {
    const services = createTestServices();
    const injector = createFaultInjector(services);
    const app = await prepareApp(injector.services);
    injector.injectFault(kind, operationIndex);
    const [{ reason: error }] = await Promise.allSettled([runAction(app)]);
    if (!injector.wasFaultReached()) {
      expect(error).toBeUndefined();
      expect(operationIndex).toBeGreaterThan(2);
      return;
    }
    await checkOutcome({ ...app, services, injector, error });
  }
}

/** Restarts, opens every document and returns their contents. The files must then be exactly those that the records name. */
async function restartAndCheckFiles({ services, originalBytes }) {
  const { library, resolvePath } = await startLibrary(services);
  const contents = [];
  const expectedPaths = new Set();
  for (const record of library.store.getState().records) {
    contents.push(await readAfterRestart(services, record.id));
    expect(
      readFileSync(resolvePath(record.originalPath)).equals(originalBytes),
    ).toBe(true);
    for (const version of [record, record.previousVersion ?? record]) {
      expectedPaths
        .add(record.originalPath)
        .add(version.basePath)
        .add(version.workingPath);
    }
  }
  expect(listFileNames(services.fileSystem.documentDirectory)).toEqual(
    [...expectedPaths].map(path => path.split('/').pop()).sort(),
  );
  expect(contents.filter(content => content.wasRecovered)).toEqual([]);
  return contents;
}

async function openWithOneSavedDimension(services) {
  const app = await openTestDocument(undefined, services);
  app.document.addMarkup(createDimensionDraft());
  await app.session.saveNow();
  return app;
}

function saveSecondDimension({ document, session }) {
  document.addMarkup(createDimensionDraft());
  return session.saveNow();
}

describe.each(FAULT_KINDS)('with the fault "%s" at any operation', kind => {
  test.each([
    ['a valid file', ''],
    ['a file that needs repair', 'prefix\n'],
  ])('importing %s completes or leaves nothing', async (_, prefix) => {
    const originalBytes = Buffer.concat([
      Buffer.from(prefix),
      await buildPdf(),
    ]);
    await injectAtEachOperation(kind, {
      prepareApp: startLibrary,
      runAction: ({ importPdf }) => importPdf(originalBytes),
      async checkOutcome({ services, error }) {
        const contents = await restartAndCheckFiles({
          services,
          originalBytes,
        });
        expect([error?.code, contents.length]).toEqual(
          error ? ['STORAGE_FAILED', 0] : [undefined, 1],
        );
      },
    });
  });

  test('a restart after a save finds the last verified state', () =>
    injectAtEachOperation(kind, {
      prepareApp: openWithOneSavedDimension,
      runAction: saveSecondDimension,
      async checkOutcome(outcome) {
        const [content] = await restartAndCheckFiles(outcome);
        expect(listDNumbers(content)).toEqual(outcome.error ? [1] : [1, 2]);
      },
    }));

  test('the next save stores the edits of a failed one', () =>
    injectAtEachOperation(kind, {
      prepareApp: openWithOneSavedDimension,
      runAction: saveSecondDimension,
      async checkOutcome(outcome) {
        outcome.injector.clearFault();
        await outcome.session.saveNow();
        const [content] = await restartAndCheckFiles(outcome);
        expect(listDNumbers(content)).toEqual([1, 2]);
      },
    }));

  test('compaction loses nothing', () =>
    injectAtEachOperation(kind, {
      prepareApp: openWithOneSavedDimension,
      runAction: ({ session, library, id }) =>
        session.closeSession().then(() => library.compactDocument(id)),
      async checkOutcome(outcome) {
        const [content] = await restartAndCheckFiles(outcome);
        expect(listDNumbers(content)).toEqual([1]);
      },
    }));

  test('deletion removes everything or nothing', () =>
    injectAtEachOperation(kind, {
      prepareApp: openWithOneSavedDimension,
      runAction: ({ library, id }) => library.deleteDocument(id),
      async checkOutcome(outcome) {
        const contents = await restartAndCheckFiles(outcome);
        expect(contents.map(listDNumbers)).toEqual(outcome.error ? [[1]] : []);
      },
    }));
});
