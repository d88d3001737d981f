import { useMemo } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Guidance } from '../capture/guidance';
import { mapFrameToView, type PointTrack, type Size } from '../capture/overlayGeometry';
import { getArcFraction } from '../capture/passProgress';
import { clamp } from '../domain/clamp';

/** A late frame can predate its animation, and Easing.linear would then extrapolate. */
function easeLinearly(progress: number): number {
  'worklet';
  return clamp(progress, 0, 1);
}

/** Bridges the interval between two samples. */
const SAMPLE_TIMING = { duration: 100, easing: easeLinearly };

export interface AnimatedTrack {
  /** The track's points in the view's coordinates, flattened as x0, y0, x1, y1 and so on. */
  coordinates: SharedValue<number[]>;
  opacity: SharedValue<number>;
}

/** The values that change with every sample. They bypass React's rendering. */
export interface OverlayValues {
  board: AnimatedTrack;
  player: AnimatedTrack;
  /** Fractions of the arc, in 0..1. */
  arcPosition: SharedValue<number>;
  arcReached: SharedValue<number>;
}

function useAnimatedTrack(pointCount: number): AnimatedTrack {
  const coordinates = useSharedValue(new Array<number>(2 * pointCount).fill(0));
  const opacity = useSharedValue(0);
  return useMemo(() => ({ coordinates, opacity }), [coordinates, opacity]);
}

export function useOverlayValues(): OverlayValues {
  const board = useAnimatedTrack(4);
  const player = useAnimatedTrack(3);
  const arcPosition = useSharedValue(0);
  const arcReached = useSharedValue(0);
  return useMemo(
    () => ({ board, player, arcPosition, arcReached }),
    [board, player, arcPosition, arcReached]
  );
}

function animateTrack(
  { coordinates, opacity }: AnimatedTrack,
  previous: PointTrack | null,
  next: PointTrack | null,
  view: Size
): void {
  if (next && next.points !== previous?.points) {
    const target = next.points
      .map((point) => mapFrameToView(point, view))
      .flatMap(({ x, y }) => [x, y]);
    // A track that has just appeared must not slide in from its previous position.
    coordinates.set(previous ? withTiming(target, SAMPLE_TIMING) : target);
  }
  if (Boolean(next) !== Boolean(previous)) {
    opacity.set(withTiming(next ? 1 : 0, SAMPLE_TIMING));
  }
}

export function animateOverlay(
  values: OverlayValues,
  previous: Guidance,
  next: Guidance,
  view: Size
): void {
  animateTrack(values.board, previous.board, next.board, view);
  animateTrack(values.player, previous.player, next.player, view);
  const position = getArcFraction(next.pass?.positionDeg ?? 0);
  values.arcPosition.set(next.pass ? withTiming(position, SAMPLE_TIMING) : position);
  values.arcReached.set(getArcFraction(next.pass?.reachedDeg ?? 0));
}
