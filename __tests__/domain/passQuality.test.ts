import { getPassFaults, isArcShort } from '../../src/domain/passQuality';

test.each([
  [19.9, ['too_short']],
  [20, []],
  [240, []],
  [240.1, ['too_long']],
])('a pass of %p s has the faults %p', (durationS, expectedFaults) => {
  expect(getPassFaults({ durationS, boardCoveragePct: 90 })).toEqual(expectedFaults);
});

test.each([
  [59.9, ['low_coverage']],
  [60, []],
])('a board coverage of %p%% gives the faults %p', (boardCoveragePct, expectedFaults) => {
  expect(getPassFaults({ durationS: 30, boardCoveragePct })).toEqual(expectedFaults);
});

test('a pass that breaks both rules has both faults', () => {
  expect(getPassFaults({ durationS: 5, boardCoveragePct: 0 })).toEqual([
    'too_short',
    'low_coverage',
  ]);
});

test.each([
  [79.9, true],
  [80, false],
  [null, false],
])('with arcPct=%p, isArcShort is %p', (arcPct, expected) => {
  expect(isArcShort({ arcPct })).toBe(expected);
});
