import { PromptDialog } from '../../../ui/PromptDialog.js';

/** Asks for a short name, then closes and hands the trimmed text to `onSubmit`. */
export function NameDialog({ onSubmit, onClose, ...promptProps }) {
  function submitName(text) {
    onClose();
    onSubmit(text.trim());
  }
  return (
    <PromptDialog
      maxLength={40}
      onSubmit={submitName}
      onClose={onClose}
      {...promptProps}
    />
  );
}
