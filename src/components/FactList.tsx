import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { Icon, type IconGlyph, Text } from './ui';

export interface Fact {
  icon: IconGlyph;
  text: string;
}

/** Short statements, each beside an icon. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="list" style={isLargeText ? styles.stackedList : styles.list}>
      {facts.map(({ icon, text }) => (
        <View
          key={text}
          role="listitem"
          style={isLargeText ? styles.stackedFact : styles.fact}
        >
          <Icon glyph={icon} color="primary" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  fact: { flexDirection: 'row', gap: 12 },
  stackedList: { gap: spacing.lg },
  stackedFact: { gap: spacing.xs },
  text: { flexShrink: 1, marginTop: -1 },
});
