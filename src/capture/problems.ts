import { type FrameAnalysis, MIN_BRIGHTNESS, type Point } from '../detection';
import { clamp } from '../domain/clamp';
import { isMovingTooFast, isMovingWrongWay, type PassProgress } from './passProgress';

/** In order of priority: a cause comes before the symptoms that it produces. */
export const PROBLEMS = [
  'too_dark',
  'wrong_way',
  'too_fast',
  'board_lost',
  'board_covered',
  'too_far',
  'board_too_steep',
  'blurred',
  'player_lost',
] as const;

export type Problem = (typeof PROBLEMS)[number];

/** A debounced flag: `level` rises while it is observed and falls while it is not. */
interface ProblemState {
  level: number;
  isActive: boolean;
}

export type ProblemStates = Record<Problem, ProblemState>;

/** How long a problem must be observed to become active, and absent to clear. */
export const DEBOUNCE_S = 0.6;

function mapProblems(getState: (problem: Problem) => ProblemState): ProblemStates {
  return Object.fromEntries(
    PROBLEMS.map((problem) => [problem, getState(problem)])
  ) as ProblemStates;
}

export const INITIAL_PROBLEM_STATES = mapProblems((problem) =>
  problem === 'board_lost' || problem === 'player_lost'
    ? { level: 1, isActive: true }
    : { level: 0, isActive: false }
);

function isInsideFrame({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function observeProblems(
  { board, player, brightness }: FrameAnalysis,
  pass: PassProgress | null
): Record<Problem, boolean> {
  return {
    too_dark: brightness < MIN_BRIGHTNESS,
    wrong_way: pass !== null && isMovingWrongWay(pass),
    too_fast: pass !== null && isMovingTooFast(pass),
    board_lost: board === null,
    board_covered: board?.issue === 'covered',
    too_far: board?.issue === 'too_far',
    board_too_steep: board?.issue === 'too_steep',
    blurred: board?.issue === 'blurred',
    player_lost: !player?.shoulders.every(isInsideFrame),
  };
}

export function updateProblemStates(
  states: ProblemStates,
  observed: Record<Problem, boolean>,
  intervalS: number
): ProblemStates {
  const step = intervalS / DEBOUNCE_S;
  return mapProblems((problem) => {
    const state = states[problem];
    const level = clamp(state.level + (observed[problem] ? step : -step), 0, 1);
    return { level, isActive: state.isActive ? level > 0 : level === 1 };
  });
}
