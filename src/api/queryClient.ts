import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/core';
import { isOfflineError, isTemporaryError } from './errors';

/** Change this when the shape of a persisted query changes; the old cache is then dropped. */
const CACHE_VERSION = '1';
const MAX_RETRY_COUNT = 1;

/** Queries with this `meta` are kept across restarts. Their data must be JSON. */
export const PERSISTED_QUERY_META = { isPersisted: true };

/** Resolves once the persisted queries are restored. */
export async function createQueryClient(storage: KeyValueStorage): Promise<QueryClient> {
  // With networkMode 'always', an offline request fails visibly instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // With the default of 0, setting the clock back would keep cached data fresh.
        staleTime: -Infinity,
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          isTemporaryError(error) &&
          !isOfflineError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'spalla:queries',
      throttleTime: 0,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps successful queries only, so one failed refetch would drop the data.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  // An unreadable cache is discarded by the persister and refetched from the server.
  await restoration.catch(() => {});
  return queryClient;
}
