import { useLayoutEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { lockoutChecked, selectLockoutRemainingS } from '../store/lockoutSlice';

const TICK_INTERVAL_MS = 1000;

/** Counts the stored lockout down. Returns 0 when there is none. */
export function useLockoutRemainingS(): number {
  const dispatch = useAppDispatch();
  const remainingS = useAppSelector(selectLockoutRemainingS);
  const isLocked = remainingS > 0;

  // A layout effect, so that a lockout that ended while the app was closed is never drawn.
  useLayoutEffect(() => {
    if (isLocked) {
      const checkLockout = (): void => {
        dispatch(lockoutChecked({ nowMs: Date.now() }));
      };
      checkLockout();
      const timer = setInterval(checkLockout, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, isLocked]);

  return remainingS;
}
