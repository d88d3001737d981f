import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { ContactSupportButton } from '../components/ContactSupportButton';
import { PassResults, PassTiles } from '../components/review/PassResults';
import { getIssueNotices, reviewPasses } from '../components/review/passReview';
import { RetakeSheet } from '../components/review/RetakeSheet';
import { ReviewActions } from '../components/review/ReviewActions';
import { ScanClosedView } from '../components/ScanClosedView';
import { Notice, Screen } from '../components/ui';
import { isScanAllowed } from '../domain/order';
import { PASS_NUMBERS, type PassNumber } from '../domain/scanSession';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOrder, useOrderId, useScanSession } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';
import { useAppDispatch } from '../store/hooks';
import { scanSubmitted } from '../store/scansSlice';
import { discardPasses } from '../store/scanThunks';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { crashReporter, playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const orderId = useOrderId();
  const { data: order } = useOrder();
  const session = useScanSession();
  const isOnline = useIsOnline();
  const [isRetakeVisible, setIsRetakeVisible] = useState(false);

  const reviews = session ? reviewPasses(session) : [];
  const faultyPassNumbers = reviews
    .filter(({ verdict }) => verdict === 'faulty')
    .map(({ passNumber }) => passNumber);
  const hasFaults = faultyPassNumbers.length > 0;
  const issueNotices = getIssueNotices(reviews);
  const screenProps = {
    title: 'Check your scan',
    stepLabel: 'Step 4 of 4',
    onBack: navigation.goBack,
  };

  function retakePasses(passNumbers: readonly PassNumber[]): void {
    setIsRetakeVisible(false);
    dispatch(discardPasses(orderId, passNumbers)).catch(crashReporter.captureError);
    navigation.replace('Capture');
  }

  function submitScan(): void {
    playHaptic('impact');
    dispatch(scanSubmitted({ orderId }));
    navigation.reset({ index: 1, routes: [{ name: 'OrderHome' }, { name: 'Upload' }] });
  }

  // A retake removes its passes while this screen is still animating out.
  if (!session || reviews.length < PASS_NUMBERS.length) {
    return <Screen {...screenProps}>{null}</Screen>;
  }
  if (order && !isScanAllowed(order)) {
    return <ScanClosedView order={order} onBack={navigation.goBack} />;
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <ReviewActions
          faultyPassNumbers={faultyPassNumbers}
          onSend={submitScan}
          onRetake={() =>
            faultyPassNumbers.length === PASS_NUMBERS.length
              ? retakePasses(PASS_NUMBERS)
              : setIsRetakeVisible(true)
          }
        />
      }
    >
      {issueNotices.map((notice) => (
        <Notice key={notice.title} isAlert {...notice} />
      ))}
      {!hasFaults && !isOnline && (
        <Notice
          icon={WifiOff}
          tone="accent"
          title="You’re offline"
          message="You can tap Send now. It starts when you are back online."
        />
      )}
      <PassTiles reviews={reviews} />
      <PassResults reviews={reviews} />
      {issueNotices.length === 0 && isOnline && (
        <Notice
          icon={Eye}
          message="Play each pass to check that the player kept still, with the left shoulder in view."
        />
      )}
      {hasFaults && session.retakeCount > 0 && (
        <ContactSupportButton topic="Help with my scan" />
      )}
      <RetakeSheet
        isVisible={isRetakeVisible}
        passNumbers={hasFaults ? faultyPassNumbers : PASS_NUMBERS}
        onRetake={retakePasses}
        onClose={() => setIsRetakeVisible(false)}
      />
    </Screen>
  );
}
