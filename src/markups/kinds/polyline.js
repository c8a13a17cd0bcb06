// An open path. One that a desktop program measured has a `scale`, and shows its length.
import { getDistance, getMidpoint } from '../../geometry/point.js';
import { getPolylineEdges, getPolylineLength } from '../../geometry/polygon.js';
import { isMeasurable } from '../../scale/scale.js';
import { formatLength } from '../../units/format-length.js';
import {
  contradictsLength,
  hasAdjustedValue,
} from '../annotations/desktop-captions.js';
import { encodeColor, readContents } from '../annotations/entry-values.js';
import { readScale, writeMeasurementEntries } from '../annotations/measure.js';
import {
  encodeDefaultStyle,
  readCappedLineStyle,
  writeLineStyle,
} from '../annotations/style-entries.js';
import { readVertices, writeVertices } from '../annotations/vertex-entries.js';
import { INK_COLORS } from '../colors.js';
import { createUprightFrame } from '../frames.js';
import { VERTEX_HANDLES } from '../handles.js';
import { buildLabel } from '../labels.js';
import { buildCappedPolyline, getLineEnding } from '../line-caps.js';

const MEASUREMENT_INTENT = 'PolyLineDimension';

const getMeasuredLengthMm = ({ geometry, scale }) =>
  isMeasurable(scale)
    ? getPolylineLength(geometry.points) * scale.mmPerPoint
    : null;

const getValueText = (markup, units) =>
  isMeasurable(markup.scale)
    ? formatLength(getMeasuredLengthMm(markup), units)
    : null;

function buildLengthLabel(markup, { page, units }) {
  const text = getValueText(markup, units);
  if (!text) return [];
  const longestEdge = getPolylineEdges(markup.geometry.points).reduce(
    (longest, edge) =>
      getDistance(...edge) > getDistance(...longest) ? edge : longest,
  );
  return buildLabel(
    { ...markup.style, text },
    createUprightFrame(getMidpoint(...longestEdge), page.rotation),
  );
}

function buildDisplayList(markup, context) {
  const { points } = markup.geometry;
  if (points.length < 2) return [];
  return [
    ...buildCappedPolyline(points, markup.style),
    ...buildLengthLabel(markup, context),
  ];
}

const writeAnnotation = ({ geometry, style, scale }, { units }) => ({
  entries: {
    Subtype: 'PolyLine',
    IT: isMeasurable(scale) ? MEASUREMENT_INTENT : undefined,
    ...writeVertices(geometry),
    ...writeLineStyle(style),
    IC: encodeColor(style.color),
    LE: [style.startCapStyle ?? 'none', style.capStyle].map(getLineEnding),
    DS: encodeDefaultStyle(style, 'center'),
    ...writeMeasurementEntries('length', scale, units),
  },
  privateData: { scale },
});

function readAnnotation(annotation, page) {
  const { dict, subtype, intent } = annotation;
  if (subtype !== 'PolyLine') return null;
  const points = readVertices(annotation);
  const scale =
    intent === MEASUREMENT_INTENT && !hasAdjustedValue(dict)
      ? readScale(annotation, page)
      : null;
  if (points.length < 2 || (intent && !scale)) return null;
  if (
    scale &&
    contradictsLength(dict, getPolylineLength(points) * scale.mmPerPoint)
  )
    return null;
  // The last line of a measurement's /Contents is its value, which is derived.
  const lines = readContents(dict).split('\n');
  return {
    geometry: { points },
    style: readCappedLineStyle(dict),
    scale,
    text: (scale ? lines.slice(0, -1) : lines).join('\n'),
  };
}

export const POLYLINE_KIND = {
  label: 'Polyline',
  defaultStyle: {
    color: INK_COLORS.red,
    width: 2,
    opacity: 1,
    fontSize: 14,
    capStyle: 'none',
  },
  styleFields: ['color', 'width', 'opacity', 'capStyle'],
  completeDraft: draft => ({ text: '', scale: null, ...draft }),
  buildDisplayList,
  ...VERTEX_HANDLES,
  getText: (markup, units) =>
    [markup.text, getValueText(markup, units)].filter(Boolean).join('\n'),
  getValueText,
  getMeasuredLengthMm,
  writeAnnotation,
  readAnnotation,
};
