import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../domain/format';
import {
  getPassFaults,
  MAX_PASS_DURATION_S,
  MIN_PASS_DURATION_S,
  type PassFault,
} from '../../domain/passQuality';
import type { PassNumber, RecordedPass } from '../../domain/scanSession';
import type { PassLoss, PassLossReason } from '../../hooks/usePassRecorder';
import { darkColors, spacing } from '../../theme';
import { ContactSupportButton } from '../ContactSupportButton';
import { Button, Icon, type IconGlyph, Text, useAnnouncement } from '../ui';
import { panelStyles } from './panelStyles';

const LOSS_MESSAGES: Record<PassLossReason, string> = {
  interrupted: 'A call or another app took the camera.',
  backgrounded: 'Filming stops when you leave the app.',
  storage_full: 'Your phone is full. Free up some space.',
  recorder_failed: 'The camera stopped unexpectedly.',
};

const FAULT_MESSAGES: Record<PassFault, string> = {
  too_short: `It must last at least ${MIN_PASS_DURATION_S} seconds.`,
  too_long: `It must last ${MAX_PASS_DURATION_S / 60} minutes at most.`,
  low_coverage: 'The board wasn’t clear for long enough.',
};

interface WarningCardProps {
  title: string;
  message: string;
  action?: ReactNode;
}

function WarningCard({ title, message, action }: WarningCardProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={[panelStyles.panel, panelStyles.compactPanel, styles.card]}>
      <Icon glyph={TriangleAlert} color="accent" />
      <View style={styles.cardText}>
        <Text variant="overlayLabel">{title}</Text>
        <Text variant="overlayCaption" color="textSecondary">
          {message}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

function InfoPill({ icon, text }: { icon: IconGlyph; text: string }): ReactElement {
  return (
    <View style={[panelStyles.pill, styles.pill]}>
      <Icon glyph={icon} color="success" size={20} />
      <Text variant="overlayLabel" style={styles.pillText}>
        {text}
      </Text>
    </View>
  );
}

interface SetupNoticeProps {
  passNumber: PassNumber;
  firstPass: RecordedPass | null;
  loss: PassLoss | null;
  /** A cue takes the place of the routine messages, but not of a warning. */
  hasCue: boolean;
  onRedoFirstPass(): void;
}

/** The message above the picture before a pass: the most pressing that applies. */
export function SetupNotice({
  passNumber,
  firstPass,
  loss,
  hasCue,
  onRedoFirstPass,
}: SetupNoticeProps): ReactElement | null {
  const [fault] = firstPass ? getPassFaults(firstPass) : [];
  if (loss) {
    return (
      <WarningCard
        title={`Please film pass ${passNumber} again`}
        message={LOSS_MESSAGES[loss.reason]}
        action={loss.count >= 2 && <ContactSupportButton topic="Recording a pass" />}
      />
    );
  }
  if (fault) {
    return (
      <WarningCard
        title="Pass 1 can’t be sent"
        message={FAULT_MESSAGES[fault]}
        action={<Button label="Redo pass 1" variant="link" onPress={onRedoFirstPass} />}
      />
    );
  }
  if (hasCue) {
    return null;
  }
  return firstPass ? (
    <InfoPill
      icon={CircleCheck}
      text={`Pass 1 saved · ${formatClock(firstPass.durationS)}`}
    />
  ) : (
    <InfoPill icon={Footprints} text="Start on the book’s side" />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: darkColors.background,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: spacing.md,
  },
  cardText: { flex: 1 },
  action: { alignItems: 'flex-start', marginTop: -6, marginBottom: -10 },
  pill: { alignSelf: 'center', maxWidth: '100%' },
  pillText: { flexShrink: 1 },
});
