import { Platform } from 'react-native';
import { analyzeFrame, INITIAL_TRACKER_STATE } from '../../../../src/detection';
import { createFrameHandler } from '../../../../src/services/native/camera/createFrameHandler';

jest.mock('../../../../src/detection', () => ({
  INITIAL_TRACKER_STATE: 'initial state',
  analyzeFrame: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (callback, ...args) => callback(...args),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (nextValue) => (value = nextValue),
  }),
}));

function createHandler(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  analyzeFrame.mockReset().mockReturnValue({ analysis: 'analysis', state: 'next state' });
  const resizedFrame = { getPixelBuffer: () => 'pixels', dispose: jest.fn() };
  const [onAnalysis, onError] = [jest.fn(), jest.fn()];
  const pipeline = { resizer: { resize: () => resizedFrame } };
  const handleFrame = createFrameHandler(pipeline, onAnalysis, onError);

  function deliverFrame(timestamp) {
    const frame = { timestamp, dispose: jest.fn() };
    handleFrame(frame);
    return frame;
  }
  return { deliverFrame, resizedFrame, onAnalysis, onError };
}

test.each([
  ['ios', 12.5],
  ['android', 12.5e9],
])('%s timestamps are reported in seconds', (platform, timestamp) => {
  const { deliverFrame, onAnalysis } = createHandler(platform);

  deliverFrame(timestamp);

  expect(onAnalysis).toHaveBeenCalledWith(12.5, 'analysis');
});

test('every third frame is analysed, and every frame is disposed', () => {
  const { deliverFrame, onAnalysis } = createHandler();

  const frames = Array.from({ length: 30 }, (_, index) => deliverFrame(index / 30));

  expect(onAnalysis).toHaveBeenCalledTimes(10);
  frames.forEach((frame) => expect(frame.dispose).toHaveBeenCalledTimes(1));
});

test('the tracker state carries over to the next frame', () => {
  const { deliverFrame } = createHandler();

  [0, 1].forEach(deliverFrame);

  expect(analyzeFrame.mock.calls.map(([, , state]) => state)).toEqual([
    INITIAL_TRACKER_STATE,
    'next state',
  ]);
});

test('a failed analysis is reported, and both frames are disposed', () => {
  const { deliverFrame, resizedFrame, onError } = createHandler();
  analyzeFrame.mockImplementation(() => {
    throw new Error('inference failed');
  });

  const frame = deliverFrame(0);

  expect(onError).toHaveBeenCalledWith('Error: inference failed');
  expect(frame.dispose).toHaveBeenCalled();
  expect(resizedFrame.dispose).toHaveBeenCalled();
});
