// What a dimension's label must not cover. `sheet` is { context, markups, linework, printedDimensions }.
import { invertMatrix, transformPoint } from '../geometry/matrix.js';
import { getPolylineEdges } from '../geometry/polygon.js';
import {
  areRectsDisjoint,
  doesSegmentCrossRect,
  transformRect,
} from '../geometry/rect.js';
import { createRectTree, searchRectTree } from '../linework/rect-tree.js';
import { INK_COLORS } from './colors.js';
import { getDisplayListBounds } from './display-list.js';
import { buildKindDisplayList, getMarkupBounds } from './markup.js';
import { getCommandPoints } from './path-commands.js';

const textTreesByLinework = new WeakMap();

function searchPrintedTextRects(linework, rect) {
  if (!linework) return [];
  const { textRuns } = linework;
  if (!textTreesByLinework.has(linework)) {
    textTreesByLinework.set(
      linework,
      createRectTree(textRuns.map(({ bounds }) => bounds)),
    );
  }
  return searchRectTree(textTreesByLinework.get(linework), rect).map(
    index => textRuns[index].bounds,
  );
}

// A label's white backdrop counts as text, so that no leader passes between its badge and its value.
const listTextRects = items =>
  items
    .filter(
      ({ type, fill }) => type === 'text' || fill?.color === INK_COLORS.white,
    )
    .map(item => getDisplayListBounds([item], []));

const listStrokedSegments = items =>
  items
    .filter(({ stroke }) => stroke)
    .flatMap(({ commands }) => getPolylineEdges(getCommandPoints(commands)));

// A later capture draws over these lines.
const listPrintedSegments = ({ start, end, witnessPoints }) =>
  getPolylineEdges([witnessPoints[0], start, end, witnessPoints[1]]);

/**
 * Returns the `textRects` and the `segments` of other dimensions near `localRect`, printed or drawn.
 * `localRect` and the result are in the coordinates of `frame`.
 */
export function findObstacles(dimension, sheet, frame, localRect) {
  const { context, markups, linework, printedDimensions } = sheet;
  const searchRect = transformRect(frame, localRect);
  const userToLocal = invertMatrix(frame);
  const isNear = rect => !areRectsDisjoint(rect, searchRect);
  const neighbors = markups.filter(
    markup =>
      markup.id !== dimension.id && isNear(getMarkupBounds(markup, context)),
  );
  const buildItems = markup => buildKindDisplayList(markup, context);
  const textRects = [
    ...searchPrintedTextRects(linework, searchRect),
    ...listTextRects(neighbors.flatMap(buildItems)),
  ];
  const segments = [
    ...printedDimensions.flatMap(listPrintedSegments),
    ...listStrokedSegments(
      neighbors.filter(({ kind }) => kind === 'dimension').flatMap(buildItems),
    ),
  ];
  return {
    textRects: textRects
      .filter(isNear)
      .map(rect => transformRect(userToLocal, rect)),
    segments: segments
      .filter(segment => doesSegmentCrossRect(segment, searchRect))
      .map(segment => segment.map(point => transformPoint(userToLocal, point))),
  };
}

/** Returns a function that counts the printed and drawn texts that a rectangle in user space covers. */
export function createCoveredTextCounter({ context, markups, linework }) {
  const markupTextTree = createRectTree(
    listTextRects(
      markups.flatMap(markup => buildKindDisplayList(markup, context)),
    ),
  );
  return rect =>
    searchPrintedTextRects(linework, rect).length +
    searchRectTree(markupTextTree, rect).length;
}
