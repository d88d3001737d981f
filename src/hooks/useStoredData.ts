import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createStoredDataQuery } from '../api/privacy';
import { getRecordedPasses } from '../domain/scanSession';
import type { LocalRecordings, StoredData } from '../domain/storedData';
import { useServices } from '../services';
import { useOrderId, useScanSession } from './useOrder';
import { useRuntime } from './useRuntime';

export function useStoredData(): UseQueryResult<StoredData> {
  return useQuery(createStoredDataQuery(useRuntime().api, useOrderId()));
}

export function useLocalRecordings(): LocalRecordings {
  const { files } = useServices();
  const session = useScanSession();
  const paths = session ? getRecordedPasses(session).map((pass) => pass.path) : [];
  const { data: sizeBytes } = useQuery({
    queryKey: ['recordingsSize', paths],
    queryFn: async () => {
      const sizes = await Promise.all(paths.map((path) => files.getSize(path)));
      return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
    },
  });
  return { fileCount: paths.length, sizeBytes };
}
