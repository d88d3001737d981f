import type { ErrorCode } from '../../src/api/errors';
import type { CoreServices } from '../../src/services/core';
import { createErrorResponse } from '../fakeApi/route';
import type { Switches } from '../switches';
import { delaySwitch, networkSwitch, replySwitch } from './coreSwitches';

type Fetch = CoreServices['fetch'];

function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

/** Returns the conflict that the real server gives for this call, if it has one. */
function getConflictCode({ method, url }: Request): ErrorCode | undefined {
  const conflictCodes: Record<string, ErrorCode> = {
    unlock: 'already_used',
    uploads: 'processing_started',
    placement: 'placement_locked',
  };
  return method === 'POST' ? conflictCodes[url.split('/').at(-1) ?? ''] : undefined;
}

function createForcedResponse(request: Request, switches: Switches): Response | null {
  const conflictCode = getConflictCode(request);
  switch (switches.get(replySwitch)) {
    case '401':
      return request.headers.has('Authorization')
        ? createErrorResponse(401, 'unauthorised')
        : null;
    case '409':
      return conflictCode ? createErrorResponse(409, conflictCode) : null;
    case '500':
      return createErrorResponse(500, 'internal_error');
    case 'normal':
      return null;
  }
}

/** Puts the network, delay and reply switches in front of the real or the fake API. */
export function createSwitchedFetch(sendRequest: Fetch, switches: Switches): Fetch {
  return async (request) => {
    const delayMs = Number(switches.get(delaySwitch)) * 1000;
    if (delayMs > 0) {
      await waitForDelay(delayMs, request.signal);
    }
    if (switches.get(networkSwitch) === 'offline') {
      throw new TypeError('Network request failed');
    }
    return createForcedResponse(request, switches) ?? sendRequest(request);
  };
}
