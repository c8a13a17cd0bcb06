// The display list of a dimension. Constants in em are multiples of style.fontSize.
import { transformPoint } from '../geometry/matrix.js';
import { getDisplayAxes } from '../geometry/page-transform.js';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  getNormal,
  offsetPoint,
  scaleVector,
  subtractPoints,
} from '../geometry/point.js';
import { INK_COLORS } from './colors.js';
import { getDimensionLine } from './dimension-geometry.js';
import {
  formatCaption,
  formatDNumber,
  formatLeadingValue,
  formatReading,
  formatSignedDeviation,
  summarizeDimension,
} from './dimension-summary.js';
import { createStrokeItem } from './display-list.js';
import { createFrame, moveFrame } from './frames.js';
import { buildLabel, measureLabel } from './labels.js';
import { buildCap, getCapLength, getLineInset } from './line-caps.js';
import { createPolylineCommands } from './path-commands.js';

export const LEG_EXTENSION_EM = 0.48;

const SMALL_FONT_SIZE_EM = 0.78;
const LABEL_DISTANCE_EM = 1.15;
const STACKED_LABEL_DISTANCE_EM = 1.2;
const TAG_DISTANCE_EM = 0.95;
const TAG_GAP_EM = 0.35;
const MIN_SPAN_IN_CAP_LENGTHS = 2.6;
const OUTSIDE_TAIL_IN_CAP_LENGTHS = 1.6;
const ARROW_CAP_STYLES = ['arrow', 'open'];
// A dimension within about 3 degrees of vertical reads from bottom to top, whichever way it leans.
const VERTICAL_READING_BIAS = 0.05;

const createLineItem = (points, style) =>
  createStrokeItem(createPolylineCommands(points), style, { isRound: false });

/** Returns the frame at the middle of the dimension line in which text is upright, and the measures within it. */
function getLayout({ geometry, style }, page) {
  const { axis, normal, span, lineEnds } = getDimensionLine(geometry);
  const { right, up } = getDisplayAxes(page.rotation);
  const isAxisReadable =
    getDotProduct(axis, right) +
      VERTICAL_READING_BIAS * getDotProduct(axis, up) >
    0;
  const direction = isAxisReadable ? axis : scaleVector(axis, -1);
  const center = getMidpoint(lineEnds[0], lineEnds[1]);
  const capLength = getCapLength(style);
  const areCapsOutside =
    ARROW_CAP_STYLES.includes(style.capStyle) &&
    Math.abs(span) < MIN_SPAN_IN_CAP_LENGTHS * capLength;
  const towardPoints = subtractPoints(
    getMidpoint(geometry.points[0], geometry.points[1]),
    center,
  );
  return {
    normal,
    lineEnds,
    direction,
    frame: createFrame(center, direction),
    halfSpan: Math.abs(span) / 2,
    // The sign of the frame's x coordinate at legs[0] and at legs[1].
    endSigns: isAxisReadable === span >= 0 ? [-1, 1] : [1, -1],
    areLegsAbove:
      getDotProduct(towardPoints, getNormal(direction)) >
      LEG_EXTENSION_EM * style.fontSize,
    areCapsOutside,
    tailLength: areCapsOutside ? OUTSIDE_TAIL_IN_CAP_LENGTHS * capLength : 0,
  };
}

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

function buildLineWithCaps(
  style,
  { frame, direction, halfSpan, areCapsOutside, tailLength },
) {
  const halfLength = areCapsOutside
    ? halfSpan + tailLength
    : halfSpan - getLineInset(style);
  const getLinePoint = x => transformPoint(frame, [x, 0]);
  return [
    createLineItem(
      [getLinePoint(-halfLength), getLinePoint(halfLength)],
      style,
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

/** Returns the drawing's own value where it is not the leading one, such as `dwg 10'-6" (−3/8")`, or null. */
function formatComparison(summary, units) {
  const { drawingReading, deviation, isField } = summary;
  if (!drawingReading) return null;
  const valueText = formatReading(drawingReading, units);
  if (
    !isField &&
    !deviation &&
    valueText === formatLeadingValue(summary, units)
  )
    return null;
  const text = `${isField ? 'dwg' : 'printed'} ${valueText}`;
  if (!deviation) return text;
  const remark =
    deviation.level === 'quiet'
      ? 'within plot accuracy'
      : formatSignedDeviation(summary, units);
  return `${text} (${remark})`;
}

const createSmallLabel = (text, style) => ({
  ...style,
  text,
  fontSize: style.fontSize * SMALL_FONT_SIZE_EM,
});

/** Returns the frame's y coordinates of the caption and the comparison. */
function getLabelHeights({ caption, comparison }, { halfSpan, areLegsAbove }) {
  const near = LABEL_DISTANCE_EM * caption.fontSize + caption.width / 2;
  const far = near + STACKED_LABEL_DISTANCE_EM * caption.fontSize;
  const innerLabel = areLegsAbove ? caption : comparison;
  if (!innerLabel || measureLabel(innerLabel) < 2 * halfSpan)
    return [near, -near];
  // A label that is wider than the span would cover the legs, so both go to the other side.
  return areLegsAbove ? [-near, -far] : [far, near];
}

function buildTags(
  { legs, style },
  { frame, halfSpan, endSigns, tailLength },
  captionWidth,
) {
  const gap = TAG_GAP_EM * style.fontSize;
  return legs.flatMap(({ tags }, index) => {
    if (tags.length === 0) return [];
    const label = createSmallLabel(tags.join(' '), style);
    const width = measureLabel(label);
    const isInside = captionWidth / 2 + width + 2 * gap < halfSpan;
    const [x, y] = isInside
      ? [
          halfSpan - gap - width / 2,
          TAG_DISTANCE_EM * style.fontSize + style.width / 2,
        ]
      : [halfSpan + tailLength + gap + width / 2, 0];
    return buildLabel(label, moveFrame(frame, [endSigns[index] * x, y]));
  });
}

function createLabels(markup, units) {
  const summary = summarizeDimension(markup);
  // If its photo is deleted or moved away, the reading must not pass for one of the linework below.
  const comparisonText =
    markup.isOverPhoto && summary.isField && !summary.drawingReading
      ? 'on photo'
      : formatComparison(summary, units);
  const color =
    summary.deviation?.level === 'flagged' ? INK_COLORS.amber : INK_COLORS.gray;
  return {
    caption: {
      ...markup.style,
      text: formatCaption(summary, units),
      badgeText: formatDNumber(markup),
    },
    comparison:
      comparisonText &&
      createSmallLabel(comparisonText, { ...markup.style, color }),
  };
}

export function buildDimensionDisplayList(markup, { page, units }) {
  const layout = getLayout(markup, page);
  const labels = createLabels(markup, units);
  const [captionY, comparisonY] = getLabelHeights(labels, layout);
  return [
    ...buildLegs(markup, layout),
    ...buildLineWithCaps(markup.style, layout),
    ...buildTags(markup, layout, measureLabel(labels.caption)),
    ...buildLabel(labels.caption, moveFrame(layout.frame, [0, captionY])),
    ...(labels.comparison
      ? buildLabel(labels.comparison, moveFrame(layout.frame, [0, comparisonY]))
      : []),
  ];
}
