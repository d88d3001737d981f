import { type BufferGeometry, Mesh } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

/** Reads a published GLB: one indexed primitive with normals. Rejects for anything else. */
export async function parseMesh(glb: ArrayBuffer): Promise<BufferGeometry> {
  const { scene } = await new GLTFLoader().parseAsync(glb, '');
  const [node] = scene.children;
  const geometry: BufferGeometry | null = node instanceof Mesh ? node.geometry : null;
  if (!geometry?.index || !geometry.hasAttribute('normal')) {
    throw new Error('The GLB has no indexed mesh with normals');
  }
  return geometry;
}
