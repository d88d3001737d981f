import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Placement } from '../../api/placement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlacementDraft } from '../../hooks/usePlacementDraft';
import { Button, Card, Notice, Screen, Text } from '../ui';
import { AngleCard } from './AngleCard';
import { ConfirmPlacementDialog } from './ConfirmPlacementDialog';
import { NudgeControl } from './NudgeControl';
import { PositionChip } from './PositionChip';
import type { ShoulderScene } from './scene/ShoulderScene';
import { SceneViewer } from './SceneViewer';
import { ViewControl } from './ViewControl';

interface PlacementEditorProps {
  meshId: string;
  scene: ShoulderScene;
  reopenedPlacement: Placement | null;
  onBack(): void;
}

export function PlacementEditor({
  meshId,
  scene,
  reopenedPlacement,
  onBack,
}: PlacementEditorProps): ReactElement {
  const draft = usePlacementDraft(meshId, reopenedPlacement, scene.suggestedPose);
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { pose } = draft;

  function changeTilt(angleDeg: number): void {
    draft.setAngle('tiltDeg', angleDeg);
    if (!isMotionReduced) {
      scene.cameraController.previewTilt();
    }
  }

  function openDialog(): void {
    // With a stored draft, a mesh that is republished meanwhile is reported as a reset.
    draft.setPose(pose);
    setIsDialogVisible(true);
  }

  return (
    <Screen
      title="Place your rest"
      onBack={onBack}
      footer={
        <>
          {!isOnline && (
            <Text role="alert" variant="overlayCaption" color="accent" align="center">
              You’re offline. Connect to confirm.
            </Text>
          )}
          <Button label="Confirm placement" isDisabled={!isOnline} onPress={openDialog} />
        </>
      }
    >
      {draft.wasReset && (
        <Notice
          isAlert
          icon={RefreshCw}
          tone="accent"
          title="We’ve updated your 3D shape"
          message="The rest is back at our suggested position. Please place it again."
        />
      )}
      {reopenedPlacement && (
        <Notice
          icon={LockOpen}
          title="Unlocked for you"
          message="Adjust your earlier placement, then confirm it again."
        />
      )}
      <SceneViewer scene={scene} pose={pose} draft={draft}>
        <PositionChip anchor={pose} suggestedAnchor={scene.suggestedPose} />
      </SceneViewer>
      <AngleCard
        pose={pose}
        onRotationChange={(angleDeg) => draft.setAngle('rotationDeg', angleDeg)}
        onTiltChange={changeTilt}
      />
      <Card style={styles.controls}>
        <NudgeControl scene={scene} onMove={draft.setAnchor} />
        <ViewControl camera={scene.cameraController} />
      </Card>
      <Notice
        icon={Lightbulb}
        message="You can also rotate the rest by twisting two fingers on the picture."
      />
      <ConfirmPlacementDialog
        isVisible={isDialogVisible}
        meshId={meshId}
        pose={pose}
        onClose={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingVertical: 14 },
});
