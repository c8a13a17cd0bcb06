/** Returns the first item with the highest `getScore(item)` above `minScore`, or undefined. */
export function findMaxBy(items, getScore, minScore = -Infinity) {
  let best = { item: undefined, score: minScore };
  for (const item of items) {
    const score = getScore(item);
    if (score > best.score) best = { item, score };
  }
  return best.item;
}

/** Returns consecutive groups of `chunkLength` items. An incomplete last group is dropped. */
export const splitIntoChunks = (items, chunkLength) =>
  Array.from({ length: Math.floor(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
