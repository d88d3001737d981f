/**
 * Keeps a partly covered board that the model alone rejects. With two of its seven rows
 * hidden, the board looks like a 5×5 one, which the model is trained to score low. A low
 * score is therefore accepted where a board was just detected.
 */
import {
  type Board,
  BOARD_OUTPUT,
  computeBoardCenter,
  decodeBoard,
  measureBoardHeight,
  MIN_BOARD_SCORE,
  readCorners,
} from './board';
import { measureDistance } from './frame';

export interface BoardTrack {
  /** From the latest detection. */
  corners: Board['corners'];
  /** Consecutive frames without a detection or a partial match. */
  missCount: number;
}

export interface BoardStep {
  board: Board | null;
  /** The track to pass with the next frame. */
  track: BoardTrack | null;
}

/** Replaces MIN_BOARD_SCORE for a quad whose corners match the track's. */
const MIN_TRACKED_SCORE = 0.5;
/** A quad on the visible part of a board mostly scores above this, and other objects below. */
const MIN_PARTIAL_MATCH_SCORE = 0.01;
/** In board heights: enough for camera shake, and less than two rows. */
const MAX_CORNER_OFFSET = 0.2;
/** In board heights: a quad whose centre is this near lies on the tracked board. */
const MAX_CENTER_OFFSET = 0.4;
/** About half a second. */
const MAX_MISS_COUNT = 5;

function hasMatchingCorners(quad: Board['corners'], { corners }: BoardTrack): boolean {
  'worklet';
  const maxDistance = MAX_CORNER_OFFSET * measureBoardHeight(corners);
  return corners.every(
    (corner, index) => measureDistance(corner, quad[index]!) <= maxDistance
  );
}

function isOnTrackedBoard(quad: Board['corners'], { corners }: BoardTrack): boolean {
  'worklet';
  const distance = measureDistance(computeBoardCenter(quad), computeBoardCenter(corners));
  return distance <= MAX_CENTER_OFFSET * measureBoardHeight(corners);
}

/** Decodes the board model's output, given the previous frame's track. */
export function trackBoard(output: Float32Array, track: BoardTrack | null): BoardStep {
  'worklet';
  const quad = readCorners(output);
  const isTracked = track !== null && hasMatchingCorners(quad, track);
  const board = decodeBoard(output, isTracked ? MIN_TRACKED_SCORE : MIN_BOARD_SCORE);
  if (board !== null) {
    return { board, track: { corners: board.corners, missCount: 0 } };
  }
  if (track === null) {
    return { board: null, track: null };
  }

  const isOnBoard = isOnTrackedBoard(quad, track);
  const isPartialMatch =
    isOnBoard && output[BOARD_OUTPUT.boardScore]! >= MIN_PARTIAL_MATCH_SCORE;
  const missCount = isPartialMatch ? 0 : track.missCount + 1;
  if (missCount > MAX_MISS_COUNT) {
    return { board: null, track: null };
  }
  // The quad is misaligned, so neither its corners nor its usable score can be trusted.
  const { corners } = track;
  return {
    board: isOnBoard ? { corners, isUsable: false, issue: 'covered' } : null,
    track: { corners, missCount },
  };
}
