import fc from 'fast-check';
import { computeHeadingDeg, measureRotationDeg } from '../../src/capture/heading';

/** A rotation about Z after one about X. A pitch of 90° holds the phone upright. */
function createAttitude(yawDeg, pitchDeg) {
  const halfYaw = (yawDeg * Math.PI) / 360;
  const halfPitch = (pitchDeg * Math.PI) / 360;
  return {
    qw: Math.cos(halfYaw) * Math.cos(halfPitch),
    qx: Math.cos(halfYaw) * Math.sin(halfPitch),
    qy: Math.sin(halfYaw) * Math.sin(halfPitch),
    qz: Math.sin(halfYaw) * Math.cos(halfPitch),
  };
}

test('an anticlockwise turn raises the heading by its angle, at any tilt', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -170, max: 170 }),
      fc.integer({ min: 30, max: 150 }),
      (yawDeg, turnDeg, pitchDeg) => {
        const before = computeHeadingDeg(createAttitude(yawDeg, 90));
        const after = computeHeadingDeg(createAttitude(yawDeg + turnDeg, pitchDeg));

        expect(measureRotationDeg(before, after)).toBeCloseTo(turnDeg);
      }
    ),
    { seed: 1 }
  );
});

test('a sensor that has given no reading has no heading', () => {
  expect(computeHeadingDeg({ qw: 0, qx: 0, qy: 0, qz: 0 })).toBeNull();
});

test('a rotation across ±180° takes the short way round', () => {
  expect(measureRotationDeg(179, -179)).toBe(2);
});
