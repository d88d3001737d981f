import type { Point } from '../detection';
import { computeBoardCenter } from '../detection/board';
import { measureDistance } from '../detection/frame';
import { clamp } from '../domain/clamp';
import { MIN_PASS_DURATION_S } from '../domain/passQuality';
import type { PassNumber, RecordedPass } from '../domain/scanSession';
import type { CameraSample } from '../services/camera';
import { measureRotationDeg } from './heading';

/** The arc spans 90°. It counts as complete slightly earlier, to allow for aim. */
const ARC_LENGTH_DEG = 87;
const WRONG_WAY_DEG = -10;
/** Long enough to average out the sway of a step. */
const SPEED_WINDOW_S = 2;
/** 20% above the speed that completes the arc in the shortest pass allowed. */
const MAX_ROTATION_DEG_PER_S = (1.2 * ARC_LENGTH_DEG) / MIN_PASS_DURATION_S;
/** In frame heights per second. */
const MAX_BOARD_SPEED = 0.08;

interface MotionSample {
  timestampS: number;
  positionDeg: number;
  boardCenter: Point | null;
}

export interface PassProgress {
  passNumber: PassNumber;
  elapsedS: number;
  frameCount: number;
  usableFrameCount: number;
  /** The latest reading; null while the rotation sensor has given none. */
  headingDeg: number | null;
  /** Along the arc from where the pass began; negative in the wrong direction. */
  positionDeg: number;
  /** The furthest position with the board in view, so that looking away does not count. */
  reachedDeg: number;
  /** Oldest first, spanning the speed window. */
  motion: readonly MotionSample[];
}

export function createPassProgress(passNumber: PassNumber): PassProgress {
  return {
    passNumber,
    elapsedS: 0,
    frameCount: 0,
    usableFrameCount: 0,
    headingDeg: null,
    positionDeg: 0,
    reachedDeg: 0,
    motion: [],
  };
}

export function updatePassProgress(
  progress: PassProgress,
  { timestampS, analysis: { board }, headingDeg }: CameraSample
): PassProgress {
  const rotationDeg =
    progress.headingDeg === null || headingDeg === null
      ? 0
      : measureRotationDeg(progress.headingDeg, headingDeg);
  // Pass 1 walks toward the player's left, which turns the lens anticlockwise.
  const positionDeg =
    progress.positionDeg + (progress.passNumber === 1 ? rotationDeg : -rotationDeg);
  const motion = [
    ...progress.motion,
    { timestampS, positionDeg, boardCenter: board && computeBoardCenter(board.corners) },
  ];
  const windowStartIndex = motion.findIndex(
    (sample) => sample.timestampS > timestampS - SPEED_WINDOW_S
  );
  const previousTimestampS = progress.motion.at(-1)?.timestampS ?? timestampS;

  return {
    passNumber: progress.passNumber,
    elapsedS: progress.elapsedS + (timestampS - previousTimestampS),
    frameCount: progress.frameCount + 1,
    usableFrameCount: progress.usableFrameCount + (board?.isUsable ? 1 : 0),
    headingDeg: headingDeg ?? progress.headingDeg,
    positionDeg,
    reachedDeg: board ? Math.max(progress.reachedDeg, positionDeg) : progress.reachedDeg,
    motion: motion.slice(Math.max(windowStartIndex - 1, 0)),
  };
}

/** Judges by the phone's rotation and by the board's movement across the picture. */
export function isMovingTooFast({ motion }: PassProgress): boolean {
  const [first, last] = [motion[0], motion.at(-1)];
  if (!first || !last) {
    return false;
  }
  const durationS = Math.max(last.timestampS - first.timestampS, SPEED_WINDOW_S);
  const rotationDeg = Math.abs(last.positionDeg - first.positionDeg);
  const boardDistance =
    first.boardCenter && last.boardCenter
      ? measureDistance(first.boardCenter, last.boardCenter)
      : 0;
  return (
    rotationDeg / durationS > MAX_ROTATION_DEG_PER_S ||
    boardDistance / durationS > MAX_BOARD_SPEED
  );
}

export function isMovingWrongWay({ positionDeg }: PassProgress): boolean {
  return positionDeg < WRONG_WAY_DEG;
}

/** Converts a position along the arc to 0..1. */
export function getArcFraction(positionDeg: number): number {
  return clamp(positionDeg / ARC_LENGTH_DEG, 0, 1);
}

export type PassMeasurements = Pick<RecordedPass, 'boardCoveragePct' | 'arcPct'>;

export function getPassMeasurements(progress: PassProgress): PassMeasurements {
  return {
    boardCoveragePct:
      (100 * progress.usableFrameCount) / Math.max(progress.frameCount, 1),
    arcPct:
      progress.headingDeg === null ? null : 100 * getArcFraction(progress.reachedDeg),
  };
}
