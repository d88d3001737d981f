import { PASS_NUMBERS, type PassNumber } from '../domain/scanSession';
import type { UploadFailure } from './failures';

export type PassUploadProgress =
  | { stage: 'queued' }
  | { stage: 'compressing'; fraction: number }
  | { stage: 'compressed'; bytesSent: number; bytesTotal: number };

export type Activity =
  | { phase: 'compressing' | 'offline' | 'checking' }
  | { phase: 'sending'; passNumber: PassNumber; bytesPerSecond: number | null }
  | { phase: 'retrying'; retryAtMs: number };

export type UploadProgress = Activity & {
  passes: Record<PassNumber, PassUploadProgress>;
};

export type UploadStatus =
  | { phase: 'idle' | 'done' }
  | { phase: 'failed'; failure: UploadFailure }
  | UploadProgress;

/** Compression's share of a pass's progress. */
const COMPRESSION_WEIGHT = 0.2;

export function isInProgress(status: UploadStatus): status is UploadProgress {
  return 'passes' in status;
}

function getPassFraction(pass: PassUploadProgress): number {
  switch (pass.stage) {
    case 'queued':
      return 0;
    case 'compressing':
      return COMPRESSION_WEIGHT * pass.fraction;
    case 'compressed':
      return 1 - (1 - COMPRESSION_WEIGHT) * (1 - pass.bytesSent / pass.bytesTotal);
  }
}

/** From 0 to 1 over compression and sending, so that the figure never restarts. */
export function getOverallFraction({ passes }: UploadProgress): number {
  return (getPassFraction(passes[1]) + getPassFraction(passes[2])) / 2;
}

/** Null while the rate is unknown. A pass of unknown size is taken to equal the other. */
export function estimateRemainingS(progress: UploadProgress): number | null {
  if (progress.phase !== 'sending' || progress.bytesPerSecond === null) {
    return null;
  }
  const passes = PASS_NUMBERS.map((passNumber) => progress.passes[passNumber]);
  const knownSize = passes.find((pass) => pass.stage === 'compressed')?.bytesTotal ?? 0;
  const remainingBytes = passes
    .map((pass) =>
      pass.stage === 'compressed' ? pass.bytesTotal - pass.bytesSent : knownSize
    )
    .reduce((sum, byteCount) => sum + byteCount);
  return remainingBytes / progress.bytesPerSecond;
}
