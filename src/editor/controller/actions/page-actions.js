import { clampNumber } from '../../../core/clamp.js';
import { analyzeSheet } from '../../../scale/analyze-sheet.js';
import { EMPTY_PAGE_STATE, EMPTY_REGION_SELECTION } from '../editor-state.js';

function getLoadStatus(name, value) {
  if (!value) {
    return 'failed';
  }
  return name === 'linework' && value.segmentCount === 0 ? 'empty' : 'ready';
}

export function createPageActions(editor) {
  const { session, getState, setState } = editor;
  let abortController = null;
  let analysisPromise = Promise.resolve(null);

  function abortPageLoad() {
    abortController?.abort();
  }

  /** Stores the result of `loadValue` in the field `name`. Returns null if it failed or the user left the page. */
  async function loadField(name, loadValue, signal) {
    const value = await loadValue().catch(error => {
      if (!signal.aborted) {
        console.warn(`${name} of page ${getState().pageIndex} failed`, error);
      }
      return null;
    });
    if (signal.aborted) {
      return null;
    }
    setState({ [name]: value, [`${name}Status`]: getLoadStatus(name, value) });
    return value;
  }

  // The page shows and takes markups before, and without, its linework and analysis.
  async function loadSheet(view, signal) {
    const { pageIndex } = view;
    const loadPage = () => session.loadPage(pageIndex);
    const page = await loadField('page', loadPage, signal);
    if (!page) {
      return null;
    }
    editor.initializeViewport(view);
    if (!editor.isToolEnabled(getState().toolId)) {
      editor.activateTool('select');
    }

    const loadLinework = () => session.loadLinework(pageIndex, { signal });
    const linework = await loadField('linework', loadLinework, signal);
    const { desktopViewports } = page;
    const units = editor.getUnits();
    const loadAnalysis = async () =>
      linework &&
      analyzeSheet({ linework, page, units, desktopViewports, signal });
    return loadField('analysis', loadAnalysis, signal);
  }

  /** Shows `{ pageIndex, zoom?, center? }`. Resolves when the sheet is analyzed. */
  function openView(view) {
    const pageIndex = clampNumber(view.pageIndex, 0, session.pageCount - 1);
    editor.commitPendingWork();
    editor.selectMarkup(null);
    abortPageLoad();
    abortController = new AbortController();
    setState({ ...EMPTY_PAGE_STATE, ...EMPTY_REGION_SELECTION, pageIndex });
    analysisPromise = loadSheet({ ...view, pageIndex }, abortController.signal);
    return analysisPromise;
  }

  function goToPage(pageIndex) {
    const isOtherPage =
      pageIndex !== getState().pageIndex &&
      pageIndex >= 0 &&
      pageIndex < session.pageCount;
    return isOtherPage ? openView({ pageIndex }) : analysisPromise;
  }

  return {
    openView,
    goToPage,
    abortPageLoad,
    setRenderStatus: renderStatus => setState({ renderStatus }),
    /** Resolves with the current sheet's analysis, or with null if there is none. */
    waitForAnalysis: () => analysisPromise,
  };
}
