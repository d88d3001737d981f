import type { components } from '../../src/api/schema';
import { hasReachedStatus, type Order } from '../../src/domain/order';
import type { DeletionRequest, StoredItem } from '../../src/domain/storedData';
import { setOrderStatus } from './orders';
import { createErrorResponse, createJsonResponse, type Route } from './route';

const DELETION_PATH = /^\/orders\/[^/]+\/deletion$/;
const DELETION_DURATION_MS = 10_000;
const UPLOAD_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The request is kept on the order, so that tests and the console can set its status. */
type OrderWithDeletion = Order & { deletion?: DeletionRequest };

function listItems(order: Order): StoredItem[] {
  if (order.cancelledAt) {
    return [];
  }
  const items: StoredItem[] = [];
  const schedule = {
    deleteBy: order.videoDeleteBy ?? '',
    rule: order.deliveredAt ? 'after_delivery' : 'after_scan',
  } as const;
  if (order.storedSessionId) {
    items.push({ kind: 'videos', fileCount: 2, sizeBytes: 125e6, ...schedule });
  }
  if (order.status === 'scanned') {
    items.push({
      kind: 'unfinished_upload',
      fileCount: 1,
      sizeBytes: 21e6,
      deleteBy: new Date(Date.now() + UPLOAD_LIFETIME_MS).toISOString().slice(0, 10),
      rule: 'unfinished_upload',
    });
  }
  if (hasReachedStatus(order, 'ready_to_place')) {
    items.push({ kind: 'mesh', fileCount: 1, sizeBytes: 1.2e6, ...schedule });
  }
  return items;
}

function needsVideos(order: Order): boolean {
  return hasReachedStatus(order, 'scanned') && !hasReachedStatus(order, 'ready_to_place');
}

/** A request does not cover a scan that was started after it. */
function findDeletion(order: OrderWithDeletion): DeletionRequest | undefined {
  const { deletion } = order;
  if (!deletion || order.storedSessionId || order.status === 'scanned') {
    return undefined;
  }
  const isDue = Date.now() >= Date.parse(deletion.requestedAt) + DELETION_DURATION_MS;
  return deletion.status === 'requested' && isDue
    ? { ...deletion, status: 'completed' }
    : deletion;
}

function startDeletion(order: OrderWithDeletion): DeletionRequest {
  order.deletion = { status: 'requested', requestedAt: new Date().toISOString() };
  order.storedSessionId = null;
  if (needsVideos(order)) {
    const unlockedAt = order.statusDates.unlocked;
    Object.assign(order, { statusDates: {}, scannedAt: null, videoDeleteBy: null });
    setOrderStatus(order, 'unlocked', unlockedAt ?? undefined);
  }
  return order.deletion;
}

export function createPrivacyRoutes(): Route[] {
  return [
    {
      method: 'GET',
      path: /^\/orders\/[^/]+\/stored-items$/,
      handle: ({ order }) =>
        createJsonResponse<components['schemas']['StoredItems']>({
          items: listItems(order),
          deletionRequiresRescan: needsVideos(order),
        }),
    },
    {
      method: 'GET',
      path: DELETION_PATH,
      handle({ order }) {
        const deletion = findDeletion(order);
        return deletion
          ? createJsonResponse<DeletionRequest>(deletion)
          : createErrorResponse(404, 'not_found');
      },
    },
    {
      method: 'POST',
      path: DELETION_PATH,
      handle({ order }) {
        const deletion = findDeletion(order);
        return createJsonResponse<DeletionRequest>(
          deletion && deletion.status !== 'failed' ? deletion : startDeletion(order)
        );
      },
    },
  ];
}
