import { ApiError } from '../api/errors';
import { createOrderQuery, getOrderQueryKey } from '../api/orderQuery';
import { fetchUploadState } from '../api/uploads';
import type { Order } from '../domain/order';
import { PASS_NUMBERS, type PassNumber } from '../domain/scanSession';
import { getRemoteSessionId } from '../domain/upload';
import { sleep } from './abort';
import { UploadFailedError } from './failures';
import type { UploadJob } from './UploadJob';

const POLL_INTERVAL_STEP_MS = 500;
const MAX_POLL_INTERVAL_MS = 10_000;

async function isPassStored(
  job: UploadJob,
  passNumber: PassNumber,
  signal: AbortSignal
): Promise<boolean> {
  const { status, rejectionReason: reason } = await fetchUploadState(
    job.runtime.api,
    job.getAddress(passNumber),
    signal
  );
  if (reason) {
    throw new UploadFailedError({ kind: 'rejected', passNumber, reason });
  }
  if (status === 'receiving') {
    const message = `The server lacks bytes of passNumber=${passNumber}`;
    throw new ApiError(409, { error: 'offset_mismatch', message });
  }
  return status === 'stored';
}

/** Also refreshes the cached order, so that Order Home is current when the upload ends. */
async function isSessionStored({ runtime, session }: UploadJob): Promise<boolean> {
  const { api, queryClient } = runtime;
  await queryClient.prefetchQuery(createOrderQuery(api, session.orderId));
  const order = queryClient.getQueryData<Order>(getOrderQueryKey(session.orderId));
  return order?.storedSessionId === getRemoteSessionId(session);
}

/** Resolves only once the order's `storedSessionId` is the job's session. */
export async function waitUntilStored(
  job: UploadJob,
  signal: AbortSignal
): Promise<void> {
  job.reportActivity({ phase: 'checking' });
  for (let pollCount = 1; ; pollCount += 1) {
    const results = await Promise.all(
      PASS_NUMBERS.map((passNumber) => isPassStored(job, passNumber, signal))
    );
    if (results.every(Boolean) && (await isSessionStored(job))) {
      return;
    }
    await sleep(
      Math.min(pollCount * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS),
      signal
    );
  }
}
