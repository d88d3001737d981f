import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { speechMuteToggled } from '../../store/captureSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  ColorSchemeOverride,
  darkColors,
  overlayColors,
  sizes,
  spacing,
} from '../../theme';
import { IconButton, Text } from '../ui';
import { panelStyles } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

export const CAPTURE_STEP_LABEL = 'Step 3 of 4';

interface CameraLayoutProps {
  /** Fills the screen behind the controls. */
  picture?: ReactNode;
  onPictureLayout?(event: LayoutChangeEvent): void;
  /** Replaces the step label while a pass is being recorded. */
  recordingLabel?: string;
  /** Shown below the top bar. */
  banner?: ReactNode;
  onClose(): void;
  /** The bottom panel's content. */
  children: ReactNode;
}

function MuteButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => state.capture.isSpeechMuted);
  return (
    <IconButton
      variant="overlay"
      icon={isMuted ? VolumeX : Volume2}
      label={isMuted ? 'Turn on spoken guidance' : 'Mute spoken guidance'}
      onPress={() => dispatch(speechMuteToggled())}
    />
  );
}

export function CameraLayout({
  picture,
  onPictureLayout,
  recordingLabel,
  banner,
  onClose,
  children,
}: CameraLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };

  return (
    <ColorSchemeOverride value="dark">
      <View testID="camera-layout" style={styles.screen} onLayout={onPictureLayout}>
        <StatusBar barStyle="light-content" />
        {picture}
        <View style={[styles.controls, safeArea]}>
          <View style={styles.topBar}>
            <IconButton
              variant="overlay"
              icon={X}
              label="Close camera"
              onPress={onClose}
            />
            <View role={recordingLabel ? 'timer' : undefined} style={panelStyles.pill}>
              {recordingLabel !== undefined && <View style={styles.recordingDot} />}
              <Text variant="overlayLabel" style={panelStyles.tabularFigures}>
                {recordingLabel ?? CAPTURE_STEP_LABEL}
              </Text>
            </View>
            <MuteButton />
          </View>
          <View style={styles.banner}>{banner}</View>
          <View style={[panelStyles.panel, isCompact && panelStyles.compactPanel]}>
            {children}
          </View>
        </View>
      </View>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.muted },
  controls: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    paddingHorizontal: 12,
  },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  recordingDot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: overlayColors.record,
  },
  banner: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
});
