import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';
import { useServices } from '../services';
import { Button, showToast } from './ui';

/** The unlocked order's number, which support emails quote. */
export const OrderReferenceContext = createContext<string | null>(null);

interface ContactSupportButtonProps {
  /** Names the problem in the email's subject, such as "Camera access". */
  topic: string;
  variant?: ComponentProps<typeof Button>['variant'];
}

export function ContactSupportButton({
  topic,
  variant = 'link',
}: ContactSupportButtonProps): ReactElement {
  const { config, openUrl } = useServices();
  const orderReference = useContext(OrderReferenceContext);
  const subject = `Spalla: ${topic}${orderReference ? ` (order ${orderReference})` : ''}`;

  function openEmailDraft(): void {
    openUrl(`mailto:${config.supportEmail}?subject=${encodeURIComponent(subject)}`).catch(
      () => showToast(`No email app found. Write to ${config.supportEmail}`)
    );
  }

  return <Button label="Contact support" variant={variant} onPress={openEmailDraft} />;
}
