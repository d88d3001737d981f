/** The models read one upright frame of this size: interleaved RGB, float32 in 0..1. */
export const FRAME_WIDTH = 288;
export const FRAME_HEIGHT = 512;

/** A position as fractions of the frame's width and height; it may lie outside 0..1. */
export interface Point {
  x: number;
  y: number;
}

export function computeMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the distance between two points as a fraction of the frame's height. */
export function measureDistance(first: Point, second: Point): number {
  'worklet';
  const aspectRatio = FRAME_WIDTH / FRAME_HEIGHT;
  return Math.hypot((first.x - second.x) * aspectRatio, first.y - second.y);
}
