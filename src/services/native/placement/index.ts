import { lazy } from 'react';
import type { PlacementServices } from '../../placement';
import { installThreeGlobals } from './threeGlobals';

export function createPlacementServices(): PlacementServices {
  installThreeGlobals();
  return {
    SceneCanvas: lazy(async () => ({
      default: (await import('./SceneCanvas')).SceneCanvas,
    })),
  };
}
