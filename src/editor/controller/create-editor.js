import { createStore } from 'zustand/vanilla';
import { selectPageMarkups } from '../../documents/store/document-store.js';
import { TOOLS } from '../tools/tool-registry.js';
import { createDimensionActions } from './actions/dimension-actions.js';
import { createHistoryActions } from './actions/history-actions.js';
import { createLayoutActions } from './actions/layout-actions.js';
import { createMeasurementActions } from './actions/measurement-actions.js';
import { createPageActions } from './actions/page-actions.js';
import { createPanelActions } from './actions/panel-actions.js';
import { createPointerActions } from './actions/pointer-actions.js';
import { createRegionActions } from './actions/region-actions.js';
import { createScaleActions } from './actions/scale-actions.js';
import { createSelectionActions } from './actions/selection-actions.js';
import { createStyleActions } from './actions/style-actions.js';
import { createTextActions } from './actions/text-actions.js';
import { createToolActions } from './actions/tool-actions.js';
import { createViewActions } from './actions/view-actions.js';
import { publishDerivedState } from './derived-state.js';
import { INITIAL_STATE } from './editor-state.js';

const ACTION_FACTORIES = [
  createDimensionActions,
  createHistoryActions,
  createLayoutActions,
  createMeasurementActions,
  createPageActions,
  createPanelActions,
  createPointerActions,
  createRegionActions,
  createScaleActions,
  createSelectionActions,
  createStyleActions,
  createTextActions,
  createToolActions,
  createViewActions,
];

/** Undo, redo and a merge can remove what the editor's state refers to. */
function clearStaleReferences(editor) {
  const { selectedMarkupId, selectedRegionId, activeCount, toolId } =
    editor.getState();
  if (selectedMarkupId && !editor.getMarkup(selectedMarkupId)) {
    editor.selectMarkup(null);
  }
  if (selectedRegionId && !editor.getSelectedRegion()) {
    editor.selectRegion(null);
  }
  if (activeCount && !editor.getMarkup(activeCount.markupId)) {
    editor.setState({ activeCount: null });
  }
  if (!editor.isToolEnabled(toolId)) {
    editor.activateTool('select');
  }
}

/**
 * Returns the controller of one open document: a store and the actions of ACTION_FACTORIES.
 * It holds no React. Call `openView` to show the first page and `dispose` when leaving.
 */
export function createEditor({ session, settings, user, showToast }) {
  const { document } = session;
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;
  const getDocumentState = document.store.getState;
  const getUnits = () => settings.store.getState().units;

  const editor = {
    store,
    session,
    document,
    settings,
    user,
    showToast,
    getState,
    setState,
    getUnits,
    getTool: () => TOOLS[getState().toolId],
    getMarkup: markupId => getDocumentState().markups[markupId],
    getPageMarkups: () =>
      selectPageMarkups(getDocumentState(), getState().pageIndex),
    getSheetScale: () => getDocumentState().sheetScales[getState().pageIndex],
    getMarkupContext: () => ({ page: getState().page, units: getUnits() }),
    dispose,
  };
  for (const createActions of ACTION_FACTORIES) {
    Object.assign(editor, createActions(editor));
  }

  publishDerivedState(editor);
  store.subscribe(() => publishDerivedState(editor));
  const unsubscribeFromDocument = document.store.subscribe(
    (state, previousState) => {
      // Committing a drag of the old version would overwrite the new one.
      const markupId = getState().selectedMarkupId;
      if (state.markups[markupId] !== previousState.markups[markupId]) {
        editor.handlePointerCancel();
      }
      if (state.revision !== previousState.revision) {
        clearStaleReferences(editor);
      }
      publishDerivedState(editor);
    },
  );

  function dispose() {
    editor.commitPendingWork();
    editor.abortPageLoad();
    unsubscribeFromDocument();
  }

  return editor;
}
