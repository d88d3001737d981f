import { createElement, lazy } from 'react';
import type { PlacementServices } from '../../../src/services/placement';
import type { StandInContext } from '../context';
import { graphicsSwitch } from './switches';

const BrowserCanvas = lazy(() => import('./SceneCanvas'));

export function createPlacementStandIns({ switches }: StandInContext): PlacementServices {
  return {
    SceneCanvas(props) {
      if (switches.get(graphicsSwitch) === 'broken') {
        throw new Error('The WebGL context could not be created');
      }
      return createElement(BrowserCanvas, props);
    },
  };
}
