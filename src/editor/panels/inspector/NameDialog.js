import { PromptDialog } from '../../../ui/overlays/PromptDialog.js';

const MAX_NAME_LENGTH = 40;

/** Asks for a short name, then closes and hands the trimmed text to `onSubmit`. */
export function NameDialog({ onSubmit, onClose, ...promptProps }) {
  function submitName(text) {
    onClose();
    onSubmit(text.trim());
  }
  return (
    <PromptDialog
      maxLength={MAX_NAME_LENGTH}
      onSubmit={submitName}
      onClose={onClose}
      {...promptProps}
    />
  );
}
