import { render } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import {
  Camera,
  getCameraDevice,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { isResizerAvailable } from 'react-native-vision-camera-resizer';
import { createCameraServices } from '../../../../src/services/native/camera';
import { createFrameHandler } from '../../../../src/services/native/camera/createFrameHandler';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///model.tflite' }),
    }),
  },
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-reanimated', () => ({
  SensorType: {},
  useAnimatedSensor: () => ({
    // Upright, with the lens along the reference frame's Y axis.
    sensor: { get: () => ({ qw: Math.SQRT1_2, qx: Math.SQRT1_2, qy: 0, qz: 0 }) },
  }),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonDynamicRanges: {},
  CommonResolutions: {},
  VisionCamera: { createDeviceFactory: jest.fn() },
  getCameraDevice: jest.fn(() => 'rear camera'),
  useFrameOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-resizer', () => ({
  createResizer: jest.fn(),
  isResizerAvailable: jest.fn(() => true),
}));
jest.mock('../../../../src/detection/modelAssets', () => ({ MODEL_ASSETS: {} }));
jest.mock('../../../../src/services/native/camera/createFrameHandler', () => ({
  createFrameHandler: jest.fn(),
}));

const { camera, speech } = createCameraServices();

async function renderCameraView() {
  const { CameraView } = await camera.load();
  const handlers = {
    onSample: jest.fn(),
    onInterruptionChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<CameraView isActive {...handlers} />);
  return { ...handlers, cameraProps: Camera.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'restricted'],
])('the permission status %s is %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.getPermission()).toBe(expected);
});

describe('load', () => {
  test('creating the services loads no model', () => {
    createCameraServices();

    expect(loadTensorflowModel).not.toHaveBeenCalled();
  });

  test('the three models load from files, with no delegate', async () => {
    await camera.load();

    expect(loadTensorflowModel.mock.calls).toEqual(
      Array(3).fill([{ url: 'file:///model.tflite' }, []])
    );
  });

  test('a phone without a rear camera is reported', async () => {
    getCameraDevice.mockReturnValueOnce(undefined);

    expect(await camera.load()).toEqual({ status: 'no_camera' });
  });

  test('a phone without the GPU resizer is unsupported', async () => {
    isResizerAvailable.mockReturnValueOnce(false);

    expect(await camera.load()).toEqual({ status: 'unsupported' });
  });
});

describe('the camera view', () => {
  test('it records MP4 without audio', async () => {
    await renderCameraView();

    expect(useVideoOutput).toHaveBeenCalledWith(
      expect.objectContaining({ enableAudio: false, fileType: 'mp4' })
    );
  });

  test('it runs at 30 fps without stabilisation', async () => {
    const { cameraProps } = await renderCameraView();

    expect(cameraProps.constraints).toEqual(
      expect.arrayContaining([{ fps: 30 }, { videoStabilizationMode: 'off' }])
    );
  });

  test('each analysis is paired with the current heading', async () => {
    const { onSample } = await renderCameraView();
    const [, onAnalysis] = createFrameHandler.mock.lastCall;

    onAnalysis(5, 'analysis');

    expect(onSample).toHaveBeenCalledWith({
      timestampS: 5,
      analysis: 'analysis',
      headingDeg: expect.closeTo(90),
    });
  });

  test.each([
    ['video-device-in-use-by-another-client', true],
    ['video-device-not-available-in-background', false],
  ])('for %s, isInterrupted is %s', async (reason, expected) => {
    const { cameraProps, onInterruptionChange } = await renderCameraView();

    cameraProps.onInterruptionStarted(reason);

    expect(onInterruptionChange).toHaveBeenCalledWith(expected);
  });
});

test('speech replaces the previous message instead of queueing', () => {
  speech.speak('Slow down a little');

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0]
  );
});
