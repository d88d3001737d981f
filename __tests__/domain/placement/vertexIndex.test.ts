import fc from 'fast-check';
import { BufferAttribute, Vector3 } from 'three';
import { VertexIndex } from '../../../src/domain/placement/vertexIndex';

const RADIUS_MM = 20;
const coordinate = fc.integer({ min: -100, max: 100 });
const points = fc
  .tuple(coordinate, coordinate, coordinate)
  .map(([x, y, z]) => new Vector3(x, y, z));

const positions = new BufferAttribute(
  new Float32Array(
    fc.sample(fc.integer({ min: -50, max: 50 }), { numRuns: 6000, seed: 1 })
  ),
  3
);
const evenVertices = Array.from({ length: positions.count / 2 }, (_, half) => 2 * half);
const index = new VertexIndex(positions, new Uint32Array(evenVertices));

function measureDistance(vertex: number, point: Vector3): number {
  return new Vector3().fromBufferAttribute(positions, vertex).distanceTo(point);
}

test('each listed vertex within the radius is found once', () => {
  fc.assert(
    fc.property(points, (point) => {
      const { vertices } = index.findNearby(point, RADIUS_MM);

      expect(vertices.sort((a, b) => a - b)).toEqual(
        evenVertices.filter((vertex) => measureDistance(vertex, point) <= RADIUS_MM)
      );
    }),
    { seed: 1 }
  );
});

test('the nearest vertex is found at any distance', () => {
  fc.assert(
    fc.property(points, (point) => {
      const { nearestVertex } = index.findNearby(point, RADIUS_MM);

      expect(measureDistance(nearestVertex, point)).toBe(
        Math.min(...evenVertices.map((vertex) => measureDistance(vertex, point)))
      );
    }),
    { seed: 1 }
  );
});
