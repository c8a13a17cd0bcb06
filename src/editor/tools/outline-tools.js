import { getDistance } from '../../geometry/point.js';
import { isSelfIntersecting } from '../../geometry/polygon.js';
import { isMeasurable } from '../../scale/scale.js';
import {
  applyPreviewScale,
  resolveMarkupScale,
} from '../controller/measurement-scale.js';
import {
  getPlacementScale,
  startBoxPlacement,
  startPointPlacement,
} from './point-placement.js';
import { findPointToolMenuTarget } from './touch-targets.js';

const CLOSE_TOLERANCE_PX = 12;
const MIN_LINE_POINT_COUNT = 2;
const MIN_POLYGON_POINT_COUNT = 3;

function isClosingPoint(editor, points) {
  const gapPx =
    getDistance(points[0], points.at(-1)) * editor.getState().viewport.scale;
  return points.length > MIN_POLYGON_POINT_COUNT && gapPx <= CLOSE_TOLERANCE_PX;
}

function showMissingAreaToast(editor, { kind, scale, geometry }) {
  if (kind !== 'area') {
    return;
  }
  if (!isMeasurable(scale)) {
    editor.showToast('There is no scale here, so this area has no value.');
  } else if (isSelfIntersecting(geometry.points)) {
    editor.showToast('The outline crosses itself, so it has no area.');
  }
}

/** Returns a tool that places the vertices of `kind` one at a time. */
function createOutlineTool(kind, { isClosed }) {
  const minPointCount = isClosed
    ? MIN_POLYGON_POINT_COUNT
    : MIN_LINE_POINT_COUNT;

  function buildMarkup(editor, points) {
    // The points are set afterwards because createMarkup makes a box of a cloud's first two.
    const draft = editor.createDraft(kind, { points });
    const geometry = { ...draft.geometry, points };
    return applyPreviewScale(editor, { ...draft, geometry });
  }

  function finishDraft(editor) {
    editor.commitMarkup(buildMarkup(editor, editor.getState().draftPoints), {
      onCommit: markup => showMissingAreaToast(editor, markup),
    });
  }

  // An outline that cannot be finished without more input is kept as a polyline.
  function commitUnfinishedDraft(editor, points) {
    if (points.length < MIN_LINE_POINT_COUNT) {
      return;
    }
    const markup = buildMarkup(editor, points);
    const canFinish =
      points.length >= minPointCount &&
      !resolveMarkupScale(editor, markup).candidates;
    editor.document.addMarkup(
      canFinish ? markup : editor.createDraft('polyline', { points }),
    );
    editor.showToast(
      `The unfinished ${kind} was kept${canFinish ? '' : ' as a polyline'}.`,
    );
  }

  function startDrag(editor) {
    return startPointPlacement(editor, {
      buildMarkup: points =>
        buildMarkup(
          editor,
          isClosed && isClosingPoint(editor, points)
            ? points.slice(0, -1)
            : points,
        ),
      commitPoints(points) {
        if (isClosed && isClosingPoint(editor, points)) {
          finishDraft(editor);
        } else {
          editor.setState({ draftPoints: points });
        }
      },
    });
  }

  function getHint(editor) {
    const { draftPoints, preview } = editor.getState();
    const noun = isClosed ? 'corner' : 'point';
    if (preview) {
      return `Lift to set the ${noun}`;
    }
    if (draftPoints.length < minPointCount) {
      return `Tap the ${draftPoints.length === 0 ? 'first' : 'next'} ${noun}`;
    }
    return isClosed
      ? 'Tap the next corner, or the first to close'
      : 'Tap the next point, or Done';
  }

  function getOverlay(editor) {
    const { draftPoints } = editor.getState();
    return {
      handlePoints: draftPoints,
      markup: draftPoints.length > 0 ? buildMarkup(editor, draftPoints) : null,
    };
  }

  return {
    hasSnap: true,
    minPointCount,
    getHint,
    startDrag,
    finishDraft,
    commitUnfinishedDraft,
    findMenuTarget: findPointToolMenuTarget,
    getOverlay,
  };
}

export const polylineTool = createOutlineTool('polyline', { isClosed: false });

export const polygonTool = createOutlineTool('polygon', { isClosed: true });

export const areaTool = {
  ...createOutlineTool('area', { isClosed: true }),
  needsScale: true,
  getActiveScale: getPlacementScale,
};

const cloudOutlineTool = createOutlineTool('cloud', { isClosed: true });
const hasDraftPoints = editor => editor.getState().draftPoints.length > 0;

/** A first drag draws a rectangular cloud. A first tap starts an outline. */
export const cloudTool = {
  ...cloudOutlineTool,
  getHint: editor =>
    hasDraftPoints(editor)
      ? cloudOutlineTool.getHint(editor)
      : 'Drag a box, or tap each corner',
  startDrag(editor, pointer) {
    if (hasDraftPoints(editor)) {
      return cloudOutlineTool.startDrag(editor);
    }
    return startBoxPlacement(editor, pointer, 'cloud');
  },
};
