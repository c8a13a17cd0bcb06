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
