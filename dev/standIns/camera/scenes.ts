import { FRAME_HEIGHT, FRAME_WIDTH } from '../../../src/detection';
import type { sceneSwitch } from './switches';

export interface Scene {
  /** As a fraction of the frame's width. */
  offsetX: number;
  scale: number;
  brightness: number;
}

export const BACKDROP_COLOR = '#39434d';

const NORMAL_SCENE: Scene = { offsetX: 0, scale: 1, brightness: 1 };

export const SCENES: Record<(typeof sceneSwitch.options)[number], Scene> = {
  normal: NORMAL_SCENE,
  'no board': { ...NORMAL_SCENE, offsetX: -0.38 },
  'no player': { ...NORMAL_SCENE, offsetX: 0.56 },
  'too far': { ...NORMAL_SCENE, scale: 0.4 },
  'too dark': { ...NORMAL_SCENE, brightness: 0.3 },
};

/** Draws the video's picture into one frame of the models' size, as `scene` alters it. */
export function drawScene(
  context: OffscreenCanvasRenderingContext2D,
  video: HTMLVideoElement,
  { offsetX, scale, brightness }: Scene
): void {
  const { videoWidth, videoHeight } = video;
  const fitScale = Math.min(FRAME_WIDTH / videoWidth, FRAME_HEIGHT / videoHeight) * scale;
  const [width, height] = [videoWidth * fitScale, videoHeight * fitScale];
  context.fillStyle = BACKDROP_COLOR;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.drawImage(
    video,
    (FRAME_WIDTH - width) / 2 + offsetX * FRAME_WIDTH,
    (FRAME_HEIGHT - height) / 2,
    width,
    height
  );
  context.fillStyle = `rgba(0, 0, 0, ${1 - brightness})`;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
}
