import fc from 'fast-check';
import {
  DoubleSide,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  Ray,
  Raycaster,
  Vector2,
  Vector3,
} from 'three';
import { createSampleShoulder } from '../../../dev/testing/sampleShoulder';
import { buildRestFrame } from '../../../src/domain/placement/restFrame';
import { RestGeometry } from '../../../src/domain/placement/restGeometry';
import { traceRestPath } from '../../../src/domain/placement/restPath';
import { getRestSize } from '../../../src/domain/placement/restSize';
import { findAnchor } from '../../../src/domain/placement/shoulder';

const offset = fc.integer({ min: -50, max: 50 });
const poseFields = fc.record({
  offsetX: offset,
  offsetY: offset,
  rotationDeg: fc.integer({ min: -30, max: 30 }),
  tiltDeg: fc.integer({ min: 0, max: 20 }),
});

/** The normal of docs/meshes.md, by a search over all vertices. */
function measureReferenceNormal({ attributes: { position, normal } }, anchor) {
  const nearby = [];
  const point = new Vector3();
  for (let index = 0; index < position.count; index++) {
    const distance = point.fromBufferAttribute(position, index).distanceTo(anchor);
    if (distance <= 20) {
      nearby.push({ distance, normal: new Vector3().fromBufferAttribute(normal, index) });
    }
  }
  const [nearest] = nearby.sort((a, b) => a.distance - b.distance);
  return nearby
    .filter((vertex) => vertex.normal.dot(nearest.normal) > 0)
    .reduce((sum, vertex) => sum.add(vertex.normal), new Vector3())
    .normalize();
}

describe.each([
  ['a small child', 0.55, { instrument: 'violin', size: '1/32' }],
  ['an adult', 1, { instrument: 'violin', size: '4/4' }],
  ['a large adult', 1.2, { instrument: 'viola', size: '17"' }],
])('on %s', (_name, scale, order) => {
  const size = getRestSize(order);
  let shoulder;
  beforeAll(async () => {
    shoulder = await createSampleShoulder({ scale });
  });

  function buildRest({ offsetX = 0, offsetY = 0, rotationDeg = 0, tiltDeg = 0 }) {
    const frontPoint = new Vector2(offsetX, offsetY)
      .multiplyScalar(scale)
      .add(shoulder.region.center);
    const frame = buildRestFrame(shoulder.surface, {
      ...findAnchor(shoulder, frontPoint),
      rotationDeg,
      tiltDeg,
    });
    const path = traceRestPath(shoulder.surface, frame, size);
    const geometry = new RestGeometry(size);
    geometry.update(frame, path, tiltDeg);
    return {
      frame,
      path,
      mesh: new Mesh(geometry, new MeshBasicMaterial({ side: DoubleSide })),
    };
  }

  /** Looks down N at a point given along U and V. Returns the heights of the rest and the skin. */
  function measureHeights({ frame, mesh }, alongMm, acrossMm) {
    const origin = frame.anchor
      .clone()
      .addScaledVector(frame.lengthAxis, alongMm)
      .addScaledVector(frame.widthAxis, acrossMm)
      .addScaledVector(frame.surfaceNormal, 80);
    const direction = frame.surfaceNormal.clone().negate();
    const [restHit] = new Raycaster(origin, direction).intersectObject(mesh);
    const skinPoint = shoulder.surface.castRay(new Ray(origin, direction));
    return {
      restMm: 80 - restHit.distance,
      skinMm: 80 - (skinPoint?.distanceTo(origin) ?? Infinity),
    };
  }

  function checkAllPoses(check) {
    fc.assert(
      fc.property(poseFields, (fields) => check(buildRest(fields), fields)),
      { seed: 1, numRuns: 30 }
    );
  }

  test('the surface normal is the documented one', () => {
    checkAllPoses(({ frame }) => {
      const expected = measureReferenceNormal(shoulder.geometry, frame.anchor);

      expect(frame.surfaceNormal.distanceTo(expected)).toBeLessThan(1e-6);
    });
  });

  test('the rest is as long as the instrument needs', () => {
    checkAllPoses(({ path: { skinPoints } }) => {
      const lengthMm = skinPoints
        .slice(1)
        .reduce((sum, point, index) => sum + point.distanceTo(skinPoints[index]), 0);

      expect(lengthMm).toBeCloseTo(size.lengthMm);
    });
  });

  test('the top rises towards the neck by the tilt', () => {
    checkAllPoses((rest, { tiltDeg }) => {
      const riseMm =
        measureHeights(rest, 0, 5).restMm - measureHeights(rest, 0, -5).restMm;

      expect(Math.abs(MathUtils.radToDeg(Math.atan(riseMm / 10)) - tiltDeg)).toBeLessThan(
        1
      );
    });
  });

  test('the skin never shows through the top', () => {
    checkAllPoses((rest) => {
      for (let along = -0.3; along <= 0.3; along += 0.05) {
        for (const across of [-0.3, 0, 0.3]) {
          const { restMm, skinMm } = measureHeights(
            rest,
            along * size.lengthMm,
            across * size.widthMm
          );

          expect(restMm).toBeGreaterThan(skinMm);
        }
      }
    });
  });

  test('a positive rotation turns the shoulder end towards the neck', () => {
    const unrotated = buildRest({}).frame;

    const { lengthAxis } = buildRest({ rotationDeg: 30 }).frame;

    expect(lengthAxis.dot(unrotated.widthAxis)).toBeCloseTo(0.5);
    expect(lengthAxis.x).toBeLessThan(unrotated.lengthAxis.x);
  });
});
