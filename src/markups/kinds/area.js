import { invertMatrix, transformPoint } from '../../geometry/matrix.js';
import {
  getInteriorPoint,
  getPolygonArea,
  isSelfIntersecting,
} from '../../geometry/polygon.js';
import { isMeasurable } from '../../scale/scale.js';
import { formatArea } from '../../units/format-length.js';
import {
  contradictsArea,
  hasAdjustedValue,
} from '../annotations/desktop-captions.js';
import { readScale, writeMeasurementEntries } from '../annotations/measure.js';
import {
  encodeDefaultStyle,
  readFontSize,
} from '../annotations/style-entries.js';
import {
  readPolygonFields,
  writePolygonEntries,
} from '../annotations/vertex-entries.js';
import { INK_COLORS } from '../colors.js';
import { createUprightFrame, moveFrame } from '../frames.js';
import { VERTEX_HANDLES } from '../handles.js';
import { buildLabel } from '../labels.js';
import { POLYGON_KIND } from './polygon.js';

// The self-intersection test is quadratic. A desktop area with more vertices keeps its own caption.
const MAX_DESKTOP_VERTEX_COUNT = 300;

/** Returns null without a scale, without an interior, or if the outline crosses itself. */
function getAreaMm2({ geometry: { points }, scale }) {
  if (!isMeasurable(scale) || points.length < 3 || isSelfIntersecting(points))
    return null;
  return getPolygonArea(points) * scale.mmPerPoint ** 2;
}

function getValueText(markup, units) {
  const areaMm2 = getAreaMm2(markup);
  return areaMm2 === null ? null : formatArea(areaMm2, units);
}

const getText = (markup, units) =>
  getValueText(markup, units) ??
  (isMeasurable(markup.scale) ? 'Outline crosses itself' : 'Not to scale');

function buildValueLabel(markup, { page, units }) {
  const frame = createUprightFrame([0, 0], page.rotation);
  const userToFrame = invertMatrix(frame);
  const center = getInteriorPoint(
    markup.geometry.points.map(point => transformPoint(userToFrame, point)),
  );
  return buildLabel(
    { ...markup.style, text: getText(markup, units) },
    moveFrame(frame, center),
  );
}

const writeAnnotation = (markup, { units }) => ({
  entries: {
    ...writePolygonEntries(markup),
    IT: 'PolygonDimension',
    Cap: true,
    DS: encodeDefaultStyle(markup.style, 'center'),
    // With /Measure, a desktop program would show a number for a self-crossing outline.
    ...writeMeasurementEntries(
      'area',
      getAreaMm2(markup) === null ? null : markup.scale,
      units,
    ),
  },
  privateData: { scale: markup.scale, isOverPhoto: markup.isOverPhoto },
});

function readAnnotation(annotation, page) {
  const { dict, intent, privateData } = annotation;
  const polygon =
    intent === 'PolygonDimension' && readPolygonFields(annotation);
  if (!polygon || hasAdjustedValue(dict)) return null;
  const fields = {
    geometry: polygon.geometry,
    style: { ...polygon.style, fontSize: readFontSize(dict) },
    scale: readScale(annotation, page),
    isOverPhoto: privateData.isOverPhoto ?? false,
  };
  const isLive =
    privateData.kind === 'area' ||
    (polygon.geometry.points.length <= MAX_DESKTOP_VERTEX_COUNT &&
      getAreaMm2(fields) !== null &&
      !contradictsArea(dict, polygon.geometry.points));
  return isLive ? fields : null;
}

export const AREA_KIND = {
  label: 'Area',
  defaultStyle: {
    color: INK_COLORS.green,
    width: 1.5,
    opacity: 1,
    fillOpacity: 0.16,
    fontSize: 14,
  },
  styleFields: ['color', 'width', 'opacity', 'fillOpacity', 'fontSize'],
  completeDraft: draft => ({ scale: null, isOverPhoto: false, ...draft }),
  buildDisplayList: (markup, context) => [
    ...POLYGON_KIND.buildDisplayList(markup),
    ...(markup.geometry.points.length < 3
      ? []
      : buildValueLabel(markup, context)),
  ],
  ...VERTEX_HANDLES,
  getText,
  getValueText,
  writeAnnotation,
  readAnnotation,
};
