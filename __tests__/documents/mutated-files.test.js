import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { ignoreContentError } from '../../src/pdf/pdf-errors.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import { QUARTER_INCH_SCALE } from '../../test-utils/constants.js';
import {
  createDimensionDraft,
  createTestServices,
  installFakeTimers,
  openTestDocument,
  readAfterRestart,
  startLibrary,
} from '../../test-utils/library-fixtures.js';
import {
  buildPdf,
  buildTextContent,
  createForm,
} from '../../test-utils/pdf-fixtures.js';
import { rewriteWithQpdf } from '../../test-utils/pdf-tools.js';

installFakeTimers();

const SEED = 11;
const RUN_COUNT = 150;
const REFUSAL_CODES = [
  'NOT_A_PDF',
  'FILE_TRUNCATED',
  'FILE_DAMAGED',
  'NO_PAGES',
  'PDF_LIMIT_EXCEEDED',
];
const FRAGMENTS = [
  ...'0179 -.()<>[]/%R\0',
  '<<',
  '>>',
  ' 1 0 R ',
  '99999999999',
  'null',
  'endstream',
  ' obj',
];

const FORM = createForm('0 0 m 50 50 l S', { Matrix: [1, 0, 0, 1, 5, 5] });
const PAGES = [
  {
    content: `10 10 100 50 re S /Form Do ${buildTextContent('1:50', [20, 80])}`,
    cropBox: [5, 5, 600, 700],
    rotation: 90,
    resources: { XObject: { Form: FORM } },
    annotations: [
      { Subtype: 'Stamp', Rect: [20, 20, 60, 40], AP: { N: FORM } },
      {
        Subtype: 'Polygon',
        Rect: [0, 0, 90, 90],
        Vertices: [5, 5, 80, 5, 80, 80],
      },
    ],
  },
  '0 0 m 9 9 l S',
];

async function buildWorkingCopy() {
  jest.setSystemTime(0);
  let idCount = 0;
  const services = createTestServices();
  const crypto = { ...services.crypto, createUuid: () => `id-${idCount++}` };
  const { library, id, session, document, resolvePath } =
    await openTestDocument(PAGES, { ...services, crypto });
  document.setSheetScales({ 0: createSheetScale(QUARTER_INCH_SCALE) });
  document.addMarkup(createDimensionDraft());
  await session.closeSession();
  return readFileSync(resolvePath(library.getRecord(id).workingPath));
}

async function buildObjectStreamFile() {
  const args = [
    '--static-id',
    '--object-streams=generate',
    '--compress-streams=n',
  ];
  return rewriteWithQpdf(await buildPdf(PAGES), args);
}

/** An overwrite keeps the file's offsets valid, so the damage gets past the repair at import. */
function applyMutation(bytes, { position, fragment, isInsertion }) {
  const offset = position % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, offset),
    Buffer.from(fragment),
    bytes.subarray(isInsertion ? offset : offset + fragment.length),
  ]);
}

async function expectWorkingSheet({ library, services }, id) {
  const session = await library.openDocument(id);
  await session.loadAllPages();
  await session.getSheetFile(0);
  await session.loadLinework(0).catch(ignoreContentError);
  const markupId = session.document.addMarkup(createDimensionDraft()).id;
  await session.saveNow();
  await session.closeSession();
  await library.exportDocument(id, { mode: 'flattened' });
  const { markups } = await readAfterRestart(services, id);
  expect(markups.map(markup => markup.id)).toContain(markupId);
}

test.each([
  ['a plain file', () => buildPdf(PAGES)],
  ['a file with object streams', buildObjectStreamFile],
  ['a working copy', buildWorkingCopy],
])(
  'each mutation of %s gives a working sheet or a clear refusal',
  async (_, buildFile) => {
    const bytes = await buildFile();
    const mutationArbitrary = fc.record({
      position: fc.noBias(fc.nat()),
      fragment: fc.constantFrom(...FRAGMENTS),
      isInsertion: fc.constantFrom(false, false, false, true),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 5 }),
        async mutations => {
          const app = await startLibrary();
          const record = await app
            .importPdf(mutations.reduce(applyMutation, bytes))
            .catch(error => {
              if (!REFUSAL_CODES.includes(error.code)) throw error;
            });
          if (record) await expectWorkingSheet(app, record.id);
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
);
