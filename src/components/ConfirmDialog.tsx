import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLarge
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" isLarge onPress={onCancel} />
    </Sheet>
  );
}
