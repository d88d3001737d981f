import { useEffect, useReducer } from 'react';

const TICK_INTERVAL_MS = 500;

/** Counts down to the timestamp `deadlineMs` in whole seconds, and stays at 0. */
export function useSecondsUntil(deadlineMs: number): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingS = Math.max(Math.ceil((deadlineMs - Date.now()) / 1000), 0);
  const isCounting = remainingS > 0;
  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(rerender, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isCounting]);
  return remainingS;
}
