/** Returns the first item with the highest `getScore(item)` above `minScore`, or undefined. */
export function findBest(items, getScore, minScore = -Infinity) {
  let best = { item: undefined, score: minScore };
  for (const item of items) {
    const score = getScore(item);
    if (score > best.score) best = { item, score };
  }
  return best.item;
}
