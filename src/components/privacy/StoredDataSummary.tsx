import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import type { LocalRecordings, StoredData } from '../../domain/storedData';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { StateView } from '../ui';
import { DeletionDateCard } from './DeletionDateCard';
import { DeletionStatusCard } from './DeletionStatusCard';
import { StoredItemList } from './StoredItemList';
import { RULE_TEXT } from './storedItemText';

interface StoredDataSummaryProps {
  data: StoredData;
  localRecordings: LocalRecordings;
}

export function StoredDataSummary({
  data: { items, deletion },
  localRecordings,
}: StoredDataSummaryProps): ReactElement {
  const videos = items.find(({ kind }) => kind === 'videos');
  const hasRecordings = localRecordings.fileCount > 0;
  const hasItems = items.length > 0 || hasRecordings;
  // "Your videos are deleted" would be untrue of recordings made since the request.
  const isDeletionCurrent =
    deletion && !(deletion.status === 'completed' && hasRecordings);

  if (!hasItems && !deletion) {
    return (
      <StateView
        illustration={<StatusIllustration icon={ShieldCheck} />}
        title="No scan is stored"
        message={`Any videos you send are deleted ${RULE_TEXT.after_delivery}, or ${RULE_TEXT.after_scan} if no delivery is recorded.`}
      />
    );
  }
  return (
    <>
      {isDeletionCurrent && <DeletionStatusCard deletion={deletion} />}
      {videos && <DeletionDateCard videos={videos} />}
      {hasItems && <StoredItemList items={items} localRecordings={localRecordings} />}
    </>
  );
}
