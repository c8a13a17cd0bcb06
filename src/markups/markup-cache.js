export const getUnitsKey = ({ unit, precision }) => `${unit}/${precision}`;

/**
 * Memoizes `compute(markup, argument)` for as long as `getKey(argument)` stays the same.
 * Markups are immutable, so an edit yields a new object and with it a new result.
 */
export function memoizeByMarkup(compute, getKey = () => null) {
  const entries = new WeakMap();
  return (markup, argument) => {
    const key = getKey(argument);
    let entry = entries.get(markup);
    if (entry?.key !== key) {
      entry = { key, value: compute(markup, argument) };
      entries.set(markup, entry);
    }
    return entry.value;
  };
}
