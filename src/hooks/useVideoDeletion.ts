import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getOrderScopeKey } from '../api/orderQuery';
import { getStoredDataQueryKey, requestDeletion } from '../api/privacy';
import type { DeletionRequest, StoredData } from '../domain/storedData';
import { discardScan } from '../store/scanThunks';
import { useOrderId } from './useOrder';
import { useRuntime } from './useRuntime';

export function useVideoDeletion(): UseMutationResult<DeletionRequest, Error, void> {
  const { api, store, queryClient, services } = useRuntime();
  const orderId = useOrderId();

  return useMutation({
    async mutationFn() {
      // The upload stops first: a request does not cover a session that starts after it.
      // Files that cannot be removed now are removed at the next launch.
      await store
        .dispatch(discardScan(orderId))
        .catch(services.crashReporter.captureError);
      return requestDeletion(api, orderId);
    },
    onSuccess(deletion) {
      services.playHaptic('success');
      queryClient.setQueryData<StoredData>(
        getStoredDataQueryKey(orderId),
        (data) =>
          data && {
            ...data,
            deletion,
            items: data.items.filter(({ kind }) => kind === 'mesh'),
          }
      );
    },
    onError: () => services.playHaptic('error'),
    // Also after a failure, since a request whose reply was lost has still taken effect.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: getOrderScopeKey(orderId) });
    },
  });
}
