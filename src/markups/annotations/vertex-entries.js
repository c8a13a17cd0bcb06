import { splitIntoChunks } from '../../core/arrays.js';
import { getPolygonEdges } from '../../geometry/polygon.js';
import { getDict, getName, getNumbers } from '../../pdf/pdf-objects.js';
import { readContents, readPoints } from './entry-values.js';
import { readShapeStyle, writeShapeStyle } from './style-entries.js';

const CURVE_RECORD_LENGTH = 5;
const CURVE_SEGMENT_COUNT = 24;

/** Returns the records of Revu's /Curves: a vertex index, then its incoming and its outgoing control point. */
export const readCurves = dict =>
  splitIntoChunks(getNumbers(dict, 'Curves') ?? [], CURVE_RECORD_LENGTH);

const readControlPoints = dict =>
  new Map(
    readCurves(dict).map(([vertexIndex, x1, y1, x2, y2]) => [
      vertexIndex,
      { incoming: [x1, y1], outgoing: [x2, y2] },
    ]),
  );

/** Returns points on the cubic Bézier `curve`, from its start to just before its end. */
function flattenCurve(curve) {
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) => {
    const t = index / CURVE_SEGMENT_COUNT;
    const weights = [
      (1 - t) ** 3,
      3 * t * (1 - t) ** 2,
      3 * t ** 2 * (1 - t),
      t ** 3,
    ];
    return [0, 1].map(axis =>
      weights.reduce(
        (sum, weight, pointIndex) => sum + weight * curve[pointIndex][axis],
        0,
      ),
    );
  });
}

/** Returns the points of a /Polygon or /PolyLine, with curved edges flattened. */
export function readVertices({ dict, subtype }) {
  const vertices = readPoints(dict, 'Vertices');
  const controlPoints = readControlPoints(dict);
  if (controlPoints.size === 0) return vertices;
  return getPolygonEdges(vertices).flatMap(([start, end], index) => {
    const endIndex = (index + 1) % vertices.length;
    const curve = [
      start,
      controlPoints.get(index)?.outgoing ?? start,
      controlPoints.get(endIndex)?.incoming ?? end,
      end,
    ];
    const isStraight = String(curve) === String([start, start, end, end]);
    return isStraight || (subtype === 'PolyLine' && endIndex === 0)
      ? [start]
      : flattenCurve(curve);
  });
}

export const hasCloudyBorder = dict =>
  getName(getDict(dict, 'BE'), 'S') === 'C';

export const writeVertices = ({ points }) => ({
  Vertices: points.flat(),
  Curves: undefined,
});

export const writePolygonEntries = ({ geometry, style }) => ({
  Subtype: 'Polygon',
  ...writeVertices(geometry),
  ...writeShapeStyle(style),
});

/** Returns the fields of a polygon or a cloud, or null if `annotation` is no /Polygon with an interior. */
export function readPolygonFields(annotation) {
  const points =
    annotation.subtype === 'Polygon' ? readVertices(annotation) : [];
  if (points.length < 3) return null;
  return {
    geometry: { points },
    style: readShapeStyle(annotation.dict),
    text: readContents(annotation.dict),
  };
}
