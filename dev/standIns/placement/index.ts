import type { PlacementServices } from '../../../src/services/placement';
import type { StandInContext } from '../context';

export function createPlacementStandIns(_context: StandInContext): PlacementServices {
  return {};
}
