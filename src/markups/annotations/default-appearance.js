// What a viewer draws from an annotation's dictionary when it has no appearance stream.
import { splitIntoChunks } from '../../core/arrays.js';
import { getMidpoint } from '../../geometry/point.js';
import { getRectCorners } from '../../geometry/rect.js';
import { asNumbers, getArray } from '../../pdf/pdf-objects.js';
import {
  createFillItem,
  createShapeItems,
  createStrokeItem,
} from '../display-list.js';
import { getRectMapping } from '../frames.js';
import { buildCappedPolyline } from '../line-caps.js';
import {
  createCircleCommands,
  createPolygonCommands,
  createPolylineCommands,
  transformCommands,
} from '../path-commands.js';
import { decodePoints, readInnerRect, readPoints } from './entry-values.js';
import { readCappedLineStyle, readShapeStyle } from './style-entries.js';

const QUADRILATERAL_POINT_COUNT = 4;
const PLACEHOLDER_STYLE = { width: 1, fillOpacity: 0.25 };

const buildPolylines = (polylines, style) =>
  polylines
    .filter(points => points.length > 1)
    .map(points => createStrokeItem(createPolylineCommands(points), style));

function buildCappedLine(dict, key) {
  const points = readPoints(dict, key);
  return points.length > 1
    ? buildCappedPolyline(points, readCappedLineStyle(dict))
    : [];
}

function buildEllipse(dict) {
  const matrix = getRectMapping([-1, -1, 1, 1], readInnerRect(dict));
  return createShapeItems(
    transformCommands(matrix, createCircleCommands([0, 0], 1)),
    readShapeStyle(dict),
  );
}

function readQuadrilaterals(dict) {
  const points = readPoints(dict, 'QuadPoints');
  return splitIntoChunks(points, QUADRILATERAL_POINT_COUNT).map(
    ([topLeft, topRight, bottomLeft, bottomRight]) => ({
      topLeft,
      topRight,
      bottomLeft,
      bottomRight,
    }),
  );
}

const buildHighlight = (dict, style) =>
  readQuadrilaterals(dict).map(
    ({ topLeft, topRight, bottomLeft, bottomRight }) => ({
      ...createFillItem(
        createPolygonCommands([topLeft, topRight, bottomRight, bottomLeft]),
        style,
      ),
      blendMode: 'multiply',
    }),
  );

const buildUnderline = (dict, style) =>
  buildPolylines(
    readQuadrilaterals(dict).map(({ bottomLeft, bottomRight }) => [
      bottomLeft,
      bottomRight,
    ]),
    style,
  );

const buildStrikeOut = (dict, style) =>
  buildPolylines(
    readQuadrilaterals(dict).map(
      ({ topLeft, topRight, bottomLeft, bottomRight }) => [
        getMidpoint(topLeft, bottomLeft),
        getMidpoint(topRight, bottomRight),
      ],
    ),
    style,
  );

const buildInk = (dict, style) =>
  buildPolylines(
    (getArray(dict, 'InkList') ?? []).map(stroke =>
      decodePoints(asNumbers(stroke)),
    ),
    style,
  );

const BUILDERS_BY_SUBTYPE = new Map([
  ['Line', dict => buildCappedLine(dict, 'L')],
  ['PolyLine', dict => buildCappedLine(dict, 'Vertices')],
  ['Circle', buildEllipse],
  ['Ink', buildInk],
  ['Highlight', buildHighlight],
  ['Underline', buildUnderline],
  ['Squiggly', buildUnderline],
  ['StrikeOut', buildStrikeOut],
]);

/** Returns path items. An annotation without drawable geometry, such as a sticky note, gets a tinted box. */
export function buildDefaultAppearance({ dict, subtype, rect }, style) {
  const items = BUILDERS_BY_SUBTYPE.get(subtype)?.(dict, style) ?? [];
  return items.length > 0
    ? items
    : createShapeItems(createPolygonCommands(getRectCorners(rect)), {
        ...style,
        ...PLACEHOLDER_STYLE,
      });
}
