export function createPanelActions(editor) {
  const { getState, setState } = editor;
  let toolIdAfterScalePanel = 'select';

  /** Opens the scale panel. Closing it activates `nextToolId` if the sheet then allows that tool. */
  function openScalePanel(nextToolId) {
    const { readOnlyReason, lineworkStatus, analysis } = getState();
    toolIdAfterScalePanel = nextToolId;
    if (!readOnlyReason) {
      const canHaveNotes =
        ['loading', 'ready'].includes(lineworkStatus) ||
        analysis?.claims.length > 0;
      editor.activateTool(canHaveNotes ? 'scale-note' : 'calibrate');
    }
    setState({ panel: 'scale' });
    // Replacing another panel changes no inset, and the notes may lie under it.
    if (getState().isFitted) {
      editor.fitPage();
    }
  }

  function openPanel(panel) {
    if (panel === getState().panel) {
      return;
    }
    if (panel === 'scale') {
      openScalePanel(getState().toolId);
      return;
    }
    if (editor.getTool().isScaleTool) {
      const isEnabled = editor.isToolEnabled(toolIdAfterScalePanel);
      editor.activateTool(isEnabled ? toolIdAfterScalePanel : 'select');
    }
    setState({ panel });
  }

  function closePanel() {
    openPanel(getState().panel === 'keypad' ? 'inspector' : null);
  }

  function cancelPrompt() {
    const { prompt } = getState();
    if (
      prompt?.text &&
      prompt.text !== editor.getMarkup(prompt.markup.id)?.text
    ) {
      editor.showDiscardToast('Text discarded.');
    }
    setState({ prompt: null });
  }

  /** Closes the topmost prompt, panel or draft. Returns false if there is none, so that Back leaves the editor. */
  function handleBack() {
    const { prompt, panel, draftPoints } = getState();
    if (prompt?.type === 'text') {
      editor.submitText();
    } else if (prompt) {
      cancelPrompt();
    } else if (panel) {
      closePanel();
    } else if (draftPoints.length > 0) {
      editor.commitPendingWork();
    } else {
      return false;
    }
    return true;
  }

  return {
    openPanel,
    openScalePanel,
    closePanel,
    togglePanel: panel => openPanel(getState().panel === panel ? null : panel),
    cancelPrompt,
    handleBack,
  };
}
