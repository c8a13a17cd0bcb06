import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../ui/controls/Button.js';
import { Dialog } from '../ui/overlays/Dialog.js';
import { EditorFrame } from './chrome/EditorFrame.js';
import { EditorContext } from './editor-context.js';
import { OpeningScreen } from './OpeningScreen.js';
import { SheetArea } from './sheet/SheetArea.js';
import { useDocumentEditor } from './use-document-editor.js';
import {
  useBackgroundSave,
  useEditorBackHandler,
  useSaveFailureToast,
  useViewChangeListener,
} from './use-editor-effects.js';

function RecoveryDialog({ session }) {
  const isVisible = useStore(session.store, state => state.wasRecovered);
  return (
    <Dialog
      isVisible={isVisible}
      title="Previous version opened"
      message="The last save of this drawing was damaged, so the one before it was opened. Check your most recent marks and readings."
      actions={<Button label="OK" onPress={session.acknowledgeRecovery} />}
      onClose={session.acknowledgeRecovery}
    />
  );
}

function OpenEditor({ editor, review, onViewChange, onClose }) {
  const { inkColor, readOnlyReason, headerAction } = review;
  useEffect(() => {
    editor.setReview({ inkColor, readOnlyReason });
  }, [editor, inkColor, readOnlyReason]);
  useSaveFailureToast(editor.session);
  useBackgroundSave(editor);
  useEditorBackHandler(editor, onClose);
  useViewChangeListener(editor, onViewChange);

  return (
    <EditorContext value={editor}>
      <EditorFrame headerAction={headerAction} onClose={onClose}>
        <SheetArea />
      </EditorFrame>
      <RecoveryDialog session={editor.session} />
    </EditorContext>
  );
}

function EditorLoader({ documentId, initialView, onRetry, ...editorProps }) {
  const { editor, error } = useDocumentEditor(documentId, newEditor => {
    newEditor.setReview(editorProps.review);
    newEditor.openView(initialView ?? { pageIndex: 0 });
  });
  return editor ? (
    <OpenEditor editor={editor} {...editorProps} />
  ) : (
    <OpeningScreen
      documentId={documentId}
      error={error}
      onRetry={onRetry}
      onClose={editorProps.onClose}
    />
  );
}

/**
 * The editor of one document. `review` is `{ inkColor, readOnlyReason, headerAction }`.
 * `initialView` and the argument of `onViewChange` are `{ pageIndex, zoom, center }`.
 */
export function DocumentEditor({ documentId, review, ...props }) {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <EditorLoader
      key={`${documentId}/${retryCount}`}
      documentId={documentId}
      review={review ?? {}}
      onRetry={() => setRetryCount(retryCount + 1)}
      {...props}
    />
  );
}
