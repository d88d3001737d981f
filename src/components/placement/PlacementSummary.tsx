import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RestPose } from '../../domain/placement/pose';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../ui';
import { formatAngle } from './anglePresentation';

const FIGURES = [
  { name: 'rotationDeg', label: 'Rotation' },
  { name: 'tiltDeg', label: 'Tilt' },
] as const;

export function PlacementSummary({ pose }: { pose: RestPose }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {FIGURES.map(({ name, label }) => (
        <View key={name} accessible style={styles.figure}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="heading">{formatAngle(name, pose[name])}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
