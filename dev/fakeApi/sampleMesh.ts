import sampleMeshUrl from '../samples/shoulder.glb';

export async function readSampleMesh(): Promise<ArrayBuffer> {
  return (await fetch(sampleMeshUrl)).arrayBuffer();
}
