import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { filterByQuery } from '../core/text-search.js';
import { ExportSheet } from '../editor/panels/export/ExportSheet.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { SearchField } from '../ui/SearchField.js';
import { useServices } from '../ui/services-context.js';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';
import { showToast } from '../ui/toast.js';
import { useLayout } from '../ui/use-layout.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { DeleteDialog } from './DeleteDialog.js';
import { DocumentGrid } from './DocumentGrid.js';
import { RenameDialog } from './RenameDialog.js';

export function LibraryScreen() {
  const { filePicker } = useServices();
  const { library, importQueue } = useWorkspace();
  const { isCompact } = useLayout();
  const { status, records } = useStore(library.store);
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const matchingRecords = useMemo(
    () => filterByQuery(records, deferredQuery, record => record.title),
    [records, deferredQuery],
  );
  const padding = isCompact ? spacing.lg : spacing.xl;
  const closeDialog = () => setDialog(null);

  async function importFiles() {
    try {
      for (const file of await filePicker.pickPdfFiles()) {
        setQuery('');
        importQueue.importFile(file);
      }
    } catch {
      showToast("Couldn't open Files. Try again.", { tone: 'danger' });
    }
  }

  function getEmptyStateProps() {
    if (status === 'loading') {
      return { isLoading: true, message: 'Loading your drawings…' };
    }
    if (status === 'failed') {
      const action = {
        label: 'Try again',
        onPress: () => library.loadRecords(),
      };
      return {
        icon: CircleAlert,
        tone: 'danger',
        message: "Couldn't load your drawings.",
        action,
      };
    }
    if (records.length === 0) {
      const action = { label: 'Import PDF', icon: Plus, onPress: importFiles };
      return {
        icon: FilePlus,
        message: 'Import a PDF drawing to start.',
        action,
      };
    }
    const action = {
      label: 'Show all drawings',
      variant: 'secondary',
      onPress: () => setQuery(''),
    };
    return {
      icon: SearchX,
      message: `No drawing matches “${deferredQuery.trim()}”.`,
      action,
    };
  }

  const searchField = records.length > 0 && (
    <SearchField
      placeholder="Search drawings"
      value={query}
      style={!isCompact && styles.search}
      onChangeText={setQuery}
    />
  );

  return (
    <>
      <View
        style={[
          styles.header,
          { paddingHorizontal: padding, paddingTop: padding },
        ]}
      >
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            Library
          </Text>
          {!isCompact && searchField}
          <Button label="Import PDF" icon={Plus} onPress={importFiles} />
        </View>
        {isCompact && searchField}
      </View>
      <DocumentGrid
        records={matchingRecords}
        padding={padding}
        emptyState={<EmptyState {...getEmptyStateProps()} />}
        onOpenDialog={setDialog}
      />
      {dialog?.type === 'rename' && (
        <RenameDialog record={dialog.record} onClose={closeDialog} />
      )}
      {dialog?.type === 'delete' && (
        <DeleteDialog record={dialog.record} onClose={closeDialog} />
      )}
      {dialog?.type === 'export' && (
        <ExportSheet
          isVisible
          documentId={dialog.record.id}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: 20 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  search: { width: 280 },
});
