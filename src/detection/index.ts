export {
  analyzeFrame,
  type FrameAnalysis,
  INITIAL_TRACKER_STATE,
  type ModelName,
  type TrackerState,
} from './analyzeFrame';
export { type Board, MIN_BRIGHTNESS } from './board';
export { FRAME_HEIGHT, FRAME_WIDTH, type Point } from './frame';
