import { useStore } from 'zustand';
import { useWorkspace } from '../ui/workspace-context.js';
import {
  useDocumentState,
  useEditor,
  useEditorState,
} from './editor-context.js';

export function useUnits() {
  return useStore(useEditor().settings.store, state => state.units);
}

/** Returns the SheetScale of the visible sheet, or undefined if it has none. */
export function useSheetScale() {
  const pageIndex = useEditorState(state => state.pageIndex);
  return useDocumentState(state => state.sheetScales[pageIndex]);
}

export function useDocumentRecord(documentId) {
  const { library } = useWorkspace();
  return useStore(library.store, state =>
    state.records.find(record => record.id === documentId),
  );
}

export function useDocumentTitle() {
  return useDocumentRecord(useEditor().session.documentId)?.title;
}

/** Returns `editor.getStyleTarget()` and subscribes to every value that it depends on. */
export function useStyleTarget() {
  const editor = useEditor();
  const selectedMarkupId = useEditorState(state => state.selectedMarkupId);
  useEditorState(state => state.toolId);
  useEditorState(state => state.inkColor);
  useDocumentState(state => state.markups[selectedMarkupId]?.style);
  useStore(editor.settings.store, state => state.toolStyles);
  return editor.getStyleTarget();
}
