import type { ReactElement, ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and prevents dismissal. */
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Rendered below the message, such as a warning notice. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={() => !isBusy && onCancel()}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="link"
            isDisabled={isBusy}
            onPress={onCancel}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </BottomSheet>
  );
}
