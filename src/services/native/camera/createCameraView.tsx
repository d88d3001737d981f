import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  CommonDynamicRanges,
  CommonResolutions,
  type Constraint,
  useFrameOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import { computeHeadingDeg } from '../../../capture/heading';
import type { CameraView, CameraViewProps } from '../../camera';
import { createFrameHandler, type FramePipeline } from './createFrameHandler';
import { recordVideo } from './recordVideo';

const RESOLUTION = CommonResolutions.FHD_16_9;
const VIDEO_BIT_RATE = 12e6;

/** Stabilisation warps each frame, and HDR varies its tones: both defeat photogrammetry. */
const CONSTRAINTS: Constraint[] = [
  { fps: 30 },
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' },
  { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
];

/** The adjustment rebuilds the quaternion, whose raw axes differ between the platforms. */
const SENSOR_CONFIG = { interval: 33, adjustToInterfaceOrientation: true };

export function createCameraView(
  device: CameraDevice,
  pipeline: FramePipeline
): CameraView {
  return function NativeCameraView({
    ref,
    isActive,
    onSample,
    onInterruptionChange,
    onError,
  }: CameraViewProps): ReactElement {
    const cameraRef = useRef<CameraRef>(null);
    const { sensor } = useAnimatedSensor(SensorType.ROTATION, SENSOR_CONFIG);

    const handleFrame = useMemo(
      () =>
        createFrameHandler(
          pipeline,
          (timestampS, analysis) =>
            onSample({
              timestampS,
              analysis,
              headingDeg: computeHeadingDeg(sensor.get()),
            }),
          (message) => onError(new Error(`Frame analysis failed: ${message}`))
        ),
      [onSample, onError, sensor]
    );
    const frameOutput = useFrameOutput({
      targetResolution: RESOLUTION,
      pixelFormat: 'yuv',
      onFrame: handleFrame,
      // Frames that arrive during an analysis are dropped by design; the default logs each.
      onFrameDropped: () => {},
    });
    const videoOutput = useVideoOutput({
      targetResolution: RESOLUTION,
      targetBitRate: VIDEO_BIT_RATE,
      enableAudio: false,
      fileType: 'mp4',
    });

    useImperativeHandle(ref, () => ({
      recordVideo: (options) => recordVideo(cameraRef.current!, videoOutput, options),
    }));

    return (
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive}
        outputs={[videoOutput, frameOutput]}
        constraints={CONSTRAINTS}
        orientationSource="interface"
        resizeMode="cover"
        allowHapticsAndSystemSoundsPlayback
        onStarted={() => onInterruptionChange(false)}
        onInterruptionStarted={(reason) =>
          // The screen learns of backgrounding from AppState, and words it differently.
          onInterruptionChange(reason !== 'video-device-not-available-in-background')
        }
        onInterruptionEnded={() => onInterruptionChange(false)}
        onError={onError}
      />
    );
  };
}
