import { Button } from '../ui/controls/Button.js';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog.js';
import { Dialog } from '../ui/overlays/Dialog.js';
import { showToast } from '../ui/overlays/toast.js';
import { Notice } from '../ui/status/Notice.js';
import { useWorkspace } from '../ui/workspace-context.js';

export function DeleteDialog({ record, onClose }) {
  const { library, sync } = useWorkspace();
  const deletionRisk = sync.getDeletionRisk(record);

  function deleteDocument() {
    onClose();
    library.deleteDocument(record.id).catch(() =>
      showToast(`Couldn't delete ${record.title}. Try again.`, {
        tone: 'danger',
      }),
    );
  }

  if (deletionRisk === 'queued-action') {
    return (
      <Dialog
        isVisible
        title="This drawing is waiting to be sent"
        message="Delete it after it has gone, or cancel the send in Check Sets."
        actions={<Button label="OK" onPress={onClose} />}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={`Delete ${record.title}?`}
      message={
        record.checkSetId
          ? 'This removes the copy on this device. The check set stays in Check Sets.'
          : "This removes the drawing and its marks from this device. It can't be undone."
      }
      confirmLabel="Delete"
      onConfirm={deleteDocument}
      onClose={onClose}
    >
      {deletionRisk === 'unsent-marks' && (
        <Notice tone="warning">
          Your marks on this check set haven't been sent and will be lost.
        </Notice>
      )}
    </ConfirmDialog>
  );
}
