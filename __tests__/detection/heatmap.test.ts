import {
  HEATMAP_SIZE,
  LANDMARK_COUNT,
  refineLandmark,
} from '../../src/detection/heatmap';

const LANDMARK_INDEX = 11;
const REGRESSED = { x: 0.5, y: 0.5 };

/** A Gaussian peak on the middle row, as wide as those of the model. */
function createHeatmap(peakColumn: number, peakProbability = 0.8): Float32Array {
  const heatmap = new Float32Array(HEATMAP_SIZE ** 2 * LANDMARK_COUNT);
  for (let cell = 0; cell < HEATMAP_SIZE ** 2; cell++) {
    const distance = Math.hypot(
      (cell % HEATMAP_SIZE) - peakColumn,
      Math.floor(cell / HEATMAP_SIZE) - HEATMAP_SIZE / 2
    );
    const probability = peakProbability * Math.exp(-(distance ** 2) / 18);
    heatmap[cell * LANDMARK_COUNT + LANDMARK_INDEX] = Math.log(
      probability / (1 - probability)
    );
  }
  return heatmap;
}

describe('refineLandmark', () => {
  it('moves a landmark all the way to a wide peak nearby', () => {
    const { point } = refineLandmark(REGRESSED, createHeatmap(36), LANDMARK_INDEX);

    expect(point.x * HEATMAP_SIZE).toBeCloseTo(36);
  });

  it('keeps the regressed point when the peak is weak', () => {
    const { point } = refineLandmark(REGRESSED, createHeatmap(36, 0.3), LANDMARK_INDEX);

    expect(point).toEqual(REGRESSED);
  });

  it('ignores a distant peak', () => {
    const refined = refineLandmark(REGRESSED, createHeatmap(50), LANDMARK_INDEX);

    expect(refined).toEqual({ point: REGRESSED, confidence: expect.closeTo(0) });
  });

  it('has no confidence in a landmark outside the region', () => {
    const refined = refineLandmark({ x: -1, y: 2 }, createHeatmap(32), LANDMARK_INDEX);

    expect(refined.confidence).toBeCloseTo(0);
  });
});
