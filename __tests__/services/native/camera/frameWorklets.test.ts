import { createFrameHandler } from '../../../../src/services/native/camera/createFrameHandler';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: () => ({}),
}));

/** Lists, as [name, value], what a worklet captures and what its callees capture in turn. */
function listCaptures(worklet) {
  return Object.entries(worklet.__closure ?? {}).flatMap(([name, value]) => [
    [name, value],
    ...(typeof value === 'function' ? listCaptures(value) : []),
  ]);
}

const captures = listCaptures(createFrameHandler({}, jest.fn(), jest.fn()));

test('the camera thread calls only worklets, apart from the hop back to JavaScript', () => {
  const plainFunctionNames = captures
    .filter(([, value]) => typeof value === 'function' && !value.__workletHash)
    .map(([name]) => name);

  expect(captures.map(([name]) => name)).toContain('decodeBoard');
  expect(plainFunctionNames.sort()).toEqual(['onAnalysis', 'onError', 'scheduleOnRN']);
});

test('no worklet captures a value before its declaration has run', () => {
  expect(captures.filter(([, value]) => value === undefined)).toEqual([]);
});
