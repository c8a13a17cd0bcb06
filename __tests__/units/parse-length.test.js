import { parseLength } from '../../src/units/parse-length.js';

test.each([
  [`10'-0"`, 120],
  [`62' - 1 3/4"`, 745.75],
  [`0' - 5 1/2"`, 5.5],
  [`6'`, 72],
  [`6'-`, 72],
  [`10'6`, 126],
  [`10' 6 1/2`, 126.5],
  [`10' 5/8"`, 120.625],
  [`10’ 6”`, 126],
  [`10' 6''`, 126],
  ['10 ft 6 in', 126],
  ['10 Feet', 120],
  ['2.5ft', 30],
  [`1,250'`, 15000],
  ['86-1/2"', 86.5],
  ['34½', 34.5],
  ['¾"', 0.75],
  ['2 7⁄8"', 2.875],
  ['  103   5 / 8 ', 103.625],
  ['15/16', 0.9375],
  ['.5', 0.5],
  ['34.', 34],
  ['34,5', 34.5],
  ['0', 0],
])('parses %s as %d inches', (text, expectedInches) => {
  expect(parseLength(text, { defaultUnit: 'ft-in' })).toBeCloseTo(
    expectedInches * 25.4,
    6,
  );
});

test.each([
  ['1498', 1498],
  ['1,498', 1498],
  ['1 498', 1498],
  ['1498,5', 1498.5],
  ['150 mm.', 150],
  ['50.00 cm', 500],
  ['7.49m', 7490],
  ['7,49 metres', 7490],
  ['1.250 m', 1250],
  ['12"', 304.8],
  ['1 1/2', 38.1],
])('parses %s as %d mm when the default unit is mm', (text, expectedMm) => {
  expect(parseLength(text, { defaultUnit: 'mm' })).toBeCloseTo(expectedMm, 6);
});

test.each([
  [' ', 'LENGTH_EMPTY'],
  ['-4"', 'LENGTH_NEGATIVE'],
  ['1035/8', 'LENGTH_AMBIGUOUS_FRACTION'],
  ['3 1/0', 'LENGTH_AMBIGUOUS_FRACTION'],
  ['1,250 m', 'LENGTH_AMBIGUOUS_SEPARATOR'],
  ['1.250 mm', 'LENGTH_AMBIGUOUS_SEPARATOR'],
  ['1.2.3', 'LENGTH_AMBIGUOUS_SEPARATOR'],
  ['10 6', 'LENGTH_AMBIGUOUS_UNITS'],
  ['10-6 1/2', 'LENGTH_AMBIGUOUS_UNITS'],
  [`8'-75"`, 'LENGTH_INCHES_OVERFLOW'],
  [`8' 103 5/8`, 'LENGTH_INCHES_OVERFLOW'],
  ['99999999', 'LENGTH_TOO_LARGE'],
  ['1e3', 'LENGTH_UNREADABLE'],
  ['24 x 36', 'LENGTH_UNREADABLE'],
  [`6" 2'`, 'LENGTH_UNREADABLE'],
])('rejects "%s" with %s', (text, code) => {
  expect(() => parseLength(text, { defaultUnit: 'in' })).toThrow(
    expect.objectContaining({ code }),
  );
});
