// Helvetica's digits are 0.556 em wide.
import { PDFHexString } from '@cantoo/pdf-lib';
import {
  readFixtureLinework,
  readFixtureTexts,
  roundNumbers,
} from '../../test-utils/linework-fixtures.js';
import { buildTextContent } from '../../test-utils/pdf-fixtures.js';

const buildTextObject = operators => `BT /F1 10 Tf 100 200 Td ${operators} ET`;

const readRuns = async page =>
  roundNumbers((await readFixtureLinework(page)).textRuns);

describe('geometry', () => {
  test('describes a run', async () => {
    expect(await readRuns(buildTextObject('(24) Tj'))).toEqual([
      {
        text: '24',
        origin: [100, 200],
        direction: [1, 0],
        fontSize: 10,
        width: 11.12,
        bounds: [100, 198, 111.12, 208],
        offsets: [0, 5.56, 11.12],
        isShx: false,
      },
    ]);
  });

  test('describes rotated, scaled text in user space', async () => {
    const content = `2 0 0 2 0 0 cm ${buildTextContent('24', [50, 50], { angleDegrees: 90 })}`;

    expect(await readRuns(content)).toMatchObject([
      {
        origin: [100, 100],
        direction: [0, 1],
        fontSize: 20,
        bounds: [84, 100, 104, 122.24],
      },
    ]);
  });

  test.each([
    ['50 Tz (24) Tj', { width: 5.56, fontSize: 10 }],
    ['1 Tc (24) Tj', { width: 12.12 }],
    ['2 Tw (2 4) Tj', { width: 15.9 }],
    ['3 Ts (24) Tj', { origin: [100, 203] }],
    ['[1000 (24)] TJ', { origin: [90, 200] }],
    ['( 24 ) Tj', { text: '24', origin: [102.78, 200], width: 11.12 }],
    ['0 -12 TD T* (24) Tj', { origin: [100, 176] }],
    ["12 TL (24) '", { origin: [100, 188] }],
    ['12 TL 0 1 (24) "', { origin: [100, 188], width: 12.12 }],
  ])('positions "%s"', async (operators, expected) => {
    expect(await readRuns(buildTextObject(operators))).toMatchObject([
      expected,
    ]);
  });
});

describe('joining', () => {
  test.each([
    ['single glyphs', '(1) Tj ET BT 105.56 200 Td (2) Tj', ['12']],
    ['kerned glyphs', '[(1) 40 (2) -40 (3)] TJ', ['123']],
    ['a gap as wide as a space', '[(1) -280 (1/2)] TJ', ['1 1/2']],
    ['distant labels in one operator', '[(4") -3000 (5")] TJ', ['4"', '5"']],
    ['labels set apart by character spacing', '40 Tc (45) Tj', ['4', '5']],
    ['labels set apart by spaces', '(4"      5") Tj', ['4"', '5"']],
    ['a step back', '[(12) 1112 (34)] TJ', ['12', '34']],
    ['a change of size', '(22) Tj /F1 7 Tf (11) Tj', ['22', '11']],
    [
      'a stacked fraction',
      '(22) Tj 4 Ts (11) Tj -4 Ts [1112 (16)] TJ',
      ['22', '11', '16'],
    ],
    [
      'a change of direction',
      '(1) Tj 0 1 -1 0 105.56 200 Tm (2) Tj',
      ['1', '2'],
    ],
    ['text of zero size', '0 0 0 0 9 9 Tm (12) Tj', []],
  ])('reads %s', async (_, operators, expected) => {
    expect(await readFixtureTexts(buildTextObject(operators))).toEqual(
      expected,
    );
  });
});

describe('strings', () => {
  test.each([
    ['(a\\(b\\)\\\\)', 'a(b)\\'],
    ['(a(b)c)', 'a(b)c'],
    ['(34\\275\\42)', '34½"'],
    ['(1\\\r\n2)', '12'],
    ['<31 32\n3>', '120'],
  ])('decodes %j', async (string, expected) => {
    expect(await readFixtureTexts(buildTextObject(`${string} Tj`))).toEqual([
      expected,
    ]);
  });
});

describe('AutoCAD SHX comments', () => {
  const createComment = (rect, author = 'AutoCAD SHX Text') => ({
    Subtype: 'Square',
    Rect: rect,
    T: PDFHexString.fromText(author),
    Contents: PDFHexString.fromText('1:50'),
  });

  test('reads a comment as a run that fills its rectangle', async () => {
    expect(
      await readRuns({ annotations: [createComment([100, 200, 140, 210])] }),
    ).toEqual([
      {
        text: '1:50',
        origin: [100, 200],
        direction: [1, 0],
        fontSize: 10,
        width: 40,
        bounds: [100, 200, 140, 210],
        offsets: [0, 10, 20, 30, 40],
        isShx: true,
      },
    ]);
  });

  test.each([
    [0, [0, 1]],
    [270, [0, -1]],
  ])(
    'infers the direction of a tall comment at /Rotate %d',
    async (rotation, direction) => {
      const page = {
        rotation,
        annotations: [createComment([100, 200, 110, 240])],
      };

      expect(await readRuns(page)).toMatchObject([{ direction, fontSize: 10 }]);
    },
  );

  test("ignores a reviewer's comment", async () => {
    const page = {
      annotations: [createComment([100, 200, 140, 210], 'Field Lead')],
    };

    expect(await readRuns(page)).toEqual([]);
  });
});
