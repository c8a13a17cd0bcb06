// Chooses where a dimension's label goes, so that no number on the sheet covers another.
// `sheet` is described in label-obstacles.js. Constants in em are multiples of style.fontSize.
import { invertMatrix, transformPoint } from '../geometry/matrix.js';
import { addPoints, getDistance, subtractPoints } from '../geometry/point.js';
import {
  areRectsDisjoint,
  doesSegmentCrossRect,
  getDistanceToRect,
  isRectInRect,
  transformRect,
} from '../geometry/rect.js';
import { hasDesktopAppearance } from './desktop-appearance.js';
import {
  createDimensionLabels,
  getLabelDistance,
  getLabelRows,
  getLeaderSegment,
  getTagRows,
} from './dimension-labels.js';
import { getDimensionLayout } from './dimension-layout.js';
import { createCenteredRect } from './frames.js';
import { patchGeometry } from './handles.js';
import { findObstacles } from './label-obstacles.js';

const COLUMN_STEP_EM = 1;
const COLUMN_COUNT_PER_SIDE = 12;
const ROW_STEP_EM = 0.5;
const ROW_COUNT_PER_SIDE = 16;
const SEARCH_WIDTH_EM = 44;
const SEARCH_HEIGHT_EM = 24;
// Two numbers that are closer than this in a row read as one.
const TEXT_GAP_EM = 0.35;

// A cost is the leader length, in em, that is accepted to avoid one such conflict.
const OFF_PAGE_COST = 1000;
const COVERED_TEXT_COST = 100;
const COVERED_DIMENSION_LINE_COST = 20;
const CROSSED_TEXT_COST = 8;
const COVERED_LINEWORK_COST = 0.5;
const MAX_COVERED_LINEWORK_COST = 3;
const OFF_CENTER_COST_PER_EM = 0.2;

function createScene(dimension, sheet) {
  const { page, units } = sheet.context;
  const { fontSize } = dimension.style;
  const layout = getDimensionLayout(dimension, page);
  const labels = createDimensionLabels(dimension, units);
  const searchRect = createCenteredRect(
    SEARCH_WIDTH_EM * fontSize,
    SEARCH_HEIGHT_EM * fontSize,
  );
  const { textRects, segments } = findObstacles(
    dimension,
    sheet,
    layout.frame,
    searchRect,
  );
  const tagRects = getTagRows(dimension, layout, labels).map(
    ({ rect }) => rect,
  );
  return {
    page,
    linework: sheet.linework,
    fontSize,
    layout,
    labels,
    segments,
    textRects: [...textRects, ...tagRects],
  };
}

function getConflictCost(
  { page, fontSize, layout, textRects, segments },
  rect,
) {
  const gap = TEXT_GAP_EM * fontSize;
  const paddedRect = [rect[0] - gap, rect[1], rect[2] + gap, rect[3]];
  const isOnPage = isRectInRect(
    transformRect(layout.frame, rect),
    page.cropBox,
  );
  return (
    (isOnPage ? 0 : OFF_PAGE_COST) +
    COVERED_TEXT_COST *
      textRects.filter(textRect => !areRectsDisjoint(textRect, paddedRect))
        .length +
    (segments.some(segment => doesSegmentCrossRect(segment, rect))
      ? COVERED_DIMENSION_LINE_COST
      : 0)
  );
}

function getLineworkCost({ linework, layout }, rect) {
  const segmentCount =
    linework?.searchSegments(transformRect(layout.frame, rect)).length ?? 0;
  return Math.min(
    COVERED_LINEWORK_COST * segmentCount,
    MAX_COVERED_LINEWORK_COST,
  );
}

const isOffsetClear = (scene, offset) =>
  getLabelRows(scene.labels, scene.layout, offset).every(
    ({ rect }) => getConflictCost(scene, rect) === 0,
  );

function createCandidate({ labels, layout, fontSize }, offset) {
  const rows = getLabelRows(labels, layout, offset);
  const leader = getLeaderSegment(rows, layout);
  const distance =
    getDistance(...leader) + OFF_CENTER_COST_PER_EM * Math.abs(offset[0]);
  return { offset, rows, leader, distanceCost: distance / fontSize };
}

