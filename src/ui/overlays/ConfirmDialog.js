import { Button } from '../controls/Button.js';
import { Dialog } from './Dialog.js';

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  isLoading = false,
  onConfirm,
  onClose,
  ...dialogProps
}) {
  const actions = (
    <>
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </>
  );
  return <Dialog actions={actions} onClose={onClose} {...dialogProps} />;
}
