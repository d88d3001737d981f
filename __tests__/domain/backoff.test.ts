import { getBackoffDelayMs } from '../../src/domain/backoff';

test('the delay doubles with each failure', () => {
  expect([1, 2, 3].map((count) => getBackoffDelayMs(count, 1))).toEqual([
    1000, 2000, 4000,
  ]);
});

test('the delay is capped at 30 seconds', () => {
  expect(getBackoffDelayMs(50, 1)).toBe(30_000);
});

test('jitter shortens the delay by at most half', () => {
  expect(getBackoffDelayMs(3, 0)).toBe(2000);
});
