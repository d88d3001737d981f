import { type ReactElement, useEffect } from 'react';
import { CameraBlockedView } from '../components/capture/CameraBlockedView';
import { CameraLoadingView } from '../components/capture/CameraLoadingView';
import { LiveCapture } from '../components/capture/LiveCapture';
import { ScanClosedView } from '../components/ScanClosedView';
import { isScanAllowed } from '../domain/order';
import { getMissingPassNumber, hasRecordedPasses } from '../domain/scanSession';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useOrder, useScanSession } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/routes';

/** Records whichever passes the session lacks, then opens Review. */
export function CaptureScreen({
  navigation,
}: ScreenProps<'Capture'>): ReactElement | null {
  const { data: order } = useOrder();
  const session = useScanSession();
  const { state, requestPermission, reportError, retry } = useCameraAccess();
  const hasSession = session !== undefined;
  const passNumber = session ? getMissingPassNumber(session) : null;

  useEffect(() => {
    if (!hasSession) {
      navigation.popToTop();
    } else if (passNumber === null) {
      navigation.reset({ index: 1, routes: [{ name: 'OrderHome' }, { name: 'Review' }] });
    }
  }, [navigation, hasSession, passNumber]);

  if (!session || passNumber === null) {
    return null;
  }
  if (order && !isScanAllowed(order)) {
    return <ScanClosedView order={order} onBack={navigation.popToTop} />;
  }

  // The earlier steps would start a new session, so a saved pass skips them on the way out.
  const closeScreen = (): void =>
    hasRecordedPasses(session) ? navigation.popToTop() : navigation.goBack();

  switch (state.status) {
    case 'ready':
      return (
        <LiveCapture
          session={session}
          passNumber={passNumber}
          CameraView={state.CameraView}
          onCameraError={reportError}
          onClose={closeScreen}
        />
      );
    case 'loading':
      return <CameraLoadingView passNumber={passNumber} onClose={closeScreen} />;
    default:
      return (
        <CameraBlockedView
          blocker={state.status}
          onRequestPermission={requestPermission}
          onRetry={retry}
          onBack={closeScreen}
        />
      );
  }
}
