import { useRef } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { ScreenPoint } from '../../domain/placement/orbitCamera';
import type { PlacementDraftControls } from '../../hooks/usePlacementDraft';
import { useServices } from '../../services';
import type { RestMove, ShoulderScene } from './scene/ShoulderScene';

/** Below a scroll view's own threshold, so that a drag on the scene never scrolls. */
const PAN_THRESHOLD = 2;
/** Fingers always twist a little during a pinch; that must not rotate the rest. */
const TWIST_DEAD_ZONE_DEG = 10;

interface GestureState {
  /** From the finger to the anchor; null when the touch began beside the rest. */
  grabOffset: ScreenPoint | null;
  lastMove: RestMove | null;
  isMultiTouch: boolean;
  startRotationDeg: number;
}

function removeDeadZone(twistDeg: number): number {
  return Math.sign(twistDeg) * Math.max(Math.abs(twistDeg) - TWIST_DEAD_ZONE_DEG, 0);
}

/**
 * One finger drags the rest or orbits; two zoom and rotate the rest. Without `draft`, only
 * the camera moves. The callbacks run on the JavaScript thread, which owns the scene.
 */
export function useSceneGestures(
  scene: ShoulderScene,
  draft: PlacementDraftControls | undefined
): ComposedGesture {
  const { playHaptic } = useServices();
  const state = useRef<GestureState>({
    grabOffset: null,
    lastMove: null,
    isMultiTouch: false,
    startRotationDeg: 0,
  }).current;

  const pan = Gesture.Pan()
    .withTestId('scene-pan')
    .runOnJS(true)
    .minDistance(PAN_THRESHOLD)
    .onBegin((touch) => {
      const anchor = draft && scene.grabRest(touch);
      state.grabOffset = anchor ? { x: anchor.x - touch.x, y: anchor.y - touch.y } : null;
    })
    .onStart(({ numberOfPointers }) => {
      state.isMultiTouch = numberOfPointers > 1;
      if (state.grabOffset && !state.isMultiTouch) {
        playHaptic('selection');
        scene.cameraController.stop();
        scene.setDragging(true);
      }
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      // The pan stays active under two fingers, which keeps the scroll view from taking over.
      state.isMultiTouch ||= numberOfPointers > 1;
      if (state.isMultiTouch) {
        return;
      }
      if (!state.grabOffset) {
        scene.cameraController.orbitBy(changeX, changeY);
        return;
      }
      const move = scene.dragRest({
        x: x + state.grabOffset.x,
        y: y + state.grabOffset.y,
      });
      if (move.isAtLimit && !state.lastMove?.isAtLimit) {
        playHaptic('impact');
      }
      state.lastMove = move;
    })
    .onFinalize(() => {
      if (state.lastMove) {
        draft?.setAnchor(state.lastMove.anchor);
      }
      state.lastMove = null;
      scene.setDragging(false);
    });

  const pinch = Gesture.Pinch()
    .withTestId('scene-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => scene.cameraController.zoomBy(scaleChange));

  const twist = Gesture.Rotation()
    .withTestId('scene-twist')
    .runOnJS(true)
    .onStart(() => {
      state.startRotationDeg = draft?.pose.rotationDeg ?? 0;
    })
    .onUpdate(({ rotation }) => {
      // The gesture counts clockwise, and rotationDeg counter-clockwise.
      const twistDeg = removeDeadZone((-rotation * 180) / Math.PI);
      draft?.setAngle('rotationDeg', state.startRotationDeg + twistDeg);
    });

  return Gesture.Simultaneous(pan, pinch, twist);
}
