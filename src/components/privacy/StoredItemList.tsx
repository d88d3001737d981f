import Box from 'lucide-react-native/icons/box';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { formatCalendarDate, formatMegabytes } from '../../domain/format';
import type { LocalRecordings, StoredItem } from '../../domain/storedData';
import { type IconGlyph, IconTile, ListCard, ListRow, Text } from '../ui';
import { formatCount, RULE_TEXT } from './storedItemText';

interface ItemRowProps {
  icon: IconGlyph;
  title: string;
  detail: string;
  sizeBytes: number | undefined;
  /** When the item is deleted. Omitted for the videos, whose date is the screen's headline. */
  schedule?: string;
}

function describeItem(item: StoredItem): ItemRowProps {
  const { sizeBytes } = item;
  const schedule = `Deleted by ${formatCalendarDate(item.deleteBy)}, ${RULE_TEXT[item.rule]}`;
  switch (item.kind) {
    case 'videos':
      return {
        icon: Video,
        title: formatCount(item.fileCount, 'scan video'),
        detail: 'no sound',
        sizeBytes,
      };
    case 'unfinished_upload':
      return {
        icon: CloudUpload,
        title: 'Partly sent scan',
        detail: 'no sound',
        sizeBytes,
        schedule,
      };
    case 'mesh':
      return {
        icon: Box,
        title: '3D shoulder shape',
        detail: 'face removed',
        sizeBytes,
        schedule,
      };
  }
}

function ItemRow({
  icon,
  title,
  detail,
  sizeBytes,
  schedule,
}: ItemRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={
        sizeBytes === undefined ? detail : `${formatMegabytes(sizeBytes)} · ${detail}`
      }
    >
      {schedule !== undefined && (
        <Text variant="caption" color="textSecondary">
          {schedule}
        </Text>
      )}
    </ListRow>
  );
}

interface StoredItemListProps {
  items: readonly StoredItem[];
  localRecordings: LocalRecordings;
}

export function StoredItemList({
  items,
  localRecordings,
}: StoredItemListProps): ReactElement {
  return (
    <ListCard>
      {items.map((item) => (
        <ItemRow key={item.kind} {...describeItem(item)} />
      ))}
      {localRecordings.fileCount > 0 && (
        <ItemRow
          icon={Smartphone}
          title={`${formatCount(localRecordings.fileCount, 'recording')} on this phone`}
          detail="no sound"
          sizeBytes={localRecordings.sizeBytes}
          schedule="Kept until sent, or until you delete them"
        />
      )}
    </ListCard>
  );
}
