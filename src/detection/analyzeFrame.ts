import { type Board, BOARD_OUTPUT } from './board';
import { type BoardTrack, trackBoard } from './boardTracker';
import {
  INITIAL_PLAYER_TRACK,
  type PlayerTrack,
  selectRegion,
  updatePlayerTrack,
} from './playerTracker';
import { decodePose, encodeRegion, type Player } from './pose';

export interface FrameAnalysis {
  board: Board | null;
  player: Player | null;
  /** The frame's mean luma, in 0..1. */
  brightness: number;
}

/** What one frame hands to the next. Plain data, so it can cross worklet runtimes. */
export interface TrackerState {
  board: BoardTrack | null;
  player: PlayerTrack;
}

export const INITIAL_TRACKER_STATE: TrackerState = {
  board: null,
  player: INITIAL_PLAYER_TRACK,
};

export interface AnalysisStep {
  analysis: FrameAnalysis;
  /** The state to pass with the next frame. */
  state: TrackerState;
}

export type ModelName = 'board' | 'cropper' | 'pose';

/** Runs a model on float32 tensors: the signature of fast-tflite's runSync. */
type ModelRunner = (inputs: ArrayBuffer[]) => ArrayBuffer[];

/** Returns the inputs of the cropper, whose output is the pose model's input. */
export function createCropperInputs(
  frame: ArrayBuffer,
  state: TrackerState
): ArrayBuffer[] {
  'worklet';
  return [frame, encodeRegion(selectRegion(state.player)).buffer as ArrayBuffer];
}

/** Decodes one frame's model outputs. The result holds no reference to the buffers. */
export function decodeOutputs(
  boardOutputs: ArrayBuffer[],
  poseOutputs: ArrayBuffer[],
  state: TrackerState
): AnalysisStep {
  'worklet';
  const boardOutput = new Float32Array(boardOutputs[0]!);
  const { board, track: boardTrack } = trackBoard(boardOutput, state.board);
  const pose = decodePose(poseOutputs, selectRegion(state.player));
  const playerTrack = updatePlayerTrack(state.player, pose, board);
  return {
    analysis: {
      board,
      player: playerTrack.pose?.player ?? null,
      brightness: boardOutput[BOARD_OUTPUT.brightness]!,
    },
    state: { board: boardTrack, player: playerTrack },
  };
}

/** Analyses one frame in the layout that frame.ts describes. */
export function analyzeFrame(
  frame: ArrayBuffer,
  runners: Record<ModelName, ModelRunner>,
  state: TrackerState
): AnalysisStep {
  'worklet';
  const crop = runners.cropper(createCropperInputs(frame, state));
  return decodeOutputs(runners.board([frame]), runners.pose(crop), state);
}
