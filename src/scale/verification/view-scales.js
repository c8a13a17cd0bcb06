// Chooses the scale of each view from its note and its dimensions.
import { findMaxBy } from '../../core/arrays.js';
import {
  expandRect,
  getRectCenter,
  isPointInRect,
} from '../../geometry/rect.js';
import { selectCertainDimensions } from '../dimensions/find-dimensions.js';
import { isContradicted } from './claims.js';
import { createHypothesisList } from './hypotheses.js';
import { splitMixedView } from './mixed-views.js';
import { findPrintFactor } from './print-factor.js';
import {
  fitRatio,
  fitRatios,
  isDisproved,
  isProven,
  isSimilarRatio,
  selectAgreeingSamples,
} from './ratio-fit.js';

function chooseHypothesis({ note, dimensions }, hypothesisList) {
  const certainDimensions = selectCertainDimensions(dimensions);
  const countAgreeingSamples = ({ ratio }) =>
    selectAgreeingSamples(certainDimensions, ratio).length;
  const claimedHypothesis = note
    ? hypothesisList.getNoteHypothesis(note)
    : findMaxBy(
        hypothesisList.hypotheses,
        countAgreeingSamples,
        certainDimensions.length / 2,
      );
  const fits = fitRatios(certainDimensions);
  const explainedCount = fits
    .filter((fit, index) => index === 0 || isProven(fit))
    .reduce((sum, { samples }) => sum + samples.length, 0);
  const isFitBetter =
    explainedCount > certainDimensions.length / 2 &&
    (!claimedHypothesis || isDisproved(claimedHypothesis.ratio, fits[0]));
  // If other dimensions confirm the note, the best fit is a second drawing and no correction.
  const isNoteConfirmed =
    claimedHypothesis &&
    fits.some(fit => !isDisproved(claimedHypothesis.ratio, fit));
  return (
    (isFitBetter &&
      hypothesisList.getFitHypothesis(
        fits[0],
        isNoteConfirmed ? undefined : note,
      )) ||
    claimedHypothesis
  );
}

/**
 * Tests whether the view's dimensions contradict its scale. The only view of a sheet may keep a note
 * that one odd dimension, such as a break line, contradicts: adopting that note shows the warning.
 */
function showsOtherScale(view, { hasOneView }) {
  return (
    isContradicted(view.hypothesis, view) &&
    (!hasOneView || fitRatio(selectCertainDimensions(view.dimensions)) !== null)
  );
}

/** Tests whether the view lies in a CAD viewport whose scale the sheet's dimensions prove, while none supports its note. */
function conflictsWithViewport({ rect, hypothesis }, { viewports, fits }) {
  const isSupported = ratio =>
    fits.some(fit => isSimilarRatio(fit.ratio, ratio));
  return (
    !isSupported(hypothesis.ratio) &&
    viewports.some(
      viewport =>
        isPointInRect(getRectCenter(rect), viewport.rect) &&
        isSupported(viewport.scale.ratio),
    )
  );
}

function isUncertain(view, sheet) {
  if (showsOtherScale(view, sheet)) return true;
  const isConfirmed =
    selectAgreeingSamples(view.dimensions, view.hypothesis.ratio).length > 0;
  return (
    !isConfirmed &&
    (view.hasInferredBounds ||
      !sheet.isSheetWide ||
      conflictsWithViewport(view, sheet))
  );
}

function assignViewScale(view, sheet) {
  if (view.note?.pageRatio === null) return [{ ...view, hypothesis: null }];
  const hypothesis = chooseHypothesis(view, sheet.hypothesisList);
  if (!hypothesis || !view.rect) return [{ ...view, hypothesis }];
  return splitMixedView({ ...view, hypothesis }, sheet.hypothesisList).map(
    part =>
      isUncertain(part, sheet) ? { ...part, hypothesis: undefined } : part,
  );
}

/**
 * Returns `views`, each with its `hypothesis`: null if it is not to scale, undefined if its scale is
 * in doubt. A note that governs no drawing gets a view with `isNoteOnly` around its own text, which
 * keeps its scale among the choices.
 */
export function assignViewScales({ views, notes, fits, viewports }) {
  const { printFactor, isSheetWide } = findPrintFactor({ views, notes, fits });
  const hypothesisList = createHypothesisList(notes, printFactor);
  const sheet = {
    hypothesisList,
    isSheetWide,
    fits,
    viewports,
    hasOneView: views.length === 1 && hypothesisList.hypotheses.length === 1,
  };
  const scaledViews = [...views]
    .sort((a, b) => b.dimensions.length - a.dimensions.length)
    .flatMap(view => assignViewScale(view, sheet));
  const noteViews = notes
    .filter(
      note => !scaledViews.some(view => view.note === note && view.hypothesis),
    )
    .map(note => ({
      note,
      rect: expandRect(note.bounds, note.fontSize),
      dimensions: views.find(view => view.note === note)?.dimensions ?? [],
      hypothesis: hypothesisList.getNoteHypothesis(note),
      isNoteOnly: true,
    }));
  return [...scaledViews, ...noteViews];
}
