// Groups pieces of linework into views by the gaps between them. Rectangles are in reading space.
import { findMaxBy } from '../../core/arrays.js';
import {
  expandRect,
  getRectArea,
  getRectCenter,
  getRectGap,
  getRectHeight,
  getRectIntersection,
  getRectLongSide,
  getRectUnion,
  isPointInRect,
} from '../../geometry/rect.js';
import { matchTitles } from './title-matches.js';

// Shares of the page's short side.
const MIN_DRAWING_SHARE = 0.04;
const MAX_TITLE_HEIGHT_SHARE = 0.05;
const MAX_TITLE_DISTANCE_SHARE = 0.3;
const MAX_PIECE_GAP_SHARE = 0.025;
const VIEW_MARGIN_SHARE = 0.006;

const MAX_TITLE_HEIGHT_EM = 7;
const MAX_TITLE_GAP_EM = 2;
// A piece this much larger than a view is a drawing of its own.
const MAX_PIECE_AREA_RATIO = 2;

const getOverlapArea = (a, b) =>
  getRectArea(getRectIntersection(a, b) ?? [0, 0, 0, 0]);

const haveSameScale = (a, b) => a.note?.pageRatio === b.note?.pageRatio;

/** Tests for the bubble, underline or plotted lettering of `title`. */
function isTitleGraphic(piece, { rect, note }, pageSize) {
  const maxHeight = Math.max(
    MAX_TITLE_HEIGHT_EM * note.fontSize,
    MAX_TITLE_HEIGHT_SHARE * pageSize,
  );
  return (
    getRectHeight(piece) <= maxHeight &&
    getRectGap(piece, rect) <= MAX_TITLE_GAP_EM * note.fontSize
  );
}

/** Extends `view` over `piece`, unless that would spread it over the drawing of another scale. */
function extendView(view, piece, views) {
  const rect = getRectUnion(view.rect, piece);
  const coversOtherScale = views.some(
    other =>
      !haveSameScale(view, other) &&
      getOverlapArea(rect, other.core) > getOverlapArea(view.rect, other.core),
  );
  if (!coversOtherScale) view.rect = rect;
}

const canAbsorb = ({ rect, titles }, piece) =>
  getRectArea(piece) <= MAX_PIECE_AREA_RATIO * getRectArea(rect) &&
  titles.every(({ cell }) => isPointInRect(getRectCenter(piece), cell));

/** Adds each piece to the view that it nearly touches, until none is left in reach. */
function growViews(views, pieces, maxGap) {
  const remainingPieces = new Set(pieces);
  let previousCount;
  do {
    previousCount = remainingPieces.size;
    for (const piece of remainingPieces) {
      const view = findMaxBy(
        views.filter(other => canAbsorb(other, piece)),
        ({ rect }) => -getRectGap(rect, piece),
        -maxGap,
      );
      if (!view) continue;
      extendView(view, piece, views);
      remainingPieces.delete(piece);
    }
  } while (remainingPieces.size < previousCount);
}

/** Returns one view for each drawing and scale among `matches`. */
function createTitledViews(matches) {
  const views = [];
  for (const { title, drawing, part, isGuessed } of matches) {
    const view = views.find(
      other =>
        !isGuessed && other.drawing === drawing && haveSameScale(other, title),
    );
    if (view) view.titles.push(title);
    else
      views.push({
        note: title.note,
        titles: [title],
        drawing,
        core: part,
        rect: part,
        isGuessed,
      });
  }
  return views;
}

/**
 * Returns `{ rect, note, isGuessed }` for the drawing at each title, and for each untitled drawing
 * that holds one of `dimensionPoints`.
 */
export function findOpenViews({
  titles,
  components,
  dimensionPoints,
  pageSize,
}) {
  const hasDimensions = piece =>
    dimensionPoints.some(point => isPointInRect(point, piece));
  const graphicsByTitle = new Map(
    titles.map(title => [
      title,
      components.filter(
        piece =>
          isTitleGraphic(piece, title, pageSize) && !hasDimensions(piece),
      ),
    ]),
  );
  const titleGraphics = new Set([...graphicsByTitle.values()].flat());
  const pieces = components.filter(piece => !titleGraphics.has(piece));
  const drawings = pieces.filter(
    piece => getRectLongSide(piece) >= MIN_DRAWING_SHARE * pageSize,
  );

  const titledViews = createTitledViews(
    matchTitles({
      titles,
      drawings,
      maxDistance: MAX_TITLE_DISTANCE_SHARE * pageSize,
    }),
  );
  const untitledViews = drawings
    .filter(hasDimensions)
    .filter(
      drawing =>
        !titledViews.some(view =>
          isPointInRect(getRectCenter(drawing), view.drawing),
        ),
    )
    .map(drawing => ({ titles: [], drawing, core: drawing, rect: drawing }));
  const views = [...titledViews, ...untitledViews];
  growViews(
    views,
    pieces.filter(piece => !views.some(({ drawing }) => drawing === piece)),
    MAX_PIECE_GAP_SHARE * pageSize,
  );
  for (const view of views) {
    const titleRects = view.titles.flatMap(title => [
      title.rect,
      ...graphicsByTitle.get(title),
    ]);
    for (const rect of titleRects) extendView(view, rect, views);
  }
  return views.map(({ note, rect, isGuessed }) => ({
    note,
    isGuessed,
    rect: expandRect(rect, VIEW_MARGIN_SHARE * pageSize),
  }));
}
