import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  createIncomingFile,
  createNodeServices,
} from '../dev/node/services.js';
import { createLibrary } from '../src/documents/library.js';
import { createMarkup } from '../src/markups/markup.js';
import { FEET_AND_INCHES, QUARTER_INCH_SCALE } from './constants.js';
import {
  buildPdf,
  createTemporaryDirectory,
  writeTemporaryFile,
} from './pdf-fixtures.js';

export const TEST_USER = {
  id: 'field-lead',
  displayName: 'Field Lead',
  initials: 'FL',
};

export const createTestServices = () =>
  createNodeServices(createTemporaryDirectory());

/** Starts a library as the app does at launch. Starting another on the same `services` is a restart. */
export async function startLibrary(
  services = createTestServices(),
  user = TEST_USER,
) {
  const library = createLibrary({
    services,
    user,
    getUnits: () => FEET_AND_INCHES,
  });
  await library.loadRecords();
  const { fileSystem } = services;
  return {
    library,
    services,
    resolvePath: relativePath =>
      join(fileSystem.documentDirectory, relativePath),
    importPdf: (bytes, { fileName, ...options } = {}) =>
      library.importDocument({
        file: createIncomingFile(
          fileSystem,
          writeTemporaryFile(bytes, fileName),
        ),
        ...options,
      }),
  };
}

/** Imports a PDF of `pages` (see buildPdf) into a new library and opens it with every page loaded. */
export async function openTestDocument(pages, services) {
  const app = await startLibrary(services);
  const originalBytes = await buildPdf(pages);
  const { id } = await app.importPdf(originalBytes);
  const session = await app.library.openDocument(id);
  await session.loadAllPages();
  return { ...app, id, session, document: session.document, originalBytes };
}

/** Returns the content and the session state of a document after a restart. */
export async function readAfterRestart(services, id) {
  const { library } = await startLibrary(services);
  const session = await library.openDocument(id);
  await session.loadAllPages();
  await session.closeSession();
  return { ...session.document.getContent(), ...session.store.getState() };
}

export function createDimensionDraft({
  pageIndex = 0,
  rotation = 0,
  points = [
    [100, 100],
    [172, 100],
  ],
} = {}) {
  return createMarkup('dimension', {
    page: { pageIndex, rotation },
    geometry: { points, orientation: 'aligned', offset: 20 },
    scale: QUARTER_INCH_SCALE,
  });
}

export const listDNumbers = ({ markups }) =>
  markups.map(markup => markup.dNumber);

/** Returns the sorted names of all files below `directory`. */
export const listFileNames = directory =>
  readdirSync(directory, { recursive: true })
    .filter(path => statSync(join(directory, path)).isFile())
    .map(path => basename(path))
    .sort();

/** Gives each test of the file a stopped clock, so that autosave runs only when the test advances it. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}
