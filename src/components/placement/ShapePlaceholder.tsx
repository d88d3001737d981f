import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { brandColors, sizes, spacing } from '../../theme';
import { Button, Icon, Text, useAnnouncement } from '../ui';
import { SceneFrame } from './SceneFrame';
import { SHAPE_MESSAGES, type ShapeProblem } from './shapeMessages';

const LOADING_LABEL = 'Loading your 3D shape';

/** A neck and a left shoulder, framed as the 3D scene frames them. */
const SILHOUETTE =
  'M-100 150L-20 132Q22 120 38 104Q44 96 42 74Q88 56 136 74Q136 96 150 106L236 152Q300 156 308 226L312 450H-100Z';

export function LoadingShape(): ReactElement {
  useAnnouncement(LOADING_LABEL);
  return (
    <SceneFrame>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 350 350">
          <Path d={SILHOUETTE} fill={brandColors.text} opacity={0.09} />
        </Svg>
      </View>
      <View style={[styles.content, styles.loadingContent]}>
        <ActivityIndicator
          aria-label={LOADING_LABEL}
          size="large"
          color={brandColors.text}
        />
        <Text aria-hidden variant="overlayLabel" align="center">
          {LOADING_LABEL}
        </Text>
      </View>
    </SceneFrame>
  );
}

interface MissingShapeProps {
  problem: ShapeProblem;
  onRetry(): void;
}

/** Takes the scene's place beside a confirmed placement, which is shown without it. */
export function MissingShape({ problem, onRetry }: MissingShapeProps): ReactElement {
  const { icon, title, message, retryLabel } = SHAPE_MESSAGES[problem];
  return (
    <SceneFrame>
      <View style={styles.content}>
        <Icon glyph={icon} size={40} strokeWidth={1.8} />
        <Text variant="overlayHeading" align="center">
          {title}
        </Text>
        <Text variant="overlayCaption" align="center">
          {message}
        </Text>
        {retryLabel && (
          <Button label={retryLabel} style={styles.retry} onPress={onRetry} />
        )}
      </View>
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: spacing.lg,
  },
  retry: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  loadingContent: { paddingTop: '32%' },
});
