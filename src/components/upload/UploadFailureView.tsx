import { type ReactElement, useState } from 'react';
import { PASS_NUMBERS } from '../../domain/scanSession';
import { useOrder, useOrderId } from '../../hooks/useOrder';
import { useUploadQueue } from '../../hooks/useUpload';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { discardPasses, discardScan } from '../../store/scanThunks';
import type { UploadFailure } from '../../upload/failures';
import { ContactSupportButton } from '../ContactSupportButton';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { ScanAgainDialog } from '../order/ScanAgainDialog';
import { Button, ConfirmDialog, Screen, showToast, StateView } from '../ui';
import { presentFailure, type RecoveryAction } from './failurePresentation';

interface UploadFailureViewProps {
  failure: UploadFailure;
  onBack(): void;
  onRetake(): void;
  onScanAgain(): void;
}

export function UploadFailureView({
  failure,
  onBack,
  onRetake,
  onScanAgain,
}: UploadFailureViewProps): ReactElement {
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const orderId = useOrderId();
  const { data: order } = useOrder();
  const queue = useUploadQueue();
  const [dialog, setDialog] = useState<RecoveryAction | null>(null);
  const closeDialog = (): void => setDialog(null);

  const { icon, tone, title, message, actions } = presentFailure(failure, order);
  const passNumbers = 'passNumber' in failure ? [failure.passNumber] : PASS_NUMBERS;
  const passName = `pass ${passNumbers.join(' and ')}`;

  function retakePass(): void {
    dispatch(discardPasses(orderId, passNumbers)).catch(crashReporter.captureError);
    onRetake();
  }

  function deleteRecordings(): void {
    dispatch(discardScan(orderId)).then(
      () => showToast('Recordings deleted from this phone'),
      crashReporter.captureError
    );
    onBack();
  }

  function scanAgain(): void {
    closeDialog();
    onScanAgain();
  }

  const buttons = {
    retry: { label: 'Try again', onPress: () => queue.retry() },
    resend: { label: `Send ${passName} again`, onPress: () => queue.retry() },
    retake: { label: `Retake ${passName}`, onPress: () => setDialog('retake') },
    scan_again: { label: 'Scan again', onPress: () => setDialog('scan_again') },
    delete: { label: 'Delete these recordings', onPress: () => setDialog('delete') },
    go_back: { label: 'Back to your order', onPress: onBack },
  };

  return (
    <Screen
      onBack={onBack}
      footer={actions.map((action, index) => {
        const variant = index === 0 ? 'primary' : 'link';
        return action === 'contact_support' ? (
          <ContactSupportButton key={action} topic="Sending my scan" variant={variant} />
        ) : (
          <Button key={action} variant={variant} {...buttons[action]} />
        );
      })}
    >
      <StateView
        illustration={<StatusIllustration icon={icon} tone={tone} />}
        title={title}
        message={message}
      />
      <ConfirmDialog
        isVisible={dialog === 'retake'}
        title={`Retake ${passName}?`}
        message="The new recording replaces the old one. The book and the player need to be exactly where they were."
        confirmLabel="Retake"
        onConfirm={retakePass}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === 'delete'}
        isDestructive
        title="Delete these recordings?"
        message="They are removed from this phone. This can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep them"
        onConfirm={deleteRecordings}
        onCancel={closeDialog}
      />
      <ScanAgainDialog
        isVisible={dialog === 'scan_again'}
        hasUnsentRecordings
        onConfirm={scanAgain}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
