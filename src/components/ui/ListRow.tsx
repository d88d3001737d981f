import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { type ColorName, spacing, useIsLargeText } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on an enabled row with `onPress`; pass null for none. */
  trailing?: ReactNode;
  /** Rendered below the subtitle, such as a progress bar. */
  children?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  leading,
  children,
  onPress,
  isDisabled = false,
  trailing = onPress && !isDisabled && (
    <Icon glyph={ChevronRight} color="textSecondary" />
  ),
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const rowStyle = isLargeText ? styles.stackedRow : styles.row;
  const text = (
    <View style={!isLargeText && styles.text}>
      <Text variant="bodyStrong" color={isDisabled ? 'textSecondary' : titleColor}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
  const content = isLargeText ? (
    <>
      <View style={styles.accessories}>
        {leading}
        {trailing}
      </View>
      {text}
    </>
  ) : (
    <>
      {leading}
      {text}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  stackedRow: { gap: spacing.sm, paddingVertical: spacing.md },
  accessories: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
