import { Box3, type BufferGeometry, Ray, Vector2, Vector3 } from 'three';
import type { Anchor } from './pose';
import { type AllowedRegion, clampToRegion } from './region';
import { Surface } from './surface';

// Proportions are fractions of the shoulder's width, so they hold for any size of player.
const SHOULDER_LINE_X = 0.5;
const OUTER_SHOULDER_X = 0.7;
/** The tangent of 30°, which is a steeply sloping shoulder. */
const MAX_SHOULDER_SLOPE = 0.58;
const SHOULDER_LINE_BAND = 0.04;
const REGION_CENTER_X = 0.34;
const REGION_CENTER_BELOW_SHOULDER_LINE = 0.23;
const REGION_RADII = new Vector2(0.16, 0.12);
/** All that a rest can touch. Indexing only this part more than halves the loading time. */
const REACHABLE_BOUNDS = new Box3(new Vector3(-0.3, -0.9, -0.2), new Vector3(1, 1, 1));

const HOLE_SEARCH_STEP_COUNT = 24;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** A published mesh with the measurements that placement derives from it. */
export interface Shoulder {
  geometry: BufferGeometry;
  surface: Surface;
  /** From the body's midline to the outer edge of the left arm. */
  widthMm: number;
  bottomY: number;
  region: AllowedRegion;
  suggestedAnchor: Anchor;
}

export function convertAnchorToPoint({ anchorX, anchorY, anchorZ }: Anchor): Vector3 {
  return new Vector3(anchorX, anchorY, anchorZ);
}

/** Returns the anchor on the skin nearest to a front-view point; null over a hole. */
export function findAnchor(
  { surface, region, widthMm }: Pick<Shoulder, 'surface' | 'region' | 'widthMm'>,
  frontPoint: Vector2
): Anchor | null {
  const { x, y } = clampToRegion(region, frontPoint);
  const hit = surface.castRay(new Ray(new Vector3(x, y, widthMm), new Vector3(0, 0, -1)));
  return hit && { anchorX: hit.x, anchorY: hit.y, anchorZ: hit.z };
}

/** Returns the greatest height around `fraction` of the width; -Infinity if nothing is there. */
function measureTopY(
  geometry: BufferGeometry,
  widthMm: number,
  fraction: number
): number {
  const positions = geometry.getAttribute('position').array;
  const minimumX = (fraction - SHOULDER_LINE_BAND) * widthMm;
  const maximumX = (fraction + SHOULDER_LINE_BAND) * widthMm;
  let topY = -Infinity;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset]!;
    if (x >= minimumX && x <= maximumX) {
      topY = Math.max(topY, positions[offset + 1]!);
    }
  }
  return topY;
}

/**
 * Returns the height of the top of the shoulder, halfway between the neck and the arm. Hair
 * can lie there, so the bare outer shoulder limits the result.
 */
function measureShoulderLine(geometry: BufferGeometry, widthMm: number): number {
  const maxRiseMm = (OUTER_SHOULDER_X - SHOULDER_LINE_X) * widthMm * MAX_SHOULDER_SLOPE;
  return Math.min(
    measureTopY(geometry, widthMm, SHOULDER_LINE_X),
    measureTopY(geometry, widthMm, OUTER_SHOULDER_X) + maxRiseMm
  );
}

/** The region's centre or, where the scan has a hole there, the first hit on a spiral from it. */
function suggestAnchor(shoulder: Parameters<typeof findAnchor>[0]): Anchor {
  const { center, radii } = shoulder.region;
  for (let step = 0; step <= HOLE_SEARCH_STEP_COUNT; step++) {
    const radiusMm = (radii.x * step) / HOLE_SEARCH_STEP_COUNT;
    const frontPoint = new Vector2(center.x + radiusMm, center.y);
    const anchor = findAnchor(
      shoulder,
      frontPoint.rotateAround(center, step * GOLDEN_ANGLE_RAD)
    );
    if (anchor) {
      return anchor;
    }
  }
  throw new Error('The mesh has no surface in the allowed region');
}

/** Throws when `geometry` has no left shoulder. */
export function measureShoulder(geometry: BufferGeometry): Shoulder {
  // GLTFLoader sets the box from the file's accessor.
  const { min, max } = geometry.boundingBox!;
  const widthMm = max.x;
  const shoulderLineY = measureShoulderLine(geometry, widthMm);
  if (!(widthMm > 0 && Number.isFinite(shoulderLineY))) {
    throw new Error(`The mesh has no left shoulder: widthMm=${widthMm}`);
  }

  const surface = new Surface(
    geometry,
    new Box3(
      REACHABLE_BOUNDS.min.clone().multiplyScalar(widthMm),
      REACHABLE_BOUNDS.max.clone().multiplyScalar(widthMm)
    )
  );
  const region = {
    center: new Vector2(
      REGION_CENTER_X * widthMm,
      shoulderLineY - REGION_CENTER_BELOW_SHOULDER_LINE * widthMm
    ),
    radii: REGION_RADII.clone().multiplyScalar(widthMm),
  };
  const suggestedAnchor = suggestAnchor({ surface, region, widthMm });
  return { geometry, surface, widthMm, bottomY: min.y, region, suggestedAnchor };
}
