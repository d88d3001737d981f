import type { CameraServices } from '../../../src/services/camera';
import type { StandInContext } from '../context';

export function createCameraStandIns(_context: StandInContext): CameraServices {
  return {};
}
