import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph, Text } from './ui';

export interface Fact {
  icon: IconGlyph;
  text: string;
}

/** Short statements, each beside an icon. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {facts.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.fact}>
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
  text: { flex: 1, marginTop: -1 },
});
