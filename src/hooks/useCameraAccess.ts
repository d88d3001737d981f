import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import type { CameraPermission, CameraView } from '../services/camera';

export type CameraBlocker =
  | Exclude<CameraPermission, 'granted'>
  | 'no_camera'
  | 'unsupported'
  | 'model_failed'
  | 'camera_failed';

type CameraState =
  | { status: 'ready'; CameraView: CameraView }
  | { status: 'loading' }
  | { status: CameraBlocker };

interface CameraAccess {
  state: CameraState;
  requestPermission(): Promise<void>;
  /** Closes the camera after an error that it cannot recover from. */
  reportError(error: unknown): void;
  retry(): void;
}

function useCameraPermission(): [CameraPermission, () => Promise<void>] {
  const { camera } = useServices();
  const [permission, setPermission] = useState(camera.getPermission);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setPermission(camera.getPermission())
    );
    return () => subscription.remove();
  }, [camera]);

  async function requestPermission(): Promise<void> {
    await camera.requestPermission();
    setPermission(camera.getPermission());
    setHasAsked(true);
  }

  // Android still reports `undetermined` after the first refusal.
  const isRefused = hasAsked && permission === 'undetermined';
  return [isRefused ? 'denied' : permission, requestPermission];
}

/** Takes the camera from its permission to a loaded view, or to what blocks it. */
export function useCameraAccess(): CameraAccess {
  const { camera, crashReporter } = useServices();
  const [permission, requestPermission] = useCameraPermission();
  const [state, setState] = useState<CameraState>({ status: 'loading' });
  const shouldLoad = permission === 'granted' && state.status === 'loading';

  useEffect(() => {
    if (shouldLoad) {
      camera.load().then(setState, (error) => {
        crashReporter.captureError(error);
        setState({ status: 'model_failed' });
      });
    }
  }, [camera, crashReporter, shouldLoad]);

  const reportError = useCallback(
    (error: unknown) => {
      crashReporter.captureError(error);
      setState({ status: 'camera_failed' });
    },
    [crashReporter]
  );

  return {
    state: permission === 'granted' ? state : { status: permission },
    requestPermission,
    reportError,
    retry: () => setState({ status: 'loading' }),
  };
}
