// Each marker is stored as it is placed, so a long count is never unsaved work.
import { getDistance } from '../../geometry/point.js';
import { describeMarkup } from '../../markups/markup.js';
import { findCursor } from './cursor.js';
import { findOwnKindAt } from './touch-targets.js';

const MARKER_RADIUS_PX = 10;

const getCountMarkup = editor =>
  editor.getMarkup(editor.getState().activeCount?.markupId);

const getMarkerPoints = editor => getCountMarkup(editor)?.geometry.points ?? [];

function setMarkerPoints(editor, points) {
  const countMarkup = getCountMarkup(editor);
  if (!countMarkup) {
    const draft = editor.createDraft('count', { points });
    const markupId = editor.document.addMarkup(draft).id;
    editor.setState({ activeCount: { markupId, initialPoints: [] } });
  } else if (points.length === 0) {
    editor.document.deleteMarkup(countMarkup.id);
  } else {
    editor.document.updateMarkup(countMarkup.id, draft => {
      draft.geometry.points = points;
    });
  }
}

function toggleMarker(editor, point, pixelsPerPoint) {
  const points = getMarkerPoints(editor);
  const markerPoint = points.findLast(
    other => getDistance(other, point) * pixelsPerPoint <= MARKER_RADIUS_PX,
  );
  if (markerPoint) {
    setMarkerPoints(
      editor,
      points.filter(other => other !== markerPoint),
    );
    editor.showUndoToast(`Marker removed. The count is ${points.length - 1}.`);
  } else {
    setMarkerPoints(editor, [...points, point]);
  }
}

function getHint(editor) {
  const countMarkup = getCountMarkup(editor);
  return countMarkup
    ? `${describeMarkup(countMarkup, editor.getUnits()).text}. Tap to add a marker, or tap one to remove it`
    : 'Tap each item to count';
}

function finishDraft(editor) {
  const { id } = getCountMarkup(editor);
  editor.activateTool('select');
  editor.selectMarkup(id);
}

function cancelDraft(editor) {
  const { activeCount } = editor.getState();
  if (activeCount && activeCount.initialPoints !== getMarkerPoints(editor)) {
    setMarkerPoints(editor, activeCount.initialPoints);
    editor.showUndoToast('Count cancelled.');
  }
}

function undoPoint(editor) {
  if (getCountMarkup(editor)) {
    setMarkerPoints(editor, getMarkerPoints(editor).slice(0, -1));
  }
}

export const countTool = {
  hasSnap: true,
  minPointCount: 1,
  getHint,
  startDrag: editor => ({
    startsOnPress: true,
    getPreview: pointer => ({ cursor: findCursor(editor, pointer) }),
    commitDrag: ({ cursor }, { pixelsPerPoint }) =>
      toggleMarker(editor, cursor.point, pixelsPerPoint),
  }),
  findMenuTarget: findOwnKindAt,
  countPoints: editor => getMarkerPoints(editor).length,
  undoPoint,
  finishDraft,
  cancelDraft,
};
