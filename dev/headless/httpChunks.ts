import { once } from 'node:events';
import { type ClientRequest, request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ChunkRequest, ChunkResponse } from '../../src/services/upload';

export interface LoadedChunk extends ChunkRequest {
  body: Uint8Array;
}

/** Opens a PUT on a new connection, as iOS does, and announces the whole body. */
export function openChunkRequest({
  url,
  headers,
  body,
  signal,
}: LoadedChunk): ClientRequest {
  return createRequest(url, {
    method: 'PUT',
    headers: { ...headers, 'Content-Length': body.length },
    agent: false,
    signal,
  }).on('error', () => {});
}

export async function sendWholeChunk(chunk: LoadedChunk): Promise<ChunkResponse> {
  const request = openChunkRequest(chunk);
  request.end(chunk.body, () => chunk.onProgress(chunk.body.length));
  const [response] = await once(request, 'response');
  return { status: response.statusCode, body: await text(response) };
}
