// Fits scale ratios to samples of the form { lengthMm, paperPt }: a printed value and its span on paper.
import { MM_PER_INCH, MM_PER_POINT } from '../../units/constants.js';
import { STANDARD_RATIOS } from '../../units/scale-note.js';

// A ratio is proven once this many distinct values fit it.
const MIN_PROVING_VALUE_COUNT = 3;

const PLOT_ROUNDING_PT = 0.15;
// Drafters also round the printed value, at best to the nearest 1/16 inch.
const AGREEMENT_TOLERANCE_PT = 0.6;
const VALUE_ROUNDING_MM = MM_PER_INCH / 32;
// A shorter span agrees with too wide a range of ratios to count as evidence.
const MIN_EVIDENCE_SPAN_PT = 12;
const MIN_FIT_VALUE_COUNT = 2;
const MAX_FIT_COUNT = 12;
const SIMILAR_RATIO_TOLERANCE = 0.005;

export const isSimilarRatio = (a, b) =>
  Math.abs(a / b - 1) <= SIMILAR_RATIO_TOLERANCE;

const getResidualPt = ({ lengthMm, paperPt }, ratio) =>
  paperPt - lengthMm / (MM_PER_POINT * ratio);

export const getSampleRatio = ({ lengthMm, paperPt }) =>
  lengthMm / (MM_PER_POINT * paperPt);

/** Returns the [min, max] ratios that `sample` agrees with. */
function getRatioRange({ lengthMm, paperPt, roundingMm = VALUE_ROUNDING_MM }) {
  const getRatio = (extraMm, extraPt) =>
    (lengthMm + extraMm) / (MM_PER_POINT * Math.max(paperPt + extraPt, 0));
  return [
    Math.min(getRatio(0, AGREEMENT_TOLERANCE_PT), getRatio(-roundingMm, 0)),
    Math.max(getRatio(0, -AGREEMENT_TOLERANCE_PT), getRatio(roundingMm, 0)),
  ];
}

export function agreesWithRatio(sample, ratio) {
  const [min, max] = getRatioRange(sample);
  return ratio >= min && ratio <= max;
}

export const selectAgreeingSamples = (samples, ratio) =>
  samples.filter(sample => agreesWithRatio(sample, ratio));

const selectExactSamples = (samples, ratio) =>
  samples.filter(
    sample => Math.abs(getResidualPt(sample, ratio)) <= PLOT_ROUNDING_PT,
  );

const countDistinctValues = samples =>
  new Set(samples.map(sample => sample.lengthMm)).size;

/** Sweeps the samples' ranges for the ratio that the most distinct values agree with. */
function findMostSupportedRatio(samples) {
  const events = samples
    .flatMap(sample => {
      const [min, max] = getRatioRange(sample);
      return [
        { ratio: min, value: sample.lengthMm, countDelta: 1 },
        { ratio: max, value: sample.lengthMm, countDelta: -1 },
      ];
    })
    .sort((a, b) => a.ratio - b.ratio);
  const openCounts = new Map();
  let best = { ratio: NaN, valueCount: 0 };
  events.forEach(({ ratio, value, countDelta }, index) => {
    const openCount = (openCounts.get(value) ?? 0) + countDelta;
    if (openCount === 0) openCounts.delete(value);
    else openCounts.set(value, openCount);
    if (openCounts.size > best.valueCount) {
      best = {
        ratio: (ratio + events[index + 1].ratio) / 2,
        valueCount: openCounts.size,
      };
    }
  });
  return best;
}

function getWeightedMedianRatio(samples) {
  let remainingPt = samples.reduce((sum, { paperPt }) => sum + paperPt, 0) / 2;
  const median = [...samples]
    .sort((a, b) => getSampleRatio(a) - getSampleRatio(b))
    .find(({ paperPt }) => (remainingPt -= paperPt) <= 0);
  return getSampleRatio(median);
}

function getLeastSquaresRatio(samples) {
  let [numerator, denominator] = [0, 0];
  for (const { lengthMm, paperPt } of samples) {
    numerator += lengthMm * lengthMm;
    denominator += lengthMm * paperPt * MM_PER_POINT;
  }
  return numerator / denominator;
}

/**
 * Returns `{ ratio, valueCount, samples }` for the best supported ratio, or null. The ratio comes
 * from the samples around the median, so a rounded or overridden value does not shift it.
 */
export function fitRatio(samples) {
  const evidence = samples.filter(
    ({ paperPt }) => paperPt >= MIN_EVIDENCE_SPAN_PT,
  );
  const { ratio: initialRatio, valueCount } = findMostSupportedRatio(evidence);
  if (valueCount < MIN_FIT_VALUE_COUNT) return null;
  const inliers = selectAgreeingSamples(evidence, initialRatio);
  const ratio = getLeastSquaresRatio(
    selectExactSamples(inliers, getWeightedMedianRatio(inliers)),
  );
  return {
    ratio,
    valueCount,
    samples: samples.filter(
      sample =>
        agreesWithRatio(sample, ratio) || agreesWithRatio(sample, initialRatio),
    ),
  };
}

export const isProven = fit => fit?.valueCount >= MIN_PROVING_VALUE_COUNT;

/** Returns a fit for each group of samples that share a ratio, best supported first. */
export function fitRatios(samples) {
  const fits = [];
  let remaining = samples;
  while (fits.length < MAX_FIT_COUNT) {
    const fit = fitRatio(remaining);
    if (!fit) break;
    fits.push(fit);
    const fittedSamples = new Set(fit.samples);
    remaining = remaining.filter(sample => !fittedSamples.has(sample));
  }
  return fits;
}

/** Tests whether `ratio` misses several distinct values by more than plot rounding where `fit` meets them. */
export function isDisproved(ratio, fit) {
  const exactSamples = selectExactSamples(fit.samples, fit.ratio);
  const missedSamples = exactSamples.filter(
    sample => Math.abs(getResidualPt(sample, ratio)) > PLOT_ROUNDING_PT,
  );
  const isRejectedByMajority =
    selectAgreeingSamples(fit.samples, ratio).length < fit.samples.length / 2;
  return (
    isRejectedByMajority ||
    (countDistinctValues(exactSamples) >= MIN_PROVING_VALUE_COUNT &&
      countDistinctValues(missedSamples) >= MIN_FIT_VALUE_COUNT &&
      exactSamples.length > selectExactSamples(fit.samples, ratio).length)
  );
}

/** Returns the drafting scale that `fit` equals within its own scatter on a sheet printed at `printFactor`, or undefined. */
export function findStandardRatio(fit, printFactor = 1) {
  const longestPt = fit.samples.reduce(
    (max, { paperPt }) => Math.max(max, paperPt),
    0,
  );
  const meanResidualPt =
    fit.samples.reduce(
      (sum, sample) => sum + Math.abs(getResidualPt(sample, fit.ratio)),
      0,
    ) / fit.samples.length;
  const tolerance = Math.max(PLOT_ROUNDING_PT, 2 * meanResidualPt) / longestPt;
  return STANDARD_RATIOS.find(
    ratio => Math.abs(ratio / printFactor / fit.ratio - 1) <= tolerance,
  );
}
