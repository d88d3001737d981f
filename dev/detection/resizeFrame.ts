import { mapFrameToView } from '../../src/capture/overlayGeometry';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../src/detection';
import { clamp } from '../../src/domain/clamp';

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

interface Tap {
  first: number;
  second: number;
  fraction: number;
}

/** The two pixels that position lies between, or null when it is outside 0..length. */
function computeTap(position: number, length: number): Tap | null {
  if (position < 0 || position > length) {
    return null;
  }
  const index = clamp(position - 0.5, 0, length - 1);
  return { first: Math.floor(index), second: Math.ceil(index), fraction: index % 1 };
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Does what the phone's GPU resizer does in 'contain' mode: one bilinear tap a pixel. */
export function resizeFrame(image: RgbImage): ArrayBuffer {
  const { pixels, width, height } = image;
  const columnTaps = Array.from({ length: FRAME_WIDTH }, (_, column) =>
    computeTap(mapFrameToView({ x: (column + 0.5) / FRAME_WIDTH, y: 0 }, image).x, width)
  );
  const rowTaps = Array.from({ length: FRAME_HEIGHT }, (_, row) =>
    computeTap(mapFrameToView({ x: 0, y: (row + 0.5) / FRAME_HEIGHT }, image).y, height)
  );
  const sampleRow = (row: number, tap: Tap, channel: number): number =>
    interpolateValue(
      pixels[(row * width + tap.first) * 3 + channel]!,
      pixels[(row * width + tap.second) * 3 + channel]!,
      tap.fraction
    );

  const frame = new Float32Array(FRAME_WIDTH * FRAME_HEIGHT * 3);
  let offset = 0;
  for (const rowTap of rowTaps) {
    for (const columnTap of columnTaps) {
      for (let channel = 0; rowTap && columnTap && channel < 3; channel++) {
        const top = sampleRow(rowTap.first, columnTap, channel);
        const bottom = sampleRow(rowTap.second, columnTap, channel);
        frame[offset + channel] = interpolateValue(top, bottom, rowTap.fraction) / 255;
      }
      offset += 3;
    }
  }
  return frame.buffer;
}
