import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../domain/format';
import type { DeletionRequest } from '../../domain/storedData';
import { spacing } from '../../theme';
import { ContactSupportButton } from '../ContactSupportButton';
import { Badge, Card, Text, useAnnouncement } from '../ui';

const STATUSES = {
  requested: {
    badge: { icon: Clock, tone: 'accent', label: 'Requested' },
    title: 'We’re deleting your videos',
    message:
      'This shows Completed once every copy is gone, including any at the workshop. You don’t need to do anything.',
  },
  completed: {
    badge: { icon: CircleCheck, tone: 'success', label: 'Completed' },
    title: 'Your videos are deleted',
    message: 'Every copy is gone, including any at the workshop.',
  },
  failed: {
    badge: { icon: CircleAlert, tone: 'danger', label: 'Failed' },
    title: 'Deleting didn’t finish',
    message: 'We keep trying until your videos are gone. You can also ask again below.',
  },
} as const;

export function DeletionStatusCard({
  deletion,
}: {
  deletion: DeletionRequest;
}): ReactElement {
  const { badge, title, message } = STATUSES[deletion.status];
  const requestDay = formatDay(deletion.requestedAt, new Date());
  useAnnouncement(`${badge.label}. ${title}`);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge {...badge} />
        <Text variant="caption" color="textSecondary">
          {requestDay === 'Today' ? 'Asked today' : `Asked on ${requestDay}`}
        </Text>
      </View>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
      {deletion.status === 'failed' && (
        <View style={styles.action}>
          <ContactSupportButton topic="Deleting my videos" variant="secondary" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  action: { marginTop: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
