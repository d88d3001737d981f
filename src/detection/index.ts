export {
  analyzeFrame,
  type FrameAnalysis,
  type ModelName,
  type ModelRunner,
} from './analyzeFrame';
export { type Board, type BoardIssue, MIN_BRIGHTNESS } from './board';
export { FRAME_HEIGHT, FRAME_WIDTH, type Point } from './frame';
export { INITIAL_TRACKER_STATE, type TrackerState } from './playerTracker';
export type { Player } from './pose';
