import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';

interface ControlHeaderProps {
  title: string;
  help?: string;
  valueText?: string;
}

export function ControlHeader({
  title,
  help,
  valueText,
}: ControlHeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodyStrong" color="primary" style={styles.value}>
          {valueText}
        </Text>
      </View>
      {help !== undefined && (
        <Text variant="caption" color="textSecondary">
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  value: { fontVariant: ['tabular-nums'] },
});
