import type { components } from '../../src/api/schema';
import type { FakeOrderRecord } from './orders';
import { createErrorResponse, createJsonResponse } from './route';

type Schemas = components['schemas'];

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_S = 600;

export function getToken({ order }: FakeOrderRecord): string {
  return `token-${order.id}`;
}

export function createUnlockHandler(
  records: FakeOrderRecord[]
): (request: Request) => Promise<Response> {
  let failureCount = 0;
  let lockedUntilMs = 0;

  function countFailure(): { attemptsRemaining: number; retryAfterS?: number } {
    failureCount += 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      return { attemptsRemaining: MAX_FAILURE_COUNT - failureCount };
    }
    failureCount = 0;
    lockedUntilMs = Date.now() + LOCKOUT_DURATION_S * 1000;
    return { attemptsRemaining: 0, retryAfterS: LOCKOUT_DURATION_S };
  }

  return async (request) => {
    const { code, deviceId }: Schemas['UnlockRequest'] = await request.json();
    const retryAfterS = Math.ceil((lockedUntilMs - Date.now()) / 1000);
    if (retryAfterS > 0) {
      return createErrorResponse(429, 'locked', { retryAfterS });
    }
    const record = records.find((candidate) => candidate.code === code);
    if (!record) {
      return createErrorResponse(404, 'not_recognised', countFailure());
    }
    if (record.deviceId && record.deviceId !== deviceId) {
      return createErrorResponse(409, 'already_used', countFailure());
    }
    record.deviceId = deviceId;
    failureCount = 0;
    return createJsonResponse<Schemas['UnlockResponse']>({
      token: getToken(record),
      order: record.order,
    });
  };
}
