import createClient, { type Client } from 'openapi-fetch';
import { ApiError, ConnectionError, type ErrorBody } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

/** Spread these into the call's options. */
interface RequestInit {
  signal: AbortSignal;
  headers: Record<string, string>;
}

type ApiCall<Data> = (
  client: Client<paths>,
  init: RequestInit
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

interface SendOptions {
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  /**
   * Sends one call with the bearer token. Rejects with ApiError or ConnectionError.
   * A 401 also signs the app out.
   */
  sendRequest<Data>(
    call: ApiCall<Data>,
    options?: SendOptions
  ): Promise<{ data: Data; response: Response }>;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  isOnline(): boolean;
  getToken(): string | null;
  onTokenRefused(token: string): void;
}

export function parseErrorBody(body: unknown): ErrorBody | null {
  return typeof body === 'object' && body !== null && 'error' in body
    ? (body as ErrorBody)
    : null;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl: options.baseUrl, fetch: options.fetch });

  async function sendRequest<Data>(
    call: ApiCall<Data>,
    { timeoutMs = REQUEST_TIMEOUT_MS, signal }: SendOptions = {}
  ): Promise<{ data: Data; response: Response }> {
    if (!options.isOnline()) {
      throw new ConnectionError('offline');
    }
    const token = options.getToken();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }

    const { data, error, response } = await call(client, {
      signal: controller.signal,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    })
      .catch(() => {
        const isTimeout = controller.signal.aborted && !signal?.aborted;
        throw new ConnectionError(isTimeout ? 'timeout' : 'unreachable');
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      });

    if (response.status === 401 && token) {
      options.onTokenRefused(token);
    }
    if (!response.ok) {
      throw new ApiError(response.status, parseErrorBody(error));
    }
    return { data: data as Data, response };
  }

  return { sendRequest };
}
