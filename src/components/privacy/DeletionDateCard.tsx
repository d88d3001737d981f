import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../domain/format';
import type { StoredItem } from '../../domain/storedData';
import { spacing } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { RULE_TEXT } from './storedItemText';

/** Headlines the deletion date of the stored videos. */
export function DeletionDateCard({ videos }: { videos: StoredItem }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.label}>
        <Icon glyph={CalendarClock} color="accent" size={20} />
        <Text variant="captionStrong" color="accent" style={styles.labelText}>
          Videos will be deleted by
        </Text>
      </View>
      <Text variant="title">{formatCalendarDate(videos.deleteBy)}</Text>
      <Text variant="caption" color="textSecondary">
        {RULE_TEXT[videos.rule]}.
        {videos.rule === 'after_scan' &&
          ` Once your rest is delivered, this becomes ${RULE_TEXT.after_delivery}.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelText: { flex: 1 },
});
