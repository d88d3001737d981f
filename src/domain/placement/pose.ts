import { clamp } from '../clamp';

/** The centre of the rest on the skin, in millimetres of mesh space. */
export type Anchor = Record<'anchorX' | 'anchorY' | 'anchorZ', number>;
export type AngleName = 'rotationDeg' | 'tiltDeg';

/** Where the rest sits. docs/meshes.md defines each field. */
export type RestPose = Anchor & Record<AngleName, number>;

export const ANGLE_RANGES: Record<AngleName, { minimum: number; maximum: number }> = {
  rotationDeg: { minimum: -30, maximum: 30 },
  tiltDeg: { minimum: 0, maximum: 20 },
};

/** Rounds to whole degrees within the angle's range. */
export function clampAngle(name: AngleName, angleDeg: number): number {
  const { minimum, maximum } = ANGLE_RANGES[name];
  // Adding 0 turns -0 into 0.
  return clamp(Math.round(angleDeg), minimum, maximum) + 0;
}

export function isAngleAtLimit(name: AngleName, angleDeg: number): boolean {
  const { minimum, maximum } = ANGLE_RANGES[name];
  return angleDeg === minimum || angleDeg === maximum;
}

export function extractPose(source: RestPose): RestPose {
  const { anchorX, anchorY, anchorZ, rotationDeg, tiltDeg } = source;
  return { anchorX, anchorY, anchorZ, rotationDeg, tiltDeg };
}

const SAME_ANCHOR_TOLERANCE_MM = 0.05;

export function isSameAnchor(first: Anchor, second: Anchor): boolean {
  const distanceMm = Math.hypot(
    first.anchorX - second.anchorX,
    first.anchorY - second.anchorY,
    first.anchorZ - second.anchorZ
  );
  return distanceMm < SAME_ANCHOR_TOLERANCE_MM;
}

export function isSamePose(first: RestPose, second: RestPose): boolean {
  return (
    isSameAnchor(first, second) &&
    first.rotationDeg === second.rotationDeg &&
    first.tiltDeg === second.tiltDeg
  );
}
