import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog.js';
import { showToast } from '../../ui/overlays/toast.js';
import { Notice } from '../../ui/status/Notice.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import {
  ACTION_STATUS_TEXTS,
  getActionLabel,
  getRefusalText,
  STORAGE_FAILED_TEXT,
} from '../check-set-text.js';
import { useSyncState, useUserLookup } from '../sync-hooks.js';
import { TransferProgress } from '../TransferProgress.js';

function getOutcomeText({ status, errorCode }, { isOnline, isSignedIn }) {
  if (status === 'refused') {
    return `didn't go through. ${getRefusalText(errorCode)} Your marks are kept on this device.`;
  }
  if (status === 'failed') {
    return 'was tried five times. Your marks are kept on this device.';
  }
  if (!isOnline) {
    return "goes through when you're back online.";
  }
  if (isSignedIn === false || errorCode === 'SIGN_IN_REQUIRED') {
    return 'goes through once you sign in again.';
  }
  return errorCode ? 'will be tried again shortly.' : 'is next in line.';
}

const reportStorageFailure = () =>
  showToast(STORAGE_FAILED_TEXT, { tone: 'danger' });

/** The state of a queued, failed or refused action, with what the user can do about it. */
export function ActionNotice({ action, onDiscarded }) {
  const { sync } = useWorkspace();
  const getUser = useUserLookup();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSending = useSyncState(
    state => state.sendingActionId === action.id && state.isOnline,
  );
  const uploadProgress = useSyncState(state => state.uploadProgress);
  const outcomeText = useSyncState(state => getOutcomeText(action, state));

  if (isSending) {
    return <TransferProgress label="Sending" progress={uploadProgress} />;
  }

  function discardAction() {
    setIsConfirming(false);
    sync
      .discardAction(action)
      .then(
        isDiscarded =>
          isDiscarded ? onDiscarded?.() : showToast("It's already being sent."),
        reportStorageFailure,
      );
  }

  const tone = action.status === 'queued' ? 'warning' : 'danger';
  const cancelButton = {
    label: "Don't send",
    onPress: () => setIsConfirming(true),
  };
  const noticeButtons = {
    queued: cancelButton,
    failed: {
      label: 'Retry',
      onPress: () => sync.retryAction(action).catch(reportStorageFailure),
    },
    refused: { label: 'Dismiss', onPress: discardAction },
  };

  return (
    <View style={styles.container}>
      <Notice
        tone={tone}
        icon={tone === 'warning' ? Clock : undefined}
        action={noticeButtons[action.status]}
      >
        <Text variant="secondaryStrong" color={tone}>
          {ACTION_STATUS_TEXTS[action.status]}
        </Text>
        {`\n“${getActionLabel(action.checkSet, action.type, getUser)}” ${outcomeText}`}
        {action.note && `\nYour note: ${action.note}`}
      </Notice>
      {action.status === 'failed' && (
        <Button variant="ghost" style={styles.cancelButton} {...cancelButton} />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title="Don't send this check set?"
        message={
          onDiscarded
            ? 'Its route, work orders and note are discarded. The drawing and your marks stay in your library.'
            : 'It stays with you, with your marks. Your note is discarded.'
        }
        confirmLabel="Don't send"
        cancelLabel="Keep"
        onConfirm={discardAction}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  cancelButton: { alignSelf: 'flex-end' },
});
