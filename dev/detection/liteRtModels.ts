import type { CompiledModel } from '@litertjs/core';
import type { ModelName, TrackerState } from '../../src/detection';
import {
  type AnalysisStep,
  createCropperInputs,
  decodeOutputs,
} from '../../src/detection/analyzeFrame';

type LiteRtModule = typeof import('@litertjs/core');
type AsyncModelRunner = (inputs: ArrayBuffer[]) => Promise<ArrayBuffer[]>;
export type AsyncModelRunners = Record<ModelName, AsyncModelRunner>;

function createRunner(liteRt: LiteRtModule, model: CompiledModel): AsyncModelRunner {
  const shapes = model.getInputDetails().map((details) => details.shape);
  return async (buffers) => {
    const inputs = buffers.map(
      (buffer, index) => new liteRt.Tensor(new Float32Array(buffer), shapes[index])
    );
    const outputs = await model.run(inputs);
    const outputBuffers = outputs.map((tensor) => tensor.toTypedArray().slice().buffer);
    [...inputs, ...outputs].forEach((tensor) => tensor.delete());
    return outputBuffers;
  };
}

/** Compiles the three models, given as URLs or bytes, once LiteRT's runtime is loaded. */
export async function compileModels(
  liteRt: LiteRtModule,
  sources: Record<ModelName, string | Uint8Array>
): Promise<AsyncModelRunners> {
  const compileModel = async (name: ModelName): Promise<AsyncModelRunner> =>
    createRunner(
      liteRt,
      await liteRt.loadAndCompile(sources[name], { accelerator: 'wasm' })
    );
  return {
    board: await compileModel('board'),
    cropper: await compileModel('cropper'),
    pose: await compileModel('pose'),
  };
}

/** The counterpart of analyzeFrame for LiteRT.js, which has no synchronous run. */
export async function analyzeFrameAsync(
  frame: ArrayBuffer,
  runners: AsyncModelRunners,
  state: TrackerState
): Promise<AnalysisStep> {
  const crop = await runners.cropper(createCropperInputs(frame, state));
  return decodeOutputs(await runners.board([frame]), await runners.pose(crop), state);
}
