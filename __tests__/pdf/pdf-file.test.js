import { constants, deflateSync } from 'node:zlib';
import { PDFRef } from '@cantoo/pdf-lib';
import { createNodeFileSystem } from '../../dev/node/file-system.js';
import { decodeLatin1 } from '../../src/pdf/bytes.js';
import { openPdfFile } from '../../src/pdf/pdf-file.js';
import {
  asName,
  asNumber,
  asNumbers,
  asText,
  getDict,
  getNumber,
} from '../../src/pdf/pdf-objects.js';
import { buildPdf, writeTemporaryFile } from '../../test-utils/pdf-fixtures.js';
import {
  assemblePdf,
  formatStream,
  ONE_PAGE_OBJECTS,
  openPdfBytes,
} from '../../test-utils/pdf-syntax.js';
import { rewriteWithQpdf } from '../../test-utils/pdf-tools.js';

const [CATALOG] = ONE_PAGE_OBJECTS;
const EXTRA_REF = PDFRef.of(4);

const openWithObjects = (...objectTexts) =>
  openPdfBytes(assemblePdf([...ONE_PAGE_OBJECTS, ...objectTexts]));

async function readObject(...objectTexts) {
  return (await openWithObjects(...objectTexts)).resolveObject(EXTRA_REF);
}

async function readStreamText(...objectTexts) {
  const pdfFile = await openWithObjects(...objectTexts);
  const stream = await pdfFile.resolveObject(EXTRA_REF);
  return decodeLatin1(await pdfFile.readStreamBytes(stream));
}

async function readPageContent(pdfFile, pageIndex) {
  const { dict } = await pdfFile.getPage(pageIndex);
  const stream = await pdfFile.resolveEntry(dict, 'Contents');
  return decodeLatin1(await pdfFile.readStreamBytes(stream));
}

async function readPage(pageEntriesText, treeEntriesText = '') {
  const pdfFile = await openPdfBytes(
    assemblePdf([
      CATALOG,
      `<< /Kids [3 0 R] /Count 1 ${treeEntriesText} >>`,
      `<< /Type /Page ${pageEntriesText} >>`,
    ]),
  );
  return pdfFile.getPage(0);
}

describe('cross-reference', () => {
  test.each([
    ['a table', ['--object-streams=disable']],
    ['a stream with a predictor', ['--object-streams=generate']],
    ['a linearized chain', ['--linearize']],
  ])('finds objects through %s', async (_, qpdfArguments) => {
    const bytes = rewriteWithQpdf(
      await buildPdf(['1 w', '2 w', '3 w']),
      qpdfArguments,
    );

    expect(await readPageContent(await openPdfBytes(bytes), 2)).toBe('3 w');
  });

  test('finds an object that a hybrid table marks as free', async () => {
    const objectTexts = [
      ...ONE_PAGE_OBJECTS,
      'null',
      formatStream('4 0 42', '/Type /ObjStm /N 1 /First 4'),
      formatStream('\x02\x05\x00', '/Type /XRef /W [1 1 1] /Index [4 1]'),
    ];
    const getOffset = number =>
      assemblePdf(objectTexts).indexOf(`${number} 0 obj`);
    const text = assemblePdf(objectTexts, `/XRefStm ${getOffset(6)}`)
      .toString('latin1')
      .replace(`${getOffset(4)} 00000 n`, `${getOffset(4)} 00000 f`);

    const pdfFile = await openPdfBytes(Buffer.from(text, 'latin1'));

    expect(asNumber(await pdfFile.resolveObject(EXTRA_REF))).toBe(42);
  });

  test('stops at a /Prev cycle', async () => {
    const offset = assemblePdf(ONE_PAGE_OBJECTS).indexOf('xref');

    const pdfFile = await openPdfBytes(
      assemblePdf(ONE_PAGE_OBJECTS, `/Prev ${offset}`),
    );

    expect(pdfFile.pageCount).toBe(1);
  });

  test('reads under a tenth of a large file for one page', async () => {
    const bytes = await buildPdf(Array(100).fill(' '.repeat(100_000)));
    const fileSystem = createNodeFileSystem('');
    const readRange = jest.spyOn(fileSystem, 'readRange');

    const pdfFile = await openPdfFile({
      fileSystem,
      path: writeTemporaryFile(bytes),
    });
    await readPageContent(pdfFile, 57);

    const byteCount = readRange.mock.calls.reduce(
      (sum, call) => sum + call[2],
      0,
    );
    expect(byteCount).toBeLessThan(bytes.length / 10);
  });
});

