import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { Order } from '../domain/order';
import { ContactSupportButton } from './ContactSupportButton';
import { StatusIllustration } from './illustrations/StatusIllustration';
import { Screen, StateView } from './ui';

interface ScanClosedViewProps {
  order: Order;
  onBack(): void;
}

/** Replaces a step of the scan once the order accepts no new one. */
export function ScanClosedView({ order, onBack }: ScanClosedViewProps): ReactElement {
  return (
    <Screen
      onBack={onBack}
      footer={<ContactSupportButton topic="My new scan" variant="primary" />}
    >
      <StateView
        illustration={<StatusIllustration icon={CircleAlert} tone="accent" />}
        title="This scan can’t be sent"
        message={
          order.cancelledAt
            ? 'This order was cancelled.'
            : 'We have already started work from your earlier scan.'
        }
      />
    </Screen>
  );
}
