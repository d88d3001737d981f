import { createBoard, createSamples } from '../../dev/testing/cameraSamples';
import {
  createPassProgress,
  getPassMeasurements,
  isMovingTooFast,
  isMovingWrongWay,
  updatePassProgress,
} from '../../src/capture/passProgress';

function runPass(durationS, getFields, passNumber = 1) {
  return createSamples(durationS, getFields).reduce(
    updatePassProgress,
    createPassProgress(passNumber)
  );
}

const rotateAt = (degPerS) => (timestampS) => ({ headingDeg: degPerS * timestampS });

describe('coverage', () => {
  test('a board that is seen but unusable does not count', () => {
    const progress = runPass(9.875, (timestampS) => ({
      board: createBoard({ issue: timestampS < 4 ? 'too_far' : null }),
    }));

    expect(getPassMeasurements(progress).boardCoveragePct).toBe(60);
  });

  test('a pass without frames has none', () => {
    expect(getPassMeasurements(createPassProgress(1)).boardCoveragePct).toBe(0);
  });
});

describe('the arc', () => {
  test.each([
    [1, 3],
    [2, -3],
  ])('pass %i completes it at %i°/s in 30 s', (passNumber, degPerS) => {
    expect(getPassMeasurements(runPass(30, rotateAt(degPerS), passNumber)).arcPct).toBe(
      100
    );
  });

  test('it continues across the heading’s ±180° boundary', () => {
    const progress = runPass(10, (timestampS) => ({
      headingDeg: ((350 + 3 * timestampS) % 360) - 180,
    }));

    expect(progress.reachedDeg).toBeCloseTo(30);
  });

  test('stepping back keeps what was reached', () => {
    const progress = runPass(10, (timestampS) => ({
      headingDeg: 20 - 4 * Math.abs(timestampS - 5),
    }));

    expect(progress).toMatchObject({ positionDeg: 0, reachedDeg: 20 });
  });

  test('turning away from the board does not advance it', () => {
    const progress = runPass(3, (timestampS) =>
      timestampS > 1 && timestampS < 2 ? { headingDeg: 90, board: null } : {}
    );

    expect(getPassMeasurements(progress).arcPct).toBe(0);
  });

  test('it is unknown without a rotation sensor', () => {
    expect(
      getPassMeasurements(runPass(5, () => ({ headingDeg: null }))).arcPct
    ).toBeNull();
  });

  test('walking away from it is the wrong way', () => {
    expect(isMovingWrongWay(runPass(5, rotateAt(-3)))).toBe(true);
  });
});

describe('speed', () => {
  test.each([
    [4.5, false],
    [6, true],
    [-6, true],
  ])('at %d°/s, too fast is %s', (degPerS, expected) => {
    expect(isMovingTooFast(runPass(5, rotateAt(degPerS)))).toBe(expected);
  });

  test('the sway of a hand is not too fast', () => {
    const progress = runPass(5, (timestampS) => ({
      headingDeg: 3 * timestampS + 1.5 * Math.sin(10 * timestampS),
    }));

    expect(isMovingTooFast(progress)).toBe(false);
  });

  test('it recovers after slowing down', () => {
    const progress = runPass(6, (timestampS) => ({
      headingDeg: 15 * Math.min(timestampS, 3),
    }));

    expect(isMovingTooFast(progress)).toBe(false);
  });

  test('without a rotation sensor it comes from the board’s movement', () => {
    const progress = runPass(3, (timestampS) => ({
      headingDeg: null,
      board: createBoard({ offsetX: 0.2 * timestampS }),
    }));

    expect(isMovingTooFast(progress)).toBe(true);
  });
});
