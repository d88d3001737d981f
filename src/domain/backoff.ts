const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure up to a cap, then jitters between half and all of that. */
export function getBackoffDelayMs(failureCount: number, random = Math.random()): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + random)) / 2;
}
