import type { components } from '../../src/api/schema';
import { hasReachedStatus, type Order } from '../../src/domain/order';
import { setOrderStatus } from './orders';
import { createErrorResponse, createJsonResponse, type Route } from './route';

type Schemas = components['schemas'];

const UPLOAD_PATH = /^\/orders\/[^/]+\/uploads\/([^/]+)$/;
const VERIFICATION_DURATION_MS = 2000;

/** Counts the bytes that it receives, and keeps none. */
type FakeUpload = Schemas['UploadCreation'] & {
  offset: number;
  storedAtMs: number;
};

function refuseClosedOrder(order: Order, sessionId: string): Response | null {
  if (order.cancelledAt) {
    return createErrorResponse(409, 'order_cancelled');
  }
  return hasReachedStatus(order, 'processing') && order.storedSessionId !== sessionId
    ? createErrorResponse(409, 'processing_started')
    : null;
}

function getStatus(upload: FakeUpload): Schemas['UploadStatus'] {
  if (upload.offset < upload.bytesTotal) {
    return 'receiving';
  }
  return Date.now() < upload.storedAtMs ? 'verifying' : 'stored';
}

function createOffsetResponse({ offset }: FakeUpload, status: number): Response {
  return new Response(null, { status, headers: { 'Upload-Offset': String(offset) } });
}

export function createUploadRoutes(): Route[] {
  const uploads = new Map<string, FakeUpload>();

  function completeSession(order: Order, sessionId: string): void {
    const storedPassNumbers = [...uploads.values()]
      .filter(
        (upload) => upload.sessionId === sessionId && getStatus(upload) === 'stored'
      )
      .map((upload) => upload.passNumber);
    if (new Set(storedPassNumbers).size === 2 && order.storedSessionId !== sessionId) {
      order.storedSessionId = sessionId;
      setOrderStatus(order, 'uploaded');
    }
  }

  function defineUploadRoute(
    method: string,
    handle: (upload: FakeUpload, order: Order, request: Request) => Promise<Response>
  ): Route {
    return {
      method,
      path: UPLOAD_PATH,
      handle({ request, order, parameters: [remoteFileId = ''] }) {
        const upload = uploads.get(remoteFileId);
        if (!upload) {
          return createErrorResponse(404, 'not_found');
        }
        return (
          refuseClosedOrder(order, upload.sessionId) ?? handle(upload, order, request)
        );
      },
    };
  }

  return [
    {
      method: 'POST',
      path: /^\/orders\/[^/]+\/uploads$/,
      async handle({ request, order }) {
        const creation: Schemas['UploadCreation'] = await request.json();
        const refusal = refuseClosedOrder(order, creation.sessionId);
        if (refusal) {
          return refusal;
        }
        const remoteFileId = `${creation.sessionId}-${creation.passNumber}-${creation.sha256}`;
        if (!uploads.has(remoteFileId)) {
          uploads.set(remoteFileId, { ...creation, offset: 0, storedAtMs: 0 });
        }
        if (order.status === 'unlocked') {
          setOrderStatus(order, 'scanned');
        }
        return createJsonResponse<Schemas['CreatedUpload']>({ remoteFileId });
      },
    },
    defineUploadRoute('HEAD', async (upload) => createOffsetResponse(upload, 200)),
    defineUploadRoute('PUT', async (upload, _order, request) => {
      const { byteLength } = await request.arrayBuffer();
      if (Number(request.headers.get('Upload-Offset')) !== upload.offset) {
        return createErrorResponse(409, 'offset_mismatch');
      }
      upload.offset += byteLength;
      upload.storedAtMs = Date.now() + VERIFICATION_DURATION_MS;
      return createOffsetResponse(upload, 204);
    }),
    defineUploadRoute('GET', async (upload, order) => {
      const status = getStatus(upload);
      completeSession(order, upload.sessionId);
      return createJsonResponse<Schemas['UploadState']>({
        status,
        rejectionReason: null,
      });
    }),
  ];
}
