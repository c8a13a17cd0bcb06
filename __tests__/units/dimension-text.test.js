import { findDimensionTexts } from '../../src/units/dimension-text.js';

test.each([
  [`10'-0"`, 3048],
  [`62' - 1 3/4"`, 18942.05],
  [`0' - 5 1/2"`, 139.7],
  [`6'`, 1828.8],
  ['60 1/2"', 1536.7],
  ['86-1/2"', 2197.1],
  ['34½"', 876.3],
  ['2 7⁄8"', 73.025],
  ['34.0000"', 863.6],
  ['18 3/4', 476.25],
  [`+/- 12'-9 3/4"`, 3905.25],
  [`2380 [7'-10"]`, 2380],
  ['24 [610]', 609.6],
  ['14 1⁄4" (362)', 361.95],
  ['150 mm.', 150],
  ['1 200 mm', 1200],
  ['50.00 cm', 500],
  ['7.49m', 7490],
])('reads %s as %d mm', (text, expectedMm) => {
  expect(findDimensionTexts(text)).toMatchObject([
    { lengthMm: expect.closeTo(expectedMm, 6) },
  ]);
});

test.each([
  [`3' - 1" HOLD`, ['HOLD']],
  ['96" CLR', ['CLR']],
  [`8'-0" A.F.F.`, ['AFF']],
  ['600 MIN', ['MIN']],
  ['24" (V.I.F.) TYP.', ['VIF', 'TYP']],
  [`± 12'-9"`, ['+/-']],
])('reads the tags of %s', (text, tags) => {
  expect(findDimensionTexts(text)).toMatchObject([
    { tags, hasDescription: false },
  ]);
});

test.each(['1498', '1,498', '1 498'])('leaves the unit of %s open', text => {
  expect(findDimensionTexts(text)).toMatchObject([{ bareNumber: 1498 }]);
});

test('splits neighbouring dimensions that arrive as one run', () => {
  expect(findDimensionTexts('4" 5 3/8" 4 1/2"')).toMatchObject([
    { startIndex: 0, endIndex: 2 },
    { startIndex: 3, endIndex: 9 },
    { startIndex: 10, endIndex: 16 },
  ]);
});

test.each([
  `1/4" = 1'-0"`,
  '4:12',
  '1/12/2026',
  'A-701',
  'ROOM 104',
  '24" X 36"',
  '07240',
  '45%',
  '584.00FT2',
  '2211/16"',
  'PROVIDE 3/4" BLOCKING AT ALL WALL CABINETS',
])('finds no dimension in %s', text => {
  expect(findDimensionTexts(text)).toEqual([]);
});
