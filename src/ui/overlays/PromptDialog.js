import { useState } from 'react';
import { TextField } from '../fields/TextField.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/** Asks for one text value. The text restarts from `initialValue` each time the dialog opens. */
export function PromptDialog({ isVisible, ...promptProps }) {
  return isVisible ? <OpenPromptDialog {...promptProps} /> : null;
}

function OpenPromptDialog({
  title,
  message,
  initialValue = '',
  confirmLabel = 'Save',
  isOptional = false,
  isLoading = false,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const [text, setText] = useState(initialValue);
  const canSubmit = isOptional || text.trim() !== '';

  function submitText() {
    if (canSubmit && !isLoading) {
      onSubmit(text);
    }
  }

  return (
    <ConfirmDialog
      isVisible
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      isConfirmDisabled={!canSubmit}
      isLoading={isLoading}
      onConfirm={submitText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus={!fieldProps.multiline}
        value={text}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
        {...fieldProps}
      />
    </ConfirmDialog>
  );
}
