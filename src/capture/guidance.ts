import type { PassNumber } from '../domain/scanSession';
import type { CameraSample } from '../services/camera';
import { type Announcement, type Cue, isAnnouncementDue, selectCue } from './cues';
import { type PointTrack, updatePointTrack } from './overlayGeometry';
import {
  createPassProgress,
  type PassProgress,
  updatePassProgress,
} from './passProgress';
import {
  DEBOUNCE_S,
  INITIAL_PROBLEM_STATES,
  observeProblems,
  type ProblemStates,
  updateProblemStates,
} from './problems';

/** Everything that the camera's samples have shown so far. Time comes from the samples. */
export interface Guidance {
  /** Of the first and the latest sample; null before the first. */
  firstTimestampS: number | null;
  timestampS: number | null;
  problems: ProblemStates;
  /** The board's four corners. */
  board: PointTrack | null;
  /** The player's two shoulders, then the head. */
  player: PointTrack | null;
  /** Null while nothing is being recorded. */
  pass: PassProgress | null;
  cue: Cue | null;
  /** Null when a new instruction has been given since the latest sample. */
  announcement: Announcement | null;
}

export const INITIAL_GUIDANCE: Guidance = {
  firstTimestampS: null,
  timestampS: null,
  problems: INITIAL_PROBLEM_STATES,
  board: null,
  player: null,
  pass: null,
  cue: null,
  announcement: null,
};

/** Begins measuring pass `passNumber`, or ends the current pass when it is null. */
export function setGuidancePass(
  guidance: Guidance,
  passNumber: PassNumber | null
): Guidance {
  const pass = passNumber && createPassProgress(passNumber);
  return { ...guidance, pass, cue: null, announcement: null };
}

export function updateGuidance(
  guidance: Guidance,
  sample: CameraSample
): { guidance: Guidance; cueToAnnounce: Cue | null } {
  const { timestampS, analysis } = sample;
  const { board, player } = analysis;
  const pass = guidance.pass && updatePassProgress(guidance.pass, sample);
  const problems = updateProblemStates(
    guidance.problems,
    observeProblems(analysis, pass),
    timestampS - (guidance.timestampS ?? timestampS)
  );
  const firstTimestampS = guidance.firstTimestampS ?? timestampS;
  // Until one debounce has passed, the problems reflect their initial state, not the scene.
  const cue =
    timestampS - firstTimestampS > DEBOUNCE_S ? selectCue(problems, pass) : null;
  const announcement = guidance.announcement ?? { cue: null, timestampS };
  const isDue = cue !== null && isAnnouncementDue(cue, announcement, timestampS);

  return {
    cueToAnnounce: isDue ? cue : null,
    guidance: {
      firstTimestampS,
      timestampS,
      problems,
      board: updatePointTrack(guidance.board, board && board.corners, timestampS),
      player: updatePointTrack(
        guidance.player,
        player && [...player.shoulders, player.head],
        timestampS
      ),
      pass,
      cue,
      announcement: isDue ? { cue, timestampS } : announcement,
    },
  };
}
