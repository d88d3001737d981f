import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from '../../theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon: the text beside it, or its button's label, carries the meaning. */
export function Icon({
  glyph: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2.2,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
