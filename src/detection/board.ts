import { computeMidpoint, measureDistance, type Point } from './frame';

/** Why the maker could not decode a board that is in view. */
type BoardIssue = 'covered' | 'too_far' | 'too_steep' | 'too_dark' | 'blurred';

export interface Board {
  /** The pattern's outer corners, clockwise from its top left as printed. */
  corners: [Point, Point, Point, Point];
  /** Whether the frame counts toward coverage. */
  isUsable: boolean;
  /** The likeliest cause when isUsable is false, otherwise null. */
  issue: BoardIssue | null;
}

/** Below this mean luma a frame is too dark to scan. */
export const MIN_BRIGHTNESS = 0.14;

/** Indices in the board model's output, after its eight corner coordinates. */
export const BOARD_OUTPUT = {
  boardScore: 8,
  usableScore: 9,
  occludedShare: 10,
  lastCorrection: 11,
  brightness: 12,
} as const;

/** High, since a smaller ChArUco pattern can score 0.9 as a partly covered board. */
export const MIN_BOARD_SCORE = 0.98;
/** Above 0.5, since accepting a scan that the maker cannot use is the costlier error. */
const MIN_USABLE_SCORE = 0.7;
/** As a fraction of the board's width: more means that refinement did not converge. */
const MAX_LAST_CORRECTION = 0.05;
const MAX_OCCLUDED_SHARE = 0.2;
/** The board's height over its width. */
const BOARD_ASPECT_RATIO = 7 / 5;
/** 150 px of a 1920 px frame: narrower boards stop decoding under normal lens blur. */
const MIN_BOARD_WIDTH = 150 / 1920;
/** The cosine of 55°. */
const MIN_FORESHORTENING = 0.57;

export function computeBoardCenter(corners: Board['corners']): Point {
  'worklet';
  return computeMidpoint(corners[0], corners[2]);
}

export function measureBoardHeight(corners: Board['corners']): number {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return measureDistance(
    computeMidpoint(topLeft, topRight),
    computeMidpoint(bottomLeft, bottomRight)
  );
}

function diagnoseIssue(corners: Board['corners'], output: Float32Array): BoardIssue {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const width = measureDistance(
    computeMidpoint(topLeft, bottomLeft),
    computeMidpoint(topRight, bottomRight)
  );
  const height = measureBoardHeight(corners);
  const facingWidth = Math.max(width, height / BOARD_ASPECT_RATIO);
  const foreshortening = Math.min(width, height / BOARD_ASPECT_RATIO) / facingWidth;

  if (output[BOARD_OUTPUT.occludedShare]! > MAX_OCCLUDED_SHARE) {
    return 'covered';
  }
  if (facingWidth < MIN_BOARD_WIDTH) {
    return 'too_far';
  }
  if (foreshortening < MIN_FORESHORTENING) {
    return 'too_steep';
  }
  return output[BOARD_OUTPUT.brightness]! < MIN_BRIGHTNESS ? 'too_dark' : 'blurred';
}

/** Returns the model's best quad, whether or not it encloses a board. */
export function readCorners(output: Float32Array): Board['corners'] {
  'worklet';
  const readCorner = (index: number): Point => ({
    x: output[2 * index]!,
    y: output[2 * index + 1]!,
  });
  return [readCorner(0), readCorner(1), readCorner(2), readCorner(3)];
}

/** Decodes the board model's output; returns null when no board reaches minScore. */
export function decodeBoard(output: Float32Array, minScore: number): Board | null {
  'worklet';
  const isFound =
    output[BOARD_OUTPUT.boardScore]! >= minScore &&
    output[BOARD_OUTPUT.lastCorrection]! <= MAX_LAST_CORRECTION;
  if (!isFound) {
    return null;
  }
  const corners = readCorners(output);
  const isUsable = output[BOARD_OUTPUT.usableScore]! >= MIN_USABLE_SCORE;
  return { corners, isUsable, issue: isUsable ? null : diagnoseIssue(corners, output) };
}
