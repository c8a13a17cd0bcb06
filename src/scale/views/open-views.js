// Groups pieces of linework into views by the gaps between them. Rectangles here are in reading
// space, where text runs to the right and y points down.
import {
  getRectArea,
  getRectCenter,
  getRectHeight,
  getRectIntersection,
  getRectUnion,
  getRectWidth,
  isPointInRect,
} from '../../geometry/rect.js';
import { findBest } from '../find-best.js';

// Shares of the page's short side.
const MIN_DRAWING_SHARE = 0.04;
const MAX_TITLE_DISTANCE_SHARE = 0.3;
const MAX_PIECE_GAP_SHARE = 0.025;

const MAX_TITLE_HEIGHT_EM = 7;
const MAX_TITLE_GAP_EM = 2;
const SIDEWAYS_COST = 2;
// Titles usually stand below their views, so titles above must fit this much better to be believed.
const TITLE_ABOVE_COST = 2;

const getAxisGap = (a, b, axis) =>
  Math.max(a[axis] - b[axis + 2], b[axis] - a[axis + 2], 0);

const getGap = (a, b) => Math.hypot(getAxisGap(a, b, 0), getAxisGap(a, b, 1));

const isTitleGraphic = (piece, { rect, note }) =>
  getRectHeight(piece) <= MAX_TITLE_HEIGHT_EM * note.fontSize &&
  getGap(piece, rect) <= MAX_TITLE_GAP_EM * note.fontSize;

/** Returns the distance from a title to the near edge of a drawing on its side, or Infinity. `side` is -1 for drawings above their titles. */
function getTitleDistance({ rect, cell }, drawing, side) {
  const titleY = getRectCenter(rect)[1];
  const center = getRectCenter(drawing);
  const [nearY, farY] =
    side < 0 ? [drawing[3], drawing[1]] : [drawing[1], drawing[3]];
  return side * (farY - titleY) > 0 && isPointInRect(center, cell)
    ? Math.abs(nearY - titleY) + SIDEWAYS_COST * getAxisGap(rect, drawing, 0)
    : Infinity;
}

function matchTitles(titles, drawings, maxDistance) {
  const layouts = [-1, 1].map(side => {
    let cost = 0;
    const matches = [];
    for (const title of titles) {
      const getDistance = drawing => getTitleDistance(title, drawing, side);
      const drawing = findBest(
        drawings,
        other => -getDistance(other),
        -maxDistance,
      );
      cost += drawing ? getDistance(drawing) : 2 * maxDistance;
      if (drawing) matches.push({ title, drawing, side });
    }
    return { matches, cost: side < 0 ? cost : cost * TITLE_ABOVE_COST };
  });
  return findBest(layouts, ({ cost }) => -cost).matches;
}

/** Returns the part of its drawing that `match` keeps when views touch and other titles caption the same piece. */
function getOwnPart({ title, drawing, side }, matches) {
  const part = [...drawing];
  for (const { title: other, drawing: otherDrawing } of matches) {
    if (
      otherDrawing !== drawing ||
      other.note.pageRatio === title.note.pageRatio
    )
      continue;
    const [center, otherCenter] = [
      getRectCenter(title.rect),
      getRectCenter(other.rect),
    ];
    const axis =
      getAxisGap(title.rect, other.rect, 0) >
      getAxisGap(title.rect, other.rect, 1)
        ? 0
        : 1;
    const isFirst = center[axis] < otherCenter[axis];
    // Stacked views divide at the title between them. Side by side the boundary is unknown, so the
    // strip between the titles belongs to neither.
    const isOtherBetween = axis === 1 && isFirst === side > 0;
    const boundary = isOtherBetween
      ? otherCenter[1]
      : title.rect[axis + (isFirst ? 2 : 0)];
    if (isFirst) part[axis + 2] = Math.min(part[axis + 2], boundary);
    else part[axis] = Math.max(part[axis], boundary);
  }
  return getRectIntersection(part, drawing);
}

const getOverlapArea = (a, b) =>
  getRectArea(getRectIntersection(a, b) ?? [0, 0, 0, 0]);

/** Adds each piece to the view that it nearly touches, unless that would spread the view over another scale. */
function growViews(views, pieces, maxGap) {
  const cores = views.map(({ rect }) => rect);
  let remainingPieces = pieces;
  let previousCount;
  do {
    previousCount = remainingPieces.length;
    remainingPieces = remainingPieces.filter(piece => {
      const view = findBest(views, ({ rect }) => -getGap(rect, piece), -maxGap);
      if (!view) return true;
      const rect = getRectUnion(view.rect, piece);
      const coversOtherScale = cores.some(
        (core, index) =>
          views[index].note?.pageRatio !== view.note?.pageRatio &&
          getOverlapArea(rect, core) > getOverlapArea(view.rect, core),
      );
      if (!coversOtherScale) view.rect = rect;
      return false;
    });
  } while (remainingPieces.length < previousCount);
}

/**
 * Returns `{ rect, note, titleRect }` for the drawing at each title, and `{ rect }` for each other
 * drawing that holds one of `dimensionPoints`.
 */
export function findOpenViews({
  titles,
  components,
  dimensionPoints,
  pageSize,
}) {
  const hasDimensions = piece =>
    dimensionPoints.some(point => isPointInRect(point, piece));
  const pieces = components.filter(
    piece =>
      !titles.some(title => isTitleGraphic(piece, title)) ||
      hasDimensions(piece),
  );
  const drawings = pieces.filter(
    piece =>
      Math.max(getRectWidth(piece), getRectHeight(piece)) >=
      MIN_DRAWING_SHARE * pageSize,
  );
  const matches = matchTitles(
    titles,
    drawings,
    MAX_TITLE_DISTANCE_SHARE * pageSize,
  );
  const titledViews = matches
    .map(match => ({
      note: match.title.note,
      titleRect: match.title.rect,
      rect: getOwnPart(match, matches),
    }))
    .filter(({ rect }) => rect);
  const untitledDrawings = drawings.filter(
    drawing =>
      hasDimensions(drawing) &&
      !matches.some(match =>
        isPointInRect(getRectCenter(drawing), match.drawing),
      ),
  );
  const usedPieces = new Set([
    ...untitledDrawings,
    ...matches.map(({ drawing }) => drawing),
  ]);
  const views = [...titledViews, ...untitledDrawings.map(rect => ({ rect }))];
  growViews(
    views,
    pieces.filter(piece => !usedPieces.has(piece)),
    MAX_PIECE_GAP_SHARE * pageSize,
  );
  return views;
}
