import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook, radii, spacing } from '../../theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  /** Read by screen readers, such as "Loading your order". */
  label: string;
  /** One pulsing block is drawn per height. */
  blockHeights: readonly number[];
}

export function Skeleton({ label, blockHeights }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.5, { duration: PULSE_DURATION_MS }),
      -1,
      true
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.stack, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { gap: spacing.md },
  block: { borderRadius: radii.lg, backgroundColor: colors.muted },
}));
