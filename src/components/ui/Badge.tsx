import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone, toneColors, useColors } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  icon: IconGlyph;
  label: string;
  tone: Tone;
}

export function Badge({ icon, label, tone }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} size={17} strokeWidth={2.4} />
      <Text variant="overlayLabel" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingVertical: 5,
    paddingLeft: 10,
    paddingRight: 12,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
