import { useRef } from 'react';
import { ignoreError } from '../documents/storage-errors.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { DocumentEditor } from './DocumentEditor.js';
import { useDocumentRecord } from './editor-hooks.js';

/** Opens a document at the sheet and zoom at which it was last closed. */
export function EditorScreen({ navigation, route }) {
  const { documentId } = route.params;
  const { library } = useWorkspace();
  const lastView = useDocumentRecord(documentId)?.lastView;
  const viewRef = useRef(lastView);

  function recordView(view) {
    // A view without a zoom is fitted, and is fitted again when a panel opens.
    viewRef.current = view.zoom > 1 ? view : { pageIndex: view.pageIndex };
  }

  function closeEditor() {
    library
      .updateRecord(documentId, { lastView: viewRef.current })
      .catch(ignoreError);
    navigation.goBack();
  }

  return (
    <DocumentEditor
      documentId={documentId}
      initialView={lastView}
      onViewChange={recordView}
      onClose={closeEditor}
    />
  );
}
