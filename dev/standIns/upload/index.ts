import type { UploadServices } from '../../../src/services/upload';
import type { StandInContext } from '../context';
import { createCompressorStandIn } from './compressor';
import { createSendChunkStandIn } from './sendChunk';

export function createUploadStandIns(context: StandInContext): UploadServices {
  return {
    compressor: createCompressorStandIn(context),
    sendChunk: createSendChunkStandIn(context),
  };
}
