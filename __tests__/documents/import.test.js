import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PDFString } from '@cantoo/pdf-lib';
import {
  createTestServices,
  installFakeTimers,
  listFileNames,
  readAfterRestart,
  startLibrary,
  TEST_USER,
} from '../../test-utils/library-fixtures.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';
import {
  assemblePdf,
  formatStream,
  ONE_PAGE_OBJECTS,
} from '../../test-utils/pdf-syntax.js';
import {
  findPdfFaults,
  getInkBounds,
  renderPage,
  rewriteWithQpdf,
} from '../../test-utils/pdf-tools.js';

installFakeTimers();

const CONTENT = '100 692 50 20 re f';
const CONTENT_BOUNDS = [100, 80, 150, 100];

const replaceText = (bytes, pattern, replacement) =>
  Buffer.from(
    Buffer.from(bytes).toString('latin1').replace(pattern, replacement),
    'latin1',
  );

const encryptPdf = (bytes, password, keyArguments = ['256']) =>
  rewriteWithQpdf(bytes, [
    '--allow-weak-crypto',
    '--static-id',
    '--encrypt',
    password,
    'owner',
    ...keyArguments,
    '--',
  ]);

async function expectValidWorkingCopy(bytes, options) {
  const { importPdf, resolvePath } = await startLibrary();

  const record = await importPdf(bytes, options);

  const workingPath = resolvePath(record.workingPath);
  expect(findPdfFaults(workingPath)).toBe('');
  expect(getInkBounds(renderPage(workingPath))).toEqual(CONTENT_BOUNDS);
  expect(readFileSync(resolvePath(record.originalPath)).equals(bytes)).toBe(
    true,
  );
}

test('describes the imported file in its record', async () => {
  const bytes = await buildPdf(['', '', '']);
  const { library, importPdf } = await startLibrary();

  await importPdf(bytes, { fileName: 'Back counter.PDF' });

  expect(library.store.getState().records).toMatchObject([
    {
      title: 'Back counter',
      sheetCount: 3,
      scaleStatus: 'uncalibrated',
      hasOriginalMarkups: false,
      originalHash: createHash('sha256').update(bytes).digest('hex'),
    },
  ]);
});

test.each([
  ['Square', true],
  ['Link', false],
])(
  'counts a /%s annotation as an original markup: %s',
  async (Subtype, expected) => {
    const { importPdf } = await startLibrary();
    const annotations = [{ Subtype, Rect: [0, 0, 9, 9] }];

    const record = await importPdf(await buildPdf(['', { annotations }]));

    expect(record.hasOriginalMarkups).toBe(expected);
  },
);

