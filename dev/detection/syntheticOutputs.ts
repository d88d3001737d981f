/** Model outputs built from a description, for tests and the JavaScript benchmark. */
import type { Point } from '../../src/detection';
import { BOARD_OUTPUT } from '../../src/detection/board';
import { HEATMAP_SIZE, LANDMARK_COUNT } from '../../src/detection/heatmap';
import {
  LANDMARK,
  POSE_INPUT_SIZE,
  POSE_OUTPUT,
  VALUES_PER_LANDMARK,
} from '../../src/detection/pose';

type BoardValues = Record<keyof typeof BOARD_OUTPUT, number>;
/** Positions are fractions of the pose region. */
type Landmarks = Record<keyof typeof LANDMARK, Point>;

const UPRIGHT_LANDMARKS: Landmarks = {
  leftEar: { x: 34 / 64, y: 12 / 64 },
  rightEar: { x: 30 / 64, y: 12 / 64 },
  leftShoulder: { x: 38 / 64, y: 18 / 64 },
  rightShoulder: { x: 26 / 64, y: 18 / 64 },
  bodyCenter: { x: 0.5, y: 0.5 },
  bodyExtent: { x: 0.5, y: 0.125 },
};

/** By default a usable board that faces the camera; left, width and height are fractions. */
export function createBoardOutput({
  left = 0.125,
  width = 0.2,
  height = 0.16,
  ...overrides
}: Partial<
  BoardValues & Record<'left' | 'width' | 'height', number>
> = {}): Float32Array<ArrayBuffer> {
  const values: BoardValues = {
    boardScore: 1,
    usableScore: 1,
    occludedShare: 0,
    lastCorrection: 0,
    brightness: 0.5,
    ...overrides,
  };
  const [top, right, bottom] = [0.25, left + width, 0.25 + height];
  const output = new Float32Array(BOARD_OUTPUT.brightness + 1);
  output.set([left, top, right, top, right, bottom, left, bottom]);
  for (const [name, index] of Object.entries(BOARD_OUTPUT)) {
    output[index] = values[name as keyof BoardValues];
  }
  return output;
}

/** By default a confident, upright person; each heatmap peaks in a single cell. */
export function createPoseOutputs({
  presence = 1,
  confidence = 0.9,
  regressionError = 0,
  ...overrides
}: Partial<
  Landmarks & Record<'presence' | 'confidence' | 'regressionError', number>
> = {}): ArrayBuffer[] {
  const points = { ...UPRIGHT_LANDMARKS, ...overrides };
  const landmarks = new Float32Array(LANDMARK_COUNT * VALUES_PER_LANDMARK);
  const heatmap = new Float32Array(HEATMAP_SIZE ** 2 * LANDMARK_COUNT).fill(-30);
  for (const [name, index] of Object.entries(LANDMARK)) {
    const { x, y } = points[name as keyof Landmarks];
    const regressed = [(x + regressionError) * POSE_INPUT_SIZE, y * POSE_INPUT_SIZE];
    landmarks.set(regressed, index * VALUES_PER_LANDMARK);
    const cell =
      Math.round(y * HEATMAP_SIZE) * HEATMAP_SIZE + Math.round(x * HEATMAP_SIZE);
    heatmap[cell * LANDMARK_COUNT + index] = Math.log(confidence / (1 - confidence));
  }
  const outputs: ArrayBuffer[] = [];
  outputs[POSE_OUTPUT.landmarks] = landmarks.buffer;
  outputs[POSE_OUTPUT.presence] = new Float32Array([presence]).buffer;
  outputs[POSE_OUTPUT.heatmap] = heatmap.buffer;
  return outputs;
}
