import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { ContactSupportButton } from '../components/ContactSupportButton';
import { NextStepButton } from '../components/order/NextStepButton';
import { OrderLinks } from '../components/order/OrderLinks';
import { OrderSummaryCard } from '../components/order/OrderSummaryCard';
import { OrderTimeline } from '../components/order/OrderTimeline';
import { ScanAgainDialog } from '../components/order/ScanAgainDialog';
import { LoadFailureView, StaleDataNotice } from '../components/RequestFailure';
import { Button, Notice, Screen, showToast, Skeleton } from '../components/ui';
import { UploadProgressCard } from '../components/upload/UploadProgressCard';
import { getNextStep, hasScanToReplace } from '../domain/nextStep';
import { hasRecordedPasses } from '../domain/scanSession';
import { useOrder, useOrderId, useScanSession } from '../hooks/useOrder';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { RouteName, ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectIsBoardPrepared } from '../store/preparationSlice';

const TITLE = 'Your rest';

export function OrderHomeScreen({ navigation }: ScreenProps<'OrderHome'>): ReactElement {
  const orderId = useOrderId();
  const { data: order, isError, refetch } = useOrder();
  const session = useScanSession();
  const isBoardPrepared = useAppSelector((state) =>
    selectIsBoardPrepared(state, orderId)
  );
  const refresh = usePullToRefresh(refetch);
  const [isChecking, setIsChecking] = useState(false);
  const [isScanAgainVisible, setIsScanAgainVisible] = useState(false);

  if (!order && isError) {
    return (
      <Screen
        title={TITLE}
        footer={
          <>
            <Button label="Try again" onPress={refetch} />
            <ContactSupportButton topic="My order won’t load" />
          </>
        }
      >
        <LoadFailureView subject="your order" />
      </Screen>
    );
  }
  if (!order) {
    return (
      <Screen title={TITLE}>
        <Skeleton label="Loading your order" blockHeights={[220, 312, 140]} />
      </Screen>
    );
  }

  const progress = { order, session, isBoardPrepared };
  const nextStep = getNextStep(progress, Date.now());
  const isRescan = hasScanToReplace(progress);

  function openRoute(route: RouteName): void {
    setIsScanAgainVisible(false);
    navigation.navigate(route);
  }

  /** Asks first when a new scan would replace another. */
  function requestRoute(route: RouteName): void {
    if (route === 'ScanSubject' && isRescan) {
      setIsScanAgainVisible(true);
    } else {
      openRoute(route);
    }
  }

  async function checkForUpdates(): Promise<void> {
    setIsChecking(true);
    const { isSuccess } = await refetch();
    setIsChecking(false);
    if (isSuccess) {
      showToast('Your order is up to date');
    }
  }

  return (
    <Screen
      title={TITLE}
      refresh={refresh}
      footer={
        <NextStepButton
          nextStep={nextStep}
          isChecking={isChecking}
          onCheckForUpdates={checkForUpdates}
          onNavigate={requestRoute}
        />
      }
    >
      <StaleDataNotice hasRefreshFailed={isError} onRetry={refetch} />
      {order.rescanReason !== null && !order.cancelledAt && (
        <Notice
          icon={RotateCcw}
          tone="accent"
          title="We need a new scan"
          message={order.rescanReason}
        />
      )}
      <OrderSummaryCard order={order} nextStep={nextStep} />
      <UploadProgressCard onPress={() => openRoute('Upload')} />
      {!order.cancelledAt && <OrderTimeline order={order} />}
      <OrderLinks progress={progress} onNavigate={requestRoute} />
      {nextStep !== 'contact_support' && <ContactSupportButton topic="A question" />}
      <ScanAgainDialog
        isVisible={isScanAgainVisible}
        hasUnsentRecordings={hasRecordedPasses(session)}
        onConfirm={() => openRoute('ScanSubject')}
        onCancel={() => setIsScanAgainVisible(false)}
      />
    </Screen>
  );
}
