import { getDistance } from '../../geometry/point.js';
import { resolveScale } from '../../scale/sheet-scale.js';
import { findCursor } from './cursor.js';

// A free point this close to the previous one is a double tap, not a new point.
const MIN_POINT_SPACING_PX = 6;
// A shorter drag adjusts one point; a longer one spans two.
const MIN_SPAN_DRAG_PX = 32;

function isRepeatedPoint(editor, cursor, previousPoint) {
  const spacingPx =
    getDistance(cursor.point, previousPoint) * editor.getState().viewport.scale;
  return cursor.snap && cursor.snap.kind !== 'perpendicular'
    ? spacingPx === 0
    : spacingPx < MIN_POINT_SPACING_PX;
}

/**
 * Returns a drag that appends one point to `draftPoints`, by a tap or by press, slide and lift.
 * `buildMarkup(points)` returns the markup to preview, and `commitPoints(points)` takes the result.
 */
export function startPointPlacement(editor, { buildMarkup, commitPoints }) {
  const { draftPoints } = editor.getState();
  const anchor = draftPoints.at(-1);
  return {
    startsOnPress: true,
    getPreview(pointer) {
      const cursor = findCursor(editor, pointer, { anchor });
      const points = [...draftPoints, cursor.point];
      return { cursor, points, markup: buildMarkup?.(points) };
    },
    commitDrag({ cursor, points }) {
      if (!anchor || !isRepeatedPoint(editor, cursor, anchor)) {
        commitPoints(points);
      }
    },
  };
}

/** Like `startPointPlacement` for a shape of two points, which one long drag also places. */
export function startSpanPlacement(editor, startPointer, options) {
  const { buildMarkup, commitPoints } = options;
  const [placedPoint] = editor.getState().draftPoints;
  const firstPoint = placedPoint ?? findCursor(editor, startPointer).point;
  return {
    startsOnPress: true,
    getPreview(pointer) {
      const cursor = findCursor(editor, pointer);
      const dragPx = getDistance(startPointer.screenPoint, pointer.screenPoint);
      const isSpan = placedPoint
        ? !isRepeatedPoint(editor, cursor, placedPoint)
        : dragPx >= MIN_SPAN_DRAG_PX;
      const points = isSpan ? [firstPoint, cursor.point] : [cursor.point];
      return { cursor, points, markup: isSpan ? buildMarkup(points) : null };
    },
    commitDrag({ points }) {
      if (points.length === 2) {
        commitPoints(points);
      } else {
        editor.setState({ draftPoints: points });
      }
    },
  };
}

/** Returns the hint for a tool that takes a first and a second point. */
export function getTwoPointHint(editor) {
  const { draftPoints, preview } = editor.getState();
  const ordinal = draftPoints.length === 0 ? 'first' : 'second';
  return preview
    ? `Lift to set the ${ordinal} point`
    : `Tap the ${ordinal} point`;
}

export function getPlacementScale(editor) {
  const { preview, draftPoints } = editor.getState();
  const points = preview?.points ?? draftPoints;
  return points.length > 0
    ? resolveScale(editor.getSheetScale(), points).scale
    : null;
}

export const getDraftPointOverlay = editor => ({
  handlePoints: editor.getState().draftPoints,
});

/** Returns a drag that adds a markup of `kind` from two opposite corners. */
export function startBoxPlacement(editor, startPointer, kind) {
  const buildMarkup = points => editor.createDraft(kind, { points });
  return startSpanPlacement(editor, startPointer, {
    buildMarkup,
    commitPoints: points => editor.commitMarkup(buildMarkup(points)),
  });
}
