const MIN_PROGRESS_STEP = 0.01;

/**
 * Returns `getStageReporter(start, end)`, whose result maps a stage's own progress to that
 * part of the whole. `onProgress` gets increasing values, at most one per percent.
 */
export function createProgressStages(onProgress) {
  let reportedFraction = 0;
  return (start, end) => stageFraction => {
    const fraction = start + (end - start) * stageFraction;
    if (fraction >= Math.min(1, reportedFraction + MIN_PROGRESS_STEP)) {
      reportedFraction = fraction;
      onProgress?.(fraction);
    }
  };
}
