import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { filterByQuery } from '../core/text-search.js';
import { ExportSheet } from '../editor/panels/export/ExportSheet.js';
import { Button } from '../ui/controls/Button.js';
import { SearchField } from '../ui/fields/SearchField.js';
import { ScreenTitle } from '../ui/layout/ScreenTitle.js';
import { useLayout } from '../ui/layout/use-layout.js';
import { showToast } from '../ui/overlays/toast.js';
import { useServices } from '../ui/services-context.js';
import { spacing } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { DeleteDialog } from './DeleteDialog.js';
import { DocumentGrid } from './DocumentGrid.js';
import { LibraryEmptyState } from './LibraryEmptyState.js';
import { RenameDialog } from './RenameDialog.js';

export function LibraryScreen() {
  const { filePicker } = useServices();
  const { library, importQueue } = useWorkspace();
  const { isCompact, pagePadding } = useLayout();
  const records = useStore(library.store, state => state.records);
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const matchingRecords = useMemo(
    () => filterByQuery(records, deferredQuery, record => record.title),
    [records, deferredQuery],
  );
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
          { paddingHorizontal: pagePadding, paddingTop: pagePadding },
        ]}
      >
        <View style={styles.titleRow}>
          <ScreenTitle style={styles.title}>Library</ScreenTitle>
          {!isCompact && searchField}
          <Button label="Import PDF" icon={Plus} onPress={importFiles} />
        </View>
        {isCompact && searchField}
      </View>
      <DocumentGrid
        records={matchingRecords}

        emptyState={
          <LibraryEmptyState
            query={deferredQuery}
            onImport={importFiles}
            onClearQuery={() => setQuery('')}
          />
        }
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
