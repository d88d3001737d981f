import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  radii,
  sizes,
  spacing,
  useColors,
  useIsLargeText,
} from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'surface', background: 'danger' },
  link: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const enabledColors = VARIANT_COLORS[variant];
  const foreground = isDisabled ? 'textSecondary' : enabledColors.foreground;
  const background =
    isDisabled && enabledColors.background ? 'muted' : enabledColors.background;
  const isLarge = variant === 'primary' || variant === 'danger';
  // With large text, an icon would make a filled button's label wrap.
  const hasIconRoom = !useIsLargeText() || variant === 'link';

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && hasIconRoom && icon && <Icon glyph={icon} color={foreground} />}
      <Text
        variant={isLarge ? 'button' : 'buttonSmall'}
        color={foreground}
        align="center"
        style={[styles.label, isDisabled && styles.disabledLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { minHeight: sizes.button },
  danger: { minHeight: sizes.button },
  secondary: { minHeight: 52 },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  disabledLabel: { opacity: 0.75 },
});
