import { getUserToScreenMatrix } from '../src/canvas/viewport.js';
import { createEditor } from '../src/editor/controller/create-editor.js';
import { transformPoint } from '../src/geometry/matrix.js';
import { createMarkup, getValueText } from '../src/markups/markup.js';
import { createScale } from '../src/scale/scale.js';
import { createSheetScale } from '../src/scale/sheet-scale.js';
import { createSettings } from '../src/settings/settings-store.js';
import { QUARTER_INCH_SCALE } from './constants.js';
import { openTestDocument, TEST_USER } from './library-fixtures.js';

// Shows the default 612 by 792 pt page at one pixel per point.
const CANVAS_SIZE = { width: 644, height: 872 };

export const OTHER_AUTHOR = {
  authorId: 'project-lead',
  authorName: 'Project Lead',
  authorInitials: 'PL',
};

/** The left half of the page at 1/4" = 1'-0" and the right half at 1" = 1'-0". */
export const TWO_SCALE_SHEET = {
  scale: null,
  regions: [
    { id: 'left', rect: [0, 0, 300, 792], scale: QUARTER_INCH_SCALE },
    {
      id: 'right',
      rect: [312, 0, 612, 792],
      scale: createScale({ source: 'note', ratio: 12, unit: 'in' }),
    },
  ],
};

/** Drives `editor` as the canvas does. Points are in PDF user space. */
function createGestureDriver(editor) {
  let trail = [];

  function createPointer(point) {
    const { page, viewport } = editor.getState();
    const screenPoint = transformPoint(
      getUserToScreenMatrix(page, viewport),
      point,
    );
    return { point, screenPoint, pixelsPerPoint: viewport.scale };
  }

  function pressPoint(point) {
    trail = [point];
    return editor.handlePointerDown(createPointer(point));
  }

  function slideToPoint(point) {
    trail.push(point);
    editor.handlePointerMove(createPointer(point));
  }

  function releasePoint({ isStylus = false } = {}) {
    editor.handlePointerUp({ ...createPointer(trail.at(-1)), trail, isStylus });
  }

  function dragPoint(start, ...path) {
    if (pressPoint(start)) {
      path.forEach(slideToPoint);
      releasePoint();
    } else {
      editor.handlePanStart();
    }
  }

  function tapPoints(...points) {
    for (const point of points) {
      pressPoint(point);
      releasePoint();
    }
  }

  function drawDimension(start, end) {
    editor.activateTool('dimension');
    tapPoints(start, end);
    return editor.getPageMarkups().at(-1);
  }

  return {
    pressPoint,
    slideToPoint,
    releasePoint,
    dragPoint,
    tapPoints,
    drawDimension,
  };
}

/**
 * Opens a real document of `pages` (see buildPdf) in the controller. The first page is at
 * 1/4" = 1'-0" unless `sheetScale` says otherwise; null leaves it Uncalibrated.
 */
export async function createTestEditor({
  pages,
  sheetScale = createSheetScale(QUARTER_INCH_SCALE),
  sessionOverrides,
} = {}) {
  const { session, services, document } = await openTestDocument(pages);
  if (sheetScale) document.loadContent({ sheetScales: { 0: sheetScale } });
  const toasts = [];
  const editor = createEditor({
    session: { ...session, ...sessionOverrides },
    settings: createSettings({ services, userId: TEST_USER.id }),
    user: TEST_USER,
    showToast: (message, options) => toasts.push({ message, ...options }),
  });
  editor.setCanvasSize(CANVAS_SIZE);
  await editor.openView({ pageIndex: 0 });

  /** Adds a markup as if it had been read from the file. */
  function loadMarkup(kind, points, fields) {
    const id = services.crypto.createUuid();
    const draft = createMarkup(kind, {
      page: editor.getState().page,
      geometry: { points },
      ...fields,
    });
    document.loadContent({
      markups: [
        { id, authorId: TEST_USER.id, createdAt: 0, updatedAt: 0, ...draft },
      ],
    });
    return editor.getMarkup(id);
  }

  return {
    ...editor,
    ...createGestureDriver(editor),
    loadMarkup,
    getLastToast: () => toasts.at(-1),
    listValues: () =>
      editor
        .getPageMarkups()
        .map(markup => getValueText(markup, editor.getUnits())),
    listKinds: () => editor.getPageMarkups().map(({ kind }) => kind),
    closeEditor() {
      editor.dispose();
      return session.closeSession();
    },
  };
}

/** Call at the top of a test file. Returns `createTestEditor`, with each editor closed after its test. */
export function setUpTestEditors() {
  const editors = [];
  afterEach(() =>
    Promise.all(editors.splice(0).map(editor => editor.closeEditor())),
  );
  return async function openEditor(options) {
    editors.push(await createTestEditor(options));
    return editors.at(-1);
  };
}
