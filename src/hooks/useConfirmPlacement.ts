import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getOrderQueryKey, getOrderScopeKey } from '../api/orderQuery';
import {
  confirmPlacement,
  createPlacementQuery,
  type Placement,
  type PlacementRequest,
} from '../api/placement';
import { showToast } from '../components/ui';
import type { Order } from '../domain/order';
import { isSamePose } from '../domain/placement/pose';
import { draftConfirmed } from '../store/placementDraftsSlice';
import { useOrderId } from './useOrder';
import { useRuntime } from './useRuntime';

export function useConfirmPlacement(): UseMutationResult<
  Placement,
  Error,
  PlacementRequest
> {
  const { api, queryClient, store, services } = useRuntime();
  const orderId = useOrderId();

  return useMutation({
    mutationFn: (request) => confirmPlacement(api, orderId, request),
    onSuccess(placement, request) {
      queryClient.setQueryData(createPlacementQuery(api, orderId).queryKey, placement);
      queryClient.setQueryData<Order>(
        getOrderQueryKey(orderId),
        (order) => order && { ...order, placementLocked: true }
      );
      store.dispatch(draftConfirmed({ orderId }));
      if (isSamePose(placement, request)) {
        services.playHaptic('success');
      } else {
        services.playHaptic('warning');
        showToast('A placement was already confirmed. This is the one we’ll use.');
      }
    },
    onError: () => services.playHaptic('error'),
    // A refusal means that the order or its mesh has changed; the screen then follows.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: getOrderScopeKey(orderId) });
    },
  });
}
