import { useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../functions/shared/limits.js';
import { PromptDialog } from '../ui/overlays/PromptDialog.js';
import { useWorkspace } from '../ui/workspace-context.js';
import {
  getActionLabel,
  getRecipientName,
  getRefusalText,
  STORAGE_FAILED_TEXT,
} from './check-set-text.js';
import { useUserLookup } from './sync-hooks.js';

const CONFIRM_LABELS = {
  sent: 'Send on',
  returned: 'Return',
  completed: 'Complete',
};

function getMessage(checkSet, type, getUser) {
  if (type !== 'completed') {
    return `${getRecipientName(checkSet, type, getUser)} gets the set with your marks, and its work orders.`;
  }
  const owner = getUser(checkSet.ownerId);
  const message = 'This ends the review. Nobody can mark the set afterwards.';
  return owner.isSelf
    ? message
    : `${message} ${owner.displayName} will be told.`;
}

/** Asks for a note and queues the route action `type`. */
export function RouteDialog({ checkSet, type, onQueued, onClose }) {
  const { sync } = useWorkspace();
  const getUser = useUserLookup();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorText, setErrorText] = useState(null);

  async function submitAction(note) {
    setIsSubmitting(true);
    try {
      await sync.routeCheckSet({
        checkSetId: checkSet.id,
        type,
        note: note.trim(),
      });
    } catch (error) {
      setErrorText(
        error.code === 'ACTION_NOT_ALLOWED'
          ? getRefusalText(error.code)
          : STORAGE_FAILED_TEXT,
      );
      setIsSubmitting(false);
      return;
    }
    onClose();
    onQueued?.();
  }

  return (
    <PromptDialog
      isVisible
      isOptional
      multiline
      title={
        type === 'completed'
          ? 'Complete this check set'
          : getActionLabel(checkSet, type, getUser)
      }
      message={getMessage(checkSet, type, getUser)}
      label="Note (optional)"
      maxLength={MAX_NOTE_LENGTH}
      confirmLabel={CONFIRM_LABELS[type]}
      error={errorText}
      isLoading={isSubmitting}
      onSubmit={submitAction}
      onClose={onClose}
    />
  );
}
