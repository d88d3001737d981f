import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { StatusIllustration } from './illustrations/StatusIllustration';
import { Notice, StateView } from './ui';

/** For a failed read with nothing cached. `subject` completes "We couldn’t load …". */
export function LoadFailureView({ subject }: { subject: string }): ReactElement {
  return useIsOnline() ? (
    <StateView
      illustration={<StatusIllustration icon={CloudAlert} tone="danger" />}
      title={`We couldn’t load ${subject}`}
      message="Nothing has been lost. Please try again."
    />
  ) : (
    <StateView
      illustration={<StatusIllustration icon={WifiOff} tone="accent" />}
      title="You’re offline"
      message={`Connect to the internet to load ${subject}.`}
    />
  );
}

interface StaleDataNoticeProps {
  hasRefreshFailed: boolean;
  onRetry(): void;
}

/** Shown above cached data while offline or after a failed refresh; otherwise nothing. */
export function StaleDataNotice({
  hasRefreshFailed,
  onRetry,
}: StaleDataNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        isAlert
        icon={WifiOff}
        tone="accent"
        title="You’re offline"
        message="Showing the details from your last visit."
      />
    );
  }
  if (hasRefreshFailed) {
    return (
      <Notice
        isAlert
        icon={CloudAlert}
        tone="accent"
        title="We couldn’t check for updates"
        message="Showing the details from your last visit."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return null;
}
