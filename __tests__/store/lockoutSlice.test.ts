import {
  lockoutChecked,
  lockoutSlice,
  lockoutStarted,
  selectLockoutRemainingS,
} from '../../src/store/lockoutSlice';

const START_MS = 1_000_000_000;

function getRemainingS(retryAfterS, ...elapsedSeconds) {
  const lockout = elapsedSeconds.reduce(
    (state, elapsedS) =>
      lockoutSlice.reducer(state, lockoutChecked({ nowMs: START_MS + elapsedS * 1000 })),
    lockoutSlice.reducer(null, lockoutStarted({ retryAfterS, nowMs: START_MS }))
  );
  return selectLockoutRemainingS({ lockout });
}

test('counts down from retryAfterS', () => {
  expect(getRemainingS(300, 100)).toBe(200);
});

test('never starts above 10 minutes', () => {
  expect(getRemainingS(9999)).toBe(600);
});

test('a clock that is set back does not lengthen the lockout', () => {
  expect(getRemainingS(600, 300, 60)).toBe(0);
});
