import LogOut from 'lucide-react-native/icons/log-out';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectHasRecordings } from '../../store/scansSlice';
import { discardAllScans } from '../../store/scanThunks';
import { DeleteRecordingsDialog } from '../DeleteRecordingsDialog';
import { Notice } from '../ui';

/** Explains a revoked token, and offers to delete the recordings that it left on the phone. */
export function SignedOutNotices(): ReactElement {
  const isTokenRevoked = useAppSelector((state) => state.auth.isTokenRevoked);
  const hasRecordings = useAppSelector(selectHasRecordings);
  const [isConfirming, setIsConfirming] = useState(false);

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
      <DeleteRecordingsDialog
        isVisible={isConfirming}
        message="They haven’t been sent, so you would need to film the scan again."
        deletion={discardAllScans()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
