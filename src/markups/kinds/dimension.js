import { getMidpoint } from '../../geometry/point.js';
import {
  readDimension,
  writeDimension,
} from '../annotations/dimension-entries.js';
import { INK_COLORS } from '../colors.js';
import { buildDimensionDisplayList } from '../dimension-drawing.js';
import { getDimensionLine, getOffsetOfPoint } from '../dimension-geometry.js';
import {
  formatCaption,
  formatLeadingValue,
  summarizeDimension,
} from '../dimension-summary.js';
import { patchGeometry, replacePoint } from '../handles.js';

const SAME_SPAN_TOLERANCE_MM = 1;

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

function moveEnd(markup, handleId, point) {
  if (handleId === 'end') return replacePoint(markup, 1, point);
  const movedMarkup = replacePoint(markup, 0, point);
  // The offset is measured from the start, and a horizontal or vertical line must stay where it is.
  return markup.geometry.orientation === 'aligned'
    ? movedMarkup
    : moveLineThrough(
        movedMarkup,
        getDimensionLine(markup.geometry).lineEnds[0],
      );
}

const getPrintedErrorMm = ({ measuredMm, printedMm }) =>
  Math.abs(measuredMm - printedMm);

/**
 * A printed value names one span. While the measured value leads, leaving that span shows as a
 * deviation. Otherwise nothing would show it, so the value stays only if the span now fits it better.
 */
function keepsPrintedValue(originalMarkup, reshapedMarkup) {
  const summary = summarizeDimension(reshapedMarkup);
  return (
    summary.measuredMm !== null &&
    (!summary.isField ||
      getPrintedErrorMm(summary) <=
        getPrintedErrorMm(summarizeDimension(originalMarkup)) +
          SAME_SPAN_TOLERANCE_MM)
  );
}

function moveHandle(markup, handleId, point) {
  if (handleId === 'offset') return moveLineThrough(markup, point);
  const reshapedMarkup = moveEnd(markup, handleId, point);
  if (keepsPrintedValue(markup, reshapedMarkup)) return reshapedMarkup;
  const readings = markup.readings.filter(
    ({ source }) => source !== 'captured',
  );
  return { ...reshapedMarkup, readings };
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
  writeAnnotation: writeDimension,
  readAnnotation: readDimension,
};
