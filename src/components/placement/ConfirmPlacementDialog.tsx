import type { ReactElement } from 'react';
import { getErrorCode, isOfflineError, isTemporaryError } from '../../api/errors';
import type { RestPose } from '../../domain/placement/pose';
import { useConfirmPlacement } from '../../hooks/useConfirmPlacement';
import { ConfirmDialog, useAnnouncement } from '../ui';
import { PlacementSummary } from './PlacementSummary';

const LOCK_WARNING =
  'We’ll build your rest to sit here. It locks now, and cannot be changed after printing starts.';

function describeFailure(error: unknown): string {
  if (isOfflineError(error)) {
    return 'You’re offline. Your choice is saved on this phone, so connect and try again.';
  }
  if (isTemporaryError(error)) {
    return 'We didn’t hear back. Your choice is saved on this phone, and it’s safe to try again.';
  }
  switch (getErrorCode(error)) {
    case 'placement_locked':
      return 'A placement is already locked for this order, but we couldn’t load it. Please try again.';
    case 'anchor_off_mesh':
      return 'The rest isn’t quite on your shoulder. Move it a little, then confirm again.';
    default:
      return 'Your order has changed since you opened this page. Go back and open it again.';
  }
}

interface ConfirmPlacementDialogProps {
  isVisible: boolean;
  meshId: string;
  pose: RestPose;
  onClose(): void;
}

export function ConfirmPlacementDialog({
  isVisible,
  meshId,
  pose,
  onClose,
}: ConfirmPlacementDialogProps): ReactElement {
  const { mutate, reset, isPending, error } = useConfirmPlacement();
  const title = error ? 'We couldn’t confirm it' : 'Lock this placement?';
  const message = error ? describeFailure(error) : LOCK_WARNING;
  useAnnouncement(error && `${title}. ${message}`);

  function closeDialog(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={title}
      message={message}
      confirmLabel={error ? 'Try again' : 'Confirm and lock'}
      cancelLabel="Keep adjusting"
      isBusy={isPending}
      onConfirm={() => mutate({ meshId, ...pose })}
      onCancel={closeDialog}
    >
      <PlacementSummary pose={pose} />
    </ConfirmDialog>
  );
}
