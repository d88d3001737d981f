import fc from 'fast-check';
import { ANGLE_RANGES, clampAngle, isSamePose } from '../../../src/domain/placement/pose';

const POSE = { anchorX: 80, anchorY: -90, anchorZ: 70, rotationDeg: 5, tiltDeg: 5 };

test.each([
  ['rotationDeg', 45, 30],
  ['rotationDeg', -31, -30],
  ['rotationDeg', -0.2, 0],
  ['tiltDeg', -3, 0],
  ['tiltDeg', 21, 20],
  ['tiltDeg', 7.6, 8],
])('%s of %d becomes %d', (name, angleDeg, expected) => {
  expect(clampAngle(name, angleDeg)).toBe(expected);
});

test('any angle becomes a whole number within its range', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('rotationDeg', 'tiltDeg'),
      fc.double({ noNaN: true }),
      (name, angleDeg) => {
        const clamped = clampAngle(name, angleDeg);

        expect(Number.isInteger(clamped)).toBe(true);
        expect(clamped).toBeGreaterThanOrEqual(ANGLE_RANGES[name].minimum);
        expect(clamped).toBeLessThanOrEqual(ANGLE_RANGES[name].maximum);
      }
    ),
    { seed: 1 }
  );
});

test('a rounding error in the anchor leaves the pose the same', () => {
  expect(isSamePose(POSE, { ...POSE, anchorX: 80.00001 })).toBe(true);
});

test.each(Object.keys(POSE))('a change of %s makes another pose', (field) => {
  expect(isSamePose(POSE, { ...POSE, [field]: POSE[field] + 1 })).toBe(false);
});
