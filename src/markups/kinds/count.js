// Numbered markers with a name and a total. As in Revu, each marker is an annotation of its own.
import { findMaxBy } from '../../core/arrays.js';
import { getDisplayAxes } from '../../geometry/page-transform.js';
import { getDotProduct, getPointOnCircle } from '../../geometry/point.js';
import { getBoundingRect, getRectCenter } from '../../geometry/rect.js';
import { getText } from '../../pdf/pdf-objects.js';
import {
  encodeColor,
  encodeText,
  readPoints,
} from '../annotations/entry-values.js';
import { REVU_MEASUREMENT_TYPES } from '../annotations/measure.js';
import {
  encodeDefaultStyle,
  readFontSize,
  readLineStyle,
  writeLineStyle,
} from '../annotations/style-entries.js';
import { getLegibleColor, INK_COLORS } from '../colors.js';
import {
  createCenteredTextItem,
  createFillItem,
  getDisplayListBounds,
} from '../display-list.js';
import { measureText } from '../fonts/font.js';
import { createUprightFrame, moveFrame } from '../frames.js';
import { VERTEX_HANDLES } from '../handles.js';
import { buildLabel } from '../labels.js';
import { createCircleCommands } from '../path-commands.js';

const LABEL = 'Count';
const MARKER_RADIUS_EM = 0.8;
const HALO_RADIUS_EM = 0.92;
const NUMBER_FONT_SIZE_EM = 0.88;
const MAX_NUMBER_WIDTH_EM = 1.25;
const TOTAL_DISTANCE_EM = 1.7;
const MARKER_VERTEX_COUNT = 16;

const formatTotal = ({ name, geometry }) =>
  `${name || LABEL}: ${geometry.points.length}`;

function buildMarker({ geometry, style }, markerIndex, page) {
  const { fontSize, opacity } = style;
  const center = geometry.points[markerIndex];
  const text = String(markerIndex + 1);
  const fontSizeEm = Math.min(
    NUMBER_FONT_SIZE_EM,
    MAX_NUMBER_WIDTH_EM / measureText(text, { fontSize: 1, weight: 'bold' }),
  );
  const white = { color: INK_COLORS.white, opacity };
  return [
    createFillItem(
      createCircleCommands(center, HALO_RADIUS_EM * fontSize),
      white,
    ),
    createFillItem(createCircleCommands(center, MARKER_RADIUS_EM * fontSize), {
      color: getLegibleColor(style.color),
      opacity,
    }),
    createCenteredTextItem(text, createUprightFrame(center, page.rotation), {
      ...white,
      fontSize: fontSizeEm * fontSize,
      weight: 'bold',
    }),
  ];
}

/** Returns one display list per marker. The topmost has the total above it, where it covers no other marker. */
function buildMarkers(markup, { page }) {
  const {
    geometry: { points },
    style,
  } = markup;
  const { up } = getDisplayAxes(page.rotation);
  const topPoint = findMaxBy(points, point => getDotProduct(point, up));
  const topIndex = points.indexOf(topPoint);
  return points.map((point, index) => {
    const items = buildMarker(markup, index, page);
    if (index !== topIndex) return items;
    const frame = moveFrame(createUprightFrame(point, page.rotation), [
      0,
      TOTAL_DISTANCE_EM * style.fontSize,
    ]);
    return [
      ...items,
      ...buildLabel({ ...style, text: formatTotal(markup) }, frame),
    ];
  });
}

const getMarkerVertices = (center, { fontSize }) =>
  Array.from({ length: MARKER_VERTEX_COUNT }, (_, index) =>
    getPointOnCircle(
      center,
      MARKER_RADIUS_EM * fontSize,
      (2 * Math.PI * index) / MARKER_VERTEX_COUNT,
    ),
  );

function writeAnnotation(markup, context) {
  const {
    geometry: { points },
    style,
    name,
  } = markup;
  return buildMarkers(markup, context).map((displayList, index) => ({
    displayList,
    rect: getDisplayListBounds(displayList, [points[index]]),
    entries: {
      Subtype: 'Polygon',
      IT: 'PolygonCount',
      Vertices: getMarkerVertices(points[index], style).flat(),
      Subj: encodeText(name),
      Contents: encodeText(String(points.length)),
      NumCounts: points.length,
      CountStyle: 'Circle',
      MeasurementTypes: REVU_MEASUREMENT_TYPES.count,
      ...writeLineStyle(style),
      IC: encodeColor(style.color),
      DS: encodeDefaultStyle(style, 'center'),
    },
  }));
}

function readMarkerCenter({ dict, rect }) {
  const vertices = readPoints(dict, 'Vertices');
  return getRectCenter(vertices.length > 0 ? getBoundingRect(vertices) : rect);
}

export const isCountMarker = ({ subtype, intent }) =>
  subtype === 'Polygon' && intent === 'PolygonCount';

export const COUNT_KIND = {
  label: LABEL,
  defaultStyle: {
    color: INK_COLORS.purple,
    width: 0,
    opacity: 1,
    fontSize: 14,
  },
  styleFields: ['color', 'opacity', 'fontSize'],
  completeDraft: draft => ({ name: LABEL, ...draft }),
  buildDisplayList: (markup, context) => buildMarkers(markup, context).flat(),
  getHandles: markup =>
    VERTEX_HANDLES.getHandles(markup).map(({ anchor, ...handle }) => handle),
  moveHandle: VERTEX_HANDLES.moveHandle,
  getText: formatTotal,
  writeAnnotation,
  readAnnotation(annotation, page, markers) {
    if (!isCountMarker(annotation)) return null;
    const { dict } = annotation;
    return {
      geometry: { points: markers.map(readMarkerCenter) },
      style: { ...readLineStyle(dict), fontSize: readFontSize(dict) },
      name: getText(dict, 'Subj') ?? LABEL,
    };
  },
};
