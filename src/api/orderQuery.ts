import type { UseQueryOptions } from '@tanstack/react-query';
import type { Order } from '../domain/order';
import type { ApiClient } from './client';
import { PERSISTED_QUERY_META } from './queryClient';

export function getOrderParams(orderId: string): { path: { order_id: string } } {
  return { path: { order_id: orderId } };
}

/** Prefix of every query about one order; a change notice invalidates all of them. */
export function getOrderScopeKey(orderId: string): readonly string[] {
  return ['orders', orderId];
}

export function getOrderQueryKey(orderId: string): readonly string[] {
  return [...getOrderScopeKey(orderId), 'order'];
}

export function createOrderQuery(
  api: ApiClient,
  orderId: string
): UseQueryOptions<Order> {
  return {
    queryKey: getOrderQueryKey(orderId),
    meta: PERSISTED_QUERY_META,
    queryFn: async () => {
      const { data } = await api.sendRequest((client, init) =>
        client.GET('/orders/{order_id}', {
          ...init,
          params: getOrderParams(orderId),
        })
      );
      return data;
    },
  };
}
