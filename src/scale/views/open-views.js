// Groups connected components of linework into views by the gaps between them. Rectangles are in reading space.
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

// Fractions of the page's short side.
const MIN_DRAWING_FRACTION = 0.04;
const MAX_TITLE_HEIGHT_FRACTION = 0.05;
const MAX_TITLE_DISTANCE_FRACTION = 0.3;
const MAX_COMPONENT_GAP_FRACTION = 0.025;
const VIEW_MARGIN_FRACTION = 0.006;

const MAX_TITLE_HEIGHT_EM = 7;
const MAX_TITLE_GAP_EM = 2;
// A component this much larger than a view is a drawing of its own.
const MAX_COMPONENT_AREA_RATIO = 2;

const getOverlapArea = (a, b) =>
  getRectArea(getRectIntersection(a, b) ?? [0, 0, 0, 0]);

const haveSameScale = (a, b) => a.note?.pageRatio === b.note?.pageRatio;

/** Tests for the bubble, underline or plotted lettering of `title`. */
function isTitleGraphic(component, { rect, note }, pageSize) {
  const maxHeight = Math.max(
    MAX_TITLE_HEIGHT_EM * note.fontSize,
    MAX_TITLE_HEIGHT_FRACTION * pageSize,
  );
  return (
    getRectHeight(component) <= maxHeight &&
    getRectGap(component, rect) <= MAX_TITLE_GAP_EM * note.fontSize
  );
}

/** Extends `view` over `component`, unless that would spread it over the drawing of another scale. */
function extendView(view, component, views) {
  const rect = getRectUnion(view.rect, component);
  const coversOtherScale = views.some(
    other =>
      !haveSameScale(view, other) &&
      getOverlapArea(rect, other.initialRect) >
        getOverlapArea(view.rect, other.initialRect),
  );
  if (!coversOtherScale) view.rect = rect;
}

const canIncludeComponent = ({ rect, titles }, component) =>
  getRectArea(component) <= MAX_COMPONENT_AREA_RATIO * getRectArea(rect) &&
  titles.every(({ cell }) => isPointInRect(getRectCenter(component), cell));

/** Adds each component to the view that it nearly touches, until none is left within `maxGap`. */
function growViews(views, drawingComponents, maxGap) {
  const remainingComponents = new Set(drawingComponents);
  let previousCount;
  do {
    previousCount = remainingComponents.size;
    for (const component of remainingComponents) {
      const view = findMaxBy(
        views.filter(other => canIncludeComponent(other, component)),
        ({ rect }) => -getRectGap(rect, component),
        -maxGap,
      );
      if (!view) continue;
      extendView(view, component, views);
      remainingComponents.delete(component);
    }
  } while (remainingComponents.size < previousCount);
}

/** Returns one view for each drawing and scale among `matches`. */
function createTitledViews(matches) {
  const views = [];
  for (const { title, drawing, part, hasInferredBounds } of matches) {
    const view = views.find(
      other =>
        !hasInferredBounds &&
        other.drawing === drawing &&
        haveSameScale(other, title),
    );
    if (view) view.titles.push(title);
    else
      views.push({
        note: title.note,
        titles: [title],
        drawing,
        initialRect: part,
        rect: part,
        hasInferredBounds,
      });
  }
  return views;
}

/**
 * Returns `{ rect, note, hasInferredBounds }` for the drawing at each title, and for each untitled drawing
 * that holds one of `dimensionPoints`.
 */
export function findOpenViews({
  titles,
  components,
  dimensionPoints,
  pageSize,
}) {
  const hasDimensions = component =>
    dimensionPoints.some(point => isPointInRect(point, component));
  const graphicsByTitle = new Map(
    titles.map(title => [
      title,
      components.filter(
        component =>
          isTitleGraphic(component, title, pageSize) &&
          !hasDimensions(component),
      ),
    ]),
  );
  const titleGraphics = new Set([...graphicsByTitle.values()].flat());
  const drawingComponents = components.filter(
    component => !titleGraphics.has(component),
  );
  const drawings = drawingComponents.filter(
    component => getRectLongSide(component) >= MIN_DRAWING_FRACTION * pageSize,
  );

  const titledViews = createTitledViews(
    matchTitles({
      titles,
      drawings,
      maxDistance: MAX_TITLE_DISTANCE_FRACTION * pageSize,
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
    .map(drawing => ({
      titles: [],
      drawing,
      initialRect: drawing,
      rect: drawing,
    }));
  const views = [...titledViews, ...untitledViews];
  growViews(
    views,
    drawingComponents.filter(
      component => !views.some(({ drawing }) => drawing === component),
    ),
    MAX_COMPONENT_GAP_FRACTION * pageSize,
  );
  for (const view of views) {
    const titleRects = view.titles.flatMap(title => [
      title.rect,
      ...graphicsByTitle.get(title),
    ]);
    for (const rect of titleRects) extendView(view, rect, views);
  }
  return views.map(({ note, rect, hasInferredBounds }) => ({
    note,
    hasInferredBounds,
    rect: expandRect(rect, VIEW_MARGIN_FRACTION * pageSize),
  }));
}
