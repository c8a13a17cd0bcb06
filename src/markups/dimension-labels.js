// The caption and the comparison of a dimension, and their positions in the frame of its layout.
// Constants in em are multiples of style.fontSize.
import { clampNumber } from '../core/clamp.js';
import { INK_COLORS } from './colors.js';
import {
  formatCaption,
  formatDNumber,
  formatLeadingValue,
  formatMeasuredRemark,
  formatReading,
  formatSignedDeviation,
  summarizeDimension,
} from './dimension-summary.js';
import { getLabelRect, measureLabel } from './labels.js';

const SMALL_FONT_SIZE_EM = 0.78;
const LABEL_DISTANCE_EM = 1.15;
const STACKED_LABEL_DISTANCE_EM = 1.15;
const TAG_DISTANCE_EM = 0.95;
const TAG_GAP_EM = 0.35;
// Keeps a leader's dot off the caps.
const LEADER_END_CLEARANCE_EM = 1.5;

/** Returns the drawing's own value where it is not the leading one, such as `dwg 10'-6" (−3/8")`, or null. */
function formatComparison(summary, units) {
  const { drawingReading, deviation, isField } = summary;
  if (!drawingReading) return null;
  if (deviation?.level === 'quiet')
    return `${formatMeasuredRemark(summary, units)} (within plot accuracy)`;
  const valueText = formatReading(drawingReading, units);
  if (
    !isField &&
    !deviation &&
    valueText === formatLeadingValue(summary, units)
  )
    return null;
  const text = `${isField ? 'dwg' : 'printed'} ${valueText}`;
  return deviation
    ? `${text} (${formatSignedDeviation(summary, units)})`
    : text;
}

const createSmallLabel = (text, style) => ({
  ...style,
  text,
  fontSize: style.fontSize * SMALL_FONT_SIZE_EM,
});

export function createDimensionLabels(markup, units) {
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

/** Returns the distance from the dimension line to the centre of a label that is next to it. */
export const getLabelDistance = ({ fontSize, width }) =>
  LABEL_DISTANCE_EM * fontSize + width / 2;

/** `offset` is the centre of the row nearest to the line, so that a second row grows away from the line. */
function getStackedCenters({ caption, comparison }, [x, y]) {
  const rowDistance = comparison
    ? STACKED_LABEL_DISTANCE_EM * caption.fontSize
    : 0;
  const captionY = y > 0 ? y + rowDistance : y;
  return [
    [x, captionY],
    [x, captionY - rowDistance],
  ];
}

function getDefaultCenters(labels, { halfSpan, areLegsAbove }) {
  const distance = getLabelDistance(labels.caption);
  const innerLabel = areLegsAbove ? labels.caption : labels.comparison;
  if (!innerLabel || measureLabel(innerLabel) < 2 * halfSpan)
    return [
      [0, distance],
      [0, -distance],
    ];
  // A label that is wider than the span would cover the legs, so both go to the other side.
  return getStackedCenters(labels, [0, areLegsAbove ? -distance : distance]);
}

const createRow = (label, center) => ({
  label,
  center,
  rect: getLabelRect(label, center),
});

/** Returns the rows of the caption and the comparison. Without `offset`, they are at the middle of the line. */
export function getLabelRows(labels, layout, offset) {
  const centers = offset
    ? getStackedCenters(labels, offset)
    : getDefaultCenters(labels, layout);
  return [labels.caption, labels.comparison]
    .filter(Boolean)
    .map((label, index) => createRow(label, centers[index]));
}

/** Returns the segment from the dimension line to the nearest of the stacked `rows`. */
export function getLeaderSegment(rows, { halfSpan }) {
  const { center, rect } = rows[0].center[1] > 0 ? rows.at(-1) : rows[0];
  const maxX = Math.max(
    halfSpan - LEADER_END_CLEARANCE_EM * rows[0].label.fontSize,
    0,
  );
  const x = clampNumber(center[0], -maxX, maxX);
  return [
    [x, 0],
    [clampNumber(x, rect[0], rect[2]), clampNumber(0, rect[1], rect[3])],
  ];
}

/** Returns a row for each end that has tags. */
export function getTagRows(
  { legs, style },
  { halfSpan, endSigns, tailLength },
  { caption },
) {
  const gap = TAG_GAP_EM * style.fontSize;
  return legs.flatMap(({ tags }, index) => {
    if (tags.length === 0) return [];
    const label = createSmallLabel(tags.join(' '), style);
    const width = measureLabel(label);
    const isInside = measureLabel(caption) / 2 + width + 2 * gap < halfSpan;
    const [x, y] = isInside
      ? [
          halfSpan - gap - width / 2,
          TAG_DISTANCE_EM * style.fontSize + style.width / 2,
        ]
      : [halfSpan + tailLength + gap + width / 2, 0];
    return createRow(label, [endSigns[index] * x, y]);
  });
}
