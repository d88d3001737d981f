import { FRAME_HEIGHT, FRAME_WIDTH, type Point } from '../../src/detection';
import { clamp } from '../../src/domain/clamp';

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Maps a point of the frame that resizeFrame made from image back to image pixels. */
export function mapToImage(point: Point, image: RgbImage): Point {
  const scale = Math.max(image.width / FRAME_WIDTH, image.height / FRAME_HEIGHT);
  return {
    x: (point.x - 0.5) * FRAME_WIDTH * scale + image.width / 2,
    y: (point.y - 0.5) * FRAME_HEIGHT * scale + image.height / 2,
  };
}

/** Does what the phone's GPU resizer does in 'contain' mode: one bilinear tap a pixel. */
export function resizeFrame(image: RgbImage): ArrayBuffer {
  const { pixels, width, height } = image;
  const frame = new Float32Array(FRAME_WIDTH * FRAME_HEIGHT * 3);
  for (let row = 0; row < FRAME_HEIGHT; row++) {
    for (let column = 0; column < FRAME_WIDTH; column++) {
      const point = { x: (column + 0.5) / FRAME_WIDTH, y: (row + 0.5) / FRAME_HEIGHT };
      const source = mapToImage(point, image);
      if (source.x < 0 || source.x > width || source.y < 0 || source.y > height) {
        continue;
      }
      const x = clamp(source.x - 0.5, 0, width - 1);
      const y = clamp(source.y - 0.5, 0, height - 1);
      const [left, right] = [Math.floor(x) * 3, Math.ceil(x) * 3];
      for (let channel = 0; channel < 3; channel++) {
        const top = Math.floor(y) * width * 3 + channel;
        const bottom = Math.ceil(y) * width * 3 + channel;
        const value = interpolate(
          interpolate(pixels[top + left]!, pixels[top + right]!, x % 1),
          interpolate(pixels[bottom + left]!, pixels[bottom + right]!, x % 1),
          y % 1
        );
        frame[(row * FRAME_WIDTH + column) * 3 + channel] = value / 255;
      }
    }
  }
  return frame.buffer;
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
