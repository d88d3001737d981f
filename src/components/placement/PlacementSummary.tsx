import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RestPose } from '../../domain/placement/pose';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { formatAngle } from './anglePresentation';

const FIGURES = [
  { name: 'rotationDeg', label: 'Rotation' },
  { name: 'tiltDeg', label: 'Tilt' },
] as const;

export function PlacementSummary({ pose }: { pose: RestPose }): ReactElement {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, minWidth: 96 },
});
