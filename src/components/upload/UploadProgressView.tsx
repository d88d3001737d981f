import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PASS_NUMBERS, type PassNumber } from '../../domain/scanSession';
import { spacing } from '../../theme';
import { getOverallFraction, type UploadProgress } from '../../upload/status';
import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  ProgressRing,
  Screen,
  Text,
  useAnnouncement,
} from '../ui';
import {
  formatProgress,
  formatRemainingTime,
  getProgressColor,
  PHASE_PRESENTATIONS,
  presentPass,
} from './progressPresentation';
import { UploadNotice } from './UploadNotice';

function PassRow({
  progress,
  passNumber,
}: {
  progress: UploadProgress;
  passNumber: PassNumber;
}): ReactElement {
  const { icon, tone, subtitle, fraction } = presentPass(progress, passNumber);
  const title = `Pass ${passNumber}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
    >
      {fraction !== undefined && (
        <ProgressBar fraction={fraction} label={title} color={getProgressColor(tone)} />
      )}
    </ListRow>
  );
}

interface UploadProgressViewProps {
  progress: UploadProgress;
  onBack(): void;
}

export function UploadProgressView({
  progress,
  onBack,
}: UploadProgressViewProps): ReactElement {
  const { title, tone, caption: phaseCaption } = PHASE_PRESENTATIONS[progress.phase];
  const fraction = getOverallFraction(progress);
  const caption = formatRemainingTime(progress) ?? phaseCaption;
  useAnnouncement(title);

  return (
    <Screen
      title="Sending your scan"
      onBack={onBack}
      footer={<Button label="Back to your order" variant="secondary" onPress={onBack} />}
    >
      <Card style={styles.ringCard}>
        <ProgressRing
          fraction={fraction}
          label={`${title}, ${caption}`}
          color={getProgressColor(tone)}
        >
          <Text variant="figure">{formatProgress(fraction)}</Text>
          <Text variant="overlayCaption" color="textSecondary">
            {caption}
          </Text>
        </ProgressRing>
      </Card>
      <ListCard>
        {PASS_NUMBERS.map((passNumber) => (
          <PassRow key={passNumber} progress={progress} passNumber={passNumber} />
        ))}
      </ListCard>
      <UploadNotice progress={progress} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ringCard: { paddingVertical: spacing.lg },
});
