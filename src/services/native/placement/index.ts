import { lazy } from 'react';
import type { PlacementServices } from '../../placement';
import { installThreeGlobals } from './threeGlobals';

async function loadSceneCanvas(): Promise<{ default: PlacementServices['SceneCanvas'] }> {
  installThreeGlobals();
  const { SceneCanvas } = await import('./SceneCanvas');
  return { default: SceneCanvas };
}

export function createPlacementServices(): PlacementServices {
  return { SceneCanvas: lazy(loadSceneCanvas) };
}
