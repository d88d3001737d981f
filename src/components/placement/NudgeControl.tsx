import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Anchor } from '../../domain/placement/pose';
import { useServices } from '../../services';
import { ButtonRowControl } from './ButtonRowControl';
import { describeAnchor } from './describeAnchor';
import type { ShoulderScene } from './scene/ShoulderScene';

const STEP_MM = 3;
const DIRECTIONS = [
  { icon: ArrowLeft, label: 'Move towards your breastbone', x: -1, y: 0 },
  { icon: ArrowUp, label: 'Move up', x: 0, y: 1 },
  { icon: ArrowDown, label: 'Move down', x: 0, y: -1 },
  { icon: ArrowRight, label: 'Move towards your arm', x: 1, y: 0 },
];

interface NudgeControlProps {
  scene: ShoulderScene;
  onMove(anchor: Anchor): void;
}

/** The button equivalent of dragging the rest. */
export function NudgeControl({ scene, onMove }: NudgeControlProps): ReactElement {
  const { playHaptic } = useServices();

  function nudgeRest(x: number, y: number): void {
    const { anchor, isAtLimit } = scene.findNudge(x * STEP_MM, y * STEP_MM);
    onMove(anchor);
    playHaptic(isAtLimit ? 'impact' : 'selection');
    AccessibilityInfo.announceForAccessibility(
      isAtLimit ? 'That’s as far as it goes' : describeAnchor(anchor, scene.suggestedPose)
    );
  }

  return (
    <ButtonRowControl
      title="Move"
      help={`Drag the rest, or step it ${STEP_MM} mm at a time`}
      buttons={DIRECTIONS.map(({ icon, label, x, y }) => ({
        icon,
        label,
        onPress: () => nudgeRest(x, y),
      }))}
    />
  );
}
