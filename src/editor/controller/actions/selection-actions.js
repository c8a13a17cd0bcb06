import { getDisplayAxes } from '../../../geometry/page-transform.js';
import { scaleVector, subtractPoints } from '../../../geometry/point.js';
import { copyMarkup } from '../../../markups/markup.js';
import { getMarkupName } from '../markup-messages.js';
import { moveOntoPage } from '../page-bounds.js';

const DUPLICATE_OFFSET_PX = 24;
const SELECTION_PANELS = ['inspector', 'keypad'];
const PANELS_KEPT_ON_SELECTION = ['schedule', 'style'];
const TEXT_KINDS = ['text', 'callout'];

export function createSelectionActions(editor) {
  const { document, getState, setState } = editor;

  function clearSelection() {
    setState({ selectedMarkupId: null });
    const { panel } = getState();
    const isStylePanelEmpty = panel === 'style' && !editor.getStyleTarget();
    if (SELECTION_PANELS.includes(panel) || isStylePanelEmpty) {
      setState({ panel: null });
    }
  }

  function selectMarkup(markupId) {
    if (markupId === null) {
      clearSelection();
      return;
    }
    const { panel } = getState();
    setState({
      selectedMarkupId: markupId,
      panel: PANELS_KEPT_ON_SELECTION.includes(panel) ? panel : 'inspector',
    });
  }

  /** Gives the markup handles without opening the inspector. */
  function showHandles(markupId) {
    editor.activateTool('select');
    const { panel } = getState();
    setState({
      selectedMarkupId: markupId,
      panel: panel === 'keypad' ? 'inspector' : panel,
    });
  }

  function showLockNotice(markup) {
    const authorName = markup.authorName || 'another person';
    setState({ lockNoticeMarkupId: markup.id });
    editor.showToast(
      getState().readOnlyReason ??
        `This ink is locked. Only ${authorName} can change it.`,
    );
  }

  function openMarkupMenu(markup, position) {
    if (!document.canEditMarkup(markup)) {
      showLockNotice(markup);
      return;
    }
    setState({
      prompt: { type: 'markup-menu', markupId: markup.id, position },
    });
  }

  function editMarkup(markupId) {
    showHandles(markupId);
    const markup = editor.getMarkup(markupId);
    if (TEXT_KINDS.includes(markup.kind)) {
      editor.openTextPrompt(markup);
    } else {
      setState({ panel: 'inspector' });
    }
  }

  function duplicateMarkup(markupId) {
    editor.activateTool('select');
    const { page, viewport } = getState();
    const { right, up } = getDisplayAxes(page.rotation);
    const offset = scaleVector(
      subtractPoints(right, up),
      DUPLICATE_OFFSET_PX / viewport.scale,
    );
    const original = editor.getMarkup(markupId);
    editor.commitMarkup(moveOntoPage(editor, copyMarkup(original, offset)), {
      original,
      onCommit: copy => showHandles(copy.id),
    });
  }

  function deleteMarkup(markupId) {
    const markupName = getMarkupName(editor.getMarkup(markupId));
    setState({ prompt: null });
    document.deleteMarkup(markupId);
    editor.showUndoToast(`${markupName} deleted.`);
  }

  function resumeCount(markupId) {
    editor.activateTool('count');
    const initialPoints = editor.getMarkup(markupId).geometry.points;
    setState({ activeCount: { markupId, initialPoints } });
  }

  return {
    selectMarkup,
    showHandles,
    showLockNotice,
    openMarkupMenu,
    editMarkup,
    duplicateMarkup,
    deleteMarkup,
    resumeCount,
  };
}
