import { ApiError } from '../api/errors';
import { getOrderQueryKey } from '../api/orderQuery';
import { appendChunk, fetchUploadOffset, startUpload } from '../api/uploads';
import type { PassNumber } from '../domain/scanSession';
import { getCompressedPath, getRemoteSessionId } from '../domain/upload';
import { runAbortable } from './abort';
import { getNextChunkBytes, MIN_CHUNK_BYTES } from './chunkSize';
import { UploadFailedError } from './failures';
import { hasCompressedCopy } from './preparePass';
import type { UploadJob } from './UploadJob';

/** A chunk that makes no progress for this long is abandoned and retried. */
export const STALL_TIMEOUT_MS = 30_000;

/** A HEAD response has no body, so a new POST obtains either a new id or the error code. */
const CLOSED_UPLOAD_STATUSES = [404, 409, 410];

function saveOffset(job: UploadJob, passNumber: PassNumber, offset: number): void {
  const part = job.getPart(passNumber);
  if (offset > part.bytesSent) {
    job.failureCount = 0;
  }
  job.savePart(passNumber, { ...part, bytesSent: offset });
}

async function registerPart(
  job: UploadJob,
  passNumber: PassNumber,
  signal: AbortSignal
): Promise<void> {
  const { session } = job;
  const part = job.getPart(passNumber);
  const { durationS, boardCoveragePct } = job.getRecording(passNumber);
  const creation = {
    sessionId: getRemoteSessionId(session),
    passNumber,
    bytesTotal: part.bytesTotal,
    sha256: part.sha256,
    durationS,
    boardCoveragePct,
    consent: session.consent,
  };
  const remoteFileId = await startUpload(
    job.runtime.api,
    session.orderId,
    creation,
    signal
  );
  job.savePart(passNumber, { ...part, remoteFileId, bytesSent: 0 });
  // The first upload moves the order to Scanned.
  void job.runtime.queryClient.invalidateQueries({
    queryKey: getOrderQueryKey(session.orderId),
  });
}

/** Resolves to the offset to send from. An upload that is new or has expired is started first. */
async function openUpload(
  job: UploadJob,
  passNumber: PassNumber,
  signal: AbortSignal
): Promise<number> {
  if (job.getPart(passNumber).remoteFileId !== null) {
    try {
      return await fetchUploadOffset(job.runtime.api, job.getAddress(passNumber), signal);
    } catch (error) {
      if (!(error instanceof ApiError && CLOSED_UPLOAD_STATUSES.includes(error.status))) {
        throw error;
      }
    }
  }
  await registerPart(job, passNumber, signal);
  // If the server already had bytes, it refuses the chunk, and the next attempt asks.
  return 0;
}

function sendRange(
  job: UploadJob,
  passNumber: PassNumber,
  range: { start: number; end: number },
  signal: AbortSignal
): Promise<void> {
  return runAbortable(signal, async (controller) => {
    const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    try {
      await appendChunk(job.runtime, job.getAddress(passNumber), {
        ...range,
        path: getCompressedPath(job.session, passNumber),
        signal: controller.signal,
        onProgress(byteCount) {
          if (!controller.signal.aborted) {
            clearTimeout(stallTimer);
            stallTimer = startStallTimer();
            job.reportSending(passNumber, range.start + byteCount);
          }
        },
      });
      job.chunkBytes = getNextChunkBytes(job.chunkBytes, 'sent');
    } catch (error) {
      job.chunkBytes = getNextChunkBytes(job.chunkBytes, 'failed');
      // Each chunk is copied to a file first, so no retry helps once the smallest does not fit.
      if ((await job.runtime.services.files.getFreeBytes()) < MIN_CHUNK_BYTES) {
        throw new UploadFailedError({ kind: 'no_space', passNumber });
      }
      throw error;
    } finally {
      clearTimeout(stallTimer);
    }
  });
}

/** Sends what the server lacks of a prepared pass. Rejects at the first error. */
export async function sendPass(
  job: UploadJob,
  passNumber: PassNumber,
  signal: AbortSignal
): Promise<void> {
  const { bytesTotal } = job.getPart(passNumber);
  let start = await openUpload(job, passNumber, signal);
  saveOffset(job, passNumber, start);
  while (start < bytesTotal) {
    if (!(await hasCompressedCopy(job, passNumber))) {
      throw new UploadFailedError({ kind: 'compression_failed', passNumber });
    }
    const end = Math.min(start + job.chunkBytes, bytesTotal);
    job.reportSending(passNumber, start);
    await sendRange(job, passNumber, { start, end }, signal);
    saveOffset(job, passNumber, end);
    start = end;
  }
}
