import { getDistance } from '../../geometry/point.js';
import { MIN_CALIBRATION_DISTANCE_PT } from '../../scale/scale.js';
import { POINTS_TOO_CLOSE_TEXT } from '../controller/scale-messages.js';
import { applyGrabOffset, findCursor } from './cursor.js';
import { getTwoPointHint, startPointPlacement } from './point-placement.js';
import { listRegions } from './scale-region-tool.js';
import { findHandleAt } from './touch-targets.js';

function commitPoints(editor, points) {
  if (
    points.length === 2 &&
    getDistance(...points) < MIN_CALIBRATION_DISTANCE_PT
  ) {
    editor.showToast(POINTS_TOO_CLOSE_TEXT, { tone: 'danger' });
  } else {
    editor.setState({ draftPoints: points });
  }
}

function startPointAdjustment(editor, startPointer) {
  const { draftPoints } = editor.getState();
  const handles = draftPoints.map((point, index) => ({
    point,
    anchor: draftPoints[1 - index],
  }));
  const handle = findHandleAt(handles, startPointer);
  if (!handle) {
    return null;
  }
  return {
    getPreview(pointer) {
      const cursor = findCursor(
        editor,
        applyGrabOffset(pointer, startPointer, handle.point),
        { anchor: handle.anchor },
      );
      return { cursor, points: [handle.anchor, cursor.point] };
    },
    commitDrag: ({ points }) => commitPoints(editor, points),
  };
}

const hasBothPoints = editor => editor.getState().draftPoints.length === 2;

function getOverlay(editor) {
  const { preview, draftPoints } = editor.getState();
  return {
    guidePoints: preview?.points ?? draftPoints,
    handlePoints: preview?.points.slice(0, -1) ?? draftPoints,
    regions: listRegions(editor),
  };
}

export const calibrateTool = {
  isScaleTool: true,
  hasSnap: true,
  getHint: editor =>
    hasBothPoints(editor)
      ? 'Type the length between the two points'
      : getTwoPointHint(editor),
  startDrag: (editor, pointer) =>
    hasBothPoints(editor)
      ? startPointAdjustment(editor, pointer)
      : startPointPlacement(editor, {
          commitPoints: points => commitPoints(editor, points),
        }),
  getOverlay,
};
