import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import { formatClock } from '../../domain/format';
import {
  getPassFaults,
  isArcShort,
  MAX_PASS_DURATION_S,
  MIN_BOARD_COVERAGE_PCT,
  MIN_PASS_DURATION_S,
  type PassFault,
} from '../../domain/passQuality';
import {
  PASS_NUMBERS,
  type PassNumber,
  type RecordedPass,
  type ScanSession,
} from '../../domain/scanSession';
import type { NoticeProps } from '../ui';

/** `short_arc` is advice; each fault blocks Send. */
type PassIssue = PassFault | 'short_arc';

export interface PassReview {
  passNumber: PassNumber;
  pass: RecordedPass;
  verdict: 'good' | 'warning' | 'faulty';
  issues: PassIssue[];
}

/** Each `message` completes "Pass 1 …" or "Each pass …". */
const ISSUE_NOTICES: Record<PassIssue, NoticeProps> = {
  too_short: {
    icon: Timer,
    tone: 'danger',
    title: 'Pass too short',
    message: `needs at least ${MIN_PASS_DURATION_S} seconds. Walk the arc more slowly.`,
  },
  too_long: {
    icon: Timer,
    tone: 'danger',
    title: 'Pass too long',
    message: `can last ${MAX_PASS_DURATION_S / 60} minutes at most. Keep moving, and stop at the end of the arc.`,
  },
  low_coverage: {
    icon: EyeOff,
    tone: 'danger',
    title: 'Board not seen enough',
    message: `needs a clear view of the board for ${MIN_BOARD_COVERAGE_PCT}% of the time. Move slowly, a metre away, with all of it in view.`,
  },
  short_arc: {
    icon: Footprints,
    tone: 'accent',
    title: 'The arc was short',
    message: 'covers only part of the arc. A full one gives a better fit.',
  },
};

function reviewPass(passNumber: PassNumber, pass: RecordedPass): PassReview {
  const faults = getPassFaults(pass);
  if (faults.length > 0) {
    return { passNumber, pass, verdict: 'faulty', issues: faults };
  }
  return isArcShort(pass)
    ? { passNumber, pass, verdict: 'warning', issues: ['short_arc'] }
    : { passNumber, pass, verdict: 'good', issues: [] };
}

export function reviewPasses({ passes }: ScanSession): PassReview[] {
  return PASS_NUMBERS.flatMap((passNumber) => {
    const pass = passes[passNumber];
    return pass ? reviewPass(passNumber, pass) : [];
  });
}

/** Returns one notice per issue, with the faults first. */
export function getIssueNotices(reviews: PassReview[]): NoticeProps[] {
  return Object.entries(ISSUE_NOTICES).flatMap(([issue, notice]) => {
    const [first, second] = reviews.filter(({ issues }) =>
      issues.includes(issue as PassIssue)
    );
    if (!first) {
      return [];
    }
    const subject = second ? 'Each pass' : `Pass ${first.passNumber}`;
    return { ...notice, message: `${subject} ${notice.message}` };
  });
}

/** Rounds away from the limits, so that a faulty duration never reads as a valid one. */
export function formatPassDuration({ durationS }: RecordedPass): string {
  return formatClock(durationS > MAX_PASS_DURATION_S ? Math.ceil(durationS) : durationS);
}
