import { fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { AppRegistry } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { VisionCamera } from 'react-native-vision-camera';
import { createFakeApi, FAKE_API_URL } from '../../../dev/fakeApi';
import cannedOrders from '../../../dev/orders.json';
import { advanceTime } from '../../../dev/testing/renderApp';

const mockOnThreeImport = jest.fn();
jest.mock('three', () => mockOnThreeImport());

jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 1);
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: () => () => {},
}));
jest.mock('@sentry/react-native', () => ({ addBreadcrumb: jest.fn() }));
jest.mock('expo', () => ({}));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: async () => {},
}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-print', () => ({}));
jest.mock('expo-speech', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-device-info', () => ({ getUniqueId: async () => 'vendor-id' }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-fs', () => ({
  exists: async () => false,
  readDir: async () => [],
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => ({}),
}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  CommonDynamicRanges: {},
  CommonResolutions: {},
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-vision-camera-resizer', () => ({}));

/** Evaluates index.js and renders the component that the native projects ask for. */
async function launchEntryPoint() {
  process.env.EXPO_PUBLIC_API_URL = FAKE_API_URL;
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@example.com';
  global.fetch = createFakeApi().fetch;
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'Spalla');
  const Root = getRoot();
  render(<Root />);
}

test('launching and unlocking load neither three, the models nor the camera', async () => {
  await launchEntryPoint();

  fireEvent.changeText(await screen.findByLabelText('Order code'), cannedOrders[0].code);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByRole('button', { name: /Your data/ });
  await advanceTime();

  expect(mockOnThreeImport).not.toHaveBeenCalled();
  expect(Asset.fromModule).not.toHaveBeenCalled();
  expect(loadTensorflowModel).not.toHaveBeenCalled();
  expect(VisionCamera.createDeviceFactory).not.toHaveBeenCalled();
});
