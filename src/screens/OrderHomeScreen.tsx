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
import { getNextStep } from '../domain/nextStep';
import { getRecordedPasses } from '../domain/scanSession';
import { useOrder, useOrderId, useScanSession } from '../hooks/useOrder';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { RouteName, ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectIsBoardPrepared } from '../store/preparationSlice';

const TITLE = 'Your rest';

export function OrderHomeScreen({ navigation }: ScreenProps<'OrderHome'>): ReactElement {
  const orderId = useOrderId();
  const { data: order, isError, isFetching, refetch } = useOrder();
  const session = useScanSession();
  const isBoardPrepared = useAppSelector((state) =>
    selectIsBoardPrepared(state, orderId)
  );
  const refresh = usePullToRefresh(refetch);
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
  const nextStep = getNextStep(progress);
  const hasUnsentRecordings =
    session !== undefined && getRecordedPasses(session).length > 0;
  const isRescan = hasUnsentRecordings || order.status === 'uploaded';

  function navigate(route: RouteName): void {
    setIsScanAgainVisible(false);
    navigation.navigate(route);
  }

  async function checkForUpdates(): Promise<void> {
    if ((await refetch()).isSuccess) {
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
          isChecking={isFetching}
          onCheckForUpdates={checkForUpdates}
          onNavigate={navigate}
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
      <UploadProgressCard onPress={() => navigate('Upload')} />
      {!order.cancelledAt && <OrderTimeline order={order} />}
      <OrderLinks
        progress={progress}
        onNavigate={navigate}
        onScan={() => (isRescan ? setIsScanAgainVisible(true) : navigate('ScanSubject'))}
      />
      {nextStep !== 'contact_support' && <ContactSupportButton topic="A question" />}
      <ScanAgainDialog
        isVisible={isScanAgainVisible}
        hasUnsentRecordings={hasUnsentRecordings}
        onConfirm={() => navigate('ScanSubject')}
        onCancel={() => setIsScanAgainVisible(false)}
      />
    </Screen>
  );
}
