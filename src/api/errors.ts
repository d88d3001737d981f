import type { components } from './schema';

export type ErrorBody = components['schemas']['ErrorResponse'];
export type ErrorCode = ErrorBody['error'];

/** The server answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Null when the body is not the API's, such as a proxy's error page. */
    readonly body: ErrorBody | null
  ) {
    super(`API request failed with status=${status} error=${body?.error}`);
    this.name = 'ApiError';
  }
}

/** No answer arrived. With `offline`, nothing was sent. */
export class ConnectionError extends Error {
  constructor(readonly kind: 'offline' | 'timeout' | 'unreachable') {
    super(`API request failed with kind=${kind}`);
    this.name = 'ConnectionError';
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? (error.body?.error ?? null) : null;
}

/** A rejection handler for reading a resource that may not exist. */
export function convertNotFoundToNull(error: unknown): null {
  if (getErrorCode(error) === 'not_found') {
    return null;
  }
  throw error;
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ConnectionError && error.kind === 'offline';
}

/** True when the same request may succeed later. */
export function isTemporaryError(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ApiError &&
      (error.status >= 500 || [408, 429].includes(error.status)))
  );
}
