import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { type Fact, FactList } from '../FactList';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../illustrations/scan/scenes';
import { Card } from '../ui';

interface BriefingCardProps {
  scene: ReactNode;
  /** Describes the scene to screen readers. */
  sceneLabel: string;
  facts: readonly Fact[];
}

export function BriefingCard({
  scene,
  sceneLabel,
  facts,
}: BriefingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={sceneLabel} style={styles.scene}>
        {scene}
      </View>
      <View style={styles.facts}>
        <FactList facts={facts} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 12 },
  scene: {
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.primarySoft,
  },
  facts: { padding: spacing.sm, paddingTop: spacing.md },
}));
