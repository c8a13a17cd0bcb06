import { getScaleStatus } from '../../../scale/sheet-scale.js';
import { TOOLS } from '../../tools/tool-registry.js';
import { EMPTY_REGION_SELECTION, EMPTY_TOOL_STATE } from '../editor-state.js';

export function createToolActions(editor) {
  const { getState, setState } = editor;

  function isToolEnabled(toolId) {
    if (getState().readOnlyReason) {
      return toolId === 'select';
    }
    return (
      !TOOLS[toolId].needsScale ||
      getScaleStatus(editor.getSheetScale()) !== 'uncalibrated'
    );
  }

  const resetTool = () => setState(EMPTY_TOOL_STATE);

  /** Puts typed text and a half-drawn outline into the document, and resets the tool. */
  function commitPendingWork() {
    editor.handlePointerCancel();
    editor.submitText();
    const { draftPoints } = getState();
    resetTool();
    editor.getTool().commitUnfinishedDraft?.(editor, draftPoints);
  }

  function activateTool(toolId) {
    commitPendingWork();
    if (toolId !== 'select') {
      editor.selectMarkup(null);
    }
    if (TOOLS[toolId].isScaleTool) {
      setState({ toolId, panel: 'scale' });
      return;
    }
    setState({ toolId, ...EMPTY_REGION_SELECTION });
    const { panel } = getState();
    if (panel === 'scale' || (panel === 'style' && !editor.getStyleTarget())) {
      setState({ panel: null });
    }
  }

  function selectTool(toolId) {
    const { readOnlyReason, toolId: activeToolId } = getState();
    if (readOnlyReason && toolId !== 'select') {
      editor.showToast(readOnlyReason);
    } else if (!isToolEnabled(toolId)) {
      editor.openScalePanel(toolId);
    } else if (toolId !== activeToolId) {
      activateTool(toolId);
    } else if (editor.getStyleTarget()) {
      editor.togglePanel('style');
    }
  }

  function activatePlacementTool(toolId, statePatch) {
    if (isToolEnabled(toolId)) {
      activateTool(toolId);
      setState(statePatch);
    }
  }

  function undoPoint() {
    const tool = editor.getTool();
    editor.handlePointerCancel();
    if (tool.undoPoint) {
      tool.undoPoint(editor);
    } else {
      setState({ draftPoints: getState().draftPoints.slice(0, -1) });
    }
  }

  function cancelDraft() {
    editor.handlePointerCancel();
    const tool = editor.getTool();
    if (tool.commitUnfinishedDraft && getState().draftPoints.length > 1) {
      editor.showDiscardToast('Outline discarded.');
    }
    tool.cancelDraft?.(editor);
    resetTool();
  }

  function finishDraft() {
    if (getState().controls.canFinish) {
      editor.getTool().finishDraft(editor);
    }
  }

  /** `inkColor` locks the colour of new markups. `readOnlyReason` is shown when an edit is refused. */
  function setReview({ inkColor = null, readOnlyReason = null }) {
    if (readOnlyReason) {
      activateTool('select');
      editor.selectMarkup(null);
    }
    setState({ inkColor, readOnlyReason });
    editor.document.setReadOnly(Boolean(readOnlyReason));
  }

  return {
    isToolEnabled,
    activateTool,
    selectTool,
    resetTool,
    commitPendingWork,
    undoPoint,
    cancelDraft,
    finishDraft,
    setReview,
    selectStamp: stampId => activatePlacementTool('stamp', { stampId }),
    selectPhoto: photo => activatePlacementTool('photo', { photo }),
    setOrientation: orientation => setState({ orientation }),
    setSnapEnabled: isSnapEnabled => setState({ isSnapEnabled }),
    setStylusOnly: isStylusOnly => setState({ isStylusOnly }),
  };
}
