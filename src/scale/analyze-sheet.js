import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';
import { adoptClaim } from './adopt-scale.js';
import { createViewClaims, createViewportClaims } from './claims.js';
import { findDimensions } from './dimensions/find-dimensions.js';
import { findNotes, findNotToScaleNotes } from './find-notes.js';
import { buildLayout } from './layout.js';
import { applyBareUnit, chooseBareUnit } from './printed-length.js';
import { fitRatio, fitRatios, isAgreeing } from './ratio-fit.js';
import { getPrintPercent, NOT_TO_SCALE } from './scale.js';
import { findRegion, listScales } from './sheet-scale.js';
import { joinTextRuns } from './text-lines.js';
import { assignViewScales } from './view-scales.js';
import { findViews } from './views/find-views.js';

// Sheets are often reduced and seldom enlarged. Dimensions this much larger than the note suggest an untitled detail.
const MAX_USUAL_PRINT_FACTOR = 1.2;

async function readEvidence({ linework, page, units, slicer }) {
  const lines = joinTextRuns(linework.textRuns);
  const notes = findNotes(lines, page);
  const rawLabels = (await findDimensions({ linework, lines, slicer })).map(
    label => ({
      ...label,
      paperPt: label.spanPt * page.userUnit,
    }),
  );
  const bareUnit = chooseBareUnit({
    dimensions: rawLabels.filter(({ isCertain }) => isCertain),
    notes,
    units,
  });
  const labels = applyBareUnit(rawLabels, bareUnit);
  const dimensions = labels.filter(({ hasTerminators }) => hasTerminators);
  return {
    notes,
    notToScaleNotes: findNotToScaleNotes(
      lines,
      dimensions.filter(({ isCertain }) => isCertain),
    ),
    labels,
    dimensions: dimensions.filter(({ tags }) => !tags.includes('NTS')),
  };
}

async function findScaledViews({ notes, notToScaleNotes, dimensions }, sheet) {
  const fits = fitRatios(dimensions.filter(({ isCertain }) => isCertain));
  const allNotes = [...notes, ...notToScaleNotes];
  const mayHaveSeveralScales =
    new Set(allNotes.map(({ pageRatio }) => pageRatio)).size > 1 ||
    fits.length + Math.min(notToScaleNotes.length, 1) > 1 ||
    notes[0]?.pageRatio / fits[0]?.ratio > MAX_USUAL_PRINT_FACTOR;
  const views = mayHaveSeveralScales
    ? await findViews({ ...sheet, notes: allNotes, dimensions })
    : [{ rect: null, note: notes[0], dimensions }];
  // One stray dimension outside every titled view is no sign of a further scale.
  return assignViewScales({ views, notes, fits }).filter(
    view => view.hypothesis !== undefined || fitRatio(view.dimensions),
  );
}

/** A span that convention does not settle is kept only if the scale confirms it. The value never selects a span. */
function listCaptureTargets(labels, layout) {
  const isConfirmed = label => {
    const region = findRegion(layout, label.midpoint);
    return (region ? [region.scale] : listScales(layout)).some(
      ({ ratio }) => ratio && isAgreeing(label, ratio),
    );
  };
  const hasClearSpan = label =>
    label.start && (label.isCertain || isConfirmed(label));
  const describeLabel = ({ id, text, bounds, tags, lengthMm, bareNumber }) => ({
    id,
    text,
    bounds,
    tags,
    bareNumber,
    printedLengthMm: lengthMm,
  });
  const clearLabels = labels.filter(hasClearSpan);
  // Where dimensions carry units, a bare number is a room, grid or detail number.
  const usesBareNumbers = clearLabels.some(
    ({ bareNumber, isCertain }) => bareNumber && isCertain,
  );
  const isTarget = label => !label.bareNumber || usesBareNumbers;
  return {
    printedDimensions: clearLabels.filter(isTarget).map(label => ({
      ...describeLabel(label),
      start: label.start,
      end: label.end,
      witnessPoints: label.witnessPoints,
    })),
    unclearDimensions: labels
      .filter(
        label =>
          isTarget(label) && !label.hasDescription && !hasClearSpan(label),
      )
      .map(describeLabel),
  };
}

function createProposal(sheetScale, claims) {
  const scales = listScales(sheetScale);
  return {
    sheetScale,
    scaleCount: scales.length,
    dimensionCount: claims.reduce(
      (sum, { dimensionCount }) => sum + dimensionCount,
      0,
    ),
    printPercent: getPrintPercent(claims[0].scale),
  };
}

/** Proposes nothing on weak evidence: a doubtful note, or notes that conflict with no dimension to decide. */
function chooseProposal({ layout, views, viewClaims, viewportClaims }) {
  if (layout) {
    const isDoubtful = ({ verdict }) =>
      ['contradicted', 'other-paper'].includes(verdict);
    const hasView = ({ scale }) =>
      views.some(view => view.scale === scale && !view.isNoteOnly);
    const isDecided =
      viewClaims.length === 1 ||
      viewClaims[0].dimensionCount > 0 ||
      viewClaims.every(hasView);
    return isDecided && !viewClaims.some(isDoubtful)
      ? createProposal(layout, viewClaims)
      : null;
  }
  const [claim, ...otherClaims] = viewportClaims;
  const isReliable =
    claim?.verdict === 'confirmed' ||
    (claim?.verdict === 'unverified' && !claim.rects);
  return isReliable && otherClaims.length === 0
    ? createProposal(adoptClaim({ layout, claims: viewportClaims }, claim), [
        claim,
      ])
    : null;
}

/**
 * Reads what a sheet says about its scale. Returns its `notes`, the `claims` for the scale panel,
 * the `layout` (a SheetScale with every view at its own scale, or null), the one-tap `proposal` or
 * null, and `printedDimensions` and `unclearDimensions` for Capture. Rejects with ABORTED.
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
  const scaledViews = await findScaledViews(evidence, sheet);

  const claimsByHypothesis = createViewClaims(scaledViews, page);
  const views = scaledViews.map(({ hypothesis, ...view }) => {
    const claim = claimsByHypothesis.get(hypothesis);
    return {
      ...view,
      claim,
      scale: hypothesis === null ? NOT_TO_SCALE : claim?.scale,
    };
  });
  const viewClaims = [...claimsByHypothesis.values()].sort(
    (a, b) => b.dimensionCount - a.dimensionCount,
  );
  const { dimensions } = evidence;
  const viewportClaims = createViewportClaims({
    desktopViewports,
    otherClaims: viewClaims,
    dimensions,
    page,
  });
  const layout = buildLayout(views);
  return {
    notes: evidence.notes.map(({ id, text, bounds, ratio, unit }) => ({
      id,
      text,
      bounds,
      ratio,
      unit,
      claimId: views.find(({ note }) => note?.id === id).claim.id,
    })),
    claims: [...viewClaims, ...viewportClaims],
    layout,
    proposal: chooseProposal({ layout, views, viewClaims, viewportClaims }),
    dimensions,
    hasNotToScaleNote: evidence.notToScaleNotes.length > 0,
    ...listCaptureTargets(evidence.labels, layout),
  };
}
