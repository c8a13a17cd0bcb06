// A display list is an array of plain items in user space, painted in order. The screen and the
// PDF appearance stream are both drawn from it. docs/pdf-format.md describes the items.
import { invertMatrix, transformPoint } from '../geometry/matrix.js';
import { getDistanceToSegment } from '../geometry/point.js';
import {
  getPolygonEdges,
  getPolylineEdges,
  isPointInPolygon,
} from '../geometry/polygon.js';
import {
  expandRect,
  getBoundingRect,
  getDistanceToRect,
  getRectUnion,
  transformRect,
  UNIT_SQUARE,
} from '../geometry/rect.js';
import { CAP_HEIGHT_EM, measureText, toDrawableText } from './fonts/font.js';
import { moveFrame } from './frames.js';
import { getCommandPoints } from './path-commands.js';

// Stacked accents reach above the font's nominal ascent.
const TEXT_ASCENT_EM = 1.05;
const TEXT_DESCENT_EM = 0.25;

export const createFillItem = (commands, { color, opacity }) => ({
  type: 'path',
  commands,
  fill: { color, opacity },
});

export const createStrokeItem = (
  commands,
  { color, opacity, width, dash },
  { isRound = true } = {},
) => ({
  type: 'path',
  commands,
  stroke: { color, opacity, width, isRound, ...(dash && { dash }) },
});

/** Returns the items for the interior and the outline of a closed path, as far as `style` has them. */
export function createShapeItems(commands, style, strokeOptions) {
  const items = [];
  if (style.fillOpacity > 0) {
    items.push(
      createFillItem(commands, {
        color: style.fillColor ?? style.color,
        opacity: style.fillOpacity * style.opacity,
      }),
    );
  }
  if (style.width > 0) {
    items.push(createStrokeItem(commands, style, strokeOptions));
  }
  return items;
}

/** The baseline of `text` starts at the origin of `frame`. */
export const createTextItem = (
  text,
  frame,
  { fontSize, weight, color, opacity },
) => ({
  type: 'text',
  text: toDrawableText(text),
  matrix: frame,
  width: measureText(text, { fontSize, weight }),
  fontSize,
  weight,
  color,
  opacity,
});

/** Centres the capitals of `text` on the origin of `frame`. */
export function createCenteredTextItem(text, frame, font) {
  const origin = [
    -measureText(text, font) / 2,
    (-font.fontSize * CAP_HEIGHT_EM) / 2,
  ];
  return createTextItem(text, moveFrame(frame, origin), font);
}

const getLocalTextRect = ({ width, fontSize }) => [
  0,
  -fontSize * TEXT_DESCENT_EM,
  width,
  fontSize * TEXT_ASCENT_EM,
];

function getItemBounds(item) {
  if (item.type === 'path') {
    return expandRect(
      getBoundingRect(getCommandPoints(item.commands)),
      item.stroke?.width ?? 0,
    );
  }
  return transformRect(
    item.matrix,
    item.type === 'text' ? getLocalTextRect(item) : UNIT_SQUARE,
  );
}

/** Returns a rectangle that contains `points` and everything that `items` paint. */
export const getDisplayListBounds = (items, points) =>
  items.map(getItemBounds).reduce(getRectUnion, getBoundingRect(points));

function hitTestPath({ commands, fill, stroke }, point, tolerance) {
  const points = getCommandPoints(commands);
  if (fill && isPointInPolygon(point, points)) return true;
  const isClosed = commands.at(-1)[0] === 'Z';
  const edges = isClosed ? getPolygonEdges(points) : getPolylineEdges(points);
  const maxDistance = tolerance + (stroke?.width ?? 0) / 2;
  return edges.some(
    ([start, end]) => getDistanceToSegment(point, start, end) <= maxDistance,
  );
}

function hitTestItem(item, point, tolerance) {
  if (item.type === 'path') return hitTestPath(item, point, tolerance);
  const distance =
    item.type === 'text'
      ? getDistanceToRect(
          transformPoint(invertMatrix(item.matrix), point),
          getLocalTextRect(item),
        )
      : getDistanceToRect(point, getItemBounds(item));
  return distance <= tolerance;
}

export const hitTestDisplayList = (items, point, tolerance) =>
  items.some(item => hitTestItem(item, point, tolerance));
