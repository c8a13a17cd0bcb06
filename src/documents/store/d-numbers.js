/**
 * Numbers the dimensions that a desktop program made or copied, which arrive with a null `dNumber`.
 * One whose number is taken, as in two PDFs combined on a desktop, is renumbered visibly.
 * Returns `{ markups, nextDNumber, hasNewNumbers }`.
 */
export function assignMissingDNumbers(markups, minDNumber, existingMarkups) {
  const firstDNumber = markups.reduce(
    (dNumber, markup) => Math.max(dNumber, (markup.dNumber ?? 0) + 1),
    minDNumber,
  );
  const usedDNumbers = new Set(existingMarkups.map(({ dNumber }) => dNumber));
  let nextDNumber = firstDNumber;
  const numberedMarkups = markups.map(markup => {
    const { kind, dNumber } = markup;
    if (kind !== 'dimension') return markup;
    if (dNumber === null) return { ...markup, dNumber: nextDNumber++ };
    if (usedDNumbers.has(dNumber)) {
      return { ...markup, dNumber: nextDNumber++, previousDNumber: dNumber };
    }
    usedDNumbers.add(dNumber);
    return markup;
  });
  return {
    markups: numberedMarkups,
    nextDNumber,
    hasNewNumbers: nextDNumber > firstDNumber,
  };
}
