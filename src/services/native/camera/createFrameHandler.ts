import { Platform } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import {
  analyzeFrame,
  type FrameAnalysis,
  INITIAL_TRACKER_STATE,
  type ModelName,
} from '../../../detection';
import type { AnalysisStep } from '../../../detection/analyzeFrame';

/** Just under three frame intervals at 30 fps, so that every third frame is analysed. */
const MIN_ANALYSIS_INTERVAL_S = 0.09;

export type FramePipeline = Record<ModelName, TfliteModel> & { resizer: Resizer };

function runPipeline(
  { resizer, board, cropper, pose }: FramePipeline,
  frame: Frame,
  state: AnalysisStep['state']
): AnalysisStep {
  'worklet';
  const resizedFrame = resizer.resize(frame);
  try {
    return analyzeFrame(
      resizedFrame.getPixelBuffer(),
      {
        board: (inputs) => board.runSync(inputs),
        cropper: (inputs) => cropper.runSync(inputs),
        pose: (inputs) => pose.runSync(inputs),
      },
      state
    );
  } finally {
    resizedFrame.dispose();
  }
}

/** Returns the worklet for the camera's thread. The callbacks run on the JavaScript thread. */
export function createFrameHandler(
  pipeline: FramePipeline,
  onAnalysis: (timestampS: number, analysis: FrameAnalysis) => void,
  onError: (message: string) => void
): (frame: Frame) => void {
  // Frame timestamps are seconds on iOS and nanoseconds on Android.
  const timestampUnitsPerSecond = Platform.OS === 'ios' ? 1 : 1e9;
  const trackerState = createSynchronizable(INITIAL_TRACKER_STATE);
  const previousTimestampS = createSynchronizable(-Infinity);

  return (frame) => {
    'worklet';
    try {
      const timestampS = frame.timestamp / timestampUnitsPerSecond;
      if (
        Math.abs(timestampS - previousTimestampS.getBlocking()) >= MIN_ANALYSIS_INTERVAL_S
      ) {
        previousTimestampS.setBlocking(timestampS);
        const { analysis, state } = runPipeline(
          pipeline,
          frame,
          trackerState.getBlocking()
        );
        trackerState.setBlocking(state);
        scheduleOnRN(onAnalysis, timestampS, analysis);
      }
    } catch (error) {
      scheduleOnRN(onError, String(error));
    } finally {
      frame.dispose();
    }
  };
}
