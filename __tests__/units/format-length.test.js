import fc from 'fast-check';
import {
  formatArea,
  formatDeviation,
  formatExactLength,
  formatLength,
} from '../../src/units/format-length.js';
import { parseLength } from '../../src/units/parse-length.js';

const FEET = { unit: 'ft-in', precision: 16 };
const INCHES = { unit: 'in', precision: 16 };
const METRIC = { unit: 'mm', precision: 16 };

test.each([
  [35.99, FEET, `3'-0"`],
  [125.625, FEET, `10'-5 5/8"`],
  [24.5, FEET, `2'-0 1/2"`],
  [5.5, FEET, '5 1/2"'],
  [0.375, FEET, '3/8"'],
  [-0.001, FEET, '0"'],
  [34.5, INCHES, '34 1/2"'],
  [1.04, { unit: 'in', precision: 8 }, '1"'],
  [1.04, { unit: 'in', precision: 32 }, '1 1/32"'],
  [24.5, METRIC, '622 mm'],
])('formats %d inches in %j as %s', (inches, units, expected) => {
  expect(formatLength(inches * 25.4, units)).toBe(expected);
});

test.each([
  [3190.08125, FEET, `10'-5 19/32"`],
  [871.22, INCHES, '34.3"'],
  [312.42, FEET, `1'-0.3"`],
  [1498.5, METRIC, '1498.5 mm'],
])('formats %d mm in %j without rounding', (lengthMm, units, expected) => {
  expect(formatExactLength(lengthMm, units)).toBe(expected);
});

test.each([
  [-9.525, FEET, '-3/8"'],
  [1.5, METRIC, '+1.5 mm'],
  [-0.01, FEET, '0"'],
])('formats a deviation of %d mm in %j as %s', (deltaMm, units, expected) => {
  expect(formatDeviation(deltaMm, units)).toBe(expected);
});

test.each([
  [929_030.4, FEET, '10.00 sq ft'],
  [5_240_000, METRIC, '5.24 m²'],
  [1200, METRIC, '0.0012 m²'],
])('formats an area of %d mm2 in %j as %s', (areaMm2, units, expected) => {
  expect(formatArea(areaMm2, units)).toBe(expected);
});

describe('properties', () => {
  const lengthArbitrary = fc
    .integer({ min: 0, max: 100_000_000 })
    .map(micrometres => micrometres / 1000);
  const unitsArbitrary = fc.record({
    unit: fc.constantFrom('ft-in', 'in', 'mm'),
    precision: fc.constantFrom(8, 16, 32),
  });
  const assertProperty = (...args) =>
    fc.assert(fc.property(...args), { seed: 48, numRuns: 2000 });

  test('parsing a formatted length is within half a step of the input', () => {
    assertProperty(lengthArbitrary, unitsArbitrary, (lengthMm, units) => {
      const stepMm = units.unit === 'mm' ? 1 : 25.4 / units.precision;
      const text = formatLength(lengthMm, units);
      const parsedMm = parseLength(text, { defaultUnit: units.unit });
      return Math.abs(parsedMm - lengthMm) <= stepMm / 2 + 1e-5;
    });
  });

  test('the inches after a foot mark are below 12', () => {
    assertProperty(
      lengthArbitrary,
      lengthMm => !/'-(1[2-9]|[2-9]\d)/.test(formatLength(lengthMm, FEET)),
    );
  });

  test('a fraction is proper and reduced', () => {
    assertProperty(lengthArbitrary, unitsArbitrary, (lengthMm, units) => {
      const match = /(\d+)\/(\d+)/.exec(formatLength(lengthMm, units));
      return !match || (match[1] % 2 === 1 && match[1] - match[2] < 0);
    });
  });

  test('no length formats as negative zero', () => {
    assertProperty(
      fc.double({ min: -0.3, max: 0, noNaN: true }),
      unitsArbitrary,
      (lengthMm, units) => !formatLength(lengthMm, units).startsWith('-'),
    );
  });

  test('an exact length in 64ths survives a round trip at any precision', () => {
    assertProperty(fc.nat(200_000), stepCount => {
      const lengthMm = (stepCount / 64) * 25.4;
      const text = formatExactLength(lengthMm, { unit: 'ft-in', precision: 8 });
      return (
        Math.abs(parseLength(text, { defaultUnit: 'in' }) - lengthMm) < 1e-6
      );
    });
  });

  test('any text parses to a finite length or throws a coded error', () => {
    const characterArbitrary = fc.constantFrom(...`0123456789 '"-/.,½mcftin`);
    assertProperty(fc.string({ unit: characterArbitrary }), text => {
      try {
        return Number.isFinite(parseLength(text, { defaultUnit: 'in' }));
      } catch (error) {
        return error.code.startsWith('LENGTH_');
      }
    });
  });
});
