/**
 * Chooses where the pose model looks. It runs once a frame, either on the tracked person
 * or on a seed region. While the tracked person is in doubt the two alternate, and the
 * likelier player wins: the confident, central one, who is not holding the book.
 */
import type { Board } from './board';
import { computeMidpoint } from './frame';
import type { Pose, PoseRegion } from './pose';

export interface PlayerTrack {
  pose: Pose | null;
  /** Consecutive failures to find pose again. */
  missCount: number;
  frameIndex: number;
  seedIndex: number;
}

export const INITIAL_PLAYER_TRACK: PlayerTrack = {
  pose: null,
  missCount: 0,
  frameIndex: 0,
  seedIndex: 0,
};

/** An adult at 1 m, then nearer, a child, nearer still, to each side, and far away. */
export const SEED_REGIONS: PoseRegion[] = [
  { center: { x: 0.5, y: 0.8 }, size: 1.65 },
  { center: { x: 0.5, y: 1 }, size: 2.4 },
  { center: { x: 0.5, y: 0.65 }, size: 1.1 },
  { center: { x: 0.5, y: 1.15 }, size: 2.9 },
  { center: { x: 0.72, y: 0.75 }, size: 1.3 },
  { center: { x: 0.28, y: 0.75 }, size: 1.3 },
  { center: { x: 0.5, y: 0.55 }, size: 0.7 },
];

const MAX_MISS_COUNT = 2;
const MIN_SETTLED_RANK = 0.7;
/** The distance from the frame's centre line within which a person is central. */
const CENTRAL_HALF_WIDTH = 0.15;
const OFF_CENTER_PENALTY = 3;
const MISS_PENALTY = 0.25;

function getBodyX(pose: Pose): number {
  'worklet';
  return computeMidpoint(pose.player.shoulders[0], pose.player.shoulders[1]).x;
}

function rankPose(pose: Pose, missCount: number): number {
  'worklet';
  const offCenter = Math.max(Math.abs(getBodyX(pose) - 0.5) - CENTRAL_HALF_WIDTH, 0);
  return pose.confidence - OFF_CENTER_PENALTY * offCenter - MISS_PENALTY * missCount;
}

/** The book is at the player's right, so its holder is behind it or left of it. */
function isBookHolder(pose: Pose, board: Board | null): boolean {
  'worklet';
  if (board === null) {
    return false;
  }
  const boardRight = Math.max(...board.corners.map((corner) => corner.x));
  return getBodyX(pose) < Math.min(boardRight, 0.5 - CENTRAL_HALF_WIDTH);
}

/** Whether the tracked person is surely the player, so that no seed needs trying. */
export function isSettled({ pose, missCount }: PlayerTrack): boolean {
  'worklet';
  return pose !== null && rankPose(pose, missCount) >= MIN_SETTLED_RANK;
}

/** Returns the pose to follow on the next frame, or null to try a seed. */
function getFollowedPose(track: PlayerTrack): Pose | null {
  'worklet';
  return isSettled(track) || track.frameIndex % 2 === 1 ? track.pose : null;
}

/** Returns the region in which to run the pose model on the next frame. */
export function selectRegion(track: PlayerTrack): PoseRegion {
  'worklet';
  return (
    getFollowedPose(track)?.region ?? SEED_REGIONS[track.seedIndex % SEED_REGIONS.length]!
  );
}

/** Moves the region halfway, since the model's estimate of unseen hips is noisy. */
function dampRegion(pose: Pose, previous: PoseRegion): Pose {
  'worklet';
  const center = computeMidpoint(previous.center, pose.region.center);
  return { ...pose, region: { center, size: (previous.size + pose.region.size) / 2 } };
}

/** Returns the next track, given what the pose model found in selectRegion(track). */
export function updatePlayerTrack(
  track: PlayerTrack,
  foundPose: Pose | null,
  board: Board | null
): PlayerTrack {
  'worklet';
  const pose =
    foundPose && !isBookHolder(foundPose, board)
      ? dampRegion(foundPose, selectRegion(track))
      : null;
  const frameIndex = track.frameIndex + 1;

  if (getFollowedPose(track) === null) {
    const isLikelier =
      pose !== null &&
      (track.pose === null || rankPose(pose, 0) > rankPose(track.pose, track.missCount));
    const searched = { ...track, frameIndex, seedIndex: track.seedIndex + 1 };
    return isLikelier ? { ...searched, pose, missCount: 0 } : searched;
  }
  if (pose === null) {
    const missCount = track.missCount + 1;
    return {
      ...track,
      frameIndex,
      missCount,
      pose: missCount > MAX_MISS_COUNT ? null : track.pose,
    };
  }
  const followed = { ...track, frameIndex, pose, missCount: 0 };
  return isSettled(followed) ? { ...followed, seedIndex: 0 } : followed;
}
