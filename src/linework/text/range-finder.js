/** Returns `findRange(code)` for `ranges` of { first, last }. A range of one code overrides a wider one. */
export function createRangeFinder(ranges) {
  const rangesByCode = new Map();
  const wideRanges = [];
  for (const range of ranges) {
    if (range.first === range.last) rangesByCode.set(range.first, range);
    else if (range.first < range.last) wideRanges.push(range);
  }
  wideRanges.sort((a, b) => a.first - b.first);

  function findWideRange(code) {
    let low = 0;
    let high = wideRanges.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (code < wideRanges[middle].first) high = middle;
      else if (code > wideRanges[middle].last) low = middle + 1;
      else return wideRanges[middle];
    }
    return undefined;
  }

  return code => rangesByCode.get(code) ?? findWideRange(code);
}
