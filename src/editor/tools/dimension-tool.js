import { getDisplayAxes } from '../../geometry/page-transform.js';
import {
  getCrossProduct,
  getDirection,
  getDotProduct,
  getNormal,
  offsetPoint,
  scaleVector,
  subtractPoints,
} from '../../geometry/point.js';
import { isPointInRect } from '../../geometry/rect.js';
import { moveHandle } from '../../markups/markup.js';
import { applyPreviewScale } from '../controller/measurement-scale.js';
import {
  getDraftPointOverlay,
  getPlacementScale,
  getTwoPointHint,
  startPointPlacement,
} from './point-placement.js';
import { findPointToolMenuTarget } from './touch-targets.js';

const LINE_CLEARANCE_PX = 44;
const LABEL_HEIGHT_PX = 28;
const MIN_SPAN_PT = 0.01;

/** Returns the unit vector from the points toward the line: up, or left of an upright dimension. */
function getOffsetDirection([start, end], orientation, rotation) {
  const { right, up } = getDisplayAxes(rotation);
  if (orientation !== 'aligned') {
    return getNormal(orientation === 'horizontal' ? right : up);
  }
  const normal = getNormal(getDirection(start, end));
  const isUpOrLeft = getDotProduct(normal, subtractPoints(up, right)) >= 0;
  return isUpOrLeft ? normal : scaleVector(normal, -1);
}

/** Returns a point on the dimension line, clear of both `points` and inside the page. */
function findLinePoint(editor, points, direction) {
  const sizeFactor = editor.getSizeFactor();
  const [innerPoint, outerPoint] = [...points].sort(
    (a, b) => getDotProduct(a, direction) - getDotProduct(b, direction),
  );
  const clearance = LINE_CLEARANCE_PX * sizeFactor;
  const labelDistance = clearance + LABEL_HEIGHT_PX * sizeFactor;
  const labelPoint = offsetPoint(outerPoint, direction, labelDistance);
  return isPointInRect(labelPoint, editor.getState().page.cropBox)
    ? offsetPoint(outerPoint, direction, clearance)
    : offsetPoint(innerPoint, direction, -clearance);
}

/** Returns null if `points` are zero apart in the current orientation. */
function buildDimension(editor, points) {
  const { orientation, page } = editor.getState();
  const direction = getOffsetDirection(points, orientation, page.rotation);
  const span = getCrossProduct(subtractPoints(points[1], points[0]), direction);
  if (Math.abs(span) < MIN_SPAN_PT) {
    return null;
  }
  const { nextDNumber } = editor.document.store.getState();
  const draft = editor.createDraft(
    'dimension',
    { points, orientation },
    { dNumber: nextDNumber },
  );
  const linePoint = findLinePoint(editor, points, direction);
  return applyPreviewScale(editor, moveHandle(draft, 'offset', linePoint));
}

/** Returns a drag that places the next end of a dimension. After the second it calls `commitDimension(draft)`. */
export function startDimensionPlacement(editor, commitDimension) {
  return startPointPlacement(editor, {
    buildMarkup: points =>
      points.length === 2 ? buildDimension(editor, points) : null,
    commitPoints(points) {
      if (points.length === 1) {
        editor.setState({ draftPoints: points });
        editor.selectMarkup(null);
        return;
      }
      const dimension = buildDimension(editor, points);
      if (dimension) {
        commitDimension(dimension);
      } else {
        editor.showToast(
          `There is no ${editor.getState().orientation} distance between those points. Try Aligned.`,
        );
      }
    },
  });
}

function commitDrawnDimension(editor, dimension) {
  editor.commitMarkup(editor.placeLine(dimension), {
    onCommit: ({ id }) => editor.setState({ newDimensionId: id }),
  });
}

export const dimensionTool = {
  needsScale: true,
  hasSnap: true,
  hasOrientation: true,
  getHint: getTwoPointHint,
  startDrag: editor =>
    startDimensionPlacement(editor, dimension =>
      commitDrawnDimension(editor, dimension),
    ),
  findMenuTarget: findPointToolMenuTarget,
  getOverlay: getDraftPointOverlay,
  getActiveScale: getPlacementScale,
};
