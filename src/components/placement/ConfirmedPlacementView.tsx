import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasReachedStatus, type Order } from '../../domain/order';
import type { RestPose } from '../../domain/placement/pose';
import { ContactSupportButton } from '../ContactSupportButton';
import { Badge, Button, Card, Screen, Text, useAnnouncement } from '../ui';
import { PlacementSummary } from './PlacementSummary';

const STATUS_LABEL = 'Placement confirmed';

interface ConfirmedPlacementViewProps {
  order: Order;
  pose: RestPose;
  onBack(): void;
  /** The scene, or what stands in its place. */
  children: ReactNode;
  viewControl?: ReactNode;
}

export function ConfirmedPlacementView({
  order,
  pose,
  onBack,
  children,
  viewControl,
}: ConfirmedPlacementViewProps): ReactElement {
  useAnnouncement(STATUS_LABEL);
  return (
    <Screen
      title="Your placement"
      onBack={onBack}
      footer={<Button label="Back to your order" variant="secondary" onPress={onBack} />}
    >
      {children}
      <Card style={styles.card}>
        <Badge icon={Lock} label={STATUS_LABEL} tone="success" />
        <PlacementSummary pose={pose} />
        <Text variant="caption" color="textSecondary">
          {hasReachedStatus(order, 'printing')
            ? 'Your rest is made to this placement, so it can no longer be changed.'
            : 'Changed your mind? We can unlock it until printing starts.'}
        </Text>
        <ContactSupportButton topic="My placement" />
      </Card>
      {viewControl && <Card>{viewControl}</Card>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 8 },
});
