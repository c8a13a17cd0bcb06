// A claim is one row of the scale panel: a scale, where it comes from, and what the printed dimensions say about it.
import { getRectArea, isPointInRect } from '../../geometry/rect.js';
import { formatRatio } from '../../units/scale-note.js';
import { createScale, formatScale, getPrintPercent } from '../scale.js';
import {
  getSampleRatio,
  agreesWithRatio,
  isSimilarRatio,
  selectAgreeingSamples,
} from './ratio-fit.js';

// A smaller difference is a drafter's override and says nothing about the scale.
const MIN_CONTRADICTION = 0.02;
const MIN_WHOLE_SHEET_FRACTION = 0.9;

export const coversPage = (rect, { cropBox }) =>
  getRectArea(rect) >= MIN_WHOLE_SHEET_FRACTION * getRectArea(cropBox);

/** Returns the `agreeingDimensions` and a `verdict` of 'confirmed', 'contradicted' or 'unverified'. */
export function verifyRatio(ratio, dimensions) {
  const agreeingDimensions = selectAgreeingSamples(dimensions, ratio);
  const contradictingDimensions = dimensions.filter(
    dimension =>
      dimension.isCertain &&
      !agreesWithRatio(dimension, ratio) &&
      Math.abs(getSampleRatio(dimension) / ratio - 1) > MIN_CONTRADICTION,
  );
  if (contradictingDimensions.length > agreeingDimensions.length)
    return { agreeingDimensions, verdict: 'contradicted' };
  return {
    agreeingDimensions,
    verdict: agreeingDimensions.length > 0 ? 'confirmed' : 'unverified',
  };
}

/** Tests whether the dimensions of a view contradict the ratio of a scale or a hypothesis. */
export const isContradicted = ({ ratio }, { dimensions }) =>
  verifyRatio(ratio, dimensions).verdict === 'contradicted';

function refineVerdict(verdict, scale, note) {
  if (verdict === 'confirmed' && getPrintPercent(scale)) return 'corrected';
  return verdict === 'unverified' && note?.otherPaperSize
    ? 'other-paper'
    : verdict;
}

function createClaim({ ratio, unit, note }, dimensions, userUnit) {
  const { agreeingDimensions, verdict } = verifyRatio(ratio, dimensions);
  const scale = createScale({
    source: note ? 'note' : 'calibrated',
    ratio,
    unit,
    userUnit,
    dimensionCount: agreeingDimensions.length,
    ...(note && { noteRatio: note.ratio }),
  });
  const hasOnlyBareNumbers =
    agreeingDimensions.length > 0 &&
    agreeingDimensions.every(({ bareUnit }) => bareUnit);
  return {
    source: note ? 'note' : 'dimensions',
    label: formatRatio(note?.ratio ?? ratio, unit),
    scale,
    dimensionCount: agreeingDimensions.length,
    verdict: refineVerdict(verdict, scale, note),
    ...(hasOnlyBareNumbers && { bareUnit: agreeingDimensions[0].bareUnit }),
    ...(note?.otherPaperSize && { paperSize: note.otherPaperSize }),
  };
}

/** Returns a Map from each hypothesis of `views` to its claim. */
export function createViewClaims(views, { userUnit }) {
  const hypotheses = new Set(
    views.map(({ hypothesis }) => hypothesis).filter(Boolean),
  );
  return new Map(
    [...hypotheses].map((hypothesis, index) => {
      const dimensions = views
        .filter(view => view.hypothesis === hypothesis)
        .flatMap(view => view.dimensions);
      return [
        hypothesis,
        {
          id: `claim-${index}`,
          ...createClaim(hypothesis, dimensions, userUnit),
        },
      ];
    }),
  );
}

/**
 * Returns a claim for each desktop scale that is neither 1:1 (the paper itself) nor already among
 * `otherClaims`. Its `rects` are the viewports at that scale, or null if one covers the page.
 */
export function createViewportClaims({
  desktopViewports,
  otherClaims,
  dimensions,
  page,
}) {
  const claims = [];
  for (const { scale } of desktopViewports) {
    const hasSameRatio = other =>
      isSimilarRatio(other.scale.ratio, scale.ratio);
    if (
      isSimilarRatio(scale.ratio, 1) ||
      [...otherClaims, ...claims].some(hasSameRatio)
    )
      continue;
    const rects = desktopViewports.filter(hasSameRatio).map(({ rect }) => rect);
    const { agreeingDimensions, verdict } = verifyRatio(
      scale.ratio,
      dimensions.filter(({ midpoint }) =>
        rects.some(rect => isPointInRect(midpoint, rect)),
      ),
    );
    claims.push({
      id: `viewport-${claims.length}`,
      source: 'viewport',
      label: formatScale(scale),
      scale: { ...scale, dimensionCount: agreeingDimensions.length },
      dimensionCount: agreeingDimensions.length,
      verdict,
      rects: rects.some(rect => coversPage(rect, page)) ? null : rects,
    });
  }
  return claims;
}
