import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../ui/hooks/use-async-value.js';
import { EmptyState } from '../ui/status/EmptyState.js';
import { colors } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { BrandHeader } from './BrandHeader.js';

const MESSAGES_BY_SAVE_STATUS = {
  saving: 'Saving your work…',
  saved: 'Your work is saved.',
  failed:
    "Your latest marks aren't saved yet. Keep Storypole open and free up storage; it keeps trying.",
};

/** `library` is undefined if the error came before a workspace opened. */
async function saveDocuments(library) {
  await library?.saveOpenDocuments();
  return library?.store.getState().failedSaveIds.length > 0
    ? 'failed'
    : 'saved';
}

/** Shown after an unexpected error. It saves open documents before it offers to continue. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const library = useWorkspace()?.library;
  const { value: status = 'saving' } = useAsyncValue(
    useCallback(() => saveDocuments(library), [library]),
  );
  const isSaving = status === 'saving';
  return (
    <View style={styles.screen}>
      <BrandHeader />
      <EmptyState
        icon={LifeBuoy}
        tone={status === 'failed' ? 'danger' : 'accent'}
        isLoading={isSaving}
        title="Something went wrong"
        message={MESSAGES_BY_SAVE_STATUS[status]}
        action={
          !isSaving && {
            label: 'Continue',
            onPress: () => resetErrorBoundary(),
          }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
});
