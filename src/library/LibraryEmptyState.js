import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useStore } from 'zustand';
import { EmptyState } from '../ui/status/EmptyState.js';
import { useWorkspace } from '../ui/workspace-context.js';

/** Shown while no record matches `query`: loading, failed, empty, or filtered out. */
export function LibraryEmptyState({ query, onImport, onClearQuery }) {
  const { library } = useWorkspace();
  const { status, records } = useStore(library.store);

  if (status === 'loading') {
    return <EmptyState isLoading message="Loading your drawings…" />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        message="Couldn't load your drawings."
        action={{ label: 'Try again', onPress: () => library.loadRecords() }}
      />
    );
  }
  if (records.length === 0) {
    return (
      <EmptyState
        icon={FilePlus}
        message="Import a PDF drawing to start."
        action={{ label: 'Import PDF', icon: Plus, onPress: onImport }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      message={`No drawing matches “${query.trim()}”.`}
      action={{
        label: 'Show all drawings',
        variant: 'secondary',
        onPress: onClearQuery,
      }}
    />
  );
}
