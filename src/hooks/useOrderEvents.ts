import { useEffect } from 'react';
import { subscribeToOrderEvents } from '../api/orderEvents';
import { getOrderScopeKey } from '../api/orderQuery';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useOrderId } from './useOrder';
import { useRuntime } from './useRuntime';

/** Refetches the order's queries when the server reports a change, while the app is in use. */
export function useOrderEvents(): void {
  const { auth, queryClient, services } = useRuntime();
  const orderId = useOrderId();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    const token = auth.getToken();
    if (token && isAppActive && isOnline) {
      return subscribeToOrderEvents({
        services,
        orderId,
        token,
        onChange: () =>
          queryClient.invalidateQueries({ queryKey: getOrderScopeKey(orderId) }),
      });
    }
  }, [auth, isAppActive, isOnline, orderId, queryClient, services]);
}
