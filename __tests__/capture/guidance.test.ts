import { createBoard, createSamples } from '../../dev/testing/cameraSamples';
import {
  INITIAL_GUIDANCE,
  setGuidancePass,
  updateGuidance,
} from '../../src/capture/guidance';
import { getGuidanceStatus } from '../../src/capture/guidanceStatus';

/** Runs pass 1. Returns the final guidance and each announcement as [timestampS, cue]. */
function runGuidance(durationS, getFields) {
  let guidance = setGuidancePass(INITIAL_GUIDANCE, 1);
  const announcements = [];
  for (const sample of createSamples(durationS, getFields)) {
    const step = updateGuidance(guidance, sample);
    guidance = step.guidance;
    if (step.cueToAnnounce) {
      announcements.push([sample.timestampS, step.cueToAnnounce]);
    }
  }
  return { guidance, announcements };
}

describe('the cue', () => {
  test.each([
    [null, {}],
    ['board_lost', { board: null }],
    ['too_far', { board: createBoard({ issue: 'too_far' }) }],
    ['board_covered', { board: createBoard({ issue: 'covered' }) }],
    ['board_too_steep', { board: createBoard({ issue: 'too_steep' }) }],
    ['blurred', { board: createBoard({ issue: 'blurred' }) }],
    ['player_lost', { player: null }],
    ['too_dark', { brightness: 0.05 }],
  ])('is %s for a steady scene', (expectedCue, fields) => {
    expect(runGuidance(1, () => fields).guidance.cue).toBe(expectedCue);
  });

  test('is absent while the first samples settle', () => {
    expect(runGuidance(0.25).guidance.cue).toBeNull();
  });

  test('asks for both shoulders when one is outside the picture', () => {
    const shoulders = [
      { x: -0.1, y: 0.5 },
      { x: 0.3, y: 0.5 },
    ];

    const { guidance } = runGuidance(1, () => ({
      player: { head: { x: 0.1, y: 0.3 }, shoulders },
    }));

    expect(guidance.cue).toBe('player_lost');
  });

  test('names the cause, not its symptoms', () => {
    const { guidance } = runGuidance(1, () => ({
      brightness: 0,
      board: null,
      player: null,
    }));

    expect(guidance.cue).toBe('too_dark');
  });

  test('ignores single missed frames', () => {
    const { guidance } = runGuidance(5, (timestampS) =>
      timestampS % 1 === 0 ? { board: null } : {}
    );

    expect(guidance.cue).toBeNull();
  });

  test('asks for more time when the arc ends before 20 s', () => {
    const { guidance } = runGuidance(19, (timestampS) => ({
      headingDeg: Math.min(9 * timestampS, 90),
    }));

    expect(guidance.cue).toBe('arc_complete_early');
  });

  test('warns before the auto-stop', () => {
    expect(runGuidance(225).guidance.cue).toBe('time_limit');
  });
});

describe('announcements', () => {
  test('a lasting cue waits for the opening instruction, then repeats slowly', () => {
    const { announcements } = runGuidance(12, () => ({ board: null }));

    expect(announcements).toEqual([
      [3, 'board_lost'],
      [11, 'board_lost'],
    ]);
  });

  test('a cue that clears before its turn is dropped', () => {
    const { announcements } = runGuidance(10, (timestampS) => ({
      board: timestampS < 3.5 ? null : createBoard(),
      brightness: timestampS > 3.5 && timestampS < 5 ? 0 : 0.5,
    }));

    expect(announcements).toEqual([[3, 'board_lost']]);
  });

  test('the end of the arc does not wait its turn', () => {
    const { announcements } = runGuidance(30, (timestampS) => ({
      headingDeg: 3 * timestampS,
      brightness: timestampS >= 28 ? 0 : 0.5,
    }));

    expect(announcements).toEqual([
      [28.5, 'too_dark'],
      [29, 'arc_complete'],
    ]);
  });
});

test('the rendered status keeps its identity within a second', () => {
  const rotate = (timestampS) => ({ headingDeg: 3 * timestampS });
  const status = getGuidanceStatus(runGuidance(5, rotate).guidance);

  expect(getGuidanceStatus(runGuidance(5.875, rotate).guidance, status)).toBe(status);
});
