import type { ReactElement } from 'react';
import { useOrder } from '../../hooks/useOrder';
import { useUploadFailure, useUploadStatus } from '../../hooks/useUpload';
import type { UploadFailure } from '../../upload/failures';
import {
  getOverallFraction,
  isInProgress,
  type UploadProgress,
} from '../../upload/status';
import { IconTile, ListCard, ListRow, ProgressBar } from '../ui';
import { presentFailure } from './failurePresentation';
import {
  formatProgress,
  formatRemainingTime,
  getProgressColor,
  PHASE_PRESENTATIONS,
} from './progressPresentation';

interface UploadProgressCardProps {
  onPress(): void;
}

function ProgressRow({
  progress,
  onPress,
}: UploadProgressCardProps & { progress: UploadProgress }): ReactElement {
  const { icon, tone, title } = PHASE_PRESENTATIONS[progress.phase];
  const fraction = getOverallFraction(progress);
  const remainingTime = formatRemainingTime(progress);
  return (
    <ListRow
      title={title}
      subtitle={`${formatProgress(fraction)} ${remainingTime ? `· ${remainingTime}` : 'done'}`}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
    >
      <ProgressBar fraction={fraction} label="Your scan" color={getProgressColor(tone)} />
    </ListRow>
  );
}

function FailureRow({
  failure,
  onPress,
}: UploadProgressCardProps & { failure: UploadFailure }): ReactElement {
  const { icon, tone, title } = presentFailure(failure, useOrder().data);
  return (
    <ListRow
      title="Your scan wasn’t sent"
      subtitle={title}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
    />
  );
}

/** Order Home's summary of a running or stopped upload. */
export function UploadProgressCard({
  onPress,
}: UploadProgressCardProps): ReactElement | null {
  const status = useUploadStatus();
  const failure = useUploadFailure();
  if (isInProgress(status)) {
    return (
      <ListCard>
        <ProgressRow progress={status} onPress={onPress} />
      </ListCard>
    );
  }
  return (
    failure && (
      <ListCard>
        <FailureRow failure={failure} onPress={onPress} />
      </ListCard>
    )
  );
}
