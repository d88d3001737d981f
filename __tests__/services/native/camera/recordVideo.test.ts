import { recordVideo } from '../../../../src/services/native/camera/recordVideo';

jest.mock('../../../../src/services/native/privateDirectory', () => ({
  prepareWritablePath: async (path) => `/private/${path}`,
}));

/** Starts a recording on a recorder that, like Android's, resets its duration on stop. */
async function startRecording({ focusTo = async () => {}, isStopped = false } = {}) {
  const recorder = {
    recordedDuration: 31.5,
    startRecording: jest.fn(async (onFinished, onError) =>
      Object.assign(recorder, { onFinished, onError })
    ),
    stopRecording: jest.fn(async () => {
      recorder.recordedDuration = 0;
      recorder.onFinished('/private/pass.mp4', 'stopped');
    }),
  };
  const camera = { focusTo: jest.fn(focusTo), resetFocus: jest.fn(async () => {}) };
  const videoOutput = { createRecorder: jest.fn(async () => recorder) };
  const stopController = new AbortController();
  if (isStopped) {
    stopController.abort();
  }
  let result;
  await new Promise((onStarted) => {
    result = recordVideo(camera, videoOutput, {
      path: 'pass.mp4',
      maxDurationS: 239,
      focusPoint: { x: 10, y: 20 },
      stopSignal: stopController.signal,
      onStarted,
    });
  });
  return { recorder, camera, videoOutput, stopController, result };
}

test('the file is written into the private directory, with no location', async () => {
  const { videoOutput } = await startRecording();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: '/private/pass.mp4',
    maxDuration: 239,
  });
});

test('focus and exposure stay locked until the recording ends', async () => {
  const { camera, stopController, result } = await startRecording();
  expect(camera.focusTo).toHaveBeenCalledWith(
    { x: 10, y: 20 },
    { adaptiveness: 'locked', autoResetAfter: null }
  );
  expect(camera.resetFocus).not.toHaveBeenCalled();

  stopController.abort();
  await result;

  expect(camera.resetFocus).toHaveBeenCalled();
});

test('a camera that cannot lock its focus still records', async () => {
  const { recorder } = await startRecording({
    focusTo: () => Promise.reject(new Error('unsupported')),
  });

  expect(recorder.startRecording).toHaveBeenCalled();
});

test('the duration is the one recorded before the stop', async () => {
  const { stopController, result } = await startRecording();

  stopController.abort();

  await expect(result).resolves.toBe(31.5);
});

test('a stop requested before the start ends the recording once it has started', async () => {
  const { recorder, result } = await startRecording({ isStopped: true });

  await result;

  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('reaching the time limit resolves to that limit', async () => {
  const { recorder, result } = await startRecording();

  recorder.onFinished('/private/pass.mp4', 'max-duration-reached');

  await expect(result).resolves.toBe(239);
});

test('a recording that the system cut short is a failure', async () => {
  const { recorder, result } = await startRecording();

  recorder.onFinished('/private/pass.mp4', 'stopped');

  await expect(result).rejects.toThrow('without a stop request');
});

test('a recorder error is a failure', async () => {
  const { recorder, result } = await startRecording();

  recorder.onError(new Error('disk full'));

  await expect(result).rejects.toThrow('disk full');
});
