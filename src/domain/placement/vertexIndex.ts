import { BufferAttribute, BufferGeometry, type Vector3 } from 'three';
import { PointsBVH } from 'three-mesh-bvh';

/** Without a JIT, scanning this many vertices is cheaper than descending further. */
const LEAF_VERTEX_COUNT = 64;

/** A spatial index of the `positions` that `vertices` lists. It reorders `vertices`. */
export class VertexIndex {
  private readonly bvh: PointsBVH;

  constructor(
    private readonly positions: BufferAttribute,
    private readonly vertices: Uint32Array
  ) {
    this.bvh = new PointsBVH(
      new BufferGeometry()
        .setAttribute('position', positions)
        .setIndex(new BufferAttribute(vertices, 1)),
      { targetLeafSize: LEAF_VERTEX_COUNT }
    );
  }

  /** Finds the vertices within `radiusMm` of `point`, and the nearest one at any distance. */
  findNearby(
    point: Vector3,
    radiusMm: number
  ): { vertices: number[]; nearestVertex: number } {
    const { x: pointX, y: pointY, z: pointZ } = point;
    const positions = this.positions.array;
    const vertices: number[] = [];
    let nearestVertex = 0;
    let nearestDistanceSquared = Infinity;

    this.bvh.shapecast({
      boundsTraverseOrder: (box) => box.distanceToPoint(point),
      intersectsBounds: (_box, _isLeaf, distanceMm = 0) =>
        distanceMm <= radiusMm || distanceMm ** 2 <= nearestDistanceSquared,
      intersectsRange: (firstOffset, count) => {
        for (let offset = firstOffset; offset < firstOffset + count; offset++) {
          const vertex = this.vertices[offset]!;
          const x = positions[vertex * 3]! - pointX;
          const y = positions[vertex * 3 + 1]! - pointY;
          const z = positions[vertex * 3 + 2]! - pointZ;
          const distanceSquared = x * x + y * y + z * z;
          if (distanceSquared <= radiusMm * radiusMm) {
            vertices.push(vertex);
          }
          if (distanceSquared < nearestDistanceSquared) {
            nearestDistanceSquared = distanceSquared;
            nearestVertex = vertex;
          }
        }
        return false;
      },
    });
    return { vertices, nearestVertex };
  }
}
