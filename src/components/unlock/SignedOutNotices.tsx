import LogOut from 'lucide-react-native/icons/log-out';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasRecordings } from '../../store/scansSlice';
import { discardAllScans } from '../../store/scanThunks';
import { ConfirmDialog, Notice, showToast } from '../ui';

/** Explains a revoked token, and offers to delete the recordings that it left on the phone. */
export function SignedOutNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const isTokenRevoked = useAppSelector((state) => state.auth.isTokenRevoked);
  const hasRecordings = useAppSelector(selectHasRecordings);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecordings(): void {
    setIsConfirming(false);
    dispatch(discardAllScans()).then(
      () => showToast('Recordings deleted from this phone'),
      () =>
        showToast(
          'We couldn’t finish deleting. We’ll try again when you next open Spalla.'
        )
    );
  }

  return (
    <>
      {isTokenRevoked && (
        <Notice
          isAlert
          icon={LogOut}
          title="You’ve been signed out"
          message="Enter the code from your latest order email to carry on."
        />
      )}
      {hasRecordings && (
        <Notice
          icon={Video}
          tone="accent"
          title="Your scan is still on this phone"
          message="Unlock the same order to send it."
          action={{
            label: 'Delete the recordings',
            onPress: () => setIsConfirming(true),
          }}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Delete the recordings?"
        message="They haven’t been sent, so you would need to film the scan again."
        confirmLabel="Delete"
        cancelLabel="Keep them"
        onConfirm={deleteRecordings}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
