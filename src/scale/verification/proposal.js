import { adoptClaim } from '../adopt-scale.js';
import { getPrintPercent } from '../scale.js';
import { listScales } from '../sheet-scale.js';

const UNCERTAIN_VERDICTS = ['contradicted', 'other-paper'];

function createProposal(sheetScale, claims) {
  return {
    sheetScale,
    scaleCount: listScales(sheetScale).length,
    dimensionCount: claims.reduce(
      (sum, { dimensionCount }) => sum + dimensionCount,
      0,
    ),
    printPercent: getPrintPercent(claims[0].scale),
  };
}

/** Returns null on weak evidence: a doubtful note, or notes that conflict with no dimension to decide. */
export function proposeLayout({ layout, views, claims }) {
  const hasView = claim =>
    views.some(view => view.claim === claim && !view.isNoteOnly);
  const isDecided =
    claims.length === 1 ||
    claims.some(({ dimensionCount }) => dimensionCount > 0) ||
    claims.every(hasView);
  const isUncertain = claims.some(({ verdict }) =>
    UNCERTAIN_VERDICTS.includes(verdict),
  );
  return isDecided && !isUncertain ? createProposal(layout, claims) : null;
}

/** Proposes a lone desktop scale that dimensions confirm, or that a person set for the whole page. */
export function proposeViewport(claims) {
  if (claims.length !== 1) return null;
  const [{ verdict, rects }] = claims;
  return verdict === 'confirmed' || (verdict === 'unverified' && !rects)
    ? createProposal(adoptClaim({ layout: null, claims }, claims[0]), claims)
    : null;
}
