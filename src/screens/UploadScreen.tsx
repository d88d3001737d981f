import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import { UploadDoneView } from '../components/upload/UploadDoneView';
import { UploadFailureView } from '../components/upload/UploadFailureView';
import { UploadProgressView } from '../components/upload/UploadProgressView';
import { useUploadStatus } from '../hooks/useUpload';
import type { ScreenProps } from '../navigation/routes';

export function UploadScreen({ navigation }: ScreenProps<'Upload'>): ReactElement {
  const status = useUploadStatus();
  const openOrderHome = (): void => navigation.popTo('OrderHome');

  switch (status.phase) {
    // The session was just discarded, and this screen is on its way out.
    case 'idle':
      return <Screen onBack={openOrderHome}>{null}</Screen>;
    case 'done':
      return <UploadDoneView onBack={openOrderHome} />;
    case 'failed':
      return (
        <UploadFailureView
          failure={status.failure}
          onBack={openOrderHome}
          onRetake={() => navigation.replace('Capture')}
          onScanAgain={() => navigation.replace('ScanSubject')}
        />
      );
    default:
      return <UploadProgressView progress={status} onBack={openOrderHome} />;
  }
}
