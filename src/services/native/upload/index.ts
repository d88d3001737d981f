import type { UploadServices } from '../../upload';
import { createCompressor, removeTemporaryOutputs } from './compressor';
import { sendChunk } from './sendChunk';

export function createUploadServices(): UploadServices {
  // A failed clean-up is repeated after the next compression and at the next launch.
  const startupCleanup = removeTemporaryOutputs().catch(() => {});
  return { compressor: createCompressor(startupCleanup), sendChunk };
}
