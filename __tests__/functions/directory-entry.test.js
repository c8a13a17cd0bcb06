import { chooseInkColor } from '../../functions/accounts/ink-color.js';
import {
  deriveDisplayName,
  getInitials,
} from '../../functions/accounts/names.js';

function assignInkColors(accountCount) {
  const colors = [];
  while (colors.length < accountCount) {
    colors.push(chooseInkColor(colors));
  }
  return colors;
}

test('accounts beyond the palette still get distinct ink colours', () => {
  expect(new Set(assignInkColors(40)).size).toBe(40);
});

// Pure green is the brightest primary: #008A00 is the lightest with a contrast of 4.5.
test('no ink colour is too light a green for white paper', () => {
  const greenLevels = assignInkColors(40).map(color =>
    parseInt(color.slice(3, 5), 16),
  );

  expect(Math.max(...greenLevels)).toBeLessThanOrEqual(0x8a);
});

test.each([
  ['shop.foreman@company.test', 'Shop Foreman'],
  ['night-shift_lead@company.test', 'Night-Shift Lead'],
  ['estimator@company.test', 'Estimator'],
])('derives a name from %s', (email, expectedName) => {
  expect(deriveDisplayName(email)).toBe(expectedName);
});

test.each([
  ['Field Lead', 'FL'],
  ['senior project lead', 'SL'],
  ['Estimator', 'ES'],
  ['Foreman (Shop)', 'FS'],
  ['E\u0301béniste - Chef', 'ÉC'],
  ['工長', '工長'],
])('the initials of %p are %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
