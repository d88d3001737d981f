import { Canvas } from '@react-three/fiber';
import type { ReactElement } from 'react';
import type { SceneCanvasProps } from '../../../src/services/placement';

export default function SceneCanvas({
  scene,
  camera,
  onReady,
}: SceneCanvasProps): ReactElement {
  return (
    <Canvas
      scene={scene}
      camera={camera}
      frameloop="demand"
      style={{ pointerEvents: 'none' }}
      onCreated={({ invalidate }) => onReady(() => invalidate())}
    />
  );
}
