import fc from 'fast-check';
import { Ray, Vector2, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { createSampleShoulder, readSampleGlb } from '../../../dev/testing/sampleShoulder';
import { OrbitCamera } from '../../../src/domain/placement/orbitCamera';
import { parseMesh } from '../../../src/domain/placement/parseMesh';
import { clampToRegion } from '../../../src/domain/placement/region';
import {
  convertAnchorToPoint,
  findAnchor,
  measureShoulder,
} from '../../../src/domain/placement/shoulder';

const coordinate = fc.integer({ min: -400, max: 400 });

describe.each([
  ['a small child', { scale: 0.5 }],
  ['a large adult', { scale: 1.2 }],
  [
    'a scan with an open back and no right shoulder',
    { isRemoved: ({ x, z }) => z < 0 || x < -40 },
  ],
])('on %s', (_name, options) => {
  let shoulder;
  beforeAll(async () => {
    shoulder = await createSampleShoulder(options);
  });

  test('the suggestion is just below the middle of the left collarbone', () => {
    const point = convertAnchorToPoint(shoulder.suggestedAnchor).divideScalar(
      options.scale ?? 1
    );

    expect(point.distanceTo(new Vector3(85, -90, 70))).toBeLessThan(12);
  });

  test('any point gives an anchor on the skin, left of the breastbone and clear of the joint', () => {
    const wholeMesh = new MeshBVH(shoulder.geometry.clone());

    fc.assert(
      fc.property(coordinate, coordinate, (x, y) => {
        const anchor = convertAnchorToPoint(findAnchor(shoulder, new Vector2(x, y)));

        expect(wholeMesh.closestPointToPoint(anchor).distance).toBeLessThan(0.01);
        expect(anchor.x / shoulder.widthMm).toBeGreaterThan(0.15);
        expect(anchor.x / shoulder.widthMm).toBeLessThan(0.55);
      }),
      { seed: 1 }
    );
  });

  test('the camera frames the neck and the left arm', () => {
    const camera = new OrbitCamera(shoulder);
    camera.setViewport(100, 100);

    const neck = camera.projectToScreen(new Vector3());
    const arm = camera.projectToScreen(
      new Vector3(1, -0.5, 0).multiplyScalar(shoulder.widthMm)
    );

    expect(neck.clone().clampScalar(15, 40)).toEqual(neck);
    expect(arm.clone().clampScalar(50, 95)).toEqual(arm);
  });
});

test('a point inside the region is not moved', () => {
  const region = { center: new Vector2(80, -90), radii: new Vector2(40, 20) };

  expect(clampToRegion(region, new Vector2(104, -72))).toEqual(new Vector2(104, -72));
});

test('a hole at the suggested position moves the suggestion beside it', async () => {
  const { center } = (await createSampleShoulder()).region;
  const measureOffset = (x, y) => Math.hypot(x - center.x, y - center.y);

  const { suggestedAnchor } = await createSampleShoulder({
    isRemoved: ({ x, y }) => measureOffset(x, y) < 12,
  });

  expect(measureOffset(suggestedAnchor.anchorX, suggestedAnchor.anchorY)).toBeGreaterThan(
    5
  );
});

test('the cap of the neck is not skin', async () => {
  const { surface } = await createSampleShoulder();

  expect(
    surface.castRay(new Ray(new Vector3(5, 200, 5), new Vector3(0, -1, 0)))
  ).toBeNull();
});

test('a mesh without a left shoulder is refused', async () => {
  await expect(createSampleShoulder({ isRemoved: ({ x }) => x > 0 })).rejects.toThrow(
    'no surface'
  );
});

test.each([0, 10, 500, 500_000])(
  'a GLB cut off after %d bytes is refused',
  async (byteCount) => {
    await expect(parseMesh(readSampleGlb().slice(0, byteCount))).rejects.toThrow();
  }
);

test('hair behind the shoulder barely raises the allowed region', async () => {
  const bare = await createSampleShoulder();
  const geometry = await parseMesh(readSampleGlb());
  geometry.attributes.position.setXYZ(0, bare.widthMm / 2, 40, -80);

  const { region } = measureShoulder(geometry);

  expect(region.center.y - bare.region.center.y).toBeLessThan(15);
});
