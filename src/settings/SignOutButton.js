import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useSignOut } from '../auth/use-sign-out.js';
import { selectUnsentActionCount } from '../sync/selectors.js';
import { formatCount } from '../ui/format-count.js';
import { ListGroup } from '../ui/layout/ListGroup.js';
import { ListRow } from '../ui/layout/ListRow.js';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog.js';
import { showToast } from '../ui/overlays/toast.js';
import { Notice } from '../ui/status/Notice.js';
import { useWorkspace } from '../ui/workspace-context.js';

export function SignOutButton() {
  const { library, sync } = useWorkspace();
  const signOut = useSignOut();
  const unsentActionCount = useStore(sync.store, selectUnsentActionCount);
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveAndSignOut() {
    setIsConfirming(false);
    await library.saveOpenDocuments();
    // Edits whose save failed exist only in memory, so signing out would lose them.
    if (library.store.getState().failedSaveIds.length > 0) {
      showToast(
        "Some marks aren't saved yet. Free up storage, then sign out.",
        { tone: 'danger' },
      );
      return;
    }
    await signOut();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Sign out"
          icon={LogOut}
          color="danger"
          titleVariant="bodyMedium"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Sign out?"
        message="Your drawings stay on this device, hidden from other people. Signing in again needs a connection."
        confirmLabel={unsentActionCount > 0 ? 'Sign out anyway' : 'Sign out'}
        onConfirm={saveAndSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentActionCount > 0 && (
          <Notice tone="warning">
            {formatCount(unsentActionCount, 'check set action')} not sent yet.
            Nobody receives your marks until you sign in again on this device.
          </Notice>
        )}
      </ConfirmDialog>
    </>
  );
}
