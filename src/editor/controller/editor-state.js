/** The active tool's progress. It is reset whenever the tool or the page changes. */
export const EMPTY_TOOL_STATE = {
  draftPoints: [],
  // What the drag in progress would commit: { markup?, cursor?, points?, region? }.
  preview: null,
  // { type: 'scale-choice' | 'markup-menu' | 'text', ... }: the input request that chrome/ shows.
  prompt: null,
  // A printed dimension whose two ends the user is placing.
  unclearDimension: null,
  // The dimension that was just drawn, which the hint bar offers a reading for.
  newDimensionId: null,
  // { markupId, initialPoints } of the count that taps add markers to.
  activeCount: null,
  // { time, screenPoint } of the tap that may be the first of a double tap.
  backgroundTap: null,
};

export const EMPTY_REGION_SELECTION = {
  selectedRegionId: null,
  pendingRegion: null,
};

export const EMPTY_PAGE_STATE = {
  page: null,
  pageStatus: 'loading',
  renderStatus: 'loading',
  linework: null,
  lineworkStatus: 'loading',
  analysis: null,
  analysisStatus: 'loading',
  // The viewport after the last gesture. During a gesture only the canvas knows the current one.
  viewport: null,
  // The last viewport that the controller chose. The canvas animates to it.
  requestedViewport: null,
  // True until the user pans or zooms. A fitted sheet is fitted again when a panel opens.
  isFitted: true,
  flash: null,
};

export const NO_VIEW_INSETS = { top: 0, right: 0, bottom: 0 };

export const INITIAL_STATE = {
  ...EMPTY_TOOL_STATE,
  ...EMPTY_REGION_SELECTION,
  ...EMPTY_PAGE_STATE,
  pageIndex: 0,
  canvasSize: null,
  viewInsets: NO_VIEW_INSETS,
  keyboardHeight: 0,
  toolId: 'select',
  orientation: 'aligned',
  isSnapEnabled: true,
  hasUsedStylus: false,
  isStylusOnly: false,
  panel: null,
  selectedMarkupId: null,
  // The locked markup that the last toast was about.
  lockNoticeMarkupId: null,
  stampId: null,
  photo: null,
  inkColor: null,
  readOnlyReason: null,
};
