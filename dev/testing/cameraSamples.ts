export const SAMPLE_INTERVAL_S = 0.125;

export function createBoard({ issue = null, offsetX = 0 } = {}) {
  const corners = [
    { x: 0.1, y: 0.2 },
    { x: 0.3, y: 0.2 },
    { x: 0.3, y: 0.4 },
    { x: 0.1, y: 0.4 },
  ].map(({ x, y }) => ({ x: x + offsetX, y }));
  return { corners, isUsable: issue === null, issue };
}

const PLAYER = {
  head: { x: 0.5, y: 0.3 },
  shoulders: [
    { x: 0.3, y: 0.5 },
    { x: 0.7, y: 0.5 },
  ],
};

/** A sample with a usable board, the player and good light, unless overridden. */
export function createSample(timestampS, { headingDeg = 0, ...analysis } = {}) {
  return {
    timestampS,
    headingDeg,
    analysis: { board: createBoard(), player: PLAYER, brightness: 0.5, ...analysis },
  };
}

/** Returns samples from 0 to `durationS` inclusive. `getFields` receives each timestamp. */
export function createSamples(durationS, getFields = (_timestampS) => ({})) {
  return Array.from({ length: durationS / SAMPLE_INTERVAL_S + 1 }, (_, index) =>
    createSample(index * SAMPLE_INTERVAL_S, getFields(index * SAMPLE_INTERVAL_S))
  );
}
