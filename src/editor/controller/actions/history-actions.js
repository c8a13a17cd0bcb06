export function createHistoryActions(editor) {
  const { document, getState } = editor;
  const getRevision = () => document.store.getState().revision;

  // A change on another page would otherwise go unseen.
  function showChangedPage(pageIndex) {
    if (pageIndex !== null) {
      editor.goToPage(pageIndex);
    }
  }

  function undo() {
    if (getState().draftPoints.length > 0) {
      editor.undoPoint();
      return;
    }
    editor.submitText();
    showChangedPage(document.undo());
  }

  function redo() {
    editor.submitText();
    showChangedPage(document.redo());
  }

  /** Reports the edit that was just made. The toast's Undo never reverts a later edit. */
  function showUndoToast(message, tone = 'info') {
    const editRevision = getRevision();
    function undoEdit() {
      if (getRevision() === editRevision) {
        showChangedPage(document.undo());
      } else {
        editor.showToast('The sheet has changed since. Use Undo at the top.');
      }
    }
    editor.showToast(message, {
      tone,
      action: { label: 'Undo', onPress: undoEdit },
    });
  }

  /** Call before discarding typed text or an outline. They are not in the history, so the toast restores them itself. */
  function showDiscardToast(message) {
    const { page, toolId, draftPoints, prompt } = getState();
    function restoreDraft() {
      if (
        getState().page === page &&
        editor.isToolEnabled(toolId) &&
        !getState().readOnlyReason
      ) {
        editor.activateTool(toolId);
        editor.setState({ draftPoints, prompt });
      }
    }
    editor.showToast(message, {
      action: { label: 'Undo', onPress: restoreDraft },
    });
  }

  return { undo, redo, showUndoToast, showDiscardToast };
}
