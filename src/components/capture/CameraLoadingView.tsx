import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { INITIAL_GUIDANCE } from '../../capture/guidance';
import { getGuidanceStatus } from '../../capture/guidanceStatus';
import type { PassNumber } from '../../domain/scanSession';
import { darkColors } from '../../theme';
import { CameraLayout } from './CameraLayout';
import { SetupPanel } from './SetupPanel';

interface CameraLoadingViewProps {
  passNumber: PassNumber;
  onClose(): void;
}

export function CameraLoadingView({
  passNumber,
  onClose,
}: CameraLoadingViewProps): ReactElement {
  return (
    <CameraLayout
      onClose={onClose}
      banner={
        <ActivityIndicator
          aria-hidden
          size="large"
          color={darkColors.primary}
          style={styles.spinner}
        />
      }
    >
      <SetupPanel
        passNumber={passNumber}
        status={getGuidanceStatus(INITIAL_GUIDANCE)}
        unavailableReason="Starting the camera…"
        onStart={() => {}}
      />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
