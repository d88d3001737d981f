import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuidanceStatus } from '../../capture/guidanceStatus';
import type { PassNumber } from '../../domain/scanSession';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';
import { ArrangementButton } from './ArrangementButton';
import { SetupChecks } from './SetupChecks';
import { useIsCompactScreen } from './useIsCompactScreen';

export const RETURN_PROMPT = 'Now come back along the same arc';

const SETUP_STEPS: Record<PassNumber, string> = {
  1: 'A helper or a music stand holds the book at the player’s right, printed side to the camera.',
  2: 'Start where pass 1 ended, at the player’s left. The player and the book stay still.',
};

const COMPACT_SETUP_STEPS: Record<PassNumber, string> = {
  1: 'Book at the player’s right, board to the camera.',
  2: 'Start at the player’s left.',
};

interface SetupPanelProps {
  passNumber: PassNumber;
  status: GuidanceStatus;
  /** Replaces the heading and disables the button, while the camera gives no picture. */
  unavailableReason?: string;
  isStarting?: boolean;
  onStart(): void;
  /** Shows the button that opens the drawings of the two arrangements. */
  onShowArrangements?(): void;
}

function getHeading({ passNumber, status }: SetupPanelProps): string {
  if (passNumber === 2) {
    return RETURN_PROMPT;
  }
  if (!status.hasBoard) {
    return 'Find the board to start';
  }
  return status.cue ? 'Nearly there' : 'Ready when you are';
}

export function SetupPanel(props: SetupPanelProps): ReactElement {
  const {
    passNumber,
    status,
    unavailableReason,
    isStarting,
    onStart,
    onShowArrangements,
  } = props;
  const isCompact = useIsCompactScreen();
  const isAvailable = unavailableReason === undefined;

  return (
    <>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant={isCompact ? 'overlayLabel' : 'button'} role="heading">
            {unavailableReason ?? getHeading(props)}
          </Text>
          <Text variant="overlayCaption" color="textSecondary">
            {(isCompact ? COMPACT_SETUP_STEPS : SETUP_STEPS)[passNumber]}
          </Text>
        </View>
        {onShowArrangements && (
          <ArrangementButton isDisabled={isStarting} onPress={onShowArrangements} />
        )}
      </View>
      <SetupChecks status={status} isAvailable={isAvailable} />
      <Button
        label={`Start pass ${passNumber}`}
        icon={Video}
        isDisabled={!isAvailable || !status.hasBoard}
        isBusy={isStarting}
        onPress={onStart}
        style={isCompact && styles.compactButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  compactButton: { minHeight: 50 },
});
