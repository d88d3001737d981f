import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { MIN_FREE_BYTES } from '../../capture/storage';
import { formatMegabytes } from '../../domain/format';
import { BottomSheet, Button, Notice, Text } from '../ui';

interface LowStorageSheetProps {
  freeBytes: number;
  onContinue(): void;
  onLeave(): void;
}

export function LowStorageSheet({
  freeBytes,
  onContinue,
  onLeave,
}: LowStorageSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible
      title="Your phone is low on space"
      onClose={onContinue}
      footer={
        <>
          <Button label="Free up space first" onPress={onLeave} />
          <Button label="Film anyway" variant="link" onPress={onContinue} />
        </>
      }
    >
      <Notice
        icon={HardDrive}
        tone="accent"
        title={`${formatMegabytes(freeBytes)} free`}
        message={`A scan needs about ${formatMegabytes(MIN_FREE_BYTES)}.`}
      />
      <Text color="textSecondary">
        If the space runs out, that pass is lost. Deleting a few videos or an unused app
        is usually enough.
      </Text>
    </BottomSheet>
  );
}
