import * as liteRt from '@litertjs/core';
import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  type FrameAnalysis,
  INITIAL_TRACKER_STATE,
} from '../../src/detection';
import { MODEL_ASSETS } from '../../src/detection/modelAssets';
import { analyzeFrameAsync, compileModels } from './liteRtModels';

/** Analyses the current picture of a portrait video or canvas. Await each call. */
export type BrowserAnalyzer = (source: CanvasImageSource) => Promise<FrameAnalysis>;

function readFrame(
  context: OffscreenCanvasRenderingContext2D,
  source: CanvasImageSource
): ArrayBuffer {
  context.drawImage(source, 0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const { data } = context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const frame = new Float32Array(FRAME_WIDTH * FRAME_HEIGHT * 3);
  for (let pixel = 0; pixel < FRAME_WIDTH * FRAME_HEIGHT; pixel++) {
    for (let channel = 0; channel < 3; channel++) {
      frame[pixel * 3 + channel] = data[pixel * 4 + channel]! / 255;
    }
  }
  return frame.buffer;
}

/** Loads the shipped models in Chromium. Call it once per page and keep the result. */
export async function loadBrowserAnalyzer(): Promise<BrowserAnalyzer> {
  await (liteRt.getGlobalLiteRtPromise() ?? liteRt.loadLiteRt('/litert/'));
  // webpack resolves each asset import to a URL.
  const runners = await compileModels(liteRt, {
    board: String(MODEL_ASSETS.board),
    cropper: String(MODEL_ASSETS.cropper),
    pose: String(MODEL_ASSETS.pose),
  });
  // The default smoothing quality takes one bilinear tap, as the phone's resizer does.
  const context = new OffscreenCanvas(FRAME_WIDTH, FRAME_HEIGHT).getContext('2d', {
    willReadFrequently: true,
  })!;
  let state = INITIAL_TRACKER_STATE;
  return async (source) => {
    const step = await analyzeFrameAsync(readFrame(context, source), runners, state);
    state = step.state;
    return step.analysis;
  };
}
