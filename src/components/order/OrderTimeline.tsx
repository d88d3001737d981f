import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../domain/format';
import { type Order, ORDER_STATUSES } from '../../domain/order';
import { createStylesHook, radii, spacing, useIsLargeText } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { STATUS_PRESENTATIONS } from './statusPresentation';

type StepState = 'done' | 'current' | 'upcoming';

const STATE_LABELS: Record<StepState, string> = {
  done: 'done',
  current: 'current step',
  upcoming: 'to come',
};

function getStepState(order: Order, index: number): StepState {
  const currentIndex = ORDER_STATUSES.indexOf(order.status);
  if (index < currentIndex || order.status === 'delivered') {
    return 'done';
  }
  return index === currentIndex ? 'current' : 'upcoming';
}

function TimelineStep({ order, index }: { order: Order; index: number }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const status = ORDER_STATUSES[index]!;
  const state = getStepState(order, index);
  const { label } = STATUS_PRESENTATIONS[status];
  const reachedAt = order.statusDates[status];
  const day = reachedAt && formatDay(reachedAt, new Date());

  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, STATE_LABELS[state], day].filter(Boolean).join(', ')}
      style={styles.step}
    >
      <View style={styles.rail}>
        <View
          style={[
            styles.line,
            state !== 'upcoming' && styles.reachedLine,
            index === 0 && styles.hiddenLine,
          ]}
        />
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' && (
            <Icon glyph={Check} color="onPrimary" size={12} strokeWidth={3.5} />
          )}
        </View>
        <View
          style={[
            styles.line,
            state === 'done' && styles.reachedLine,
            status === 'delivered' && styles.hiddenLine,
          ]}
        />
      </View>
      <View style={isLargeText ? styles.stackedText : styles.text}>
        <Text
          variant={state === 'current' ? 'bodyStrong' : 'body'}
          color={state === 'upcoming' ? 'textSecondary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        {day !== undefined && (
          <Text variant="overlayCaption" color="textSecondary">
            {day}
          </Text>
        )}
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  return (
    <Card role="list" aria-label="Order progress" style={useStyles().card}>
      {ORDER_STATUSES.map((status, index) => (
        <TimelineStep key={status} order={order} index={index} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 12 },
  step: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  reachedLine: { backgroundColor: colors.primary },
  hiddenLine: { opacity: 0 },
  marker: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.primary },
  current: {
    borderWidth: 6,
    borderColor: colors.accentGraphic,
    boxShadow: `0 0 0 3px ${colors.accentSoft}`,
  },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stackedText: { flex: 1, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
}));
