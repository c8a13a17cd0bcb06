import { existsSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { createFileCache } from '../../src/documents/file-cache.js';
import { translateMarkup } from '../../src/markups/markup.js';
import {
  createDimensionDraft,
  createTestServices,
  installFakeTimers,
  listFileNames,
  openTestDocument,
} from '../../test-utils/library-fixtures.js';
import { createForm } from '../../test-utils/pdf-fixtures.js';
import { getInkBounds, renderPage } from '../../test-utils/pdf-tools.js';

installFakeTimers();

const LINE_PAGE = {
  mediaBox: [0, 0, 400, 200],
  content: '2 w 10 100 m 90 100 l S',
};
const LINE_BOUNDS = [10, 99, 90, 101];

function openWithRenderer(page) {
  const renderPageImage = jest.fn(async ({ pdfPath, outputPath }) =>
    writeFileSync(outputPath, PNG.sync.write(renderPage(pdfPath))),
  );
  return openTestDocument([page], { ...createTestServices(), renderPageImage });
}

const getSheetInkBounds = async session =>
  getInkBounds(renderPage(await session.getSheetFile(0)));

describe('file cache', () => {
  function createCache(maxByteCount) {
    const { fileSystem } = createTestServices();
    const directory = fileSystem.cacheDirectory;
    const writeFile = jest.fn(path =>
      fileSystem.writeFile(path, new Uint8Array(10)),
    );
    return {
      directory,
      writeFile,
      cache: createFileCache({ fileSystem, directory, maxByteCount }),
    };
  }

  test('removes the least recently used file beyond its size', async () => {
    const { cache, directory, writeFile } = createCache(70);

    for (const name of 'abcdefgah') await cache.getFile(name, writeFile);

    expect(listFileNames(directory).join('')).toBe('acdefgh');
  });

  test('creates a file once for concurrent requests', async () => {
    const { cache, writeFile } = createCache(70);

    await Promise.all([
      cache.getFile('a', writeFile),
      cache.getFile('a', writeFile),
    ]);

    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('keeps nothing of a failed write', async () => {
    const { cache, directory, writeFile } = createCache(70);
    const writeAndFail = path =>
      writeFile(path).then(() => Promise.reject(new Error('ENOSPC')));

    await expect(cache.getFile('a', writeAndFail)).rejects.toThrow('ENOSPC');

    expect(listFileNames(directory)).toEqual([]);
  });
});

describe('sheet files', () => {
  const stampedPage = {
    mediaBox: [0, 0, 400, 200],
    annotations: [
      {
        Subtype: 'Stamp',
        Rect: [20, 20, 60, 40],
        AP: { N: createForm('0 0 1 1 re f', { BBox: [0, 0, 1, 1] }) },
      },
    ],
  };

  test('follow the move of a desktop annotation', async () => {
    const { session, document } = await openTestDocument([stampedPage]);
    const [left] = await getSheetInkBounds(session);

    document.updateMarkup(document.getContent().markups[0].id, markup =>
      translateMarkup(markup, [100, 0]),
    );

    expect([left, (await getSheetInkBounds(session))[0]]).toEqual([20, 120]);
  });

  test('drop a deleted desktop annotation', async () => {
    const { session, document } = await openTestDocument([stampedPage]);
    await session.getSheetFile(0);

    document.deleteMarkup(document.getContent().markups[0].id);

    expect(await getSheetInkBounds(session)).toBeNull();
  });

  test('stay the same when a markup is added', async () => {
    const { session, document } = await openTestDocument([stampedPage]);
    const path = await session.getSheetFile(0);

    document.addMarkup(createDimensionDraft());

    expect(await session.getSheetFile(0)).toBe(path);
  });

  test('return after the cache directory was cleared', async () => {
    const { session, services } = await openTestDocument([LINE_PAGE]);
    await session.getSheetFile(0);
    rmSync(services.fileSystem.cacheDirectory, { recursive: true });

    const { path } = await session.createRegionFile(0, LINE_PAGE.mediaBox);

    expect(getInkBounds(renderPage(path))).toEqual(LINE_BOUNDS);
  });

  test('are written again if truncated', async () => {
    const { session } = await openTestDocument([LINE_PAGE]);

    truncateSync(await session.getSheetFile(0), 50);

    expect(await getSheetInkBounds(session)).toEqual(LINE_BOUNDS);
  });

  test('leave at most six region files', async () => {
    const { session } = await openTestDocument([LINE_PAGE]);
    const paths = [];

    for (let index = 0; index < 10; index++) {
      paths.push((await session.createRegionFile(0, [0, 0, 10, 10])).path);
    }

    expect(paths.filter(existsSync)).toEqual(paths.slice(4));
  });
});

describe('linework', () => {
  test('is written to the cache once', async () => {
    const { session, services } = await openTestDocument([LINE_PAGE]);
    const writeFile = jest.spyOn(services.fileSystem, 'writeFile');
    await session.loadLinework(0);

    const linework = await session.loadLinework(0);

    expect(Array.from(linework.coordinates)).toEqual([10, 100, 90, 100]);
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('loads although the cache cannot be written', async () => {
    const { session, services } = await openTestDocument([LINE_PAGE]);
    jest
      .spyOn(services.fileSystem, 'writeFile')
      .mockRejectedValue(new Error('ENOSPC'));

    expect((await session.loadLinework(0)).segmentCount).toBe(1);
  });
});

test('renders a cover of 640 pixels once', async () => {
  const { library, id, services } = await openWithRenderer(LINE_PAGE);
  await library.getThumbnailPath(id);

  const bytes = await services.fileSystem.readFile(
    await library.getThumbnailPath(id),
  );

  expect(PNG.sync.read(Buffer.from(bytes))).toMatchObject({
    width: 640,
    height: 320,
  });
  expect(services.renderPageImage).toHaveBeenCalledTimes(1);
});

test('deleting a document removes its cached files and exports', async () => {
  const { library, session, id, services } = await openWithRenderer(LINE_PAGE);
  await session.loadLinework(0);
  await session.getThumbnailPath(0);
  await session.renderRegionImage(0, [0, 0, 10, 10], 4);
  await library.exportDocument(id, { mode: 'clean' });

  await library.deleteDocument(id);

  expect(listFileNames(services.fileSystem.cacheDirectory)).toEqual([]);
});
