import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import { UploadDoneView } from '../components/upload/UploadDoneView';
import { UploadFailureView } from '../components/upload/UploadFailureView';
import { UploadProgressView } from '../components/upload/UploadProgressView';
import { useUploadFailure, useUploadStatus } from '../hooks/useUpload';
import type { ScreenProps } from '../navigation/routes';
import { isInProgress } from '../upload/status';

export function UploadScreen({ navigation }: ScreenProps<'Upload'>): ReactElement {
  const status = useUploadStatus();
  const failure = useUploadFailure();
  const openOrderHome = (): void => navigation.popTo('OrderHome');

  if (failure) {
    return (
      <UploadFailureView
        failure={failure}
        onBack={openOrderHome}
        onRetake={() => navigation.replace('Capture')}
        onScanAgain={() => navigation.replace('ScanSubject')}
      />
    );
  }
  if (isInProgress(status)) {
    return <UploadProgressView progress={status} onBack={openOrderHome} />;
  }
  if (status.phase === 'done') {
    return <UploadDoneView onBack={openOrderHome} />;
  }
  // The session was just discarded, and this screen is on its way out.
  return <Screen onBack={openOrderHome}>{null}</Screen>;
}
