/** Returns consecutive rows of `columnCount` items. The last row can be shorter. */
export function splitIntoRows(items, columnCount) {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
