import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useOrderId } from '../../hooks/useOrder';
import { discardScan } from '../../store/scanThunks';
import { DeleteRecordingsDialog } from '../DeleteRecordingsDialog';
import { IconTile, ListRow } from '../ui';

/** Deletes a scan that was filmed but never sent. It works offline. */
export function DeleteRecordingsRow(): ReactElement {
  const orderId = useOrderId();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon={Smartphone} tone="neutral" />}
        title="Delete the recordings on this phone"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteRecordingsDialog
        isVisible={isConfirming}
        message="They haven’t been sent, and deleting can’t be undone. Any scan that you sent earlier is kept."
        deletion={discardScan(orderId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
