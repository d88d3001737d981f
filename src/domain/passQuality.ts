import type { RecordedPass } from './scanSession';

export const MIN_PASS_DURATION_S = 20;
export const MAX_PASS_DURATION_S = 240;
export const MIN_BOARD_COVERAGE_PCT = 60;
/** Advice only: a shorter arc gets a warning and can still be sent. */
const MIN_ADVISED_ARC_PCT = 80;

/** A reason why a pass cannot be sent. */
export type PassFault = 'too_short' | 'too_long' | 'low_coverage';

/** Returns an empty list for a pass that can be sent. The limits are inclusive. */
export function getPassFaults({
  durationS,
  boardCoveragePct,
}: Pick<RecordedPass, 'durationS' | 'boardCoveragePct'>): PassFault[] {
  const faults: PassFault[] = [];
  if (durationS < MIN_PASS_DURATION_S) {
    faults.push('too_short');
  }
  if (durationS > MAX_PASS_DURATION_S) {
    faults.push('too_long');
  }
  if (boardCoveragePct < MIN_BOARD_COVERAGE_PCT) {
    faults.push('low_coverage');
  }
  return faults;
}

export function isArcShort({ arcPct }: Pick<RecordedPass, 'arcPct'>): boolean {
  return arcPct !== null && arcPct < MIN_ADVISED_ARC_PCT;
}
