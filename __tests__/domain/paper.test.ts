import { getDefaultPaper } from '../../src/domain/paper';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  ['JP', 'a4'],
  [null, 'a4'],
])('the default paper in region %p is %s', (regionCode, expectedPaper) => {
  expect(getDefaultPaper(regionCode)).toBe(expectedPaper);
});
