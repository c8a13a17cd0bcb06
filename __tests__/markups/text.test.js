import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { getFontBytes, measureText } from '../../src/markups/fonts/font.js';
import {
  createTestDimension,
  createTestMarkup,
  listTexts,
  openMarkupPdf,
} from '../../test-utils/markup-fixtures.js';
import { buildPdf, writeTemporaryFile } from '../../test-utils/pdf-fixtures.js';

const SAMPLE_TEXTS = [
  '34 ½″',
  'a) b (c \\',
  '± 1/16 − ⅛ × 2 m² 90°',
  'Łódź Żółć',
  'Nguyễn Thị Hương',
  'Київ Москва',
];

const createText = (text, fields) =>
  createTestMarkup('text', [[50, 700]], { text, ...fields });

test("has Helvetica's advance widths", () => {
  // From Adobe's Helvetica.afm and Helvetica-Bold.afm.
  expect(measureText('Wi1', { fontSize: 1000 })).toBe(944 + 222 + 556);
  expect(measureText('Wi1', { fontSize: 1000, weight: 'bold' })).toBe(
    944 + 278 + 556,
  );
});

test.each(['regular', 'bold'])(
  'supplies the %s weight as a TrueType file',
  weight => {
    expect([...getFontBytes(weight).subarray(0, 4)]).toEqual([0, 1, 0, 0]);
  },
);

test.each([
  ...SAMPLE_TEXTS.map(text => [text, text]),
  ['Nguye\u0302\u0303n', 'Nguyễn'],
  ['⌀35', 'Ø35'],
  ['3⅕"', '3 1/5"'],
  ['soft\u00adhyphen', 'softhyphen'],
  ['木 ok', '□ ok'],
])('draws %s as %s', (text, expected) => {
  expect(listTexts(createText(text))).toEqual([expected]);
});

test.each([
  ['at spaces', '0000 0000 0000', ['0000 0000', '0000']],
  ['a word that is wider than the box', '000000000000', ['000000000', '000']],
  ['a mixed number as a whole', '0000 10 5/8"', ['0000', '10 5/8"']],
  ['with empty lines kept', '0\n\n0', ['0', '', '0']],
])('wraps %s', (description, text, expectedLines) => {
  // The line has room for nine digits.
  const markup = createText(text, {
    style: { fontSize: 10 },
    geometry: { boxWidth: 60 },
  });

  expect(listTexts(markup)).toEqual(expectedLines);
});

test('lets poppler extract the drawn text', async () => {
  const pdf = await openMarkupPdf(await buildPdf());

  const { bytes } = await pdf.save({
    markups: [createText(SAMPLE_TEXTS.join('\n'))],
  });

  const extractedText = execFileSync(
    'pdftotext',
    ['-raw', writeTemporaryFile(bytes), '-'],
    { encoding: 'utf8' },
  );
  expect(extractedText.trim().split('\n')).toEqual(SAMPLE_TEXTS);
});

test('stores any text in a note, a name and a tag', async () => {
  const pdf = await openMarkupPdf(await buildPdf());
  const anyText = fc
    .oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }),
      fc.string({ unit: 'grapheme' }),
    )
    .filter(text => !text.includes('\r'));

  const property = fc.asyncProperty(anyText, async text => {
    const dimension = createTestDimension({
      legs: [
        { trim: 0, tags: [text] },
        { trim: 0, tags: [] },
      ],
    });
    const { markups } = await pdf.save({
      markups: [createText(text, { authorName: text }), dimension],
    });
    expect([
      markups[0].text,
      markups[0].authorName,
      markups[1].legs[0].tags[0],
    ]).toEqual([text, text, text]);
  });

  await fc.assert(property, {
    seed: 1,
    numRuns: 100,
    examples: [['\ufeffa'], ['\ufffea'], ['ï»¿a'], ['þÿa']],
  });
});

test('saves text that ends in half of a surrogate pair', async () => {
  const pdf = await openMarkupPdf(await buildPdf());

  const { markups } = await pdf.save({ markups: [createText('ok \ud83d!')] });

  expect(markups[0].text).toBe('ok \ufffd!');
});
