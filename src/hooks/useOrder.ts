import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createOrderQuery } from '../api/orderQuery';
import type { Order } from '../domain/order';
import type { ScanSession } from '../domain/scanSession';
import { useAppSelector } from '../store/hooks';
import { selectScanSession } from '../store/scansSlice';
import { useRuntime } from './useRuntime';

export const OrderIdContext = createContext<string | null>(null);

/** The id of the unlocked order. For use on the screens behind Unlock. */
export function useOrderId(): string {
  const orderId = useContext(OrderIdContext);
  if (!orderId) {
    throw new Error('useOrderId requires an OrderIdContext provider');
  }
  return orderId;
}

export function useOrder(): UseQueryResult<Order> {
  return useQuery(createOrderQuery(useRuntime().api, useOrderId()));
}

export function useScanSession(): ScanSession | undefined {
  const orderId = useOrderId();
  return useAppSelector((state) => selectScanSession(state, orderId));
}
