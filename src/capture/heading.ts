export interface Quaternion {
  qw: number;
  qx: number;
  qy: number;
  qz: number;
}

/**
 * Returns the horizontal direction of the rear lens, anticlockwise seen from above, given
 * the phone's attitude in a frame whose Z axis is vertical. Yaw cannot serve here: it is in
 * gimbal lock while the phone is upright. A zero quaternion means no reading, and gives null.
 */
export function computeHeadingDeg({ qw, qx, qy, qz }: Quaternion): number | null {
  if (Math.hypot(qw, qx, qy, qz) === 0) {
    return null;
  }
  const lensX = -(qx * qz + qw * qy);
  const lensY = -(qy * qz - qw * qx);
  return (Math.atan2(lensY, lensX) * 180) / Math.PI;
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`. */
export function measureRotationDeg(fromDeg: number, toDeg: number): number {
  const differenceDeg = toDeg - fromDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}
