import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone, toneColors, useColors } from '../../theme';
import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
