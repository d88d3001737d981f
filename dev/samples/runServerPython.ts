import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs script in the server's virtualenv, which has OpenCV and PyAV; returns stdout. */
export function runServerPython(script: string, ...scriptArguments: string[]): Buffer {
  return execFileSync('.venv/bin/python', ['-c', script, ...scriptArguments], {
    cwd: path.join(__dirname, '../../server'),
    maxBuffer: Infinity,
  });
}
