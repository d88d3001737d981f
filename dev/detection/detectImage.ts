/** Runs the shipped models on a photo. Results are in pixels of the photo as displayed. */
import sharp from 'sharp';
import { mapFrameToView } from '../../src/capture/overlayGeometry';
import { INITIAL_TRACKER_STATE, type Point } from '../../src/detection';
import { decodeBoard, MIN_BOARD_SCORE } from '../../src/detection/board';
import { isSettled, SEED_REGIONS } from '../../src/detection/playerTracker';
import { analyzeFrameAsync, type AsyncModelRunners } from './liteRtModels';
import { resizeFrame } from './resizeFrame';

export type PixelPoint = [x: number, y: number];

interface Photo {
  frame: ArrayBuffer;
  mapToPixels: (point: Point) => PixelPoint;
}

/** The camera delivers no more than this, and the resizer aliases on larger images. */
const MAX_SHORT_SIDE = 1080;
/** The tracker sees a photo as a video held still for at most this many frames. */
const MAX_FRAME_COUNT = 20;
const SETTLED_FRAME_COUNT = 4;

async function readPhoto(
  source: string | Buffer,
  orientation: 'upright' | 'portrait'
): Promise<Photo> {
  const { width, height } = (await sharp(source).metadata()).autoOrient;
  const isTurned = orientation === 'portrait' && width > height;
  const { data, info } = await sharp(source)
    .autoOrient()
    .rotate(isTurned ? 90 : 0)
    .resize(MAX_SHORT_SIDE, MAX_SHORT_SIDE, { fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const image = { pixels: data, width: info.width, height: info.height };
  return {
    frame: resizeFrame(image),
    mapToPixels: (point) => {
      const pixel = mapFrameToView(point, image);
      const [u, v] = [pixel.x / image.width, pixel.y / image.height];
      const [x, y] = isTurned ? [v, 1 - u] : [u, v];
      return [Math.round(x * width * 10) / 10, Math.round(y * height * 10) / 10];
    },
  };
}

/** The board has no up, so a landscape photo is turned to fill the portrait frame. */
export async function detectBoard(
  source: string | Buffer,
  runners: AsyncModelRunners
): Promise<PixelPoint[] | null> {
  const { frame, mapToPixels } = await readPhoto(source, 'portrait');
  const [output] = await runners.board([frame]);
  const board = decodeBoard(new Float32Array(output!), MIN_BOARD_SCORE);
  return board?.corners.map(mapToPixels) ?? null;
}

export async function detectPlayer(
  source: string | Buffer,
  runners: AsyncModelRunners
): Promise<{ head: PixelPoint; shoulders: PixelPoint[] } | null> {
  const { frame, mapToPixels } = await readPhoto(source, 'upright');
  const boardOutputs = await runners.board([frame]);
  const stillRunners = { ...runners, board: async () => boardOutputs };
  let state = INITIAL_TRACKER_STATE;
  let settledFrameCount = 0;
  while (
    state.player.frameIndex < MAX_FRAME_COUNT &&
    settledFrameCount < SETTLED_FRAME_COUNT
  ) {
    ({ state } = await analyzeFrameAsync(frame, stillRunners, state));
    settledFrameCount = isSettled(state.player) ? settledFrameCount + 1 : 0;
    if (state.player.pose === null && state.player.seedIndex >= SEED_REGIONS.length) {
      return null;
    }
  }
  const player = state.player.pose?.player;
  return player
    ? { head: mapToPixels(player.head), shoulders: player.shoulders.map(mapToPixels) }
    : null;
}
