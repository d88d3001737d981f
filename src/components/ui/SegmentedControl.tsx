import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="buttonSmall"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.muted,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(12, 20, 18, 0.16)',
  },
}));
