import { AppState } from 'react-native';
import { permissionSwitch } from '../standIns/camera/switches';
import { createTestCamera } from './createTestCamera';
import { createTestPhone } from './createTestPhone';
import { pressButton } from './interactions';
import { launchApp, storeScan, storeUnlockedOrder } from './renderApp';

/** A test phone whose camera permission is granted and whose camera the test drives. */
export function createCapturePhone() {
  const speech = { speak: jest.fn(), stop: jest.fn() };
  const phone = createTestPhone({ speech });
  const camera = createTestCamera(phone.blobs);
  phone.services.camera.load = jest.fn(async () => ({
    status: 'ready',
    CameraView: camera.CameraView,
  }));
  phone.switches.set(permissionSwitch, 'granted');
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  return { ...phone, camera, speech };
}

/** Launches the app and opens the camera with no pass saved. */
export async function openCapture(phone = createCapturePhone()) {
  const order = await storeUnlockedOrder(phone);
  await storeScan(phone, order.id, [{ durationS: 1 }, { durationS: 1 }]);
  await launchApp(phone);
  await pressButton('Send your scan');
  await pressButton('Retake both passes');
  return phone;
}

/** Shows the camera a good scene and starts the pass. */
export async function startPass(phone, passNumber = 1) {
  await phone.camera.emitSamples(1);
  await pressButton(`Start pass ${passNumber}`);
}

export async function recordPass(phone, passNumber = 1, durationS = 30) {
  await startPass(phone, passNumber);
  await phone.camera.emitSamples(durationS, {
    rotationDegPerS: passNumber === 1 ? 3 : -3,
  });
  await pressButton('Stop');
}

/** Returns the passes in the persisted state. */
export function readStoredPasses(phone) {
  const { scans } = JSON.parse(phone.storage.getItem('storage:persist:spalla'));
  return Object.values(JSON.parse(scans))[0].passes;
}

export async function listRecordingPaths(phone) {
  return (await phone.blobs.listPaths()).filter((path) => path.endsWith('.mp4'));
}
