import {
  computeMidpoint,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  measureDistance,
  type Point,
} from './frame';
import { refineLandmark } from './heatmap';

export interface Player {
  /** The midpoint of the ears. */
  head: Point;
  /** Ordered left to right in the frame, since the model swaps the sides at times. */
  shoulders: [Point, Point];
}

/** The square that the pose model sees. The model expects it centred on the hips. */
export interface PoseRegion {
  center: Point;
  /** The side, as a fraction of the frame's height. */
  size: number;
}

export interface Pose {
  player: Player;
  /** The mean heatmap peak of the ears and shoulders, in 0..1. */
  confidence: number;
  /** The region that fits this person, for the next frame. */
  region: PoseRegion;
}

export const POSE_INPUT_SIZE = 256;
export const POSE_OUTPUT = { landmarks: 0, presence: 1, heatmap: 3 } as const;
export const VALUES_PER_LANDMARK = 5;
export const LANDMARK = {
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  bodyCenter: 33,
  bodyExtent: 34,
} as const;

const MIN_PRESENCE_SCORE = 0.5;
const MIN_CONFIDENCE = 0.45;
/** The body's diameter plus the 25% margin with which the model was trained. */
const REGION_SIZE_PER_BODY_RADIUS = 2.5;

/** Returns the cropper's second input: left, top, width and height in frame fractions. */
export function encodeRegion({ center, size }: PoseRegion): Float32Array {
  'worklet';
  const width = (size * FRAME_HEIGHT) / FRAME_WIDTH;
  return new Float32Array([center.x - width / 2, center.y - size / 2, width, size]);
}

/** Decodes the pose model's outputs for region; returns null when nobody is in it. */
export function decodePose(outputs: ArrayBuffer[], region: PoseRegion): Pose | null {
  'worklet';
  if (new Float32Array(outputs[POSE_OUTPUT.presence]!)[0]! < MIN_PRESENCE_SCORE) {
    return null;
  }
  const landmarks = new Float32Array(outputs[POSE_OUTPUT.landmarks]!);
  const heatmap = new Float32Array(outputs[POSE_OUTPUT.heatmap]!);
  const bounds = encodeRegion(region);
  const readLandmark = (index: number): Point => ({
    x: landmarks[index * VALUES_PER_LANDMARK]! / POSE_INPUT_SIZE,
    y: landmarks[index * VALUES_PER_LANDMARK + 1]! / POSE_INPUT_SIZE,
  });
  const mapToFrame = (point: Point): Point => ({
    x: bounds[0]! + point.x * bounds[2]!,
    y: bounds[1]! + point.y * bounds[3]!,
  });

  const refined = [
    LANDMARK.leftEar,
    LANDMARK.rightEar,
    LANDMARK.leftShoulder,
    LANDMARK.rightShoulder,
  ].map((index) => refineLandmark(readLandmark(index), heatmap, index));
  const confidence =
    refined.reduce((sum, item) => sum + item.confidence, 0) / refined.length;
  if (confidence < MIN_CONFIDENCE) {
    return null;
  }
  const [leftEar, rightEar, left, right] = refined.map((item) =>
    mapToFrame(item.point)
  ) as [Point, Point, Point, Point];
  const head = computeMidpoint(leftEar, rightEar);
  const hips = mapToFrame(readLandmark(LANDMARK.bodyCenter));
  const bodyRadius = measureDistance(hips, mapToFrame(readLandmark(LANDMARK.bodyExtent)));
  // The hips are usually out of view, and their estimate drifts toward a neighbour.
  const neck = computeMidpoint(head, computeMidpoint(left, right));
  return {
    player: { head, shoulders: left.x < right.x ? [left, right] : [right, left] },
    confidence,
    region: {
      center: { x: neck.x, y: hips.y },
      size: bodyRadius * REGION_SIZE_PER_BODY_RADIUS,
    },
  };
}
