import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, type ReactNode, Suspense, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import type { RestPose } from '../../domain/placement/pose';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import type { PlacementDraftControls } from '../../hooks/usePlacementDraft';
import { useServices } from '../../services';
import { IconButton } from '../ui';
import type { ShoulderScene } from './scene/ShoulderScene';
import { SceneChip } from './SceneChip';
import { SceneFrame } from './SceneFrame';
import { useSceneGestures } from './useSceneGestures';

const OVERLAY_MARGIN = 12;

interface SceneViewerProps {
  scene: ShoulderScene;
  pose: RestPose;
  /** Omitted when the placement is read-only. */
  draft?: PlacementDraftControls;
  /** Shown at the bottom of the scene. */
  children: ReactNode;
}

export function SceneViewer({
  scene,
  pose,
  draft,
  children,
}: SceneViewerProps): ReactElement {
  const { SceneCanvas } = useServices();
  const gesture = useSceneGestures(scene, draft);
  const isAppActive = useIsAppActive();
  const isMotionReduced = useReducedMotion();

  // A phone may discard the drawn frame in the background, so returning draws it again.
  useEffect(() => {
    if (isAppActive) {
      scene.showPose(pose);
    }
  }, [scene, pose, isAppActive]);
  useEffect(() => () => scene.detachCanvas(), [scene]);

  function resetScene(): void {
    scene.cameraController.reset({ isAnimated: !isMotionReduced });
    draft?.setPose(scene.suggestedPose);
  }

  return (
    <SceneFrame>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="3D shape of your shoulder, with the rest on the left collarbone"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) =>
            scene.cameraController.setViewport(layout.width, layout.height)
          }
        >
          <View style={styles.canvas}>
            <Suspense>
              <SceneCanvas
                scene={scene}
                camera={scene.camera}
                onReady={(requestFrame) => scene.attachCanvas(requestFrame)}
              />
            </Suspense>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.topLeft}>
        <SceneChip icon={EyeOff} label="Face removed" />
      </View>
      <View style={styles.topRight}>
        <IconButton
          icon={RotateCcw}
          label={draft ? 'Reset the rest and the view' : 'Reset the view'}
          variant="overlay"
          onPress={resetScene}
        />
      </View>
      <View style={styles.bottom}>{children}</View>
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
  topLeft: {
    position: 'absolute',
    top: OVERLAY_MARGIN,
    left: OVERLAY_MARGIN,
    pointerEvents: 'none',
  },
  topRight: { position: 'absolute', top: OVERLAY_MARGIN, right: OVERLAY_MARGIN },
  bottom: {
    position: 'absolute',
    right: OVERLAY_MARGIN,
    bottom: OVERLAY_MARGIN,
    left: OVERLAY_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
