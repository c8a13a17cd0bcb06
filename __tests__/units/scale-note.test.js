import {
  findScaleNotes,
  formatRatio,
  isNotToScaleNote,
} from '../../src/units/scale-note.js';

test.each([
  [`SCALE: 3/4"=1'`, 16],
  [`1 1/2" = 1'-0"`, 8],
  [`1-1/2" = 1'-0"`, 8],
  [`1½" = 1'-0"`, 8],
  [`1/4'' =  1' - 0''`, 48],
  [`1/4 = 1'-0`, 48],
  [`LEVEL 1 1/4" = 1'-0"`, 48],
  [`SECTION 1 1/2" = 1'-0"`, 8],
  [`Scale 1 1/2" (38) = 1'-0" (305)`, 8],
  ['1” = 4’', 48],
  [`1" = 20'`, 240],
  [`6" = 1'-0"`, 2],
  [`12" = 1'-0"`, 1],
  [`1'-0" = 1'-0"`, 1],
  ['1/2" = 1"', 2],
  ['1 cm = 1 m', 100],
  ['SCALE: FULL SIZE', 1],
  ['SCALE: HALF SIZE', 2],
  ['1:50', 50],
  ['1 : 12', 12],
  ['SCALE 1:2.5', 2.5],
  ['SCALE 1:1,250', 1250],
  ['SCALE 2:1', 0.5],
  ['SCALE 1 / 15', 15],
  ['escala 1:25', 25],
  ['RAMP SECTION, SCALE 1:20', 20],
  ['GROUND FLOOR PLAN 1:100', 100],
  [`1/8" = 1'-0" (PRINTED ON 11X17)`, 96],
])('parses %s as ratio %d', (text, expectedRatio) => {
  expect(findScaleNotes(text).map(note => note.ratio)).toEqual([expectedRatio]);
});

test.each([
  'NTS',
  'N.T.S.',
  'AS NOTED',
  'RAMP SLOPE 1:20 MAX',
  `SLOPE 1/4" = 1'-0"`,
  '4:12',
  `1/4" / 1'-0"`,
  '1:44 P.M.',
  '1:50 PM',
  '11:50',
  '3/4/2026 1:25',
  '1:20:33',
  '1/12/2026',
  'SHEET 1/3',
  '1" = 25.4 mm',
  '0" = 1"',
  'PROVIDE TEMPLATE AT FULL SIZE',
])('finds no scale in %s', text => {
  expect(findScaleNotes(text)).toEqual([]);
});

test('accepts an unusual ratio next to a separate label', () => {
  expect(findScaleNotes('1 / 15', { hasLabel: true })[0].ratio).toBe(15);
});

test.each(['1:200 AT A1 SHEET | 1:400 AT A3 SHEET', 'A1 1:200, A3 1:400'])(
  'pairs each ratio with its paper size in %s',
  text => {
    expect(findScaleNotes(text)).toMatchObject([
      { ratio: 200, paperSize: 'A1' },
      { ratio: 400, paperSize: 'A3' },
    ]);
  },
);

test.each([
  ['SCALE: NTS', true],
  ['N.T.S.', true],
  ['Not to scale', true],
  ['DO NOT SCALE DRAWINGS', false],
  ['JOINTS', false],
])('isNotToScaleNote(%s) is %s', (text, expected) => {
  expect(isNotToScaleNote(text)).toBe(expected);
});

test.each([
  [48, 'in', `1/4" = 1'-0"`],
  [8, 'in', `1 1/2" = 1'-0"`],
  [240, 'in', `1" = 20'`],
  [34.8742, 'in', '1:34.87'],
  [12.984, 'in', '1:12.984'],
  [50, 'mm', '1:50'],
  [0.5, 'mm', '2:1'],
])('formats ratio %d in %s as %s', (ratio, unit, expected) => {
  expect(formatRatio(ratio, unit)).toBe(expected);
});

test.each([
  [`2 3/4" = 1'-0"`, 16],
  [`1 1/4" = 1'-0"`, 48],
  [`A1 1/2" = 1'-0"`, 24],
  [`A-1 1/2" = 1'-0"`, 24],
  [`A5.1 1/2" = 1'-0"`, 24],
  [`3 1 1/2" = 1'-0"`, 8],
  [`SECTION-1 1 1/2" = 1'-0"`, 8],
  [`SCALE-1 1/2" = 1'-0"`, 8],
  [`SCALE: 2 1/2" = 1'-0"`, 4.8],
  [`1" = 2 1/2"`, 2.5],
  ['SCALE 1:1 000', 1000],
  ['SCALE 1:2.500', 2500],
  ['SCALE 1:7.992', 7.992],
  [`SCALE: 1/4" = 1"-0"`, 48],
  [`SCALE: 1/4' = 1'-0"`, 48],
])(
  'reads the note %s as its drafter meant it, at ratio %d',
  (text, expectedRatio) => {
    expect(findScaleNotes(text).map(({ ratio }) => ratio)).toEqual([
      expectedRatio,
    ]);
  },
);
