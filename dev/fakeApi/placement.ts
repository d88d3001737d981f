import type { Placement, PlacementRequest } from '../../src/api/placement';
import type { components } from '../../src/api/schema';
import { hasReachedStatus, type Order } from '../../src/domain/order';
import { setOrderStatus } from './orders';
import { createErrorResponse, createJsonResponse, type Route } from './route';
import { readSampleMesh } from './sampleMesh';

/** A point on the sample mesh, for the canned orders that are already placed. */
const CANNED_POSE = {
  anchorX: 90,
  anchorY: -90,
  anchorZ: 66,
  rotationDeg: 8,
  tiltDeg: 10,
};

/** Changing the order's `ready_to_place` date republishes its mesh. */
function getMeshId(order: Order): string {
  return `mesh-${Date.parse(order.statusDates.ready_to_place ?? '')}`;
}

/** Returns the server's refusal when the order has no mesh, or another than `meshId`. */
function checkMesh(order: Order, meshId = getMeshId(order)): Response | null {
  if (!hasReachedStatus(order, 'ready_to_place')) {
    return createErrorResponse(404, 'mesh_not_published');
  }
  if (order.cancelledAt || Date.parse(order.videoDeleteBy ?? '') <= Date.now()) {
    return createErrorResponse(404, 'mesh_deleted');
  }
  return meshId === getMeshId(order)
    ? null
    : createErrorResponse(409, 'mesh_republished');
}

export function createPlacementRoutes(): Route[] {
  const confirmedRequests = new Map<Order, PlacementRequest>();

  function respondWithPlacement(order: Order): Response {
    const confirmedAt = order.statusDates.placement_confirmed;
    if (!confirmedAt) {
      return createErrorResponse(404, 'not_found');
    }
    return createJsonResponse<Placement>({
      ...(confirmedRequests.get(order) ?? { meshId: getMeshId(order), ...CANNED_POSE }),
      // An order that is back at `ready_to_place` has been reopened.
      confirmedAt: order.placementLocked ? confirmedAt : null,
    });
  }

  return [
    {
      method: 'GET',
      path: /^\/orders\/[^/]+\/model$/,
      handle: ({ order }) =>
        checkMesh(order) ??
        createJsonResponse<components['schemas']['Model3D']>({
          meshId: getMeshId(order),
          meshUrl: `/orders/${order.id}/model/${getMeshId(order)}`,
          format: 'glb',
          faceRemoved: true,
          publishedAt: order.statusDates.ready_to_place ?? '',
        }),
    },
    {
      method: 'GET',
      path: /^\/orders\/[^/]+\/model\/([^/]+)$/,
      handle: async ({ order, parameters: [meshId] }) =>
        checkMesh(order, meshId) ?? new Response(await readSampleMesh()),
    },
    {
      method: 'GET',
      path: /^\/orders\/[^/]+\/placement$/,
      handle: ({ order }) => respondWithPlacement(order),
    },
    {
      method: 'POST',
      path: /^\/orders\/[^/]+\/placement$/,
      async handle({ order, request }) {
        const body: PlacementRequest = await request.json();
        const refusal = order.placementLocked
          ? createErrorResponse(409, 'placement_locked')
          : checkMesh(order, body.meshId);
        if (refusal) {
          return refusal;
        }
        confirmedRequests.set(order, body);
        setOrderStatus(order, 'placement_confirmed');
        return respondWithPlacement(order);
      },
    },
  ];
}
