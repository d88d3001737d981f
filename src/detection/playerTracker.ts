import type { Pose, PoseRegion } from './pose';

/** What one frame hands to the next. Plain data, so it can cross worklet runtimes. */
export interface TrackerState {
  pose: Pose | null;
  searchIndex: number;
}

export const INITIAL_TRACKER_STATE: TrackerState = { pose: null, searchIndex: 0 };

const SEED_REGIONS: PoseRegion[] = [
  { center: { x: 0.5, y: 0.85 }, size: 1.8 },
  { center: { x: 0.5, y: 1 }, size: 2.5 },
  { center: { x: 0.5, y: 0.65 }, size: 1.2 },
];

/** Returns the region in which to run the pose model on the next frame. */
export function selectRegion(state: TrackerState): PoseRegion {
  'worklet';
  return state.pose?.region ?? SEED_REGIONS[state.searchIndex % SEED_REGIONS.length]!;
}

export function updateTracker(state: TrackerState, pose: Pose | null): TrackerState {
  'worklet';
  return { pose, searchIndex: pose ? 0 : state.searchIndex + 1 };
}
