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

  return { undo, redo, showUndoToast };
}
