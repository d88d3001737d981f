import { estimateRemainingS, getOverallFraction } from '../../src/upload/status';
import { ThroughputMeter } from '../../src/upload/ThroughputMeter';

const QUEUED = { stage: 'queued' };
const createCompressed = (bytesSent) => ({
  stage: 'compressed',
  bytesSent,
  bytesTotal: 100,
});

test('the overall fraction rises from 0 to 1 through compression and sending', () => {
  const steps = [
    [QUEUED, QUEUED],
    [{ stage: 'compressing', fraction: 0.9 }, QUEUED],
    [createCompressed(0), QUEUED],
    [createCompressed(50), { stage: 'compressing', fraction: 0.5 }],
    [createCompressed(100), createCompressed(0)],
    [createCompressed(100), createCompressed(100)],
  ];

  const fractions = steps.map(([first, second]) =>
    getOverallFraction({ passes: { 1: first, 2: second } })
  );

  expect(fractions).toEqual([...fractions].sort());
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('the remaining time includes a pass that is not yet compressed', () => {
  const passes = { 1: createCompressed(40), 2: QUEUED };

  expect(estimateRemainingS({ phase: 'sending', bytesPerSecond: 10, passes })).toBe(16);
});

test('the rate is unknown during the first two seconds', () => {
  const meter = new ThroughputMeter();
  meter.addSample(0, 0);

  expect(meter.addSample(1999, 5000)).toBeNull();
});

test('the rate ignores samples older than its window', () => {
  const meter = new ThroughputMeter();
  meter.addSample(0, 0);
  meter.addSample(15_000, 90_000);

  expect(meter.addSample(25_000, 91_000)).toBe(100);
});
