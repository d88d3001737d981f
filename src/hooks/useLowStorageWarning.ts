import { useEffect, useState } from 'react';
import { MIN_FREE_BYTES } from '../capture/storage';
import type { PassNumber } from '../domain/scanSession';
import { useServices } from '../services';
import { useIsAppActive } from './useIsAppActive';

interface LowStorageWarning {
  /** Null while there is enough space, and once the warning has been dismissed. */
  freeBytes: number | null;
  dismiss(): void;
}

/** Checks the free space before each pass and on each return to the app. */
export function useLowStorageWarning(passNumber: PassNumber): LowStorageWarning {
  const { files, crashReporter } = useServices();
  const isAppActive = useIsAppActive();
  const [freeBytes, setFreeBytes] = useState(Infinity);
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    if (isAppActive) {
      files.getFreeBytes().then(setFreeBytes, crashReporter.captureError);
    }
  }, [files, crashReporter, isAppActive, passNumber]);

  return {
    freeBytes: freeBytes < MIN_FREE_BYTES && !isDismissed ? freeBytes : null,
    dismiss: () => setIsDismissed(true),
  };
}
