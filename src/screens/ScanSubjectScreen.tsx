import { useMutation } from '@tanstack/react-query';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { ConsentSheet } from '../components/prepare/ConsentSheet';
import { RadioRow } from '../components/prepare/RadioRow';
import { PrivacyPromises } from '../components/PrivacyPromises';
import { ScanClosedView } from '../components/ScanClosedView';
import { Button, ListCard, Screen, showToast, Text } from '../components/ui';
import { isScanAllowed } from '../domain/order';
import type { ScanSubject } from '../domain/scanSession';
import { useOrder, useOrderId } from '../hooks/useOrder';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';
import { useAppDispatch } from '../store/hooks';
import { startScan } from '../store/scanThunks';

export function ScanSubjectScreen({
  navigation,
}: ScreenProps<'ScanSubject'>): ReactElement {
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const orderId = useOrderId();
  const { data: order } = useOrder();
  const [choice, setChoice] = useState<'self' | 'other' | null>(null);
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  const scanStart = useMutation({
    mutationFn: (subject: ScanSubject) => {
      const confirmedAt = new Date().toISOString();
      return dispatch(startScan(orderId, { subject, confirmed: true, confirmedAt }));
    },
    onMutate: () => setIsConsentVisible(false),
    // Replaced, so that going back cannot reuse this consent for another session.
    onSuccess: () => navigation.replace('ScanBriefing'),
    onError(error) {
      crashReporter.captureError(error);
      showToast('We couldn’t start the scan. Please try again.');
    },
  });

  function askForConsent(): void {
    setChoice('other');
    setIsConsentVisible(true);
  }

  if (order && !isScanAllowed(order)) {
    return <ScanClosedView order={order} onBack={navigation.popToTop} />;
  }

  return (
    <Screen
      title="Who is being scanned?"
      stepLabel="Step 2 of 4"
      onBack={navigation.goBack}
      footer={
        <>
          {choice === null && (
            <Text variant="overlayCaption" color="textSecondary" align="center">
              Choose Me or Someone else.
            </Text>
          )}
          <Button
            label="Continue"
            isDisabled={choice === null}
            isBusy={scanStart.isPending}
            onPress={() =>
              choice === 'self' ? scanStart.mutate('self') : askForConsent()
            }
          />
        </>
      }
    >
      <PrivacyPromises />
      <ListCard role="radiogroup" aria-label="Who is being scanned?">
        <RadioRow
          icon={User}
          title="Me"
          subtitle="A helper films me"
          isSelected={choice === 'self'}
          onSelect={() => setChoice('self')}
        />
        <RadioRow
          icon={Users}
          title="Someone else"
          subtitle="I am filming another player"
          isSelected={choice === 'other'}
          onSelect={askForConsent}
        />
      </ListCard>
      <ConsentSheet
        isVisible={isConsentVisible}
        onConfirm={scanStart.mutate}
        onClose={() => setIsConsentVisible(false)}
      />
    </Screen>
  );
}