describe('objects', () => {
  test.each([
    ['[1 2 3.5 -.5 +7 4.]', asNumbers, [1, 2, 3.5, -0.5, 7, 4]],
    ['[1 % comment ]\n 2]', asNumbers, [1, 2]],
    ['(a (b) \\) \\101)', asText, 'a (b) ) A'],
    ['<FE FF 00\nBD>', asText, '½'],
    ['<EFBBBFC2BD>', asText, '½'],
    ['/A#20B#2fC', asName, 'A B/C'],
    ['/Stamp#Two', asName, 'Stamp#Two'],
  ])('parses %j', async (text, convert, expected) => {
    expect(convert(await readObject(text))).toEqual(expected);
  });

  test('parses an object that exceeds the first read window', async () => {
    const array = await readObject(`[${'123 '.repeat(50_000)}]`);

    expect(asNumbers(array)).toEqual(Array(50_000).fill(123));
  });

  test.each(['/Width NaN', '/BaseFont /Arial Narrow', '/Widths [1 - 2]'])(
    'keeps the other entries of a dictionary with %s',
    async entryText => {
      const dict = await readObject(`<< ${entryText} /Value 7 /Last >>`);

      expect(getNumber(dict, 'Value')).toBe(7);
    },
  );

  test('decodes a very long string', async () => {
    const text = 'a'.repeat(300_000);

    expect(asText(await readObject(`(${text})`)) === text).toBe(true);
  });

  test('resolves a reference to a missing object as undefined', async () => {
    expect(await readObject('99 0 R')).toBeUndefined();
  });

  test.each([
    ['a reference cycle', ['5 0 R', '4 0 R']],
    ['deep nesting', ['['.repeat(100_000)]],
  ])('refuses %s', async (_, objectTexts) => {
    await expect(readObject(...objectTexts)).rejects.toMatchObject({
      code: 'PDF_LIMIT_EXCEEDED',
    });
  });

  test('loads a graph that has a cycle and a damaged member', async () => {
    const pdfFile = await openWithObjects(
      '<< /Child 5 0 R /Damaged 6 0 R >>',
      '<< /Back 4 0 R /Value 7 >>',
      '<< /A }',
    );

    const dict = await pdfFile.loadObjectGraph(EXTRA_REF);

    expect(getNumber(getDict(dict, 'Child'), 'Value')).toBe(7);
  });
});

