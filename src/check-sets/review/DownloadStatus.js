import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { useIsOnline } from '../../ui/hooks/use-is-online.js';
import { EmptyState } from '../../ui/status/EmptyState.js';
import { spacing } from '../../ui/theme.js';
import {
  NOT_FOUND_TEXT,
  NOT_UPLOADED_TEXT,
  STORAGE_FAILED_TEXT,
} from '../check-set-text.js';
import { useSyncState } from '../sync-hooks.js';
import { TransferProgress } from '../TransferProgress.js';

const ERROR_TEXTS = {
  UNAVAILABLE: "The server can't be reached. Check your connection.",
  SIGN_IN_REQUIRED: 'Sign in again to download it.',
  FILE_CORRUPT: 'The download arrived damaged.',
  CHECK_SET_NOT_FOUND: NOT_FOUND_TEXT,
  NOT_UPLOADED: NOT_UPLOADED_TEXT,
  SAVE_FAILED: STORAGE_FAILED_TEXT,
  STORAGE_FAILED: STORAGE_FAILED_TEXT,
};

function getStateProps({ error, isOnline, isDownloading, hasLocalCopy }) {
  const subject = hasLocalCopy ? 'the latest marks' : 'this check set';
  if (!isOnline && (error || isDownloading)) {
    return {
      icon: CloudOff,
      tone: 'neutral',
      title: "You're offline",
      message: `Connect to download ${subject}.`,
    };
  }
  if (error) {
    return {
      icon: CircleAlert,
      tone: 'danger',
      title: `Couldn't download ${subject}`,
      message:
        ERROR_TEXTS[error.code] ??
        'Check your connection and free storage, then retry.',
    };
  }
  if (isDownloading) {
    return {
      icon: CloudDownload,
      title: `Getting ${subject}`,
      message: 'Once downloaded, it opens without a connection.',
    };
  }
  return { isLoading: true, message: 'Opening…' };
}

export function DownloadStatus({
  checkSetId,
  error,
  onRetry,
  onOpenLocalCopy,
}) {
  const progress = useSyncState(state => state.downloadProgress[checkSetId]);
  const isOnline = useIsOnline();
  const isDownloading = progress !== undefined;
  const hasLocalCopy = Boolean(onOpenLocalCopy);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        style={styles.state}
        {...getStateProps({ error, isOnline, isDownloading, hasLocalCopy })}
      />
      {isDownloading && isOnline && !error && (
        <TransferProgress label="Downloading" progress={progress} />
      )}
      {error && <Button label="Retry" onPress={onRetry} />}
      {hasLocalCopy && (error || isDownloading) && (
        <Button
          variant="secondary"
          label="Open without the latest marks"
          onPress={onOpenLocalCopy}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    maxWidth: 400,
    padding: spacing.xl,
    width: '100%',
  },
  state: { flexGrow: 0, padding: spacing.md },
});
