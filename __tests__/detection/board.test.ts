import { createBoardOutput } from '../../dev/detection/syntheticOutputs';
import { decodeBoard, MIN_BOARD_SCORE } from '../../src/detection/board';

function decodeValues(values: Parameters<typeof createBoardOutput>[0]) {
  return decodeBoard(createBoardOutput(values), MIN_BOARD_SCORE);
}

describe('decodeBoard', () => {
  it('returns the corners of a usable board in printed order', () => {
    const board = decodeValues({ width: 0.25, height: 0.125 });

    expect(board).toEqual({
      corners: [
        { x: 0.125, y: 0.25 },
        { x: 0.375, y: 0.25 },
        { x: 0.375, y: 0.375 },
        { x: 0.125, y: 0.375 },
      ],
      isUsable: true,
      issue: null,
    });
  });

  it.each([
    ['the board score is low', { boardScore: 0.3 }],
    ['refinement did not converge', { lastCorrection: 0.2 }],
    ['a degenerate quad made the scores NaN', { boardScore: NaN, lastCorrection: NaN }],
  ])('returns null when %s', (_, values) => {
    expect(decodeValues(values)).toBeNull();
  });

  it.each([
    ['covered', { occludedShare: 0.5 }],
    ['too_far', { width: 0.1, height: 0.08 }],
    ['too_steep', { width: 0.08, height: 0.16 }],
    ['too_dark', { brightness: 0.05 }],
    ['blurred', {}],
  ])('reports an unusable board as %s', (issue, values) => {
    const board = decodeValues({ usableScore: 0.1, ...values });

    expect(board).toMatchObject({ isUsable: false, issue });
  });

  it('reports no issue for a partly covered board that still decodes', () => {
    expect(decodeValues({ occludedShare: 0.3 })?.issue).toBeNull();
  });
});
