import sharp from 'sharp';
import { INITIAL_TRACKER_STATE, type Player, type Point } from '../../src/detection';
import { decodeBoard } from '../../src/detection/board';
import { isSettled, SEED_REGIONS } from '../../src/detection/playerTracker';
import { analyzeFrameAsync, type AsyncModelRunners } from './liteRtModels';
import { mapToImage, resizeFrame, type RgbImage } from './resizeFrame';

export type PixelPoint = [x: number, y: number];

export interface ImageDetection {
  boardCorners: PixelPoint[] | null;
  headCenter: PixelPoint | null;
  shoulderPoints: PixelPoint[] | null;
}

/** The camera delivers no more than this, and the resizer aliases on larger images. */
const MAX_SHORT_SIDE = 1080;
/** The tracker sees a photo as a video held still for at most this many frames. */
const MAX_FRAME_COUNT = 16;
const SETTLED_FRAME_COUNT = 3;

async function readImage(source: string | Buffer, angle: number): Promise<RgbImage> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .rotate(angle)
    .resize(MAX_SHORT_SIDE, MAX_SHORT_SIDE, { fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function findPlayer(
  frame: ArrayBuffer,
  runners: AsyncModelRunners
): Promise<Player | null> {
  const boardOutputs = await runners.board([frame]);
  const stillRunners = { ...runners, board: async () => boardOutputs };
  let state = INITIAL_TRACKER_STATE;
  let settledFrameCount = 0;
  while (state.frameIndex < MAX_FRAME_COUNT && settledFrameCount < SETTLED_FRAME_COUNT) {
    ({ state } = await analyzeFrameAsync(frame, stillRunners, state));
    settledFrameCount = isSettled(state) ? settledFrameCount + 1 : 0;
    if (state.pose === null && state.seedIndex >= SEED_REGIONS.length) {
      break;
    }
  }
  return state.pose?.player ?? null;
}

/** Runs the shipped models on a photo. Results are in pixels of the photo as displayed. */
export async function detectImage(
  source: string | Buffer,
  runners: AsyncModelRunners
): Promise<ImageDetection> {
  const { width, height } = (await sharp(source).metadata()).autoOrient;
  const upright = await readImage(source, 0);
  const uprightFrame = resizeFrame(upright);
  const player = await findPlayer(uprightFrame, runners);

  // The board has no up, so a landscape photo is turned to fill the portrait frame.
  const isLandscape = width > height;
  const portrait = isLandscape ? await readImage(source, 90) : upright;
  const [boardOutput] = await runners.board([
    isLandscape ? resizeFrame(portrait) : uprightFrame,
  ]);
  const board = decodeBoard(new Float32Array(boardOutput!));

  const mapToPhoto = (point: Point, image: RgbImage): PixelPoint => {
    const pixel = mapToImage(point, image);
    const [u, v] = [pixel.x / image.width, pixel.y / image.height];
    const [x, y] = image === upright ? [u, v] : [v, 1 - u];
    return [Math.round(x * width * 10) / 10, Math.round(y * height * 10) / 10];
  };
  return {
    boardCorners: board && board.corners.map((corner) => mapToPhoto(corner, portrait)),
    headCenter: player && mapToPhoto(player.head, upright),
    shoulderPoints: player && player.shoulders.map((point) => mapToPhoto(point, upright)),
  };
}
