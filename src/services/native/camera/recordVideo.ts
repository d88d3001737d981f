import type { CameraRef, CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { RecordingOptions } from '../../camera';
import { prepareWritablePath } from '../privateDirectory';

function runRecorder(
  recorder: Recorder,
  { maxDurationS, stopSignal, onStarted }: RecordingOptions
): Promise<number> {
  return new Promise((resolve, reject) => {
    let stoppedDurationS: number | null = null;

    function stopRecorder(): void {
      // The recorder resets its duration when it stops. iOS gives NaN before the first frame.
      stoppedDurationS = recorder.recordedDuration || 0;
      recorder.stopRecording().catch(reject);
    }

    recorder
      .startRecording((_filePath, reason) => {
        stopSignal.removeEventListener('abort', stopRecorder);
        const durationS =
          reason === 'max-duration-reached' ? maxDurationS : stoppedDurationS;
        if (durationS === null) {
          // Both platforms report a recording that the system cut short as `stopped`.
          reject(
            new Error(`The recording ended without a stop request: reason=${reason}`)
          );
        } else {
          resolve(durationS);
        }
      }, reject)
      .then(() => {
        onStarted();
        if (stopSignal.aborted) {
          stopRecorder();
        } else {
          stopSignal.addEventListener('abort', stopRecorder);
        }
      }, reject);
  });
}

/** Records straight into the private directory, with focus and exposure locked. */
export async function recordVideo(
  camera: CameraRef,
  videoOutput: CameraVideoOutput,
  options: RecordingOptions
): Promise<number> {
  const recorder = await videoOutput.createRecorder({
    filePath: await prepareWritablePath(options.path),
    maxDuration: options.maxDurationS,
  });
  // Rejects on a camera that cannot meter, which can still record a usable pass.
  await camera
    .focusTo(options.focusPoint, { adaptiveness: 'locked', autoResetAfter: null })
    .catch(() => {});
  try {
    return await runRecorder(recorder, options);
  } finally {
    // Rejects when the session has already closed, which releases the lock too.
    camera.resetFocus().catch(() => {});
  }
}
