import type { ReactElement } from 'react';
import type { AppThunk } from '../store/createStore';
import { useAppDispatch } from '../store/hooks';
import { ConfirmDialog, showToast } from './ui';

interface DeleteRecordingsDialogProps {
  isVisible: boolean;
  message: string;
  /** Dispatched on confirmation. */
  deletion: AppThunk;
  onClose(): void;
}

/** Confirms the deletion of unsent recordings, and reports the outcome. */
export function DeleteRecordingsDialog({
  isVisible,
  message,
  deletion,
  onClose,
}: DeleteRecordingsDialogProps): ReactElement {
  const dispatch = useAppDispatch();

  function deleteRecordings(): void {
    onClose();
    dispatch(deletion).then(
      () => showToast('Recordings deleted from this phone'),
      () =>
        showToast(
          'We couldn’t finish deleting. We’ll try again when you next open Spalla.'
        )
    );
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title="Delete the recordings?"
      message={message}
      confirmLabel="Delete"
      cancelLabel="Keep them"
      onConfirm={deleteRecordings}
      onCancel={onClose}
    />
  );
}
