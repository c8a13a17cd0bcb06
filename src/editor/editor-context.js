import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const EditorContext = createContext(null);

/** Returns the controller made by `createEditor`. */
export function useEditor() {
  return useContext(EditorContext);
}

export function useEditorState(selector) {
  return useStore(useEditor().store, selector);
}

export function useDocumentState(selector) {
  return useStore(useEditor().document.store, selector);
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
