import type { PlacementServices } from '../../placement';

export function createPlacementServices(): PlacementServices {
  return {};
}
