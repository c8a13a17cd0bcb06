import {
  formatEventTime,
  formatRelativeTime,
} from '../../src/ui/format-time.js';

const NOW = new Date(2027, 2, 12, 14, 30).getTime();

test.each([
  ['Just now', new Date(2027, 2, 12, 14, 29, 30)],
  ['5 min ago', new Date(2027, 2, 12, 14, 25)],
  ['9:12 AM', new Date(2027, 2, 12, 9, 12)],
  ['Yesterday', new Date(2027, 2, 11, 23, 59)],
  ['Tuesday', new Date(2027, 2, 9, 8, 0)],
  ['Mar 5', new Date(2027, 2, 5, 20, 0)],
  ['Dec 18, 2026', new Date(2026, 11, 18, 8, 0)],
])('formats a past time as "%s"', (expected, date) => {
  expect(formatRelativeTime(date.getTime(), NOW)).toBe(expected);
});

test('shows the clock time for a timestamp from a clock that runs ahead', () => {
  expect(formatRelativeTime(new Date(2027, 2, 12, 14, 35).getTime(), NOW)).toBe(
    '2:35 PM',
  );
});

test('shows the clock time for a recent event', () => {
  expect(formatEventTime(new Date(2027, 2, 12, 14, 25).getTime(), NOW)).toBe(
    '2:25 PM',
  );
});
