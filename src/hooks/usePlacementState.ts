import { useQuery } from '@tanstack/react-query';
import { getOrderScopeKey } from '../api/orderQuery';
import { createModelQuery, createPlacementQuery, type Placement } from '../api/placement';
import type { ShoulderScene } from '../components/placement/scene/ShoulderScene';
import type { Order } from '../domain/order';
import { useRuntime } from './useRuntime';
import { CorruptMeshError, useShoulderScene } from './useShoulderScene';

export type ShapeState =
  | { status: 'ready'; meshId: string; scene: ShoulderScene }
  | { status: 'loading' | 'not_published' | 'deleted' | 'failed' | 'corrupt' };

export interface PlacementState {
  shape: ShapeState;
  /** The server's copy: confirmed, reopened, or null when there is none or it is not loaded. */
  placement: Placement | null;
  isFetching: boolean;
  refetch(): void;
}

/** Loads the order's 3D shape and its stored placement. */
export function usePlacementState(order: Order): PlacementState {
  const { api, queryClient } = useRuntime();
  const modelQuery = useQuery(createModelQuery(api, order.id));
  const placementQuery = useQuery(createPlacementQuery(api, order.id));
  const model = modelQuery.data;
  const sceneQuery = useShoulderScene(
    order,
    model?.status === 'published' ? model.meshId : null
  );
  const queries = [modelQuery, placementQuery, sceneQuery];
  const isFetching = queries.some((query) => query.isFetching);
  const placement = placementQuery.data ?? null;

  function getShapeState(): ShapeState {
    if (model && model.status !== 'published') {
      return { status: model.status };
    }
    // A locked order has a confirmed placement, so any other cached value is out of date.
    const isPlacementKnown = order.placementLocked
      ? Boolean(placement?.confirmedAt)
      : placementQuery.data !== undefined;
    if (model && sceneQuery.data && isPlacementKnown) {
      return { status: 'ready', meshId: model.meshId, scene: sceneQuery.data };
    }
    if (isFetching) {
      return { status: 'loading' };
    }
    return {
      status: sceneQuery.error instanceof CorruptMeshError ? 'corrupt' : 'failed',
    };
  }

  function refetch(): void {
    void queryClient.invalidateQueries({ queryKey: getOrderScopeKey(order.id) });
    if (sceneQuery.isError) {
      void sceneQuery.refetch();
    }
  }

  return { shape: getShapeState(), placement, isFetching, refetch };
}
