import { DocumentEditor } from './DocumentEditor.js';

export function EditorScreen({ navigation, route }) {
  return (
    <DocumentEditor
      documentId={route.params.documentId}
      onClose={() => navigation.goBack()}
    />
  );
}
