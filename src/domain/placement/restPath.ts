import { Ray, Vector3 } from 'three';
import { clamp } from '../clamp';
import type { RestFrame } from './restFrame';
import type { RestSize } from './restSize';
import type { Surface } from './surface';

const STEPS_PER_HALF = 5;
/** A rest is stiff: it bridges a hollow, and curves only gently over the shoulder's top. */
const MAX_DESCENT_PER_STEP = 0.25;
export const PATH_POINT_COUNT = 2 * STEPS_PER_HALF + 1;

/** Two lines along the rest, from its chest end to its shoulder end, in the plane of U and N. */
export interface RestPath {
  /** Follows the skin in equal steps. */
  skinPoints: Vector3[];
  /** A smoothed line, raised so that the skin stays below it across the rest's width. */
  clearancePoints: Vector3[];
}

/** Returns the skin's height above `point` along `up`; null when none is within the range. */
function measureSkinHeight(
  surface: Surface,
  point: Vector3,
  up: Vector3,
  minHeightMm: number,
  maxHeightMm: number
): number | null {
  const ray = new Ray(
    point.clone().addScaledVector(up, maxHeightMm),
    up.clone().negate()
  );
  return (
    surface
      .castRay(ray, maxHeightMm - minHeightMm)
      ?.sub(point)
      .dot(up) ?? null
  );
}

/** Walks over the skin from the anchor towards one end, and straight on over a hole. */
function traceHalf(
  surface: Surface,
  frame: RestFrame,
  stepMm: number,
  direction: 1 | -1
): Vector3[] {
  const heading = frame.lengthAxis.clone().multiplyScalar(direction);
  const up = new Vector3();
  const points: Vector3[] = [];
  let point = frame.anchor;
  while (points.length < STEPS_PER_HALF) {
    up.crossVectors(heading, frame.widthAxis).multiplyScalar(direction);
    const ahead = point.clone().addScaledVector(heading, stepMm);
    const heightMm = measureSkinHeight(surface, ahead, up, -2 * stepMm, 2 * stepMm) ?? 0;
    heading
      .addScaledVector(up, Math.max(heightMm / stepMm, -MAX_DESCENT_PER_STEP))
      .normalize();
    point = point.clone().addScaledVector(heading, stepMm);
    points.push(point);
  }
  return points;
}

function smoothPoints(points: Vector3[]): Vector3[] {
  return points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next ? previous.clone().lerp(next, 0.5).lerp(point, 0.5) : point;
  });
}

/** Smooths `points`, then lifts the line over ridges such as the collarbone that it cut through. */
function smoothAbove(points: Vector3[], ups: Vector3[]): Vector3[] {
  const smoothed = smoothPoints(smoothPoints(points));
  const depthsMm = points.map((point, index) =>
    point.clone().sub(smoothed[index]!).dot(ups[index]!)
  );
  return smoothPoints(
    smoothed.map((point, index) => {
      const liftMm = Math.max(0, ...depthsMm.slice(Math.max(index - 1, 0), index + 2));
      return point.clone().addScaledVector(ups[index]!, liftMm);
    })
  );
}

export function traceRestPath(
  surface: Surface,
  frame: RestFrame,
  { lengthMm, widthMm }: RestSize
): RestPath {
  const stepMm = lengthMm / (PATH_POINT_COUNT - 1);
  const skinPoints = [
    ...traceHalf(surface, frame, stepMm, -1).reverse(),
    frame.anchor,
    ...traceHalf(surface, frame, stepMm, 1),
  ];

  const ups = skinPoints.map((point, index) =>
    new Vector3()
      .subVectors(skinPoints[index + 1] ?? point, skinPoints[index - 1] ?? point)
      .cross(frame.widthAxis)
      .normalize()
  );
  const liftsMm = skinPoints.slice(1, -1).map((point, index) => {
    const edgeHeightsMm = [-widthMm / 2, widthMm / 2].map((offsetMm) => {
      const edge = point.clone().addScaledVector(frame.widthAxis, offsetMm);
      return measureSkinHeight(surface, edge, ups[index + 1]!, 0, widthMm) ?? 0;
    });
    return Math.max(...edgeHeightsMm);
  });
  // The tips have no width to measure, and take their neighbours' lift.
  const raisedPoints = skinPoints.map((point, index) =>
    point
      .clone()
      .addScaledVector(ups[index]!, liftsMm[clamp(index - 1, 0, liftsMm.length - 1)]!)
  );
  return { skinPoints, clearancePoints: smoothAbove(raisedPoints, ups) };
}
