import type { ReactElement } from 'react';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** Does not close the dialog. */
  readonly onConfirm: () => void;
  readonly isDestructive?: boolean;
  readonly isConfirmDisabled?: boolean;
  readonly isLoading?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isConfirmDisabled,
  isLoading,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      tone={isDestructive ? 'high' : 'accent'}
      {...dialogProps}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={dialogProps.onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    />
  );
}
