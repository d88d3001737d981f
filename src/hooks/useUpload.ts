import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { createOrderQuery } from '../api/orderQuery';
import { isScanAllowed } from '../domain/order';
import { hasRecordedPasses } from '../domain/scanSession';
import { getClosedOrderFailure, type UploadFailure } from '../upload/failures';
import type { UploadStatus } from '../upload/status';
import type { UploadQueue } from '../upload/UploadQueue';
import { useOrderId, useScanSession } from './useOrder';
import { useRuntime } from './useRuntime';

export const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  const queue = useContext(UploadQueueContext);
  if (!queue) {
    throw new Error('useUploadQueue requires an UploadQueueProvider');
  }
  return queue;
}

export function useUploadStatus(): UploadStatus {
  const queue = useUploadQueue();
  return useSyncExternalStore(queue.subscribe, queue.getStatus);
}

/** Why the recordings on this phone cannot be sent, also if they were never submitted. */
export function useUploadFailure(): UploadFailure | null {
  const status = useUploadStatus();
  // Order Home mounts this right after its own fetch of the order.
  const { data: order } = useQuery({
    ...createOrderQuery(useRuntime().api, useOrderId()),
    refetchOnMount: false,
  });
  const session = useScanSession();
  if (status.phase === 'failed') {
    return status.failure;
  }
  const hasUnsubmittedRecordings = hasRecordedPasses(session) && !session?.isSubmitted;
  return hasUnsubmittedRecordings && order && !isScanAllowed(order)
    ? getClosedOrderFailure(order)
    : null;
}
