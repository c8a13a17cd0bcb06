import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { PDFString } from '@cantoo/pdf-lib';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import { QUARTER_INCH_SCALE } from '../../test-utils/constants.js';
import {
  createDimensionDraft,
  installFakeTimers,
  listDNumbers,
  listFileNames,
  openTestDocument,
  readAfterRestart,
  TEST_USER,
} from '../../test-utils/library-fixtures.js';
import {
  createForm,
  createIndirectObject,
} from '../../test-utils/pdf-fixtures.js';
import {
  dumpPdf,
  findPdfFaults,
  getInkBounds,
  renderPage,
} from '../../test-utils/pdf-tools.js';

installFakeTimers();

async function openWithDimension(page = {}) {
  const app = await openTestDocument([page]);
  app.document.setSheetScales({ 0: createSheetScale(QUARTER_INCH_SCALE) });
  app.document.addMarkup(createDimensionDraft({ rotation: page.rotation }));
  return {
    ...app,
    exportDocument: (mode, options) =>
      app.library.exportDocument(app.id, { mode, ...options }),
  };
}

/** A desktop stamp that a popup, a reply and another part of the page also refer to. */
function createStampedPage() {
  const Rect = [300, 300, 400, 400];
  const stamp = createIndirectObject({
    Subtype: 'Stamp',
    Rect,
    Contents: PDFString.of('private remark'),
    AP: {
      N: createForm('% private appearance\n300 300 100 100 re f', {
        BBox: Rect,
      }),
    },
  });
  return {
    annotations: [
      stamp,
      { Subtype: 'Popup', Rect, Parent: stamp },
      {
        Subtype: 'Text',
        Rect,
        F: 30,
        IRT: stamp,
        State: PDFString.of('private state'),
      },
      { Subtype: 'Link', Rect, Border: [0, 0, 0] },
    ],
    entries: { PieceInfo: { Annotation: stamp } },
  };
}

test('a clean export has the bytes of the original', async () => {
  const { session, exportDocument, originalBytes } = await openWithDimension();
  await session.saveNow();

  expect(
    readFileSync(await exportDocument('clean')).equals(originalBytes),
  ).toBe(true);
});

test('an editable export, unsaved edits included, imports with its dimension and scale', async () => {
  const { exportDocument, importPdf, services } = await openWithDimension();

  const record = await importPdf(
    readFileSync(await exportDocument('editable')),
  );

  expect(listDNumbers(await readAfterRestart(services, record.id))).toEqual([
    1,
  ]);
  expect(record.scaleStatus).toBe('note');
});

test.each([0, 90, 180, 270])(
  'flattened and editable exports draw alike at rotation %d',
  async rotation => {
    const { exportDocument } = await openWithDimension({
      ...createStampedPage(),
      rotation,
      cropBox: [50, 40, 500, 600],
    });

    const paths = [
      await exportDocument('flattened'),
      await exportDocument('editable'),
    ];

    const [flattenedBounds, editableBounds] = paths.map(path =>
      getInkBounds(renderPage(path)),
    );
    expect(flattenedBounds).toEqual(editableBounds);
    expect(flattenedBounds).not.toBeNull();
    expect(paths.map(findPdfFaults)).toEqual(['', '']);
  },
);

test('a flattened export holds no private data and no markup annotation', async () => {
  const { exportDocument } = await openWithDimension(createStampedPage());

  const text = dumpPdf(await exportDocument('flattened'));

  expect(text).not.toMatch(
    /Storypole|LineDimension|Popup|private (remark|state)/,
  );
  expect(text).not.toContain(TEST_USER.id);
});

test('a flattened export keeps links', async () => {
  const { exportDocument } = await openWithDimension(createStampedPage());

  expect(dumpPdf(await exportDocument('flattened'))).toContain('/Link');
});

test.each(['flattened', 'editable'])(
  'the %s export holds nothing of a deleted markup',
  async mode => {
    const { document, exportDocument } =
      await openWithDimension(createStampedPage());
    document.deleteMarkup(document.getContent().markups[0].id);

    expect(dumpPdf(await exportDocument(mode))).not.toContain('private');
  },
);

test.each([
  ['Back counter', 'Back counter - clean.pdf'],
  ['../Plan 1/2"', '_._Plan 1_2_ - clean.pdf'],
  ['é'.repeat(300), `${'é'.repeat(56)} - clean.pdf`],
])('makes a safe file name from title %#', async (title, expectedName) => {
  const { library, id, exportDocument } = await openWithDimension();
  await library.renameDocument(id, title);

  expect(basename(await exportDocument('clean'))).toBe(expectedName);
});

test('an aborted export leaves no file', async () => {
  const { exportDocument, services } = await openWithDimension();

  await expect(
    exportDocument('editable', { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'ABORTED' });
  expect(listFileNames(services.fileSystem.cacheDirectory)).toEqual([]);
});

test('keeps the last three exports', async () => {
  const { exportDocument, services } = await openWithDimension();

  for (let index = 0; index < 5; index++) await exportDocument('clean');

  expect(listFileNames(services.fileSystem.cacheDirectory)).toHaveLength(3);
});
