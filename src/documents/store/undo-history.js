const MAX_UNDO_STEP_COUNT = 100;

/** Two stacks of `{ patches, inversePatches, pageIndex }` entries. */
export function createUndoHistory() {
  let undoEntries = [];
  let redoEntries = [];
  let lastCoalesceKey;

  /** Consecutive entries with the same `coalesceKey` form one undo step. */
  function recordEntry(entry, coalesceKey) {
    if (coalesceKey !== undefined && coalesceKey === lastCoalesceKey) {
      const previousEntry = undoEntries.pop();
      undoEntries.push({
        pageIndex: entry.pageIndex,
        patches: previousEntry.patches.concat(entry.patches),
        inversePatches: entry.inversePatches.concat(
          previousEntry.inversePatches,
        ),
      });
    } else {
      undoEntries = [...undoEntries, entry].slice(-MAX_UNDO_STEP_COUNT);
    }
    redoEntries = [];
    lastCoalesceKey = coalesceKey;
  }

  function moveLastEntry(sourceEntries, destinationEntries) {
    const entry = sourceEntries.pop();
    destinationEntries.push(entry);
    lastCoalesceKey = undefined;
    return entry;
  }

  return {
    recordEntry,
    canUndo: () => undoEntries.length > 0,
    canRedo: () => redoEntries.length > 0,
    takeUndoEntry: () => moveLastEntry(undoEntries, redoEntries),
    takeRedoEntry: () => moveLastEntry(redoEntries, undoEntries),
    clearEntries() {
      undoEntries = [];
      redoEntries = [];
      lastCoalesceKey = undefined;
    },
  };
}
