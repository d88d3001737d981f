import type { ComponentType, Ref } from 'react';
import type { FrameAnalysis, Point } from '../detection';

export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'restricted';

/** One analysed frame, with the phone's rotation at that moment. */
export interface CameraSample {
  /** Monotonic, from an arbitrary origin. */
  timestampS: number;
  analysis: FrameAnalysis;
  /** Where the lens points, anticlockwise seen from above; null without a rotation sensor. */
  headingDeg: number | null;
}

export interface RecordingOptions {
  /** Relative to the private directory. The file must not exist. */
  path: string;
  maxDurationS: number;
  /** Where focus and exposure are locked, in the view's coordinates. */
  focusPoint: Point;
  /** Aborting it ends the recording normally. */
  stopSignal: AbortSignal;
  onStarted(): void;
}

export interface CameraHandle {
  /**
   * Records video without audio, and resolves to its duration in seconds once the file is
   * complete. Rejects when anything but `stopSignal` or `maxDurationS` ends it, and may
   * then leave a partial file at `path`.
   */
  recordVideo(options: RecordingOptions): Promise<number>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onSample(sample: CameraSample): void;
  /** Reports a call, or another app, taking the camera and returning it. */
  onInterruptionChange(isInterrupted: boolean): void;
  onError(error: unknown): void;
}

/** Fills its parent with the rear camera's upright 9:16 picture, centred and cropped. */
export type CameraView = ComponentType<CameraViewProps>;

export type CameraLoadResult =
  { status: 'ready'; CameraView: CameraView } | { status: 'no_camera' | 'unsupported' };

export interface CameraService {
  getPermission(): CameraPermission;
  /** Shows the system's prompt. Resolves when it has been answered. */
  requestPermission(): Promise<unknown>;
  /** Finds the camera and loads the detection models. Rejects when a model fails to load. */
  load(): Promise<CameraLoadResult>;
}

export interface Speech {
  /** Replaces whatever is being spoken. */
  speak(text: string): void;
  stop(): void;
}

export interface CameraServices {
  camera: CameraService;
  speech: Speech;
}
