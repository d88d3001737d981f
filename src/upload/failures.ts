import { ApiError, type ErrorCode, getErrorCode, isTemporaryError } from '../api/errors';
import type { RejectionReason } from '../api/uploads';
import type { Order } from '../domain/order';
import type { PassNumber } from '../domain/scanSession';

/** A stop that needs the player's decision. The recordings stay on the phone. */
export type UploadFailure =
  | { kind: 'file_missing' | 'compression_failed' | 'no_space'; passNumber: PassNumber }
  | { kind: 'rejected'; passNumber: PassNumber; reason: RejectionReason }
  | { kind: 'processing_started' | 'order_cancelled' | 'session_gone' | 'unexpected' };

export class UploadFailedError extends Error {
  constructor(readonly failure: UploadFailure) {
    super(`The upload failed with kind=${failure.kind}`);
    this.name = 'UploadFailedError';
  }
}

/** The next attempt resolves these: it asks for the offset, or starts the upload again. */
const RESUMABLE_CODES: (ErrorCode | null)[] = [
  'offset_mismatch',
  'upload_expired',
  'not_found',
];

export function isRetryable(error: unknown): boolean {
  // A proxy or a captive portal answers without the API's error body.
  const isFromIntermediary = error instanceof ApiError && error.body === null;
  return (
    isTemporaryError(error) ||
    isFromIntermediary ||
    RESUMABLE_CODES.includes(getErrorCode(error))
  );
}

export function classifyFailure(error: unknown): UploadFailure {
  if (error instanceof UploadFailedError) {
    return error.failure;
  }
  const code = getErrorCode(error);
  switch (code) {
    case 'processing_started':
    case 'order_cancelled':
    case 'session_gone':
      return { kind: code };
    default:
      return { kind: 'unexpected' };
  }
}

/** Why `order`, which accepts no new scan, refuses one. */
export function getClosedOrderFailure(order: Order): UploadFailure {
  return { kind: order.cancelledAt ? 'order_cancelled' : 'processing_started' };
}
