/** Returns a copy of `value` with every number rounded to `decimalCount` decimals, for comparison with toEqual. */
export const roundNestedNumbers = (value, decimalCount) =>
  JSON.parse(
    JSON.stringify(value, (key, entry) =>
      typeof entry === 'number' ? Number(entry.toFixed(decimalCount)) : entry,
    ),
  );
