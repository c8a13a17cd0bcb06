import { useState } from 'react';
import { MAX_TITLE_LENGTH } from '../../functions/shared/limits.js';
import { PromptDialog } from '../ui/overlays/PromptDialog.js';
import { useWorkspace } from '../ui/workspace-context.js';

export function RenameDialog({ record, onClose }) {
  const { library } = useWorkspace();
  const [errorMessage, setErrorMessage] = useState();

  async function renameDocument(title) {
    try {
      await library.renameDocument(record.id, title.trim());
      onClose();
    } catch {
      setErrorMessage("Couldn't save the title. Try again.");
    }
  }

  return (
    <PromptDialog
      isVisible
      title="Rename drawing"
      label="Title"
      confirmLabel="Rename"
      initialValue={record.title}
      maxLength={MAX_TITLE_LENGTH}
      error={errorMessage}
      onSubmit={renameDocument}
      onClose={onClose}
    />
  );
}
