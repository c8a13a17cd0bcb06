// The print factor is the size of the page relative to the size that its notes were written for.
import { selectCertain } from './dimensions/find-dimensions.js';
import { findBest } from './find-best.js';
import {
  findStandardRatio,
  fitRatio,
  isAgreeing,
  isDisproved,
  isProven,
} from './ratio-fit.js';

/** Pairs each dimension with the note ratios that can govern it: its view's, or else those of notes without a view. */
function listCandidates(views, notes) {
  const looseRatios = notes
    .filter(note => !views.some(view => view.note === note))
    .map(({ pageRatio }) => pageRatio);
  return views
    .filter(({ note }) => note?.pageRatio !== null)
    .flatMap(view =>
      selectCertain(view.dimensions).map(dimension => ({
        view,
        dimension,
        noteRatios: view.note ? [view.note.pageRatio] : looseRatios,
      })),
    );
}

/** Returns the candidates that agree at `printFactor`, as samples whose length is on paper at the note's scale. */
function selectSamples(candidates, printFactor) {
  return candidates.flatMap(({ view, dimension, noteRatios }) => {
    const noteRatio = noteRatios.find(ratio =>
      isAgreeing(dimension, ratio / printFactor),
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
  const candidates = listCandidates(views, notes);
  const noteRatios = [...new Set(notes.map(({ pageRatio }) => pageRatio))];
  const factors = fits
    .filter(isProven)
    .flatMap(fit => noteRatios.map(ratio => ratio / fit.ratio));
  const samples = findBest(
    [1, ...factors].map(factor => selectSamples(candidates, factor)),
    ({ length }) => length,
  );
  const fit = fitRatio(samples);
  if (!isProven(fit) || !isDisproved(1, fit)) {
    // Dimensions at an odd ratio, with no note confirmed, show a resized sheet but not the factor.
    const isResized =
      samples.length === 0 &&
      fits.some(other => isProven(other) && !findStandardRatio(other));
    return { printFactor: 1, isSheetWide: !isResized };
  }

  const viewFit = fitRatio(samples.map(({ dimension }) => dimension));
  const isOneView = samples.every(({ view }) => view === samples[0].view);
  return {
    printFactor: 1 / fit.ratio,
    isSheetWide: !(isOneView && viewFit && findStandardRatio(viewFit)),
  };
}