test('reports progress up to 1', async () => {
  const { importPdf } = await startLibrary();
  const onProgress = jest.fn();

  await importPdf(await buildPdf(), { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

describe('refusals', () => {
  const validBytes = assemblePdf(ONE_PAGE_OBJECTS);
  const [catalog, , page] = ONE_PAGE_OBJECTS;

  test.each([
    ['an empty file', 'NOT_A_PDF', () => Buffer.alloc(0)],
    ['a text file', 'NOT_A_PDF', () => Buffer.from('cut list')],
    ['half a file', 'FILE_TRUNCATED', () => validBytes.subarray(0, 150)],
    [
      'a cut-off update',
      'FILE_TRUNCATED',
      () => Buffer.concat([validBytes, Buffer.from('4 0 obj\n<< /Subt')]),
    ],
    [
      'a file without objects',
      'FILE_DAMAGED',
      () => Buffer.from('%PDF-1.7\nnothing\n%%EOF'),
    ],
    [
      'a missing page',
      'FILE_DAMAGED',
      () => assemblePdf([catalog, '<< /Kids [3 0 R 9 0 R] /Count 2 >>', page]),
    ],
    [
      'a file without pages',
      'NO_PAGES',
      () => assemblePdf([catalog, '<< /Kids [] /Count 0 >>']),
    ],
    [
      'certificate encryption',
      'UNSUPPORTED_ENCRYPTION',
      () =>
        assemblePdf(
          ONE_PAGE_OBJECTS,
          '/Encrypt << /Filter /Adobe.PubSec /V 4 >>',
        ),
    ],
    [
      'a file of unterminated objects',
      'FILE_DAMAGED',
      () => Buffer.from(`%PDF-1.7\n${'1 0 obj ('.repeat(5000)}%%EOF`),
    ],
    [
      'a cancelled password prompt',
      'PASSWORD_REQUIRED',
      () => encryptPdf(validBytes, 'secret'),
    ],
  ])(
    'rejects %s with %s and leaves nothing behind',
    async (_, code, getBytes) => {
      const { importPdf, services } = await startLibrary();

      await expect(
        importPdf(getBytes(), { requestPassword: async () => null }),
      ).rejects.toMatchObject({ code });

      expect(listFileNames(services.fileSystem.documentDirectory)).toEqual([]);
      expect(await services.keyValueStore.getItemsByPrefix('')).toEqual([]);
    },
  );

  test('refuses a file over 1 GiB without copying it', async () => {
    const { library } = await startLibrary();
    const file = {
      name: 'large.pdf',
      size: 2 ** 30 + 1,
      copyToPath: jest.fn(),
    };

    await expect(library.importDocument({ file })).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
    expect(file.copyToPath).not.toHaveBeenCalled();
  });

  test('leaves nothing behind when aborted', async () => {
    const { importPdf, services } = await startLibrary();
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(importPdf(validBytes, options)).rejects.toMatchObject({
      code: 'ABORTED',
    });
    expect(listFileNames(services.fileSystem.documentDirectory)).toEqual([]);
  });
});

describe('encryption', () => {
  test.each([
    ['RC4-40', ['40']],
    ['RC4-128', ['128', '--use-aes=n']],
    ['RC4 in a crypt filter', ['128', '--use-aes=n', '--force-V4']],
    [
      'AES-128 with plain metadata',
      ['128', '--use-aes=y', '--cleartext-metadata'],
    ],
    ['AES-256 of revision 5', ['256', '--force-R5']],
    ['AES-128', ['128', '--use-aes=y']],
    ['AES-256', ['256']],
  ])(
    'decrypts %s with an empty password, without a prompt',
    async (_, keyArguments) => {
      const bytes = await buildPdf([CONTENT], { useObjectStreams: true });

      await expectValidWorkingCopy(encryptPdf(bytes, '', keyArguments));
    },
  );

  test.each([[['40']], [['128', '--use-aes=y']], [['256']]])(
    'accepts the owner password for key %j',
    async keyArguments => {
      const bytes = encryptPdf(
        await buildPdf([CONTENT]),
        'secret',
        keyArguments,
      );

      await expectValidWorkingCopy(bytes, {
        requestPassword: jest.fn().mockResolvedValueOnce('owner'),
      });
    },
  );

  test.each(['n', 'y'])(
    'decrypts a long stream with --use-aes=%s',
    async useAes => {
      const comment = Array.from(
        { length: 30_000 },
        (_, index) => index ** 3,
      ).join('');
      const bytes = await buildPdf([`% ${comment}\n${CONTENT}`]);

      await expectValidWorkingCopy(
        encryptPdf(bytes, '', ['128', `--use-aes=${useAes}`]),
      );
    },
  );

  test('asks again after a wrong password', async () => {
    const requestPassword = jest
      .fn()
      .mockResolvedValueOnce('wrong')
      .mockResolvedValueOnce('sécret');

    await expectValidWorkingCopy(
      encryptPdf(await buildPdf([CONTENT]), 'sécret'),
      { requestPassword },
    );

    expect(requestPassword.mock.calls.map(([{ isRetry }]) => isRetry)).toEqual([
      false,
      true,
    ]);
  });

  test('keeps an encrypted literal string with a parenthesis and a backslash', async () => {
    const annotations = [
      {
        Subtype: 'Square',
        Rect: [0, 0, 50, 50],
        Contents: PDFString.of('a\\) b\\\\c'),
      },
    ];
    const hexEncryptedBytes = encryptPdf(
      await buildPdf([{ annotations }]),
      '',
      ['128', '--use-aes=n'],
    );
    const toOctalEscape = hex =>
      `\\${parseInt(hex, 16).toString(8).padStart(3, '0')}`;
    const bytes = replaceText(
      hexEncryptedBytes,
      /\/Contents <(\w+)>/,
      (_, hex) => `/Contents (${hex.replace(/../g, toOctalEscape)})`,
    );
    const { importPdf, services } = await startLibrary();

    const { id } = await importPdf(bytes);

    expect(bytes.includes('/Contents (')).toBe(true);
    expect((await readAfterRestart(services, id)).markups[0].text).toBe(
      'a) b\\c',
    );
  });
});

describe('repair', () => {
  test.each([
    [
      'bytes before the header',
      false,
      /^/,
      'Content-Type: application/pdf\n\n',
    ],
    ['shifted offsets', false, '1 0 obj', '% inserted comment\n1 0 obj'],
    ['one wrong offset', false, /\d{10}( 00000 n \s+trailer)/, '0000000020$1'],
    ['19-byte table rows', false, / n \n/g, ' n\n'],
    [
      'a wrong startxref before object streams',
      true,
      /startxref\n\d+/,
      'startxref\n7',
    ],
  ])(
    'repairs a file with %s',
    async (_, useObjectStreams, pattern, replacement) => {
      const bytes = await buildPdf([CONTENT], { useObjectStreams });

      await expectValidWorkingCopy(replaceText(bytes, pattern, replacement));
    },
  );

  test('ignores the objects of an embedded PDF', async () => {
    const embeddedStream = formatStream(await buildPdf(['', '', '']));
    const bytes = replaceText(
      assemblePdf([...ONE_PAGE_OBJECTS, embeddedStream]),
      /^/,
      'prefix\n',
    );
    const { importPdf } = await startLibrary();

    expect((await importPdf(bytes)).sheetCount).toBe(1);
  });
});

test("shows a user none of another user's documents", async () => {
  const services = createTestServices();
  await (await startLibrary(services)).importPdf(await buildPdf());

  const { library } = await startLibrary(services, {
    ...TEST_USER,
    id: 'field',
  });

  expect(library.store.getState().records).toEqual([]);
});
