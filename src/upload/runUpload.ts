import { onlineManager } from '@tanstack/react-query';
import { ConnectionError } from '../api/errors';
import { getBackoffDelayMs } from '../domain/backoff';
import { PASS_NUMBERS, type PassNumber } from '../domain/scanSession';
import { runAbortable, throwIfAborted } from './abort';
import { isRetryable } from './failures';
import { preparePass } from './preparePass';
import { sendPass } from './sendPass';
import type { UploadJob } from './UploadJob';
import { waitUntilStored } from './waitUntilStored';

/** The queue ends this wait when the network returns; the timer is only an upper bound. */
const OFFLINE_RECHECK_INTERVAL_MS = 60_000;

type Preparations = Record<PassNumber, Promise<void>>;

/** Going offline aborts the attempt, since a request on a dead link would hang until it stalls. */
function attemptTransfer(job: UploadJob, preparations: Preparations): Promise<void> {
  return runAbortable(job.signal, async (controller) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) {
        controller.abort();
      }
    });
    try {
      for (const passNumber of PASS_NUMBERS) {
        if (job.getProgress().passes[passNumber].stage !== 'compressed') {
          job.reportActivity({ phase: 'compressing' });
        }
        await preparations[passNumber];
        await sendPass(job, passNumber, controller.signal);
      }
      await waitUntilStored(job, controller.signal);
    } catch (error) {
      throw controller.signal.aborted ? new ConnectionError('offline') : error;
    } finally {
      unsubscribe();
    }
  });
}

function waitBeforeRetry(job: UploadJob): Promise<void> {
  if (!onlineManager.isOnline()) {
    job.reportActivity({ phase: 'offline' });
    return job.waitForRetry(OFFLINE_RECHECK_INTERVAL_MS);
  }
  job.failureCount += 1;
  const delayMs = getBackoffDelayMs(job.failureCount);
  job.reportActivity({ phase: 'retrying', retryAtMs: Date.now() + delayMs });
  return job.waitForRetry(delayMs);
}

async function transferWithRetries(
  job: UploadJob,
  preparations: Preparations
): Promise<void> {
  for (;;) {
    try {
      return await attemptTransfer(job, preparations);
    } catch (error) {
      throwIfAborted(job.signal);
      if (!isRetryable(error)) {
        throw error;
      }
      await waitBeforeRetry(job);
    }
  }
}

/**
 * Compresses the passes in turn, and sends each as soon as it is ready. Resolves when the
 * server has stored the session. By the time it settles, it has stopped writing files.
 */
export async function runUpload(job: UploadJob): Promise<void> {
  const first = preparePass(job, 1);
  const second = first.then(() => preparePass(job, 2));
  const tasks = [second, transferWithRetries(job, { 1: first, 2: second })];
  try {
    await Promise.all(tasks);
  } finally {
    job.abort();
    await Promise.allSettled(tasks);
  }
}
