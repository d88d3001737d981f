import type { CameraServices } from '../../camera';

export function createCameraServices(): CameraServices {
  return {};
}
