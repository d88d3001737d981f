import {
  formatCalendarDate,
  formatClock,
  formatDay,
  formatMegabytes,
} from '../../src/domain/format';

const NOW = new Date(2027, 0, 10, 12);

test('formatClock rounds down to whole seconds', () => {
  expect(formatClock(69.9)).toBe('1:09');
});

test.each([
  [64_400_000, '64 MB'],
  [1_250_000, '1.3 MB'],
  [900, '0.1 MB'],
])('formatMegabytes(%d) is %s', (byteCount, expected) => {
  expect(formatMegabytes(byteCount)).toBe(expected);
});

test('formatCalendarDate spells out the month', () => {
  expect(formatCalendarDate('2028-02-29')).toBe('29 February 2028');
});

test.each([
  [new Date(2027, 0, 10, 1), 'Today'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 30), '30 Dec 2026'],
])('formatDay(%s) is %s', (date, expected) => {
  expect(formatDay(date.toISOString(), NOW)).toBe(expected);
});
