import type { ReactElement, ReactNode } from 'react';
import { OrderReferenceContext } from '../components/ContactSupportButton';
import { UploadQueueProvider } from '../components/upload/UploadQueueProvider';
import { OrderIdContext, useOrder } from '../hooks/useOrder';
import { useOrderEvents } from '../hooks/useOrderEvents';

function OrderScope({ children }: { children: ReactNode }): ReactElement {
  const orderReference = useOrder().data?.orderReference ?? null;
  useOrderEvents();
  return (
    <OrderReferenceContext value={orderReference}>
      <UploadQueueProvider>{children}</UploadQueueProvider>
    </OrderReferenceContext>
  );
}

interface UnlockedOrderProviderProps {
  orderId: string;
  children: ReactNode;
}

/** Runs what lasts as long as an order is unlocked, whichever screen is open. */
export function UnlockedOrderProvider({
  orderId,
  children,
}: UnlockedOrderProviderProps): ReactElement {
  return (
    <OrderIdContext value={orderId}>
      <OrderScope>{children}</OrderScope>
    </OrderIdContext>
  );
}
