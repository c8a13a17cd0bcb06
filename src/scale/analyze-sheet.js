import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';
import { listCaptureTargets } from './capture-targets.js';
import { selectCertainDimensions } from './dimensions/find-dimensions.js';
import { NOT_TO_SCALE } from './scale.js';
import {
  coversPage,
  createViewClaims,
  createViewportClaims,
} from './verification/claims.js';
import { readEvidence } from './verification/evidence.js';
import { buildLayout } from './verification/layout.js';
import { proposeLayout, proposeViewport } from './verification/proposal.js';
import {
  findStandardRatio,
  getSampleRatio,
  agreesWithRatio,
  isProven,
} from './verification/ratio-fit.js';
import { assignViewScales } from './verification/view-scales.js';
import { addViewportInsets } from './verification/viewport-insets.js';
import { findViews } from './views/find-views.js';

// Neighbouring drafting scales, such as 1:20 and 1:25, differ by at least this factor.
const MIN_SCALE_STEP = 1.2;

const isScaleStepApart = (a, b) => Math.max(a / b, b / a) >= MIN_SCALE_STEP;

/** Dividing a sheet into views is needed only if its evidence disagrees. */
function mayHaveSeveralScales({ notes, notToScaleNotes, dimensions, fits }) {
  const certainDimensions = selectCertainDimensions(dimensions);
  const noteRatio = notes[0]?.pageRatio;
  const mainRatio =
    fits[0]?.ratio ?? noteRatio ?? certainDimensions.map(getSampleRatio)[0];
  if (!mainRatio) return false;
  const isAtOtherScale = dimension =>
    !agreesWithRatio(dimension, mainRatio) &&
    isScaleStepApart(getSampleRatio(dimension), mainRatio);
  // A ratio that is no drafting scale comes from resizing the whole sheet.
  const isResized = isProven(fits[0]) && !findStandardRatio(fits[0]);
  return (
    notToScaleNotes.length > 0 ||
    notes.some(({ pageRatio }) => pageRatio !== noteRatio) ||
    fits.length > 1 ||
    certainDimensions.some(isAtOtherScale) ||
    (!isResized && isScaleStepApart(noteRatio ?? mainRatio, mainRatio))
  );
}

/** Returns the sheet's `views`, each with its `claim` and `scale`, and the distinct `claims`, best supported first. */
async function findScaledViews(evidence, sheet, desktopViewports) {
  const { notes, notToScaleNotes, dimensions, fits } = evidence;
  const unscaledViews = mayHaveSeveralScales(evidence)
    ? await findViews({
        ...sheet,
        notes: [...notes, ...notToScaleNotes],
        dimensions,
      })
    : [{ rect: null, note: notes[0], dimensions }];
  const views = assignViewScales({
    views: unscaledViews,
    notes,
    fits,
    viewports: desktopViewports.filter(
      ({ rect }) => !coversPage(rect, sheet.page),
    ),
  });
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

const findNoteClaim = (views, noteId) =>
  views.find(({ note, claim }) => claim && note?.id === noteId).claim;

/**
 * Reads what a sheet says about its scale. Returns its `notes`, the `claims` for the scale panel,
 * the `layout` (a SheetScale with every view at its own scale, or null), the one-tap `proposal` or
 * null, and `printedDimensions` and `unclearDimensions` for Capture. `views` and `hasNotToScaleNote`
 * are for adopt-calibration.js and transfer-scale.js. Rejects with ABORTED.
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
  const { views, claims } = await findScaledViews(
    evidence,
    sheet,
    desktopViewports,
  );
  const viewportClaims = createViewportClaims({
    desktopViewports,
    otherClaims: claims,
    dimensions: evidence.dimensions,
    page,
  });
  const layout = addViewportInsets({
    layout: buildLayout(views, evidence.notToScaleNotes),
    viewportClaims,
    desktopViewports,
    page,
  });
  return {
    notes: evidence.notes.map(({ id, text, bounds, ratio, unit }) => ({
      id,
      text,
      bounds,
      ratio,
      unit,
      claimId: findNoteClaim(views, id).id,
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