/** Returns a grid of positions on both sides of the line, nearest first. */
function listCandidates(scene) {
  const { labels, fontSize } = scene;
  const candidates = [];
  for (let rowIndex = 0; rowIndex < ROW_COUNT_PER_SIDE; rowIndex++) {
    const y =
      getLabelDistance(labels.caption) + rowIndex * ROW_STEP_EM * fontSize;
    for (
      let column = -COLUMN_COUNT_PER_SIDE;
      column <= COLUMN_COUNT_PER_SIDE;
      column++
    ) {
      const x = column * COLUMN_STEP_EM * fontSize;
      candidates.push(
        createCandidate(scene, [x, y]),
        createCandidate(scene, [x, -y]),
      );
    }
  }
  return candidates.sort((a, b) => a.distanceCost - b.distanceCost);
}

function findBestOffset(scene) {
  let best = { cost: Infinity };
  for (const { offset, rows, leader, distanceCost } of listCandidates(scene)) {
    if (distanceCost >= best.cost) break;
    let cost = distanceCost;
    for (const { rect } of rows) cost += getConflictCost(scene, rect);
    if (cost >= best.cost) continue;
    for (const { rect } of rows) cost += getLineworkCost(scene, rect);
    cost +=
      CROSSED_TEXT_COST *
      scene.textRects.filter(rect => doesSegmentCrossRect(leader, rect)).length;
    if (cost < best.cost) best = { cost, offset };
  }
  return best.offset;
}

function removeLabelPosition(dimension) {
  const { labelPosition, ...geometry } = dimension.geometry;
  return labelPosition ? { ...dimension, geometry } : dimension;
}

/**
 * Returns `markup` with its label at the middle of the line if that is clear, else where it is if that
 * is clear, else at the best position nearby. A pinned label and other kinds are returned unchanged.
 */
export function placeLabel(markup, sheet) {
  const { labelPosition } = markup.geometry;
  if (
    markup.kind !== 'dimension' ||
    labelPosition?.isPinned ||
    hasDesktopAppearance(markup)
  )
    return markup;
  const scene = createScene(markup, sheet);
  if (isOffsetClear(scene)) return removeLabelPosition(markup);
  if (labelPosition && isOffsetClear(scene, labelPosition.offset))
    return markup;
  return patchGeometry(markup, {
    labelPosition: { offset: findBestOffset(scene) },
  });
}

function getCurrentRows(dimension, { page, units }) {
  const layout = getDimensionLayout(dimension, page);
  const offset = dimension.geometry.labelPosition?.offset;
  return {
    rows: getLabelRows(createDimensionLabels(dimension, units), layout, offset),
    userToLocal: invertMatrix(layout.frame),
  };
}

export function hitTestLabel(markup, point, tolerance, context) {
  if (markup.kind !== 'dimension' || hasDesktopAppearance(markup)) return false;
  const { rows, userToLocal } = getCurrentRows(markup, context);
  const localPoint = transformPoint(userToLocal, point);
  // A point that is nearer to the dimension line than to the label belongs to the line.
  const maxDistance = Math.min(tolerance, Math.abs(localPoint[1]));
  return rows.some(
    ({ rect }) => getDistanceToRect(localPoint, rect) <= maxDistance,
  );
}

/** Returns `dimension` with its label pinned after a drag from `startPoint` to `endPoint`. */
export function dragLabel(dimension, startPoint, endPoint, context) {
  const { rows, userToLocal } = getCurrentRows(dimension, context);
  const movement = subtractPoints(
    transformPoint(userToLocal, endPoint),
    transformPoint(userToLocal, startPoint),
  );
  const offset = addPoints(
    dimension.geometry.labelPosition?.offset ?? rows[0].center,
    movement,
  );
  return patchGeometry(dimension, {
    labelPosition: { offset, isPinned: true },
  });
}
