import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { isScanAllowed } from '../../domain/order';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useOrder, useOrderId } from '../../hooks/useOrder';
import { useRuntime } from '../../hooks/useRuntime';
import {
  UploadQueueContext,
  useUploadQueue,
  useUploadStatus,
} from '../../hooks/useUpload';
import { useServices } from '../../services';
import { UploadQueue } from '../../upload/UploadQueue';

function UploadEffects(): null {
  const { playHaptic } = useServices();
  const queue = useUploadQueue();
  const { phase } = useUploadStatus();
  const isAppActive = useIsAppActive();
  const { data: order } = useOrder();

  useEffect(() => queue.start(), [queue]);
  useKeepAwake(phase === 'compressing' || phase === 'sending' || phase === 'retrying');

  useEffect(() => {
    if (isAppActive) {
      queue.handleForeground();
    }
  }, [isAppActive, queue]);

  useEffect(() => {
    if (order && isScanAllowed(order)) {
      queue.handleScanAllowed();
    }
  }, [order, queue]);

  useEffect(() => {
    if (phase === 'done' || phase === 'failed') {
      playHaptic(phase === 'done' ? 'success' : 'error');
    }
  }, [phase, playHaptic]);

  return null;
}

/** Runs the unlocked order's upload queue, whichever screen is open. */
export function UploadQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const orderId = useOrderId();
  const [queue] = useState(() => new UploadQueue(runtime, orderId));
  return (
    <UploadQueueContext value={queue}>
      <UploadEffects />
      {children}
    </UploadQueueContext>
  );
}
