import type { UploadServices } from '../../upload';

export function createUploadServices(): UploadServices {
  return {};
}
