import {
  type Box3,
  BufferAttribute,
  BufferGeometry,
  FrontSide,
  type Ray,
  Vector3,
} from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { VertexIndex } from './vertexIndex';

const NORMAL_RADIUS_MM = 20;
/** Without a JIT, triangle tests dominate a ray cast, so leaves are smaller than the default. */
const LEAF_TRIANGLE_COUNT = 3;

/** Returns the indices of the triangles with a vertex inside `bounds`. */
function selectTriangles(geometry: BufferGeometry, { min, max }: Box3): Uint32Array {
  const positions = geometry.getAttribute('position').array;
  const isInside = new Uint8Array(positions.length / 3);
  for (let vertex = 0; vertex < isInside.length; vertex++) {
    const x = positions[vertex * 3]!;
    const y = positions[vertex * 3 + 1]!;
    const z = positions[vertex * 3 + 2]!;
    isInside[vertex] = Number(
      x >= min.x && x <= max.x && y >= min.y && y <= max.y && z >= min.z && z <= max.z
    );
  }

  const indices = geometry.index!.array;
  const selected = new Uint32Array(indices.length);
  let selectedCount = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = indices[offset]!;
    const b = indices[offset + 1]!;
    const c = indices[offset + 2]!;
    if (isInside[a] || isInside[b] || isInside[c]) {
      selected[selectedCount++] = a;
      selected[selectedCount++] = b;
      selected[selectedCount++] = c;
    }
  }
  return selected.slice(0, selectedCount);
}

/** Spatial queries on the part of a published mesh that lies inside `bounds`. */
export class Surface {
  private readonly bvh: MeshBVH;
  private readonly vertexIndex: VertexIndex;
  private readonly positions: BufferAttribute;
  private readonly normals: BufferAttribute;

  constructor(geometry: BufferGeometry, bounds: Box3) {
    this.positions = geometry.getAttribute('position') as BufferAttribute;
    this.normals = geometry.getAttribute('normal') as BufferAttribute;
    const indices = selectTriangles(geometry, bounds);
    this.vertexIndex = new VertexIndex(
      this.positions,
      Uint32Array.from(new Set(indices))
    );
    this.bvh = new MeshBVH(
      new BufferGeometry()
        .setAttribute('position', this.positions)
        .setIndex(new BufferAttribute(indices, 1)),
      { targetLeafSize: LEAF_TRIANGLE_COUNT }
    );
  }

  /** Returns the first point where `ray` enters the skin; null for a miss or the neck's cap. */
  castRay(ray: Ray, maxDistanceMm = Infinity): Vector3 | null {
    const hit = this.bvh.raycastFirst(ray, FrontSide, 0, maxDistanceMm);
    if (!hit?.face) {
      return null;
    }
    // The cap is a fan around the last vertex.
    const capVertex = this.positions.count - 1;
    const { a, b, c } = hit.face;
    return a === capVertex || b === capVertex || c === capVertex ? null : hit.point;
  }

  /** The normal N of docs/meshes.md, which the server computes in the same way. */
  measureNormal(point: Vector3): Vector3 {
    const { vertices, nearestVertex } = this.vertexIndex.findNearby(
      point,
      NORMAL_RADIUS_MM
    );
    const nearestNormal = new Vector3().fromBufferAttribute(this.normals, nearestVertex);
    const normals = this.normals.array;
    const sum = nearestNormal.clone();
    for (const vertex of vertices) {
      const x = normals[vertex * 3]!;
      const y = normals[vertex * 3 + 1]!;
      const z = normals[vertex * 3 + 2]!;
      const isSameSide =
        x * nearestNormal.x + y * nearestNormal.y + z * nearestNormal.z > 0;
      if (isSameSide && vertex !== nearestVertex) {
        sum.set(sum.x + x, sum.y + y, sum.z + z);
      }
    }
    return sum.normalize();
  }
}
