import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RestPose } from '../../domain/placement/pose';
import { useIsLargeText } from '../../theme';
import { Card, Text } from '../ui';
import { AngleControl } from './AngleControl';
import { ANGLE_PRESENTATIONS } from './anglePresentation';

interface AngleCardProps {
  pose: RestPose;
  onRotationChange(angleDeg: number): void;
  onTiltChange(angleDeg: number): void;
}

/** With large text the help follows both sliders, so that the scene stays in view above them. */
export function AngleCard({
  pose,
  onRotationChange,
  onTiltChange,
}: AngleCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <AngleControl
        name="rotationDeg"
        angleDeg={pose.rotationDeg}
        hasHelp={!isLargeText}
        onChange={onRotationChange}
      />
      <AngleControl
        name="tiltDeg"
        angleDeg={pose.tiltDeg}
        hasHelp={!isLargeText}
        onChange={onTiltChange}
      />
      {isLargeText &&
        Object.values(ANGLE_PRESENTATIONS).map(({ title, help }) => (
          <Text key={title} variant="caption" color="textSecondary">
            {title}: {help}
          </Text>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
});
