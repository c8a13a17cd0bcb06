import { getDisplayAxes } from '../../geometry/page-transform.js';
import {
  getDotProduct,
  getMidpoint,
  offsetPoint,
  subtractPoints,
} from '../../geometry/point.js';
import { getNumber } from '../../pdf/pdf-objects.js';
import { encodeColor, readPoints } from '../annotations/entry-values.js';
import { readScale, writeMeasurementEntries } from '../annotations/measure.js';
import {
  encodeDefaultStyle,
  readCappedLineStyle,
  writeLineStyle,
} from '../annotations/style-entries.js';
import { hasAdjustedValue } from '../annotations/vertex-entries.js';
import { INK_COLORS } from '../colors.js';
import {
  buildDimensionDisplayList,
  LEG_EXTENSION_EM,
} from '../dimension-drawing.js';
import { getDimensionLine, getOffsetOfPoint } from '../dimension-geometry.js';
import {
  formatCaption,
  formatLeadingValue,
  summarizeDimension,
} from '../dimension-summary.js';
import { patchGeometry, replacePoint } from '../handles.js';
import { getLineEnding } from '../line-caps.js';

// Desktop programs round coordinates to about six significant digits.
const AXIS_TOLERANCE_PT = 0.02;

function getHandles({ geometry }) {
  const [start, end] = geometry.points;
  const { lineEnds } = getDimensionLine(geometry);
  return [
    { id: 'start', point: start, pointIndex: 0, shouldSnap: true, anchor: end },
    { id: 'end', point: end, pointIndex: 1, shouldSnap: true, anchor: start },
    { id: 'offset', point: getMidpoint(...lineEnds), shouldSnap: false },
  ];
}

const moveLineThrough = (markup, point) =>
  patchGeometry(markup, { offset: getOffsetOfPoint(markup.geometry, point) });

function moveHandle(markup, handleId, point) {
  if (handleId === 'offset') return moveLineThrough(markup, point);
  if (handleId === 'end') return replacePoint(markup, 1, point);
  const moved = replacePoint(markup, 0, point);
  // The offset is measured from the start, and a horizontal or vertical line must stay where it is.
  return markup.geometry.orientation === 'aligned'
    ? moved
    : moveLineThrough(moved, getDimensionLine(markup.geometry).lineEnds[0]);
}

/**
 * A desktop program measures the length of /L. So for a horizontal or vertical dimension /L ends at
 * the projection of the end point, and the private `endOffset` leads back to the point itself.
 */
function writeGeometry(geometry) {
  const [start, end] = geometry.points;
  if (geometry.orientation === 'aligned') {
    return { L: [...start, ...end], LL: geometry.offset };
  }
  const { axis, span } = getDimensionLine(geometry);
  const sign = span < 0 ? -1 : 1;
  return {
    L: [...start, ...offsetPoint(start, axis, span)],
    LL: sign * geometry.offset,
    projection: { axis, endOffset: sign * getOffsetOfPoint(geometry, end) },
  };
}

function readGeometry({ dict, privateData: { projection } }, { rotation }) {
  const points = readPoints(dict, 'L');
  const leaderLength = getNumber(dict, 'LL') ?? 0;
  const offset =
    leaderLength + Math.sign(leaderLength) * (getNumber(dict, 'LLO') ?? 0);
  const aligned = { points, rotation, orientation: 'aligned', offset };
  if (!projection?.axis) return aligned;

  const [start, end] = points;
  const isHorizontal =
    getDotProduct(projection.axis, getDisplayAxes(rotation).right) !== 0;
  const projected = {
    ...aligned,
    orientation: isHorizontal ? 'horizontal' : 'vertical',
  };
  const { normal, span } = getDimensionLine(projected);
  const wasReshaped =
    Math.abs(getDotProduct(subtractPoints(end, start), normal)) >
    AXIS_TOLERANCE_PT;
  if (wasReshaped) return aligned;
  const orientDistance = distance => (span < 0 ? 0 - distance : distance);
  return {
    ...projected,
    points: [
      start,
      offsetPoint(end, normal, orientDistance(projection.endOffset ?? 0)),
    ],
    offset: orientDistance(offset),
  };
}

function writeAnnotation(markup, { units }) {
  const {
    style,
    scale,
    dNumber,
    previousDNumber,
    legs,
    readings,
    governingReadingId,
    isOverPhoto,
  } = markup;
  const { L, LL, projection } = writeGeometry(markup.geometry);
  const lineEnding = getLineEnding(style.capStyle);
  return {
    entries: {
      Subtype: 'Line',
      IT: 'LineDimension',
      L,
      LL,
      LLE: LEG_EXTENSION_EM * style.fontSize,
      LLO: undefined,
      LE: [lineEnding, lineEnding],
      Cap: true,
      CP: 'Top',
      ...writeLineStyle(style),
      IC: encodeColor(style.color),
      DS: encodeDefaultStyle(style, 'center'),
      // With /Measure, a desktop edit would replace a field reading by the scaled number.
      ...writeMeasurementEntries(
        'length',
        summarizeDimension(markup).isField ? null : scale,
        units,
      ),
    },
    privateData: {
      scale,
      projection,
      dNumber,
      previousDNumber,
      legs,
      readings,
      governingReadingId,
      isOverPhoto,
    },
  };
}

function readAnnotation(annotation, page) {
  const { dict, subtype, privateData } = annotation;
  if (subtype !== 'Line' || readPoints(dict, 'L').length !== 2) return null;
  const scale = readScale(annotation, page);
  const isOurs = privateData.kind === 'dimension';
  if (!isOurs && (!scale || hasAdjustedValue(dict))) return null;
  const { startCapStyle, ...style } = readCappedLineStyle(dict);
  return {
    geometry: readGeometry(annotation, page),
    style,
    scale,
    isOverPhoto: privateData.isOverPhoto ?? false,
    legs: [0, 1].map(index => ({
      trim: 0,
      tags: [],
      ...privateData.legs?.[index],
    })),
    readings: (privateData.readings ?? [])
      .filter(({ id, lengthMm }) => id !== undefined && lengthMm !== undefined)
      .map(reading => ({ label: '', ...reading })),
    governingReadingId: privateData.governingReadingId ?? null,
  };
}

export const DIMENSION_KIND = {
  label: 'Dimension',
  defaultStyle: {
    color: INK_COLORS.blue,
    width: 1.5,
    opacity: 1,
    fontSize: 14,
    capStyle: 'arrow',
  },
  styleFields: ['color', 'width', 'opacity', 'fontSize', 'capStyle'],
  completeDraft: draft => ({
    scale: null,
    isOverPhoto: false,
    dNumber: null,
    legs: [
      { trim: 0, tags: [] },
      { trim: 0, tags: [] },
    ],
    readings: [],
    governingReadingId: null,
    ...draft,
    geometry: { orientation: 'aligned', offset: 0, ...draft.geometry },
  }),
  buildDisplayList: buildDimensionDisplayList,
  getHandles,
  moveHandle,
  getText: (markup, units) => formatCaption(summarizeDimension(markup), units),
  getValueText(markup, units) {
    const summary = summarizeDimension(markup);
    return summary.leadingReading && formatLeadingValue(summary, units);
  },
  getMeasuredLengthMm: markup => summarizeDimension(markup).measuredMm,
  writeAnnotation,
  readAnnotation,
};
