import { FRAME_HEIGHT, FRAME_WIDTH } from '../../../src/detection';
import type { sceneSwitch } from './switches';

export interface Scene {
  /** As a fraction of the frame's width. */
  offsetX: number;
  scale: number;
  /** Multiplies the width alone, which foreshortens the board. */
  widthScale: number;
  brightness: number;
  /** The blur's standard deviation, as a fraction of the frame's width. */
  blur: number;
  /** Whether OCCLUDER is drawn over the picture. */
  isOccluded: boolean;
}

export const BACKDROP_COLOR = '#39434d';

/** An ellipse over the board in a sample clip's first frame, in fractions of the frame. */
export const OCCLUDER = {
  x: 0.31,
  y: 0.37,
  radiusX: 0.09,
  radiusY: 0.055,
  color: '#b08d70',
};

const NORMAL_SCENE: Scene = {
  offsetX: 0,
  scale: 1,
  widthScale: 1,
  brightness: 1,
  blur: 0,
  isOccluded: false,
};

export const SCENES: Record<(typeof sceneSwitch.options)[number], Scene> = {
  normal: NORMAL_SCENE,
  'no board': { ...NORMAL_SCENE, offsetX: -0.38 },
  'no player': { ...NORMAL_SCENE, offsetX: 0.56 },
  'too far': { ...NORMAL_SCENE, scale: 0.4 },
  'too dark': { ...NORMAL_SCENE, brightness: 0.3 },
  covered: { ...NORMAL_SCENE, isOccluded: true },
  'side-on': { ...NORMAL_SCENE, widthScale: 0.42 },
  blurred: { ...NORMAL_SCENE, blur: 0.006 },
};

function drawOccluder(context: OffscreenCanvasRenderingContext2D): void {
  const { x, y, radiusX, radiusY, color } = OCCLUDER;
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(
    x * FRAME_WIDTH,
    y * FRAME_HEIGHT,
    radiusX * FRAME_WIDTH,
    radiusY * FRAME_HEIGHT,
    0,
    0,
    2 * Math.PI
  );
  context.fill();
}

/** Draws the video's picture into one frame of the models' size, as `scene` alters it. */
export function drawScene(
  context: OffscreenCanvasRenderingContext2D,
  video: HTMLVideoElement,
  { offsetX, scale, widthScale, brightness, blur, isOccluded }: Scene
): void {
  const { videoWidth, videoHeight } = video;
  const fitScale = Math.min(FRAME_WIDTH / videoWidth, FRAME_HEIGHT / videoHeight) * scale;
  const [width, height] = [videoWidth * fitScale * widthScale, videoHeight * fitScale];
  context.fillStyle = BACKDROP_COLOR;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.filter = blur === 0 ? 'none' : `blur(${blur * FRAME_WIDTH}px)`;
  context.drawImage(
    video,
    (FRAME_WIDTH - width) / 2 + offsetX * FRAME_WIDTH,
    (FRAME_HEIGHT - height) / 2,
    width,
    height
  );
  context.filter = 'none';
  if (isOccluded) {
    drawOccluder(context);
  }
  context.fillStyle = `rgba(0, 0, 0, ${1 - brightness})`;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
}
