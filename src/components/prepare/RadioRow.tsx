import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '../../theme';
import { type IconGlyph, IconTile, ListRow } from '../ui';

interface RadioRowProps {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({
  icon,
  isSelected,
  onSelect,
  ...text
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...text}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      leading={<IconTile icon={icon} />}
      trailing={
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          {isSelected && <View style={styles.dot} />}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 24,
    height: 24,
    // Leaves the title room for its longest word at 200% text size on a small phone.
    marginLeft: -12,
    marginRight: -4,
    padding: 4,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.textSecondary,
  },
  selectedRing: { borderColor: colors.primary },
  dot: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
