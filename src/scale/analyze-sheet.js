import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';
import { listCaptureTargets } from './capture-targets.js';
import { createViewClaims, createViewportClaims } from './claims.js';
import { selectCertain } from './dimensions/find-dimensions.js';
import { readEvidence } from './evidence.js';
import { buildLayout } from './layout.js';
import { proposeLayout, proposeViewport } from './proposal.js';
import { getSampleRatio, isAgreeing } from './ratio-fit.js';
import { NOT_TO_SCALE } from './scale.js';
import { assignViewScales } from './view-scales.js';
import { findViews } from './views/find-views.js';

// Neighbouring drafting scales, such as 1:20 and 1:25, differ by at least this factor.
const MIN_SCALE_STEP = 1.2;

function mayHaveSeveralScales({ notes, notToScaleNotes, dimensions, fits }) {
  const certainDimensions = selectCertain(dimensions);
  const mainRatio =
    fits[0]?.ratio ??
    notes[0]?.pageRatio ??
    certainDimensions.map(getSampleRatio)[0];
  if (!mainRatio) return false;
  const isAtOtherScale = dimension => {
    const factor = getSampleRatio(dimension) / mainRatio;
    return (
      Math.max(factor, 1 / factor) >= MIN_SCALE_STEP &&
      !isAgreeing(dimension, mainRatio)
    );
  };
  return (
    notToScaleNotes.length > 0 ||
    notes.some(({ pageRatio }) => pageRatio !== notes[0].pageRatio) ||
    fits.length > 1 ||
    certainDimensions.some(isAtOtherScale) ||
    // Sheets are often reduced and seldom enlarged, so this is more likely an untitled detail.
    notes[0]?.pageRatio / mainRatio >= MIN_SCALE_STEP
  );
}

/** Returns the sheet's `views`, each with its `claim` and `scale`, and the distinct `claims`, best supported first. */
async function findScaledViews(evidence, sheet) {
  const { notes, notToScaleNotes, dimensions, fits } = evidence;
  const unscaledViews = mayHaveSeveralScales(evidence)
    ? await findViews({
        ...sheet,
        notes: [...notes, ...notToScaleNotes],
        dimensions,
      })
    : [{ rect: null, note: notes[0], dimensions }];
  const views = assignViewScales({ views: unscaledViews, notes, fits });
  const claimsByHypothesis = createViewClaims(views, sheet.page);
  return {
    views: views.map(({ hypothesis, ...view }) => {
      const claim = claimsByHypothesis.get(hypothesis);
      return {
        ...view,
        claim,
        scale: hypothesis === null ? NOT_TO_SCALE : claim?.scale,
      };
    }),
    claims: [...claimsByHypothesis.values()].sort(
      (a, b) => b.dimensionCount - a.dimensionCount,
    ),
  };
}

/**
 * Reads what a sheet says about its scale. Returns its `notes`, the `claims` for the scale panel,
 * the `layout` (a SheetScale with every view at its own scale, or null), the one-tap `proposal` or
 * null, and `printedDimensions` and `unclearDimensions` for Capture. `views` and `hasNotToScaleNote`
 * are for adopt-scale.js. Rejects with ABORTED.
 */
export async function analyzeSheet({
  linework,
  page,
  units,
  desktopViewports = [],
  signal,
}) {
  throwIfAborted(signal);
  const sheet = { linework, page, slicer: createTimeSlicer({ signal }) };
  const evidence = await readEvidence({ ...sheet, units });
  const { views, claims } = await findScaledViews(evidence, sheet);
  const layout = buildLayout(views, evidence.notToScaleNotes);
  const viewportClaims = createViewportClaims({
    desktopViewports,
    otherClaims: claims,
    dimensions: evidence.dimensions,
    page,
  });
  return {
    notes: evidence.notes.map(({ id, text, bounds, ratio, unit }) => ({
      id,
      text,
      bounds,
      ratio,
      unit,
      claimId: views.find(({ note }) => note?.id === id).claim.id,
    })),
    claims: [...claims, ...viewportClaims],
    layout,
    proposal: layout
      ? proposeLayout({ layout, views, claims })
      : proposeViewport(viewportClaims),
    ...listCaptureTargets(evidence.labels, layout),
    views: views
      .filter(({ isNoteOnly }) => !isNoteOnly)
      .map(({ rect, dimensions }) => ({ rect, dimensions })),
    hasNotToScaleNote: evidence.notToScaleNotes.length > 0,
  };
}
