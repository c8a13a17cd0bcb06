import fc from 'fast-check';
import { findSnap } from '../../src/linework/find-snap.js';
import { ignoreContentError } from '../../src/pdf/pdf-errors.js';
import { readFixtureLinework } from '../../test-utils/linework-fixtures.js';
import {
  createForm,
  createIndirectObject,
  createNestedForms,
  createStream,
} from '../../test-utils/pdf-fixtures.js';

function createCyclicLayer() {
  const terms = ['Not'];
  terms.push(createIndirectObject(terms));
  return { Properties: { Layer: { Type: 'OCMD', VE: terms[1] } } };
}

test.each([
  ['formDepth', '/Form Do', { XObject: { Form: createForm('/Form Do') } }],
  [
    'formCallCount',
    '/Form Do',
    createNestedForms({ depth: 10, callCount: 50 }),
  ],
  [
    'contentByteCount',
    '/Form Do',
    createNestedForms({
      depth: 3,
      callCount: 100,
      content: ' '.repeat(30_000),
    }),
  ],
  ['graphicsStateDepth', 'q '.repeat(10_001), {}],
  ['operandCount', '1 '.repeat(20_000), {}],
  ['clipPathCount', '0 0 m 500 0 l 0 500 l W n '.repeat(65), {}],
  ['layerTermCount', '/OC /Layer BDC', createCyclicLayer()],
  ['characterCount', `BT /F1 1 Tf (${'a'.repeat(1_000_001)}) Tj`, {}],
  ['segmentCount', '0 0 m 0 9000 9000 9000 0 0 c S '.repeat(12_000), {}],
])(
  'refuses a page beyond the limit on %s',
  async (name, content, resources) => {
    await expect(
      readFixtureLinework({ content, resources }),
    ).rejects.toMatchObject({
      code: 'PDF_LIMIT_EXCEEDED',
      message: expect.stringContaining(name),
    });
  },
);

test('paints each call of a repeated form once, despite the dry run', async () => {
  const { segmentCount } = await readFixtureLinework({
    content: '/Form Do',
    resources: createNestedForms({
      depth: 3,
      callCount: 50,
      content: '0 0 m 9 9 l S',
    }),
  });

  expect(segmentCount).toBe(2500);
});

test('refuses a coordinate that overflows', async () => {
  await expect(
    readFixtureLinework(`0 0 m ${'9'.repeat(400)} 0 l S`),
  ).rejects.toMatchObject({
    code: 'PDF_MALFORMED',
  });
});

describe('cancellation', () => {
  afterEach(() => jest.restoreAllMocks());

  test('stops at the end of a slice once the signal is aborted', async () => {
    // Every reading of the clock ends a slice, and the signal turns aborted at its 20th check.
    let timeMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1000));
    let checkCount = 0;
    const signal = {
      get aborted() {
        return ++checkCount >= 20;
      },
    };

    await expect(
      readFixtureLinework('0 0 m 9 9 l S '.repeat(5000), { signal }),
    ).rejects.toMatchObject({
      code: 'ABORTED',
    });
  });
});

test('reads mutated streams into finite linework or a content error', async () => {
  const streams = [
    `q 2 0 0 2 5 5 cm /State gs 10 10 m 200 10 l 100 200 l h W* n /Form Do Q
     /OC /Layer BDC /Palette cs 0 sc 40 40 60 60 re 50 50 m 90 50 l 70 90 l b* EMC
     BI /W 2 /H 1 /BPC 8 /CS /G ID ab EI 0 0 m 30 0 l 0 30 l 30 0 m 0 30 l 30 30 l f
     BT /F1 9 Tf 1 0 0 1 20 20 Tm [(1\\275) -300 (A)] TJ /Cid 9 Tf 9 TL <00100020> ' ET`,
    '0.5 w 0 0 m 20 90 90 90 99 0 c 5 5 80 80 re S 1 g 30 30 m 70 35 l 50 99 l f',
    '1 begincodespacerange <0000> <FFFF> endcodespacerange 2 beginbfrange <0010> <0019> <0030> <0020> <0020> [<0027>] endbfrange',
  ];
  const mutation = fc.record({
    streamIndex: fc.nat(streams.length - 1),
    offset: fc.nat(1000),
    deleteCount: fc.nat(6),
    insertedText: fc.oneof(
      fc.nat(255).map(code => String.fromCharCode(code)),
      fc.constantFrom(
        '',
        ' 0 ',
        '-',
        '(',
        '<',
        '[',
        ' W ',
        ' f ',
        ' Q ',
        ' ID ',
        ' /Form Do ',
        '9'.repeat(12),
        '9'.repeat(320),
      ),
    ),
  });

  const property = fc.asyncProperty(
    fc.array(mutation, { minLength: 1 }),
    async mutations => {
      const texts = [...streams];
      for (const {
        streamIndex,
        offset,
        deleteCount,
        insertedText,
      } of mutations) {
        const text = texts[streamIndex];
        const start = offset % text.length;
        texts[streamIndex] =
          text.slice(0, start) + insertedText + text.slice(start + deleteCount);
      }
      const [content, formContent, cmap] = texts;
      const resources = {
        XObject: { Form: createForm(formContent) },
        ExtGState: { State: { LW: 2 } },
        Properties: { Layer: { Type: 'OCG' } },
        ColorSpace: {
          Palette: ['Indexed', 'DeviceGray', 1, createStream('\xff\x00')],
        },
        Font: {
          Cid: {
            Subtype: 'Type0',
            Encoding: createStream(cmap),
            ToUnicode: createStream(cmap),
          },
        },
      };
      const linework = await readFixtureLinework({ content, resources }).catch(
        ignoreContentError,
      );
      if (!linework) return;

      const snap = findSnap({
        linework,
        point: [50, 50],
        tolerance: 40,
        anchor: [10, 10],
      });
      const numbers = [
        ...linework.coordinates,
        ...linework.textRuns.flatMap(run => run.bounds),
        ...snap.point,
      ];
      expect(numbers.filter(number => !Number.isFinite(number))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
