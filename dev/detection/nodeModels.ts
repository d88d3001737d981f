import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import * as liteRt from '@litertjs/core';
import { type AsyncModelRunners, compileModels } from './liteRtModels';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const WASM_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@litertjs/core/wasm');

/** LiteRT.js loads its runtime as a web worker would, through this global function. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname', '__filename']);
  const createModule = runScript(createRequire(scriptPath), WASM_DIRECTORY, scriptPath);
  Object.assign(globalThis, {
    // The runtime logs to stdout by default, which belongs to the caller's output.
    ModuleFactory: () => createModule({ print: () => {}, printErr: () => {} }),
  });
}

/** Loads the shipped models in Node. Call it once per process. */
export async function loadNodeModels(): Promise<AsyncModelRunners> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // LiteRT.js warns, with a stack trace, that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => {};
  await liteRt.loadLiteRt(WASM_DIRECTORY);
  console.warn = warn;
  const readModel = (modelPath: string): Uint8Array =>
    new Uint8Array(readFileSync(path.join(ROOT_DIRECTORY, modelPath)));
  return compileModels(liteRt, {
    board: readModel('assets/models/board_detector.tflite'),
    cropper: readModel('assets/models/region_cropper.tflite'),
    pose: readModel('node_modules/@mediapipe/pose/pose_landmark_lite.tflite'),
  });
}
