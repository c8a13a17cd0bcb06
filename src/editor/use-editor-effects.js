import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useBackHandler } from '../ui/hooks/use-back-handler.js';
import { showToast } from '../ui/overlays/toast.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { SAVE_FAILED_TEXT } from './status-text.js';

export function useSaveFailureToast(session) {
  const hasSaveFailed = useStore(
    session.store,
    state => state.saveStatus === 'failed',
  );
  useEffect(() => {
    if (hasSaveFailed) {
      showToast(SAVE_FAILED_TEXT, { tone: 'danger' });
    }
  }, [hasSaveFailed]);
}

/** The system can end a backgrounded app without notice, so text being typed is saved first. */
export function useBackgroundSave(editor) {
  const { library } = useWorkspace();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        editor.saveTypedText();
        library.saveOpenDocuments();
      }
    });
    return () => subscription.remove();
  }, [editor, library]);
}

export function useEditorBackHandler(editor, onClose) {
  useBackHandler(useIsFocused(), () => {
    if (!editor.handleBack()) {
      onClose();
    }
  });
}

export function useViewChangeListener(editor, onViewChange) {
  const reportView = useEffectEvent(() => onViewChange?.(editor.getView()));
  useEffect(
    () =>
      editor.store.subscribe(({ viewport }, previousState) => {
        if (viewport && viewport !== previousState.viewport) {
          reportView();
        }
      }),
    [editor],
  );
}
