import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useUploadQueue } from '../../hooks/useUpload';
import type { UploadProgress } from '../../upload/status';
import { Notice } from '../ui';
import { PHASE_PRESENTATIONS } from './progressPresentation';

function RetryNotice({ retryAtMs }: { retryAtMs: number }): ReactElement {
  const queue = useUploadQueue();
  const remainingS = useSecondsUntil(retryAtMs);
  return (
    <Notice
      icon={PHASE_PRESENTATIONS.retrying.icon}
      tone="accent"
      title={remainingS > 0 ? `Trying again in ${remainingS}\u00A0s` : 'Trying again now'}
      message="We can’t get through just now. Your scan is safe on this phone."
      action={{ label: 'Try now', onPress: () => queue.retry() }}
    />
  );
}

/** Says what the player should do, or need not do, in the current phase. */
export function UploadNotice({ progress }: { progress: UploadProgress }): ReactElement {
  switch (progress.phase) {
    case 'compressing':
    case 'sending':
      return (
        <Notice
          icon={Lock}
          title="Keep the app open"
          message="If the connection drops, sending picks up where it stopped."
        />
      );
    case 'offline':
      return (
        <Notice
          {...PHASE_PRESENTATIONS.offline}
          message="Your scan is safe on this phone. Sending carries on when you’re back online."
        />
      );
    case 'retrying':
      return <RetryNotice retryAtMs={progress.retryAtMs} />;
    case 'checking':
      return (
        <Notice
          icon={ShieldCheck}
          title="Checking your scan"
          message="Both passes have arrived. They stay on this phone until we know that they play."
        />
      );
  }
}
