import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ColorSchemeOverride,
  opacity,
  overlayColors,
  radii,
  sizes,
  useColors,
} from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `overlay` is for use over the camera or the 3D scene. */
  variant?: 'soft' | 'overlay';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const isOverlay = variant === 'overlay';
  const backgroundColor = isOverlay ? overlayColors.panel : colors.primarySoft;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isOverlay ? (
        <ColorSchemeOverride value="dark">
          <Icon glyph={icon} />
        </ColorSchemeOverride>
      ) : (
        <Icon glyph={icon} color="primary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
});
