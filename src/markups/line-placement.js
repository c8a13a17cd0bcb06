// Stacks a new dimension line outside those that are there already. `sheet` is described in label-obstacles.js.
import {
  areRectsDisjoint,
  doesSegmentCrossRect,
  getRectUnion,
  isRectInRect,
  transformRect,
} from '../geometry/rect.js';
import { getOffsetOfPoint } from './dimension-geometry.js';
import { getDimensionLayout } from './dimension-layout.js';
import { createCenteredRect } from './frames.js';
import { patchGeometry } from './handles.js';
import { findObstacles } from './label-obstacles.js';

const OFFSET_STEP_EM = 0.6;
const MAX_STEP_COUNT = 12;
const TEXT_CLEARANCE_EM = 0.4;
const LINE_CLEARANCE_EM = 1.8;
// The dimensions of a chain share their ends, and stay on one line.
const END_INSET_IN_HALF_SPANS = 0.2;

const isAlongLine = ([start, end]) =>
  Math.abs(end[0] - start[0]) > Math.abs(end[1] - start[1]);

function isLineClear(dimension, sheet) {
  const { page } = sheet.context;
  const { fontSize } = dimension.style;
  const { frame, halfSpan } = getDimensionLayout(dimension, page);
  const lineBand = createCenteredRect(
    2 * halfSpan * (1 - END_INSET_IN_HALF_SPANS),
    2 * LINE_CLEARANCE_EM * fontSize,
  );
  const textBand = createCenteredRect(
    2 * halfSpan,
    2 * TEXT_CLEARANCE_EM * fontSize,
  );
  const { textRects, segments } = findObstacles(
    dimension,
    sheet,
    frame,
    getRectUnion(lineBand, textBand),
  );
  return (
    isRectInRect(transformRect(frame, lineBand), page.cropBox) &&
    textRects.every(rect => areRectsDisjoint(rect, textBand)) &&
    !segments.some(
      segment =>
        isAlongLine(segment) && doesSegmentCrossRect(segment, lineBand),
    )
  );
}

/**
 * Returns `dimension` with its line at the first clear position outward, else on the other side of
 * its points. If there is none, it is unchanged.
 */
export function placeLine(dimension, sheet) {
  const { geometry, style } = dimension;
  const oppositeOffset =
    getOffsetOfPoint(geometry, geometry.points[1]) - geometry.offset;
  for (const offset of [geometry.offset, oppositeOffset]) {
    const step = Math.sign(offset) * OFFSET_STEP_EM * style.fontSize;
    for (let stepCount = 0; stepCount <= MAX_STEP_COUNT; stepCount++) {
      const candidate = patchGeometry(dimension, {
        offset: offset + stepCount * step,
      });
      if (isLineClear(candidate, sheet)) return candidate;
    }
  }
  return dimension;
}
