import { MathUtils, Vector2 } from 'three';

/** The direction of an unrotated rest as seen from the front, above the +X axis. */
export const REST_AXIS_ANGLE_RAD = MathUtils.degToRad(35);

/** Where the anchor may be: an ellipse along the rest's axis, as seen from the front. */
export interface AllowedRegion {
  center: Vector2;
  /** Semi-axes along (x) and across (y) the rest's axis. */
  radii: Vector2;
}

/** Maps a front-view point to coordinates in which the region is the unit disc. */
function normalizePoint({ center, radii }: AllowedRegion, point: Vector2): Vector2 {
  return point
    .clone()
    .rotateAround(center, -REST_AXIS_ANGLE_RAD)
    .sub(center)
    .divide(radii);
}

export function isInRegion(region: AllowedRegion, point: Vector2): boolean {
  return normalizePoint(region, point).length() <= 1;
}

/** Pulls a point outside the region towards the centre until it is on the boundary. */
export function clampToRegion(region: AllowedRegion, point: Vector2): Vector2 {
  const radius = normalizePoint(region, point).length();
  return new Vector2().lerpVectors(region.center, point, 1 / Math.max(radius, 1));
}
