import { useRef, useState } from 'react';
import { ApiError, ConnectionError } from '../api/errors';
import { redeemCode } from '../api/unlock';
import { KeychainError } from '../runtime/authSession';
import { lockoutStarted } from '../store/lockoutSlice';
import { useRuntime } from './useRuntime';

export type UnlockFailure =
  | { kind: 'not_recognised' | 'already_used'; attemptsRemaining: number }
  | { kind: ConnectionError['kind'] | 'server' | 'keychain' };

interface Unlock {
  isSubmitting: boolean;
  /** The last attempt's failure, while the field still holds the code that failed. */
  failure: UnlockFailure | null;
  submitCode(): Promise<void>;
}

function classifyFailure(error: unknown): UnlockFailure {
  if (error instanceof ConnectionError) {
    return { kind: error.kind };
  }
  if (error instanceof KeychainError) {
    return { kind: 'keychain' };
  }
  const body = error instanceof ApiError ? error.body : null;
  if (body?.error === 'not_recognised' || body?.error === 'already_used') {
    return { kind: body.error, attemptsRemaining: body.attemptsRemaining ?? 0 };
  }
  return { kind: 'server' };
}

/** Redeems `code`, which is null while the field's format is invalid. */
export function useUnlock(code: string | null): Unlock {
  const { api, auth, services, store } = useRuntime();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [lastFailure, setLastFailure] = useState<{
    code: string;
    failure: UnlockFailure;
  }>();
  // A ref, because a second tap can arrive before the next render.
  const isInFlight = useRef(false);
  // Kept until the server answers, so that it counts a retry of the same code once.
  const attemptId = useRef<string | null>(null);

  function handleError(error: unknown, failedCode: string): void {
    services.playHaptic('error');
    if (error instanceof ApiError && error.status < 500) {
      attemptId.current = null;
    } else if (!(error instanceof ConnectionError)) {
      services.crashReporter.captureError(error);
    }
    const retryAfterS = error instanceof ApiError ? error.body?.retryAfterS : null;
    if (retryAfterS) {
      store.dispatch(lockoutStarted({ retryAfterS, nowMs: Date.now() }));
    } else {
      setLastFailure({ code: failedCode, failure: classifyFailure(error) });
    }
  }

  async function submitCode(): Promise<void> {
    if (!code || isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    attemptId.current ??= services.createUuid();
    setIsSubmitting(true);
    setLastFailure(undefined);
    try {
      const deviceId = await auth.getDeviceId();
      const { token, order } = await redeemCode(api, {
        code,
        deviceId,
        attemptId: attemptId.current,
      });
      await auth.signIn(token, order);
      services.playHaptic('success');
    } catch (error) {
      handleError(error, code);
    } finally {
      isInFlight.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    isSubmitting,
    failure: lastFailure?.code === code ? lastFailure.failure : null,
    submitCode,
  };
}
