import { createBoardOutput } from '../../dev/detection/syntheticOutputs';
import { readCorners } from '../../src/detection/board';
import { type BoardStep, trackBoard } from '../../src/detection/boardTracker';

const DETECTED = createBoardOutput();
/** Fitted to five of the board's seven rows. */
const PARTIAL_QUAD = { height: 0.11 };
const DISTANT_QUAD = { left: 0.6 };

/** Returns the board that is reported for the last of outputs. */
function trackOutputs(...outputs: Float32Array[]) {
  let step: BoardStep = { board: null, track: null };
  for (const output of outputs) {
    step = trackBoard(output, step.track);
  }
  return step.board;
}

function repeatOutput(count: number, values: Parameters<typeof createBoardOutput>[0]) {
  return Array.from({ length: count }, () => createBoardOutput(values));
}

describe('trackBoard', () => {
  it('never starts a track from a low score', () => {
    expect(trackOutputs(...repeatOutput(10, { boardScore: 0.9 }))).toBeNull();
  });

  it('accepts a low score at the corners of the tracked board', () => {
    const board = trackOutputs(DETECTED, createBoardOutput({ boardScore: 0.7 }));

    expect(board?.isUsable).toBe(true);
  });

  it('follows a moving board through low scores', () => {
    const outputs = [0.15, 0.18, 0.21, 0.24, 0.27].map((left) =>
      createBoardOutput({ boardScore: 0.7, left })
    );

    expect(trackOutputs(DETECTED, ...outputs)?.corners[0].x).toBeCloseTo(0.27);
  });

  it('rejects a low score away from the tracked board', () => {
    const output = createBoardOutput({ ...DISTANT_QUAD, boardScore: 0.9 });

    expect(trackOutputs(DETECTED, output)).toBeNull();
  });

  it('accepts a high score away from the tracked board', () => {
    const board = trackOutputs(DETECTED, createBoardOutput(DISTANT_QUAD));

    expect(board?.corners[0].x).toBeCloseTo(DISTANT_QUAD.left);
  });

  it('reports a misaligned quad as the tracked board, covered and unusable', () => {
    const output = createBoardOutput({ ...PARTIAL_QUAD, boardScore: 0.9 });

    expect(trackOutputs(DETECTED, output)).toEqual({
      corners: readCorners(DETECTED),
      isUsable: false,
      issue: 'covered',
    });
  });

  it('reports covered for as long as part of the board matches', () => {
    const outputs = repeatOutput(100, { ...PARTIAL_QUAD, boardScore: 0.05 });

    expect(trackOutputs(DETECTED, ...outputs)?.issue).toBe('covered');
  });

  it('loses the board when another object stays at its position', () => {
    expect(trackOutputs(DETECTED, ...repeatOutput(6, { boardScore: 0 }))).toBeNull();
  });

  it('keeps the track through a frame whose quad is elsewhere', () => {
    const miss = createBoardOutput({ ...DISTANT_QUAD, boardScore: 0 });

    const board = trackOutputs(DETECTED, miss, createBoardOutput({ boardScore: 0.7 }));

    expect(board).not.toBeNull();
  });

  it('reports no board for a degenerate quad', () => {
    expect(trackOutputs(DETECTED, createBoardOutput().fill(NaN))).toBeNull();
  });
});
