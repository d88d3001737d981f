import { FRAME_HEIGHT, FRAME_WIDTH, type Point } from '../detection';
import { measureDistance } from '../detection/frame';

export interface Size {
  width: number;
  height: number;
}

/** The smoothed points of one detected object, as fractions of the frame. */
export interface PointTrack {
  points: readonly Point[];
  lastSeenS: number;
}

/** The detectors miss single frames, so a track outlives its last detection by this long. */
const TRACK_TIMEOUT_S = 0.6;
const SMOOTHING_TIME_CONSTANT_S = 0.12;
/** As a fraction of the frame's height. Smaller movements are detector noise. */
const DEAD_ZONE = 0.003;

/** Maps a point of the frame onto a view that the frame covers, centred and cropped. */
export function mapFrameToView(point: Point, view: Size): Point {
  const scale = Math.max(view.width / FRAME_WIDTH, view.height / FRAME_HEIGHT);
  return {
    x: view.width / 2 + (point.x - 0.5) * FRAME_WIDTH * scale,
    y: view.height / 2 + (point.y - 0.5) * FRAME_HEIGHT * scale,
  };
}

function interpolatePoint(from: Point, to: Point, weight: number): Point {
  return { x: from.x + (to.x - from.x) * weight, y: from.y + (to.y - from.y) * weight };
}

/** Moves `track` toward `detected`. `points` keeps its identity while nothing moves. */
export function updatePointTrack(
  track: PointTrack | null,
  detected: readonly Point[] | null,
  timestampS: number
): PointTrack | null {
  if (!detected) {
    return track && timestampS - track.lastSeenS <= TRACK_TIMEOUT_S ? track : null;
  }
  if (!track) {
    return { points: detected, lastSeenS: timestampS };
  }
  const hasMoved = track.points.some(
    (point, index) => measureDistance(point, detected[index]!) > DEAD_ZONE
  );
  const weight = 1 - Math.exp((track.lastSeenS - timestampS) / SMOOTHING_TIME_CONSTANT_S);
  return {
    lastSeenS: timestampS,
    points: hasMoved
      ? track.points.map((point, index) =>
          interpolatePoint(point, detected[index]!, weight)
        )
      : track.points,
  };
}
