import type { UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from './client';
import {
  convertNotFoundToNull,
  getErrorCode,
  isOfflineError,
  isTemporaryError,
} from './errors';
import { getOrderParams, getOrderScopeKey } from './orderQuery';
import { PERSISTED_QUERY_META } from './queryClient';
import type { components } from './schema';

export type Placement = components['schemas']['Placement'];
export type PlacementRequest = components['schemas']['PlacementRequest'];

export type ModelState =
  { status: 'published'; meshId: string } | { status: 'not_published' | 'deleted' };

/** Allows the largest mesh, 1.5 MB, at 100 kbit/s. */
const MESH_TIMEOUT_MS = 120_000;

export function createModelQuery(
  api: ApiClient,
  orderId: string
): UseQueryOptions<ModelState> {
  return {
    queryKey: [...getOrderScopeKey(orderId), 'model'],
    queryFn: async () => {
      try {
        const { data } = await api.sendRequest((client, init) =>
          client.GET('/orders/{order_id}/model', {
            ...init,
            params: getOrderParams(orderId),
          })
        );
        return { status: 'published', meshId: data.meshId };
      } catch (error) {
        switch (getErrorCode(error)) {
          case 'mesh_not_published':
            return { status: 'not_published' };
          case 'mesh_deleted':
            return { status: 'deleted' };
          default:
            throw error;
        }
      }
    },
  };
}

export async function downloadMesh(
  api: ApiClient,
  orderId: string,
  meshId: string,
  signal: AbortSignal
): Promise<ArrayBuffer> {
  const { data } = await api.sendRequest(
    (client, init) =>
      client.GET('/orders/{order_id}/model/{mesh_id}', {
        ...init,
        params: { path: { order_id: orderId, mesh_id: meshId } },
        parseAs: 'arrayBuffer',
      }),
    { timeoutMs: MESH_TIMEOUT_MS, signal }
  );
  return data;
}

/** Resolves to null when the order has no placement. */
function fetchPlacement(api: ApiClient, orderId: string): Promise<Placement | null> {
  return api
    .sendRequest((client, init) =>
      client.GET('/orders/{order_id}/placement', {
        ...init,
        params: getOrderParams(orderId),
      })
    )
    .then(({ data }) => data, convertNotFoundToNull);
}

export function createPlacementQuery(
  api: ApiClient,
  orderId: string
): UseQueryOptions<Placement | null> {
  return {
    queryKey: [...getOrderScopeKey(orderId), 'placement'],
    meta: PERSISTED_QUERY_META,
    queryFn: () => fetchPlacement(api, orderId),
  };
}

/**
 * Resolves to the placement that the server has locked. After a lost reply or a conflict
 * that is the stored one, which may differ from `request`.
 */
export async function confirmPlacement(
  api: ApiClient,
  orderId: string,
  request: PlacementRequest
): Promise<Placement> {
  try {
    const { data } = await api.sendRequest((client, init) =>
      client.POST('/orders/{order_id}/placement', {
        ...init,
        params: getOrderParams(orderId),
        body: request,
      })
    );
    return data;
  } catch (error) {
    const mayBeStored =
      getErrorCode(error) === 'placement_locked' ||
      (isTemporaryError(error) && !isOfflineError(error));
    // A failed read leaves the outcome unknown, which the original error already reports.
    const stored = mayBeStored
      ? await fetchPlacement(api, orderId).catch(() => null)
      : null;
    if (stored?.confirmedAt) {
      return stored;
    }
    throw error;
  }
}
