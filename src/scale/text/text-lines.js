// Joins the text runs of a sheet into lines. Distances named *_EM are in font sizes.
import {
  getDotProduct,
  getNormal,
  offsetPoint,
  projectOntoAxis,
} from '../../geometry/point.js';
import { getBoundingRect } from '../../geometry/rect.js';

const MIN_DIRECTION_COSINE = 0.999;
const MAX_JOIN_GAP_EM = 0.9;
// Stroke fonts have wide spaces, and `2 1/2"` must not fall apart into `2` and `1/2"`.
const MAX_MIXED_NUMBER_GAP_EM = 2;
const MAX_JOIN_OVERLAP_EM = 0.5;
const MIN_SPACE_EM = 0.2;
const MAX_BASELINE_SHIFT_EM = 0.25;
const MAX_FRACTION_SHIFT_EM = 0.9;
const NUMERATOR_RISE_RANGE_EM = [0.15, 1.9];
const CAP_HEIGHT_EM = 0.72;
const BOUNDS_PADDING_EM = 0.15;

const NUMERATOR_PATTERN = /^(\d{1,2})[/⁄]?$/;
const INCH_FRACTION_PATTERN = /^\d+\/\d+["”″][^=]*$/;
const SLASH_PATTERN = /^[/⁄]$/;
const DENOMINATOR_PATTERN = /^[/⁄]? ?(2|4|8|16|32|64)(?!\d)/;

const isParallel = (a, b) =>
  getDotProduct(a.direction, b.direction) >= MIN_DIRECTION_COSINE;

/** Returns one run such as `11/16"` for a stacked or diagonal fraction, or null if the runs are none. */
function mergeFraction(numerator, denominator) {
  const numeratorMatch = NUMERATOR_PATTERN.exec(numerator.text);
  const denominatorMatch =
    numeratorMatch && denominator && DENOMINATOR_PATTERN.exec(denominator.text);
  if (
    !denominatorMatch ||
    Number(numeratorMatch[1]) >= Number(denominatorMatch[1])
  )
    return null;
  const { fontSize, direction } = denominator;
  const { along, across: rise } = projectOntoAxis(
    denominator,
    numerator.origin,
  );
  const isFraction =
    isParallel(numerator, denominator) &&
    rise >= NUMERATOR_RISE_RANGE_EM[0] * fontSize &&
    rise <= NUMERATOR_RISE_RANGE_EM[1] * fontSize &&
    along <= fontSize &&
    along + numerator.width >= -fontSize;
  if (!isFraction) return null;

  const start = Math.min(along, 0);
  const fraction = `${numeratorMatch[1]}/${denominatorMatch[1]}`;
  const baselineStart = offsetPoint(denominator.origin, direction, start);
  return {
    ...denominator,
    isFraction: true,
    text: fraction + denominator.text.slice(denominatorMatch[0].length),
    origin: offsetPoint(baselineStart, getNormal(direction), rise / 2),
    width: denominator.width - start,
    offsets: [
      ...Array(fraction.length).fill(0),
      ...denominator.offsets
        .slice(denominatorMatch[0].length)
        .map(value => value - start),
    ],
  };
}

function mergeFractions(runs) {
  const mergedRuns = [];
  for (let index = 0; index < runs.length; index += 1) {
    const hasSlashRun = SLASH_PATTERN.test(runs[index + 1]?.text ?? '');
    const denominatorIndex = index + (hasSlashRun ? 2 : 1);
    const fraction = mergeFraction(runs[index], runs[denominatorIndex]);
    mergedRuns.push(fraction ?? runs[index]);
    if (fraction) index = denominatorIndex;
  }
  return mergedRuns;
}

/** Returns `line` continued by `run`, or null if `run` starts elsewhere. */
function appendRun(line, run) {
  if (line.isShx || run.isShx || !isParallel(line, run)) return null;
  const fontSize = Math.max(line.fontSize, run.fontSize);
  const { along, across } = projectOntoAxis(line, run.origin);
  const gapEm = (along - line.width) / fontSize;
  const maxShiftEm =
    line.isFraction || run.isFraction
      ? MAX_FRACTION_SHIFT_EM
      : MAX_BASELINE_SHIFT_EM;
  const isMixedNumber =
    /\d$/.test(line.text) && INCH_FRACTION_PATTERN.test(run.text);
  if (
    gapEm > (isMixedNumber ? MAX_MIXED_NUMBER_GAP_EM : MAX_JOIN_GAP_EM) ||
    gapEm < -MAX_JOIN_OVERLAP_EM ||
    Math.abs(across) > maxShiftEm * fontSize
  ) {
    return null;
  }
  const isBetweenDigits = /\d$/.test(line.text) && /^\d/.test(run.text);
  const separator = isBetweenDigits || gapEm > MIN_SPACE_EM ? ' ' : '';
  return {
    ...line,
    fontSize,
    text: line.text + separator + run.text,
    width: along + run.width,
    offsets: [
      ...line.offsets.slice(0, line.text.length + separator.length),
      ...run.offsets.map(offset => offset + along),
    ],
  };
}

/** Returns lines shaped like text runs, with each stacked or diagonal fraction spelled as `22 11/16"`. */
export async function joinTextRuns(textRuns, slicer) {
  const lines = [];
  for (const run of mergeFractions(
    textRuns.filter(({ fontSize }) => fontSize > 0),
  )) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const joinedLine = lines.length > 0 && appendRun(lines.at(-1), run);
    if (joinedLine) lines[lines.length - 1] = joinedLine;
    else lines.push(run);
  }
  return lines;
}

/** Returns `{ center, direction, width, fontSize, bounds }` for a range of the line's characters. */
export function getTextBox(line, startIndex = 0, endIndex = line.text.length) {
  const { origin, direction, fontSize, offsets } = line;
  const [start, end] = [offsets[startIndex], offsets[endIndex]];
  const getPoint = (along, acrossEm) =>
    offsetPoint(
      offsetPoint(origin, direction, along),
      getNormal(direction),
      acrossEm * fontSize,
    );
  const [bottomEm, topEm] = [
    -BOUNDS_PADDING_EM,
    CAP_HEIGHT_EM + BOUNDS_PADDING_EM,
  ];
  return {
    center: getPoint((start + end) / 2, CAP_HEIGHT_EM / 2),
    direction,
    width: end - start,
    fontSize,
    bounds: getBoundingRect([
      getPoint(start, bottomEm),
      getPoint(end, bottomEm),
      getPoint(start, topEm),
      getPoint(end, topEm),
    ]),
  };
}
