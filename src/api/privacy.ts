import type { UseQueryOptions } from '@tanstack/react-query';
import type { DeletionRequest, StoredData } from '../domain/storedData';
import type { ApiClient } from './client';
import { convertNotFoundToNull } from './errors';
import { getOrderParams, getOrderScopeKey } from './orderQuery';
import { PERSISTED_QUERY_META } from './queryClient';

/** Keeps an open request's status current when the WebSocket is unavailable. */
const DELETION_POLL_INTERVAL_MS = 15_000;

function fetchDeletion(api: ApiClient, orderId: string): Promise<DeletionRequest | null> {
  return api
    .sendRequest((client, init) =>
      client.GET('/orders/{order_id}/deletion', {
        ...init,
        params: getOrderParams(orderId),
      })
    )
    .then(({ data }) => data, convertNotFoundToNull);
}

export function getStoredDataQueryKey(orderId: string): readonly string[] {
  return [...getOrderScopeKey(orderId), 'storedData'];
}

export function createStoredDataQuery(
  api: ApiClient,
  orderId: string
): UseQueryOptions<StoredData> {
  return {
    queryKey: getStoredDataQueryKey(orderId),
    meta: PERSISTED_QUERY_META,
    queryFn: async () => {
      const [{ data }, deletion] = await Promise.all([
        api.sendRequest((client, init) =>
          client.GET('/orders/{order_id}/stored-items', {
            ...init,
            params: getOrderParams(orderId),
          })
        ),
        fetchDeletion(api, orderId),
      ]);
      return { ...data, deletion };
    },
    refetchInterval({ state }) {
      const deletion = state.data?.deletion;
      return deletion && deletion.status !== 'completed'
        ? DELETION_POLL_INTERVAL_MS
        : false;
    },
  };
}

export async function requestDeletion(
  api: ApiClient,
  orderId: string
): Promise<DeletionRequest> {
  const { data } = await api.sendRequest((client, init) =>
    client.POST('/orders/{order_id}/deletion', {
      ...init,
      params: getOrderParams(orderId),
    })
  );
  return data;
}

/** Frees the order's code for another device, and revokes this device's token. */
export async function releaseDevice(api: ApiClient, orderId: string): Promise<void> {
  await api.sendRequest((client, init) =>
    client.DELETE('/orders/{order_id}/device', {
      ...init,
      params: getOrderParams(orderId),
    })
  );
}
