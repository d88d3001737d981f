import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuidanceStatus } from '../../capture/guidanceStatus';
import type { PassNumber } from '../../domain/scanSession';
import { overlayColors, radii, spacing } from '../../theme';
import { Button, Icon, Text } from '../ui';
import { PANEL_FILLS } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

const CHECK_MARK_SIZE = 18;

export const RETURN_PROMPT = 'Now come back along the same arc';

const SETUP_STEPS: Record<PassNumber, string> = {
  1: 'Helper or music stand at the player’s right, with the book’s printed side to the camera.',
  2: 'Start where pass 1 ended, at the player’s left. The player and the book stay still.',
};

const COMPACT_SETUP_STEPS: Record<PassNumber, string> = {
  1: 'Helper or stand at the player’s right, board to the camera.',
  2: 'Start at the player’s left.',
};

interface SetupPanelProps {
  passNumber: PassNumber;
  status: GuidanceStatus;
  /** Replaces the heading and disables the button, while the camera gives no picture. */
  unavailableReason?: string;
  isStarting?: boolean;
  onStart(): void;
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

function CheckTile({ label, isMet }: { label: string; isMet: boolean }): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${isMet ? 'good' : 'not yet'}`}
      style={[styles.check, isCompact && styles.compactCheck]}
    >
      {isMet ? (
        <View style={styles.checkMark}>
          <Icon glyph={Check} color="background" size={12} strokeWidth={4} />
        </View>
      ) : (
        <Icon glyph={CircleDashed} color="textSecondary" size={CHECK_MARK_SIZE} />
      )}
      <Text
        variant={isCompact ? 'overlayCaption' : 'overlayLabel'}
        color={isMet ? 'text' : 'textSecondary'}
      >
        {label}
      </Text>
    </View>
  );
}

export function SetupPanel(props: SetupPanelProps): ReactElement {
  const { passNumber, status, unavailableReason, isStarting, onStart } = props;
  const isCompact = useIsCompactScreen();
  const isAvailable = unavailableReason === undefined;

  return (
    <>
      <View style={styles.text}>
        <Text variant={isCompact ? 'overlayLabel' : 'button'} role="heading">
          {unavailableReason ?? getHeading(props)}
        </Text>
        <Text variant="overlayCaption" color="textSecondary">
          {(isCompact ? COMPACT_SETUP_STEPS : SETUP_STEPS)[passNumber]}
        </Text>
      </View>
      <View style={styles.checks}>
        <CheckTile label="Board" isMet={isAvailable && status.hasBoard} />
        <CheckTile label="Player" isMet={isAvailable && status.hasPlayer} />
        <CheckTile label="Light" isMet={isAvailable && status.hasLight} />
      </View>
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
  text: { gap: 2 },
  checks: { flexDirection: 'row', gap: spacing.sm },
  check: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    borderRadius: radii.sm,
    backgroundColor: PANEL_FILLS.tile,
  },
  checkMark: {
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.good,
  },
  compactCheck: { minHeight: 30, gap: spacing.xs },
  compactButton: { minHeight: 50 },
});
