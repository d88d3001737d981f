import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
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
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
