// The display list of a dimension. Constants in em are multiples of style.fontSize.
import { invertMatrix, transformPoint } from '../geometry/matrix.js';
import {
  getDirection,
  getDistance,
  offsetPoint,
  scaleVector,
} from '../geometry/point.js';
import { transformRect } from '../geometry/rect.js';
import {
  createDimensionLabels,
  getLabelRows,
  getLeaderSegment,
  getTagRows,
} from './dimension-labels.js';
import { getDimensionLayout, LEG_EXTENSION_EM } from './dimension-layout.js';
import { summarizeDimension } from './dimension-summary.js';
import { createFillItem, createStrokeItem } from './display-list.js';
import { moveFrame } from './frames.js';
import { buildLabel } from './labels.js';
import { buildCap, getLineInset } from './line-caps.js';
import {
  createCircleCommands,
  createPolylineCommands,
} from './path-commands.js';

const THIN_LINE_WIDTH_EM = 0.06;
const LEADER_DOT_RADIUS_EM = 0.13;
// Desktop programs round coordinates when they save.
const WITNESS_POINT_TOLERANCE_PT = 0.05;

const createLineItem = (points, style) =>
  createStrokeItem(createPolylineCommands(points), style, { isRound: false });

function buildLegs({ geometry, legs, style }, { normal, lineEnds }) {
  const extension = LEG_EXTENSION_EM * style.fontSize;
  return legs.map(({ trim }, index) => {
    const lineEnd = lineEnds[index];
    const point = geometry.points[index];
    const trimmedLength = getDistance(lineEnd, point) * (1 - trim);
    const towardPoint =
      trimmedLength > extension ? getDirection(lineEnd, point) : normal;
    return createLineItem(
      [
        offsetPoint(lineEnd, towardPoint, Math.max(trimmedLength, extension)),
        offsetPoint(lineEnd, towardPoint, -extension),
      ],
      style,
    );
  });
}

/** Returns the x ranges of the line, which has a gap where the printed value is set in it. */
function listLineRanges(frame, halfLength, textBounds) {
  if (textBounds) {
    const [left, bottom, right, top] = transformRect(
      invertMatrix(frame),
      textBounds,
    );
    const isTextInLine = Math.abs(bottom + top) < (top - bottom) / 2;
    if (isTextInLine && left > -halfLength && right < halfLength) {
      return [
        [-halfLength, left],
        [right, halfLength],
      ];
    }
  }
  return [[-halfLength, halfLength]];
}

function buildLineWithCaps(
  style,
  { frame, direction, halfSpan, areCapsOutside, tailLength },
  textBounds,
) {
  const halfLength = areCapsOutside
    ? halfSpan + tailLength
    : halfSpan - getLineInset(style);
  const getLinePoint = x => transformPoint(frame, [x, 0]);
  return [
    ...listLineRanges(frame, halfLength, textBounds).map(range =>
      createLineItem(range.map(getLinePoint), style),
    ),
    ...[-1, 1].flatMap(sign =>
      buildCap(
        getLinePoint(sign * halfSpan),
        scaleVector(direction, areCapsOutside ? -sign : sign),
        style,
      ),
    ),
  ];
}

const createThinLineItem = (points, style) =>
  createLineItem(points, {
    ...style,
    width: THIN_LINE_WIDTH_EM * style.fontSize,
  });

/** A displaced label can lie between two dimension lines, so a leader names its own. */
function buildLeader({ geometry, style }, layout, rows) {
  if (!geometry.labelPosition) return [];
  const points = getLeaderSegment(rows, layout).map(point =>
    transformPoint(layout.frame, point),
  );
  const dotRadius = LEADER_DOT_RADIUS_EM * style.fontSize + style.width / 2;
  return [
    createThinLineItem(points, style),
    createFillItem(createCircleCommands(points[0], dotRadius), style),
  ];
}

/** Strikes out a printed value that the field reading contradicts, unless the dimension has left its span. */
function buildStrikeout(
  { geometry, style },
  { isField, deviation, drawingReading },
) {
  const printedText = drawingReading?.printedText;
  if (!isField || !deviation || printedText?.centerline?.length !== 2)
    return [];
  const isAtPrintedSpan = printedText.witnessPoints?.some(witnessPoint =>
    geometry.points.some(
      point => getDistance(point, witnessPoint) < WITNESS_POINT_TOLERANCE_PT,
    ),
  );
  return isAtPrintedSpan
    ? [createThinLineItem(printedText.centerline, style)]
    : [];
}

export function buildDimensionDisplayList(markup, { page, units }) {
  const layout = getDimensionLayout(markup, page);
  const summary = summarizeDimension(markup);
  const labels = createDimensionLabels(markup, units);
  const rows = getLabelRows(
    labels,
    layout,
    markup.geometry.labelPosition?.offset,
  );
  return [
    ...buildLegs(markup, layout),
    ...buildLineWithCaps(
      markup.style,
      layout,
      summary.drawingReading?.printedText?.bounds,
    ),
    ...buildStrikeout(markup, summary),
    ...buildLeader(markup, layout, rows),
    ...[...getTagRows(markup, layout, labels), ...rows].flatMap(
      ({ label, center }) => buildLabel(label, moveFrame(layout.frame, center)),
    ),
  ];
}
