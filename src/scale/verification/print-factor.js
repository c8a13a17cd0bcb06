// The print factor is the size of the page relative to the size that its notes were written for.
import { findMaxBy } from '../../core/arrays.js';
import { selectCertainDimensions } from '../dimensions/find-dimensions.js';
import {
  findStandardRatio,
  fitRatio,
  agreesWithRatio,
  isDisproved,
  isProven,
  isSimilarRatio,
} from './ratio-fit.js';

// Fitting a sheet inside a printer's margins changes its size by less than this.
const MAX_SLIGHT_RESIZE = 0.15;

/**
 * Pairs each dimension with the note ratios that can govern it. Only if no titled view has
 * dimensions do the notes without a view, such as the title block's, apply to the untitled ones.
 */
function listNoteCandidates(views, notes) {
  const listViewCandidates = (view, noteRatios) =>
    selectCertainDimensions(view.dimensions).map(dimension => ({
      view,
      dimension,
      noteRatios,
    }));
  const titledCandidates = views
    .filter(({ note }) => note?.pageRatio)
    .flatMap(view => listViewCandidates(view, [view.note.pageRatio]));
  if (titledCandidates.length > 0) return titledCandidates;

  const unassignedRatios = notes
    .map(({ pageRatio }) => pageRatio)
    .filter(ratio => !views.some(({ note }) => note?.pageRatio === ratio));
  return views
    .filter(({ note }) => !note)
    .flatMap(view => listViewCandidates(view, unassignedRatios));
}

/** Returns the candidates that agree at `printFactor`, as samples whose length is on paper at the note's scale. */
function selectSamples(candidates, printFactor) {
  return candidates.flatMap(({ view, dimension, noteRatios }) => {
    const noteRatio = noteRatios.find(ratio =>
      agreesWithRatio(dimension, ratio / printFactor),
    );
    if (!noteRatio) return [];
    const { lengthMm, paperPt } = dimension;
    return {
      view,
      dimension,
      lengthMm: lengthMm / noteRatio,
      paperPt,
      roundingMm: 0,
    };
  });
}

/**
 * Fits one factor to all views at once, so a view with few dimensions gains from the others.
 * `isSheetWide` is false if it cannot be trusted for a view without dimensions, as when one view with
 * a mistaken note would explain the evidence as well.
 */
export function findPrintFactor({ views, notes, fits }) {
  const candidates = listNoteCandidates(views, notes);
  const noteRatios = [...new Set(notes.map(({ pageRatio }) => pageRatio))];
  const factors = fits
    .filter(isProven)
    .flatMap(fit => noteRatios.map(ratio => ratio / fit.ratio));
  const findBestSamples = candidateFactors =>
    findMaxBy(
      [1, ...candidateFactors].map(factor => selectSamples(candidates, factor)),
      ({ length }) => length,
    );
  // One view that is right at full size shows that the others' notes are mistakes.
  const fullSizeSamples = findBestSamples(
    factors.filter(factor => Math.abs(factor - 1) < MAX_SLIGHT_RESIZE),
  );
  const samples = fitRatio(fullSizeSamples)
    ? fullSizeSamples
    : findBestSamples(factors);
  const fit = fitRatio(samples);
  if (!isProven(fit) || !isDisproved(1, fit)) {
    // With no note confirmed, dimensions that are smaller than a note says may mean a reduced sheet.
    const suggestsReduction = ({ ratio }) =>
      noteRatios.some(noteRatio => noteRatio < ratio) &&
      !noteRatios.some(noteRatio => isSimilarRatio(noteRatio, ratio));
    const isResized = samples.length === 0 && fits.some(suggestsReduction);
    return { printFactor: 1, isSheetWide: !isResized };
  }

  const viewFit = fitRatio(samples.map(({ dimension }) => dimension));
  const isOneView = samples.every(({ view }) => view === samples[0].view);
  return {
    printFactor: 1 / fit.ratio,
    isSheetWide: !(isOneView && viewFit && findStandardRatio(viewFit)),
  };
}
