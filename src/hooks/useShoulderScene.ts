import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getErrorCode } from '../api/errors';
import { getOrderScopeKey } from '../api/orderQuery';
import { downloadMesh } from '../api/placement';
import type { ShoulderScene } from '../components/placement/scene/ShoulderScene';
import type { Order } from '../domain/order';
import { getRestSize } from '../domain/placement/restSize';
import { useRuntime } from './useRuntime';

/** The mesh is never written to storage, and leaves memory this long after the screen closes. */
const SCENE_CACHE_TIME_MS = 5 * 60_000;

export class CorruptMeshError extends Error {
  constructor(byteCount: number, cause: unknown) {
    super(`The downloaded mesh of byteCount=${byteCount} is unreadable: ${cause}`);
    this.name = 'CorruptMeshError';
  }
}

/** Downloads the mesh and loads the 3D code. Idle while `meshId` is null. */
export function useShoulderScene(
  order: Order,
  meshId: string | null
): UseQueryResult<ShoulderScene> {
  const { api, queryClient, services } = useRuntime();

  async function loadScene(id: string, signal: AbortSignal): Promise<ShoulderScene> {
    const [glb, { loadShoulderScene }] = await Promise.all([
      downloadMesh(api, order.id, id, signal),
      import('../components/placement/scene/ShoulderScene'),
    ]).catch(async (error) => {
      if (getErrorCode(error)?.startsWith('mesh_')) {
        await queryClient.invalidateQueries({ queryKey: getOrderScopeKey(order.id) });
      }
      throw error;
    });
    return loadShoulderScene(glb, getRestSize(order)).catch((cause) => {
      const error = new CorruptMeshError(glb.byteLength, cause);
      services.crashReporter.captureError(error);
      throw error;
    });
  }

  return useQuery({
    // Outside the order's scope: a mesh never changes, so an order event must not refetch it.
    queryKey: ['shoulderScenes', meshId, order.instrument, order.size],
    queryFn: meshId ? ({ signal }) => loadScene(meshId, signal) : skipToken,
    staleTime: Infinity,
    gcTime: SCENE_CACHE_TIME_MS,
  });
}
