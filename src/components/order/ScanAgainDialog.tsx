import type { ReactElement } from 'react';
import { ConfirmDialog } from '../ui';

interface ScanAgainDialogProps {
  isVisible: boolean;
  hasUnsentRecordings: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ScanAgainDialog({
  hasUnsentRecordings,
  ...dialogProps
}: ScanAgainDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...dialogProps}
      title="Scan again?"
      message={
        hasUnsentRecordings
          ? 'The new scan replaces the one on this phone. When you start it, any sending stops and the old recordings are deleted.'
          : 'The new scan replaces the one you sent. We keep the old one until the new one has arrived.'
      }
      confirmLabel="Start a new scan"
      cancelLabel="Keep this scan"
    />
  );
}
