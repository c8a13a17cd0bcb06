// Recognizes ticks, dots and arrowheads on an axis. A shape is { kind, along, size, arrowSign }:
// `kind` is 'arrow', 'dot', 'slash' or 'backslash', and `arrowSign` is -1 or 1 for an arrow.
// Sizes named *_EM are in font sizes of the dimension text, so the rules hold at any print size.
import { getRectHeight, getRectWidth } from '../../geometry/rect.js';
import { CURVE_FLAG } from '../../linework/segment-flags.js';
import { COLLINEAR_TOLERANCE_PT, getLocalSegment } from './axis.js';

const MIN_SIZE_EM = 0.12;
const MAX_SIZE_EM = 2.6;
const MAX_DOT_SIZE_EM = 1.4;
const MAX_DOT_ASPECT_RATIO = 1.3;
const MIN_DOT_SEGMENT_COUNT = 4;
const MAX_SUBPATH_SEGMENT_COUNT = 128;
// A line that touches more than this runs through a fill pattern.
const MAX_SMALL_SEGMENT_COUNT = 1500;
const MAX_ECCENTRICITY = 0.15;
const MIN_TICK_SLANT = 0.6;
const MAX_DOT_SLANT = 0.2;
const MIN_DOT_ROUNDNESS = 0.35;
const ARROW_SLOPE_RANGE = [0.07, 1.1];
const TICK_SLOPE_RANGE = [0.5, 2];
const MAX_SIZE_DIFFERENCE = 0.2;

const isInRange = (value, [min, max]) => value >= min && value <= max;

const isSimilarSize = (a, b) =>
  Math.abs(a - b) <= MAX_SIZE_DIFFERENCE * Math.abs(a) + COLLINEAR_TOLERANCE_PT;

export const isSameStyle = (a, b) =>
  a.kind === b.kind && isSimilarSize(a.size, b.size);

const createTick = (along, size, slant) => ({
  kind: slant > 0 ? 'slash' : 'backslash',
  along,
  size,
  arrowSign: 0,
});

/** Returns the local segments of the subpath that holds `segment`, or null if it reaches beyond `maxSize`. */
function getSmallSubpath(linework, axis, { index, along1 }, maxSize) {
  const { pathIds } = linework;
  const segments = [];
  for (const step of [1, -1]) {
    let segmentIndex = step === 1 ? index : index - 1;
    for (; pathIds[segmentIndex] === pathIds[index]; segmentIndex += step) {
      const segment = getLocalSegment(linework, axis, segmentIndex);
      const extent = Math.max(
        Math.abs(segment.along1 - along1),
        Math.abs(segment.along2 - along1),
        Math.abs(segment.across1),
        Math.abs(segment.across2),
      );
      if (extent > maxSize || segments.length === MAX_SUBPATH_SEGMENT_COUNT) {
        return null;
      }
      segments.push(segment);
    }
  }
  return segments;
}

/** `slant` is 1 for "/", -1 for "\" and 0 for a symmetric shape. `roundness` is 0 if every edge is square to the axis. */
function measureSubpath(segments) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  let weight = 0;
  let slant = 0;
  let roundness = 0;
  for (const { along1, across1, along2, across2 } of segments) {
    box[0] = Math.min(box[0], along1, along2);
    box[1] = Math.min(box[1], across1, across2);
    box[2] = Math.max(box[2], along1, along2);
    box[3] = Math.max(box[3], across1, across2);
    const run = along2 - along1;
    const rise = across2 - across1;
    weight += (run * run + rise * rise) / 2;
    slant += run * rise;
    roundness += Math.abs(run * rise);
  }
  return { box, slant: slant / weight, roundness: roundness / weight };
}

/** Returns the tick or dot that `subpath` draws, or null. */
function classifySubpath(subpath, lineWidth, fontSize) {
  const { box, slant, roundness } = measureSubpath(subpath);
  const width = getRectWidth(box);
  const height = getRectHeight(box);
  const along = (box[0] + box[2]) / 2;
  const eccentricity = Math.abs(box[1] + box[3]) / 2;
  if (
    eccentricity > Math.max(MAX_ECCENTRICITY * height, COLLINEAR_TOLERANCE_PT)
  ) {
    return null;
  }
  if (height >= MIN_SIZE_EM * fontSize && Math.abs(slant) >= MIN_TICK_SLANT) {
    return createTick(along, height, slant);
  }
  const size = height + lineWidth;
  const isPenDot = Math.max(width, height) < lineWidth / 4;
  const isDisc =
    subpath.length >= MIN_DOT_SEGMENT_COUNT &&
    Math.max(width / height, height / width) <= MAX_DOT_ASPECT_RATIO &&
    Math.abs(slant) <= MAX_DOT_SLANT &&
    roundness >= MIN_DOT_ROUNDNESS;
  return (isPenDot || isDisc) &&
    isInRange(size / fontSize, [MIN_SIZE_EM, MAX_DOT_SIZE_EM])
    ? { kind: 'dot', along, size, arrowSign: 0 }
    : null;
}