describe('streams', () => {
  test.each([
    ['/Filter /FlateDecode', deflateSync('hello'), 'hello'],
    ['/Filter /ASCIIHexDecode', '68656C6C6F>', 'hello'],
    ['/Filter /ASCII85Decode', 'BOu!rDZ~>', 'hello'],
    ['/Filter /RunLengthDecode', '\x01he\xFFl\x00o\x80', 'hello'],
    [
      '/Filter /LZWDecode',
      '\x80\x0B\x60\x50\x22\x0C\x0C\x85\x01',
      '-----A---B',
    ],
    [
      '/Filter [/ASCIIHexDecode /FlateDecode]',
      `${deflateSync('hello').toString('hex')}>`,
      'hello',
    ],
    [
      '/Filter /FlateDecode /DecodeParms << /Predictor 15 /Columns 2 >>',
      deflateSync(
        Buffer.from([0, 65, 66, 1, 67, 1, 2, 2, 2, 3, 37, 2, 4, 2, 1]),
      ),
      'ABCDEFGHIJ',
    ],
    [
      '/Filter /FlateDecode /DecodeParms << /Predictor 2 /Columns 3 >>',
      deflateSync(Buffer.from([65, 1, 1])),
      'ABC',
    ],
  ])('decodes %s', async (entriesText, data, expected) => {
    expect(await readStreamText(formatStream(data, entriesText))).toBe(
      expected,
    );
  });

  test('inflates data that spans many steps and lacks its checksum', async () => {
    const text = Array.from({ length: 200_000 }, (_, index) => index ** 2).join(
      ' ',
    );
    const data = deflateSync(text).subarray(0, -4);

    const decodedText = await readStreamText(
      formatStream(data, '/Filter /FlateDecode'),
    );

    expect(decodedText === text).toBe(true);
  });

  test.each([
    [
      'lacks its final block',
      deflateSync('hello', { finishFlush: constants.Z_SYNC_FLUSH }),
    ],
    [
      'is followed by other bytes',
      Buffer.concat([deflateSync('hello'), Buffer.alloc(20_000, 0xff)]),
    ],
  ])('inflates data that %s', async (description, data) => {
    expect(
      await readStreamText(formatStream(data, '/Filter /FlateDecode')),
    ).toBe('hello');
  });

  test('follows an indirect /Length', async () => {
    const streamText =
      '<< /Length 5 0 R >>\nstream\r\nendstream inside\nendstream';

    expect(await readStreamText(streamText, '16')).toBe('endstream inside');
  });

  test('finds the end of a stream whose /Length is wrong', async () => {
    expect(
      await readStreamText('<< /Length 2 >>\nstream\nhello\nendstream'),
    ).toBe('hello\n');
  });

  test('refuses a stream that inflates past the limit', async () => {
    const data = deflateSync(Buffer.alloc(129 * 1024 * 1024));

    await expect(
      readStreamText(formatStream(data, '/Filter /FlateDecode')),
    ).rejects.toMatchObject({ code: 'PDF_LIMIT_EXCEEDED' });
  });

  test('reports corrupt Flate data as malformed', async () => {
    await expect(
      readStreamText(formatStream('x\x9C\xFF\xFF\xFF', '/Filter /FlateDecode')),
    ).rejects.toMatchObject({ code: 'PDF_MALFORMED' });
  });
});

describe('pages', () => {
  test('inherits boxes, rotation and resources', async () => {
    const page = await readPage(
      '',
      '/MediaBox [0 0 300 200] /CropBox [10 10 90 90] /Rotate 90 /Resources << /A 1 >>',
    );

    expect(page).toMatchObject({
      mediaBox: [0, 0, 300, 200],
      cropBox: [10, 10, 90, 90],
      rotation: 90,
    });
    expect(getNumber(page.resources, 'A')).toBe(1);
  });

  test.each([
    ['/MediaBox [100 50 -100 -50]', { mediaBox: [-100, -50, 100, 50] }],
    [
      '/MediaBox [0 0 100 100] /CropBox [50 50 200 200]',
      { cropBox: [50, 50, 100, 100] },
    ],
    [
      '/MediaBox [0 0 100 100] /CropBox [0 0 0 0]',
      { cropBox: [0, 0, 100, 100] },
    ],
    ['/Rotate -90', { rotation: 270 }],
    ['/UserUnit 2.5', { userUnit: 2.5 }],
    ['/UserUnit 0', { userUnit: 1 }],
  ])('normalizes %s', async (entriesText, expected) => {
    expect(await readPage(entriesText)).toMatchObject(expected);
  });

  test('orders the pages of a nested tree', async () => {
    const pdfFile = await openPdfBytes(
      assemblePdf([
        CATALOG,
        '<< /Kids [3 0 R 6 0 R] /Count 3 >>',
        '<< /Kids [5 0 R 4 0 R] /Count 2 >>',
        '<< >>',
        '<< >>',
        '<< >>',
      ]),
    );

    const pages = await Promise.all([0, 1, 2].map(pdfFile.getPage));

    expect(pages.map(page => page.ref.objectNumber)).toEqual([5, 4, 6]);
  });

  test('refuses a page tree that contains itself', async () => {
    const pdfFile = await openPdfBytes(
      assemblePdf([CATALOG, '<< /Kids [2 0 R] /Count 1 >>']),
    );

    await expect(pdfFile.getPage(0)).rejects.toMatchObject({
      code: 'PDF_LIMIT_EXCEEDED',
    });
  });
});
