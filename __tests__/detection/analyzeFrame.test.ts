import {
  createBoardOutput,
  createPoseOutputs,
} from '../../dev/detection/syntheticOutputs';
import { analyzeFrame, INITIAL_TRACKER_STATE } from '../../src/detection';

const FRAME = new ArrayBuffer(4);

function createRunners(
  boardOutput = createBoardOutput(),
  poseOutputs = createPoseOutputs()
) {
  const crop = [new ArrayBuffer(8)];
  return {
    board: () => [boardOutput.buffer],
    cropper: () => crop,
    pose: jest.fn(() => poseOutputs),
  };
}

describe('analyzeFrame', () => {
  it('reports the brightness of a frame with no board and no player', () => {
    const runners = createRunners(
      createBoardOutput({ boardScore: 0, brightness: 0.25 }),
      createPoseOutputs({ presence: 0 })
    );

    const { analysis } = analyzeFrame(FRAME, runners, INITIAL_TRACKER_STATE);

    expect(analysis).toEqual({ board: null, player: null, brightness: 0.25 });
  });

  it('passes the output of the cropper to the pose model without copying', () => {
    const runners = createRunners();

    analyzeFrame(FRAME, runners, INITIAL_TRACKER_STATE);

    expect(runners.pose.mock.calls[0].at(0)).toBe(runners.cropper());
  });

  it('returns plain data that outlives the reused output buffers', () => {
    const boardOutput = createBoardOutput();
    const step = analyzeFrame(FRAME, createRunners(boardOutput), INITIAL_TRACKER_STATE);
    const expected = JSON.parse(JSON.stringify(step));

    boardOutput.fill(0);

    expect(step).toEqual(expected);
  });
});
