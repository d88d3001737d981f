import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Anchor, isSameAnchor } from '../../domain/placement/pose';
import { describeAnchor } from './describeAnchor';
import { SceneChip } from './SceneChip';

/** Below this width per unit of text scale, the long labels would wrap and cover the rest. */
const MIN_WIDTH_FOR_LONG_LABELS = 340;

interface PositionChipProps {
  anchor: Anchor;
  suggestedAnchor: Anchor;
}

export function PositionChip({
  anchor,
  suggestedAnchor,
}: PositionChipProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= MIN_WIDTH_FOR_LONG_LABELS;
  const description = describeAnchor(anchor, suggestedAnchor);

  if (isSameAnchor(anchor, suggestedAnchor)) {
    return (
      <SceneChip
        icon={Pointer}
        label={hasRoom ? `${description} · drag to move` : description}
      />
    );
  }
  return hasRoom ? <SceneChip icon={Move} label={description} /> : null;
}
