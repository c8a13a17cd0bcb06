// The /Line annotation of a dimension.
import { getDisplayAxes } from '../../geometry/page-transform.js';
import {
  getDistance,
  getDotProduct,
  offsetPoint,
  subtractPoints,
} from '../../geometry/point.js';
import { getDict, getNumber } from '../../pdf/pdf-objects.js';
import { getDimensionLine, getOffsetOfPoint } from '../dimension-geometry.js';
import { LEG_EXTENSION_EM } from '../dimension-layout.js';
import { formatCaption, summarizeDimension } from '../dimension-summary.js';
import { getLineEnding } from '../line-caps.js';
import {
  contradictsLength,
  hasAdjustedValue,
  parseCaption,
} from './desktop-captions.js';
import {
  encodeColor,
  readContents,
  readPoints,
  readTime,
} from './entry-values.js';
import { readScale, writeMeasurementEntries } from './measure.js';
import {
  encodeDefaultStyle,
  readCappedLineStyle,
  writeLineStyle,
} from './style-entries.js';

// Desktop programs round coordinates to about six significant digits.
const AXIS_TOLERANCE_PT = 0.02;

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
  const alignedGeometry = { points, rotation, orientation: 'aligned', offset };
  if (!projection?.axis) return alignedGeometry;

  const [start, end] = points;
  const isHorizontal =
    getDotProduct(projection.axis, getDisplayAxes(rotation).right) !== 0;
  const projectedGeometry = {
    ...alignedGeometry,
    orientation: isHorizontal ? 'horizontal' : 'vertical',
  };
  const { normal, span } = getDimensionLine(projectedGeometry);
  const wasReshaped =
    Math.abs(getDotProduct(subtractPoints(end, start), normal)) >
    AXIS_TOLERANCE_PT;
  if (wasReshaped) return alignedGeometry;
  // Subtracting from 0 avoids a negative zero.
  const orientDistance = distance => (span < 0 ? 0 - distance : distance);
  return {
    ...projectedGeometry,
    points: [
      start,
      offsetPoint(end, normal, orientDistance(projection.endOffset ?? 0)),
    ],
    offset: orientDistance(offset),
  };
}

export function writeDimension(markup, { units }) {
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
  const summary = summarizeDimension(markup);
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
        summary.isField ? null : scale,
        units,
      ),
    },
    privateData: {
      scale,
      projection,
      labelPosition: markup.geometry.labelPosition,
      dNumber,
      previousDNumber,
      legs,
      readings,
      governingReadingId,
      isOverPhoto,
      caption: { text: formatCaption(summary, units), unit: units.unit },
    },
  };
}

/** Returns the length that a desktop user typed over our caption, or null. A caption that restates `measuredMm` was not typed. */
function readTypedCaption({ dict, privateData: { caption } }, measuredMm) {
  const text = readContents(dict).trim();
  const isTyped =
    caption &&
    text !== caption.text &&
    (!getDict(dict, 'Measure') || contradictsLength(dict, measuredMm));
  return isTyped
    ? parseCaption(text.replace(/\bFIELD\b/i, ''), caption.unit)
    : null;
}

/** A length typed over the caption is what the desktop program prints, so it governs. */
function readReadings(annotation, measuredMm) {
  const { dict, privateData } = annotation;
  const { governingReadingId = null } = privateData;
  const readings = (privateData.readings ?? [])
    .filter(({ id, lengthMm }) => id !== undefined && lengthMm !== undefined)
    .map(reading => ({ label: '', ...reading }));
  const lengthMm = readTypedCaption(annotation, measuredMm);
  if (!lengthMm) return { readings, governingReadingId };
  const reading = {
    id: `desktop-${privateData.id}-${lengthMm}`,
    label: 'Edited on desktop',
    lengthMm,
    source: 'typed',
    createdAt: readTime(dict, 'M'),
  };
  return {
    readings: [...readings.filter(({ id }) => id !== reading.id), reading],
    governingReadingId: reading.id,
  };
}

export function readDimension(annotation, page) {
  const { dict, subtype, privateData } = annotation;
  const points = subtype === 'Line' ? readPoints(dict, 'L') : [];
  if (points.length !== 2) return null;
  const scale = readScale(annotation, page);
  const measuredMm = getDistance(...points) * scale?.mmPerPoint;
  const isLive =
    privateData.kind === 'dimension' ||
    (scale && !hasAdjustedValue(dict) && !contradictsLength(dict, measuredMm));
  if (!isLive) return null;
  const { labelPosition } = privateData;
  const { startCapStyle, ...style } = readCappedLineStyle(dict);
  return {
    geometry: {
      ...readGeometry(annotation, page),
      ...(labelPosition?.offset && { labelPosition }),
    },
    style,
    scale,
    isOverPhoto: privateData.isOverPhoto ?? false,
    legs: [0, 1].map(index => ({
      trim: 0,
      tags: [],
      ...privateData.legs?.[index],
    })),
    ...readReadings(annotation, measuredMm),
  };
}
