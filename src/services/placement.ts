import type { ComponentType } from 'react';
import type { PerspectiveCamera, Scene } from 'three';

export interface SceneCanvasProps {
  scene: Scene;
  camera: PerspectiveCamera;
  /** Called for each new GL context. The canvas draws only when `requestFrame` is called. */
  onReady(requestFrame: () => void): void;
}

export interface PlacementServices {
  /** A transparent canvas that fills its parent. Suspends while its 3D code loads. */
  SceneCanvas: ComponentType<SceneCanvasProps>;
}
