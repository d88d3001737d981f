import { MAX_PASS_DURATION_S, MIN_PASS_DURATION_S } from '../domain/passQuality';
import { getArcFraction, type PassProgress } from './passProgress';
import { type Problem, PROBLEMS, type ProblemStates } from './problems';

export type Cue = Problem | 'arc_complete' | 'arc_complete_early' | 'time_limit';

export const CUE_MESSAGES: Record<Cue, string> = {
  too_dark: 'Turn on more light',
  wrong_way: 'Move the other way',
  too_fast: 'Slow down a little',
  board_lost: 'Bring the board into view',
  board_covered: 'Keep the board uncovered',
  too_far: 'Move a little closer',
  board_too_steep: 'Move in front of the board',
  blurred: 'Hold the phone steady',
  player_lost: 'Show both shoulders',
  arc_complete: 'That’s the end of the arc',
  arc_complete_early: 'Keep filming a little longer',
  time_limit: 'Nearly out of time',
};

const TIME_LIMIT_WARNING_S = MAX_PASS_DURATION_S - 20;
const MIN_ANNOUNCEMENT_INTERVAL_S = 3;
const REPEAT_INTERVAL_S = 8;

/** Returns the one cue that matters most. */
export function selectCue(
  problems: ProblemStates,
  pass: PassProgress | null
): Cue | null {
  const isArcComplete = pass !== null && getArcFraction(pass.reachedDeg) === 1;
  if (isArcComplete && pass.elapsedS >= MIN_PASS_DURATION_S) {
    return 'arc_complete';
  }
  if (pass && pass.elapsedS >= TIME_LIMIT_WARNING_S) {
    return 'time_limit';
  }
  const problem = PROBLEMS.find((candidate) => problems[candidate].isActive);
  return problem ?? (isArcComplete ? 'arc_complete_early' : null);
}

export interface Announcement {
  /** Null for an instruction that is not a cue, such as the start of a pass. */
  cue: Cue | null;
  timestampS: number;
}

/** Paces speech and haptics. Nothing is queued: a cue that clears before its turn is dropped. */
export function isAnnouncementDue(
  cue: Cue,
  previous: Announcement,
  timestampS: number
): boolean {
  const intervalS = timestampS - previous.timestampS;
  if (cue === previous.cue) {
    return intervalS >= REPEAT_INTERVAL_S;
  }
  return cue === 'arc_complete' || intervalS >= MIN_ANNOUNCEMENT_INTERVAL_S;
}
