import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, typography, useColors } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const { style: variantStyle, maxScale } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
