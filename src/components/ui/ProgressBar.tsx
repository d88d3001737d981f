import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, createStylesHook, radii, spacing, useColors } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
