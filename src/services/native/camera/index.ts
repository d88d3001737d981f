import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import {
  getCameraDevice,
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import { createResizer, isResizerAvailable } from 'react-native-vision-camera-resizer';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../../detection';
import { MODEL_ASSETS } from '../../../detection/modelAssets';
import type { CameraLoadResult, CameraPermission, CameraServices } from '../../camera';
import { createCameraView } from './createCameraView';
import { speech } from './speech';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'restricted',
};

async function loadModel(assetId: number): Promise<TfliteModel> {
  // fast-tflite cannot open a bundled asset in an Android release build; it needs a file.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  // No delegate: the graphs use operators that the GPU delegates lack.
  return loadTensorflowModel({ url: localUri! }, []);
}

async function loadCamera(): Promise<CameraLoadResult> {
  // A single physical lens: a virtual device could switch lenses during a pass.
  const device = getCameraDevice(await VisionCamera.createDeviceFactory(), 'back', {
    physicalDevices: ['wide-angle'],
  });
  if (!device) {
    return { status: 'no_camera' };
  }
  if (!isResizerAvailable()) {
    return { status: 'unsupported' };
  }
  const [resizer, board, cropper, pose] = await Promise.all([
    createResizer({
      width: FRAME_WIDTH,
      height: FRAME_HEIGHT,
      channelOrder: 'rgb',
      dataType: 'float32',
      pixelLayout: 'interleaved',
      scaleMode: 'contain',
    }),
    loadModel(MODEL_ASSETS.board),
    loadModel(MODEL_ASSETS.cropper),
    loadModel(MODEL_ASSETS.pose),
  ]);
  const CameraView = createCameraView(device, { resizer, board, cropper, pose });
  return { status: 'ready', CameraView };
}

export function createCameraServices(): CameraServices {
  return {
    camera: {
      getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
      requestPermission: () => VisionCamera.requestCameraPermission(),
      load: loadCamera,
    },
    speech,
  };
}
