import {
  hasReachedStatus,
  type Instrument,
  type Order,
  ORDER_STATUSES,
  type OrderStatus,
} from '../../src/domain/order';
import cannedOrders from '../orders.json';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface FakeOrderRecord {
  code: string;
  deviceId: string | null;
  order: Order;
}

function addDays(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) + dayCount * DAY_MS).toISOString();
}

/** Moves `order` to `status` and updates the fields that follow from it. */
export function setOrderStatus(
  order: Order,
  status: OrderStatus,
  reachedAt = new Date().toISOString()
): void {
  order.status = status;
  order.statusDates = { ...order.statusDates, [status]: reachedAt };
  order.placementLocked = hasReachedStatus(order, 'placement_confirmed');
  if (status === 'uploaded') {
    order.scannedAt = reachedAt;
    order.videoDeleteBy = addDays(reachedAt, 180).slice(0, 10);
    order.storedSessionId ??= 'canned-session';
    order.rescanReason = null;
  }
  if (status === 'delivered') {
    order.deliveredAt = reachedAt;
    order.videoDeleteBy = addDays(reachedAt, 90).slice(0, 10);
  }
}

/** Each canned order reached one status a day, and its current status today. */
export function createOrderRecords(): FakeOrderRecord[] {
  const now = new Date().toISOString();
  return cannedOrders.map((canned) => {
    const order: Order = {
      id: `order-${canned.orderReference}`,
      orderReference: canned.orderReference,
      instrument: canned.instrument as Instrument,
      size: canned.size,
      status: 'unlocked',
      statusDates: {},
      scannedAt: null,
      deliveredAt: null,
      videoDeleteBy: null,
      placementLocked: false,
      storedSessionId: null,
      rescanReason: canned.rescanReason ?? null,
      cancelledAt: canned.isCancelled ? now : null,
    };
    const lastIndex = ORDER_STATUSES.indexOf(canned.status as OrderStatus);
    ORDER_STATUSES.slice(0, lastIndex + 1).forEach((status, index) =>
      setOrderStatus(order, status, addDays(now, index - lastIndex))
    );
    return { code: canned.code, deviceId: canned.deviceId ?? null, order };
  });
}
