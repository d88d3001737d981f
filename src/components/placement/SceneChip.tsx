import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { overlayColors, radii } from '../../theme';
import { Icon, type IconGlyph, Text } from '../ui';

interface SceneChipProps {
  icon: IconGlyph;
  label: string;
}

/** A label over the 3D scene. Touches pass through it. */
export function SceneChip({ icon, label }: SceneChipProps): ReactElement {
  return (
    <View style={styles.chip}>
      <Icon glyph={icon} size={17} />
      <Text variant="overlayCaption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 7,
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: radii.lg,
    backgroundColor: overlayColors.panel,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
