// Reading the clock costs as much as a short callback, so it is read once per batch.
const BATCH_ITEM_COUNT = 16;

/** Calls `callback` with each of `items`, yielding to the event loop whenever the slice has expired. */
export async function forEachInSlices(items, slicer, callback) {
  let index = 0;
  do {
    const endIndex = Math.min(index + BATCH_ITEM_COUNT, items.length);
    while (index < endIndex) callback(items[index++]);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  } while (index < items.length);
}
