import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { NextStep } from '../../domain/nextStep';
import type { Instrument, Order } from '../../domain/order';
import { spacing, useIsLargeText } from '../../theme';
import { Violin } from '../illustrations/Violin';
import { Badge, Card, Divider, Text } from '../ui';
import { getStatusPresentation } from './statusPresentation';

const INSTRUMENT_NAMES: Record<Instrument, string> = { violin: 'Violin', viola: 'Viola' };

interface OrderSummaryCardProps {
  order: Order;
  nextStep: NextStep;
}

export function OrderSummaryCard({
  order,
  nextStep,
}: OrderSummaryCardProps): ReactElement {
  const { label, icon, tone, headline, detail } = getStatusPresentation(order, nextStep);
  const hasViolin = !useIsLargeText();
  return (
    <Card style={styles.card}>
      {hasViolin && (
        <View aria-hidden style={styles.violin}>
          <Svg width={100} height={136}>
            <Violin transform="translate(48 66) rotate(18) scale(0.55)" />
          </Svg>
        </View>
      )}
      <View style={[styles.identity, hasViolin && styles.besideViolin]}>
        <Badge icon={icon} label={label} tone={tone} />
        <View>
          <Text variant="stateTitle">
            {INSTRUMENT_NAMES[order.instrument]} {order.size}
          </Text>
          {order.orderReference !== null && (
            <Text variant="caption" color="textSecondary">
              Order {order.orderReference}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <View style={styles.summary}>
        <Text variant="bodyStrong">{headline}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, overflow: 'hidden' },
  violin: { position: 'absolute', top: 0, right: spacing.sm },
  identity: { gap: spacing.sm },
  besideViolin: { minHeight: 110, marginRight: 92 },
  summary: { gap: 2 },
});
