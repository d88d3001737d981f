import { createPoseOutputs } from '../../dev/detection/syntheticOutputs';
import { decodePose, encodeRegion } from '../../src/detection/pose';

// As wide as two frames.
const REGION = { center: { x: 0.5, y: 0.75 }, size: 1.125 };

const expectPoint = (x: number, y: number) => ({
  x: expect.closeTo(x),
  y: expect.closeTo(y),
});

describe('encodeRegion', () => {
  it('returns bounds that are square in pixels', () => {
    expect([...encodeRegion(REGION)]).toEqual([-0.5, 0.1875, 2, 1.125]);
  });
});

describe('decodePose', () => {
  it('maps the head and shoulders from the region to the frame', () => {
    const pose = decodePose(createPoseOutputs(), REGION);

    expect(pose?.player).toEqual({
      head: expectPoint(0.5, 0.398),
      shoulders: [expectPoint(0.3125, 0.504), expectPoint(0.6875, 0.504)],
    });
  });

  it('orders the shoulders left to right when the model swaps them', () => {
    const outputs = createPoseOutputs({
      leftShoulder: { x: 0.375, y: 0.25 },
      rightShoulder: { x: 0.625, y: 0.25 },
    });

    const pose = decodePose(outputs, REGION);

    expect(pose?.player.shoulders.map((point) => point.x)).toEqual([
      expect.closeTo(0.25),
      expect.closeTo(0.75),
    ]);
  });

  it('corrects a regressed landmark with its heatmap', () => {
    const pose = decodePose(createPoseOutputs({ regressionError: 0.03 }), REGION);

    expect(pose?.player.head.x).toBeCloseTo(0.5);
  });

  it('centres the next region below the neck, at the height of the hips', () => {
    const pose = decodePose(
      createPoseOutputs({ bodyCenter: { x: 0.625, y: 0.625 } }),
      REGION
    );

    expect(pose?.region.center).toEqual(expectPoint(0.5, 0.89));
  });

  it.each([
    ['the presence score is low', { presence: 0.2 }],
    ['the heatmaps have no clear peak', { confidence: 0.3 }],
  ])('returns null when %s', (_, values) => {
    expect(decodePose(createPoseOutputs(values), REGION)).toBeNull();
  });
});
