import type { components } from '../api/schema';

export type Order = components['schemas']['Order'];
export type OrderStatus = Order['status'];
export type Instrument = Order['instrument'];

export const ORDER_STATUSES: readonly OrderStatus[] = [
  'unlocked',
  'scanned',
  'uploaded',
  'processing',
  'ready_to_place',
  'placement_confirmed',
  'printing',
  'shipped',
  'delivered',
];

export function hasReachedStatus(order: Order, status: OrderStatus): boolean {
  return ORDER_STATUSES.indexOf(order.status) >= ORDER_STATUSES.indexOf(status);
}

export function isScanAllowed(order: Order): boolean {
  return !order.cancelledAt && !hasReachedStatus(order, 'processing');
}

/** Holds an order's downloaded files; removed with the order. */
export function getOrderDirectory(orderId: string): string {
  return `orders/${orderId}`;
}
