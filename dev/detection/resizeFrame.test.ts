import { mapFrameToView } from '../../src/capture/overlayGeometry';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../src/detection';
import { resizeFrame } from './resizeFrame';

const RED_SQUARE = { pixels: new Uint8Array([255, 0, 0]), width: 1, height: 1 };

function readPixel(frame: ArrayBuffer, column: number, row: number) {
  const offset = (row * FRAME_WIDTH + column) * 3;
  return [...new Float32Array(frame).subarray(offset, offset + 3)];
}

describe('resizeFrame', () => {
  it('centres the image between black bars, as RGB in 0..1', () => {
    const frame = resizeFrame(RED_SQUARE);

    expect(readPixel(frame, 0, 111)).toEqual([0, 0, 0]);
    expect(readPixel(frame, 0, 112)).toEqual([1, 0, 0]);
    expect(readPixel(frame, 0, 400)).toEqual([0, 0, 0]);
  });

  it('interpolates between neighbouring pixels', () => {
    const pixels = new Uint8Array([0, 0, 0, 255, 255, 255]);

    const frame = resizeFrame({ pixels, width: 2, height: 1 });

    expect(readPixel(frame, FRAME_WIDTH / 2, FRAME_HEIGHT / 2)[0]).toBeCloseTo(0.5);
  });
});

describe('mapFrameToView', () => {
  it('removes the black bars', () => {
    expect(mapFrameToView({ x: 1, y: 112 / FRAME_HEIGHT }, RED_SQUARE)).toEqual({
      x: 1,
      y: 0,
    });
  });
});
