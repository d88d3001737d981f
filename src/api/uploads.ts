import type { Runtime } from '../runtime/createRuntime';
import type { ChunkRequest } from '../services/upload';
import { type ApiClient, parseErrorBody } from './client';
import { ApiError, ConnectionError, type ErrorBody } from './errors';
import { getOrderParams } from './orderQuery';
import type { components } from './schema';

type Schemas = components['schemas'];

export type RejectionReason = Schemas['RejectionReason'];

/** The path parameters of one upload. */
export interface UploadAddress {
  order_id: string;
  remote_file_id: string;
}

const UPLOAD_PATH = '/orders/{order_id}/uploads/{remote_file_id}';

/** Resolves to the upload's id, which a repeated call with the same content returns again. */
export async function startUpload(
  api: ApiClient,
  orderId: string,
  body: Schemas['UploadCreation'],
  signal: AbortSignal
): Promise<string> {
  const params = getOrderParams(orderId);
  const { data } = await api.sendRequest(
    (client, init) =>
      client.POST('/orders/{order_id}/uploads', { ...init, params, body }),
    { signal }
  );
  return data.remoteFileId;
}

/** Resolves to the number of bytes that the server holds. */
export async function fetchUploadOffset(
  api: ApiClient,
  path: UploadAddress,
  signal: AbortSignal
): Promise<number> {
  const { response } = await api.sendRequest(
    (client, init) => client.HEAD(UPLOAD_PATH, { ...init, params: { path } }),
    { signal }
  );
  const offset = response.headers.get('Upload-Offset');
  if (offset === null) {
    throw new ApiError(response.status, null);
  }
  return Number(offset);
}

export async function fetchUploadState(
  api: ApiClient,
  path: UploadAddress,
  signal: AbortSignal
): Promise<Schemas['UploadState']> {
  const { data } = await api.sendRequest(
    (client, init) => client.GET(UPLOAD_PATH, { ...init, params: { path } }),
    { signal }
  );
  return data;
}

function parseErrorText(text: string): ErrorBody | null {
  try {
    return parseErrorBody(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Appends a byte range without reading it into JavaScript. Rejects as `api.sendRequest` does. */
export async function appendChunk(
  { auth, services }: Pick<Runtime, 'auth' | 'services'>,
  { order_id, remote_file_id }: UploadAddress,
  chunk: Omit<ChunkRequest, 'url' | 'headers'>
): Promise<void> {
  const token = auth.getToken();
  const { status, body } = await services
    .sendChunk({
      ...chunk,
      url: `${services.config.apiUrl}/orders/${order_id}/uploads/${remote_file_id}`,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/octet-stream',
        'Upload-Offset': String(chunk.start),
      },
    })
    .catch(() => {
      throw new ConnectionError('unreachable');
    });
  if (status === 401 && token) {
    auth.handleTokenRefused(token);
  }
  if (status !== 204) {
    throw new ApiError(status, parseErrorText(body));
  }
}
