import { act } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createSample, SAMPLE_INTERVAL_S } from './cameraSamples';

/** A camera view that the test drives. Its recordings go to the blob store `blobs`. */
export function createTestCamera(blobs) {
  let timestampS = 0;
  let headingDeg = 0;

  const camera = {
    /** The view's latest props. */
    props: null,
    /** The latest recording's options, and `finish` and `fail`, which end it. */
    recording: null,

    CameraView(props) {
      camera.props = props;
      useImperativeHandle(props.ref, () => ({ recordVideo }));
      return null;
    },

    /** Emits `durationS` seconds of samples while the phone turns at `rotationDegPerS`. */
    emitSamples: (durationS, { rotationDegPerS = 0, ...fields } = {}) =>
      act(async () => {
        for (let index = 0; index < durationS / SAMPLE_INTERVAL_S; index++) {
          timestampS += SAMPLE_INTERVAL_S;
          headingDeg += rotationDegPerS * SAMPLE_INTERVAL_S;
          camera.props.onSample(createSample(timestampS, { headingDeg, ...fields }));
        }
      }),
  };

  async function recordVideo(options) {
    const startS = timestampS;
    await blobs.set(options.path, new Blob(['video']));
    options.onStarted();
    return new Promise((finish, fail) => {
      camera.recording = { ...options, finish, fail };
      options.stopSignal.addEventListener('abort', () => finish(timestampS - startS));
    });
  }

  return camera;
}
