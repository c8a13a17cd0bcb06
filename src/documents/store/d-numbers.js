/**
 * Numbers the dimensions that a desktop program made or copied, which arrive with
 * a null `dNumber`. Returns `{ markups, nextDNumber, hasNewNumbers }`.
 */
export function assignMissingDNumbers(markups, minDNumber) {
  const firstDNumber = markups.reduce(
    (dNumber, markup) => Math.max(dNumber, (markup.dNumber ?? 0) + 1),
    minDNumber,
  );
  let nextDNumber = firstDNumber;
  const numberedMarkups = markups.map(markup =>
    markup.kind === 'dimension' && markup.dNumber === null
      ? { ...markup, dNumber: nextDNumber++ }
      : markup,
  );
  return {
    markups: numberedMarkups,
    nextDNumber,
    hasNewNumbers: nextDNumber > firstDNumber,
  };
}
