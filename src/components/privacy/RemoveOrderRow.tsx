import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOrderId } from '../../hooks/useOrder';
import { useRuntime } from '../../hooks/useRuntime';
import { removeOrder } from '../../runtime/removeOrder';
import { ConfirmDialog, IconTile, ListRow, Notice, showToast } from '../ui';

export function RemoveOrderRow({
  hasRecordings,
}: {
  hasRecordings: boolean;
}): ReactElement {
  const runtime = useRuntime();
  const orderId = useOrderId();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  // Signing out unmounts this row, so the outcome is shown as a toast over Unlock.
  const removal = useMutation({
    mutationFn: () => removeOrder(runtime, orderId),
    onSuccess: ({ isCodeReleased }) =>
      showToast(
        isCodeReleased
          ? 'Order removed. Your code now works on any phone.'
          : 'Order removed. We couldn’t free your code, so it stays tied to this phone.'
      ),
    onError(error) {
      runtime.services.crashReporter.captureError(error);
      showToast('We couldn’t remove everything. Unlock the order and try again.');
    },
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} tone="neutral" />}
        title="Remove this order from this device"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isBusy={removal.isPending}
        title={
          hasRecordings ? 'Remove this order and its unsent scan?' : 'Remove this order?'
        }
        message="This clears it from this phone only. Your order carries on, and any videos you sent are kept until their deletion date. To open it again, use the code in your order email."
        confirmLabel="Remove order"
        cancelLabel="Keep it"
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {hasRecordings && (
          <Notice
            icon={TriangleAlert}
            tone="danger"
            title="Your scan hasn’t been sent"
            message="The recordings on this phone will be deleted, and you would need to film them again."
          />
        )}
        {!isOnline && (
          <Notice
            icon={WifiOff}
            tone="accent"
            title="You’re offline"
            message="Your code will stay tied to this phone. To move the order to another phone, connect to the internet first."
          />
        )}
      </ConfirmDialog>
    </>
  );
}
