import { Canvas } from '@react-three/fiber/native';
import type { ReactElement } from 'react';
import type { SceneCanvasProps } from '../../placement';

export function SceneCanvas({ scene, camera, onReady }: SceneCanvasProps): ReactElement {
  return (
    <Canvas
      scene={scene}
      camera={camera}
      frameloop="demand"
      // Disables the canvas's own PanResponder, which would claim every touch.
      pointerEvents="none"
      onCreated={({ invalidate }) => onReady(() => invalidate())}
    />
  );
}
