import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { isScanAllowed } from '../../domain/order';
import {
  getDeletionAvailability,
  type LocalRecordings,
  type StoredData,
} from '../../domain/storedData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOrder } from '../../hooks/useOrder';
import { useVideoDeletion } from '../../hooks/useVideoDeletion';
import {
  ConfirmDialog,
  IconTile,
  ListRow,
  Notice,
  showToast,
  useAnnouncement,
} from '../ui';

const OFFLINE_MESSAGE = 'Connect to the internet to delete your videos.';
const SUBTITLES = {
  available: undefined,
  pending: 'Already requested',
  nothing_to_delete: 'There are no videos to delete',
};

const FAILURE_DIALOG_TEXT = {
  title: 'We couldn’t send your request',
  message: 'Any videos you sent may still be stored. Please try again.',
  confirmLabel: 'Try again',
  cancelLabel: 'Not now',
};

function describeConsequence(data: StoredData, needsLocalRecordings: boolean): string {
  if (data.deletionRequiresRescan) {
    return 'We can’t build your rest without them. Your order goes back to Unlocked, and you will need to scan again.';
  }
  if (needsLocalRecordings) {
    return 'You will need to film your scan again.';
  }
  return data.items.some(({ kind }) => kind === 'mesh')
    ? 'Your order is not affected. We keep the 3D shape, which has no face, until its deletion date.'
    : 'Your order is not affected.';
}

interface DeleteVideosRowProps {
  data: StoredData;
  localRecordings: LocalRecordings;
  onRequested(): void;
}

export function DeleteVideosRow({
  data,
  localRecordings,
  onRequested,
}: DeleteVideosRowProps): ReactElement {
  const isOnline = useIsOnline();
  const { data: order } = useOrder();
  const deletion = useVideoDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const availability = getDeletionAvailability(data, localRecordings);
  const hasRecordings = localRecordings.fileCount > 0;
  const needsLocalRecordings =
    hasRecordings && order !== undefined && isScanAllowed(order);
  const isBlockedOffline = !isOnline && availability === 'available';
  const isDisabled = isBlockedOffline || availability === 'nothing_to_delete';
  const dialogText = deletion.isError
    ? FAILURE_DIALOG_TEXT
    : {
        title: 'Delete your videos?',
        message: `${describeConsequence(data, needsLocalRecordings)} Deleting can’t be undone.`,
        confirmLabel: 'Delete videos',
        cancelLabel: 'Keep them',
      };
  useAnnouncement(deletion.isError ? FAILURE_DIALOG_TEXT.title : null);

  function handlePress(): void {
    if (availability === 'pending') {
      showToast('Already requested. We’re deleting your videos.');
      return;
    }
    deletion.reset();
    setIsConfirming(true);
  }

  function deleteVideos(): void {
    if (isOnline) {
      deletion.mutate(undefined, {
        onSuccess() {
          setIsConfirming(false);
          onRequested();
        },
      });
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Trash2} tone={isDisabled ? 'neutral' : 'danger'} />}
        title="Delete my videos now"
        titleColor="danger"
        subtitle={isBlockedOffline ? OFFLINE_MESSAGE : SUBTITLES[availability]}
        trailing={null}
        isDisabled={isDisabled}
        onPress={handlePress}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isBusy={deletion.isPending}
        {...dialogText}
        onConfirm={deleteVideos}
        onCancel={() => setIsConfirming(false)}
      >
        {hasRecordings && (
          <Notice
            icon={Smartphone}
            tone="accent"
            message="The recordings on this phone are deleted too, and any sending stops."
          />
        )}
        {!isOnline && (
          <Notice isAlert icon={WifiOff} tone="danger" message={OFFLINE_MESSAGE} />
        )}
      </ConfirmDialog>
    </>
  );
}
