import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon glyph={Check} color="onPrimary" size={18} strokeWidth={3} />}
      </View>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 28,
    height: 28,
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flex: 1 },
}));
