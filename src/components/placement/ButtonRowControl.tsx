import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton, type IconGlyph } from '../ui';
import { ControlHeader } from './ControlHeader';

interface ButtonRowControlProps {
  title: string;
  help: string;
  buttons: { icon: IconGlyph; label: string; onPress(): void }[];
}

export function ButtonRowControl({
  title,
  help,
  buttons,
}: ButtonRowControlProps): ReactElement {
  return (
    <View style={styles.control}>
      <ControlHeader title={title} help={help} />
      <View style={styles.row}>
        {buttons.map((button) => (
          <IconButton key={button.label} {...button} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
