import { isMeasurable } from './scale.js';
import { findRegion, listScales } from './sheet-scale.js';
import { agreesWithRatio } from './verification/ratio-fit.js';

const FONT_SIZE_TOLERANCE = 0.1;

/** Returns the measurable scales that can apply at `point`. */
function listScalesAt(layout, point) {
  const region = findRegion(layout, point);
  return region ? [region.scale].filter(isMeasurable) : listScales(layout);
}

const describeLabel = (
  {
    id,
    text,
    bounds,
    center,
    direction,
    width,
    fontSize,
    tags,
    lengthMm,
    bareNumber,
  },
  layout,
) => ({
  id,
  text,
  bounds,
  center,
  direction,
  width,
  fontSize,
  tags: [...new Set(tags)],
  printedLengthMm: lengthMm,
  ...(bareNumber && {
    bareNumber,
    printedScale: listScalesAt(layout, center)[0],
  }),
});

const isConfirmed = (label, layout) =>
  listScalesAt(layout, label.midpoint).some(({ ratio }) =>
    agreesWithRatio(label, ratio),
  );

/**
 * Splits `labels` into `printedDimensions`, with a span, and `unclearDimensions`. A span that drafting
 * convention does not settle is kept only if the scale confirms it. The value never selects a span.
 */
export function listCaptureTargets(labels, layout) {
  const clearLabels = new Set(
    labels.filter(
      label => label.start && (label.isCertain || isConfirmed(label, layout)),
    ),
  );
  // A bare number is a room, grid or sheet number unless the sheet has dimensions that look like it.
  const bareLabels = [...clearLabels].filter(({ bareNumber }) => bareNumber);
  const bareFontSizes = bareLabels.some(({ isCertain }) => isCertain)
    ? [...new Set(bareLabels.map(({ fontSize }) => fontSize))]
    : [];
  const targets = labels.filter(
    ({ bareNumber, fontSize }) =>
      !bareNumber ||
      bareFontSizes.some(
        size => Math.abs(size / fontSize - 1) <= FONT_SIZE_TOLERANCE,
      ),
  );
  return {
    printedDimensions: targets
      .filter(label => clearLabels.has(label))
      .map(label => ({
        ...describeLabel(label, layout),
        start: label.start,
        end: label.end,
        witnessPoints: label.witnessPoints,
      })),
    unclearDimensions: targets
      .filter(label => !clearLabels.has(label) && !label.hasDescription)
      .map(label => describeLabel(label, layout)),
  };
}
