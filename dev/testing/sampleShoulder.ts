import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Vector3 } from 'three';
import { parseMesh } from '../../src/domain/placement/parseMesh';
import { measureShoulder } from '../../src/domain/placement/shoulder';

export function readSampleGlb() {
  return new Uint8Array(readFileSync(path.join(__dirname, '../samples/shoulder.glb')))
    .buffer;
}

/** The sample mesh, scaled, and without the triangles whose first vertex is `isRemoved`. */
export async function createSampleShoulder({
  scale = 1,
  isRemoved = (_point) => false,
} = {}) {
  const geometry = (await parseMesh(readSampleGlb())).scale(scale, scale, scale);
  const indices = geometry.index.array;
  const point = new Vector3();
  geometry.setIndex(
    Array.from(indices).filter((_, offset) => {
      point.fromBufferAttribute(
        geometry.attributes.position,
        indices[offset - (offset % 3)]
      );
      return !isRemoved(point);
    })
  );
  return measureShoulder(geometry);
}