/** Describes a segment that leaves the axis at a slant: one side of an arrowhead, or one half of a tick. */
function getBarb({ index, along1, across1, along2, across2 }, fontSize) {
  const isTipFirst = Math.abs(across1) < Math.abs(across2);
  const run = isTipFirst ? along2 - along1 : along1 - along2;
  const rise = isTipFirst ? across2 - across1 : across1 - across2;
  const slope = Math.abs(rise / run);
  const isBarb =
    Math.abs(isTipFirst ? across1 : across2) <= COLLINEAR_TOLERANCE_PT &&
    Math.abs(run) >= MIN_SIZE_EM * fontSize &&
    slope >= ARROW_SLOPE_RANGE[0];
  const tip = isTipFirst ? along1 : along2;
  return isBarb ? { index, tip, run, rise, slope } : null;
}

/** Mirrored barbs from one tip are an arrowhead, and opposite ones a tick drawn in halves. */
function classifyBarb({ tip, run, rise, slope }, lowerBarbs) {
  const hasLowerBarb = expectedRun =>
    lowerBarbs.some(
      lowerBarb =>
        Math.abs(lowerBarb.tip - tip) <= COLLINEAR_TOLERANCE_PT &&
        isSimilarSize(expectedRun, lowerBarb.run) &&
        isSimilarSize(-rise, lowerBarb.rise),
    );
  if (isInRange(slope, TICK_SLOPE_RANGE) && hasLowerBarb(-run)) {
    return createTick(tip, 2 * rise, run);
  }
  return isInRange(slope, ARROW_SLOPE_RANGE) && hasLowerBarb(run)
    ? {
        kind: 'arrow',
        along: tip,
        size: Math.abs(run),
        arrowSign: -Math.sign(run),
      }
    : null;
}

/** Every shape touches the axis with a short segment that is slanted or no more than a point. */
function mayBelongToShape({ along1, across1, along2, across2 }, maxSize) {
  const run = Math.abs(along2 - along1);
  const rise = Math.abs(across2 - across1);
  if (run > maxSize || rise > maxSize) return false;
  return (
    run + rise < COLLINEAR_TOLERANCE_PT ||
    Math.min(rise / run, run / rise) >= ARROW_SLOPE_RANGE[0]
  );
}

/** Returns the shapes among the local `segments` that lie on `axis`. */
export function findTerminatorShapes({ linework, axis, segments, fontSize }) {
  const { flags, lineWidths, pathIds } = linework;
  const maxSize = MAX_SIZE_EM * fontSize;
  const smallSegments = segments.filter(segment =>
    mayBelongToShape(segment, maxSize),
  );
  if (smallSegments.length > MAX_SMALL_SEGMENT_COUNT) return [];
  const barbs = smallSegments
    .filter(({ index }) => !(flags[index] & CURVE_FLAG))
    .map(segment => getBarb(segment, fontSize))
    .filter(Boolean);
  const lowerBarbs = barbs.filter(({ rise }) => rise < 0);

  const shapes = [];
  const visitedPathIds = new Set();
  for (const barb of barbs) {
    const shape = barb.rise > 0 && classifyBarb(barb, lowerBarbs);
    if (!shape) continue;
    shapes.push(shape);
    visitedPathIds.add(pathIds[barb.index]);
  }
  for (const segment of smallSegments) {
    if (visitedPathIds.has(pathIds[segment.index])) continue;
    visitedPathIds.add(pathIds[segment.index]);
    const subpath = getSmallSubpath(linework, axis, segment, maxSize);
    const shape =
      subpath && classifySubpath(subpath, lineWidths[segment.index], fontSize);
    if (shape) shapes.push(shape);
  }
  return shapes;
}
