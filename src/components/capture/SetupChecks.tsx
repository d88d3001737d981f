import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cue } from '../../capture/cues';
import type { GuidanceStatus } from '../../capture/guidanceStatus';
import { type ColorName, overlayColors, radii, spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { PANEL_FILLS } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

const CHECK_MARK_SIZE = 18;

type CheckState = 'passed' | 'warning' | 'pending';

const STATE_LABELS: Record<CheckState, string> = {
  passed: 'good',
  warning: 'needs adjusting',
  pending: 'not yet',
};

const TEXT_COLORS: Record<CheckState, ColorName> = {
  passed: 'text',
  warning: 'background',
  pending: 'textSecondary',
};

/** The cues for a board that is detected but not usable. */
const UNUSABLE_BOARD_CUES: readonly (Cue | null)[] = [
  'board_covered',
  'too_far',
  'board_too_steep',
  'blurred',
];

function getCheckState(isMet: boolean, hasWarning = false): CheckState {
  if (!isMet) {
    return 'pending';
  }
  return hasWarning ? 'warning' : 'passed';
}

function CheckMark({ state }: { state: CheckState }): ReactElement {
  switch (state) {
    case 'passed':
      return (
        <View style={styles.checkMark}>
          <Icon glyph={Check} color="background" size={12} strokeWidth={4} />
        </View>
      );
    case 'warning':
      return <Icon glyph={TriangleAlert} color="background" size={CHECK_MARK_SIZE} />;
    case 'pending':
      return <Icon glyph={CircleDashed} color="textSecondary" size={CHECK_MARK_SIZE} />;
  }
}

function CheckTile({ label, state }: { label: string; state: CheckState }): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${STATE_LABELS[state]}`}
      style={[
        styles.check,
        isCompact && styles.compactCheck,
        state === 'warning' && styles.warningCheck,
      ]}
    >
      <CheckMark state={state} />
      <Text
        variant={isCompact ? 'overlayCaption' : 'overlayLabel'}
        color={TEXT_COLORS[state]}
      >
        {label}
      </Text>
    </View>
  );
}

interface SetupChecksProps {
  status: GuidanceStatus;
  /** False while the camera gives no picture, which leaves every check pending. */
  isAvailable: boolean;
}

export function SetupChecks({ status, isAvailable }: SetupChecksProps): ReactElement {
  const isBoardUnusable = UNUSABLE_BOARD_CUES.includes(status.cue);
  return (
    <View style={styles.checks}>
      <CheckTile
        label="Board"
        state={getCheckState(isAvailable && status.hasBoard, isBoardUnusable)}
      />
      <CheckTile label="Player" state={getCheckState(isAvailable && status.hasPlayer)} />
      <CheckTile label="Light" state={getCheckState(isAvailable && status.hasLight)} />
    </View>
  );
}

const styles = StyleSheet.create({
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
  warningCheck: { backgroundColor: overlayColors.adjust },
});
