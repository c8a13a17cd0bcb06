import {
  getDigitKeys,
  getFractionKeys,
} from '../../../src/editor/panels/keypad/keypad-keys.js';
import {
  completeEntry,
  formatAlternateUnit,
  parseEntry,
} from '../../../src/editor/panels/keypad/length-entry.js';

const IMPERIAL_KEYS = [
  ...getDigitKeys({ isMetric: false }),
  ...getFractionKeys(32),
];
const METRIC_KEYS = getDigitKeys({ isMetric: true });

/** Returns the entry after pressing the keys that the space-separated `labels` name. */
function pressKeys(labels, { isMetric = false } = {}) {
  const keys = isMetric ? METRIC_KEYS : IMPERIAL_KEYS;
  const text = labels
    .split(' ')
    .reduce(
      (typed, label) => keys.find(key => key.label === label).editText(typed),
      '',
    );
  return { text, isMetric };
}

describe('keypad keys', () => {
  test.each([
    ['1 0 3 5/8', '103 5/8"', 103.625],
    ['1 0 feet', "10'", 120],
    ['1 0 feet 5 5/8', `10'-5 5/8"`, 125.625],
    ['2 feet 1/2', `2'-0 1/2"`, 24.5],
    ['2 feet 1/2 3', `2'-3 1/2"`, 27.5],
    ['3/4', '3/4"', 0.75],
    ['7 9/16 +1/32', '7 19/32"', 7.59375],
    ['7 +1/32', '7 1/32"', 7.03125],
  ])('%s enters %s', (labels, expectedText, expectedInches) => {
    const entry = pressKeys(labels);

    expect(completeEntry(entry)).toBe(expectedText);
    expect(parseEntry(entry).lengthMm).toBeCloseTo(expectedInches * 25.4, 9);
  });

  test('a digit after the fraction joins the whole inches', () => {
    expect(pressKeys('1 0 5/8 3').text).toBe('103 5/8');
  });

  test('a second fraction replaces the first', () => {
    expect(pressKeys('3 5/8 1/4').text).toBe('3 1/4');
  });

  test('pressing the selected fraction removes it', () => {
    expect(pressKeys('3 5/8 5/8').text).toBe('3');
  });

  test('pressing +1/32 again returns to the sixteenth', () => {
    expect(pressKeys('3 1/2 +1/32 +1/32').text).toBe('3 1/2');
  });

  test('the feet key does nothing once feet are marked', () => {
    expect(pressKeys('8 feet 7 feet').text).toBe("8'-7");
  });

  test.each(['8 11/16 Backspace', '8 feet Backspace', '8 2 Backspace'])(
    '%s takes back one key',
    labels => {
      expect(pressKeys(labels).text).toBe('8');
    },
  );

  test('a metric entry is millimetres with at most one decimal point', () => {
    expect(parseEntry(pressKeys('1 4 9 8 . . 5', { isMetric: true }))).toEqual({
      lengthMm: 1498.5,
    });
  });

  test('every combination of feet, inches and sixteenths is entered exactly', () => {
    for (const feet of [0, 1, 12]) {
      for (let inches = 0; inches < 12; inches += 1) {
        getFractionKeys(16).forEach(({ label }, index) => {
          const entry = pressKeys(
            [...String(feet), 'feet', ...String(inches), label].join(' '),
          );

          expect(parseEntry(entry).lengthMm).toBeCloseTo(
            (feet * 12 + inches + (index + 1) / 16) * 25.4,
            9,
          );
        });
      }
    }
  });
});

describe('hardware keyboard text', () => {
  test.each([
    [`8' 7"`, false, 2616.2],
    ['2632mm', false, 2632],
    ['2.5 m', true, 2500],
    ['5 1/2', true, 139.7],
  ])('parses %s', (text, isMetric, expectedMm) => {
    expect(parseEntry({ text, isMetric }).lengthMm).toBeCloseTo(expectedMm, 9);
  });

  test.each([
    ['', 'Type a length.'],
    ['0', 'Type a length greater than zero.'],
    ['-4', 'Type a length greater than zero.'],
    ["8'-75", 'After feet, type fewer than 12 inches.'],
    ['1035/8', 'Put a space before the fraction.'],
    ['10 6', `Mark feet with ' and inches with ".`],
  ])('returns the error message for "%s"', (text, errorMessage) => {
    expect(parseEntry({ text, isMetric: false })).toEqual({ errorMessage });
  });
});

test.each([
  ['125 5/8', `10'-5 5/8"`],
  ["10'-5 5/8", '125 5/8"'],
  ['5 1/2', ''],
  ['abc', ''],
])('formats %s in the alternate unit as "%s"', (text, expected) => {
  expect(formatAlternateUnit({ text, isMetric: false })).toBe(expected);
});
