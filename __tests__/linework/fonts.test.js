import {
  readFixtureLinework,
  roundNumbers,
} from '../../test-utils/linework-fixtures.js';
import { createStream } from '../../test-utils/pdf-fixtures.js';

async function readRun(font, string) {
  const { textRuns } = await readFixtureLinework({
    content: `BT /Test 10 Tf 100 100 Td ${string} Tj ET`,
    resources: { Font: { Test: { Type: 'Font', ...font } } },
  });
  return roundNumbers(textRuns[0]);
}

describe('simple fonts', () => {
  const createFont = entries => ({
    Subtype: 'Type1',
    BaseFont: 'Helvetica',
    ...entries,
  });
  const differences = [
    1,
    'fraction',
    'uni2033',
    'f_l',
    'one.numr',
    'threeeighths',
  ];

  test.each([
    ['WinAnsiEncoding', { Encoding: 'WinAnsiEncoding' }, '<272DBD94>', "'-½”"],
    [
      'MacRomanEncoding',
      { Encoding: 'MacRomanEncoding' },
      '<31A1DAD3>',
      '1°⁄”',
    ],
    ['StandardEncoding', {}, '<3127A4>', '1’⁄'],
    ["Symbol's own encoding", { BaseFont: 'Symbol' }, '<A2B2>', '′″'],
    [
      'Differences',
      { Encoding: { Differences: differences } },
      '<0102030405>',
      '⁄″fl1⅜',
    ],
    [
      'ToUnicode before the encoding',
      { ToUnicode: createStream('1 beginbfchar <31> <0037> endbfchar') },
      '(12)',
      '72',
    ],
  ])('decodes by %s', async (_, entries, string, expected) => {
    expect((await readRun(createFont(entries), string)).text).toBe(expected);
  });

  test('marks an unknown glyph instead of joining the digits around it', async () => {
    const font = createFont({ Encoding: { Differences: [50, 'g17'] } });

    expect((await readRun(font, '(123)')).text).toBe('1\ufffd3');
  });

  test('falls back to the encoding if ToUnicode is damaged', async () => {
    const font = createFont({
      ToUnicode: createStream('\xff'.repeat(20), { Filter: 'FlateDecode' }),
    });

    expect((await readRun(font, '(12)')).text).toBe('12');
  });

  test.each([
    ['Widths', { FirstChar: 49, Widths: [300, 400] }, [0, 3, 7]],
    [
      'MissingWidth',
      { FirstChar: 49, Widths: [300], FontDescriptor: { MissingWidth: 900 } },
      [0, 3, 12],
    ],
    ['a substituted standard font', { BaseFont: 'CourierNewPSMT' }, [0, 6, 12]],
    [
      'a Type 3 FontMatrix',
      {
        Subtype: 'Type3',
        FirstChar: 49,
        Widths: [30, 40],
        FontMatrix: [0.01, 0, 0, 0.01, 0, 0],
      },
      [0, 3, 7],
    ],
  ])('measures by %s', async (_, entries, expected) => {
    expect((await readRun(createFont(entries), '(12)')).offsets).toEqual(
      expected,
    );
  });
});

describe('composite fonts', () => {
  const createFont = (entries, cidFontEntries) => ({
    Subtype: 'Type0',
    Encoding: 'Identity-H',
    DescendantFonts: [{ Subtype: 'CIDFontType2', ...cidFontEntries }],
    ...entries,
  });
  const ToUnicode = createStream(`
    2 beginbfchar <0001> <0041> % <0001> <0058>
    <0002><00660069> endbfchar
    2 beginbfrange <0010> <0019> <0030> <0020> <0021> [<0027> <0022>] endbfrange`);

  // One table, cmap, whose format 4 subtable maps the digits to the glyph ids from 19.
  const trueTypeProgram = Buffer.from(
    [
      '00010000 0001 0000 0000 0000',
      '636d6170 00000000 0000001c 0000002c',
      '0000 0001 0003 0001 0000000c',
      '0004 0020 0000 0004 0000 0000 0000',
      '0039 ffff 0000 0030 ffff ffe3 0001 0000 0000',
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  ).toString('latin1');
  const embedProgram = program => ({
    FontDescriptor: { FontFile2: createStream(program) },
  });

  test('decodes each form of ToUnicode entry', async () => {
    const run = await readRun(
      createFont({ ToUnicode }),
      '<00010002001400200021>',
    );

    expect(run.text).toBe(`Afi4'"`);
  });

  test('measures by both forms of W and by DW', async () => {
    const font = createFont(
      { ToUnicode },
      { W: [16, [200, 300], 18, 19, 400], DW: 700 },
    );

    expect((await readRun(font, '<0010001100130014>')).offsets).toEqual([
      0, 2, 5, 9, 16,
    ]);
  });

  test('splits codes and finds widths by an embedded encoding', async () => {
    const Encoding = createStream(`
      2 begincodespacerange <00> <7F> <8000> <FFFF> endcodespacerange
      1 begincidrange <10> <19> 100 endcidrange 1 begincidchar <8001> 7 endcidchar`);
    const font = createFont(
      { ToUnicode, Encoding },
      { W: [7, [900], 101, [200, 300]] },
    );

    expect((await readRun(font, '<11800112>')).offsets).toEqual([0, 2, 11, 14]);
  });

  test('decodes a predefined Unicode encoding', async () => {
    expect(
      (await readRun(createFont({ Encoding: 'UniGB-UCS2-H' }), '<00360030>'))
        .text,
    ).toBe('60');
  });

  test('decodes by the embedded TrueType program if there is no ToUnicode', async () => {
    const font = createFont({}, embedProgram(trueTypeProgram));

    expect((await readRun(font, '<00150017>')).text).toBe('24');
  });

  test('follows CIDToGIDMap into the embedded program', async () => {
    const CIDToGIDMap = createStream('\x00\x00\x00\x1c');
    const font = createFont(
      {},
      { ...embedProgram(trueTypeProgram), CIDToGIDMap },
    );

    expect((await readRun(font, '<0001>')).text).toBe('9');
  });

  test('does not guess text if the embedded program is truncated', async () => {
    const font = createFont({}, embedProgram(trueTypeProgram.slice(0, 50)));

    expect((await readRun(font, '<0031>')).text).toBe('\ufffd');
  });
});
