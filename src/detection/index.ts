export { analyzeFrame, type FrameAnalysis, type ModelName } from './analyzeFrame';
export { type Board, MIN_BRIGHTNESS } from './board';
export { FRAME_HEIGHT, FRAME_WIDTH, type Point } from './frame';
export { INITIAL_TRACKER_STATE, type TrackerState } from './playerTracker';
