import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { DeleteRecordingsRow } from '../components/privacy/DeleteRecordingsRow';
import { DeleteVideosRow } from '../components/privacy/DeleteVideosRow';
import { RemoveOrderRow } from '../components/privacy/RemoveOrderRow';
import { StoredDataSummary } from '../components/privacy/StoredDataSummary';
import { StoredItemList } from '../components/privacy/StoredItemList';
import { PrivacyPromises } from '../components/PrivacyPromises';
import { LoadFailureView, StaleDataNotice } from '../components/RequestFailure';
import { Button, ListCard, Screen, Skeleton } from '../components/ui';
import { useScanSession } from '../hooks/useOrder';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useLocalRecordings, useStoredData } from '../hooks/useStoredData';
import type { ScreenProps } from '../navigation/routes';

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { data, isError, refetch } = useStoredData();
  const localRecordings = useLocalRecordings();
  const session = useScanSession();
  const refresh = usePullToRefresh(refetch);
  const hasRecordings = localRecordings.fileCount > 0;
  const hasLoadFailed = !data && isError;

  return (
    <Screen
      title="Your data"
      onBack={navigation.goBack}
      refresh={refresh}
      scrollViewRef={scrollViewRef}
      footer={hasLoadFailed ? <Button label="Try again" onPress={refetch} /> : undefined}
    >
      {data && (
        <>
          <StaleDataNotice hasRefreshFailed={isError} onRetry={refetch} />
          <StoredDataSummary data={data} localRecordings={localRecordings} />
        </>
      )}
      {!data && !isError && (
        <Skeleton label="Loading your data" blockHeights={[148, 156]} />
      )}
      {hasLoadFailed && <LoadFailureView subject="your data" />}
      {hasLoadFailed && hasRecordings && (
        <StoredItemList items={[]} localRecordings={localRecordings} />
      )}
      <ListCard>
        {data && (
          <DeleteVideosRow
            data={data}
            localRecordings={localRecordings}
            // The request's status appears at the top of the screen.
            onRequested={() => scrollViewRef.current?.scrollTo({ y: 0, animated: false })}
          />
        )}
        {hasRecordings && !session?.isSubmitted && <DeleteRecordingsRow />}
        <RemoveOrderRow hasRecordings={hasRecordings} />
      </ListCard>
      <PrivacyPromises />
    </Screen>
  );
}
