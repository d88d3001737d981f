import type {
  CameraLoadResult,
  CameraServices,
  CameraView,
} from '../../../src/services/camera';
import type { StandInContext } from '../context';
import { faultSwitch, permissionSwitch, promptSwitch } from './switches';

const SLOW_START_MS = 20_000;

export function createCameraStandIns(context: StandInContext): CameraServices {
  const { switches } = context;
  let loadedView: CameraView | undefined;

  async function loadCamera(): Promise<CameraLoadResult> {
    switch (switches.get(faultSwitch)) {
      case 'no camera':
        return { status: 'no_camera' };
      case 'unsupported':
        return { status: 'unsupported' };
      case 'model failure':
        throw new Error('A model failed to load: cameraFault=model failure');
      case 'slow start':
        await new Promise((resolve) => setTimeout(resolve, SLOW_START_MS));
    }
    const { loadClipCameraView } = await import('./loadClipCameraView');
    loadedView ??= await loadClipCameraView(context);
    return { status: 'ready', CameraView: loadedView };
  }

  return {
    camera: {
      getPermission: () => switches.get(permissionSwitch),
      async requestPermission() {
        const isAllowed = switches.get(promptSwitch) === 'allow';
        switches.set(permissionSwitch, isAllowed ? 'granted' : 'denied');
      },
      load: loadCamera,
    },
    speech: {
      speak(text) {
        speechSynthesis.cancel();
        speechSynthesis.speak(new SpeechSynthesisUtterance(text));
      },
      stop: () => speechSynthesis.cancel(),
    },
  };
}
