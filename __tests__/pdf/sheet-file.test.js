import { readFileSync } from 'node:fs';
import { PDFString } from '@cantoo/pdf-lib';
import { createNodeFileSystem } from '../../dev/node/file-system.js';
import { asArray, getRawEntry } from '../../src/pdf/pdf-objects.js';
import { writeSheetFile } from '../../src/pdf/sheet-file.js';
import {
  buildImageUpdate,
  buildRegionUpdate,
  roundRectOutward,
} from '../../src/pdf/sheet-views.js';
import {
  buildPdf,
  createForm,
  createIndirectObject,
  createTemporaryDirectory,
  writeTemporaryFile,
} from '../../test-utils/pdf-fixtures.js';
import { openPdfBytes } from '../../test-utils/pdf-syntax.js';
import {
  dumpPdf,
  findPdfFaults,
  getInkBounds,
  renderPage,
} from '../../test-utils/pdf-tools.js';

const MEDIA_BOX = [0, 0, 400, 200];

async function writeFirstSheet(bytes) {
  const pdfFile = await openPdfBytes(bytes);
  const page = await pdfFile.getPage(0);
  const annotations =
    asArray(await pdfFile.loadObjectGraph(getRawEntry(page.dict, 'Annots'))) ??
    [];
  const path = `${createTemporaryDirectory()}/sheet.pdf`;
  await writeSheetFile({
    pdfFile,
    page,
    annotations,
    fileSystem: createNodeFileSystem(''),
    path,
  });
  return path;
}

async function renderUpdatedSheet(page, buildUpdate) {
  const sheetBytes = readFileSync(
    await writeFirstSheet(await buildPdf([page])),
  );
  const updateBytes = await buildUpdate(await openPdfBytes(sheetBytes));
  return renderPage(
    writeTemporaryFile(Buffer.concat([sheetBytes, updateBytes])),
  );
}

function createStamp(entries, formEntries) {
  const form = createForm('0 0 5 10 re f', {
    BBox: [0, 0, 10, 10],
    ...formEntries,
  });
  return {
    Subtype: 'Stamp',
    Rect: [100, 80, 160, 120],
    AP: { N: form },
    ...entries,
  };
}

describe('sheet file', () => {
  test('holds only its own page', async () => {
    const path = await writeFirstSheet(
      await buildPdf(['% first page', '% second page']),
    );

    expect(findPdfFaults(path)).toBe('');
    expect(dumpPdf(path)).toContain('first page');
    expect(dumpPdf(path)).not.toContain('second page');
  });

  test('leaves out the forms of other pages in a shared resource dictionary', async () => {
    const Resources = createIndirectObject({
      XObject: {
        A: createForm('/C Do'),
        B: createForm('% other form'),
        C: createForm('% nested form'),
      },
    });
    const pages = ['/A Do', '/B Do'].map(content => ({
      content,
      entries: { Resources },
    }));

    const text = dumpPdf(await writeFirstSheet(await buildPdf(pages)));

    expect(text).toContain('nested form');
    expect(text).not.toContain('other form');
  });

  test('keeps content and annotations on a hidden layer hidden', async () => {
    const layer = createIndirectObject({
      Type: 'OCG',
      Name: PDFString.of('Hidden'),
    });
    const page = {
      content: '/OC /Layer BDC 10 10 50 50 re f EMC',
      resources: { Properties: { Layer: layer } },
      annotations: [createStamp({ OC: layer })],
    };
    const catalogEntries = {
      OCProperties: { OCGs: [layer], D: { OFF: [layer] } },
    };

    const path = await writeFirstSheet(
      await buildPdf([page], { catalogEntries }),
    );

    expect(getInkBounds(renderPage(path))).toBeNull();
  });

  test.each([
    ['a scaled appearance', { annotations: [createStamp()] }],
    [
      'a rotated appearance',
      { annotations: [createStamp({}, { Matrix: [0, 1, -1, 0, 7, 3] })] },
    ],
    [
      'an appearance without /Subtype',
      { annotations: [createStamp({}, { Subtype: undefined })] },
    ],
    [
      'an appearance state',
      {
        annotations: [
          createStamp({ AS: 'On', AP: { N: { On: createStamp().AP.N } } }),
        ],
      },
    ],
    ['a hidden annotation', { annotations: [createStamp({ F: 2 })] }],
    [
      'a NoRotate annotation',
      { rotation: 90, annotations: [createStamp({ F: 16 })] },
    ],
    [
      'a rotated CropBox',
      {
        rotation: 270,
        cropBox: [50, 20, 300, 180],
        annotations: [createStamp()],
      },
    ],
    [
      'content with unmatched q operators',
      { content: '2 0 0 2 0 0 cm q q', annotations: [createStamp()] },
    ],
  ])('draws %s where poppler draws the original', async (_, page) => {
    const bytes = await buildPdf([{ mediaBox: MEDIA_BOX, ...page }]);

    const path = await writeFirstSheet(bytes);

    expect(dumpPdf(path)).not.toContain('/Annots');
    expect(getInkBounds(renderPage(path))).toEqual(
      getInkBounds(renderPage(writeTemporaryFile(bytes))),
    );
  });
});

describe('sheet views', () => {
  const page = { mediaBox: MEDIA_BOX, content: '110 60 20 10 re f' };
  const rect = [100, 50, 200, 100];

  test('rounds a region outward to whole points', () => {
    expect(roundRectOutward([-0.2, 1.9, 10.1, 20])).toEqual([-1, 1, 11, 20]);
  });

  test('crops a region file to its rectangle', async () => {
    const image = await renderUpdatedSheet(page, pdfFile =>
      buildRegionUpdate(pdfFile, rect),
    );

    expect([image.width, image.height]).toEqual([100, 50]);
    expect(getInkBounds(image)).toEqual([10, 30, 30, 40]);
  });

  test.each([
    [0, [400, 200], [40, 120, 120, 160]],
    [90, [200, 400], [40, 40, 80, 120]],
    [180, [400, 200], [280, 40, 360, 80]],
    [270, [200, 400], [120, 280, 160, 360]],
  ])(
    'scales an image upright at rotation %d',
    async (rotation, expectedSize, expectedBounds) => {
      const image = await renderUpdatedSheet({ ...page, rotation }, pdfFile =>
        buildImageUpdate(pdfFile, rect, 4),
      );

      expect([image.width, image.height]).toEqual(expectedSize);
      expect(getInkBounds(image)).toEqual(expectedBounds);
    },
  );

  test('limits an image to 4096 pixels a side', async () => {
    const image = await renderUpdatedSheet(page, pdfFile =>
      buildImageUpdate(pdfFile, [0, 0, 128, 1], 1000),
    );

    expect([image.width, image.height]).toEqual([4096, 32]);
  });
});
