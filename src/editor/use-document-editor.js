import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../ui/overlays/toast.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { createEditor } from './controller/create-editor.js';

/**
 * Opens the document and returns `{ editor }`, `{ error }` or, while loading, `{}`. `onOpen(editor)`
 * runs before the editor is first shown. Unmounting commits pending work and saves at once.
 */
export function useDocumentEditor(documentId, onOpen) {
  const { library, settings, user } = useWorkspace();
  const [result, setResult] = useState({});

  const startEditor = useEffectEvent(session => {
    const editor = createEditor({ session, settings, user, showToast });
    onOpen(editor);
    setResult({ editor });
    return editor;
  });

  useEffect(() => {
    let isMounted = true;
    let editor = null;
    library.openDocument(documentId).then(
      session => {
        if (isMounted) {
          editor = startEditor(session);
        } else {
          session.closeSession();
        }
      },
      error => setResult({ error }),
    );
    return () => {
      isMounted = false;
      editor?.dispose();
      editor?.session.closeSession();
    };
  }, [library, documentId]);

  return result;
}
