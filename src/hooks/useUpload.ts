import { createContext, useContext, useSyncExternalStore } from 'react';
import type { UploadStatus } from '../upload/status';
import type { UploadQueue } from '../upload/UploadQueue';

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
