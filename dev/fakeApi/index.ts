import type { Order } from '../../src/domain/order';
import type { CoreServices } from '../../src/services/core';
import { createOrderRecords, type FakeOrderRecord } from './orders';
import { createPlacementRoutes } from './placement';
import { createPrivacyRoutes } from './privacy';
import { createErrorResponse, createJsonResponse, type Route } from './route';
import { createSheetRoutes } from './sheet';
import { createUnlockHandler, getToken } from './unlock';
import { createUploadRoutes } from './uploads';

/** Never resolved: the fake answers in memory. */
export const FAKE_API_URL = 'https://api.invalid';

export interface FakeApi extends Pick<CoreServices, 'fetch' | 'openSocket'> {
  records: FakeOrderRecord[];
}

const ORDER_ROUTES: Route[] = [
  {
    method: 'GET',
    path: /^\/orders\/[^/]+$/,
    handle: ({ order }) => createJsonResponse<Order>(order),
  },
  {
    method: 'DELETE',
    path: /^\/orders\/[^/]+\/device$/,
    handle: () => new Response(null, { status: 204 }),
  },
];

/** An in-memory API over the canned orders. Its state lasts until the page reloads. */
export function createFakeApi(): FakeApi {
  const records = createOrderRecords();
  const handleUnlock = createUnlockHandler(records);
  const routes = [
    ...ORDER_ROUTES,
    ...createSheetRoutes(),
    ...createUploadRoutes(),
    ...createPlacementRoutes(),
    ...createPrivacyRoutes(),
  ];

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    if (pathname === '/unlock') {
      return handleUnlock(request);
    }
    const authorization = request.headers.get('Authorization');
    const record = records.find(
      (candidate) => authorization === `Bearer ${getToken(candidate)}`
    );
    if (!record) {
      return createErrorResponse(401, 'unauthorised');
    }
    for (const route of routes) {
      const match = route.method === request.method && route.path.exec(pathname);
      if (match) {
        return route.handle({ request, order: record.order, parameters: match.slice(1) });
      }
    }
    return createErrorResponse(404, 'not_found');
  }

  // The fake has no staff, so its socket has no change to report and never opens.
  return { records, fetch: handleRequest, openSocket: () => ({ send() {}, close() {} }) };
}
