import pose from '@mediapipe/pose/pose_landmark_lite.tflite';
import board from '../../assets/models/board_detector.tflite';
import cropper from '../../assets/models/region_cropper.tflite';
import type { ModelName } from './analyzeFrame';

export const MODEL_ASSETS: Record<ModelName, typeof board> = { board, cropper, pose };
