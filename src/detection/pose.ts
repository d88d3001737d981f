import {
  computeMidpoint,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  measureDistance,
  type Point,
} from './frame';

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
  /** The region that fits this person, for the next frame. */
  region: PoseRegion;
}

export const POSE_INPUT_SIZE = 256;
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
/** The body's diameter plus the 25% margin with which the model was trained. */
const REGION_SIZE_PER_BODY_RADIUS = 2.5;

/** Returns the cropper's second input: left, top, width and height in frame fractions. */
export function encodeRegion({ center, size }: PoseRegion): Float32Array {
  'worklet';
  const width = (size * FRAME_HEIGHT) / FRAME_WIDTH;
  return new Float32Array([center.x - width / 2, center.y - size / 2, width, size]);
}

/** Decodes the pose model's first two outputs; returns null when region is empty. */
export function decodePose(
  landmarks: Float32Array,
  presence: Float32Array,
  region: PoseRegion
): Pose | null {
  'worklet';
  if (presence[0]! < MIN_PRESENCE_SCORE) {
    return null;
  }
  const bounds = encodeRegion(region);
  const readLandmark = (index: number): Point => {
    const offset = index * VALUES_PER_LANDMARK;
    return {
      x: bounds[0]! + (landmarks[offset]! / POSE_INPUT_SIZE) * bounds[2]!,
      y: bounds[1]! + (landmarks[offset + 1]! / POSE_INPUT_SIZE) * bounds[3]!,
    };
  };
  const left = readLandmark(LANDMARK.leftShoulder);
  const right = readLandmark(LANDMARK.rightShoulder);
  const center = readLandmark(LANDMARK.bodyCenter);
  const bodyRadius = measureDistance(center, readLandmark(LANDMARK.bodyExtent));
  return {
    player: {
      head: computeMidpoint(
        readLandmark(LANDMARK.leftEar),
        readLandmark(LANDMARK.rightEar)
      ),
      shoulders: left.x < right.x ? [left, right] : [right, left],
    },
    region: { center, size: bodyRadius * REGION_SIZE_PER_BODY_RADIUS },
  };
}
