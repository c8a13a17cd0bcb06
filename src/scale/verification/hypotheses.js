// A hypothesis is { ratio, unit, note? }: a scale that a note or a group of dimensions suggests.
// Views at one scale share one hypothesis.
import { findStandardRatio, isDisproved, isProven } from './ratio-fit.js';

// Shorter spans give a ratio too rough to propose with no note or drafting scale behind it.
const MIN_FREE_FIT_SPAN_PT = 50;

export function createHypothesisList(notes, printFactor) {
  const hypotheses = [];

  function addHypothesis(hypothesis) {
    hypotheses.push(hypothesis);
    return hypothesis;
  }

  function getNoteHypothesis(note) {
    const ratio = note.pageRatio / printFactor;
    return (
      hypotheses.find(other => other.ratio === ratio) ??
      addHypothesis({ ratio, unit: note.unit, note })
    );
  }

  /** Returns the known hypothesis that explains `fit`, a new one that corrects `note` if `fit` is proven, or undefined. */
  function getFitHypothesis(fit, note) {
    const knownHypothesis = hypotheses.find(
      ({ ratio }) => !isDisproved(ratio, fit),
    );
    if (knownHypothesis || !isProven(fit)) return knownHypothesis;
    const standardRatio = findStandardRatio(fit, printFactor);
    const isPrecise = fit.samples.some(
      ({ paperPt }) => paperPt >= MIN_FREE_FIT_SPAN_PT,
    );
    if (!note && !standardRatio && !isPrecise) return undefined;
    const ratio = standardRatio ? standardRatio / printFactor : fit.ratio;
    return addHypothesis({ ratio, unit: fit.samples[0].unit, note });
  }

  notes.forEach(getNoteHypothesis);
  return { hypotheses, getNoteHypothesis, getFitHypothesis };
}
