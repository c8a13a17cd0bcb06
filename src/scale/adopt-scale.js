// Turns the claim or note that the user picked into a SheetScale. No view takes another view's scale.
import { addRegion, ensureRegionSize } from './sheet-scale.js';

// Covers the rounding of coordinates in the saved file.
const SAME_RECT_TOLERANCE_PT = 0.05;

const addViewportRegions = (sheetScale, { rects, scale }) =>
  (rects ?? []).reduce(
    (result, rect) =>
      addRegion(result, { rect: ensureRegionSize(rect), scale }),
    sheetScale,
  );

/** A note or the dimensions bring the whole layout with them. A desktop scale covers only its own viewports. */
export function adoptClaim({ layout, claims }, claim) {
  if (claim.source !== 'viewport') return layout;
  if (claim.rects) return addViewportRegions(layout, claim);
  return claims
    .filter(({ verdict }) => verdict !== 'contradicted')
    .reduce(addViewportRegions, {
      scale: claim.scale,
      regions: layout?.regions ?? [],
    });
}

export function adoptNote(analysis, note) {
  return adoptClaim(
    analysis,
    analysis.claims.find(({ id }) => id === note.claimId),
  );
}

const isSameRect = (a, b) =>
  a.every(
    (value, index) => Math.abs(value - b[index]) < SAME_RECT_TOLERANCE_PT,
  );

/**
 * Returns `adoptedSheetScale` with the regions of `sheetScale` that the user drew or resized. They
 * mark views that the analysis cannot see, so adopting a note must not remove them.
 */
export function keepUserRegions({ analysis, sheetScale, adoptedSheetScale }) {
  const analyzedRects = [
    ...(analysis?.layout?.regions ?? []).map(({ rect }) => rect),
    ...(analysis?.claims ?? []).flatMap(({ rects }) => rects ?? []),
  ];
  return (sheetScale?.regions ?? [])
    .filter(({ rect }) => !analyzedRects.some(other => isSameRect(rect, other)))
    .reduce(addRegion, adoptedSheetScale);
}
