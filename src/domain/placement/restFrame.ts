import { MathUtils, Vector3 } from 'three';
import type { RestPose } from './pose';
import { REST_AXIS_ANGLE_RAD } from './region';
import { convertAnchorToPoint } from './shoulder';
import type { Surface } from './surface';

const ZERO_DIRECTION = new Vector3(
  Math.cos(REST_AXIS_ANGLE_RAD),
  Math.sin(REST_AXIS_ANGLE_RAD),
  0
);

/** A, N, U and V of docs/meshes.md, from which the maker builds the rest. */
export interface RestFrame {
  anchor: Vector3;
  surfaceNormal: Vector3;
  /** From the rest's chest end to its shoulder end. */
  lengthAxis: Vector3;
  /** Across the rest, towards the neck. */
  widthAxis: Vector3;
}

export function buildRestFrame(surface: Surface, pose: RestPose): RestFrame {
  const anchor = convertAnchorToPoint(pose);
  const surfaceNormal = surface.measureNormal(anchor);
  const lengthAxis = ZERO_DIRECTION.clone()
    .projectOnPlane(surfaceNormal)
    .normalize()
    .applyAxisAngle(surfaceNormal, MathUtils.degToRad(pose.rotationDeg));
  const widthAxis = new Vector3().crossVectors(surfaceNormal, lengthAxis);
  return { anchor, surfaceNormal, lengthAxis, widthAxis };
}
