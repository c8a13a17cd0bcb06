import { getDistance, subtractPoints } from '../../geometry/point.js';
import {
  getHandles,
  moveHandle,
  translateMarkup,
} from '../../markups/markup.js';
import {
  findMarkupAt,
  isPointerOnLabel,
  isPointerOnMarkup,
} from '../controller/markup-index.js';
import { getMarkupName } from '../controller/markup-messages.js';
import { applyPreviewScale } from '../controller/measurement-scale.js';
import {
  clampToPage,
  dragLabelWithinPage,
  moveOntoPage,
} from '../controller/page-bounds.js';
import { findMeasurementOverPhoto } from '../controller/photo-markups.js';
import { applyGrabOffset, findCursor } from './cursor.js';
import { findHandleAt } from './touch-targets.js';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_SLOP_PX = 32;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

const getSelectedMarkup = editor =>
  editor.getMarkup(editor.getState().selectedMarkupId);

function reshapeMarkup(editor, original, handle, pointer) {
  const cursor = handle.shouldSnap
    ? findCursor(editor, pointer, {
        anchor: handle.anchor,
        draggedMarkupId: original.id,
      })
    : null;
  const point = cursor?.point ?? clampToPage(editor, pointer.point);
  return { cursor, markup: moveHandle(original, handle.id, point) };
}

function commitDraggedMarkup(editor, original, markup) {
  const measurement = findMeasurementOverPhoto(editor, original, markup);
  if (measurement) {
    editor.showToast(
      `${getMarkupName(measurement)} measures the drawing here. Put the photo somewhere else.`,
    );
  } else {
    editor.commitMarkup(markup, { original });
  }
}

// Only a markup that is already selected moves, so a drag that was meant to pan changes nothing.
function startDrag(editor, startPointer) {
  const original = getSelectedMarkup(editor);
  if (!original) {
    return null;
  }
  const handles = getHandles(original);
  const handle = findHandleAt(handles, startPointer);
  if (!handle && !isPointerOnMarkup(editor, startPointer, original)) {
    return null;
  }

  const isLabelDrag = isPointerOnLabel(editor, startPointer, original);

  function dragMarkup(pointer) {
    if (handle) {
      const handlePointer = applyGrabOffset(
        pointer,
        startPointer,
        handle.point,
      );
      return reshapeMarkup(editor, original, handle, handlePointer);
    }
    if (isLabelDrag) {
      return {
        markup: dragLabelWithinPage(
          editor,
          original,
          startPointer.point,
          pointer.point,
        ),
      };
    }
    const movement = subtractPoints(pointer.point, startPointer.point);
    return {
      markup: moveOntoPage(editor, translateMarkup(original, movement)),
    };
  }

  return {
    getPreview(pointer) {
      const { cursor, markup } = dragMarkup(pointer);
      return { cursor, markup: applyPreviewScale(editor, markup, original) };
    },
    commitDrag: ({ markup }) => commitDraggedMarkup(editor, original, markup),
  };
}

function handleBackgroundTap(editor, { screenPoint }) {
  const { backgroundTap, selectedMarkupId } = editor.getState();
  const time = Date.now();
  if (selectedMarkupId) {
    editor.selectMarkup(null);
  } else if (
    backgroundTap &&
    time - backgroundTap.time <= DOUBLE_TAP_INTERVAL_MS &&
    getDistance(backgroundTap.screenPoint, screenPoint) <= DOUBLE_TAP_SLOP_PX
  ) {
    editor.setState({ backgroundTap: null });
    editor.zoomBy(DOUBLE_TAP_ZOOM_FACTOR, screenPoint);
  } else {
    editor.setState({ backgroundTap: { time, screenPoint } });
  }
}

function handleTap(editor, pointer) {
  const markup = findMarkupAt(editor, pointer);
  if (!markup) {
    handleBackgroundTap(editor, pointer);
  } else if (editor.document.canEditMarkup(markup)) {
    editor.selectMarkup(markup.id);
  } else {
    editor.showLockNotice(markup);
  }
}

// The notice is not repeated for one markup, since most drags across it are meant to pan.
function handlePanStart(editor, pointer) {
  const { readOnlyReason, lockNoticeMarkupId } = editor.getState();
  const markup = findMarkupAt(editor, pointer);
  const isLocked = markup && !editor.document.canEditMarkup(markup);
  if (isLocked && !readOnlyReason && markup.id !== lockNoticeMarkupId) {
    editor.showLockNotice(markup);
  }
}

function getOverlay(editor) {
  const { preview, prompt } = editor.getState();
  const markup = preview?.markup ?? getSelectedMarkup(editor);
  if (!markup || prompt?.markup || preview?.cursor) {
    return {};
  }
  const handles = getHandles(markup);
  return { handlePoints: handles.map(({ point }) => point) };
}

export const selectionTool = {
  getHint: () => null,
  startDrag,
  handleTap,
  handlePanStart,
  findMenuTarget: findMarkupAt,
  getOverlay,
};
