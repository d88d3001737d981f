import type { UploadServices } from '../../../src/services/upload';
import type { StandInContext } from '../context';

export function createUploadStandIns(_context: StandInContext): UploadServices {
  return {};
}
