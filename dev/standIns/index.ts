import type { AppServices } from '../../src/services';
import { createCameraStandIns } from './camera';
import { createCoreStandIns, type StandInHost } from './core';
import { createVideoPlayer } from './createVideoPlayer';
import { createPlacementStandIns } from './placement';
import { createSheetStandIns } from './sheet';
import { createUploadStandIns } from './upload';

export function createStandInServices(host: StandInHost): AppServices {
  const core = createCoreStandIns(host);
  const context = { core, blobs: host.blobs, switches: host.switches };
  return {
    ...core,
    VideoPlayer: createVideoPlayer(host.blobs),
    ...createSheetStandIns(context),
    ...createCameraStandIns(context),
    ...createUploadStandIns(context),
    ...createPlacementStandIns(context),
  };
}
