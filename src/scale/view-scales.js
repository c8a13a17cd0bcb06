// Chooses the scale of each view. A hypothesis is { ratio, unit, note? }: a scale that a note or
// a group of dimensions suggests. Views at one scale share one hypothesis.
import {
  expandRect,
  getBoundingRect,
  isPointInRect,
} from '../geometry/rect.js';
import { selectCertain } from './dimensions/find-dimensions.js';
import { findBest } from './find-best.js';
import { findPrintFactor } from './print-factor.js';
import {
  findStandardRatio,
  fitRatios,
  isAgreeing,
  isDisproved,
  isProven,
  selectAgreeing,
} from './ratio-fit.js';

const INSET_MARGIN_EM = 1.5;
// Shorter spans give a ratio too rough to propose with no note or drafting scale behind it.
const MIN_FREE_FIT_SPAN_PT = 50;

function createHypothesisList(notes, printFactor) {
  const hypotheses = [];
  function getNoteHypothesis(note) {
    const ratio = note.pageRatio / printFactor;
    if (!hypotheses.some(other => other.ratio === ratio)) {
      hypotheses.push({ ratio, unit: note.unit, note });
    }
    return hypotheses.find(other => other.ratio === ratio);
  }
  /** Returns the known hypothesis that explains `fit`, a new one if `fit` is proven, or undefined. */
  function getFitHypothesis(fit, note) {
    const known = hypotheses.find(({ ratio }) => !isDisproved(ratio, fit));
    if (known || !isProven(fit)) return known;
    const standardRatio = findStandardRatio(fit, printFactor);
    const isPrecise = fit.samples.some(
      ({ paperPt }) => paperPt >= MIN_FREE_FIT_SPAN_PT,
    );
    if (!note && !standardRatio && !isPrecise) return undefined;
    const ratio = standardRatio ? standardRatio / printFactor : fit.ratio;
    hypotheses.push({ ratio, unit: fit.samples[0].unit, note });
    return hypotheses.at(-1);
  }
  notes.forEach(getNoteHypothesis);
  return { hypotheses, getNoteHypothesis, getFitHypothesis };
}

function chooseHypothesis({ note, dimensions }, list) {
  const certainDimensions = selectCertain(dimensions);
  const countAgreeing = ({ ratio }) =>
    selectAgreeing(certainDimensions, ratio).length;
  const claimed = note
    ? list.getNoteHypothesis(note)
    : findBest(list.hypotheses, countAgreeing, certainDimensions.length / 2);
  const fits = fitRatios(certainDimensions);
  const explainedCount = fits
    .filter((fit, index) => index === 0 || isProven(fit))
    .reduce((sum, { samples }) => sum + samples.length, 0);
  const isFitBetter =
    explainedCount > certainDimensions.length / 2 &&
    (!claimed || isDisproved(claimed.ratio, fits[0]));
  // If other dimensions confirm the note, the best fit is a second drawing and no correction.
  const isNoteConfirmed =
    claimed && fits.some(fit => !isDisproved(claimed.ratio, fit));
  return (
    (isFitBetter &&
      list.getFitHypothesis(fits[0], isNoteConfirmed ? undefined : note)) ||
    claimed
  );
}

const getDimensionBounds = dimensions =>
  expandRect(
    getBoundingRect(
      dimensions.flatMap(({ start, end, witnessPoints }) => [
        start,
        end,
        ...witnessPoints,
      ]),
    ),
    INSET_MARGIN_EM * dimensions[0].fontSize,
  );

/**
 * Drawings that touch come out as one view. If its dimensions show several scales, the boundary is
 * unknown, so each scale keeps only the area that its own dimensions cover.
 */
function splitMixedView(view, list) {
  const { hypothesis, dimensions } = view;
  const otherDimensions = selectCertain(dimensions).filter(
    dimension => !isAgreeing(dimension, hypothesis.ratio),
  );
  const ownDimensions = selectAgreeing(dimensions, hypothesis.ratio);
  const parts = fitRatios(otherDimensions)
    .map(fit => ({
      fit,
      rect: getDimensionBounds(fit.samples),
      dimensions: fit.samples,
    }))
    // Overridden dimensions lie scattered among the others, and a drawing's lie together.
    .filter(
      part =>
        ownDimensions.filter(({ midpoint }) =>
          isPointInRect(midpoint, part.rect),
        ).length < part.dimensions.length,
    )
    .map(({ fit, ...part }) => ({
      ...part,
      hypothesis: list.getFitHypothesis(fit),
    }))
    .filter(part => part.hypothesis);
  if (parts.length === 0 || ownDimensions.length === 0) return [view, ...parts];
  return [
    {
      ...view,
      rect: getDimensionBounds(ownDimensions),
      dimensions: ownDimensions,
    },
    ...parts,
  ];
}

/**
 * Returns `views`, each with its `hypothesis`: null if it is not to scale, undefined if its scale is
 * unknown. A note that governs no drawing gets a view with `isNoteOnly` around its own text, which
 * keeps its scale among the choices.
 */
export function assignViewScales({ views, notes, fits }) {
  const { printFactor, isSheetWide } = findPrintFactor({ views, notes, fits });
  const list = createHypothesisList(notes, printFactor);
  const scaledViews = [...views]
    .sort((a, b) => b.dimensions.length - a.dimensions.length)
    .flatMap(view => {
      if (view.note?.pageRatio === null) return { ...view, hypothesis: null };
      const hypothesis = chooseHypothesis(view, list);
      const needsConfirmation =
        view.note && view.rect && (view.isGuessed || !isSheetWide);
      if (
        needsConfirmation &&
        selectAgreeing(view.dimensions, hypothesis.ratio).length === 0
      ) {
        return [];
      }
      return hypothesis && view.rect
        ? splitMixedView({ ...view, hypothesis }, list)
        : { ...view, hypothesis };
    });
  const noteViews = notes
    .filter(note => !scaledViews.some(view => view.note === note))
    .map(note => ({
      note,
      rect: expandRect(note.bounds, note.fontSize),
      dimensions: [],
      hypothesis: list.getNoteHypothesis(note),
      isNoteOnly: true,
    }));
  return [...scaledViews, ...noteViews];
}
