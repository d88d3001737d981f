import { MIN_FREE_BYTES } from '../capture/storage';
import type { PassNumber } from '../domain/scanSession';
import { getCompressedPath } from '../domain/upload';
import type { VideoMetadata } from '../services/upload';
import { throwIfAborted } from './abort';
import { UploadFailedError } from './failures';
import type { UploadJob } from './UploadJob';

/** Full 1080p, at a rate that keeps the board's markers decodable. */
const ENCODING = { maxEdgePx: 1920, bitsPerSecond: 8_000_000 };
const DURATION_TOLERANCE_S = 1;
/** Hardware encoders may round a dimension to a whole macroblock. */
const EDGE_TOLERANCE_PX = 16;

/** The compressor can report success for a truncated or downscaled output. */
function checkOutput(source: VideoMetadata, output: VideoMetadata): void {
  const minEdgePx = Math.min(source.longEdgePx, ENCODING.maxEdgePx) - EDGE_TOLERANCE_PX;
  const isComplete =
    Math.abs(output.durationS - source.durationS) <= DURATION_TOLERANCE_S &&
    output.longEdgePx >= minEdgePx;
  if (!isComplete) {
    throw new Error(
      `The compressed output=${JSON.stringify(output)} differs from source=${JSON.stringify(source)}`
    );
  }
}

async function compressPass(job: UploadJob, passNumber: PassNumber): Promise<void> {
  const { compressor, files } = job.runtime.services;
  const sourcePath = job.getRecording(passNumber).path;
  const outputPath = getCompressedPath(job.session, passNumber);
  const onProgress = (fraction: number): void =>
    job.reportPass(passNumber, { stage: 'compressing', fraction });

  throwIfAborted(job.signal);
  onProgress(0);
  const { signal } = job;
  await compressor.compress({ ...ENCODING, sourcePath, outputPath, signal, onProgress });
  const bytesTotal = await files.getSize(outputPath);
  if (!bytesTotal) {
    throw new Error(`The compressed output of passNumber=${passNumber} is empty`);
  }
  checkOutput(
    await compressor.readMetadata(sourcePath),
    await compressor.readMetadata(outputPath)
  );
  const sha256 = await files.computeSha256(outputPath);
  job.savePart(passNumber, { sha256, bytesTotal, bytesSent: 0, remoteFileId: null });
}

export async function hasCompressedCopy(
  job: UploadJob,
  passNumber: PassNumber
): Promise<boolean> {
  const path = getCompressedPath(job.session, passNumber);
  const size = await job.runtime.services.files.getSize(path);
  return size === job.findPart(passNumber)?.bytesTotal;
}

/** Resolves once the pass has a checked compressed copy, or the server has all of its bytes. */
export async function preparePass(job: UploadJob, passNumber: PassNumber): Promise<void> {
  const { files, crashReporter } = job.runtime.services;
  const part = job.findPart(passNumber);
  const isSent = part !== undefined && part.bytesSent === part.bytesTotal;
  if (isSent || (await hasCompressedCopy(job, passNumber))) {
    return;
  }
  if (!(await files.getSize(job.getRecording(passNumber).path))) {
    throw new UploadFailedError({ kind: 'file_missing', passNumber });
  }
  try {
    // iOS interrupts the encoder when the app leaves the foreground, hence a second attempt.
    await compressPass(job, passNumber).catch(() => compressPass(job, passNumber));
  } catch (error) {
    throwIfAborted(job.signal);
    crashReporter.captureError(error);
    const hasSpace = (await files.getFreeBytes()) >= MIN_FREE_BYTES;
    throw new UploadFailedError({
      kind: hasSpace ? 'compression_failed' : 'no_space',
      passNumber,
    });
  }
}
